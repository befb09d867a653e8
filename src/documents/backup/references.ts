import { Refusal } from '../../domain/refusal';

// These run before the records' shapes are checked, so they assume nothing about them.

type Loose = Partial<Record<string, unknown>>;

export const loose = (value: unknown): Loose =>
  typeof value === 'object' && value !== null ? value : {};

// A saved view may outlive its customer, so that link is not listed.
const LINKS = [
  ['lineItems', 'receiptId', 'receipts'],
  ['statusEvents', 'receiptId', 'receipts'],
  ['receipts', 'customerId', 'customers'],
  ['receipts', 'templateId', 'templates'],
] as const;

export function checkReferences(data: Loose): void {
  const rowsOf = (table: string) => {
    const rows = data[table];
    if (!Array.isArray(rows)) throw new Refusal('backupRecord', table);
    return rows.map(loose);
  };
  for (const [table, field, target] of LINKS) {
    const ids = new Set(rowsOf(target).map((row) => row.id));
    const broken = rowsOf(table).findIndex((row) => row[field] != null && !ids.has(row[field]));
    if (broken >= 0) throw new Refusal('backupReference', `${table}[${broken}].${field}`);
  }
}
