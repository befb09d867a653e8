import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteDatabase } from 'expo-sqlite';
import { getErrorMessage } from '../../domain/errors';
import { claimStorage } from './claimStorage';
import type { DatabaseFiles, Sql, SqlValue } from './types';

const toSql = (database: SQLiteDatabase): Sql => ({
  exec: (script) => database.execAsync(script),
  async all<Row>(query: string, params: SqlValue[] = []) {
    const statement = await database.prepareAsync(query);
    try {
      return await (await statement.executeAsync<Row>(params)).getAllAsync();
    } finally {
      // After a failed step this fails too, with a message that would hide the cause.
      await statement.finalizeAsync().catch(() => undefined);
    }
  },
});

// iOS has one error code for a file that is missing and for one that could not be deleted.
const deleteIfPresent = (name: string) =>
  deleteDatabaseAsync(name).catch((error: unknown) => {
    if (!/not found/.test(getErrorMessage(error))) throw error;
  });

export function createDatabaseFiles(): DatabaseFiles {
  // expo-sqlite counts the opens of a file, and won't delete it until each has been closed.
  const connections = new Map<string, Promise<SQLiteDatabase>>();
  let isClaimed = false;

  async function claim(): Promise<void> {
    if (!isClaimed) await claimStorage();
    isClaimed = true;
  }

  function connect(name: string): Promise<SQLiteDatabase> {
    const connection = connections.get(name) ?? claim().then(() => openDatabaseAsync(name));
    connections.set(name, connection);
    connection.catch(() => connections.delete(name));
    return connection;
  }

  return {
    open: async (name) => toSql(await connect(name)),

    copy: async (from, to) =>
      backupDatabaseAsync({ sourceDatabase: await connect(from), destDatabase: await connect(to) }),

    async remove(name) {
      await claim();
      await (await connections.get(name))?.closeAsync();
      connections.delete(name);
      await deleteIfPresent(name);
      // On web the journal that a kill left is not deleted with its database.
      await deleteDatabaseAsync(`${name}-journal`).catch(() => undefined);
    },
  };
}
