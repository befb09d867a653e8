import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Column, Group } from '../../components/Layout';
import { useSettings, useTemplates } from '../../context/queries';
import { useServices } from '../../context/services';
import { getCurrencyLabel } from '../../domain/currency';
import { resolvePrintSettings } from '../../domain/receipt';
import type { ReceiptWithHistory } from '../../domain/store';
import { computeTotals } from '../../domain/totals';
import { t } from '../../i18n';
import { joinFields } from '../../i18n/bidi';
import { toMoneyPrefix } from '../../i18n/formats';
import { getDiscountLabel, getTaxLabel } from '../../i18n/totalsLabels';
import { Fact } from './Fact';

interface Props {
  receipt: ReceiptWithHistory;
}

const FIRST_LINES = 20;

function TotalsCard({ receipt }: Props) {
  const { formats } = useServices();
  const settings = useSettings();
  const { taxName } = resolvePrintSettings(receipt, settings, formats.region);
  const { taxBase, change } = computeTotals(receipt.lines, receipt);
  const { amount } = formats;
  return (
    <Card>
      <Fact label={t('totals.subtotal')} value={amount(receipt.subtotal)} testID="subtotal" />
      <Fact
        label={getDiscountLabel(receipt, formats)}
        prefix={receipt.discountAmt > 0 ? '−' : ''}
        value={amount(receipt.discountAmt)}
        testID="discount-amount"
      />
      <Fact
        label={getTaxLabel(receipt, taxBase, taxName, formats)}
        value={amount(receipt.taxAmt)}
        testID="tax-amount"
      />
      <Fact
        label={t('totals.total')}
        prefix={toMoneyPrefix(getCurrencyLabel(receipt.currency, settings.defaultCurrency))}
        value={amount(receipt.total)}
        kind="amount"
        testID="total"
      />
      <Fact
        label={t('field.cashReceived')}
        value={receipt.cashReceived !== null && amount(receipt.cashReceived)}
      />
      <Fact label={t('totals.change')} value={change !== null && amount(change)} testID="change" />
    </Card>
  );
}

export function Items({ receipt }: Props) {
  const { amount, quantity } = useServices().formats;
  const { lines } = receipt;
  const [showsAll, setShowsAll] = useState(lines.length <= FIRST_LINES);
  return (
    <Group title={t('editor.items')}>
      <Card>
        {lines.length === 0 && <AppText color="textMuted">{t('detail.noItems')}</AppText>}
        {(showsAll ? lines : lines.slice(0, FIRST_LINES)).map((line, index) => (
          <Column key={index} accessible>
            <AppText kind="strong">{line.description}</AppText>
            <Fact
              label={joinFields([
                `${quantity(line.quantityMilli)} × ${amount(line.unitPrice)}`,
                line.untaxed && t('totals.untaxed'),
              ])}
              value={amount(line.lineTotal)}
              kind="amount"
            />
          </Column>
        ))}
        {!showsAll && (
          <Button
            kind="plain"
            label={t('detail.allItems', { total: lines.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
      <TotalsCard receipt={receipt} />
    </Group>
  );
}

export function Details({ receipt }: Props) {
  const { formats } = useServices();
  const template = useTemplates().data?.find(({ id }) => id === receipt.templateId);
  const { name, email, phone, address } = receipt.customerSnapshot;
  return (
    <Group title={t('editor.details')}>
      <Card>
        <Fact label={t('field.number')} value={receipt.number} />
        <Fact label={t('field.issueDate')} value={formats.day(receipt.issueDate)} />
        <Fact label={t('field.paymentMethod')} value={receipt.paymentMethod} />
        <Fact label={t('field.paymentReference')} value={receipt.paymentReference} />
        <Fact label={t('field.customer')} value={name} />
        <Fact label={t('field.email')} value={email} />
        <Fact label={t('field.phone')} value={phone} />
        <Fact label={t('field.address')} value={address} />
        <Fact label={t('field.template')} value={template?.name} />
        {receipt.notes !== '' && (
          <Column>
            <AppText color="textMuted">{t('field.notes')}</AppText>
            <AppText selectable>{receipt.notes}</AppText>
          </Column>
        )}
      </Card>
    </Group>
  );
}

export function History({ receipt }: Props) {
  const { dateTime: moment } = useServices().formats;
  return (
    <Group title={t('detail.history')}>
      <Card testID="status-history">
        <Fact label={t('detail.created')} value={moment(receipt.createdAt)} kind="caption" />
        {receipt.history.map(({ id, from, to, at }) => (
          <Fact
            key={id}
            label={t('detail.change', { from: t(`status.${from}`), to: t(`status.${to}`) })}
            value={moment(at)}
            kind="caption"
          />
        ))}
      </Card>
    </Group>
  );
}
