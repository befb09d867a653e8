import type { TaxRate } from './taxRate';

/** A whole number of hundredths of a currency unit. */
export type Hundredths = number;

export const MAX_UNIT_PRICE: Hundredths = 9_999_999_999;
export const MAX_SUBTOTAL: Hundredths = 999_999_999_999_999;
/** The largest subtotal with 100% tax, which is still below 2^53. */
export const MAX_TOTAL: Hundredths = 2 * MAX_SUBTOTAL;
export const MAX_QUANTITY_MILLI = 999_999_999;
/** 100% in hundredths of a percent. */
export const FULL_RATE = 10_000;

/** `a × b / divisor`, rounded half up. In BigInt, because the product can pass 2^53. */
export function scaleHalfUp(
  a: number | bigint,
  b: number | bigint,
  divisor: number | bigint,
): bigint {
  const by = BigInt(divisor);
  return (2n * BigInt(a) * BigInt(b) + by) / (2n * by);
}

export function toHundredths(value: bigint): Hundredths {
  if (value < 0n || value > BigInt(MAX_TOTAL)) throw new RangeError(`Out of range: ${value}`);
  return Number(value);
}

/** The digits on each side of the decimal mark: 1205 with 2 decimals gives "12" and "05". */
export function splitDecimal(
  value: number | bigint,
  decimals: number,
): [whole: string, fraction: string] {
  const digits = String(value).padStart(decimals + 1, '0');
  return [digits.slice(0, -decimals), digits.slice(-decimals)];
}

/** Two decimals and no grouping, as in "1234.50". */
export function formatPlainAmount(value: Hundredths, mark = '.'): string {
  return splitDecimal(value, 2).join(mark);
}

/** No grouping, and no zeros at the end of the fraction. */
export function formatTrimmed(value: number, decimals: number, mark: string): string {
  const [whole, fraction] = splitDecimal(value, decimals);
  const kept = fraction.replace(/0+$/, '');
  return kept ? whole + mark + kept : whole;
}

export const formatPlainQuantity = (milli: number, mark = '.') => formatTrimmed(milli, 3, mark);
export const formatPlainPercent = (rate: number, mark = '.') => formatTrimmed(rate, 2, mark);
export const formatPlainTaxRate = (rate: TaxRate, mark = '.') => formatTrimmed(rate, 4, mark);
