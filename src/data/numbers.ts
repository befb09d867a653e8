import { AppError } from '../domain/errors';
import { LIMITS } from '../domain/limits';
import { formatReceiptNumber, toNumberKey, type Numbering } from '../domain/numbering';
import type { Sql } from '../native/database/types';
import { countRows, selectValues } from './table';

export async function isTaken(sql: Sql, number: string, exceptId: string): Promise<boolean> {
  const params = [toNumberKey(number), exceptId];
  return (await countRows(sql, 'receipts WHERE numberKey = ? AND id <> ?', params)) > 0;
}

/** The first counter from `nextNumber` on whose number is free. */
export async function findFreeCounter(sql: Sql, numbering: Numbering): Promise<number> {
  // Batches grow, so that a counter set back below thousands of receipts takes few queries.
  for (let first = numbering.nextNumber, size = 1; ; first += size, size *= 4) {
    const keys = Array.from({ length: size }, (_, offset) =>
      toNumberKey(formatReceiptNumber({ ...numbering, nextNumber: first + offset })),
    );
    const [offset] = await selectValues<number>(
      sql,
      `SELECT key AS value FROM json_each(?) AS candidate
       WHERE NOT EXISTS (SELECT 1 FROM receipts WHERE numberKey = candidate.value)
         AND NOT EXISTS (SELECT 1 FROM sentNumbers WHERE numberKey = candidate.value)
       ORDER BY key LIMIT 1`,
      [JSON.stringify(keys)],
    );
    if (offset === undefined) continue;
    if (first + offset > LIMITS.nextNumber) throw new AppError('numbersUsedUp');
    return first + offset;
  }
}
