import type * as z from 'zod/mini';
import { STARTER_TEMPLATES } from '../../domain/defaults';
import { AppError } from '../../domain/errors';
import type { ReceiptWithLines } from '../../domain/receipt';
import { RECORD_SCHEMAS, type ListName, type RecordTypes } from '../../domain/records';
import type { Receipt, StatusEvent, Template } from '../../domain/records';
import { canTransition, needsLines, type Status } from '../../domain/status';
import { FULL_TAX_RATE, getTaxRate } from '../../domain/taxRate';
import { capDiscountValue, computeTotals } from '../../domain/totals';

// The checks that a backup and a restore both make. Unique ids and numbers are left to SQLite.

/** Gives the value as it is stored, with defaults for the fields that an older backup lacks. */
export function checkShape<T>(schema: z.ZodMiniType<T>, value: unknown, place: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const path = (result.error.issues[0]?.path ?? []).map((key) =>
    typeof key === 'number' ? `[${key}]` : `.${String(key)}`,
  );
  throw new AppError('backupRecord', place + path.join(''));
}

/** Checks the shape of each record in a list, and that the templates hold just the starters. */
export async function* checkList<Name extends ListName>(
  name: Name,
  pages: AsyncIterable<unknown[]>,
): AsyncIterable<RecordTypes[Name][]> {
  const builtIn: string[] = [];
  let index = 0;
  for await (const page of pages) {
    const records = page.map((it) => checkShape(RECORD_SCHEMAS[name], it, `${name}[${index++}]`));
    if (name === 'templates') {
      builtIn.push(...(records as Template[]).flatMap((it) => (it.builtIn ? it.id : [])));
      const hidden = (records as Template[]).find((it) => it.builtIn && it.archived);
      if (hidden) throw new AppError('backupRecord', 'templates.archived');
    }
    yield records;
  }
  if (
    name === 'templates' &&
    builtIn.sort().join() !== STARTER_TEMPLATES.map(({ id }) => id).join()
  ) {
    throw new AppError('backupRecord', 'templates.builtIn');
  }
}

export interface ReceiptChildren {
  lines: ReceiptWithLines['lines'];
  history: Pick<StatusEvent, 'from' | 'to'>[];
}

function hasRightFigures(receipt: Receipt, lines: ReceiptChildren['lines']): boolean {
  const { totals, lineTotals, change } = computeTotals(lines, receipt);
  return (
    lines.every((line, index) => line.lineTotal === lineTotals[index]) &&
    receipt.discountValue === capDiscountValue(receipt) &&
    receipt.subtotal === totals.subtotal &&
    receipt.discountAmt === totals.discountAmt &&
    receipt.taxAmt === totals.taxAmt &&
    receipt.total === totals.total &&
    (change === null || change >= 0) &&
    (lines.length > 0 || !needsLines(receipt.status))
  );
}

function hasRightHistory(receipt: Receipt, history: ReceiptChildren['history']): boolean {
  let status: Status = 'draft';
  for (const { from, to } of history) {
    if (from !== status || !canTransition(from, to)) return false;
    status = to;
  }
  const hasRightCopies =
    receipt.status === 'draft'
      ? !receipt.templateSnapshot && !receipt.businessSnapshot && !receipt.printSnapshot
      : receipt.templateSnapshot !== null;
  return status === receipt.status && hasRightCopies;
}

export function checkReceipt(receipt: Receipt, { lines, history }: ReceiptChildren): void {
  if (getTaxRate(receipt) > FULL_TAX_RATE) throw new AppError('backupRecord', receipt.number);
  if (!hasRightFigures(receipt, lines)) throw new AppError('backupTotals', receipt.number);
  if (!hasRightHistory(receipt, history)) throw new AppError('backupHistory', receipt.number);
}
