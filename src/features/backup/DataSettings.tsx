import { AppText } from '../../components/AppText';
import { Card, Group } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/services';
import { t } from '../../i18n';
import { JobStatus, useDataJobs } from './dataJobs';
import { usePreferences } from './usePreferences';

export function DataSettings() {
  const { formats } = useServices();
  const { start } = useDataJobs();
  const preferences = usePreferences();
  const lastBackupAt = preferences?.lastBackupAt;
  const lastBackup = lastBackupAt
    ? t('backup.last', { date: formats.dateTime(lastBackupAt) })
    : preferences && t('backup.never');

  return (
    <Group title={t('settings.data')}>
      <AppText kind="caption" color="textMuted">
        {t('settings.dataNote')}
      </AppText>
      <JobStatus />
      <Card flush>
        <ListRow
          first
          icon="save"
          title={t('backup.title')}
          caption={[lastBackup]}
          testID="backup"
          onPress={() => start('backup')}
        />
        <ListRow
          icon="restore"
          title={t('backup.restore')}
          caption={[t('backup.restoreHint')]}
          testID="restore"
          onPress={() => start('restore')}
        />
        <ListRow
          icon="delete"
          tone="error"
          title={t('erase.title')}
          caption={[t('erase.hint')]}
          testID="delete-all"
          onPress={() => start('erase')}
        />
      </Card>
    </Group>
  );
}
