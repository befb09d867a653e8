import { Card, Row } from '../../components/Layout';
import { Txt } from '../../components/Txt';
import type { RecordCounts } from '../../domain/store';
import { t } from '../../i18n';

const KINDS = ['receipts', 'customers', 'templates'] as const;

export function RestoreSummary({ backup, here }: { backup: RecordCounts; here: RecordCounts }) {
  const row = (label: string, first: string | number, second: string | number) => (
    <Row key={label} accessible>
      <Txt kind="label" color="soft" fill>
        {label}
      </Txt>
      <Txt kind="label" align="right" fill>
        {first}
      </Txt>
      <Txt kind="label" align="right" fill>
        {second}
      </Txt>
    </Row>
  );
  return (
    <Card testID="restore-summary">
      {row('', t('backup.inBackup'), t('backup.here'))}
      {KINDS.map((kind) => row(t(`tabs.${kind}`), backup[kind], here[kind]))}
    </Card>
  );
}
