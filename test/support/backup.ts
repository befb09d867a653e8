import { expect } from 'vitest';
import { createBackupText, createTestDeps, restoreText } from './dependencies';

export const readEverything = async (deps) => [
  await deps.store.readAll(),
  Object.fromEntries(deps.logoFiles),
];

/** A backup of these records, after `rewrite`, gives a fresh app the same records and logos. */
export async function expectRoundTrip(deps, rewrite = (text) => text, mostPerRead) {
  const fresh = await createTestDeps({ isPro: true });
  await restoreText(fresh, rewrite(await createBackupText(deps)), mostPerRead);
  expect(await readEverything(fresh)).toEqual(await readEverything(deps));
}
