import { checkReceipt, type ReceiptChildren } from '../documents/backup/consistency';
import { requireRecord } from '../domain/errors';
import type { ReceiptWithLines } from '../domain/receipt';
import type { Receipt } from '../domain/records';
import type { Sql } from '../native/database/types';
import { selectValues } from './table';

// Only the fields that the check and the search need.
const QUERY = `
  SELECT json_object(
    'lines', json((
      SELECT json_group_array(json_object(
        'description', description, 'quantityMilli', quantityMilli, 'unitPrice', unitPrice,
        'untaxed', json(iif(untaxed, 'true', 'false')), 'lineTotal', lineTotal) ORDER BY position)
      FROM lineItems WHERE receiptId = receipt.value)),
    'history', json((
      SELECT json_group_array(json_object('from', "from", 'to', "to") ORDER BY seq)
      FROM statusEvents WHERE receiptId = receipt.value))
  ) AS value
  FROM json_each(?) AS receipt ORDER BY receipt.key`;

const LINES_PER_GROUP = 2500;

const encodeIds = (receipts: Receipt[]) => JSON.stringify(receipts.map(({ id }) => id));

/** A receipt can have 500 lines, so a page of them can be too much to check in one stretch. */
async function groupByLines(sql: Sql, receipts: Receipt[]): Promise<Receipt[][]> {
  const counts = await selectValues<number>(
    sql,
    `SELECT (SELECT count(*) FROM lineItems WHERE receiptId = receipt.value) AS value
     FROM json_each(?) AS receipt ORDER BY receipt.key`,
    [encodeIds(receipts)],
  );
  const groups: Receipt[][] = [];
  let lines = Infinity;
  receipts.forEach((receipt, index) => {
    if (lines >= LINES_PER_GROUP) {
      groups.push([]);
      lines = 0;
    }
    groups.at(-1)?.push(receipt);
    lines += counts[index] ?? 0;
  });
  return groups;
}

/** Checks each receipt against its stored lines and history, and hands them on with the lines. */
export async function checkAgainstChildren(
  sql: Sql,
  receipts: Receipt[],
  onChecked?: (group: ReceiptWithLines[]) => Promise<void>,
): Promise<void> {
  for (const group of await groupByLines(sql, receipts)) {
    const rows = await selectValues<string>(sql, QUERY, [encodeIds(group)]);
    const checked = group.map((receipt, index) => {
      const children = JSON.parse(requireRecord(rows[index])) as ReceiptChildren;
      checkReceipt(receipt, children);
      return { ...receipt, lines: children.lines };
    });
    await onChecked?.(checked);
  }
}
