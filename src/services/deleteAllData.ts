import { AppError, getErrorMessage } from '../domain/errors';
import type { Dependencies } from './dependencies';

/** The records go in one transaction. Each file is then tried, whatever became of the others. */
export async function deleteAllData({ store, device }: Dependencies): Promise<void> {
  await store.eraseAll();
  const results = await Promise.allSettled([
    store.compact(),
    device.logos.keepOnly([]),
    device.sharer.clear(),
    device.preferences.clear(),
  ]);
  const failure: unknown = results.find((result) => result.status === 'rejected')?.reason;
  if (failure) {
    const cause = failure instanceof AppError ? failure.cause : failure;
    throw new AppError('leftovers', getErrorMessage(cause), cause);
  }
}
