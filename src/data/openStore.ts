import { wrapErrors } from '../domain/errors';
import type { Store } from '../domain/store';
import type { Sql } from '../native/database/types';
import { createBulkMethods, createInitialRecords, insertAll } from './bulk';
import type { StoreEnvironment } from './common';
import { createConnection } from './connection';
import { createCustomerMethods } from './customers';
import { migrate } from './migrations';
import { fillPrintSnapshots } from './printSnapshots';
import { createReceiptQueryMethods } from './receiptQueries';
import { createReceiptWriteMethods } from './receiptWrites';
import { createRecoveryMethods } from './recovery';
import { createSavedViewMethods } from './savedViews';
import { createSettingsMethods } from './settings';
import { createSuggestionMethods } from './suggestions';
import { createTemplateMethods } from './templates';

// secure_delete overwrites what is deleted. The cache is 64 MB at most, and grows only with use.
const PRAGMAS = `
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -64000;`;

/**
 * A database that can't be read, or is newer, is left as it is,
 * and every call is then refused.
 */
export function openStore(
  database: Promise<Sql>,
  environment: StoreEnvironment,
  onChange: () => unknown = () => undefined,
): Store {
  const opening = wrapErrors('databaseUnreadable', async () => {
    const sql = await database;
    await sql.exec(PRAGMAS);
    await migrate(sql, async (from) => {
      if (from === 0) await insertAll(sql, createInitialRecords(environment.region));
      else await fillPrintSnapshots(sql, environment.region.format);
    });
    return sql;
  });

  const context = { ...environment, db: createConnection(opening, onChange) };
  return {
    ...createSettingsMethods(context),
    ...createReceiptWriteMethods(context),
    ...createReceiptQueryMethods(context),
    ...createRecoveryMethods(context),
    ...createSuggestionMethods(context),
    ...createCustomerMethods(context),
    ...createTemplateMethods(context),
    ...createSavedViewMethods(context),
    ...createBulkMethods(context),
  };
}
