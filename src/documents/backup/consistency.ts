import groupBy from 'lodash/groupBy';
import { STARTER_TEMPLATES } from '../../domain/defaults';
import { AppError } from '../../domain/errors';
import { toNumberKey } from '../../domain/numbering';
import type { AllRecords, LineItem, Receipt, StatusEvent } from '../../domain/records';
import { canTransition, needsLines, type Status } from '../../domain/status';
import { capDiscountValue, computeTotals } from '../../domain/totals';

function checkUnique(keys: string[]): void {
  const seen = new Set<string>();
  for (const key of keys) {
    if (seen.has(key)) throw new AppError('backupDuplicate', key);
    seen.add(key);
  }
}

function figuresAgree(receipt: Receipt, lines: LineItem[]): boolean {
  const { totals, lineTotals } = computeTotals(lines, receipt);
  return (
    lines.every((line, index) => line.lineTotal === lineTotals[index]) &&
    receipt.discountValue === capDiscountValue(receipt) &&
    receipt.subtotal === totals.subtotal &&
    receipt.discountAmt === totals.discountAmt &&
    receipt.taxAmt === totals.taxAmt &&
    receipt.total === totals.total &&
    (lines.length > 0 || !needsLines(receipt.status))
  );
}

function historyAgrees(receipt: Receipt, events: StatusEvent[]): boolean {
  let status: Status = 'draft';
  for (const { from, to } of events) {
    if (from !== status || !canTransition(from, to)) return false;
    status = to;
  }
  const hasRightCopies =
    receipt.status === 'draft'
      ? !receipt.templateSnapshot && !receipt.businessSnapshot
      : receipt.templateSnapshot !== null;
  return status === receipt.status && hasRightCopies;
}

/** Checks what no single record's shape can show. */
export function checkConsistency(data: AllRecords): void {
  const { customers, templates, receipts, lineItems, statusEvents, savedViews } = data;
  for (const rows of [customers, templates, receipts, lineItems, statusEvents, savedViews]) {
    checkUnique(rows.map((row) => row.id));
  }
  checkUnique(receipts.map((receipt) => toNumberKey(receipt.number)));

  const builtIn = templates.filter((template) => template.builtIn).map(({ id }) => id);
  if (builtIn.sort().join() !== STARTER_TEMPLATES.map(({ id }) => id).join()) {
    throw new AppError('backupRecord', 'templates.builtIn');
  }

  const linesByReceipt = groupBy(lineItems, (line) => line.receiptId);
  const eventsByReceipt = groupBy(statusEvents, (event) => event.receiptId);
  for (const receipt of receipts) {
    const lines = linesByReceipt[receipt.id] ?? [];
    if (new Set(lines.map((line) => line.position)).size < lines.length) {
      throw new AppError('backupDuplicate', `${receipt.number}, position`);
    }
    if (!figuresAgree(receipt, lines)) throw new AppError('backupTotals', receipt.number);
    if (!historyAgrees(receipt, eventsByReceipt[receipt.id] ?? [])) {
      throw new AppError('backupHistory', receipt.number);
    }
  }
}
