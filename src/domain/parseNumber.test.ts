import fc from 'fast-check';
import { expect, test } from 'vitest';
import cases from '../../test/cases/number-input.json';
import { translateIssue } from '../i18n';
import { createFormats } from '../i18n/formats';
import { getRegionDefaults } from '../i18n/region';
import { formatPlainAmount, formatPlainTaxRate, MAX_QUANTITY_MILLI, MAX_TOTAL } from './money';
import { parseNumber, parseWholeNumber } from './parseNumber';

function formatsFor(locale) {
  const parts = new Intl.NumberFormat(locale).formatToParts(1234567.5);
  const part = (type) => parts.find((it) => it.type === type).value;
  const { format } = getRegionDefaults({
    regionCode: locale.slice(-2),
    decimalSeparator: part('decimal'),
    digitGroupingSeparator: part('group'),
    currencyCode: null,
  });
  return createFormats(format);
}

const MORE = [
  ['amount', '１２．５０', 1250],
  ['amount', '۱۲٫۵', 1250],
  ['amount', '١٬٢٣٤٫٥٠', 123450],
  ['amount', 'USD 5', 500],
  ['amount', 'R$ 5,50', 550],
  ['amount', '5,-', 500],
  ['amount', 'Rs.50', 5000],
  ['amount', '$.50', 50],
  ['amount', 'US$5', 500],
  ['amount', 'R50', 5000],
  ['amount', '45 kr.', 4500],
  ['amount', '12,50 zł', 1250],
  ['amount', '500円', 50000],
  ['amount', '12.50eur', 1250],
  ['amount', '๔๕', 4500],
  ['amount', '0.250', 25],
  ['amount', '99999999.990', 9999999999],
  ['amount', '1.5K', 'not a number'],
  ['amount', '5K$', 'not a number'],
  ['amount', '$5M', 'not a number'],
  ['amount', 'all', 'not a number'],
  ['amount', '$-5', 'negative'],
  ['amount', '\u200f5.50\u00a0', 550],
  ['amount', '1,234,', 123400],
  ['amount', '007', 700],
  ['amount', '2.5000', 250],
  ['amount', '.', null],
  ['amount', '$', null],
  ['amount', '50¢', 'not a number'],
  ['amount', '5²', 'not a number'],
  ['amount', 'TBD', 'not a number'],
  ['amount', '12 34', 'not a number'],
  ['amount', '1,23,4.00', 'not a number'],
  ['amount', '5..', 'not a number'],
  ['amount', '-$5', 'negative'],
  ['amount', '(5.00)', 'negative'],
  ['amount', '9'.repeat(400), 'too large'],
  ['total', '10%', 'no % sign'],
  ['percent', '$10', 'no currency'],
  ['percent', '1 000', 'not a number'],
  ['quantity', '$2', 'not a number'],
].map(([field, text, result]) => ({
  field,
  text,
  locale: 'en-US',
  ...(typeof result === 'string' ? { error: result } : { value: result }),
}));

test.each([...cases, ...MORE])('$field $text in $locale', ({ field, text, locale, ...right }) => {
  const read = parseNumber(text, field, formatsFor(locale).mark);
  if (right.rate) expect(formatPlainTaxRate(read.value)).toBe(right.rate);
  else if (!right.error) expect(read).toEqual({ value: right.value });
  else expect(translateIssue(read.issue).toLowerCase().replace('’', "'")).toContain(right.error);
});

test('an ambiguous quantity offers both readings, and neither is ambiguous again', () => {
  expect(parseNumber('1,250', 'quantity', '.')).toEqual({ issue: 'ambiguous|1250|1.25' });
  expect(parseNumber('1.255', 'quantity', ',')).toEqual({ issue: 'ambiguous|1255|1,255' });
  expect(parseNumber('1,255', 'quantity', ',')).toEqual({ value: 1255 });
});

test.each([
  ['en-US', '1,234,567.89'],
  ['de-DE', '1.234.567,89'],
  ['fr-FR', '1\u00a0234\u00a0567,89'],
  ['de-CH', expect.stringMatching(/^1['’]234['’]567\.89$/)],
  ['en-IN', '12,34,567.89'],
  ['ar-EG', '1,234,567.89'],
])('in %s, what is shown reads back as the same integer', (locale, sample) => {
  const { amount, quantity, taxRate, mark } = formatsFor(locale);
  expect(amount(123456789)).toEqual(sample);
  const numbers = [MAX_TOTAL, MAX_QUANTITY_MILLI, 1_000_000].map((max) =>
    fc.integer({ min: 1, max }),
  );
  fc.assert(
    fc.property(...numbers, (money, milli, rate) => {
      expect(parseNumber(amount(money), 'total', mark)).toEqual({ value: money });
      expect(parseNumber(formatPlainAmount(money, mark), 'total', mark)).toEqual({ value: money });
      expect(parseNumber(quantity(milli), 'quantity', mark)).toEqual({ value: milli });
      expect(parseNumber(taxRate(rate), 'tax', mark)).toEqual({ value: rate });
    }),
    { numRuns: 500 },
  );
});

test('an ambiguous amount offers both readings, and neither is ambiguous again', () => {
  expect(parseNumber('25.000', 'amount', '.')).toEqual({ issue: 'ambiguous|25000|25.00' });
  expect(parseNumber('1500,000', 'amount', ',')).toEqual({ issue: 'ambiguous|1500000|1500,00' });
  expect(parseNumber('1500,00', 'amount', ',')).toEqual({ value: 150_000 });
});

test('a counter is digits, grouped or not', () => {
  expect(['7', ' 1,000 ', '٧', '1.5', '', '-1'].map(parseWholeNumber)).toEqual([
    7,
    1000,
    7,
    null,
    null,
    null,
  ]);
});
