import { openDatabaseAsync } from 'expo-sqlite';
import { failingAs } from '../domain/refusal';
import { claimStorage } from './claimStorage';
import type { Sql, SqlValue } from './ports';

const FILE = 'sales-receipt.db';

export const openDatabase = (): Promise<Sql> =>
  failingAs('databaseUnreadable', async () => {
    await claimStorage();
    const database = await openDatabaseAsync(FILE);
    return {
      exec: (script: string) => database.execAsync(script),
      async all<Row>(query: string, params: SqlValue[] = []) {
        const statement = await database.prepareAsync(query);
        try {
          return await (await statement.executeAsync<Row>(params)).getAllAsync();
        } finally {
          // After a failed step this fails too, with a message that would hide the cause.
          await statement.finalizeAsync().catch(() => undefined);
        }
      },
    };
  });
