import { isCurrencySign } from './currency';
import {
  formatPlainAmount,
  formatTrimmed,
  MAX_QUANTITY_MILLI,
  MAX_TOTAL,
  MAX_UNIT_PRICE,
} from './money';
import { FULL_TAX_RATE } from './taxRate';
import { toAsciiDigits } from './text';
import { encodeIssue } from './validation';

export type DecimalMark = '.' | ',';

const KINDS = {
  amount: { unit: 'money', decimals: 2, max: MAX_UNIT_PRICE },
  /** A fixed discount, cash received, or a bound of the amount filter. */
  total: { unit: 'money', decimals: 2, max: MAX_TOTAL },
  quantity: { unit: 'count', decimals: 3, max: MAX_QUANTITY_MILLI },
  /** A discount above 100% is capped later, so it is not refused here. */
  percent: { unit: 'percent', decimals: 2, max: MAX_TOTAL },
  tax: { unit: 'percent', decimals: 4, max: FULL_TAX_RATE },
} as const;

const TOO_MANY_DECIMALS = { 2: 'twoDecimals', 3: 'threeDecimals', 4: 'fourDecimals' } as const;

export type NumberKind = keyof typeof KINDS;
type Unit = (typeof KINDS)[NumberKind]['unit'];

/** An empty field has the value null. */
export type ParsedNumber = { value: number | null } | { issue: string };

const GROUPED = /^[1-9]\d{0,2}(\D)\d{3}(?:\1\d{3})*$|^[1-9]\d?(\D)(?:\d{2}\2)+\d{3}$/;
// The point of "Rs.50" and "kr. 50" belongs to the sign, but that of "$.50" to the number.
const SIGN_BEFORE = /^(?:(?:rs|kr|fr|nu|[bs]\/)\.|[^\d.,\s(-]+(?:\.[^\d.,\s]+)?)/iu;
const SIGN_AFTER = /[^\d.,'\s)-]+(?:\.[^\d.,\s]+)?\.?$/u;

function toAscii(text: string, mark: DecimalMark): string {
  if (/^[\d.,]*$/.test(text)) return text;
  return toAsciiDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/٫/g, mark)
    .replace(/[．。]/g, '.')
    .replace(/[，،]/g, ',')
    .replace(/[٪％]/g, '%')
    .replace(/[−–－]/g, '-')
    .replace(/[’٬]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Takes one currency or percent sign off either end. */
function splitUnit(text: string): { body: string; unit: Unit | null } {
  const before = SIGN_BEFORE.exec(text)?.[0];
  const sign = before ?? SIGN_AFTER.exec(text)?.[0];
  if (!sign) return { body: text, unit: null };
  const body = (before ? text.slice(sign.length) : text.slice(0, -sign.length)).trim();
  if (sign === '%') return { body, unit: 'percent' };
  // Letters alone are a word, such as "TBD" or "all", and not a currency.
  const isMoney =
    isCurrencySign(sign, before ? 'before' : 'after') && (body !== '' || /\p{Sc}/u.test(sign));
  return isMoney ? { body, unit: 'money' } : { body: text, unit: null };
}

/** The unit that the text itself names, as "$5" and "5%" do. */
export const findTypedUnit = (text: string): Unit | null => splitUnit(toAscii(text, '.')).unit;

function stripUnit(text: string, wanted: Unit): { body: string } | { issue: string } {
  const { body: bare, unit } = splitUnit(text);
  if (unit && unit !== wanted) {
    const code = (
      { money: 'percentInAmount', percent: 'amountInPercent', count: 'notNumber' } as const
    )[wanted];
    return { issue: encodeIssue(code) };
  }
  const body = bare.replace(/(\d[.,])-$/, '$1');
  if (/^-|^\(.*\)$/.test(body)) return { issue: encodeIssue('negative') };
  return /^[\d.,' ]*$/.test(body) ? { body } : { issue: encodeIssue('notNumber') };
}

/** Where the decimal mark is, or the text's length if it has none. */
function findDecimalMark(body: string): number {
  const last = Math.max(body.lastIndexOf('.'), body.lastIndexOf(','));
  if (last < 0) return body.length;
  const repeated = body.indexOf(body.charAt(last)) !== last;
  // A mark at the very end is half-typed text, whichever kind it turns out to be.
  return repeated && last < body.length - 1 ? body.length : last;
}

/** What the one mark is in text such as "1,250", where exactly three digits follow it. */
function classifyMark(body: string, kind: NumberKind, mark: DecimalMark) {
  const { unit, decimals, max } = KINDS[kind];
  if (unit === 'percent' || !/^[1-9]\d*[.,]\d{3}$/.test(body)) return 'decimal';
  const isForeign = !body.includes(mark);
  if (unit === 'money' && isForeign && GROUPED.test(body)) return 'grouping';
  const fitsAsWhole = Number(body.replace(/\D/, '') + '0'.repeat(decimals)) <= max;
  const isInDoubt = unit === 'count' ? isForeign : body.endsWith('0');
  return fitsAsWhole && isInDoubt ? 'ambiguous' : 'decimal';
}

/** Parses a number as people type it, into an integer of its kind's smallest step. */
export function parseNumber(text: string, kind: NumberKind, mark: DecimalMark): ParsedNumber {
  const { unit, decimals, max } = KINDS[kind];
  const stripped = stripUnit(toAscii(text, mark), unit);
  if ('issue' in stripped) return stripped;
  const { body } = stripped;
  if (/^[.,]?$/.test(body)) return { value: null };

  const markIs = classifyMark(body, kind, mark);
  if (markIs === 'ambiguous') {
    const digits = body.replace(/\D/, '');
    const asDecimal =
      unit === 'money'
        ? formatPlainAmount(Number(digits.slice(0, -1)), mark)
        : formatTrimmed(Number(digits), 3, mark);
    return { issue: encodeIssue('ambiguous', digits, asDecimal) };
  }

  const position = markIs === 'grouping' ? body.length : findDecimalMark(body);
  const whole = body.slice(0, position);
  const fraction = body.slice(position + 1).replace(/0+$/, '');
  const wellFormed = /^\d*$/.test(whole) || (unit !== 'percent' && GROUPED.test(whole));
  if (!wellFormed || /\D/.test(fraction)) return { issue: encodeIssue('badGrouping') };
  if (fraction.length > decimals) return { issue: encodeIssue(TOO_MANY_DECIMALS[decimals]) };

  // Digits only, so this is exact up to 2^53, and anything above that is past every limit.
  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
  if (value > max) return { issue: encodeIssue('tooLarge', formatTrimmed(max, decimals, mark)) };
  return value === 0 && unit === 'count' ? { issue: encodeIssue('zero') } : { value };
}

/** Parses a counter such as the next receipt number. */
export function parseWholeNumber(text: string): number | null {
  const body = toAscii(text, '.');
  return /^\d+$/.test(body) || GROUPED.test(body) ? Number(body.replace(/\D/g, '')) : null;
}
