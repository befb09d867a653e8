import type { RecordSource } from '../domain/bulkStore';
import { AppError, getErrorMessage } from '../domain/errors';
import { LIST_NAMES, type ListName, type Receipt, type RegionFormat } from '../domain/records';
import type { Sql } from '../native/database/types';
import { inTransaction } from './connection';
import { PRAGMAS } from './liveDatabase';
import { MIGRATIONS, SCHEMA_VERSION } from './migrations';
import { fillPrintSnapshots } from './printSnapshots';
import { checkAgainstChildren } from './receiptChildren';
import { countRows } from './table';
import { LIST_TABLES, receiptsTable, settingsTable } from './tables';

/** Makes the tables, and gives the script for their indexes, which are quicker to build last. */
async function createTables(sql: Sql): Promise<string> {
  for (const step of MIGRATIONS) await step(sql);
  const indexes = await sql.all<{ name: string; sql: string }>(
    `SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql NOT LIKE 'CREATE UNIQUE%'`,
  );
  await sql.exec(indexes.map(({ name }) => `DROP INDEX ${name};`).join(''));
  return indexes.map((index) => `${index.sql};`).join('');
}

/** `before` is how many rows the table has already. */
async function insertPage(sql: Sql, name: ListName, page: unknown[], before: number) {
  try {
    if (name !== 'receipts') return await LIST_TABLES[name].insert(sql, page as never[]);
    await checkAgainstChildren(sql, page as Receipt[], (group) => receiptsTable.insert(sql, group));
  } catch (error) {
    const [, constraint] = /(UNIQUE|CHECK) constraint failed/.exec(getErrorMessage(error)) ?? [];
    if (!constraint) throw error;
    // The rows before the refused one went in.
    const index = await countRows(sql, name);
    const { number = `${name}[${index}]` } = page[index - before] as Partial<Receipt>;
    throw new AppError(constraint === 'UNIQUE' ? 'backupDuplicate' : 'backupRecord', number);
  }
}

async function insertList(sql: Sql, source: RecordSource, name: ListName): Promise<void> {
  let count = 0;
  let inserting = Promise.resolve();
  try {
    // SQLite has its own thread, and inserts one page while the next is read and checked.
    for await (const page of source.readPages(name)) {
      await inserting;
      inserting = insertPage(sql, name, page, count);
      inserting.catch(() => undefined);
      count += page.length;
    }
  } finally {
    await inserting;
  }
}

/** Fills an empty file. Its `user_version` stays 0, so a kill can't make it the live one. */
export async function fillDatabase(sql: Sql, source: RecordSource, format: RegionFormat) {
  // References are checked before this, and receipts come after their lines.
  await sql.exec(`${PRAGMAS} PRAGMA foreign_keys = OFF;`);
  const indexes = await inTransaction(sql, createTables);
  await inTransaction(sql, async () => {
    await settingsTable.insert(sql, [{ ...source.settings, schemaVersion: SCHEMA_VERSION }]);
    for (const name of LIST_NAMES) await insertList(sql, source, name);
    await fillPrintSnapshots(sql, format);
    await sql.exec(indexes);
  });
}

export const finishDatabase = (sql: Sql, isPro: boolean): Promise<void> =>
  inTransaction(sql, async () => {
    await sql.all('UPDATE settings SET isPro = ?', [Number(isPro)]);
    await sql.exec(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
