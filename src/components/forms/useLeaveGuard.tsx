import { usePreventRemove } from '@react-navigation/native';
import { useOverlays } from '../../context/overlays';
import { useStackNavigation } from '../../context/routes';
import { useTask } from '../../context/useTask';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Sheet } from '../sheets/Sheet';

interface LeaveHandlers {
  /** Asked at the moment of leaving, so it can be more exact than `isEdited`. */
  hasChanges(): boolean;
  canSave(): boolean | Promise<boolean>;
  /** Says whether it saved. */
  save(): Promise<boolean>;
  onDiscard?(): void;
}

/** Asks before a screen with unsaved changes closes: save, discard or keep editing. */
export function useLeaveGuard(isEdited: boolean, leaving: LeaveHandlers): void {
  const stack = useStackNavigation();
  const { showSheet: ask } = useOverlays();
  const task = useTask<'leave'>();

  async function mayLeave(): Promise<boolean> {
    const canSave = await leaving.canSave();
    const answer = await ask<'save' | 'discard'>((close) => (
      <Sheet title={t('leave.title')} body={canSave ? undefined : t('leave.blocked')}>
        <Button
          label={t('common.save')}
          testID="leave-save"
          disabled={!canSave}
          onPress={() => close('save')}
        />
        <Button
          kind="danger"
          label={t('leave.discard')}
          testID="leave-discard"
          onPress={() => close('discard')}
        />
        <Button kind="plain" label={t('leave.stay')} testID="leave-stay" onPress={close} />
      </Sheet>
    ));
    if (answer === 'discard') leaving.onDiscard?.();
    return answer === 'save' ? leaving.save() : answer === 'discard';
  }

  usePreventRemove(isEdited, ({ data }) => {
    if (!leaving.hasChanges()) stack.dispatch(data.action);
    else task.run('leave', async () => (await mayLeave()) && stack.dispatch(data.action));
  });
}
