const LEFT_TO_RIGHT_MARK = '\u200e';
const START_ISOLATE = { ltr: '\u2066', rtl: '\u2067' };
const END_ISOLATE = '\u2069';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
const FIRST_LETTER = /[\p{L}\u200f]/u;
const ISOLATED_PARTS = /[\u2066-\u2068].*?\u2069/g;
const ISOLATED_LINE = /^\u200e[\u2066\u2067]/;
// Groups of digits, with what phone and account numbers have between them. A point or a comma
// alone needs no help.
const DIGIT_GROUPS = /\(?\+?\p{Nd}+(?:[\p{Zs}\p{Pd}()./]{1,3}\p{Nd}+)*/gu;
const PLAIN_NUMBER = /^\(?\p{Nd}+(?:\.\p{Nd}+)*$/u;
const ARABIC_DIGITS = /[٠-٩]+/g;

export const hasRightToLeft = (text: string): boolean => RIGHT_TO_LEFT.test(text);

/** After the mark, digits count as Latin letters. Arabic digits need one on each side. */
const markDigitGroups = (run: string) =>
  PLAIN_NUMBER.test(run)
    ? run
    : LEFT_TO_RIGHT_MARK +
      run.replace(ARABIC_DIGITS, `${LEFT_TO_RIGHT_MARK}$&${LEFT_TO_RIGHT_MARK}`);

/** The line, with marks that keep its groups of digits in the typed order. */
export const orderDigits = (line: string): string =>
  hasRightToLeft(line) ? line.replace(DIGIT_GROUPS, markDigitGroups) : line;

/** A line reads as its first letter does. */
export function findDirection(line: string): 'ltr' | 'rtl' {
  const [letter = ''] = FIRST_LETTER.exec(line.replace(ISOLATED_PARTS, '')) ?? [];
  return hasRightToLeft(letter) ? 'rtl' : 'ltr';
}

export const isIsolated = (line: string): boolean => ISOLATED_LINE.test(line);

// The leading mark keeps a text view that takes its direction from the first letter from turning
// round everything else on the line.
const isolateLine = (line: string) =>
  line === '' || isIsolated(line)
    ? line
    : LEFT_TO_RIGHT_MARK + START_ISOLATE[findDirection(line)] + orderDigits(line) + END_ISOLATE;

const isolateLines = (text: string) => text.split('\n').map(isolateLine).join('\n');

/**
 * Gives each line the direction of its first letter, with its digit groups in the typed order, so
 * that it reorders nothing beside it. Text with no Arabic or Hebrew is returned as it is.
 */
export const isolateText = (text: string): string =>
  hasRightToLeft(text) ? isolateLines(text) : text;

/** Joins the fields that have a value, each with its own direction. */
export function joinFields(
  fields: (string | null | undefined | false)[],
  separator = ' · ',
): string {
  const given = fields.flatMap((field) => field || []);
  if (!given.some(hasRightToLeft)) return given.join(separator);
  // With no mark between them, the fields follow the direction of the page that they are on.
  const dropMark = (field: string) => field.replace(/^\u200e/, '');
  return LEFT_TO_RIGHT_MARK + given.map(isolateLines).map(dropMark).join(separator);
}
