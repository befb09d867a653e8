import { FULL_RATE, MAX_QUANTITY_MILLI, MAX_TOTAL, MAX_UNIT_PRICE } from './money';
import { formatPlainAmount, formatPlainQuantity } from './money';
import { encodeIssue } from './validation';

export type DecimalMark = '.' | ',';

const KINDS = {
  amount: { unit: 'money', decimals: 2, max: MAX_UNIT_PRICE },
  /** A fixed discount, or a bound of the amount filter. */
  total: { unit: 'money', decimals: 2, max: MAX_TOTAL },
  quantity: { unit: 'count', decimals: 3, max: MAX_QUANTITY_MILLI },
  /** A discount above 100% is capped later, so it is not refused here. */
  percent: { unit: 'percent', decimals: 2, max: MAX_TOTAL },
  tax: { unit: 'percent', decimals: 2, max: FULL_RATE },
} as const;

export type NumberKind = keyof typeof KINDS;
type Unit = (typeof KINDS)[NumberKind]['unit'];

/** An empty field has the value null. */
export type ParsedNumber = { value: number | null } | { issue: string };

// The cent sign is left out: "50¢" is not fifty.
const CURRENCY = '(?:[A-Z]{0,3}(?!¢)\\p{Sc}|[A-Z]{3})';
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'u');
const PERCENT_AFFIX = /^%|%$/;
const GROUPED = /^[1-9]\d{0,2}(\D)\d{3}(?:\1\d{3})*$|^[1-9]\d?(\D)(?:\d{2}\2)+\d{3}$/;
const ONE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
const ZEROS = [0xff10, 0x6f0, 0x660];

function toAscii(text: string, mark: DecimalMark): string {
  return text
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - (ZEROS.find((zero) => zero <= code) ?? code));
    })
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

/** Where the decimal mark is, or the text's length if it has none. */
function findDecimalMark(body: string): number {
  const last = Math.max(body.lastIndexOf('.'), body.lastIndexOf(','));
  if (last < 0) return body.length;
  const repeated = body.indexOf(body.charAt(last)) !== last;
  // A mark at the very end is half-typed text, whichever kind it turns out to be.
  return repeated && last < body.length - 1 ? body.length : last;
}

function stripUnit(text: string, unit: Unit): { body: string } | { issue: string } {
  if (unit === 'money' && PERCENT_AFFIX.test(text))
    return { issue: encodeIssue('percentInAmount') };
  if (unit === 'percent' && CURRENCY_AFFIX.test(text) && /\d/.test(text)) {
    return { issue: encodeIssue('amountInPercent') };
  }
  // Three letters alone are a word, not a currency code.
  if (/^[A-Z]+$/.test(text)) return { issue: encodeIssue('notNumber') };
  const affix = { money: CURRENCY_AFFIX, percent: PERCENT_AFFIX, count: '' }[unit];
  const body = text
    .replace(affix, '')
    .trim()
    .replace(/(\d[.,])-$/, '$1');
  if (/^-|^\(.*\)$/.test(body)) return { issue: encodeIssue('negative') };
  return /^[\d.,' ]*$/.test(body) ? { body } : { issue: encodeIssue('notNumber') };
}

/** Reads a number as people type it, into an integer of hundredths or thousandths. */
export function parseNumber(text: string, kind: NumberKind, mark: DecimalMark): ParsedNumber {
  const { unit, decimals, max } = KINDS[kind];
  const found = stripUnit(toAscii(text, mark), unit);
  if ('issue' in found) return found;
  const { body } = found;
  if (/^[.,]?$/.test(body)) return { value: null };

  let position = findDecimalMark(body);
  if (unit !== 'percent' && ONE_GROUP.test(body) && !body.includes(mark)) {
    if (unit === 'count') {
      const digits = body.replace(/\D/, '');
      return { issue: encodeIssue('ambiguous', digits, formatPlainQuantity(Number(digits), mark)) };
    }
    position = body.length;
  }

  const whole = body.slice(0, position);
  const fraction = body.slice(position + 1).replace(/0+$/, '');
  const wellFormed = /^\d*$/.test(whole) || (unit !== 'percent' && GROUPED.test(whole));
  if (!wellFormed || /\D/.test(fraction)) return { issue: encodeIssue('badGrouping') };
  if (fraction.length > decimals) {
    return { issue: encodeIssue(decimals === 2 ? 'twoDecimals' : 'threeDecimals') };
  }

  // Digits only, so this is exact up to 2^53, and anything above that is past every limit.
  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
  if (value > max) {
    const limit = decimals === 2 ? formatPlainAmount(max, mark) : formatPlainQuantity(max, mark);
    return { issue: encodeIssue('tooLarge', limit) };
  }
  return value === 0 && unit === 'count' ? { issue: encodeIssue('zero') } : { value };
}

/** Reads a counter such as the next receipt number. */
export function parseWholeNumber(text: string): number | null {
  const body = toAscii(text, '.');
  return /^\d+$/.test(body) || GROUPED.test(body) ? Number(body.replace(/\D/g, '')) : null;
}
