import { describe, expect, test } from 'vitest';
import { createTestDeps, uuid } from '../../test/support/dependencies';
import { BUSINESS, customer, line, SALE } from '../../test/support/receipts';
import { BRAND, createStockedDeps, LENA } from '../../test/support/shop';
import { CLASSIC_TEMPLATE, EMPTY_FILTER } from '../domain/defaults';
import { STATUSES } from '../domain/status';
import { loadPages, sendPdf } from '../services/pdf';

const refused = (promise, code) => expect(promise).rejects.toMatchObject({ code });

test('a saved Draft holds totals that the Store worked out itself', async () => {
  const { store, sell } = await createTestDeps();
  const saved = await store.getReceipt(await sell({ ...SALE, total: 1, status: 'paid' }));
  expect(saved).toMatchObject({ status: 'draft', subtotal: 2550, discountAmt: 255, total: 2484 });
  expect(saved.lines.map((it) => [it.position, it.lineTotal])).toEqual([
    [1, 2000],
    [2, 550],
  ]);
});

test('a percentage above 100 is stored as 100', async () => {
  const { store, sell } = await createTestDeps();
  const saved = await store.getReceipt(await sell({ ...SALE, discountValue: 15_000 }));
  expect(saved).toMatchObject({ discountValue: 10_000, total: 0 });
});

test.each([
  [{ currency: 'US1' }, 'invalid'],
  [{ number: '  ' }, 'invalid'],
  [{ issueDate: '2027-02-30' }, 'invalid'],
  [{ taxRateBp: 10_001 }, 'invalid'],
  [{ lines: [line('Half a hundredth', 0.5)] }, 'invalid'],
  [{ lines: [line('Nothing', 100, 0)] }, 'invalid'],
  [{ lines: Array(501).fill(line('One too many')) }, 'tooManyLines'],
  [{ lines: [line('Everything', 9_999_999_999, 999_999_999)] }, 'subtotalTooLarge'],
  [{ cashReceived: 2483 }, 'cashTooLow'],
  [{ taxRateBp: 10_000, taxRateExtra: 1 }, 'invalid'],
  [{ templateId: uuid(404) }, 'missing'],
])('bad content %# is refused, and the Draft stays', async (change, code) => {
  const { store, sell, edit } = await createTestDeps();
  const id = await sell(SALE);
  const before = await store.readAll();
  await refused(edit(id, change), code);
  expect(await store.readAll()).toEqual(before);
});

describe('statuses', () => {
  const ROUTES = {
    draft: [],
    issued: ['issued'],
    paid: ['paid'],
    refunded: ['paid', 'refunded'],
    voided: ['voided'],
  };
  const ALLOWED = [
    'draft issued',
    'draft paid',
    'draft voided',
    'issued paid',
    'issued voided',
    'paid refunded',
  ];

  test.each(STATUSES.flatMap((from) => STATUSES.map((to) => [from, to])))(
    '%s to %s',
    async (from, to) => {
      const { store, sell } = await createTestDeps();
      const id = await sell(SALE, ROUTES[from]);
      const isAllowed = ALLOWED.includes(`${from} ${to}`);
      if (isAllowed) await store.changeStatus(id, to);
      else await refused(store.changeStatus(id, to), 'forbiddenTransition');
      const { status, history } = await store.getReceipt(id);
      expect(status).toBe(isAllowed ? to : from);
      expect(history.map((event) => event.to)).toEqual([
        ...ROUTES[from],
        ...(isAllowed ? [to] : []),
      ]);
    },
  );

  test.each(STATUSES.slice(1))('a %s receipt can be neither edited nor deleted', async (status) => {
    const { store, sell, edit } = await createTestDeps();
    const id = await sell(SALE, ROUTES[status]);
    await refused(edit(id, { notes: 'changed' }), 'notDraft');
    await refused(store.deleteDraft(id), 'notDraft');
    await store.abandonEdit(id);
    expect(await store.getReceipt(id)).toMatchObject({ status, notes: '' });
  });

  test('a Draft with no lines can be voided, but not issued or paid', async () => {
    const { store, sell, edit } = await createTestDeps();
    const id = await sell();
    await refused(edit(id, { notes: 'lost with the move' }, ['issued']), 'noLines');
    await refused(store.changeStatus(id, 'paid'), 'noLines');
    await store.changeStatus(id, 'voided');
    expect(await store.getReceipt(id)).toMatchObject({ status: 'voided', notes: '' });
  });
});

