import upperFirst from 'lodash/upperFirst';
import { toDay } from '../domain/day';
import { formatPlainAmount, formatPlainQuantity, splitDecimal } from '../domain/money';
import type { ReceiptWithHistory } from '../domain/store';
import { getTaxRate } from '../domain/taxRate';
import { computeTotals, type Pricing } from '../domain/totals';

/** What each row stands for. */
export type CsvRows = 'items' | 'receipts';

interface ReceiptRow extends ReceiptWithHistory, Pick<Pricing, 'taxBase' | 'change'> {
  taxName: string;
}
type Line = ReceiptWithHistory['lines'][number];

type Column = { name: string } & (
  { fromReceipt(receipt: ReceiptRow): string } | { fromLine(line: Line, index: number): string }
);

const FORMULA = /^[=+\-@\t\r]/;
const NUMBER = /^\d+(\.\d+)?(e[+-]?\d+)?$/i;
const SPREADSHEET_DIGITS = 15;

/** A spreadsheet would read it as a number, and drop zeros or round it. */
const losesDigits = (text: string) =>
  NUMBER.test(text) &&
  (String(Number(text)) !== text || text.replace('.', '').length > SPREADSHEET_DIGITS);

function formatText(text: string): string {
  const guarded = FORMULA.test(text) || losesDigits(text) ? `'${text}` : text;
  // Semicolons and tabs are quoted too: some spreadsheets split on them, which could start a formula.
  return /[",;\t\r\n]/.test(guarded) ? `"${guarded.replace(/"/g, '""')}"` : guarded;
}

/** Two decimals, or as many more as the rate has. */
const formatRate = (receipt: ReceiptRow) =>
  splitDecimal(getTaxRate(receipt), 4)
    .join('.')
    .replace(/0{1,2}$/, '');

const formatOptionalAmount = (value: number | null) =>
  value === null ? '' : formatPlainAmount(value);

function formatRefundDay({ history }: ReceiptRow): string {
  const refund = history.find(({ to }) => to === 'refunded');
  return refund ? toDay(new Date(refund.at)) : '';
}

const receiptColumn = (name: string, fromReceipt: (receipt: ReceiptRow) => string): Column => ({
  name: `receipt_${name}`,
  fromReceipt,
});
const lineColumn = (name: string, fromLine: (line: Line, index: number) => string): Column => ({
  name: `line_${name}`,
  fromLine,
});

// Users' formulas name these by their place, so a new column goes at the end.
const COLUMNS = [
  receiptColumn('number', (it) => formatText(it.number)),
  receiptColumn('status', (it) => upperFirst(it.status)),
  receiptColumn('issue_date', (it) => it.issueDate),
  receiptColumn('currency', (it) => it.currency),
  receiptColumn('payment_method', (it) => formatText(it.paymentMethod)),
  receiptColumn('customer_name', (it) => formatText(it.customerSnapshot.name)),
  receiptColumn('customer_email', (it) => formatText(it.customerSnapshot.email)),
  receiptColumn('customer_phone', (it) => formatText(it.customerSnapshot.phone)),
  receiptColumn('customer_address', (it) => formatText(it.customerSnapshot.address)),
  receiptColumn('subtotal', (it) => formatPlainAmount(it.subtotal)),
  receiptColumn('discount_type', (it) => it.discountType),
  receiptColumn('discount_value', (it) => formatPlainAmount(it.discountValue)),
  receiptColumn('discount_amount', (it) => formatPlainAmount(it.discountAmt)),
  receiptColumn('tax_rate_percent', formatRate),
  receiptColumn('tax_amount', (it) => formatPlainAmount(it.taxAmt)),
  receiptColumn('total', (it) => formatPlainAmount(it.total)),
  receiptColumn('notes', (it) => formatText(it.notes)),
  lineColumn('position', (_, index) => String(index + 1)),
  lineColumn('description', (it) => formatText(it.description)),
  lineColumn('quantity', (it) => formatPlainQuantity(it.quantityMilli)),
  lineColumn('unit_price', (it) => formatPlainAmount(it.unitPrice)),
  lineColumn('total', (it) => formatPlainAmount(it.lineTotal)),
  receiptColumn('tax_included', (it) => String(it.taxIncluded)),
  receiptColumn('tax_name', (it) => formatText(it.taxName)),
  lineColumn('untaxed', (it) => String(it.untaxed)),
  receiptColumn('taxed_amount', (it) => formatPlainAmount(it.taxBase)),
  receiptColumn('payment_reference', (it) => formatText(it.paymentReference)),
  receiptColumn('cash_received', (it) => formatOptionalAmount(it.cashReceived)),
  receiptColumn('change', (it) => formatOptionalAmount(it.change)),
  receiptColumn('refund_date', formatRefundDay),
];

const COLUMNS_BY_ROWS: Record<CsvRows, Column[]> = {
  items: COLUMNS,
  receipts: COLUMNS.filter((column) => 'fromReceipt' in column),
};

/** The byte-order mark makes Excel read the file as UTF-8. */
export const formatCsvHeader = (rows: CsvRows): string =>
  `\ufeff${COLUMNS_BY_ROWS[rows].map(({ name }) => name).join()}\r\n`;

/** `draftTaxName` is the name in Settings. Any other receipt keeps the one that it was printed with. */
export function formatCsvRows(
  receipt: ReceiptWithHistory,
  rows: CsvRows,
  draftTaxName: string,
): string {
  const columns = COLUMNS_BY_ROWS[rows];
  const { taxBase, change } = computeTotals(receipt.lines, receipt);
  const taxName = receipt.printSnapshot?.taxName ?? draftTaxName;
  const row = { ...receipt, taxBase, change, taxName };
  const shared = columns.map((column) => ('fromReceipt' in column ? column.fromReceipt(row) : ''));
  if (rows === 'receipts' || receipt.lines.length === 0) return `${shared.join()}\r\n`;

  const formatLine = (line: Line, index: number) =>
    columns.map((column, at) => ('fromLine' in column ? column.fromLine(line, index) : shared[at]));
  return receipt.lines.map((line, index) => `${formatLine(line, index).join()}\r\n`).join('');
}
