import { getCurrencyLabel } from '../domain/currency';
import { MONTHS, padTwoDigits, splitDay, toDay, type Day } from '../domain/day';
import {
  formatPlainPercent,
  formatPlainQuantity,
  formatPlainTaxRate,
  splitDecimal,
  type Hundredths,
} from '../domain/money';
import type { DecimalMark } from '../domain/parseNumber';
import type { RegionFormat } from '../domain/records';
import type { TaxRate } from '../domain/taxRate';
import { isolateText } from './bidi';

export interface Formats {
  region: RegionFormat;
  mark: DecimalMark;
  /** A sum of many receipts can be past 2^53, and is then a BigInt. */
  amount(value: Hundredths | bigint): string;
  /** As English writes it, with the symbol or code in front. */
  money(value: Hundredths | bigint, currency: string, defaultCurrency: string): string;
  /** Never grouped, because 1,250 could then be read two ways. */
  quantity(milli: number): string;
  percent(hundredthsOfPercent: number): string;
  taxRate(rate: TaxRate): string;
  day(day: Day): string;
  dateTime(timestamp: string): string;
}

/** A sign touches its figure, and letters stand apart from it. */
export const toMoneyPrefix = (label: string): string =>
  isolateText(label) + (/(^|\p{Sc})$/u.test(label) ? '' : ' ');

// Intl is not used: it takes floats, and Hermes lacks NumberFormat.formatToParts on iOS.
export function createFormats(region: RegionFormat): Formats {
  const { decimalMark: mark, groupSeparator } = region;
  const groups = region.indianGrouping ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;

  const amount = (value: Hundredths | bigint) => {
    const [whole, fraction] = splitDecimal(value, 2);
    return whole.replace(groups, groupSeparator) + mark + fraction;
  };
  const day = (value: Day) => {
    const [year, monthIndex, date] = splitDay(value);
    const month = MONTHS[monthIndex]?.slice(0, 3);
    return region.monthFirst ? `${month} ${date}, ${year}` : `${date} ${month} ${year}`;
  };

  return {
    region,
    mark,
    amount,
    day,
    money: (value, currency, defaultCurrency) =>
      toMoneyPrefix(getCurrencyLabel(currency, defaultCurrency)) + amount(value),
    quantity: (milli) => formatPlainQuantity(milli, mark),
    percent: (value) => `${formatPlainPercent(value, mark)}%`,
    taxRate: (rate) => `${formatPlainTaxRate(rate, mark)}%`,
    dateTime(timestamp) {
      const at = new Date(timestamp);
      return `${day(toDay(at))}, ${padTwoDigits(at.getHours())}:${padTwoDigits(at.getMinutes())}`;
    },
  };
}
