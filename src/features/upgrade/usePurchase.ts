import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import { t } from '../../i18n';
import type { PurchaseOutcome } from '../../services/purchases';

/** Buys or restores Pro. `say` gets each message, and an empty one to take the last away. */
export function usePurchase(say: (message: string) => void) {
  const { purchases } = useServices();
  const task = useTask<'buy' | 'restore'>(say);
  const report = (outcome: PurchaseOutcome) =>
    say(outcome === 'cancelled' ? '' : t(`pro.outcome.${outcome}`));

  const start = (action: 'buy' | 'restore') =>
    task.run(action, async () => {
      say('');
      report(await purchases[action](report));
    });

  return { running: task.running, start };
}
