import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { expectRoundTrip } from '../../test/support/backup';
import {
  createBackupText as backUp,
  createTestDeps,
  hasher,
} from '../../test/support/dependencies';
import { noop, readText, restoreText as restore } from '../../test/support/dependencies';
import { toPickedFile, uuid } from '../../test/support/dependencies';
import { BLUE_PNG, RED_PNG } from '../../test/support/images';
import { line, SALE } from '../../test/support/receipts';
import { BRAND, createStockedDeps, LENA } from '../../test/support/shop';
import { EMPTY_FILTER } from '../domain/defaults';
import { AppError } from '../domain/errors';
import { translateError } from '../i18n';
import { checkBackup, createBackup } from './backup';
import { deleteTemplate, saveTemplate } from './logos';

const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

let shop;
let good;
beforeAll(async () => {
  shop = await createStockedDeps();
  good = await backUp(shop);
});

test('the file has the documented form', async () => {
  const made = await createBackup(shop, noop);
  const file = JSON.parse(await readText(made));
  expect(made.name).toMatch(/^Receipt-backup-2027-01-06-\d{4}\.json$/);
  expect(file).toMatchObject({
    format: 'receipt-backup',
    version: 2,
    counts: { receipts: 4, customers: 1, templates: 4 },
    logos: { [await hasher.hashBase64(RED_PNG)]: RED_PNG },
  });
  const sorted = (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(
          Object.keys(value)
            .sort()
            .map((key) => [key, value[key]]),
        )
      : value;
  expect(file.checksum).toBe(await hasher.hashText(JSON.stringify(file.data, sorted)));
});

test.each([
  ['as it was made', (text) => text],
  ['re-indented', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['with its keys reordered', (text) => JSON.stringify(JSON.parse(text), reversedKeys)],
  ['with a byte-order mark', (text) => `\ufeff${text}`],
  [
    'with CRLF',
    (text) => `${JSON.stringify(JSON.parse(text), null, 2)}\n`.replaceAll('\n', '\r\n'),
  ],
  ['with escapes for accents', (text) => text.replaceAll('é', '\\u00e9')],
])('a backup restores %s', async (_, rewrite) => {
  const deps = await createStockedDeps();
  await deps.store.retireNumber('R-0009');
  // A byte-order mark in the middle of a text is a character like any other.
  await deps.edit(deps.draft, { notes: 'a\ufeffb “{[,]}” \\' });
  // Wherever the pieces of the file happen to end.
  for (const mostPerRead of [1, 2, 3, 7, 64, 501, Infinity]) {
    await expectRoundTrip(deps, rewrite, mostPerRead);
  }
});

test('lists of many pages keep their order, whichever list comes first', async () => {
  const deps = await createTestDeps({ isPro: true });
  const lines = Array.from({ length: 500 }, (_, at) => line(`Item’s ${at}`, at));
  for (let made = 0; made < 6; made++) await deps.sell({ lines }, ['paid']);
  await expectRoundTrip(deps, (text) => JSON.stringify(JSON.parse(text), reversedKeys, 1));
});

test('a restored receipt is found by its items', async () => {
  const deps = await createTestDeps();
  await restore(deps, good);
  expect(await deps.numbers({ query: 'sealant lena' })).toEqual(['R-0001']);
});

test('the number of a Draft that was shared and deleted is not given out after a restore', async () => {
  const deps = await createTestDeps();
  const id = await deps.sell(SALE);
  await deps.store.retireNumber('R-0001');
  await deps.store.deleteDraft(id);
  await deps.store.updateSettings({ nextNumber: 1 });
  const fresh = await createTestDeps();
  await restore(fresh, await backUp(deps));
  await fresh.store.createDraft();
  expect(await fresh.numbers()).toEqual(['R-0002']);
});

test('a sale goes through in the middle of a backup, which holds the records of its start', async () => {
  const deps = await createStockedDeps();
  const before = JSON.parse(await backUp(deps)).data;
  const { read } = deps.device.logos;
  deps.device.logos.read = async (name) => {
    await deps.store.deleteTemplate(BRAND.id);
    await deps.sell(SALE, ['paid']);
    return read(name);
  };
  expect(JSON.parse(await backUp(deps)).data).toEqual(before);
  expect(await deps.numbers()).toHaveLength(5);
});

test('a large database is copied to a file, and with no room for that is still backed up', async () => {
  const deps = await createStockedDeps();
  deps.database.exec('CREATE TABLE filler AS SELECT zeroblob(64000000)');
  const steps = [];
  deps.hooks.beforeStep = (step) => steps.push(step);
  await expectRoundTrip(deps);
  expect(steps).toContain('open snapshot.db');
  expect(deps.folder.has('snapshot.db')).toBe(false);

  deps.hooks.beforeStep = (step) => {
    if (step.startsWith('copy')) throw new Error('database or disk is full');
  };
  await expectRoundTrip(deps);
});

test('the question can say what a restore would cost, and declining leaves nothing behind', async () => {
  const deps = await createStockedDeps();
  const text = await backUp(deps);
  await deps.store.deleteDraft(deps.draft);
  await deps.store.deleteTemplate(BRAND.id);
  const { records } = await checkBackup(deps, toPickedFile(text), noop);
  await deps.sell(SALE);
  const last = await deps.store.getReceipt(await deps.sell(SALE));
  expect(records.counts).toEqual({ receipts: 4, customers: 1, templates: 4 });
  expect(await records.compare()).toEqual({
    counts: { receipts: 5, customers: 1, templates: 3 },
    lastChangeAt: last.updatedAt,
    receiptsLost: 2,
  });
  await records.discard();
  expect(deps.folder.list()).toEqual(['sales-receipt.db']);
});

test('an archived template is in the file, and is not counted for the user', async () => {
  const deps = await createStockedDeps();
  await deleteTemplate(deps, BRAND.id);
  const text = await backUp(deps);
  expect(JSON.parse(text).counts.templates).toBe(4);
  expect((await checkBackup(deps, toPickedFile(text), noop)).records.counts.templates).toBe(3);
  await expectRoundTrip(deps);
});

test('a backup restores after a customer that a receipt and a view use was deleted', async () => {
  const deps = await createStockedDeps();
  await deps.store.deleteCustomer(LENA);
  await expectRoundTrip(deps);
});

test('a lost logo file does not cost the user the backup', async () => {
  const deps = await createStockedDeps();
  deps.logoFiles.clear();
  expect(JSON.parse(await backUp(deps))).toMatchObject({ logos: {}, counts: { receipts: 4 } });
});

test('no file is handed out that a restore would refuse', async () => {
  const deps = await createStockedDeps();
  deps.database.exec("UPDATE receipts SET total = 1 WHERE number = 'R-0001'");
  const error = await backUp(deps).catch((thrown) => thrown);
  expect(translateError(error)).toMatch(/No backup was made.*totals of receipt R-0001/);
});

test('five active receipts and isPro restore on the free plan, which stays free and full', async () => {
  const pro = await createTestDeps({ isPro: true });
  for (let made = 0; made < 5; made++) await pro.sell(SALE);
  const free = await createTestDeps({ firstId: 1000 });
  await restore(free, await backUp(pro));
  const listed = await free.store.listReceipts(EMPTY_FILTER, 10);
  expect(listed).toHaveLength(5);
  for (const { id } of listed) await free.edit(id, { notes: 'Still editable' });
  expect((await free.store.getSettings()).isPro).toBe(false);
  await expect(free.store.createDraft()).rejects.toMatchObject({ code: 'freeLimit' });
});

test('whatever a run of user actions leaves backs up and restores to identical records', async () => {
  const text = fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom(...'a "\\\n\0\r', '\ud800'),
    ),
    maxLength: 12,
  });
  const person = (name) => ({ name, email: name, phone: '', address: name });
  const ACTIONS = [
    (deps) => deps.store.createDraft(),
    (deps, { words, n }) =>
      deps.sell({ ...SALE, lines: [line(`x${words}`, n, n + 1)] }, ['issued']),
    (deps, { id, words, n }) =>
      id &&
      deps.edit(id, {
        notes: words,
        discountType: 'fixed',
        discountValue: n,
        number: `${words}${n % 3}`,
      }),
    (deps, { id, words }) =>
      id &&
      deps.edit(id, {
        ...SALE,
        saveCustomer: true,
        customerSnapshot: person(words),
      }),
    (deps, { id }) => id && deps.edit(id, { templateId: BRAND.id }),
    (deps, { id, n }) =>
      deps.store.changeStatus(id ?? '', ['issued', 'paid', 'refunded', 'voided'][n % 4]),
    (deps, { id }) => deps.store.duplicate(id ?? ''),
    (deps, { id }) => deps.store.deleteDraft(id ?? ''),
    (deps, { id }) => deps.store.abandonEdit(id ?? ''),
    async (deps) => deps.store.deleteCustomer((await deps.store.listCustomers(''))[0]?.id ?? ''),
    (deps, { words, n }) =>
      saveTemplate(deps, { ...BRAND, footer: words }, [RED_PNG, BLUE_PNG, null][n % 3]),
    (deps) => deleteTemplate(deps, BRAND.id),
    (deps, { words }) => deps.store.retireNumber(`x${words}`),
    (deps, { id, n }) =>
      id && deps.edit(id, { taxIncluded: n % 2 > 0, taxRateExtra: n % 100, cashReceived: n }),
    (deps, { words }) =>
      deps.store.saveView(words, { ...EMPTY_FILTER, query: words, customerId: uuid(800) }),
    (deps, { words, n }) =>
      deps.store.updateSettings({
        prefix: words,
        nextNumber: n % 5,
        business: { name: words, address: words, taxId: '', contact: '' },
      }),
  ];
  const step = fc.record({ act: fc.constantFrom(...ACTIONS), words: text, n: fc.nat(100_000) });

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 60, size: 'max' }),
      async (steps) => {
        const deps = await createTestDeps({ isPro: true });
        for (const { act, words, n } of steps) {
          const { receipts } = await deps.store.readAll();
          const id = receipts[n % receipts.length]?.id;
          await Promise.resolve(act(deps, { id, words, n })).catch((error) => {
            // A rule may refuse the action, but the database itself must never have to.
            expect(error).toBeInstanceOf(AppError);
            expect(error.code).not.toBe('writeFailed');
          });
        }
        await expectRoundTrip(deps);
      },
    ),
    { numRuns: 60 },
  );
});
