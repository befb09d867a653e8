import type { Hundredths } from '../domain/money';
import { getTaxRate } from '../domain/taxRate';
import { capDiscountValue, type PricedLine, type PricingTerms } from '../domain/totals';
import { t } from '.';
import type { Formats } from './formats';

// These run after every key in the editor, so the words are looked up once.
const [DISCOUNT, TAX, INCLUDES, ON] = [
  t('totals.discount'),
  t('totals.tax'),
  t('totals.includes'),
  t('totals.on'),
];

export function getDiscountLabel(terms: PricingTerms, formats: Formats): string {
  const percent = terms.discountType === 'percent' ? capDiscountValue(terms) : 0;
  return percent ? `${DISCOUNT} (${formats.percent(percent)})` : DISCOUNT;
}

export const getShortTaxLabel = ({ taxIncluded }: PricingTerms, taxName: string): string =>
  taxIncluded ? `${INCLUDES} ${taxName || TAX.toLowerCase()}` : taxName || TAX;

/** Such as "Tax", "Includes VAT (20%)" or "Sales tax (8.875%) on 963.50". */
export function getTaxLabel(
  receipt: PricingTerms & { lines: readonly PricedLine[] },
  taxBase: Hundredths,
  taxName: string,
  formats: Formats,
): string {
  const rate = getTaxRate(receipt);
  if (rate === 0) return taxName || TAX;
  const name = getShortTaxLabel(receipt, taxName);
  const base = receipt.lines.some((line) => line.untaxed)
    ? ` ${ON} ${formats.amount(taxBase)}`
    : '';
  return `${name} (${formats.taxRate(rate)})${base}`;
}
