import { receiptNumber } from '../domain/numbering';
import { settingsSchema } from '../domain/records';
import type { Store } from '../domain/store';
import { checked, readSettings, type StoreContext } from './common';
import { freeCounter } from './numbers';
import { settingsTable } from './tables';

export const settingsMethods = ({ db }: StoreContext) =>
  ({
    getSettings: () => db.read(readSettings),

    updateSettings: (change) =>
      db.write(async (sql) => {
        const before = await readSettings(sql);
        const after = checked(settingsSchema, { ...before, ...change, isPro: before.isPro });
        await settingsTable.put(sql, after, 'single');
        if (after.business.name && !before.business.name) {
          await sql.all(
            `UPDATE receipts SET businessSnapshot = ?
             WHERE status <> 'draft' AND businessSnapshot IS NULL`,
            [JSON.stringify(after.business)],
          );
        }
      }),

    setPro: (isPro) => db.write((sql) => sql.exec(`UPDATE settings SET isPro = ${Number(isPro)}`)),

    peekNumber: (numbering) =>
      db.read(async (sql) =>
        receiptNumber({ ...numbering, nextNumber: await freeCounter(sql, numbering) }),
      ),
  }) satisfies Partial<Store>;
