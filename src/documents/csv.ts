import upperFirst from 'lodash/upperFirst';
import { formatPlainAmount, formatPlainQuantity, splitDecimal } from '../domain/money';
import type { ReceiptWithLines } from '../domain/receipt';
import { getTaxRate } from '../domain/taxRate';

type Line = ReceiptWithLines['lines'][number];

/** Two decimals, or as many more as the rate has. */
const formatRate = (receipt: ReceiptWithLines) =>
  splitDecimal(getTaxRate(receipt), 4)
    .join('.')
    .replace(/0{1,2}$/, '');

const RECEIPT_COLUMNS: Record<string, (receipt: ReceiptWithLines) => string> = {
  receipt_number: (receipt) => receipt.number,
  receipt_status: (receipt) => upperFirst(receipt.status),
  receipt_issue_date: (receipt) => receipt.issueDate,
  receipt_currency: (receipt) => receipt.currency,
  receipt_payment_method: (receipt) => receipt.paymentMethod,
  receipt_customer_name: (receipt) => receipt.customerSnapshot.name,
  receipt_customer_email: (receipt) => receipt.customerSnapshot.email,
  receipt_customer_phone: (receipt) => receipt.customerSnapshot.phone,
  receipt_customer_address: (receipt) => receipt.customerSnapshot.address,
  receipt_subtotal: (receipt) => formatPlainAmount(receipt.subtotal),
  receipt_discount_type: (receipt) => receipt.discountType,
  receipt_discount_value: (receipt) => formatPlainAmount(receipt.discountValue),
  receipt_discount_amount: (receipt) => formatPlainAmount(receipt.discountAmt),
  receipt_tax_rate_percent: (receipt) => formatRate(receipt),
  receipt_tax_amount: (receipt) => formatPlainAmount(receipt.taxAmt),
  receipt_total: (receipt) => formatPlainAmount(receipt.total),
  receipt_notes: (receipt) => receipt.notes,
};

const LINE_COLUMNS: Record<string, (line: Line, index: number) => string> = {
  line_position: (_, index) => String(index + 1),
  line_description: (line) => line.description,
  line_quantity: (line) => formatPlainQuantity(line.quantityMilli),
  line_unit_price: (line) => formatPlainAmount(line.unitPrice),
  line_total: (line) => formatPlainAmount(line.lineTotal),
};

function formatCell(text: string): string {
  const guarded = /^[=+\-@\t\r]/.test(text) ? `'${text}` : text;
  // Semicolons and tabs are quoted too: some spreadsheets split on them, which could start a formula.
  return /[",;\t\r\n]/.test(guarded) ? `"${guarded.replace(/"/g, '""')}"` : guarded;
}

/** One row for each line. The byte-order mark makes Excel read it as UTF-8. */
export function formatCsv(receipts: readonly ReceiptWithLines[]): string {
  const receiptCells = Object.values(RECEIPT_COLUMNS);
  const lineCells = Object.values(LINE_COLUMNS);
  const rows = [Object.keys({ ...RECEIPT_COLUMNS, ...LINE_COLUMNS }).join()];
  for (const receipt of receipts) {
    const shared = receiptCells.map((read) => formatCell(read(receipt))).join();
    if (receipt.lines.length === 0) rows.push(shared + ','.repeat(lineCells.length));
    receipt.lines.forEach((line, index) => {
      rows.push(`${shared},${lineCells.map((read) => formatCell(read(line, index))).join()}`);
    });
  }
  return `\ufeff${rows.join('\r\n')}\r\n`;
}
