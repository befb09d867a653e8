import { AppText } from '../../components/AppText';
import { Card, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/services';
import { COUNTED_LISTS } from '../../documents/backup/format';
import type { CurrentRecords, RecordCounts } from '../../domain/bulkStore';
import { t } from '../../i18n';
import type { Formats } from '../../i18n/formats';

interface RestoreSummaryProps {
  createdAt: string;
  backup: RecordCounts;
  current: CurrentRecords | null;
}

function describeLoss({ createdAt, current }: RestoreSummaryProps, formats: Formats): string {
  if (!current) return t('backup.unreadable');
  const { lastChangeAt, receiptsLost: total } = current;
  const isOlder = lastChangeAt !== null && Date.parse(lastChangeAt) > Date.parse(createdAt);
  return [
    isOlder && t('backup.older', { date: formats.dateTime(lastChangeAt) }),
    total > 0 && t(total === 1 ? 'backup.lostOne' : 'backup.lostMany', { total }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function RestoreSummary(props: RestoreSummaryProps) {
  const { backup, current } = props;
  const loss = describeLoss(props, useServices().formats);
  const renderRow = (label: string, first: string | number, second: string | number) => (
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
    <>
      {loss !== '' && <Notice tone="warning" icon="alert" testID="restore-warning" text={loss} />}
      <Card testID="restore-summary">
        {renderRow('', t('backup.inBackup'), t('backup.here'))}
        {COUNTED_LISTS.map((name) =>
          renderRow(t(`tabs.${name}`), backup[name], current?.counts[name] ?? t('backup.unknown')),
        )}
      </Card>
    </>
  );
}
