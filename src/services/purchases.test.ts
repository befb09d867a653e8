import { afterEach, describe, expect, test, vi } from 'vitest';
import { createTestDeps, noop } from '../../test/support/dependencies';
import { createStoreDouble } from '../../test/support/storeDouble';
import { createStoreBilling } from '../native/billing/storeBilling';
import { createPurchases } from './purchases';

afterEach(() => vi.useRealTimers());

async function shopper({ isPro = false, module = createStoreDouble() } = {}) {
  const deps = await createTestDeps({ isPro });
  deps.device.billing = createStoreBilling(module);
  const hasPro = async () => (await deps.store.getSettings()).isPro;
  return { deps, module, hasPro, purchases: createPurchases(deps) };
}

test.each([
  ['ok', 'purchased', 'unlocked'],
  ['alreadyOwned', 'purchased', 'unlocked'],
  ['ok', 'pending', 'pending'],
  ['ok', 'unverified', 'pending'],
  ['ok', null, 'pending'],
  ['pending', null, 'pending'],
  ['cancelled', null, 'cancelled'],
  ['unverified', 'unverified', 'refused'],
  ['failed', null, 'refused'],
  ['unknownProduct', null, 'unavailable'],
  ['unreachable', null, 'unavailable'],
])('a purchase that answers %s and lists %s is %s', async (reply, state, outcome) => {
  const { module, purchases, hasPro } = await shopper();
  module.nextPurchase = { reply, state };
  expect(await purchases.buy(noop)).toBe(outcome);
  expect(await hasPro()).toBe(outcome === 'unlocked');
  expect(module.owned.some((it) => it.isSettled)).toBe(outcome === 'unlocked');
});

test('a pending payment unlocks when it goes through, and a refund locks again', async () => {
  const { module, purchases, hasPro } = await shopper();
  module.nextPurchase = { reply: 'ok', state: 'pending' };
  await purchases.buy(noop);
  module.owned[0].state = 'purchased';
  await purchases.refresh();
  expect([await hasPro(), module.owned[0].isSettled]).toEqual([true, true]);
  module.owned = [];
  await purchases.refresh();
  expect(await hasPro()).toBe(false);
});

test('another product unlocks nothing', async () => {
  const { module, purchases } = await shopper();
  module.owned = [{ productId: 'other', state: 'purchased', token: 't', isSettled: true }];
  expect(await purchases.restore(noop)).toBe('notOwned');
});

test('a failed acknowledgement still unlocks, and is tried again', async () => {
  const { module, purchases } = await shopper();
  vi.spyOn(module, 'settle').mockRejectedValueOnce(new Error('offline'));
  expect(await purchases.buy(noop)).toBe('unlocked');
  expect(module.owned[0].isSettled).toBe(false);
  await purchases.refresh();
  expect(module.owned[0].isSettled).toBe(true);
});

test('only Restore asks the App Store to sync, and a cancel there changes nothing', async () => {
  const { module, purchases, hasPro } = await shopper({ isPro: true });
  module.sync = vi.fn(async () => 'cancelled');
  expect(await purchases.restore(noop)).toBe('cancelled');
  expect(await hasPro()).toBe(true);
  await purchases.refresh();
  expect(module.sync).toHaveBeenCalledTimes(1);
});

describe('the cached isPro stands', () => {
  test.each([
    [
      'when the store is unreachable',
      () => Object.assign(createStoreDouble(), { isReachable: false }),
    ],
    [
      'when an offline store lists nothing',
      () => ({ ...createStoreDouble(), price: () => Promise.reject(new Error()) }),
    ],
    ['when the product is unknown', () => ({ ...createStoreDouble(), price: async () => null })],
    ['in a build without the module', () => null],
  ])('%s', async (_, make) => {
    const { purchases, hasPro } = await shopper({ isPro: true, module: make() });
    await purchases.refresh();
    expect(await purchases.restore(noop)).toBe('unavailable');
    expect(await purchases.price()).toBeNull();
    expect(await hasPro()).toBe(true);
  });

  test('when a "no" from before a purchase arrives after it', async () => {
    const { module, purchases, hasPro } = await shopper();
    const stale = Promise.withResolvers();
    vi.spyOn(module, 'purchases').mockReturnValueOnce(stale.promise);
    const refreshing = purchases.refresh();
    await purchases.buy(noop);
    stale.resolve([]);
    await refreshing;
    expect(await hasPro()).toBe(true);
  });
});

describe('a slow store', () => {
  async function slowPurchase() {
    const made = await shopper();
    const gate = Promise.withResolvers();
    const purchase = made.module.purchase.bind(made.module);
    made.module.purchase = (id) => gate.promise.then(() => purchase(id));
    vi.useFakeTimers();
    const [answered, late] = [vi.fn(), vi.fn()];
    made.purchases.buy(late).then(answered);
    return { ...made, answered, late, finish: gate.resolve };
  }

  test('times out at 15 seconds, and a late success still unlocks', async () => {
    const { answered, late, finish, hasPro } = await slowPurchase();
    await vi.advanceTimersByTimeAsync(14_999);
    expect(answered).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(answered).toHaveBeenCalledWith('unavailable');
    finish();
    await vi.waitFor(() => expect(late).toHaveBeenCalledWith('unlocked'));
    expect(await hasPro()).toBe(true);
  });
});

test.each(['unavailable', 'cancelled', 'refused', 'pending'])(
  'the stand-in can be set to answer %s',
  async (fault) => {
    const deps = await createTestDeps();
    deps.sandbox.set('sandbox-store-fault', fault);
    expect(await createPurchases(deps).buy(noop)).toBe(fault);
    expect((await deps.store.getSettings()).isPro).toBe(false);
  },
);
