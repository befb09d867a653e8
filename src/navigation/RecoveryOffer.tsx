import { useEffect, useEffectEvent } from 'react';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useOverlays } from '../context/overlays';
import { useStack } from '../context/routes';
import { useServices } from '../context/services';
import { useTask } from '../context/useTask';
import { t } from '../i18n';
import type { Boot } from './boot';

/** Offers, once, the work that was in the editor when the app was killed. */
export function RecoveryOffer({ unsavedWork }: Pick<Boot, 'unsavedWork'>) {
  const { store } = useServices();
  const { ask } = useOverlays();
  const stack = useStack();
  const task = useTask<'offer'>();

  const offer = useEffectEvent(() =>
    task.run('offer', async () => {
      const work = await unsavedWork;
      if (!work) return;
      const answer = await ask<'discard'>((close) => (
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