describe('numbers', () => {
  async function atSeven() {
    const deps = await createTestDeps({ isPro: true });
    await deps.store.updateSettings({ nextNumber: 7 });
    return deps;
  }

  test('an abandoned new Draft gives its number back, unless a later one was taken', async () => {
    const { store, sell, numbers } = await atSeven();
    await store.abandonEdit(await store.createDraft());
    const again = await store.createDraft();
    expect(await numbers()).toEqual(['R-0007']);
    await sell();
    await store.abandonEdit(again);
    await sell();
    expect(await numbers()).toEqual(['R-0009', 'R-0008']);
  });

  test('a saved Draft keeps its number taken, even when it is deleted', async () => {
    const { store, sell, numbers } = await atSeven();
    await store.deleteDraft(await sell());
    await sell();
    expect(await numbers()).toEqual(['R-0008']);
  });

  test('numbers in use are skipped, and compared without case or spaces around', async () => {
    const { store, sell, edit, numbers } = await atSeven();
    await sell({ number: ' r-0008 ' });
    const next = await sell();
    expect(await numbers()).toEqual(['R-0009', 'r-0008']);
    await refused(edit(next, { number: 'R-0008' }), 'numberTaken');
    expect(await store.peekNumber({ prefix: 'R-', nextNumber: 8, padding: 4 })).toBe('R-0010');
  });

  test('a typed number that was shared is never generated, even after its Draft is gone', async () => {
    const deps = await atSeven();
    const id = await deps.sell({ number: 'R-0009' });
    await sendPdf(deps, await deps.store.getReceipt(id), 'share');
    await deps.store.deleteDraft(id);
    await deps.sell();
    await deps.sell();
    expect(await deps.numbers()).toEqual(['R-0010', 'R-0008']);
  });

  test('the counter stops at its limit', async () => {
    const { store, sell } = await createTestDeps();
    await store.updateSettings({ nextNumber: 999_999_999 });
    await sell();
    await refused(store.createDraft(), 'numbersUsedUp');
  });
});

describe('the free plan', () => {
  test('has three places, for New and Duplicate alike, however fast they come', async () => {
    const { store, sell } = await createTestDeps();
    const first = await sell(SALE, ['paid']);
    const results = await Promise.allSettled([1, 2, 3, 4].map(() => store.createDraft()));
    expect(results.map((it) => it.reason?.code)).toEqual([
      undefined,
      undefined,
      'freeLimit',
      'freeLimit',
    ]);
    await refused(store.duplicate(first), 'freeLimit');
    await store.changeStatus(first, 'refunded');
    expect(await store.getReceipt(await store.duplicate(first))).toMatchObject({
      number: 'R-0004',
      status: 'draft',
      total: 2484,
      history: [],
    });
  });

  test('counts its places from the first receipt on, and not with Pro', async () => {
    const { store, sell } = await createTestDeps();
    expect(await store.countAllowanceUsed()).toBeNull();
    await sell(SALE, ['voided']);
    expect(await store.countAllowanceUsed()).toBe(0);
    await sell(SALE, ['paid']);
    await sell(SALE);
    expect(await store.countAllowanceUsed()).toBe(2);
    await store.setPro(true);
    expect(await store.countAllowanceUsed()).toBeNull();
  });

  test('keeps custom templates on their receipts, but lets none be edited or newly chosen', async () => {
    const { store, sell, edit, paid, draft } = await createStockedDeps();
    await edit(draft, { templateId: BRAND.id });
    await store.setPro(false);

    await edit(draft, { notes: 'still editable' });
    await refused(store.saveTemplate({ ...BRAND, logoPath: null }), 'proOnly');
    await refused(store.saveView('Mine', EMPTY_FILTER), 'proOnly');
    await refused(
      store.updateSettings({ isPro: true }).then(() => store.deleteTemplate(BRAND.id)),
      'proOnly',
    );
    expect(await store.listViews()).toHaveLength(1);

    const copy = await store.duplicate(paid);
    expect((await store.getReceipt(copy)).templateId).toBe(CLASSIC_TEMPLATE.id);
    await refused(edit(copy, { templateId: BRAND.id }), 'proOnly');
    await refused(store.chooseTemplate(copy, BRAND.id), 'proOnly');
    await refused(store.chooseTemplate(paid, CLASSIC_TEMPLATE.id), 'notDraft');
    await store.deleteDraft(copy);
    expect((await store.getReceipt(await sell())).templateId).toBe(CLASSIC_TEMPLATE.id);
  });
});

