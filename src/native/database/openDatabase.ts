import { openDatabaseAsync } from 'expo-sqlite';
import { wrapErrors } from '../../domain/errors';
import { claimStorage } from './claimStorage';
import type { Sql, SqlValue } from './types';

const FILE = 'sales-receipt.db';

export const openDatabase = (): Promise<Sql> =>
  wrapErrors('databaseUnreadable', async () => {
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
