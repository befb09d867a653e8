import { expect, test } from 'vitest';
import { createBackupText, createTestDeps, restoreText } from '../../test/support/dependencies';
import { SALE } from '../../test/support/receipts';
import { recordBackup } from './backup';
import { isBackupDue } from './backupReminder';

const DAY_MS = 86_400_000;
const isDue = (deps) => isBackupDue(deps.store, deps.preferences, deps.now());

async function sell(deps, count) {
  for (let made = 0; made < count; made++) await deps.sell(SALE, ['paid']);
}

test('a backup is due from the 20th receipt since the last one', async () => {
  const deps = await createTestDeps({ isPro: true });
  for (let round = 0; round < 2; round++) {
    await sell(deps, 19);
    expect(await isDue(deps)).toBe(false);
    await sell(deps, 1);
    expect(await isDue(deps)).toBe(true);
    await recordBackup(deps, deps.now().toISOString());
  }
});

test('it is due 30 days after a change, and never without one', async () => {
  const deps = await createTestDeps();
  const id = await deps.sell(SALE, ['paid']);
  await recordBackup(deps, deps.now().toISOString());
  deps.clock.time += 100 * DAY_MS;
  expect(await isDue(deps)).toBe(false);

  await deps.store.changeStatus(id, 'refunded');
  deps.clock.time += 29 * DAY_MS;
  expect(await isDue(deps)).toBe(false);
  deps.clock.time += DAY_MS;
  expect(await isDue(deps)).toBe(true);
});

test('a dismissal lasts a week, and restored records count as backed up', async () => {
  const deps = await createTestDeps({ isPro: true });
  await sell(deps, 20);
  deps.preferences.reminderDismissedAt = deps.now().toISOString();
  deps.clock.time += 6 * DAY_MS;
  expect(await isDue(deps)).toBe(false);
  deps.clock.time += DAY_MS;
  expect(await isDue(deps)).toBe(true);

  await restoreText(deps, await createBackupText(deps));
  expect(await isDue(deps)).toBe(false);
});
