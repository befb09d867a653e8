import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type { BulkStore, OnProgress } from '../domain/bulkStore';
import { createDefaultSettings, STARTER_TEMPLATES, type RegionDefaults } from '../domain/defaults';
import type { AllRecords } from '../domain/records';
import type { Sql } from '../native/database/types';
import { readSettings, type StoreContext } from './common';
import { SCHEMA_VERSION } from './migrations';
import { fillPrintSnapshots } from './printSnapshots';
import { countRows } from './table';
import { customersTable, lineItemsTable, receiptsTable, savedViewsTable } from './tables';
import { settingsTable, statusEventsTable, templatesTable } from './tables';

// Children come before their parents.
const TABLES = [
  'recovery',
  'sentNumbers',
  'provisionalDrafts',
  'statusEvents',
  'lineItems',
  'receipts',
  'savedViews',
  'templates',
  'customers',
  'settings',
];

export const createInitialRecords = (region: RegionDefaults): AllRecords => ({
  settings: createDefaultSettings(region, SCHEMA_VERSION),
  customers: [],
  templates: [...STARTER_TEMPLATES],
  receipts: [],
  lineItems: [],
  statusEvents: [],
  savedViews: [],
});

export async function insertAll(sql: Sql, records: AllRecords, onProgress?: OnProgress) {
  const { receipts, lineItems, statusEvents } = records;
  const total = sumBy([receipts, lineItems, statusEvents], (rows) => rows.length);
  let done = 0;
  const onRows = (count: number) => onProgress?.((done += count) / total);
  const linesByReceipt = groupBy(lineItems, (line) => line.receiptId);

  await settingsTable.insert(sql, [records.settings]);
  await customersTable.insert(sql, records.customers);
  await templatesTable.insert(sql, records.templates);
  await savedViewsTable.insert(sql, records.savedViews);
  await receiptsTable.insert(
    sql,
    receipts.map((receipt) => ({ ...receipt, lines: linesByReceipt[receipt.id] ?? [] })),
    onRows,
  );
  await lineItemsTable.insert(sql, lineItems, onRows);
  await statusEventsTable.insert(sql, statusEvents, onRows);
}

export function createBulkMethods({ db, region }: StoreContext) {
  const replaceAll: BulkStore['replaceAll'] = (records, onProgress) =>
    db.write(async (sql) => {
      const { isPro } = await readSettings(sql);
      await sql.exec(TABLES.map((table) => `DELETE FROM ${table};`).join(''));
      const settings = { ...records.settings, isPro, schemaVersion: SCHEMA_VERSION };
      await insertAll(sql, { ...records, settings }, onProgress);
      await fillPrintSnapshots(sql, region.format);
    });

  return {
    replaceAll,
    eraseAll: () => replaceAll(createInitialRecords(region)),
    // VACUUM fails inside a transaction, and beside a statement that is under way.
    compact: () => db.exclusive((sql) => sql.exec('VACUUM')),

    countRecords: () =>
      db.read(async (sql) => ({
        receipts: await countRows(sql, 'receipts'),
        customers: await countRows(sql, 'customers'),
        templates: await countRows(sql, 'templates'),
      })),

    readAll: (onProgress) =>
      db.read(async (sql) => {
        const order = 'ORDER BY seq';
        const receipts = await receiptsTable.select(sql, order);
        onProgress?.(0.3);
        const lineItems = await lineItemsTable.select(sql, order);
        onProgress?.(0.8);
        return {
          settings: await readSettings(sql),
          customers: await customersTable.select(sql, order),
          templates: await templatesTable.select(sql, order),
          receipts,
          lineItems,
          statusEvents: await statusEventsTable.select(sql, order),
          savedViews: await savedViewsTable.select(sql, order),
        };
      }),
  } satisfies BulkStore;
}
