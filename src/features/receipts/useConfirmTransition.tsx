import { Button } from '../../components/Button';
import { Card } from '../../components/Layout';
import { CancelButton, Sheet } from '../../components/sheets/Sheet';
import { useOverlays } from '../../context/overlays';
import { useServices } from '../../context/services';
import { useMoney } from '../../context/useMoney';
import { useToday } from '../../context/useToday';
import type { Receipt, ReceiptFields } from '../../domain/records';
import { isTerminal, type StatusTransition } from '../../domain/status';
import { t } from '../../i18n';
import { joinFields } from '../../i18n/bidi';
import { Fact } from './Fact';

type Sale = ReceiptFields & Pick<Receipt, 'total'>;
type Answer = 'confirm' | 'share';

/** What can't be put right afterwards, for a last look. */
function SaleSummary({ sale }: { sale: Sale }) {
  const { formats } = useServices();
  const formatMoney = useMoney();
  const today = useToday();
  const { customerSnapshot, paymentMethod, paymentReference, cashReceived, currency } = sale;
  return (
    <Card testID="sale-summary">
      <Fact label={t('field.customer')} value={customerSnapshot.name || t('transition.notGiven')} />
      <Fact
        label={t('field.paymentMethod')}
        value={joinFields([paymentMethod, paymentReference]) || t('transition.notGiven')}
      />
      <Fact
        label={t('field.issueDate')}
        value={sale.issueDate !== today && formats.day(sale.issueDate)}
      />
      <Fact
        label={t('field.cashReceived')}
        value={cashReceived !== null && formatMoney(cashReceived, currency)}
      />
      <Fact label={t('totals.total')} value={formatMoney(sale.total, currency)} kind="title" />
    </Card>
  );
}

/** Every change of status asks first, because none can be undone. No answer is a no. */
export function useConfirmTransition() {
  const { showSheet } = useOverlays();
  return (to: StatusTransition, sale: Sale, offersShare = false) =>
    showSheet<Answer>((close) => (
      <Sheet
        title={t(`transition.${to}.title`, { number: sale.number })}
        body={t(`transition.${to}.body`)}
      >
        <SaleSummary sale={sale} />
        <Button
          kind={isTerminal(to) ? 'danger' : 'filled'}
          label={t(offersShare ? 'transition.paidAndShare' : `transition.${to}.action`)}
          testID="confirm"
          onPress={() => close(offersShare ? 'share' : 'confirm')}
        />
        {offersShare && (
          <Button
            kind="tonal"
            label={t('transition.paidOnly')}
            testID="paid-only"
            onPress={() => close('confirm')}
          />
        )}
        <CancelButton onPress={close} />
      </Sheet>
    ));
}
