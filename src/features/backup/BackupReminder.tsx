import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useStoreQuery } from '../../context/queries';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import { toDay } from '../../domain/day';
import { t } from '../../i18n';
import { isBackupDue } from '../../services/backupReminder';
import { JobStatus, useDataJobs } from './dataJobs';
import { usePreferences, useRefreshPreferences } from './usePreferences';

/** For the list: a quiet line when a backup is due, and how a backup or restore is going. */
export function BackupReminder() {
  const { device, formats, now } = useServices();
  const { progress, start } = useDataJobs();
  const task = useTask<'dismiss'>();
  const refreshPreferences = useRefreshPreferences();
  const preferences = usePreferences();
  const { data: isDue } = useStoreQuery(['backupDue', preferences], async (store) =>
    preferences ? isBackupDue(store, preferences, now()) : false,
  );

  const dismiss = () =>
    task.run('dismiss', async () => {
      await device.preferences.write({ reminderDismissedAt: now().toISOString() });
      refreshPreferences();
    });

  const lastBackupAt = preferences?.lastBackupAt;
  const text = lastBackupAt
    ? t('backup.reminderOld', { date: formats.day(toDay(new Date(lastBackupAt))) })
    : t('backup.reminderNever');

  return (
    <>
      <JobStatus />
      {isDue && !progress && (
        <Row gap="xxs">
          <AppText kind="caption" color="textMuted" fill testID="backup-reminder">
            {text}
          </AppText>
          <Button
            kind="plain"
            label={t('backup.title')}
            testID="backup-now"
            onPress={() => start('backup')}
          />
          <IconButton
            icon="close"
            label={t('backup.remindLater')}
            testID="backup-later"
            onPress={dismiss}
          />
        </Row>
      )}
    </>
  );
}
