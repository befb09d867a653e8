import fc from 'fast-check';
import { expect, test } from 'vitest';
import taxCases from '../../test/cases/tax.json';
import cases from '../../test/cases/totals.json';
import { formatPlainAmount, MAX_QUANTITY_MILLI, MAX_SUBTOTAL, MAX_UNIT_PRICE } from './money';
import { parseNumber } from './parseNumber';
import { splitTaxRate } from './taxRate';
import { computeTotals } from './totals';

const read = (text, kind) => parseNumber(text, kind, '.').value;

const CHOICES_OFF = { taxRateExtra: 0, taxIncluded: false, cashReceived: null };

test.each([...cases, ...taxCases])('$what', ({ lines, discount, taxRate, included, expected }) => {
  const [taxRateBp, taxRateExtra] = splitTaxRate(read(taxRate, 'tax'));
  const { totals } = computeTotals(
    lines.map(({ qty, price, untaxed }) => ({
      untaxed,
      quantityMilli: read(qty, 'quantity'),
      unitPrice: read(price, 'amount'),
    })),
    {
      discountType: discount.type,
      discountValue: read(discount.value, discount.type === 'fixed' ? 'total' : 'percent'),
      taxRateBp,
      taxRateExtra,
      taxIncluded: included,
      cashReceived: null,
    },
  );
  expect({
    subtotal: formatPlainAmount(totals.subtotal),
    discount: formatPlainAmount(totals.discountAmt),
    tax: formatPlainAmount(totals.taxAmt),
    total: formatPlainAmount(totals.total),
  }).toEqual(expected);
});

/** Rounds as on paper: drop the last digits, and look at the first that was dropped. */
function dropDigits(product, count) {
  const digits = String(product).padStart(count + 1, '0');
  return BigInt(digits.slice(0, -count)) + (digits.at(-count) >= '5' ? 1n : 0n);
}

// Spread over every order of magnitude, and not only over the largest.
const upTo = (min, max) =>
  fc
    .integer({ min: 1, max: String(max).length })
    .chain((digits) => fc.integer({ min, max: Math.min(max, 10 ** digits) }));

test('with no added choice, totals are those of the specification, over the whole allowed range', () => {
  const lines = fc.array(
    fc.record({ quantityMilli: upTo(1, MAX_QUANTITY_MILLI), unitPrice: upTo(0, MAX_UNIT_PRICE) }),
    { maxLength: 20 },
  );
  const terms = fc.record({
    discountType: fc.constantFrom('none', 'fixed', 'percent'),
    discountValue: upTo(0, MAX_SUBTOTAL),
    taxRateBp: upTo(0, 10_000),
  });
  fc.assert(
    fc.property(lines, terms, (given, { discountType, discountValue, taxRateBp }) => {
      const each = given.map((it) =>
        dropDigits(BigInt(it.quantityMilli) * BigInt(it.unitPrice), 3),
      );
      const subtotal = each.reduce((sum, value) => sum + value, 0n);
      const { totals, lineTotals } = computeTotals(given, {
        ...CHOICES_OFF,
        discountType,
        discountValue,
        taxRateBp,
      });
      if (subtotal > MAX_SUBTOTAL) return void expect(lineTotals).toContain(null);

      const discount = {
        none: 0n,
        fixed: discountValue > subtotal ? subtotal : BigInt(discountValue),
        percent: dropDigits(subtotal * BigInt(Math.min(discountValue, 10_000)), 4),
      }[discountType];
      const tax = dropDigits((subtotal - discount) * BigInt(taxRateBp), 4);
      expect(lineTotals.map(BigInt)).toEqual(each);
      expect(Object.values(totals).map(BigInt)).toEqual([
        subtotal,
        discount,
        tax,
        subtotal - discount + tax,
      ]);
    }),
    { numRuns: 5000 },
  );
});

test('the largest subtotal with 100% tax is exact, and a hundredth more is not counted', () => {
  const lines = [
    { quantityMilli: 100_000_000, unitPrice: MAX_UNIT_PRICE },
    { quantityMilli: 1000, unitPrice: 99_999 },
    { quantityMilli: 1000, unitPrice: 1 },
  ];
  const pricing = computeTotals(lines, {
    ...CHOICES_OFF,
    discountType: 'none',
    discountValue: 0,
    taxRateBp: 10_000,
  });
  expect(pricing.lineTotals[2]).toBeNull();
  expect(formatPlainAmount(pricing.totals.total)).toBe('19999999999999.98');
});

/** Rounds a fraction half up by long division, which shares no formula with the app's. */
const divide = (top, bottom) => top / bottom + (2n * (top % bottom) >= bottom ? 1n : 0n);

test('with any choices, totals agree with long division, over the whole allowed range', () => {
  const line = fc.record({
    quantityMilli: upTo(1, MAX_QUANTITY_MILLI),
    unitPrice: upTo(0, MAX_UNIT_PRICE),
    untaxed: fc.boolean(),
  });
  const terms = fc.record({
    discountType: fc.constantFrom('fixed', 'percent'),
    discountValue: upTo(0, MAX_SUBTOTAL),
    rate: upTo(0, 1_000_000),
    taxIncluded: fc.boolean(),
    cashReceived: upTo(0, 2 * MAX_SUBTOTAL),
  });
  const addUp = (lines) =>
    lines.reduce(
      (sum, it) => sum + divide(BigInt(it.quantityMilli) * BigInt(it.unitPrice), 1000n),
      0n,
    );

  fc.assert(
    fc.property(fc.array(line, { maxLength: 12 }), terms, (lines, { rate, ...given }) => {
      const subtotal = addUp(lines);
      fc.pre(subtotal <= MAX_SUBTOTAL);
      const value = BigInt(given.discountValue);
      const asked = given.discountType === 'fixed' ? value : divide(subtotal * value, 10_000n);
      const discount = asked > subtotal ? subtotal : asked;
      const taxed = addUp(lines.filter((it) => !it.untaxed));
      const base = subtotal ? taxed - divide(discount * taxed, subtotal) : 0n;
      const tax = divide(base * BigInt(rate), 1_000_000n + (given.taxIncluded ? BigInt(rate) : 0n));
      const total = subtotal - discount + (given.taxIncluded ? 0n : tax);

      const pair = { taxRateBp: Math.floor(rate / 100), taxRateExtra: rate % 100 };
      const { totals, taxBase, change } = computeTotals(lines, { ...given, ...pair });
      expect([...Object.values(totals), taxBase, change].map(BigInt)).toEqual([
        subtotal,
        discount,
        tax,
        total,
        base,
        BigInt(given.cashReceived) - total,
      ]);
    }),
    { numRuns: 5000 },
  );
});
