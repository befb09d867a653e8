import { messageOf, Refusal } from '../domain/refusal';
import type { Kit } from './kit';

/** The records go in one transaction. Each file is then tried, whatever became of the others. */
export async function eraseEverything({ store, device }: Kit): Promise<void> {
  await store.eraseAll();
  const results = await Promise.allSettled([
    store.compact(),
    device.logos.keepOnly([]),
    device.outbox.clear(),
    device.preferences.clear(),
  ]);
  const failure: unknown = results.find((result) => result.status === 'rejected')?.reason;
  if (failure) {
    throw new Refusal(
      'leftovers',
      failure instanceof Refusal ? failure.detail : messageOf(failure),
    );
  }
}
