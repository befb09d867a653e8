import fc from 'fast-check';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createTestDeps, hasher, noop, toPickedFile, uuid } from '../../test/support/dependencies';
import { BLUE_PNG, RED_PNG } from '../../test/support/images';
import { line, SALE } from '../../test/support/receipts';
import { BRAND, createStockedDeps, LENA } from '../../test/support/shop';
import { toCanonicalJson } from '../documents/backup/format';
import { EMPTY_FILTER } from '../domain/defaults';
import { AppError } from '../domain/errors';
import { translateError } from '../i18n';
import { checkBackup, createBackup, restoreBackup } from './backup';
import { deleteTemplate, saveTemplate } from './logos';

const backUp = async (deps) => (await createBackup(deps, noop)).text;
const restore = async (deps, text) =>
  restoreBackup(deps, await checkBackup(deps, toPickedFile(text), noop), noop);
const everything = async (deps) => [await deps.store.readAll(), Object.fromEntries(deps.logoFiles)];

async function expectRoundTrip(deps, rewrite = (text) => text) {
  const fresh = await createTestDeps({ isPro: true });
  await restore(fresh, rewrite(await backUp(deps)));
  expect(await everything(fresh)).toEqual(await everything(deps));
}

const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

let shop;
let good;
beforeAll(async () => {
  shop = await createStockedDeps();
  good = await backUp(shop);
});

/** The good file with a change, and a checksum that is right for it. */
async function altered(change) {
  const file = JSON.parse(good);
  change(file.data, file);
  return JSON.stringify({
    ...file,
    checksum: await hasher.hashText(toCanonicalJson(file.data ?? null)),
  });
}

test('the file has the documented form', async () => {
  const { name, text } = await createBackup(shop, noop);
  const file = JSON.parse(text);
  expect(name).toMatch(/^Receipt-backup-2027-01-06-\d{4}\.json$/);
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
])('a backup restores %s', (_, rewrite) => expectRoundTrip(shop, rewrite));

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

describe('a bad file', () => {
  const BAD = {
    backupEmpty: () => ' \n',
    backupCutOff: () => good.slice(0, good.length / 2),
    backupNotJson: () => 'receipt_number,receipt_total\r\nR-1,5.00',
    backupFormat: () => '{}',
    backupNewer: () => good.replace('"version":2', '"version":3').replace('Lena', 'Mona'),
    backupVersion: () => good.replace('"version":2', '"version":0'),
    backupChecksum: () => good.replace('"receiptId":"1', '"receiptId":"2'),
    backupReference: () =>
      altered((data) => void (data.receipts.shift(), (data.receipts[0].currency = '?'))),
    backupRecord: () => altered((data) => (data.lineItems[1].unitPrice = 5.5)),
    backupDuplicate: () => altered((data) => (data.receipts[1].number = 'r-0001')),
    backupTotals: () => altered((data) => data.receipts[0].total++),
    backupHistory: () => altered((data) => data.statusEvents.shift()),
    backupCounts: () => altered((_, file) => file.counts.receipts++),
    backupLogo: () => good.replace(RED_PNG, BLUE_PNG),
  };

  test('gets the message of the first check that it fails, and changes nothing', async () => {
    const before = await everything(shop);
    const messages = new Set();
    for (const [code, make] of Object.entries(BAD)) {
      const error = await restore(shop, await make()).catch((thrown) => thrown);
      expect(error.code).toBe(code);
      messages.add(translateError(error));
    }
    expect(messages.size).toBe(Object.keys(BAD).length);
    expect([...messages].join()).toContain('lineItems[1].unitPrice');
    expect(await everything(shop)).toEqual(before);
  });

  test('over the size limit is not read', async () => {
    const file = { size: 200_000_001, text: vi.fn() };
    expect(translateError(await checkBackup(shop, file, noop).catch((it) => it))).toContain(
      '200 MB',
    );
    expect(file.text).not.toHaveBeenCalled();
  });

  /** Either a clear refusal, or records that the Store takes and can back up again. */
  async function expectClearOutcome(text) {
    const deps = await createTestDeps({ isPro: true });
    const backup = await checkBackup(deps, toPickedFile(text), noop).catch((error) => error);
    if (backup instanceof Error) return void expect(backup.code).toMatch(/^backup/);
    await restoreBackup(deps, backup, noop);
    await expectRoundTrip(deps);
  }

  test('with damaged text is clearly refused', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), fc.nat(30), fc.string({ maxLength: 3 }), (at, cut, put) => {
        const place = at % good.length;
        return expectClearOutcome(good.slice(0, place) + put + good.slice(place + cut));
      }),
      { numRuns: 300 },
    ));

  test('with any value changed under a right checksum is refused or sound', () => {
    const listSlots = (node) =>
      Object.entries(node).flatMap(([key, value]) => [
        [node, key],
        ...(value && typeof value === 'object' ? listSlots(value) : []),
      ]);
    const odd = fc.constantFrom(
      undefined,
      null,
      -1,
      0,
      1,
      1e300,
      '',
      'draft',
      true,
      [],
      {},
      uuid(1),
    );
    return fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat()), odd, async (at, value) =>
        expectClearOutcome(
          await altered((_, file) => {
            const slots = listSlots(file);
            const [node, key] = slots[at % slots.length];
            node[key] = value;
          }),
        ),
      ),
      { numRuns: 600 },
    );
  });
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
