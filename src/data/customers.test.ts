import { describe, expect, test } from 'vitest';
import { createTestDeps, uuid } from '../../test/support/dependencies';
import { customer } from '../../test/support/receipts';
import { createStockedDeps, LENA } from '../../test/support/shop';
import { EMPTY_FILTER } from '../domain/defaults';

async function openShop() {
  const deps = await createTestDeps({ isPro: true });
  const sellTo = async (customerSnapshot, more = {}) =>
    (await deps.store.getReceipt(await deps.sell({ customerSnapshot, ...more }))).customerId;
  const saved = async () =>
    (await deps.store.listCustomers('')).map(({ name, phone }) => [name, phone]);
  return { ...deps, sellTo, saved };
}

const SAVE = { saveCustomer: true };

test('a typed name is linked to its saved customer, unless the details say otherwise', async () => {
  const { store, sellTo } = await openShop();
  const ortiz = await sellTo(customer('Ortiz', { phone: '555' }), SAVE);

  expect(await sellTo(customer('ORTIZ'))).toBe(ortiz);
  expect(
    await sellTo(customer('Ortiz', { email: 'o@x.example' }), { ...SAVE, customerId: ortiz }),
  ).toBe(ortiz);
  expect(await store.listCustomers('')).toMatchObject([{ phone: '555', email: 'o@x.example' }]);

  expect(await sellTo(customer('Ortiz', { phone: '777' }))).toBeNull();
  expect(await sellTo(customer('Ortiz', { phone: '777' }), SAVE)).not.toBe(ortiz);
  expect(await sellTo(customer('Ortiz'))).toBeNull();
});

test('names that differ by an accent are two customers', async () => {
  const { sellTo, saved } = await openShop();
  await sellTo(customer('Nguyễn Thị Hoa'), SAVE);
  expect(await sellTo(customer('Nguyễn Thị Hòa'))).toBeNull();
  await sellTo(customer('Nguyễn Thị Hòa'), SAVE);
  await sellTo(customer('Nguyễn Thị Hòa'.normalize('NFD')), SAVE);
  expect(await saved()).toEqual([
    ['Nguyễn Thị Hoa', null],
    ['Nguyễn Thị Hòa', null],
  ]);
});

test('a receipt never renames a customer, and saving it again adds no other', async () => {
  const { sellTo, saved } = await openShop();
  const customerId = await sellTo(customer('Lena Cafe', { phone: '1' }), SAVE);
  await sellTo(customer('lena cafe', { phone: '2' }), { ...SAVE, customerId });
  await sellTo(customer('Ortiz'), { ...SAVE, customerId });
  for (let again = 0; again < 3; again++) await sellTo(customer('Lena Cafe', { phone: '3' }), SAVE);
  expect(await saved()).toEqual([
    ['Lena Cafe', '2'],
    ['Lena Cafe', '3'],
    ['Ortiz', null],
  ]);
});

test('a copy takes a saved customer’s current details', async () => {
  const { store, paid } = await createStockedDeps();
  const moved = customer('Lena Café', { address: '1 New Street' });
  await store.saveCustomer(LENA, moved);
  expect((await store.getReceipt(await store.duplicate(paid))).customerSnapshot).toEqual(moved);
});

test('a deleted customer’s details are not suggested again', async () => {
  const { store } = await createStockedDeps();
  await store.deleteCustomer(LENA);
  expect(await store.suggestCustomers('lena')).toEqual([
    { customerId: null, details: customer('Lena Café') },
  ]);
});

describe('the customer filter', () => {
  const [FIRST, SECOND] = [uuid(501), uuid(502)];
  const lena = customer('Lena Cafe', { phone: '06 12', address: 'New Street' });

  async function openWithHistory() {
    const shop = await openShop();
    const earlier = {
      A: customer('Lena Cafe'),
      B: customer(' lena  CAFE', { phone: '0612', address: 'Old Street' }),
      C: customer('Lena Cafe', { phone: '999' }),
      D: customer('Lena Café'),
    };
    for (const [number, details] of Object.entries(earlier)) await shop.sellTo(details, { number });
    const find = async (filter) => (await shop.numbers(filter)).sort().join('');
    return { ...shop, find };
  }

  test('finds receipts from before the customer was saved, unless they are someone else’s', async () => {
    const { store, sellTo, find } = await openWithHistory();
    await store.saveCustomer(FIRST, lena);
    await sellTo(lena, { number: 'E' });
    expect(await find({ customerId: FIRST })).toBe('ABE');
    expect(await store.readReceipts({ ...EMPTY_FILTER, customerId: FIRST }, 10)).toHaveLength(3);

    await store.saveCustomer(SECOND, customer('Lena Cafe'));
    await sellTo(customer('Lena Cafe'), { number: 'F', customerId: SECOND });
    expect(await find({ customerId: FIRST })).toBe('ABE');
  });

  test('finds a customer who was never saved', async () => {
    const { find } = await openWithHistory();
    expect(await find({ customerName: 'lena cafe' })).toBe('ABC');
    expect(await find({ customerName: 'Lena Café' })).toBe('D');
  });

  test('finds one who was deleted and added again, and so does their saved view', async () => {
    const { store, sellTo, find } = await openWithHistory();
    await store.saveCustomer(FIRST, lena);
    await sellTo(lena, { number: 'E' });
    await store.saveView('Lena', { ...EMPTY_FILTER, customerId: FIRST });
    await store.deleteCustomer(FIRST);
    await store.saveCustomer(SECOND, lena);
    expect(await find({ customerId: SECOND })).toBe('ABE');
    expect(await find((await store.listViews())[0].filter)).toBe('ABCE');
  });

  test('finds a receipt that version 1 linked to a name with other accents', async () => {
    const { store, sellTo, find } = await openWithHistory();
    await store.saveCustomer(FIRST, customer('Hoa'));
    await sellTo(customer('Hòa'), { number: 'E', customerId: FIRST });
    await store.saveCustomer(SECOND, customer('Hòa'));
    expect(await find({ customerId: SECOND })).toBe('E');
  });

  test('such a link puts no other person in the filter, or on a copy', async () => {
    const { store, sell, find } = await openWithHistory();
    const saved = customer('Hòa', { phone: '0911111111', address: 'Hanoi' });
    await store.saveCustomer(FIRST, saved);
    const copy = async (number, customerSnapshot) => {
      const id = await sell({ number, customerSnapshot, customerId: FIRST });
      return store.getReceipt(await store.duplicate(id));
    };
    for (const [number, other] of [
      ['E', customer('Hoa', { phone: '0922222222' })],
      ['F', customer('Hoa')],
    ]) {
      expect(await copy(number, other)).toMatchObject({
        customerId: null,
        customerSnapshot: other,
      });
    }
    // With nothing against it, the link may be from before her name was corrected.
    expect(await find({ customerId: FIRST })).toBe('F');
    const herself = await copy('G', customer('Hoa', { phone: '0911111111' }));
    expect(herself).toMatchObject({ customerId: FIRST, customerSnapshot: saved });
  });
});
