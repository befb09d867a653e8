import { beforeAll, describe, expect, test } from 'vitest';
import { createTestDeps, uuid } from '../../test/support/dependencies';
import { customer, line } from '../../test/support/receipts';
import { EMPTY_FILTER } from '../domain/defaults';

let deps;
const MULLER = uuid(500);

beforeAll(async () => {
  deps = await createTestDeps({ isPro: true });
  await deps.store.saveCustomer(MULLER, customer('Müller', { phone: '555 0100' }));
  const sale = (number, name, issueDate, lines, more = {}, transitions = []) =>
    deps.sell({ number, customerSnapshot: customer(name), issueDate, lines, ...more }, transitions);
  await sale('A', 'Café Lena', '2027-01-06', [line('Sale 50% off', 500)], {}, ['paid']);
  await sale('B', 'Müller', '2027-01-16', [line('Pipe 500 mm', 2000)], { customerId: MULLER });
  await sale('C', "Janet O'Neil", '2026-12-06', [line('pipe 500 MM', 2100), line('a_b', 0)], {
    paymentMethod: 'Card',
  });
  await sale('D', '', '2027-01-06', [line('Drain pipe', 900), line('Pipe 500 mm', 1800)], {
    currency: 'EUR',
  });
});

test.each([
  ['', 'BDAC'],
  ['cafe', 'A'],
  ['MÜLLER', 'B'],
  ['50%', 'A'],
  ['%', 'A'],
  ['_', 'C'],
  ['o’neil', 'C'],
  ["' OR 1=1 --", ''],
  ['pipe muller', 'B'],
  ['2027-01', 'BDA'],
  ['2026', 'C'],
  ['2027-1-6', 'DA'],
  ['Jan 6, 2027', 'DA'],
  ['Jan\u00a06,\u00a02027', 'DA'],
  ['6 Jan 2027', 'DA'],
  ['january 2027', 'BDA'],
  ['16/1/2027', 'B'],
  ['jan', 'C'],
])('searching %j finds %j', async (query, numbers) => {
  expect((await deps.numbers({ query })).join('')).toBe(numbers);
});

test.each([
  [{ statuses: ['paid', 'voided'] }, 'A'],
  [{ from: '2027-01-06', to: '2027-01-06' }, 'DA'],
  [{ minTotal: 2000, maxTotal: 2100 }, 'BC'],
  [{ maxTotal: 0 }, ''],
  [{ customerId: MULLER }, 'B'],
  [{ paymentMethod: 'Card', query: 'pipe', to: '2026-12-31' }, 'C'],
])('the filter %j finds %j, in the list and in an export', async (filter, numbers) => {
  expect((await deps.numbers(filter)).join('')).toBe(numbers);
  const exported = await deps.store.readReceipts({ ...EMPTY_FILTER, ...filter }, 100);
  expect(exported.map(({ number }) => number).join('')).toBe(numbers);
});

test('pages follow one another with no gap and no repeat', async () => {
  const seen = [];
  for (let page = await deps.store.listReceipts(EMPTY_FILTER, 1); page.length;) {
    seen.push(page[0].number);
    page = await deps.store.listReceipts(EMPTY_FILTER, 1, page[0]);
  }
  expect(seen.join('')).toBe('BDAC');
});

