import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { useToday } from '../../context/useToday';
import { space } from '../../design/tokens';
import { getPresetRange } from '../../domain/dayRanges';
import { EMPTY_FILTER } from '../../domain/defaults';
import type { ReceiptFilter } from '../../domain/records';
import { t } from '../../i18n';
import { useTakingsText } from './useTakingsText';

/** The paid sum of what the list shows or, with no `filter`, of today and of this month. */
export function TakingsHeader({ filter }: { filter: ReceiptFilter | null }) {
  const today = useToday();
  const main = useTakingsText(filter ?? { ...EMPTY_FILTER, ...getPresetRange('today', today) });
  const month = useTakingsText({ ...EMPTY_FILTER, ...getPresetRange('thisMonth', today) });

  return (
    <Column>
      <Row wrap style={styles.line}>
        <AppText kind="total" role="heading" aria-level={2}>
          {t(filter ? 'takings.matching' : 'presets.today')}
        </AppText>
        <AppText kind="total" color="primary" align="right" testID="takings" style={styles.sum}>
          {main?.sums.join('\n')}
        </AppText>
      </Row>
      <AppText kind="caption" color="textMuted" testID="takings-count">
        {main?.count ?? ' '}
      </AppText>
      {!filter && (
        <Row wrap accessible style={[styles.line, styles.month]} testID="takings-month">
          <AppText kind="caption" color="textMuted">
            {t('takings.month', { receipts: month?.count ?? '' })}
          </AppText>
          <AppText kind="label" align="right" style={styles.sum}>
            {month?.sums.join('\n')}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', rowGap: 0 },
  month: { marginTop: space.xxs },
  sum: { flexGrow: 1, flexShrink: 1 },
});
