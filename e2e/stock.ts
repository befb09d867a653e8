import { restoreBackupText } from '../test/acceptance';
import { createBackupText, createTestDeps } from '../test/support/dependencies';

/** Gives the app the records of a test's Store, the way a user would: through a backup. */
export const restoreFrom = async (app, deps) =>
  restoreBackupText(app, await createBackupText(deps));

export async function stockWith(app, fill) {
  const deps = await createTestDeps({ isPro: true });
  await fill(deps);
  await restoreFrom(app, deps);
}
