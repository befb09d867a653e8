import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';
import { useStackNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useMoney } from '../../context/useMoney';
import type { ReceiptSummary } from '../../domain/store';
import { t } from '../../i18n';

export const ReceiptRow = memo(function ReceiptRow(props: {
  receipt: ReceiptSummary;
  first: boolean;
}) {
  const { id, number, customerName, firstItem, issueDate, status, total, currency } = props.receipt;
  const { formats } = useServices();
  const stack = useStackNavigation();
  const money = useMoney()(total, currency);
  const name = customerName || firstItem;
  return (
    <ListRow
      icon="receipt"
      testID="receipt-row"
      first={props.first}
      title={name || number}
      caption={[name && number, formats.day(issueDate).replace(/ /g, '\u00a0')]}
      trailing={{
        label: `${money}, ${t(`status.${status}`)}`,
        node: (
          <View style={styles.figures}>
            <AppText kind="amount" align="right">
              {money}
            </AppText>
            <StatusPill status={status} />
          </View>
        ),
      }}
      onPress={() => stack.navigate('Detail', { id })}
    />
  );
});

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', flexShrink: 1, gap: 2 } });
