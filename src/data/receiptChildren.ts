import { checkReceipt, type ReceiptChildren } from '../documents/backup/consistency';
import { requireRecord } from '../domain/errors';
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

/** Checks each receipt against its stored lines and history, and gives it with the lines. */
export async function checkAgainstChildren(sql: Sql, receipts: Receipt[]) {
  const ids = JSON.stringify(receipts.map(({ id }) => id));
  const rows = await selectValues<string>(sql, QUERY, [ids]);
  return receipts.map((receipt, index) => {
    const children = JSON.parse(requireRecord(rows[index])) as ReceiptChildren;
    checkReceipt(receipt, children);
    return { ...receipt, lines: children.lines };
  });
}
