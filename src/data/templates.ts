import { AppError } from '../domain/errors';
import { templateSchema, type Template } from '../domain/records';
import type { Store } from '../domain/store';
import type { Sql } from '../native/database/types';
import { requirePro, validate, type StoreContext } from './common';
import { countRows, selectValues } from './table';
import { templatesTable } from './tables';

export const readTemplate = async (sql: Sql, id: string): Promise<Template | undefined> =>
  (await templatesTable.select(sql, 'WHERE id = ?', [id]))[0];

async function requireEditable(sql: Sql, id: string): Promise<void> {
  await requirePro(sql);
  if ((await readTemplate(sql, id))?.builtIn) throw new AppError('starterTemplate');
}

export const createTemplateMethods = ({ db }: StoreContext) =>
  ({
    listTemplates: () => db.read((sql) => templatesTable.select(sql, 'ORDER BY seq')),

    saveTemplate: (template) =>
      db.write(async (sql) => {
        await requireEditable(sql, template.id);
        await templatesTable.put(sql, validate(templateSchema, { ...template, builtIn: false }));
      }),

    deleteTemplate: (id) =>
      db.write(async (sql) => {
        await requireEditable(sql, id);
        const users = await countRows(sql, 'receipts WHERE templateId = ?', [id]);
        if (users) throw new AppError('templateInUse');
        await sql.all('DELETE FROM templates WHERE id = ?', [id]);
      }),

    listLogosInUse: () =>
      db.read((sql) =>
        selectValues<string>(
          sql,
          `SELECT logoPath AS value FROM templates WHERE logoPath IS NOT NULL
           UNION SELECT templateSnapshot ->> 'logoPath' FROM receipts
           WHERE templateSnapshot ->> 'logoPath' IS NOT NULL`,
        ),
      ),
  }) satisfies Partial<Store>;
