import { FULL_RATE, MAX_SUBTOTAL, scaleHalfUp, toHundredths, type Hundredths } from './money';

export const DISCOUNT_TYPES = ['none', 'fixed', 'percent'] as const;
export type DiscountType = (typeof DISCOUNT_TYPES)[number];

export interface PricedLine {
  quantityMilli: number;
  unitPrice: Hundredths;
}

export interface PricingTerms {
  discountType: DiscountType;
  /** Hundredths of money, or of a percent. */
  discountValue: number;
  taxRateBp: number;
}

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
  const lineTotals = lines.map((line) => {
    const lineTotal = scaleHalfUp(line.quantityMilli, line.unitPrice, 1000);
    if (subtotal + lineTotal > SUBTOTAL_LIMIT) return null;
    subtotal += lineTotal;
    return Number(lineTotal);
  });

  const value = capDiscountValue(terms);
  const asked =
    terms.discountType === 'percent' ? scaleHalfUp(subtotal, value, FULL_RATE) : BigInt(value);
  const discount = asked < subtotal ? asked : subtotal;
  const tax = scaleHalfUp(subtotal - discount, terms.taxRateBp, FULL_RATE);

  return {
    lineTotals,
    totals: {
      subtotal: toHundredths(subtotal),
      discountAmt: toHundredths(discount),
      taxAmt: toHundredths(tax),
      total: toHundredths(subtotal - discount + tax),
    },
  };
}
