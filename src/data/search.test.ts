import { beforeAll, expect, test } from 'vitest';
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

test('an item is suggested once, with its last price in that currency', async () => {
  expect(await deps.store.suggestItems('PIP', 'USD')).toEqual([
    { description: 'Pipe 500 mm', unitPrice: 2100 },
    { description: 'Drain pipe', unitPrice: null },
  ]);
  expect((await deps.store.suggestItems('pipe 5', 'EUR'))[0].unitPrice).toBe(1800);
});

test('saved customers are suggested first, then names from earlier receipts', async () => {
  const suggested = await deps.store.suggestCustomers('');
  expect(suggested.map((it) => [it.details.name, it.customerId])).toEqual([
    ['Müller', MULLER],
    ["Janet O'Neil", null],
    ['Café Lena', null],
  ]);
  expect(await deps.store.listCustomers('0100')).toHaveLength(1);
  expect(await deps.store.listRecentCurrencies()).toEqual(['EUR', 'USD']);
});
