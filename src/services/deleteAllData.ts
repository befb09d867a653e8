import { AppError, getErrorMessage } from '../domain/errors';
import type { Dependencies } from './dependencies';

/** The records go at once, with their file. Each other file is then tried, whatever became of the others. */
export async function deleteAllData({ store, device }: Dependencies): Promise<void> {
  await store.eraseAll();
  const results = await Promise.allSettled([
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
