import { DatabaseSync } from 'node:sqlite';
import { addDrafts, deleteAll, goPro } from '../test/acceptance';
import { createBackupText } from '../test/support/dependencies';
import { createStockedDeps } from '../test/support/shop';
import { damageDatabase } from '../test/support/sqlite';
import { createDriver, expect, test } from './app';
import { restoreFrom } from './stock';
import { changeDatabaseFile, controlQuota, POOL_HEADER, withPool } from './storage';

const damage = (app, kind) =>
  changeDatabaseFile(app.page, (file) => {
    const database = new DatabaseSync(':memory:');
    database.deserialize(file.subarray(POOL_HEADER));
    return Buffer.concat([file.subarray(0, POOL_HEADER), damageDatabase(database, kind)]);
  });

test('a second tab says that the app is open elsewhere, and opens once it is not', async ({
  app,
  context,
}) => {
  await addDrafts(app, 'Lena');
  const second = await context.newPage();
  await second.goto(process.env.APP_URL);
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await app.page.close();
  await second.getByTestId('try-again').click();
  await expect(second.getByTestId('receipt-row')).toContainText('Lena');
});

for (const [kind, opens] of [
  ['its header zeroed', false],
  ['its last 4 KB cut off', false],
  ['the page of its receipts zeroed', true],
]) {
  test(`a database with ${kind} can be restored over, or deleted`, async ({ app }) => {
    const seesDamage = async () => {
      await damage(app, kind);
      await app.seesText(/holds your records is damaged/);
      if (opens) await app.tap('tab-settings');
    };
    await goPro(app);
    await addDrafts(app, 'Ortiz');
    await seesDamage();
    await app.picks('restore', '{}');
    await app.sees('restore-error', /Nothing was changed/);
    await app.picks('restore', await createBackupText(await createStockedDeps()));
    await app.tap('confirm');
    await app.seesText('The backup was restored.');
    await app.tap('tab-receipts');
    await app.counts('receipt-row', 4);

    await seesDamage();
    await deleteAll(app);
    await app.seesText('No receipts yet');
    await app.tap('tab-settings');
    await app.counts('pro-active', 1);
  });
}

test('a flipped bit in the header of a pool file loses nothing, and a lost file is told', async ({
  app,
}) => {
  await addDrafts(app, 'Lena');
  // In its name, its flags and its digest. Each flip undoes the one before.
  for (const places of [[3], [3, 514], [514, 518]]) {
    await changeDatabaseFile(app.page, (file) => (places.forEach((at) => (file[at] ^= 1)), file));
    await app.sees('receipt-row', /Lena/);
  }
  await addDrafts(app, 'Ortiz');
  await restoreFrom(app, await createStockedDeps());
  await app.counts('receipt-row', 4);
  expect(await withPool(app.page, () => window.poolFiles[1].bytes.length)).toBe(POOL_HEADER);

  await withPool(app.page, () => window.pool.removeEntry(window.poolFiles[0].handle.name));
  await app.page.goto(process.env.APP_URL);
  await app.seesText(/held your receipts is gone/);
  await deleteAll(app);
  await app.seesText('No receipts yet');
});

test('a first launch that was killed, or had no room, does not break the next', async ({
  page,
}) => {
  const app = createDriver(page);
  await withPool(page, async () => void (await window.pool.getFileHandle('a', { create: true })));
  const setQuota = await controlQuota(page);
  await setQuota(10_000);
  await page.goto(process.env.APP_URL);
  await app.seesText(/Storage is full/);
  await setQuota();
  await app.tap('try-again');
  await app.tap('disclaimer-accept');
  await addDrafts(app, 'Lena');
  await app.sees('receipt-row', /Lena/);
});

test('full storage is named, and Back up and Delete all still work', async ({ app }) => {
  await addDrafts(app, 'Lena');
  const setQuota = await controlQuota(app.page);
  await setQuota(await app.page.evaluate(async () => (await navigator.storage.estimate()).usage));
  await app.tap('new-receipt');
  await app.sees('toast', /Storage is full/);

  await app.tap('tab-settings');
  const { text } = await app.exported('backup');
  expect(JSON.parse(text).counts.receipts).toBe(1);
  await app.picks('restore', text);
  await app.sees('restore-error', /Storage is full/);
  await deleteAll(app);
  await app.seesText('No receipts yet');
});

test('a file that is too large is refused unread', async ({ app }) => {
  await app.page.evaluate(() => {
    Object.defineProperty(File.prototype, 'size', { value: 500_000_001 });
    FileReader.prototype.readAsDataURL = File.prototype.slice = () => {
      throw new Error('The file was read');
    };
  });
  await app.picks('restore', '{}');
  await app.sees('restore-error', /at most 500 MB/);
});
