import { buyPro, deleteAll, goPro } from '../test/acceptance';
import { SALE } from '../test/support/receipts';
import { createStockedDeps } from '../test/support/shop';
import { expect, test } from './app';
import { restoreFrom, stockWith } from './stock';

const setStoreFault = (app, fault) =>
  app.page.evaluate((value) => localStorage.setItem('sandbox-store-fault', value), fault);

test('each answer of the store is shown, and only a purchase unlocks', async ({ app }) => {
  await app.tap('export');
  await app.sees('buy', 'Buy for $9.99');
  await app.seesText('sandbox purchase');
  const MESSAGES = {
    unavailable: 'Store unavailable, try later',
    refused: /refused/,
    pending: /pending/,
  };
  for (const [fault, message] of Object.entries(MESSAGES)) {
    await setStoreFault(app, fault);
    await app.tap('buy');
    await app.sees('store-message', message);
  }
  await setStoreFault(app, 'cancelled');
  await app.tap('buy');
  await app.counts('store-message', 0);
  await app.tap('restore-purchase');
  await app.sees('store-message', /no Pro purchase/);
  await setStoreFault(app, '');
  await buyPro(app);
  await app.sees('toast', /Pro is unlocked/);
  await app.sees('export-count', 'Receipts: 0');
});

test('"Store unavailable" goes by itself when the store is back', async ({ app }) => {
  await setStoreFault(app, 'unavailable');
  await app.tap('export');
  await app.tap('buy');
  await app.sees('store-message', 'Store unavailable, try later');
  await setStoreFault(app, '');
  await app.sees('buy', 'Buy for $9.99');
  await app.counts('store-message', 0);
});

test('Pro outlives delete-all and an unreachable store, and no file or preference does', async ({
  app,
}) => {
  await goPro(app);
  await restoreFrom(app, await createStockedDeps());
  await setStoreFault(app, 'unavailable');
  await app.tap('tab-settings');
  await app.tap('theme-dark');
  const stored = () =>
    app.page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      let text = '';
      for await (const folder of root.values()) {
        for await (const file of folder.values()) text += await (await file.getFile()).text();
      }
      return ['Harbour', 'Lena', 'IHDR'].filter((word) => text.includes(word));
    });
  expect(await stored()).toHaveLength(3);

  await deleteAll(app);
  expect(await stored()).toEqual([]);
  await app.tap('tab-settings');
  await app.counts('pro-active', 1);
  await expect(app.find('theme-system')).toBeChecked();
});

test('without Pro, custom templates and saved views are kept but locked', async ({ app }) => {
  await restoreFrom(app, await createStockedDeps());
  const isLocked = async (tap) => {
    await tap();
    await app.counts('upgrade-sheet', 1);
    await app.tap('cancel');
    await app.counts('upgrade-sheet', 0);
  };
  await isLocked(() => app.tap('saved-view'));
  await app.tap('tab-templates');
  await isLocked(() => app.tap('new-template'));
  await app.all('template-row').nth(3).click();
  await isLocked(() => app.tap('edit'));
  await app.back();
  await app.tap('tab-receipts');
  await app.tap('new-receipt');
  await isLocked(() => app.tapNamed('Brand, needs Pro'));
});

test('five restored receipts leave the free plan full, for New and Duplicate', async ({ app }) => {
  await stockWith(app, async (deps) => {
    for (let made = 0; made < 5; made++) await deps.sell(SALE);
  });
  await app.sees('allowance', '5 of 3 active receipts used');
  await app.tap('new-receipt');
  await app.tap('cancel');
  await app.tap('receipt-row');
  await app.tap('duplicate');
  await app.counts('upgrade-sheet', 1);
});

test('Pro filters and views narrow the list', async ({ app }) => {
  await goPro(app);
  await restoreFrom(app, await createStockedDeps());
  await app.tap('saved-view');
  await app.counts('receipt-row', 1);
  await app.tap('filter-clear');
  await app.tap('filter');
  await app.type('filter-min', '0,01');
  await app.type('filter-max', '$25');
  await app.tapNamed('Lena Café');
  await app.tapNamed('Cash');
  await app.tap('filter-apply');
  await app.sees('filter-summary', 'Filtered by 0.01 – 25.00 · Lena Café · Cash');
  await app.tapNamed('Remove view Lena');
  await app.tap('confirm');
  await app.counts('saved-view', 0);

  await app.counts('receipt-row', 1);
  await app.sees('receipt-row', /R-0001/);
});
