import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Column, Row } from '../../components/Layout';
import type { ReceiptFilter } from '../../domain/records';
import { t } from '../../i18n';
import { useFilterSummary, useTakingsText } from '../receipts';

/** What an export would hold, so that the file can be checked against it. */
export function ExportSummary({ filter, total }: { filter: ReceiptFilter; total?: number }) {
  const summary = useFilterSummary(filter);
  const takings = useTakingsText(filter);
  return (
    <Card>
      <Column gap="xxs">
        <AppText kind="strong" testID="export-count">
          {t('exports.matching', { total: total ?? '' })}
        </AppText>
        <AppText kind="caption" color="textMuted" testID="export-filter">
          {summary || t('exports.unfiltered')}
        </AppText>
      </Column>
      <Row wrap accessible style={styles.line}>
        <AppText kind="label" color="textMuted" style={styles.part}>
          {takings?.count ?? ' '}
        </AppText>
        <AppText kind="title" color="primary" align="right" testID="export-sum" style={styles.part}>
          {takings?.sums.join('\n')}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  part: { flexGrow: 1, flexShrink: 1 },
});
