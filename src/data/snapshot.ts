import type { Snapshot } from '../domain/bulkStore';
import { isAppError, wrapErrors } from '../domain/errors';
import { LIST_NAMES, type ListName, type Receipt, type RecordTypes } from '../domain/records';
import type { DatabaseFiles, Sql } from '../native/database/types';
import { readSettings } from './common';
import type { Connection } from './connection';
import { findLiveFile, SNAPSHOT_FILE } from './databaseFiles';
import { PRAGMAS } from './liveDatabase';
import { checkAgainstChildren } from './receiptChildren';
import { countRows, selectValues } from './table';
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

const IN_MEMORY = ':memory:';
/** A copy of up to this size, about 20,000 receipts, is quicker in memory and needs no space. */
const MAX_BYTES_IN_MEMORY = 64_000_000;

const removeCopy = (files: DatabaseFiles) =>
  Promise.allSettled([IN_MEMORY, SNAPSHOT_FILE].map(files.remove));

async function copyLiveFile(files: DatabaseFiles, live: Sql): Promise<Sql> {
  const [bytes = 0] = await selectValues<number>(
    live,
    'SELECT page_count * page_size AS value FROM pragma_page_count, pragma_page_size',
  );
  const name = bytes <= MAX_BYTES_IN_MEMORY ? IN_MEMORY : SNAPSHOT_FILE;
  await files.remove(name);
  const copy = await files.open(name);
  // It is thrown away after a kill, so it needs no journal.
  await copy.exec(`${PRAGMAS} PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF;`);
  await files.copy(await findLiveFile(files), name);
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

  const copy = await db
    .read((live) => copyLiveFile(files, live))
    .catch(async (error: unknown) => {
      await removeCopy(files);
      if (!isAppError(error, 'diskFull')) throw error;
    });
  // With no room for a copy, sales wait for the whole backup.
  return copy ? readFrom(copy).finally(() => removeCopy(files)) : db.read(readFrom);
}
