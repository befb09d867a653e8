import { beforeAll, expect, test } from 'vitest';
import { testKit, uuid } from '../../test/support/kit';
import { line, party } from '../../test/support/receipts';
import { NO_FILTER } from '../domain/defaults';

let kit;
const MULLER = uuid(500);

beforeAll(async () => {
  kit = await testKit({ isPro: true });
  await kit.store.saveCustomer(MULLER, party('Müller', { phone: '555 0100' }));
  const sale = (number, name, issueDate, lines, more = {}, moves = []) =>
    kit.sell({ number, customerSnapshot: party(name), issueDate, lines, ...more }, moves);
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
  expect((await kit.numbers({ query })).join('')).toBe(numbers);
});

test.each([
  [{ statuses: ['paid', 'voided'] }, 'A'],
  [{ from: '2027-01-06', to: '2027-01-06' }, 'DA'],
  [{ minTotal: 2000, maxTotal: 2100 }, 'BC'],
  [{ maxTotal: 0 }, ''],
  [{ customerId: MULLER }, 'B'],
  [{ paymentMethod: 'Card', query: 'pipe', to: '2026-12-31' }, 'C'],
])('the filter %j finds %j, in the list and in an export', async (filter, numbers) => {
  expect((await kit.numbers(filter)).join('')).toBe(numbers);
  const exported = await kit.store.readReceipts({ ...NO_FILTER, ...filter });
  expect(exported.map(({ number }) => number).join('')).toBe(numbers);
});

test('pages follow one another with no gap and no repeat', async () => {
  const seen = [];
  for (let page = await kit.store.listReceipts(NO_FILTER, 1); page.length;) {
    seen.push(page[0].number);
    page = await kit.store.listReceipts(NO_FILTER, 1, page[0]);
  }
  expect(seen.join('')).toBe('BDAC');
});

test('an item is suggested once, with its last price in that currency', async () => {
  expect(await kit.store.suggestItems('PIP', 'USD')).toEqual([
    { description: 'Pipe 500 mm', unitPrice: 2100 },
    { description: 'Drain pipe', unitPrice: null },
  ]);
  expect((await kit.store.suggestItems('pipe 5', 'EUR'))[0].unitPrice).toBe(1800);
});

test('saved customers are suggested first, then names from earlier receipts', async () => {
  const suggested = await kit.store.suggestCustomers('');
  expect(suggested.map((it) => [it.party.name, it.customerId])).toEqual([
    ['Müller', MULLER],
    ["Janet O'Neil", null],
    ['Café Lena', null],
  ]);
  expect(await kit.store.listCustomers('0100')).toHaveLength(1);
  expect(await kit.store.recentCurrencies()).toEqual(['EUR', 'USD']);
});
