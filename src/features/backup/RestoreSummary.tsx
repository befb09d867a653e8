import { AppText } from '../../components/AppText';
import { Card, Row } from '../../components/Layout';
import type { RecordCounts } from '../../domain/bulkStore';
import { t } from '../../i18n';

const KINDS = ['receipts', 'customers', 'templates'] as const;

export function RestoreSummary({ backup, here }: { backup: RecordCounts; here: RecordCounts }) {
  const row = (label: string, first: string | number, second: string | number) => (
    <Row key={label} accessible>
      <AppText kind="label" color="textMuted" fill>
        {label}
      </AppText>
      <AppText kind="label" align="right" fill>
        {first}
      </AppText>
      <AppText kind="label" align="right" fill>
        {second}
      </AppText>
    </Row>
  );
  return (
    <Card testID="restore-summary">
      {row('', t('backup.inBackup'), t('backup.here'))}
      {KINDS.map((kind) => row(t(`tabs.${kind}`), backup[kind], here[kind]))}
    </Card>
  );
}
