import { CenteredScreen } from '../components/CenteredScreen';
import { EmptyState, ErrorState } from '../components/EmptyState';
import { isAppError } from '../domain/errors';
import { RescueActions } from '../features/backup';
import { t, translateError } from '../i18n';

/** Says why the database would not open, and offers the ways out. */
export function FailureScreen({ error, onRetry }: { error: unknown; onRetry(): void }) {
  // This can follow Delete all data, so it must not say that nothing was changed.
  const body = isAppError(error, 'diskFull') ? t('backup.noRoom') : translateError(error);
  const text = { title: t('common.cantOpen'), body };
  // Such records are sound, and nobody should be invited to replace them.
  const isSound = isAppError(error, 'databaseNewer') || isAppError(error, 'openElsewhere');
  return (
    <CenteredScreen>
      {isSound ? (
        <ErrorState {...text} onRetry={onRetry} />
      ) : (
        <EmptyState icon="alert" {...text}>
          <RescueActions onRetry={onRetry} />
        </EmptyState>
      )}
    </CenteredScreen>
  );
}