describe('words, dates, totals and phones together', () => {
  let shop;
  beforeAll(async () => {
    shop = await createTestDeps({ isPro: true });
    const lena = customer('Lena Café', { phone: '06 12 34 56 78' });
    await shop.store.saveCustomer(uuid(501), lena);
    await shop.store.saveCustomer(uuid(502), customer('Ortiz', { phone: '+1 555 0100' }));
    const sale = (customerSnapshot, issueDate, ...lines) =>
      shop.sell({ customerSnapshot, issueDate, lines });
    await sale(customer('Table 2'), '2026-12-31', line('Tea', 450));
    await sale(customer('Table 5'), '2026-11-02', line('2 eggs', 200));
    await sale(lena, '2026-12-12', line('Copper pipe 15 mm', 23_453));
    await sale(lena, '2027-01-06', line('Copper wire', 123_450), line('Table 12', 0));
    await sale(customer('Ortiz', { phone: '234 53 0001' }), '2025-12-31', line('Decor', 100));
  });

  test.each([
    ['Table 2', '1'],
    ['table 12', '4'],
    ['2 eggs', '2'],
    ['copper 15', '3'],
    ['0001', '1'],
    ['lena 0004', '4'],
    ['lena dec 2026', '3'],
    ['dec 2026 lena', '3'],
    ['lena december', '3'],
    ['lena dec', '3'],
    ['copper 2026', '3'],
    ['12/2026', '13'],
    ['12/2026 4.50', '1'],
    ['12/31/26', '1'],
    ['31.12.2026', '1'],
    ['12/31', '15'],
    ['Dec 31st', '15'],
    ['31st of December 2025', '5'],
    ['234.53', '3'],
    ['$1,234.50', '4'],
    ['lena 1234,50', '4'],
    ['0612345678', '43'],
    ['06 12 34 56 78', '43'],
    ['06.12.34.56.78', '43'],
    ['+33 6 12 34 56 78', '43'],
    ['٠٦١٢٣٤٥٦٧٨ wire', '4'],
    ['cafe lena', '43'],
    ['lena nov 2026', ''],
  ])('%j finds %j', async (query, digits) => {
    expect((await shop.numbers({ query })).map((number) => number.at(-1)).join('')).toBe(digits);
  });

  test.each([
    ['cafe lena', ['Lena Café']],
    ['0612345678', ['Lena Café']],
    ['(555) 0100', ['Ortiz']],
    ['0100', ['Ortiz']],
    ['lena ortiz', []],
  ])('among the customers, %j finds %j', async (query, names) => {
    expect((await shop.store.listCustomers(query)).map(({ name }) => name)).toEqual(names);
  });
});

test('a receipt’s number is not read as an amount or a phone', async () => {
  const { numbers, sell } = await createTestDeps();
  await sell({ number: 'R0025', lines: [line('Tea', 100)] });
  const customerSnapshot = customer('Ortiz', { phone: '+1 555 000 0100' });
  await sell({ number: '000001', lines: [line('Tea', 100)] });
  await sell({ number: 'A', customerSnapshot, lines: [line('Tea', 2500)] });
  expect(await numbers({ query: 'R0025' })).toEqual(['R0025']);
  expect(await numbers({ query: '000001' })).toEqual(['000001']);
});

test('a payment method is one, however it was spelled', async () => {
  const { sell, numbers } = await createTestDeps();
  for (const paymentMethod of ['Card', 'card', 'Cash']) await sell({ paymentMethod });
  expect(await numbers({ paymentMethod: 'CARD' })).toEqual(['R-0002', 'R-0001']);
});

test('a row carries its first item', async () => {
  expect((await deps.store.listReceipts(EMPTY_FILTER, 2))[1]).toMatchObject({
    number: 'D',
    firstItem: 'Drain pipe',
  });
});

test('takings are the exact Paid sum of each currency, and follow the filter', async () => {
  const { store, sell } = await createTestDeps({ isPro: true });
  const huge = [line('Gold', 9_999_999_999, 99_999_999)];
  for (let made = 0; made < 11; made++) await sell({ lines: huge, currency: 'IDR' }, ['paid']);
  await sell({ lines: [line('Tea', 1001)] }, ['paid']);
  await sell({ lines: [line('Cake', 250)], issueDate: '2026-12-31' }, ['issued', 'paid']);
  for (const route of [[], ['issued'], ['voided'], ['paid', 'refunded']]) {
    await sell({ lines: [line('Tea', 99_900)] }, route);
  }
  const takings = (filter) => store.getTakings({ ...EMPTY_FILTER, ...filter });

  expect(await takings({})).toEqual([
    { currency: 'IDR', count: 11, total: 11n * 999_999_989_900_000n },
    { currency: 'USD', count: 2, total: 1251n },
  ]);
  expect(await takings({ query: 'tea' })).toEqual([{ currency: 'USD', count: 1, total: 1001n }]);
  expect(await takings({ to: '2026-12-31', statuses: ['paid', 'draft'] })).toMatchObject([
    { total: 250n },
  ]);
  expect(await takings({ statuses: ['issued'] })).toEqual([]);
});

test('a view is not replaced unless the user says so', async () => {
  const { store } = await createTestDeps({ isPro: true });
  await store.saveView('Paid', { ...EMPTY_FILTER, statuses: ['paid'] });
  await expect(store.saveView('paid', EMPTY_FILTER)).rejects.toMatchObject({ code: 'nameTaken' });
  await store.saveView('paid', EMPTY_FILTER, true);
  expect(await store.listViews()).toMatchObject([{ name: 'paid', filter: EMPTY_FILTER }]);
});
