import { AppError } from '../domain/errors';
import { templateSchema, type Template } from '../domain/records';
import type { Store } from '../domain/store';
import { isSameName } from '../domain/text';
import type { Sql } from '../native/database/types';
import { requirePro, validate, type StoreContext } from './common';
import { countRows, selectValues } from './table';
import { templatesTable } from './tables';

export const readTemplate = async (sql: Sql, id: string): Promise<Template | undefined> =>
  (await templatesTable.select(sql, 'WHERE id = ? AND NOT archived', [id]))[0];

async function requireEditable(sql: Sql, id: string): Promise<void> {
  await requirePro(sql);
  if ((await readTemplate(sql, id))?.builtIn) throw new AppError('starterTemplate');
}

const listTemplates = (sql: Sql) => templatesTable.select(sql, 'WHERE NOT archived ORDER BY seq');

async function checkDeletion(sql: Sql, id: string): Promise<void> {
  await requireEditable(sql, id);
  const [draft] = await selectValues<string>(
    sql,
    `SELECT number AS value FROM receipts WHERE templateId = ? AND status = 'draft' LIMIT 1`,
    [id],
  );
  if (draft) throw new AppError('templateInUse', draft);
}

export const createTemplateMethods = ({ db }: StoreContext) =>
  ({
    listTemplates: () => db.read(listTemplates),

    saveTemplate: (content, useNext) =>
      db.write(async (sql) => {
        await requireEditable(sql, content.id);
        const template = validate(templateSchema, { ...content, builtIn: false, archived: false });
        const namesakes = (await listTemplates(sql)).filter(({ name }) =>
          isSameName(name, template.name),
        );
        // Templates that version 1 let share a name can still be edited under it.
        if (namesakes.length > 0 && !namesakes.some(({ id }) => id === template.id)) {
          throw new AppError('nameTaken', template.name);
        }
        await templatesTable.put(sql, template);
        if (useNext) await sql.all('UPDATE settings SET nextTemplateId = ?', [template.id]);
      }),

    checkTemplateDeletion: (id) => db.read((sql) => checkDeletion(sql, id)),

    deleteTemplate: (id) =>
      db.write(async (sql) => {
        await checkDeletion(sql, id);
        const isNamed = (await countRows(sql, 'receipts WHERE templateId = ?', [id])) > 0;
        await sql.all(
          isNamed
            ? 'UPDATE templates SET archived = 1, logoPath = NULL WHERE id = ?'
            : 'DELETE FROM templates WHERE id = ?',
          [id],
        );
        await sql.all('UPDATE settings SET nextTemplateId = NULL WHERE nextTemplateId = ?', [id]);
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
