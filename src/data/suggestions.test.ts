import { expect, test } from 'vitest';
import { createTestDeps, uuid } from '../../test/support/dependencies';
import { customer, line } from '../../test/support/receipts';

async function openShop() {
  const deps = await createTestDeps({ isPro: true });
  const sale = (lines, transitions = ['paid'], more = {}) =>
    deps.sell({ lines, ...more }, transitions);
  const prices = async (text, currency = 'USD') =>
    (await deps.store.suggestItems(text, currency)).map((it) => [it.description, it.unitPrice]);
  return { ...deps, sale, prices };
}

test('an item is suggested once, with its last price in that currency', async () => {
  const { store, sale, prices } = await openShop();
  await sale([line('Pipe 500 mm', 2000)]);
  await sale([line('pipe 500  MM', 2100)]);
  await sale([line('Drain pipe', 900), line('Pipe 500 mm', 1800)], [], { currency: 'EUR' });
  expect(await prices('PIP')).toEqual([
    ['Pipe 500 mm', 2100],
    ['Drain pipe', null],
  ]);
  expect(await prices('pipe 5', 'EUR')).toEqual([['Pipe 500 mm', 1800]]);
  expect(await store.listRecentCurrencies()).toEqual(['EUR', 'USD']);
});

test('the price is the last sale’s, and not that of a voided receipt or an old Draft', async () => {
  const { store, sale, edit, prices } = await openShop();
  const old = await sale([line('Beans', 1500), line('Rice', 100)], []);
  await sale([line('Rice', 200)], []);
  await sale([line('Beans', 1850)]);
  await sale([line('Beans', 185_000), line('Slip', 1)], ['issued', 'voided']);
  await edit(old, { notes: 'Saved again' });
  expect(await prices('')).toEqual([
    ['Beans', 1850],
    ['Rice', 200],
  ]);
  expect(await prices('slip')).toEqual([['Slip', null]]);

  await sale([line('Beans', 1900)]);
  await store.changeStatus(old, 'paid');
  expect(await prices('beans')).toEqual([['Beans', 1500]]);
});

test('a price is looked for in the item’s last 500 lines', async () => {
  const { sale, prices } = await openShop();
  await sale([line('Bun', 180)], ['paid'], { currency: 'EUR' });
  await sale(Array(499).fill(line('Bun', 200)));
  expect(await prices('bun', 'EUR')).toEqual([['Bun', 180]]);
  await sale([line('Bun', 210)]);
  expect(await prices('bun', 'EUR')).toEqual([['Bun', null]]);
  expect(await prices('')).toEqual([['Bun', 210]]);
});

test('accents make another item', async () => {
  const { sale, prices } = await openShop();
  await sale([line('Bò', 9000)]);
  await sale([line('Bơ', 200)], ['paid'], { currency: 'EUR' });
  expect(Object.fromEntries(await prices('bo'))).toEqual({ Bò: 9000, Bơ: null });
});

test('an empty line is offered ten items, the most sold first', async () => {
  const { sale, prices } = await openShop();
  for (let made = 0; made < 3; made++) await sale([line('Coffee'), ...(made ? [line('Bun')] : [])]);
  for (let made = 0; made < 5; made++) await sale([line('Never sold')], []);
  await sale(Array.from({ length: 11 }, (_, at) => line(`Rare ${at}`)));
  const names = (await prices('')).map(([name]) => name);
  expect(names.slice(0, 3)).toEqual(['Coffee', 'Bun', 'Rare 10']);
  expect(names).toHaveLength(10);
  expect(names).not.toContain('Never sold');
});

test('an item remembers that it has no tax', async () => {
  const { store, sale } = await openShop();
  await sale([{ ...line('Labour', 9000), untaxed: true }]);
  expect(await store.suggestItems('lab', 'USD')).toEqual([
    { description: 'Labour', unitPrice: 9000, untaxed: true },
  ]);
});

test('saved customers come first and are told apart, then names from earlier receipts', async () => {
  const { store, sell } = await openShop();
  await store.saveCustomer(uuid(501), customer('Sam Lee', { email: 'sam@x.example', phone: '1' }));
  await store.saveCustomer(uuid(502), customer('sam lee', { email: 'sam@x.example', phone: '2' }));
  await store.saveCustomer(uuid(503), customer('Sam Lee'));
  for (const name of ['Hoa', 'Hòa', 'HOA', 'Sam Lee'])
    await sell({ customerSnapshot: customer(name) });
  const suggested = await store.suggestCustomers('');
  expect(suggested.map((it) => [it.details.name, it.customerId, it.hint])).toEqual([
    ['Sam Lee', uuid(501), '1'],
    ['sam lee', uuid(502), '2'],
    ['Sam Lee', uuid(503), '#3'],
    ['HOA', null, undefined],
    ['Hòa', null, undefined],
  ]);
});
