import { makeBackup } from '../src/services/backup';
import { buyPro } from '../test/acceptance';
import { quietly, testKit } from '../test/support/kit';

export async function goPro(app) {
  await app.tap('export');
  await buyPro(app);
}

/** Gives the app the records of a kit, the way a user would: through a backup. */
export async function restoreFrom(app, kit) {
  await app.tap('tab-settings');
  await app.picks('restore', (await makeBackup(kit, quietly)).text);
  await app.tap('confirm');
  await app.seesText('The backup was restored.');
  await app.tap('tab-receipts');
}

export async function stockWith(app, fill) {
  const kit = await testKit({ isPro: true });
  await fill(kit);
  await restoreFrom(app, kit);
}
