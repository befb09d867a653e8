import groupBy from 'lodash/groupBy';
import { ACTIVE_FILTER } from '../domain/allowance';
import type { ReceiptWithLines } from '../domain/receipt';
import type { Receipt, ReceiptFilter } from '../domain/records';
import { parseSearch } from '../domain/search';
import type { ListPosition, ReceiptSummary, ReceiptWithHistory, Store } from '../domain/store';
import type { Sql, SqlValue } from '../native/database/types';
import type { StoreContext } from './common';
import { isTaken } from './numbers';
import { countRows, selectValues } from './table';
import { lineItemsTable, receiptsTable, statusEventsTable } from './tables';

const BY_DATE = 'INDEXED BY receiptsByDate';
const NEWEST_FIRST = 'ORDER BY issueDate DESC, createdAt DESC, id DESC';

function buildWhere(filter: ReceiptFilter, after?: ListPosition): [string, SqlValue[]] {
  const conditions = ['true'];
  const params: SqlValue[] = [];
  const add = (condition: string, ...given: (SqlValue | undefined)[]) => {
    if (given[0] == null) return;
    conditions.push(condition);
    params.push(...(given as SqlValue[]));
  };

  add(`status IN (${filter.statuses.map(() => '?').join()})`, ...filter.statuses);
  add('issueDate >= ?', filter.from);
  add('issueDate <= ?', filter.to);
  add('total >= ?', filter.minTotal);
  add('total <= ?', filter.maxTotal);
  add('customerId = ?', filter.customerId);
  add('paymentMethod = ?', filter.paymentMethod);
  add('(issueDate, createdAt, id) < (?, ?, ?)', after?.issueDate, after?.createdAt, after?.id);

  // instr() has no wildcards, so "50%" and "a_b" are plain text.
  const { words, days } = parseSearch(filter.query);
  const hasWords = words.map(() => 'instr(searchText, ?)').join(' AND ');
  add(`(${[hasWords, ...days.map(() => 'issueDate LIKE ?')].join(' OR ')})`, ...words, ...days);

  return [`${BY_DATE} WHERE ${conditions.join(' AND ')}`, params];
}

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

export function countMatching(sql: Sql, filter: ReceiptFilter): Promise<number> {
  const [where, params] = buildWhere(filter);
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
      db.read((sql) => {
        const [where, params] = buildWhere(filter, after);
        return sql.all<ReceiptSummary>(
          `SELECT id, number, status, issueDate, currency, total, createdAt,
             customerSnapshot ->> 'name' AS customerName
           FROM receipts ${where} ${NEWEST_FIRST} LIMIT ?`,
          [...params, limit],
        );
      }),

    readReceipts: (filter, limit, after) =>
      db.read(async (sql) => {
        const [where, params] = buildWhere(filter, after);
        const clause = `${where} ${NEWEST_FIRST} LIMIT ?`;
        return withChildren(sql, await receiptsTable.select(sql, clause, [...params, limit]));
      }),

    countReceipts: (filter) => db.read((sql) => countMatching(sql, filter)),

    countAllowanceUsed: () =>
      db.read(async (sql) => {
        const [where, params] = buildWhere(ACTIVE_FILTER);
        // With Pro no row is selected, and so no receipt is counted.
        const [used = null] = await selectValues<number>(
          sql,
          `SELECT (SELECT count(*) FROM receipts ${where}) AS value FROM settings
           WHERE NOT isPro AND EXISTS (SELECT 1 FROM receipts)`,
          params,
        );
        return used;
      }),

    isNumberTaken: (number, exceptId) => db.read((sql) => isTaken(sql, number, exceptId)),
  }) satisfies Partial<Store>;
