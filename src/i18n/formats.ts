import { MONTHS, padTwoDigits, splitDay, toDay, type Day } from '../domain/day';
import {
  formatPlainPercent,
  formatPlainQuantity,
  splitDecimal,
  type Hundredths,
} from '../domain/money';
import type { DecimalMark } from '../domain/parseNumber';
import type { Paper } from '../domain/records';

/** What the device says of its region. */
export interface Region {
  regionCode: string | null;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
  currencyCode: string | null;
}

export interface Formats {
  mark: DecimalMark;
  amount(value: Hundredths): string;
  money(value: Hundredths, currency: string): string;
  /** Never grouped, because 1,250 could then be read two ways. */
  quantity(milli: number): string;
  rate(hundredthsOfPercent: number): string;
  day(day: Day): string;
  dateTime(timestamp: string): string;
}

const isInRegions = (codes: string, { regionCode }: Region) =>
  codes.split(' ').includes(regionCode ?? '');

export const getDefaultPaper = (region: Region): Paper =>
  isInRegions('US CA MX PH CL CO CR GT NI PA PR SV VE BZ', region) ? 'letter' : 'a4';

// Intl is not used: it takes floats, and Hermes lacks the parts of it that would avoid them.
export function createFormats(region: Region): Formats {
  // Digits are always Latin, so the Arabic separators give way to the Latin ones.
  const mark = region.decimalSeparator === ',' ? ',' : '.';
  const given = region.digitGroupingSeparator ?? '';
  const usual = mark === ',' ? '.' : ',';
  const separator = /^\s$/.test(given) ? '\u00a0' : /^['’]$/.test(given) ? given : usual;
  const groups = isInRegions('IN', region) ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  const monthFirst = isInRegions('US CA PH PR', region);

  const amount = (value: Hundredths) => {
    const [whole, fraction] = splitDecimal(value, 2);
    return whole.replace(groups, separator) + mark + fraction;
  };
  const day = (value: Day) => {
    const [year, monthIndex, date] = splitDay(value);
    const month = MONTHS[monthIndex]?.slice(0, 3);
    return monthFirst ? `${month} ${date}, ${year}` : `${date} ${month} ${year}`;
  };

  return {
    mark,
    amount,
    day,
    money: (value, currency) => `${currency} ${amount(value)}`,
    quantity: (milli) => formatPlainQuantity(milli, mark),
    rate: (rate) => `${formatPlainPercent(rate, mark)}%`,
    dateTime(timestamp) {
      const at = new Date(timestamp);
      return `${day(toDay(at))}, ${padTwoDigits(at.getHours())}:${padTwoDigits(at.getMinutes())}`;
    },
  };
}
