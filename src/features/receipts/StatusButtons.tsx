import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useServices } from '../../context/services';
import type { Task } from '../../context/useTask';
import type { ReceiptWithLines } from '../../domain/receipt';
import { getTransitions, isTerminal, needsLines, type StatusTransition } from '../../domain/status';
import { t } from '../../i18n';
import { useConfirmTransition } from './useConfirmTransition';

const TEST_IDS: Record<StatusTransition, string> = {
  issued: 'status-issue',
  paid: 'status-paid',
  refunded: 'status-refund',
  voided: 'status-void',
};

interface StatusButtonsProps {
  receipt: ReceiptWithLines;
  /** The screen's own task, so that nothing else starts from a status that is about to change. */
  task: Pick<Task<StatusTransition>, 'run'>;
  terminal?: boolean;
}

/** Issue and Mark paid or, if `terminal`, Refund and Void, as far as the receipt's status allows. */
export function StatusButtons({ receipt, task, terminal = false }: StatusButtonsProps) {
  const { store } = useServices();
  const confirmTransition = useConfirmTransition();
  const transitions = getTransitions(receipt.status).filter((to) => isTerminal(to) === terminal);
  if (transitions.length === 0) return null;

  const change = (to: StatusTransition) =>
    task.run(
      to,
      async () => (await confirmTransition(to, receipt)) && store.changeStatus(receipt.id, to),
    );
  return (
    <Row wrap>
      {transitions.map((to) => (
        <Button
          key={to}
          grow
          kind={terminal ? 'danger' : 'tonal'}
          label={t(`transition.${to}.action`)}
          testID={TEST_IDS[to]}
          disabled={needsLines(to) && receipt.lines.length === 0}
          onPress={() => change(to)}
        />
      ))}
    </Row>
  );
}
