import { failingAs } from '../domain/refusal';
import type { Store } from '../domain/store';
import type { Sql } from '../native/ports';
import type { StoreEnvironment } from './common';
import { connect, inTransaction } from './connection';
import { customerMethods } from './customers';
import { migrate } from './migrations';
import { receiptQueryMethods } from './receiptQueries';
import { receiptWriteMethods } from './receiptWrites';
import { recoveryMethods } from './recovery';
import { settingsMethods } from './settings';
import { suggestionMethods } from './suggestions';
import { templateMethods } from './templates';
import { viewMethods } from './views';
import { freshRecords, insertAll, wholeStoreMethods } from './wholeStore';

// secure_delete overwrites what is deleted. The cache is 64 MB at most, and grows only with use.
const PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -64000;`;

/**
 * The Store can be called at once. A database that can't be read, or is newer, is left as it is,
 * and every call is then refused.
 */
export function openStore(
  database: Promise<Sql>,
  environment: StoreEnvironment,
  onChange: () => unknown = () => undefined,
): Store {
  const opening = failingAs('databaseUnreadable', async () => {
    const sql = await database;
    await sql.exec(PRAGMAS);
    await inTransaction(sql, async () => {
      if ((await migrate(sql)) === 0) await insertAll(sql, freshRecords(environment.region));
    });
    return sql;
  });

  const context = { ...environment, db: connect(opening, onChange) };
  return {
    ...settingsMethods(context),
    ...receiptWriteMethods(context),
    ...receiptQueryMethods(context),
    ...recoveryMethods(context),
    ...suggestionMethods(context),
    ...customerMethods(context),
    ...templateMethods(context),
    ...viewMethods(context),
    ...wholeStoreMethods(context),
  };
}
