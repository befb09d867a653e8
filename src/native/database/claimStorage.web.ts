import { AppError } from '../../domain/errors';

// Long enough for the page before a reload to let go.
const WAIT_MS = 1500;
let isOurs = false;

/** Only one tab can hold the database. This one keeps the lock until it closes. */
export async function claimStorage(): Promise<void> {
  if (isOurs) return;
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('sales-receipt', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch((error) => reject(new AppError('openElsewhere', '', error)));
  });
  isOurs = true;
  void navigator.storage.persist();
}
