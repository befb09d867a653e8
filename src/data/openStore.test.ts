import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { createBackupText, createTestDeps, restoreText } from '../../test/support/dependencies';
import { line, SALE } from '../../test/support/receipts';
import { createStockedDeps } from '../../test/support/shop';
import { DAMAGE, damageDatabase } from '../../test/support/sqlite';
import { translateError } from '../i18n';
import { deleteAllData } from '../services/deleteAllData';

const folder = mkdtempSync(path.join(tmpdir(), 'receipts-'));
const fileNamed = (name) => path.join(folder, name);
afterAll(() => rmSync(folder, { recursive: true }));

async function expectRefusedUntouched(file, code) {
  const before = readFileSync(file);
  await expect(createTestDeps({ file })).rejects.toMatchObject({ code });
  expect(readFileSync(file).equals(before)).toBe(true);
}

test('a newer database is refused and left as it is', async () => {
  const file = fileNamed('newer.db');
  (await createStockedDeps({ file })).database.exec('PRAGMA user_version = 3');
  await expectRefusedUntouched(file, 'databaseNewer');
});

test('a damaged database is refused and left as it is', async () => {
  const file = fileNamed('damaged.db');
  writeFileSync(file, 'not a database '.repeat(500));
  await expectRefusedUntouched(file, 'databaseDamaged');
});

test('a database that has gone is not taken for a first launch', async () => {
  const preferences = { isPro: true, hasReceipts: true };
  const deps = await createTestDeps({ preferences, mayFail: true });
  await expect(deps.store.getSettings()).rejects.toMatchObject({ code: 'databaseMissing' });
  await restoreText(deps, await createBackupText(await createStockedDeps()));
  expect(await deps.numbers()).toHaveLength(4);
});

describe.each(Object.keys(DAMAGE))('a database with %s', (kind) => {
  let count = 0;
  async function openDamaged() {
    const shop = await createStockedDeps();
    const file = fileNamed(`${kind}-${count++}.db`);
    writeFileSync(file, damageDatabase(shop.database, kind));
    const preferences = { isPro: true, hasReceipts: true };
    const relaunch = () => createTestDeps({ file, preferences, mayFail: true });
    return { shop, file, relaunch, deps: await relaunch() };
  }

  test('is called damaged, and outlives a refused restore', async () => {
    const { shop, file, deps } = await openDamaged();
    const before = readFileSync(file);
    const error = await deps.store.createDraft().catch((thrown) => thrown);
    expect(translateError(error)).toMatch(/damaged\. Restore a backup/);
    const text = (await createBackupText(shop)).replace('"receipts":4', '"receipts":5');
    await expect(restoreText(deps, text)).rejects.toMatchObject({ code: 'backupCounts' });
    expect(readFileSync(file).equals(before)).toBe(true);
  });

  test('is replaced by a backup, and Pro stands', async () => {
    const { shop, deps, relaunch } = await openDamaged();
    await restoreText(deps, await createBackupText(shop));
    expect(await deps.numbers()).toHaveLength(4);
    expect(await (await relaunch()).store.readAll()).toEqual(await shop.store.readAll());
  });

  test('can be deleted, and Pro stands', async () => {
    const { deps, relaunch } = await openDamaged();
    await deleteAllData(deps);
    const fresh = await createTestDeps({ isPro: true });
    expect(await (await relaunch()).store.readAll()).toEqual(await fresh.store.readAll());
  });
});

test('a restored database has the schema of one that was migrated, and its keys are on', async () => {
  const deps = await createStockedDeps();
  const readSchema = () =>
    deps.database.prepare('SELECT sql FROM sqlite_schema ORDER BY name').all();
  const before = readSchema();
  await restoreText(deps, await createBackupText(deps));
  expect(readSchema()).toEqual(before);
  await deps.store.deleteDraft(deps.draft);
  expect((await deps.store.readAll()).lineItems).toHaveLength(3);
});

test('a full disk is named, and the Store goes on working', async () => {
  const { store, sell, edit, database } = await createTestDeps();
  const id = await sell(SALE);
  database.exec('PRAGMA max_page_count = 1');
  const long = { lines: Array(500).fill(line('x'.repeat(1000))) };
  await expect(edit(id, long)).rejects.toMatchObject({ code: 'diskFull' });
  expect((await store.getReceipt(id)).total).toBe(2484);
});

test('after delete-all nothing can be read from the file, and Pro stands', async () => {
  const file = fileNamed('erased.db');
  const deps = await createStockedDeps({ file });
  await deps.store.saveRecovery(deps.draft, 'Half-typed secret');
  const SECRETS = /lena|harbour|copper|secret|old footer/i;
  expect(readFileSync(file, 'latin1')).toMatch(SECRETS);

  await restoreText(deps, await createBackupText(deps));
  await deleteAllData(deps);
  expect(readdirSync(folder).filter((name) => name.startsWith('erased'))).toEqual(['erased.db']);
  expect(readFileSync(file, 'latin1')).not.toMatch(SECRETS);
  expect(deps.logoFiles.size).toBe(0);
  expect(await deps.store.readAll()).toEqual(
    await (await createTestDeps({ isPro: true })).store.readAll(),
  );
});
