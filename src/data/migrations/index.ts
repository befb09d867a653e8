import { AppError } from '../../domain/errors';
import type { Sql } from '../../native/database/types';
import { inTransaction } from '../connection';
import { createVersion1 } from './version1';
import { upgradeToVersion2 } from './version2';

export type Migration = (sql: Sql) => Promise<void>;

// Step N brings `user_version` to N. A released step is never edited: add the next one.
export const MIGRATIONS: readonly Migration[] = [createVersion1, upgradeToVersion2];
export const SCHEMA_VERSION = MIGRATIONS.length;

/** It is 0 for a file that holds no records yet. */
export async function readVersion(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/**
 * Brings the schema up to date in one transaction, and leaves foreign keys on. `finish` runs in that
 * transaction too, and is told the version that the file had, which is 0 for a new one.
 */
export async function migrate(
  sql: Sql,
  finish: (from: number) => Promise<void>,
  steps = MIGRATIONS,
): Promise<void> {
  const from = await readVersion(sql);
  if (from > steps.length) throw new AppError('databaseNewer');
  if (from < steps.length) {
    // With the keys on, rebuilding a table deletes its children. A transaction can't switch them.
    await sql.exec('PRAGMA foreign_keys = OFF');
    await inTransaction(sql, async () => {
      for (const step of steps.slice(from)) await step(sql);
      await sql.exec(`UPDATE settings SET schemaVersion = ${steps.length};
        PRAGMA user_version = ${steps.length};`);
      await finish(from);
      const [broken] = await sql.all<{ table: string }>('PRAGMA foreign_key_check');
      if (broken) throw new Error(`A row of ${broken.table} refers to a missing record`);
    });
  }
  await sql.exec('PRAGMA foreign_keys = ON');
}
