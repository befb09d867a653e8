import { AppError } from '../../domain/errors';

// These run before the records' shapes are checked, so they assume nothing about them.

type UnknownRecord = Partial<Record<string, unknown>>;

export const asRecord = (value: unknown): UnknownRecord =>
  typeof value === 'object' && value !== null ? value : {};

// A saved view may outlive its customer, so that link is not listed.
const LINKS = [
  ['lineItems', 'receiptId', 'receipts'],
  ['statusEvents', 'receiptId', 'receipts'],
  ['receipts', 'customerId', 'customers'],
  ['receipts', 'templateId', 'templates'],
] as const;

export function checkReferences(data: UnknownRecord): void {
  const getRows = (table: string) => {
    const rows = data[table];
    if (!Array.isArray(rows)) throw new AppError('backupRecord', table);
    return rows.map(asRecord);
  };
  for (const [table, field, target] of LINKS) {
    const ids = new Set(getRows(target).map((row) => row.id));
    const broken = getRows(table).findIndex((row) => row[field] != null && !ids.has(row[field]));
    if (broken >= 0) throw new AppError('backupReference', `${table}[${broken}].${field}`);
  }
}
