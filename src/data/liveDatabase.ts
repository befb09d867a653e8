import { createDefaultSettings, STARTER_TEMPLATES, type RegionDefaults } from '../domain/defaults';
import { AppError, wrapErrors } from '../domain/errors';
import type { DatabaseFiles, Sql } from '../native/database/types';
import { findLiveFile, removeOtherFiles } from './databaseFiles';
import { migrate, SCHEMA_VERSION } from './migrations';
import { fillPrintSnapshots } from './printSnapshots';
import { settingsTable, templatesTable } from './tables';

/** What is remembered outside the database, for when it is damaged or gone. */
export interface LastKnown {
  isPro: boolean;
  hasReceipts: boolean;
}

// secure_delete overwrites what is deleted. The cache is 64 MB at most, and grows only with use.
export const PRAGMAS = `
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -64000;`;

/**
 * Opens the live file, or makes it. One that can't be read, or is newer, is left as it is.
 * `skipJournal` makes it with no journal file.
 */
export const openLiveDatabase = (
  files: DatabaseFiles,
  region: RegionDefaults,
  readLastKnown: () => Promise<LastKnown>,
  { skipJournal = false } = {},
): Promise<Sql> =>
  wrapErrors('databaseUnreadable', async () => {
    const name = await findLiveFile(files);
    const sql = await files.open(name);
    await sql.exec(PRAGMAS);
    if (skipJournal) await sql.exec('PRAGMA journal_mode = MEMORY');
    await migrate(sql, async (from) => {
      if (from > 0) return fillPrintSnapshots(sql, region.format);
      const { isPro, hasReceipts } = await readLastKnown();
      // "No receipts yet" would hide the loss.
      if (hasReceipts) throw new AppError('databaseMissing');
      await settingsTable.insert(sql, [
        { ...createDefaultSettings(region, SCHEMA_VERSION), isPro },
      ]);
      await templatesTable.insert(sql, STARTER_TEMPLATES);
    });
    if (skipJournal) await sql.exec('PRAGMA journal_mode = DELETE');
    await removeOtherFiles(files, name);
    return sql;
  });
