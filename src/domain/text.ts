import deburr from 'lodash/deburr';

/* eslint-disable no-control-regex -- these find control characters in order to remove them */
const UNUSUAL = /[\0-\x08\v-\x1f\x7f-\x9f\u2028\u2029\ud800-\udfff]/;
const LINE_BREAK = /\r\n?|[\v\f\x85\u2028\u2029]/g;
const CONTROL = /[\0-\x08\x0e-\x1f\x7f-\x9f]/g;
/* eslint-enable no-control-regex */

/** One kind of line break, and nothing that SQLite on iOS would cut or that UTF-8 can't hold. */
export function cleanText(text: string): string {
  if (!UNUSUAL.test(text)) return text;
  return text
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL, '')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (units) =>
      units.length === 2 ? units : '\ufffd',
    );
}

/** Counts code points, so that an emoji is not two characters. */
export const fitsLength = (text: string, max: number): boolean =>
  text.length <= max || (text.length <= 2 * max && [...text].length <= max);

const OPTIONAL_VOWELS = /[\u0591-\u05bd\u05bf-\u05c7\u064b-\u0652]/g;

/** The form in which text is searched: blind to case, accents, curly quotes and spacing. */
export function toSearchKey(text: string): string {
  const plain = /^[ -~]*$/.test(text)
    ? text
    : deburr(text.normalize('NFKD').toLowerCase())
        .replace(OPTIONAL_VOWELS, '')
        .replace(/ς/g, 'σ')
        .replace(/[‘’]/g, "'")
        .replace(/[“”]/g, '"');
  return plain.toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Two customers, items or other names are the same if their keys are. Accents count here. */
export const toIdentityKey = (text: string): string =>
  text.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();

export const isSameName = (a: string, b: string): boolean => toIdentityKey(a) === toIdentityKey(b);

const isDigit = (code: number) => /\p{Nd}/u.test(String.fromCodePoint(code));

/** Turns any script's decimal digits into 0 to 9. Unicode keeps each script's ten in a row. */
export const toAsciiDigits = (text: string): string =>
  text.replace(/(?![0-9])\p{Nd}/gu, (digit) => {
    const code = digit.codePointAt(0) ?? 0;
    let zero = code;
    while (isDigit(zero - 1)) zero--;
    return String((code - zero) % 10);
  });

/** The form in which a phone number is searched and compared: its digits alone. */
export const toPhoneKey = (phone: string): string => toAsciiDigits(phone).replace(/\D/g, '');

/** Whether `name` reads as a correction of `original`: most of it is still there, at its start and end. */
export function isCorrection(original: string, name: string): boolean {
  const [a, b] = [toIdentityKey(original), toIdentityKey(name)];
  const shorter = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < shorter && a[start] === b[start]) start++;
  while (start + end < shorter && a.at(-1 - end) === b.at(-1 - end)) end++;
  return start + end >= 0.7 * a.length;
}
