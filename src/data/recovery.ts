import type { Store } from '../domain/store';
import type { Sql } from '../native/database/types';
import type { StoreContext } from './common';
import { selectValues } from './table';

export async function dropRecovery(sql: Sql, id: string): Promise<void> {
  await sql.all('DELETE FROM recovery WHERE receiptId = ?', [id]);
}

async function abandon(sql: Sql, id: string): Promise<void> {
  await dropRecovery(sql, id);
  const [counter] = await selectValues<number>(
    sql,
    'SELECT counter AS value FROM provisionalDrafts WHERE receiptId = ?',
    [id],
  );
  if (counter === undefined) return;
  await sql.all('DELETE FROM receipts WHERE id = ?', [id]);
  await sql.all('UPDATE settings SET nextNumber = ? WHERE nextNumber = ?', [counter, counter + 1]);
}

export const createRecoveryMethods = ({ db }: StoreContext) =>
  ({
    saveRecovery: (id, form) =>
      db.writeSilently(async (sql) => {
        if (form === null) await dropRecovery(sql, id);
        else {
          // A late write must not bring work back to a receipt that was issued or removed.
          await sql.all(
            `INSERT OR REPLACE INTO recovery
             SELECT id, ? FROM receipts WHERE id = ? AND status = 'draft'`,
            [form, id],
          );
        }
      }),

    getRecovery: (id) =>
      db.read(async (sql) => {
        const query = 'SELECT form AS value FROM recovery WHERE receiptId = ?';
        return (await selectValues<string>(sql, query, [id]))[0] ?? null;
      }),

    abandonEdit: (id) => db.write((sql) => abandon(sql, id)),

    findUnsavedWork: () =>
      db.writeSilently(async (sql) => {
        const untouched = await selectValues<string>(
          sql,
          `SELECT receiptId AS value FROM provisionalDrafts
           WHERE receiptId NOT IN (SELECT receiptId FROM recovery) ORDER BY counter DESC`,
        );
        for (const id of untouched) await abandon(sql, id);
        const [work] = await sql.all<{ id: string; number: string }>(
          'SELECT id, number FROM recovery CROSS JOIN receipts ON id = receiptId LIMIT 1',
        );
        return work ?? null;
      }),
  }) satisfies Partial<Store>;
