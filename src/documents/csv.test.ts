import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { customer, line, receipt, SALE } from '../../test/support/receipts';
import { formatCsvHeader, formatCsvRows } from './csv';
import { createFileName } from './fileName';

const formatCsv = (receipts, rows = 'items') =>
  formatCsvHeader(rows) +
  receipts.map((it) => formatCsvRows({ history: [], ...it }, rows, 'GST')).join('');
const parseCsv = (text) => parse(text, { bom: true, columns: true });
const parseRows = (...receipts) => parseCsv(formatCsv(receipts));

test('each line is a row, with the receipt’s fields beside it', () => {
  const expected = {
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
    receipt_tax_included: 'false',
    receipt_tax_name: 'GST',
    line_untaxed: 'false',
    receipt_taxed_amount: '22.95',
    receipt_payment_reference: '',
    receipt_cash_received: '',
    receipt_change: '',
    receipt_refund_date: '',
  };
  // The order of the columns counts too.
  expect(Object.entries(parseRows(receipt(SALE))[1])).toEqual(Object.entries(expected));
});

test('a fine rate, an untaxed line and a reference are written as they are', () => {
  const plumber = receipt({
    lines: [line('Parts', 96_350), { ...line('Labour', 9000, 5000), untaxed: true }],
    taxRateBp: 887,
    taxRateExtra: 50,
    paymentReference: '1042',
  });
  expect(parseRows({ ...plumber, printSnapshot: { taxName: 'Sales tax' } })).toMatchObject([
    { receipt_tax_rate_percent: '8.875', receipt_tax_amount: '85.51', line_untaxed: 'false' },
    {
      receipt_tax_name: 'Sales tax',
      receipt_taxed_amount: '963.50',
      receipt_total: '1499.01',
      receipt_payment_reference: '1042',
      line_untaxed: 'true',
    },
  ]);
  expect(parseRows(receipt({ taxRateBp: 0, taxRateExtra: 1 }))[0].receipt_tax_rate_percent).toBe(
    '0.0001',
  );
});

test('one row for a receipt has tax in the price, the change and the local day of a refund', () => {
  const stall = receipt({
    status: 'refunded',
    lines: [line('Jam', 1200), line('Bun', 500, 3000)],
    taxRateBp: 2000,
    taxIncluded: true,
    cashReceived: 3000,
  });
  const history = [{ to: 'refunded', at: new Date(2027, 0, 31, 23, 30).toISOString() }];
  const [row, ...more] = parseCsv(formatCsv([{ ...stall, history }], 'receipts'));
  expect(row).toMatchObject({
    receipt_total: '27.00',
    receipt_tax_amount: '4.50',
    receipt_tax_included: 'true',
    receipt_cash_received: '30.00',
    receipt_change: '3.00',
    receipt_refund_date: '2027-01-31',
  });
  expect([more, Object.keys(row).filter((name) => name.startsWith('line'))]).toEqual([[], []]);
  expect(parseRows({ ...stall, history })[1].receipt_refund_date).toBe('2027-01-31');
});

test.each([
  ['0912345678', true],
  ['000123', true],
  ['12345678901234567890', true],
  ['1234567890123456', true],
  ['2027.010', true],
  ['12E3', true],
  ['123456789012345', false],
  ['0', false],
  ['1042', false],
  ['06 12 34 56 78', false],
  ['R-0001', false],
])('the text %s is guarded from losing digits: %s', (text, isGuarded) => {
  const customerSnapshot = customer('', { phone: text });
  const [row] = parseRows(receipt({ number: text, customerSnapshot, paymentReference: text }));
  const cells = [row.receipt_number, row.receipt_customer_phone, row.receipt_payment_reference];
  expect(cells).toEqual(Array(3).fill(isGuarded ? `'${text}` : text));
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
