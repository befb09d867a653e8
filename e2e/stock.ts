import { buyPro } from '../test/acceptance';
import { createBackupText, createTestDeps } from '../test/support/dependencies';

export async function goPro(app) {
  await app.tap('export');
  await buyPro(app);
}

/** Gives the app the records of a deps, the way a user would: through a backup. */
export async function restoreFrom(app, deps) {
  await app.tap('tab-settings');
  await app.picks('restore', await createBackupText(deps));
  await app.tap('confirm');
  await app.seesText('The backup was restored.');
  await app.tap('tab-receipts');
}

export async function stockWith(app, fill) {
  const deps = await createTestDeps({ isPro: true });
  await fill(deps);
  await restoreFrom(app, deps);
}
