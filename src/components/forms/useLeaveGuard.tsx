import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useOverlays } from '../../context/overlays';
import { useStackNavigation } from '../../context/routes';
import type { Task } from '../../context/useTask';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Sheet } from '../sheets/Sheet';

interface LeaveGuardOptions {
  /** The screen's own task. While it runs, Back does nothing, so nobody is asked to save twice. */
  task: Pick<Task<'leave'>, 'run'> & { running: string | null };
  isEdited: boolean;
  /** Asked at the moment of leaving, so it can be more exact than `isEdited`. */
  hasChanges(): boolean;
  canSave(): boolean | Promise<boolean>;
  /** Says whether it saved. */
  save(): Promise<boolean>;
  onDiscard?(): void;
}

/**
 * Asks before a screen with unsaved changes closes: save, discard or keep editing. Returns the
 * function through which the screen's own actions leave it, once they are done.
 */
export function useLeaveGuard({
  task,
  isEdited,
  ...handlers
}: LeaveGuardOptions): (navigate: () => void) => void {
  const navigation = useStackNavigation();
  const { showSheet } = useOverlays();
  const isLeaving = useRef(false);

  async function mayLeave(): Promise<boolean> {
    const canSave = await handlers.canSave();
    const answer = await showSheet<'save' | 'discard'>((close) => (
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
    if (answer === 'discard') handlers.onDiscard?.();
    return answer === 'save' ? handlers.save() : answer === 'discard';
  }

  function leave(navigate: () => void) {
    // A back swipe that had begun can't be stopped, and the screen is then gone already.
    if (!navigation.isFocused()) return;
    isLeaving.current = true;
    navigate();
  }

  usePreventRemove(isEdited || task.running !== null, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (isLeaving.current) return proceed();
    task.run('leave', async () => (!handlers.hasChanges() || (await mayLeave())) && leave(proceed));
  });

  return leave;
}
