import { expect, test } from 'vitest';
import { createStockedDeps } from '../../../test/support/shop';
import { createSql } from '../../../test/support/sqlite';
import { migrate, MIGRATIONS } from '.';

const readVersion = (database) => database.prepare('PRAGMA user_version').get().user_version;

/** The way that SQLite's manual gives to change a table, here with the rows that match `where`. */
const rebuildReceipts = (where) => async (sql) => {
  const [table] = await sql.all(`SELECT sql FROM sqlite_schema WHERE name = 'receipts'`);
  await sql.exec(`${table.sql.replace('receipts', 'rebuilt')};
    INSERT INTO rebuilt SELECT * FROM receipts WHERE ${where};
    DROP TABLE receipts;
    ALTER TABLE rebuilt RENAME TO receipts;`);
};

async function migrateWith(step) {
  const { store, database, draft } = await createStockedDeps();
  await store.saveRecovery(draft, '{}');
  const readChildren = () =>
    ['lineItems', 'statusEvents', 'recovery'].map((table) =>
      database.prepare(`SELECT * FROM ${table}`).all(),
    );
  const before = readChildren();
  const steps = [...MIGRATIONS, step];
  const error = await migrate(createSql(database), async () => undefined, steps).catch((it) => it);
  return { database, error, before, after: readChildren() };
}

test('a step that rebuilds a parent table keeps every child row', async () => {
  const { database, error, before, after } = await migrateWith(rebuildReceipts('true'));
  expect(error).toBeUndefined();
  expect(before.map((rows) => rows.length)).toEqual([5, 5, 1]);
  expect(after).toEqual(before);
  expect(readVersion(database)).toBe(MIGRATIONS.length + 1);
  expect(database.prepare('PRAGMA foreign_keys').get().foreign_keys).toBe(1);
});

test('a step that leaves a row without its parent is rolled back', async () => {
  const { database, error, before, after } = await migrateWith(rebuildReceipts('seq > 1'));
  expect(error.message).toMatch(/refers to a missing record/);
  expect(after).toEqual(before);
  expect(database.prepare('SELECT * FROM receipts').all()).toHaveLength(4);
  expect(readVersion(database)).toBe(MIGRATIONS.length);
});
