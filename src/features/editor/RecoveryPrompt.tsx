import { useEffect, useEffectEvent } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { useOverlays } from '../../context/overlays';
import { useStackNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import type { UnsavedWork } from '../../domain/store';
import { t } from '../../i18n';

/** Offers, once, the work that was in the editor when the app was killed. */
export function RecoveryPrompt({ unsavedWork: work }: { unsavedWork: UnsavedWork | null }) {
  const { store } = useServices();
  const { showSheet } = useOverlays();
  const stack = useStackNavigation();
  const task = useTask<'offer'>();

  const offer = useEffectEvent(() =>
    task.run('offer', async () => {
      if (!work) return;
      const answer = await showSheet<'discard'>((close) => (
        <Sheet title={t('editor.recoverTitle', work)} body={t('editor.recoverBody')}>
          <Button label={t('editor.recover')} testID="confirm" onPress={close} />
          <Button
            kind="danger"
            label={t('leave.discard')}
            testID="recovery-discard"
            onPress={() => close('discard')}
          />
        </Sheet>
      ));
      // A stray tap that dismisses the sheet opens the work too, and never loses it.
      if (answer === 'discard') await store.abandonEdit(work.id);
      else stack.navigate('Editor', { id: work.id });
    }),
  );
  useEffect(() => offer(), []);

  return null;
}
