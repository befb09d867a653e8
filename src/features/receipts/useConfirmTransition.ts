import { useConfirm } from '../../components/sheets/Sheet';
import type { StatusTransition } from '../../domain/status';
import { t } from '../../i18n';

export const isTerminal = (to: StatusTransition): boolean => to === 'voided' || to === 'refunded';

/** Every change of status asks first, because none can be undone. */
export function useConfirmTransition() {
  const confirm = useConfirm();
  return (to: StatusTransition, number: string, action: string = t(`transition.${to}.action`)) =>
    confirm({
      title: t(`transition.${to}.title`, { number }),
      body: t(`transition.${to}.body`),
      action,
      danger: isTerminal(to),
    });
}