test('New takes the last template and payment method, and Duplicate takes today', async () => {
  const { store, edit, draft } = await createStockedDeps();
  await edit(draft, { paymentMethod: 'Card', templateId: BRAND.id, issueDate: '2020-01-01' });
  expect(await store.getReceipt(await store.createDraft())).toMatchObject({
    paymentMethod: 'Card',
    templateId: BRAND.id,
    currency: 'USD',
    taxRateBp: 825,
  });
  expect((await store.getReceipt(await store.duplicate(draft))).issueDate).toBe('2027-01-06');
});

describe('history', () => {
  test('an issued page keeps its customer, business, footer and logo', async () => {
    const deps = await createStockedDeps();
    const { store, paid } = deps;
    const htmlNow = async () => (await loadPages(deps, await store.getReceipt(paid))).html;
    const before = await htmlNow();
    expect(before).toMatch(/data:image\/png.*12 Quay Street.*48 Market Lane.*Old footer/s);

    await store.saveCustomer(LENA, customer('Lena', { address: 'New street' }));
    await store.updateSettings({ business: { ...BUSINESS, address: 'New quay' } });
    await store.saveTemplate({ ...BRAND, footer: 'New footer', logoPath: null });
    await store.deleteCustomer(LENA);
    expect(await htmlNow()).toBe(before);
    expect(await store.listLogosInUse()).toHaveLength(1);
  });

  test('a receipt issued before any business details takes the first ones', async () => {
    const { store, sell } = await createTestDeps();
    const id = await sell(SALE, ['issued']);
    await store.updateSettings({ business: BUSINESS });
    await store.updateSettings({ business: { ...BUSINESS, name: 'Later' } });
    expect((await store.getReceipt(id)).businessSnapshot).toEqual(BUSINESS);
  });
});

test('a copy that is left unsaved gives back its number and its free place', async () => {
  const { store, sell, numbers } = await createTestDeps();
  const original = await sell({ ...SALE, paymentReference: '1042', cashReceived: 3000 }, ['paid']);
  const copy = await store.duplicate(original);
  expect(await store.getReceipt(copy)).toMatchObject({ paymentReference: '', cashReceived: null });
  await store.abandonEdit(copy);
  expect(await store.countAllowanceUsed()).toBe(1);
  await sell();
  expect(await numbers()).toEqual(['R-0002', 'R-0001']);
});

test('a number that was shared is known as that, except to its own Draft', async () => {
  const { store, sell } = await createTestDeps();
  const [shared, other] = [await sell(SALE), await sell(SALE)];
  await store.retireNumber('R-0001');
  expect(await store.findNumberUse('r-0001', shared)).toBe('free');
  expect(await store.findNumberUse('r-0001', other)).toBe('taken');
  await store.deleteDraft(shared);
  expect(await store.findNumberUse('r-0001', other)).toBe('shared');
  expect(await store.findNumberUse('R-0009', other)).toBe('free');
});

test('launch removes an untouched new Draft, and offers one with typed work', async () => {
  const { store, edit, numbers } = await createTestDeps();
  const typedIn = await store.createDraft();
  await store.saveRecovery(typedIn, '{"typed":true}');
  await store.createDraft();
  expect(await store.findUnsavedWork()).toEqual({ id: typedIn, number: 'R-0001' });
  expect(await numbers()).toEqual(['R-0001']);

  await edit(typedIn, SALE, ['issued']);
  await store.saveRecovery(typedIn, '{"late":true}');
  expect(await store.findUnsavedWork()).toBeNull();
});
