import { expect } from '@playwright/test';

// Reaches the files in which the browser keeps the database. Each has a header of its own, and then
// the database's bytes.
export const POOL_HEADER = 4096;

/** Leaves the app, which lets go of its files, for a page of the same site that holds none. */
async function leaveApp(page) {
  await page.goto(`${process.env.APP_URL}/metadata.json`);
}

/** In the page: every file of the pool, the largest first. */
async function openPool() {
  const root = await navigator.storage.getDirectory();
  window.pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const files = await Array.fromAsync(window.pool.values(), async (handle) => ({
    handle,
    bytes: new Uint8Array(await (await handle.getFile()).arrayBuffer()),
  }));
  window.poolFiles = files.sort((a, b) => b.bytes.length - a.bytes.length);
}

/** Runs `work` in the page while the app is closed, with `window.pool` and `window.poolFiles`. */
export async function withPool(page, work, argument) {
  await leaveApp(page);
  await page.evaluate(openPool);
  let result;
  // The worker of the page before may hold the files for a moment longer.
  await expect(async () => void (result = await page.evaluate(work, argument))).toPass();
  return result;
}

/** Rewrites the largest file, which is the database, and starts the app again. */
export async function changeDatabaseFile(page, change) {
  const before = await withPool(page, () => window.poolFiles[0].bytes.toBase64());
  await withPool(
    page,
    async (base64) => {
      const stream = await window.poolFiles[0].handle.createWritable();
      await stream.write(Uint8Array.fromBase64(base64));
      await stream.close();
    },
    change(Buffer.from(before, 'base64')).toString('base64'),
  );
  await page.goto(process.env.APP_URL);
}

/** Gives a function that sets the site's quota in bytes, or with no argument lifts the limit. */
export async function controlQuota(page) {
  const devtools = await page.context().newCDPSession(page);
  return (quotaSize) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: process.env.APP_URL, quotaSize });
}
