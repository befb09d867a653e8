import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createDevice } from '../../src/native/device';
import { createPurchases } from '../../src/services/purchases';
import { addDrafts } from '../acceptance';
import { createTestDeps } from '../support/dependencies';
import { app, isIos, launchApp } from './app';
import { phone } from './phone';

test('a pending payment unlocks when the store announces it, and a refund locks on resume', async () => {
  await launchApp();
  phone.store.nextPurchase = { reply: 'ok', state: 'pending' };
  await app.tap('tab-settings');
  await app.tap('get-pro');
  await app.sees('buy', 'Buy for €7.49');
  expect(screen.queryByText(/sandbox/)).toBeNull();
  await app.tap('buy');
  await app.sees('store-message', /pending/);

  phone.store.owned[0].state = 'purchased';
  await act(async () => phone.store.announce());
  await app.counts('upgrade-sheet', 0);
  await app.sees('toast', /Pro is unlocked/);
  await app.counts('pro-active', 1);

  phone.store.owned = [];
  await app.becomes('active');
  await app.counts('get-pro', 1);
});

test('a payment that completes after the sheet was closed is confirmed too', async () => {
  await launchApp();
  phone.store.nextPurchase = { reply: 'ok', state: 'pending' };
  await app.tap('export');
  await app.tap('buy');
  await app.sees('store-message', /pending/);
  await app.tap('cancel');
  await app.counts('upgrade-sheet', 0);
  phone.store.owned[0].state = 'purchased';
  await act(async () => phone.store.announce());
  await app.sees('toast', /Pro is unlocked/);
  await app.counts('export-count', 0);
});

test('at the free limit, a purchase goes on to the receipt that was asked for', async () => {
  await launchApp();
  await addDrafts(app, 'A', 'B', 'C');
  await app.tap('new-receipt');
  await app.sees('upgrade-sheet', /The free plan holds 3 active receipts\. Pro has no limit\./);
  await app.tap('buy');
  await app.holds('receipt-number', 'R-0004');
  await app.sees('toast', /Pro is unlocked/);
});

test('the 15 seconds start again on the return from the payment sheet', async () => {
  const { store } = await createTestDeps();
  const becomes = (state) => {
    AppState.currentState = state;
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  };
  const paying = Promise.withResolvers();
  const { purchase } = phone.store;
  phone.store.purchase = (id) => paying.promise.then(() => purchase.call(phone.store, id));
  jest.useFakeTimers();
  becomes('active');
  const outcome = createPurchases({ store, device: createDevice() }).buy(() => undefined);

  await jest.advanceTimersByTimeAsync(2000);
  becomes(isIos ? 'inactive' : 'background');
  // Android runs no timer in the background, and fires the overdue ones when the app is back.
  if (isIos) await jest.advanceTimersByTimeAsync(57_000);
  becomes('active');
  await jest.advanceTimersByTimeAsync(14_000);
  paying.resolve();
  jest.useRealTimers();
  expect(await outcome).toBe('unlocked');
});
