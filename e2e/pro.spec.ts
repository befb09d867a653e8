import { buyPro, deleteAll, startDraft } from '../test/acceptance';
import { SALE } from '../test/support/receipts';
import { createStockedDeps } from '../test/support/shop';
import { expect, test } from './app';
import { goPro, restoreFrom, stockWith } from './stock';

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
  await app.tap('export');
  await app.sees('export-count', 'Receipts: 0');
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

test('a template takes a logo, cropped square with its transparency, onto the page', async ({
  app,
}) => {
  await goPro(app);
  await app.tap('tab-settings');
  await app.tap('logo-setting');
  await app.picks('choose-logo', 'not a picture', 'logo.png', 'image/png');
  await app.sees('logo-error', /could not be read/);
  const wide = await app.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 800 });
    canvas.getContext('2d').fillRect(700, 300, 200, 200);
    return canvas.toDataURL().split(',')[1];
  });
  await app.picks('choose-logo', Buffer.from(wide, 'base64'), 'logo.png', 'image/png');
  await app.type('template-name', 'Brand');
  await app.type('template-accent', 'ff0');
  await app.type('template-footer', 'See you soon');
  await expect(app.find('sample-frame').contentFrame().getByAltText('Logo')).toBeVisible();
  await app.tap('save');
  await app.sees('logo-setting', /Brand/);

  await app.restart();
  await startDraft(app);
  await app.tapNamed('Brand');
  await app.tap('preview');
  const logo = app.find('pdf-frame').contentFrame().getByAltText('Logo');
  const pixels = await app.page.evaluate(
    async (src) => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      const pen = new OffscreenCanvas(512, 512).getContext('2d');
      pen.drawImage(image, 0, 0);
      const alphaAt = (at) => pen.getImageData(at, at, 1, 1).data[3];
      return [image.width, image.height, alphaAt(5), alphaAt(256)];
    },
    await logo.getAttribute('src'),
  );
  expect(pixels).toEqual([512, 512, 0, 255]);
  expect(await app.printed('share')).toContain('See you soon');
});

test('a starter is duplicated, and the copy edited and deleted', async ({ app }) => {
  await goPro(app);
  await app.tap('tab-templates');
  await app.tap('template-row');
  await app.counts('edit', 0);
  await app.tap('duplicate');
  await app.holds('template-name', 'Classic copy');
  await app.tap('save');
  await app.all('template-row').nth(3).click();
  await app.tap('edit');
  await app.tap('delete');
  await app.tap('confirm');
  await app.counts('template-row', 3);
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

test('Pro filters, views and exports work on the same receipts', async ({ app }) => {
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
  await app.sees('filter-summary', 'Filtered by Amount, Customer, Cash');
  await app.tapNamed('Remove view Lena');
  await app.tap('confirm');
  await app.counts('saved-view', 0);

  await app.tap('export');
  const numbersIn = async () => [
    ...new Set((await app.exported('export-batch-csv')).text.match(/R-\d+/g)),
  ];
  expect(await numbersIn()).toEqual(['R-0001']);
  await app.tap('export-range');
  await app.type('export-from', '2027-01-01');
  await app.type('export-to', '2027-01-31');
  await app.sees('export-count', 'Receipts: 4');
  expect(await numbersIn()).toHaveLength(4);

  await app.tap('export-pdfs');
  await app.tap('export-stop');
  await app.sees('toast', /Stopped after [123] of 4/);
  const stoppedAt = (await app.prints()).length;
  await app.tap('export-pdfs');
  await expect
    .poll(async () => (await app.prints()).slice(stoppedAt).map(({ title }) => title))
    .toEqual([4, 3, 2, 1].map((number) => `Receipt-R-000${number}`));
});
