import { createShopBackup } from '../bench/shop';
import { addDrafts } from '../test/acceptance';
import { test } from './app';

test('a kill in the middle of a restore leaves the old records whole', async ({ app }) => {
  await addDrafts(app, 'Before');
  // The page stops talking to its database once the new receipts, but not their lines, are in.
  await app.page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      // With so small a cache, changed pages reach the file early and only the journal can undo them.
      if (message.data?.source === 'BEGIN') message.data.source = 'PRAGMA cache_size = 20; BEGIN';
      if (message.data?.source?.startsWith('INSERT INTO lineItems')) window.isStopped = true;
      else postMessage.call(this, message);
    };
  });
  await app.tap('tab-settings');
  await app.picks('restore', await createShopBackup(500));
  await app.tap('confirm');
  await app.page.waitForFunction(() => window.isStopped);
  await app.sees('progress', 'Restoring');

  await app.restart();
  await app.counts('receipt-row', 1);
  await app.sees('receipt-row', /Before.*20\.00/);
});
