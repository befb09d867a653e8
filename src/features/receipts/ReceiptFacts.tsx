import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Column, Group, Row } from '../../components/Layout';
import { useTemplates } from '../../context/queries';
import { useServices } from '../../context/services';
import type { ReceiptWithHistory } from '../../domain/store';
import { getTaxRate } from '../../domain/taxRate';
import { t } from '../../i18n';

interface Props {
  receipt: ReceiptWithHistory;
}

const FIRST_LINES = 20;

function Fact({ label, value, ...look }: { label: string; value?: string } & AppTextProps) {
  if (!value) return null;
  return (
    <Row wrap accessible style={styles.fact}>
      <AppText color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText align="right" selectable {...look} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

export function Items({ receipt }: Props) {
  const { amount, quantity, percent, taxRate } = useServices().formats;
  const { lines, discountType, discountValue } = receipt;
  const [showsAll, setShowsAll] = useState(lines.length <= FIRST_LINES);
  return (
    <Group title={t('editor.items')}>
      <Card>
        {lines.length === 0 && <AppText color="textMuted">{t('detail.noItems')}</AppText>}
        {(showsAll ? lines : lines.slice(0, FIRST_LINES)).map((line, index) => (
          <Column key={index} accessible>
            <AppText kind="strong">{line.description}</AppText>
            <Fact
              label={`${quantity(line.quantityMilli)} × ${amount(line.unitPrice)}`}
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
      <Card>
        <Fact label={t('totals.subtotal')} value={amount(receipt.subtotal)} testID="subtotal" />
        <Fact
          label={
            discountType === 'percent'
              ? t('totals.discountAt', { rate: percent(discountValue) })
              : t('totals.discount')
          }
          value={amount(receipt.discountAmt)}
          testID="discount-amount"
        />
        <Fact
          label={t('totals.taxAt', { rate: taxRate(getTaxRate(receipt)) })}
          value={amount(receipt.taxAmt)}
          testID="tax-amount"
        />
        <Fact
          label={`${t('totals.total')} ${receipt.currency}`}
          value={amount(receipt.total)}
          kind="amount"
          testID="total"
        />
      </Card>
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

const styles = StyleSheet.create({
  fact: { alignItems: 'baseline', rowGap: 0 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
