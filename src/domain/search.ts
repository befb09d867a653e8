import uniq from 'lodash/uniq';
import { parseNumber } from './parseNumber';
import { parseDayPatterns } from './searchDates';
import { toAsciiDigits, toPhoneKey, toSearchKey } from './text';

/** One part of a query. A record must match every term, each in any one of its ways. */
export interface SearchTerm {
  /** Folded text, to be found in the number, the customer's name or an item. */
  text: string;
  /** The text is digits, and doesn't count as part of a longer number. */
  isWholeNumber: boolean;
  /** Words of which one must be in the same name or item as the text, as in "Table 2". */
  beside: string[];
  days: string[];
  totals: number[];
  /** Digits to be found in the customer's phone. */
  phone: string | null;
}

const MAX_WORDS = 20;
/** A date or a phone number is at most this many words. */
const MAX_SPAN = 7;
const MIN_PHONE_DIGITS = 6;
// Leaves out the country code or the leading zero, of which the stored number may have the other.
const LOCAL_PHONE_DIGITS = 9;

const createTerm = (text: string): SearchTerm => ({
  text,
  isWholeNumber: false,
  beside: [],
  days: [],
  totals: [],
  phone: null,
});

function parsePhone(text: string): string | null {
  const digits = toPhoneKey(text);
  const isAmount = /^[\d,.]+[.,]\d\d$/.test(text) && !/^\d\d([.,]\d\d){2,}$/.test(text);
  const isReceiptNumber = text.startsWith('000');
  if (isAmount || isReceiptNumber || digits.length < MIN_PHONE_DIGITS || /[^\d ()./+-]/.test(text))
    return null;
  return digits.replace(/^0+(?=\d{5})/, '').slice(-LOCAL_PHONE_DIGITS);
}

const parseTotals = (text: string): number[] =>
  uniq(
    (['.', ','] as const).flatMap((mark) => {
      // "0002" and "R1234" are receipts' numbers, and not amounts.
      if (/^0\d|^\p{L}+\d+$/u.test(text)) return [];
      const parsed = parseNumber(text, 'total', mark);
      return 'value' in parsed && parsed.value !== null ? [parsed.value] : [];
    }),
  );

/** The longest date or phone number that starts at this word, and how many words it takes. */
function parseSpan(words: string[], start: number): [SearchTerm, number] | null {
  for (let length = Math.min(MAX_SPAN, words.length - start); length > 0; length--) {
    const text = words.slice(start, start + length).join(' ');
    const ascii = toAsciiDigits(text);
    const days = parseDayPatterns(ascii, length === words.length);
    // "12/2026 450" is a month and an amount, and not one phone number.
    const phone =
      days.length || /\/\d+ | \d+\/|[.,]\d\d | \d+[.,]\d\d$/.test(ascii) ? null : parsePhone(ascii);
    if (days.length || phone) {
      return [{ ...createTerm(text), days, phone, totals: parseTotals(text) }, length];
    }
  }
  return null;
}

function parseWord(words: string[], at: number): SearchTerm {
  const text = words[at] ?? '';
  const term = { ...createTerm(text), totals: parseTotals(text) };
  if (words.length === 1 || !/^\d+$/.test(text)) return term;
  if (text.length > 2) return { ...term, isWholeNumber: true };
  // One or two digits occur almost everywhere, so they count only beside the words typed with them.
  const beside = [words[at - 1], words[at + 1]].filter((word): word is string =>
    /\p{L}/u.test(word ?? ''),
  );
  return { ...term, isWholeNumber: true, beside, totals: [] };
}

export function parseSearch(typed: string): SearchTerm[] {
  const query = toSearchKey(typed);
  const words = query.split(' ').filter(Boolean);
  if (words.length > MAX_WORDS) return [createTerm(query)];

  const terms: SearchTerm[] = [];
  for (let at = 0; at < words.length;) {
    const [term, length] = parseSpan(words, at) ?? [parseWord(words, at), 1];
    terms.push(term);
    at += length;
  }
  return terms;
}
