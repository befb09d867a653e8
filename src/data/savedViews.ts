import { AppError } from '../domain/errors';
import { savedViewSchema } from '../domain/records';
import type { Store } from '../domain/store';
import { isSameName } from '../domain/text';
import type { Sql } from '../native/database/types';
import { requirePro, validate, type StoreContext } from './common';
import { savedViewsTable } from './tables';

const readViews = (sql: Sql) => savedViewsTable.select(sql, 'ORDER BY seq');

export const createSavedViewMethods = ({ db, newId }: StoreContext) =>
  ({
    listViews: () => db.read(readViews),

    saveView: (name, filter, replace) =>
      db.write(async (sql) => {
        await requirePro(sql);
        const namesake = (await readViews(sql)).find((view) => isSameName(view.name, name));
        if (namesake && !replace) throw new AppError('nameTaken', namesake.name);
        const id = namesake?.id ?? newId();
        await savedViewsTable.put(sql, validate(savedViewSchema, { id, name, filter }));
      }),

    deleteView: (id) =>
      db.write(async (sql) => {
        await sql.all('DELETE FROM savedViews WHERE id = ?', [id]);
      }),
  }) satisfies Partial<Store>;
