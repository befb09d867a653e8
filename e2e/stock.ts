import { buyPro, restoreBackupText } from '../test/acceptance';
import { createBackupText, createTestDeps } from '../test/support/dependencies';

export async function goPro(app) {
  await app.tap('export');
  await buyPro(app);
}

/** Gives the app the records of a deps, the way a user would: through a backup. */
export const restoreFrom = async (app, deps) =>
  restoreBackupText(app, await createBackupText(deps));

export async function stockWith(app, fill) {
  const deps = await createTestDeps({ isPro: true });
  await fill(deps);
  await restoreFrom(app, deps);
}
