import { AppError } from '../../domain/errors';

// Long enough for the page before a reload to let go.
const WAIT_MS = 1500;

/** Only one tab can hold the database. This one keeps the lock until it closes. */
export async function claimStorage(): Promise<void> {
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('sales-receipt', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch((error) => reject(new AppError('openElsewhere', '', error)));
  });
  void navigator.storage.persist();
}
