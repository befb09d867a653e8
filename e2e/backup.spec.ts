import { addDrafts, goPro } from '../test/acceptance';
import { createBackupText, createTestDeps } from '../test/support/dependencies';
import { SALE } from '../test/support/receipts';
import { createStockedDeps } from '../test/support/shop';
import { expect, test } from './app';

test('the empty list restores, and an older backup is told apart and clears the filter', async ({
  app,
}) => {
  await goPro(app);
  await app.picks('restore', await createBackupText(await createStockedDeps()));
  await app.counts('restore-summary', 1);
  await app.counts('restore-warning', 0);
  await app.tap('confirm');
  await app.counts('receipt-row', 4);
  await addDrafts(app, 'Ortiz');
  await app.tap('saved-view');
  await app.type('search', 'copper');
  await app.counts('receipt-row', 1);

  const older = await createTestDeps({ isPro: true, firstId: 500 });
  older.clock.time = new Date(2020, 0, 6).getTime();
  for (let made = 0; made < 20; made++) await older.sell(SALE, ['paid']);
  await app.tap('tab-settings');
  await app.picks('restore', await createBackupText(older));
  await app.sees('restore-warning', /older than your records here.*5 receipts here are not in/);
  await app.tap('confirm');
  await app.seesText('The backup was restored.');
  await app.sees('backup', /Last made Jan 6, 2020/);
  await app.tap('tab-receipts');
  await app.sees('receipt-row', /R-0020/);
  await app.holds('search', '');
  await app.counts('filter-summary', 0);
  await app.counts('backup-reminder', 0);

  await app.page.evaluate(() => localStorage.setItem('lastBackupAt', '2019-12-01T12:00:00.000Z'));
  await app.restart();
  await app.sees('backup-reminder', /last backup is from Dec 1, 2019/);
  expect((await app.exported('backup-now')).name).toMatch(/^Receipt-backup-.*\.json$/);
  await app.counts('progress', 0);
  await app.counts('backup-reminder', 0);
});
