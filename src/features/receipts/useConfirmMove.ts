import { useConfirm } from '../../components/Sheet';
import type { Move } from '../../domain/status';
import { t } from '../../i18n';

export const isEnding = (to: Move): boolean => to === 'voided' || to === 'refunded';

/** Every change of status asks first, because none can be undone. */
export function useConfirmMove() {
  const confirm = useConfirm();
  return (to: Move, number: string, action: string = t(`move.${to}.action`)) =>
    confirm({
      title: t(`move.${to}.title`, { number }),
      body: t(`move.${to}.body`),
      action,
      danger: isEnding(to),
    });
}
