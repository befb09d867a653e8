import type { BulkStore, CurrentRecords, RecentChanges } from '../domain/bulkStore';
import type { RecordCounts } from '../domain/bulkStore';
import { requireRecord, wrapErrors } from '../domain/errors';
import type { DatabaseFiles, Sql } from '../native/database/types';
import { readSettings, type StoreContext } from './common';
import { claimSpareFile, findLiveFile, promoteFile, removeAllFiles } from './databaseFiles';
import { openLiveDatabase, type LastKnown } from './liveDatabase';
import { readSnapshot } from './snapshot';
import { fillDatabase, finishDatabase } from './staging';
import { countRows, selectValues } from './table';

const IDS_PER_PAGE = 5000;

const countRecords = async (sql: Sql): Promise<RecordCounts> => ({
  receipts: await countRows(sql, 'receipts'),
  customers: await countRows(sql, 'customers'),
  templates: await countRows(sql, 'templates WHERE NOT archived'),
});

async function compareRecords(live: Sql, staged: Sql): Promise<CurrentRecords> {
  const counts = await countRecords(live);
  let receiptsLost = 0;
  for (let offset = 0; offset < counts.receipts; offset += IDS_PER_PAGE) {
    const ids = await selectValues<string>(
      live,
      `SELECT json_group_array(id) AS value
       FROM (SELECT id FROM receipts ORDER BY id LIMIT ? OFFSET ?)`,
      [IDS_PER_PAGE, offset],
    );
    const missing = 'json_each(?) WHERE value NOT IN (SELECT id FROM receipts)';
    receiptsLost += await countRows(staged, missing, ids);
  }
  const [lastChangeAt = null] = await selectValues<string | null>(
    live,
    'SELECT max(updatedAt) AS value FROM receipts',
  );
  return { counts, lastChangeAt, receiptsLost };
}

export function createBulkMethods(
  { db, region }: StoreContext,
  files: DatabaseFiles,
  readLastKnown: () => Promise<LastKnown>,
): BulkStore {
  async function readIsPro(): Promise<boolean> {
    try {
      return (await readSettings(await files.open(await findLiveFile(files)))).isPro;
    } catch {
      return (await readLastKnown()).isPro;
    }
  }

  const removeUnlessLive = (name: string) =>
    db
      .exclusive(async () => {
        if ((await findLiveFile(files)) !== name) await files.remove(name);
      })
      .catch(() => undefined);

  return {
    readSnapshot: (work) => readSnapshot(db, files, work),

    async stageRecords(source) {
      const name = await db.exclusive(() => claimSpareFile(files));
      return wrapErrors('writeFailed', async () => {
        const sql = await files.open(name);
        await fillDatabase(sql, source, region.format);
        return {
          counts: await countRecords(sql),
          compare: () => db.read((live) => compareRecords(live, sql)).catch(() => null),
          discard: () => removeUnlessLive(name),
          commit: () =>
            db.replace(
              async () => {
                await finishDatabase(sql, await readIsPro());
                await promoteFile(files, name);
              },
              () => openLiveDatabase(files, region, readLastKnown),
            ),
        };
      }).catch(async (error: unknown) => {
        await removeUnlessLive(name);
        throw error;
      });
    },

    eraseAll() {
      let isPro = false;
      const readKept = () => Promise.resolve({ isPro, hasReceipts: false });
      return db.replace(
        async () => {
          isPro = await readIsPro();
          await removeAllFiles(files);
        },
        // With no journal file, the new one fits in the space that the old one left.
        () => openLiveDatabase(files, region, readKept, { skipJournal: true }),
      );
    },

    countChanges: (since, limit) =>
      db.read(async (sql) => {
        const [changes] = await sql.all<RecentChanges>(
          `SELECT count(*) AS receipts, min(updatedAt) AS firstAt
           FROM (SELECT updatedAt FROM receipts WHERE updatedAt > ? ORDER BY updatedAt LIMIT ?)`,
          [since ?? '', limit],
        );
        return requireRecord(changes);
      }),
  };
}
