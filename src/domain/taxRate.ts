/** A tax rate as one integer, in ten-thousandths of a percent: 8.875% is 88,750. */
export type TaxRate = number;

export const FULL_TAX_RATE: TaxRate = 1_000_000;

/** A rate is stored as its hundredths of a percent, and the two digits that follow them. */
const joinTaxRate = (bp: number, extra: number): TaxRate => bp * 100 + extra;

export function splitTaxRate(rate: TaxRate): [bp: number, extra: number] {
  const extra = rate % 100;
  return [(rate - extra) / 100, extra];
}

export const getTaxRate = (receipt: { taxRateBp: number; taxRateExtra: number }): TaxRate =>
  joinTaxRate(receipt.taxRateBp, receipt.taxRateExtra);

export const getDefaultTaxRate = (settings: {
  defaultTaxBp: number;
  defaultTaxExtra: number;
}): TaxRate => joinTaxRate(settings.defaultTaxBp, settings.defaultTaxExtra);
