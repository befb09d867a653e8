import { parse } from 'csv-parse/sync';
import { expect, test, vi } from 'vitest';
import { createTestDeps, noop, readText } from '../../test/support/dependencies';
import { line, SALE } from '../../test/support/receipts';
import { createStockedDeps } from '../../test/support/shop';
import { EMPTY_FILTER } from '../domain/defaults';
import { AppError } from '../domain/errors';
import { createBatchCsv } from './exports';
import { sendCombinedPdf, sendSeparatePdfs } from './exportsPdf';
import { withShareLock } from './shareLock';

const ON_A4 = { paper: 'a4', to: 'share' };

function stopAt(number) {
  return ({ current }) => {
    if (current === number) throw new AppError('stopped');
  };
}

// 501 receipts, in two currencies and with every status.
const busy = await createTestDeps({ isPro: true });
const PATHS = [
  ['paid'],
  ['issued', 'paid'],
  [],
  ['paid'],
  ['issued'],
  ['voided'],
  ['paid', 'refunded'],
];
for (let made = 0; made < 501; made++) {
  const lines = [...SALE.lines, line('Extra', made * 37)];
  await busy.sell({ ...SALE, lines, currency: made % 3 ? 'USD' : 'EUR' }, PATHS[made % 7]);
}

test('a batch CSV holds all of the filtered list, read a page at a time', async () => {
  const filter = { ...EMPTY_FILTER, statuses: ['paid'], from: '2027-01-01', to: '2027-01-31' };
  const reads = vi.spyOn(busy.store, 'readReceipts');
  const file = await createBatchCsv(busy, filter, 'items', noop);
  const rows = parse(await readText(file), { bom: true, columns: true });
  expect(file.name).toBe('Receipts-2027-01-01-2027-01-31.csv');
  expect(rows.map((row) => row.receipt_status)).toEqual(Array(216 * 3).fill('Paid'));
  expect(new Set(rows.map((row) => row.receipt_number)).size).toBe(216);
  expect(reads.mock.settledResults.map(({ value }) => value.length)).toEqual([10, 206]);
});

test.each([[{ statuses: ['issued', 'paid', 'refunded'] }], [{ query: 'extra', minTotal: 10_000 }]])(
  'with one row for each receipt, the Paid rows of %j add up to the takings',
  async (criteria) => {
    const filter = { ...EMPTY_FILTER, ...criteria };
    const file = await createBatchCsv(busy, filter, 'receipts', noop);
    const rows = parse(await readText(file), { bom: true, columns: true });
    expect(rows).toHaveLength(await busy.store.countReceipts(filter));
    const paid = rows.filter((row) => row.receipt_status === 'Paid');
    const sums = ['USD', 'EUR'].map((currency) => {
      const own = paid.filter((row) => row.receipt_currency === currency);
      const total = own.reduce((sum, row) => sum + BigInt(row.receipt_total.replace('.', '')), 0n);
      return { currency, count: own.length, total };
    });
    expect(sums).toEqual(await busy.store.getTakings(filter));
  },
);

test('a batch needs Pro, and something to export', async () => {
  const exportAll = (deps) => createBatchCsv(deps, EMPTY_FILTER, 'items', noop);
  await expect(exportAll(await createTestDeps())).rejects.toMatchObject({ code: 'proOnly' });
  await expect(exportAll(await createTestDeps({ isPro: true }))).rejects.toMatchObject({
    code: 'nothingToExport',
  });
});

test('a CSV that is stopped leaves no file', async () => {
  const deps = await createStockedDeps();
  const stop = () => stopAt(1)({ current: 1 });
  await expect(createBatchCsv(deps, EMPTY_FILTER, 'items', stop)).rejects.toThrow('stopped');
  expect(deps.tempFiles.size).toBe(0);
});

test('batch PDFs go as separate files, until Stop', async () => {
  const deps = await createStockedDeps();
  expect(await sendSeparatePdfs(deps, EMPTY_FILTER, 'share', stopAt(3))).toMatchObject({
    current: 2,
    total: 4,
    error: { code: 'stopped' },
  });
  expect(deps.sent.map((it) => it.fileName)).toEqual(['Receipt-R-0004.pdf', 'Receipt-R-0003.pdf']);
});

test('one PDF holds them all, oldest first, and retires the number of a Draft', async () => {
  const deps = await createStockedDeps();
  await expect(sendCombinedPdf(deps, EMPTY_FILTER, ON_A4, stopAt(4))).rejects.toThrow('stopped');
  expect([deps.sent, (await deps.store.readAll()).sentNumbers]).toEqual([[], []]);

  await sendCombinedPdf(deps, EMPTY_FILTER, ON_A4, noop);
  expect(deps.sent).toMatchObject([
    { fileName: 'Receipts-2027-01-06.pdf', width: 595, height: 842 },
  ]);
  expect([...new Set(deps.sent[0].html.match(/R-000\d/g))].join()).toBe(
    'R-0001,R-0002,R-0003,R-0004',
  );
  expect((await deps.store.readAll()).sentNumbers).toEqual([{ numberKey: 'r-0004' }]);
});

test('one PDF has a limit, which the refusal names', async () => {
  await expect(sendCombinedPdf(busy, EMPTY_FILTER, ON_A4, noop)).rejects.toMatchObject({
    code: 'tooManyForPdf',
    detail: '500',
  });
});

test('a second file is refused while one is being sent, and taken after it failed', async () => {
  const first = Promise.withResolvers();
  const sharer = withShareLock({ sendPages: () => first.promise, sendText: async () => 'handed' });
  const sending = sharer.sendPages().catch(noop);
  await expect(sharer.sendText()).rejects.toMatchObject({ code: 'busy' });
  first.reject(new Error());
  await sending;
  expect(await sharer.sendText({})).toBe('handed');
});
