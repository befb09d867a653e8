import groupBy from 'lodash/groupBy';
import { STARTER_TEMPLATES } from '../../domain/defaults';
import { numberKey } from '../../domain/numbering';
import type { AllRecords, LineItem, Receipt, StatusEvent } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { canMove, needsLines, type Status } from '../../domain/status';
import { computeTotals, storedDiscountValue } from '../../domain/totals';

function checkUnique(keys: string[]): void {
  const seen = new Set<string>();
  for (const key of keys) {
    if (seen.has(key)) throw new Refusal('backupDuplicate', key);
    seen.add(key);
  }
}

function figuresAgree(receipt: Receipt, lines: LineItem[]): boolean {
  const { totals, lineTotals } = computeTotals(lines, receipt);
  return (
    lines.every((line, index) => line.lineTotal === lineTotals[index]) &&
    receipt.discountValue === storedDiscountValue(receipt) &&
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
    if (from !== status || !canMove(from, to)) return false;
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
  checkUnique(receipts.map((receipt) => numberKey(receipt.number)));

  const builtIn = templates.filter((template) => template.builtIn).map(({ id }) => id);
  if (builtIn.sort().join() !== STARTER_TEMPLATES.map(({ id }) => id).join()) {
    throw new Refusal('backupRecord', 'templates.builtIn');
  }

  const linesOf = groupBy(lineItems, (line) => line.receiptId);
  const eventsOf = groupBy(statusEvents, (event) => event.receiptId);
  for (const receipt of receipts) {
    const lines = linesOf[receipt.id] ?? [];
    if (new Set(lines.map((line) => line.position)).size < lines.length) {
      throw new Refusal('backupDuplicate', `${receipt.number}, position`);
    }
    if (!figuresAgree(receipt, lines)) throw new Refusal('backupTotals', receipt.number);
    if (!historyAgrees(receipt, eventsOf[receipt.id] ?? [])) {
      throw new Refusal('backupHistory', receipt.number);
    }
  }
}
