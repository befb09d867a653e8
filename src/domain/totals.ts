import { FULL_RATE, MAX_SUBTOTAL, scaleHalfUp, toHundredths, type Hundredths } from './money';
import { FULL_TAX_RATE, getTaxRate } from './taxRate';

export const DISCOUNT_TYPES = ['none', 'fixed', 'percent'] as const;
export type DiscountType = (typeof DISCOUNT_TYPES)[number];

export interface PricedLine {
  quantityMilli: number;
  unitPrice: Hundredths;
  untaxed: boolean;
}

export interface PricingTerms {
  discountType: DiscountType;
  /** Hundredths of money, or of a percent. */
  discountValue: number;
  taxRateBp: number;
  taxRateExtra: number;
  taxIncluded: boolean;
  cashReceived: Hundredths | null;
}

/** The figures that are stored with a receipt. */
export interface Totals {
  subtotal: Hundredths;
  discountAmt: Hundredths;
  taxAmt: Hundredths;
  total: Hundredths;
}

export interface Pricing {
  totals: Totals;
  /** Null for a line that would take the subtotal past its limit. Such a line is not counted. */
  lineTotals: (Hundredths | null)[];
  /** The amount that the tax is on: the taxed items, less their share of the discount. */
  taxBase: Hundredths;
  /** Null if no cash was entered, and negative if it was too little. */
  change: number | null;
}

const SUBTOTAL_LIMIT = BigInt(MAX_SUBTOTAL);

/** The discount as it is stored and printed. */
export function capDiscountValue({ discountType, discountValue }: PricingTerms): number {
  if (discountType === 'none') return 0;
  return discountType === 'percent' ? Math.min(discountValue, FULL_RATE) : discountValue;
}

/** The only place where a receipt's figures are worked out. */
export function computeTotals(lines: readonly PricedLine[], terms: PricingTerms): Pricing {
  let subtotal = 0n;
  let untaxedSum = 0n;
  const lineTotals = lines.map((line) => {
    const lineTotal = scaleHalfUp(line.quantityMilli, line.unitPrice, 1000);
    if (subtotal + lineTotal > SUBTOTAL_LIMIT) return null;
    subtotal += lineTotal;
    if (line.untaxed) untaxedSum += lineTotal;
    return Number(lineTotal);
  });

  const value = capDiscountValue(terms);
  const asked =
    terms.discountType === 'percent' ? scaleHalfUp(subtotal, value, FULL_RATE) : BigInt(value);
  const discount = asked < subtotal ? asked : subtotal;

  const taxedSum = subtotal - untaxedSum;
  const taxBase = subtotal === 0n ? 0n : taxedSum - scaleHalfUp(discount, taxedSum, subtotal);
  const rate = getTaxRate(terms);
  const tax = scaleHalfUp(taxBase, rate, FULL_TAX_RATE + (terms.taxIncluded ? rate : 0));
  const total = toHundredths(subtotal - discount + (terms.taxIncluded ? 0n : tax));

  return {
    lineTotals,
    taxBase: toHundredths(taxBase),
    change: terms.cashReceived === null ? null : terms.cashReceived - total,
    totals: {
      subtotal: toHundredths(subtotal),
      discountAmt: toHundredths(discount),
      taxAmt: toHundredths(tax),
      total,
    },
  };
}
