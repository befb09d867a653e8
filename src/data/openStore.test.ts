import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createTestDeps, noop, toPickedFile } from '../../test/support/dependencies';
import { line, SALE } from '../../test/support/receipts';
import { createStockedDeps } from '../../test/support/shop';
import { checkBackup, restoreBackup } from '../services/backup';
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
  await expectRefusedUntouched(file, 'databaseUnreadable');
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

  await deleteAllData(deps);
  expect(readFileSync(file, 'latin1')).not.toMatch(SECRETS);
  expect(deps.logoFiles.size).toBe(0);
  expect(await deps.store.readAll()).toEqual(
    await (await createTestDeps({ isPro: true })).store.readAll(),
  );
});

// These two files stand for what users have stored. They are never made again.
const BACKUP_V1 = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const { data: DATA_V1 } = JSON.parse(BACKUP_V1);
const RECORDS_V1 = { ...DATA_V1, settings: { ...DATA_V1.settings, schemaVersion: 2 } };

test('the version 1 database opens whole', async () => {
  const file = fileNamed('v1.db');
  copyFileSync('test/fixtures/database-v1.db', file);
  const { store } = await createTestDeps({ file });
  expect(await store.readAll()).toMatchObject(RECORDS_V1);
  const { id } = await store.findUnsavedWork();
  expect(await store.getRecovery(id)).toContain('Half typed');
});

test('the version 1 backup restores whole', async () => {
  const deps = await createTestDeps({ isPro: true });
  await restoreBackup(deps, await checkBackup(deps, toPickedFile(BACKUP_V1), noop), noop);
  const { logos } = JSON.parse(BACKUP_V1);
  expect(await deps.store.readAll()).toMatchObject(RECORDS_V1);
  expect(Object.fromEntries(deps.logoFiles)).toEqual(logos);
});
