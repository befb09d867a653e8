import groupBy from 'lodash/groupBy';
import { ACTIVE_FILTER } from '../domain/allowance';
import type { ReceiptWithLines } from '../domain/receipt';
import type { Receipt, ReceiptFilter } from '../domain/records';
import type { ReceiptSummary, ReceiptWithHistory, Store, Takings } from '../domain/store';
import type { Sql } from '../native/database/types';
import type { StoreContext } from './common';
import { findNumberUse } from './numbers';
import { buildWhere } from './receiptFilter';
import { countRows, selectValues } from './table';
import { lineItemsTable, receiptsTable, statusEventsTable } from './tables';

const NEWEST_FIRST = 'ORDER BY issueDate DESC, createdAt DESC, id DESC';

export async function readReceipt(sql: Sql, id: string): Promise<ReceiptWithLines | null> {
  const [receipt] = await receiptsTable.select(sql, 'WHERE id = ?', [id]);
  if (!receipt) return null;
  const lines = await lineItemsTable.select(sql, 'WHERE receiptId = ? ORDER BY position', [id]);
  return { ...receipt, lines };
}

async function withChildren(sql: Sql, receipts: Receipt[]): Promise<ReceiptWithHistory[]> {
  const where = 'WHERE receiptId IN (SELECT value FROM json_each(?))';
  const ids = [JSON.stringify(receipts.map(({ id }) => id))];
  const [lines, events] = await Promise.all([
    lineItemsTable.select(sql, `${where} ORDER BY receiptId, position`, ids),
    statusEventsTable.select(sql, `${where} ORDER BY seq`, ids),
  ]);
  const linesByReceipt = groupBy(lines, (line) => line.receiptId);
  const eventsByReceipt = groupBy(events, (event) => event.receiptId);
  return receipts.map((receipt) => ({
    ...receipt,
    lines: linesByReceipt[receipt.id] ?? [],
    history: eventsByReceipt[receipt.id] ?? [],
  }));
}

export async function countMatching(sql: Sql, filter: ReceiptFilter): Promise<number> {
  const [where, params] = await buildWhere(sql, filter);
  return countRows(sql, `receipts ${where}`, params);
}

export const createReceiptQueryMethods = ({ db }: StoreContext) =>
  ({
    getReceipt: (id) =>
      db.read(async (sql) => {
        const [receipt = null] = await withChildren(
          sql,
          await receiptsTable.select(sql, 'WHERE id = ?', [id]),
        );
        return receipt;
      }),

    listReceipts: (filter, limit, after) =>
      db.read(async (sql) => {
        const [where, params] = await buildWhere(sql, filter, after);
        return sql.all<ReceiptSummary>(
          `SELECT id, number, status, issueDate, currency, total, createdAt,
             customerSnapshot ->> 'name' AS customerName,
             (SELECT description FROM lineItems WHERE receiptId = receipts.id
              ORDER BY position LIMIT 1) AS firstItem
           FROM receipts ${where} ${NEWEST_FIRST} LIMIT ?`,
          [...params, limit],
        );
      }),

    readReceipts: (filter, limit, after) =>
      db.read(async (sql) => {
        const [where, params] = await buildWhere(sql, filter, after);
        const clause = `${where} ${NEWEST_FIRST} LIMIT ?`;
        return withChildren(sql, await receiptsTable.select(sql, clause, [...params, limit]));
      }),

    countReceipts: (filter) => db.read((sql) => countMatching(sql, filter)),

    getTakings: (filter) =>
      db.read(async (sql) => {
        if (filter.statuses.length > 0 && !filter.statuses.includes('paid')) return [];
        const [where, params] = await buildWhere(sql, { ...filter, statuses: ['paid'] });
        // The sum comes as text, because it can be past 2^53.
        const rows = await sql.all<Omit<Takings, 'total'> & { sum: string }>(
          `SELECT currency, count(*) AS count, CAST(sum(total) AS TEXT) AS sum
           FROM receipts ${where} GROUP BY currency ORDER BY count DESC, currency`,
          params,
        );
        return rows.map(({ sum, ...row }) => ({ ...row, total: BigInt(sum) }));
      }),

    countAllowanceUsed: () =>
      db.read(async (sql) => {
        const [where, params] = await buildWhere(sql, ACTIVE_FILTER);
        // With Pro no row is selected, and so no receipt is counted.
        const [used = null] = await selectValues<number>(
          sql,
          `SELECT (SELECT count(*) FROM receipts ${where}) AS value FROM settings
           WHERE NOT isPro AND EXISTS (SELECT 1 FROM receipts)`,
          params,
        );
        return used;
      }),

    findNumberUse: (number, draftId) => db.read((sql) => findNumberUse(sql, number, draftId)),
  }) satisfies Partial<Store>;
