import { createShopBackup } from '../bench/shop';
import { addDrafts } from '../test/acceptance';
import { expect, test } from './app';

/** In the page: stops talking to the database from the first message that matches. */
function stopAt(pattern) {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    // With so small a cache, changed pages reach the file early and only the journal can undo them.
    if (message.data?.source === 'BEGIN') message.data.source = 'PRAGMA cache_size = 20; BEGIN';
    window.isStopped ||= new RegExp(pattern).test(
      `${message.type} ${JSON.stringify(message.data)}`,
    );
    if (!window.isStopped) postMessage.call(this, message);
  };
}

test('a kill at any stage of a restore leaves the old records or the new, whole', async ({
  app,
}) => {
  const backup = await createShopBackup(200);
  async function killRestoreAt(pattern, { isConfirmed }) {
    await app.tap('tab-settings');
    await app.page.evaluate(stopAt, pattern);
    await app.picks('restore', backup);
    if (isConfirmed) await app.tap('confirm');
    await app.page.waitForFunction(() => window.isStopped);
    await app.sees('progress', isConfirmed ? 'Restoring' : 'Checking the file');
    await app.restart();
  }
  const seesOldRecords = async () => {
    await app.counts('receipt-row', 1);
    await app.sees('receipt-row', /Before.*20\.00/);
  };

  await addDrafts(app, 'Before');
  await killRestoreAt('INTO receipts', { isConfirmed: false });
  await seesOldRecords();
  await killRestoreAt('deleteDatabase.*sales-receipt.db', { isConfirmed: true });
  await seesOldRecords();
  await killRestoreAt('deleteDatabase.*sales-receipt.db-journal', { isConfirmed: true });
  await app.sees('receipt-row', /R-0200/);

  // The next restore goes back to the first file, which must count for nothing until it is whole.
  await killRestoreAt('INTO receipts', { isConfirmed: false });
  await app.sees('receipt-row', /R-0200/);
  await app.tap('tab-settings');
  expect(JSON.parse((await app.exported('backup')).text).data.lineItems).toEqual(
    JSON.parse(backup).data.lineItems,
  );
});
