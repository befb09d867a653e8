import { numberKey, receiptNumber, type Numbering } from '../domain/numbering';
import { Refusal } from '../domain/refusal';
import { LIMITS } from '../domain/text';
import type { Sql } from '../native/ports';
import { countRows, values } from './table';

export async function isTaken(sql: Sql, number: string, exceptId: string): Promise<boolean> {
  const params = [numberKey(number), exceptId];
  return (await countRows(sql, 'receipts WHERE numberKey = ? AND id <> ?', params)) > 0;
}

/** The first counter from `nextNumber` on whose number is free. */
export async function freeCounter(sql: Sql, numbering: Numbering): Promise<number> {
  // Batches grow, so that a counter set back below thousands of receipts takes few queries.
  for (let first = numbering.nextNumber, size = 1; ; first += size, size *= 4) {
    const keys = Array.from({ length: size }, (_, offset) =>
      numberKey(receiptNumber({ ...numbering, nextNumber: first + offset })),
    );
    const [offset] = await values<number>(
      sql,
      `SELECT key AS value FROM json_each(?) AS candidate
       WHERE NOT EXISTS (SELECT 1 FROM receipts WHERE numberKey = candidate.value)
         AND NOT EXISTS (SELECT 1 FROM sentNumbers WHERE numberKey = candidate.value)
       ORDER BY key LIMIT 1`,
      [JSON.stringify(keys)],
    );
    if (offset === undefined) continue;
    if (first + offset > LIMITS.nextNumber) throw new Refusal('numbersUsedUp');
    return first + offset;
  }
}
