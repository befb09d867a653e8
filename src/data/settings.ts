import { formatReceiptNumber } from '../domain/numbering';
import { settingsSchema } from '../domain/records';
import type { Store } from '../domain/store';
import { readSettings, validate, type StoreContext } from './common';
import { findFreeCounter } from './numbers';
import { settingsTable } from './tables';

export const createSettingsMethods = ({ db }: StoreContext) =>
  ({
    getSettings: () => db.read(readSettings),

    updateSettings: (change) =>
      db.write(async (sql) => {
        const before = await readSettings(sql);
        const after = validate(settingsSchema, { ...before, ...change, isPro: before.isPro });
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
        formatReceiptNumber({ ...numbering, nextNumber: await findFreeCounter(sql, numbering) }),
      ),
  }) satisfies Partial<Store>;
