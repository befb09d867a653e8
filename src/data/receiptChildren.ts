import groupBy from 'lodash/groupBy';
import { checkReceipt } from '../documents/backup/consistency';
import type { ReceiptWithLines } from '../domain/receipt';
import type { Receipt } from '../domain/records';
import type { Status } from '../domain/status';
import type { Sql } from '../native/database/types';
import { selectJson } from './table';

// A receipt can have 500 lines, so those of a whole page can be too many for one stretch.
const LINES_PER_QUERY = 2500;

// Only the fields that the check and the search need, after the receipt's place among the ids.
type LineRow = [number, string, number, number, number, number];
type EventRow = [place: number, seq: number, from: Status, to: Status];

// CROSS JOIN takes the ids in turn, and each one's lines come by their index, in order of position.
const LINES = `
  SELECT json_array(ids.key, description, quantityMilli, unitPrice, untaxed, lineTotal) AS record
  FROM json_each(?) AS ids CROSS JOIN lineItems ON receiptId = ids.value LIMIT ${LINES_PER_QUERY}`;
const EVENTS = `
  SELECT json_array(ids.key, seq, "from", "to") AS record
  FROM json_each(?) AS ids CROSS JOIN statusEvents ON receiptId = ids.value`;

const toLine = ([, description, quantityMilli, unitPrice, untaxed, lineTotal]: LineRow) => ({
  description,
  quantityMilli,
  unitPrice,
  untaxed: untaxed === 1,
  lineTotal,
});

const toHistory = (events: EventRow[]) =>
  events.sort((a, b) => a[1] - b[1]).map(([, , from, to]) => ({ from, to }));

/** Checks each receipt against its stored lines and history, and hands them on with the lines. */
export async function checkAgainstChildren(
  sql: Sql,
  receipts: Receipt[],
  onChecked?: (group: ReceiptWithLines[]) => Promise<void>,
): Promise<void> {
  for (let left = receipts; left.length > 0;) {
    const ids = [JSON.stringify(left.map(({ id }) => id))];
    const [lines, events] = await Promise.all([
      selectJson<LineRow>(sql, LINES, ids),
      selectJson<EventRow>(sql, EVENTS, ids),
    ]);
    // At the limit, the last receipt may have more lines, and is left for the next round.
    const end = Math.max(lines[LINES_PER_QUERY - 1]?.[0] ?? left.length, 1);
    const linesByPlace = groupBy(lines, ([place]) => place);
    const eventsByPlace = groupBy(events, ([place]) => place);
    const checked = left.slice(0, end).map((receipt, place) => {
      const own = (linesByPlace[place] ?? []).map(toLine);
      checkReceipt(receipt, { lines: own, history: toHistory(eventsByPlace[place] ?? []) });
      return { ...receipt, lines: own };
    });
    await onChecked?.(checked);
    left = left.slice(end);
  }
}
