import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { afterAll, describe, expect, test } from 'vitest';
import { SCHEMA_VERSION } from '../../src/data/migrations';
import { createEditorStore, getValidContent } from '../../src/features/editor/state/editorStore';
import { createTestDeps, restoreText } from '../support/dependencies';
import { customer, line, REGION } from '../support/receipts';

// The files in test/fixtures stand for what users have stored. They are never made again.

const folder = mkdtempSync(path.join(tmpdir(), 'fixtures-'));
afterAll(() => rmSync(folder, { recursive: true }));

const readBackup = (version) => readFileSync(`test/fixtures/backup-v${version}.json`, 'utf8');

async function openDatabase(version, beforehand = '') {
  const file = path.join(mkdtempSync(path.join(folder, 'copy-')), 'records.db');
  copyFileSync(`test/fixtures/database-v${version}.db`, file);
  const database = new DatabaseSync(file);
  database.exec(beforehand);
  database.close();
  return createTestDeps({ file });
}

async function recoverWork({ store }) {
  const { id } = await store.findUnsavedWork();
  const [receipt, recovery] = [await store.getReceipt(id), await store.getRecovery(id)];
  return getValidContent(createEditorStore({ receipt, recovery, mark: '.' }).getState());
}

describe.each([1, 2])('version %i', (version) => {
  const { data, logos } = JSON.parse(readBackup(version));
  const records = { ...data, settings: { ...data.settings, schemaVersion: SCHEMA_VERSION } };

  test('the database opens with every field, and with its unsaved work', async () => {
    const deps = await openDatabase(version);
    expect(await deps.store.readAll()).toMatchObject(records);
    expect(await recoverWork(deps)).toMatchObject({
      notes: 'Half typed',
      discountValue: 3000,
      lines: [line('Copper pipe', 1000, 2000), line('Sealant', 550)],
    });
  });

  test('the backup restores to just what the database opens as', async () => {
    const deps = await createTestDeps({ isPro: true });
    await restoreText(deps, readBackup(version));
    expect(await deps.store.readAll()).toEqual(await (await openDatabase(version)).store.readAll());
    expect(Object.fromEntries(deps.logoFiles)).toEqual(logos);
  });
});

test('version 1 opens with every added choice off, and in English', async () => {
  const { settings, receipts, lineItems } = await (await openDatabase(1)).store.readAll();
  const wording = { language: 'en', receiptTitle: '', taxName: '', taxIdLabel: '' };
  expect(settings).toMatchObject({
    ...wording,
    defaultTaxExtra: 0,
    defaultTaxIncluded: false,
    defaultNotes: '',
  });
  expect(lineItems.map((it) => it.untaxed)).not.toContain(true);
  for (const receipt of receipts) {
    expect(receipt).toMatchObject({
      ...{ taxRateExtra: 0, taxIncluded: false, paymentReference: '', cashReceived: null },
      printSnapshot: receipt.status === 'draft' ? null : { ...wording, format: REGION.format },
    });
  }
});

test('from version 1, a half-typed customer is recovered, and phones can be searched', async () => {
  const deps = await openDatabase(
    1,
    `UPDATE recovery SET form = json_set(form, '$.customer.name', 'Mona', '$.customer.phone', '555');
     UPDATE customers SET phone = '06 12 34 56 78';
     UPDATE receipts SET customerSnapshot = json_set(customerSnapshot, '$.phone', '(06) 12 34 56 78')
     WHERE number = 'R-0001'`,
  );
  expect((await recoverWork(deps)).customerSnapshot).toEqual(customer('Mona', { phone: '555' }));
  expect(await deps.numbers({ query: '0612345678' })).toEqual(['R-0001']);
  expect(await deps.store.listCustomers('0612345678')).toHaveLength(1);
});
