import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { t } from '../../i18n';
import { JobStatus, useDataJobs } from './dataJobs';

export function RestoreButton({ isMain }: { isMain?: boolean }) {
  const { start } = useDataJobs();
  return (
    <Button
      kind={isMain ? 'filled' : 'plain'}
      icon="restore"
      label={t(isMain ? 'backup.restoreOffer' : 'backup.restore')}
      testID="restore"
      onPress={() => start('restore')}
    />
  );
}

/** The ways out, for a screen that says why the records can't be read. */
export function RescueActions({ onRetry }: { onRetry(): void }) {
  const { progress, start } = useDataJobs();
  return (
    <Column gap="xs" style={styles.actions}>
      <JobStatus />
      <RestoreButton isMain />
      <Button
        kind="tonal"
        icon="retry"
        label={t('common.tryAgain')}
        testID="try-again"
        disabled={progress !== null}
        onPress={onRetry}
      />
      <Button
        kind="danger"
        icon="delete"
        label={t('erase.title')}
        testID="delete-all"
        onPress={() => start('erase')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ actions: { alignSelf: 'stretch' } });
