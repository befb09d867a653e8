import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { customer, line, receipt, SALE } from '../../test/support/receipts';
import { formatCsv } from './csv';
import { createFileName } from './fileName';

const parseRows = (...receipts) => parse(formatCsv(receipts), { bom: true, columns: true });

test('each line is a row, with the receipt’s fields beside it', () => {
  expect(parseRows(receipt(SALE))[1]).toEqual({
    receipt_number: 'R-0001',
    receipt_status: 'Issued',
    receipt_issue_date: '2027-01-06',
    receipt_currency: 'USD',
    receipt_payment_method: 'Cash',
    receipt_customer_name: '',
    receipt_customer_email: '',
    receipt_customer_phone: '',
    receipt_customer_address: '',
    receipt_subtotal: '25.50',
    receipt_discount_type: 'percent',
    receipt_discount_value: '10.00',
    receipt_discount_amount: '2.55',
    receipt_tax_rate_percent: '8.25',
    receipt_tax_amount: '1.89',
    receipt_total: '24.84',
    receipt_notes: '',
    line_position: '2',
    line_description: 'Sealant',
    line_quantity: '1',
    line_unit_price: '5.50',
    line_total: '5.50',
  });
});

test('the file starts with a byte-order mark, and its rows end in CRLF', () => {
  expect(formatCsv([receipt(SALE)])).toMatch(/^\ufeffreceipt_number,.*\r\n.*\r\n.*\r\n$/);
});

test('an independent parser reads any text back, guarded if it could be a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n",;\' aé€🍵'), minLength: 1 });
  fc.assert(
    fc.property(text, (typed) => {
      const [row] = parseRows(receipt({ customerSnapshot: customer(typed), lines: [line(typed)] }));
      const right = '=+-@\t\r'.includes(typed[0]) ? `'${typed}` : typed;
      expect([row.receipt_customer_name, row.line_description]).toEqual([right, right]);
    }),
    { numRuns: 500, examples: [['Pipe, 6"'], ['two\nlines'], ['Café €'], ['=SUM(A1)']] },
  );
});

test('a Draft with no lines is one row, with empty line cells', () => {
  expect(parseRows(receipt({ status: 'draft' }))).toMatchObject([
    { receipt_status: 'Draft', line_position: '', line_description: '', line_total: '' },
  ]);
});

test.each([
  ['7/2026', 'Receipt-7-2026.pdf'],
  ['../../x', 'Receipt-x.pdf'],
  ['a%2Fb?#:*"<>|\\\u202e', 'Receipt-a-2Fb.pdf'],
  ['領収-7', 'Receipt-領収-7.pdf'],
  ['///', 'Receipt.pdf'],
])('the number %s gives the file %s', (number, name) => {
  expect(createFileName('Receipt', number, 'pdf')).toBe(name);
});
