import { AppError } from '../domain/errors';
import { LIMITS } from '../domain/limits';
import { formatReceiptNumber, toNumberKey, type Numbering } from '../domain/numbering';
import type { NumberUse } from '../domain/store';
import type { Sql } from '../native/database/types';
import { selectValues } from './table';

export async function findNumberUse(sql: Sql, number: string, draftId: string): Promise<NumberUse> {
  const [use] = await selectValues<NumberUse | null>(
    sql,
    `SELECT coalesce(
       (SELECT iif(id = ?2, 'free', 'taken') FROM receipts WHERE numberKey = ?1),
       (SELECT 'shared' FROM sentNumbers WHERE numberKey = ?1)) AS value`,
    [toNumberKey(number), draftId],
  );
  return use ?? 'free';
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
