import type { Snapshot } from '../domain/bulkStore';
import { isAppError, wrapErrors } from '../domain/errors';
import { LIST_NAMES, type ListName, type Receipt, type RecordTypes } from '../domain/records';
import type { DatabaseFiles, Sql } from '../native/database/types';
import { readSettings } from './common';
import type { Connection } from './connection';
import { findLiveFile, SNAPSHOT_FILE } from './databaseFiles';
import { PRAGMAS } from './liveDatabase';
import { checkAgainstChildren } from './receiptChildren';
import { countRows } from './table';
import { LIST_TABLES } from './tables';

async function createSnapshot(sql: Sql): Promise<Snapshot> {
  const sizes = {} as Snapshot['sizes'];
  for (const name of LIST_NAMES) sizes[name] = await countRows(sql, name);
  return {
    sizes,
    settings: await readSettings(sql),
    async *readPages<Name extends ListName>(name: Name): AsyncIterable<RecordTypes[Name][]> {
      for await (const page of LIST_TABLES[name].selectPages(sql)) {
        if (name === 'receipts') await checkAgainstChildren(sql, page as Receipt[]);
        yield page;
      }
    },
  };
}

async function copyLiveFile(files: DatabaseFiles): Promise<Sql> {
  await files.remove(SNAPSHOT_FILE);
  const copy = await files.open(SNAPSHOT_FILE);
  // It is thrown away after a kill, so it needs no journal.
  await copy.exec(`${PRAGMAS} PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF;`);
  await files.copy(await findLiveFile(files), SNAPSHOT_FILE);
  return copy;
}

/** Works on a copy of the file, so that a sale has to wait only while the copy is made. */
export async function readSnapshot<T>(
  db: Connection,
  files: DatabaseFiles,
  work: (snapshot: Snapshot) => Promise<T>,
): Promise<T> {
  const readFrom = (sql: Sql) =>
    wrapErrors('readFailed', async () => work(await createSnapshot(sql)));
  const removeCopy = () => files.remove(SNAPSHOT_FILE).catch(() => undefined);

  const copy = await db
    .read(() => copyLiveFile(files))
    .catch(async (error: unknown) => {
      await removeCopy();
      if (!isAppError(error, 'diskFull')) throw error;
    });
  // With no room for a copy, sales wait for the whole backup.
  return copy ? readFrom(copy).finally(removeCopy) : db.read(readFrom);
}
