const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
// Groups of digits with what phones and account numbers have between them, and any Latin code
// that leads or interrupts them, as in an IBAN.
const DIGIT_GROUPS =
  /(?:\+|\(\+?)?[A-Z]*\p{Nd}+(?:(?:[ \u00a0()./+-]{1,3}|(?=[A-Z]))[A-Z]*\p{Nd}+)*/gu;
const [LEFT_TO_RIGHT_ISOLATE, FIRST_STRONG_ISOLATE, END_ISOLATE] = ['\u2066', '\u2068', '\u2069'];
const LEFT_TO_RIGHT_MARK = '\u200e';

export const hasRightToLeft = (text: string): boolean => RIGHT_TO_LEFT.test(text);

function isolateLine(line: string): string {
  if (!hasRightToLeft(line)) return line;
  // Arabic digits stay right to left between themselves, unless a mark stands at each gap.
  const ordered = line.replace(
    DIGIT_GROUPS,
    (run) =>
      LEFT_TO_RIGHT_ISOLATE +
      run.replace(/[ \u00a0-]+(?=[٠-٩])/g, `${LEFT_TO_RIGHT_MARK}$&`) +
      END_ISOLATE,
  );
  return FIRST_STRONG_ISOLATE + ordered + END_ISOLATE;
}

/**
 * Gives each line of Arabic or Hebrew its own direction, with its digit groups in the typed order,
 * so that it reorders nothing beside it. Other text is returned as it is.
 */
export function isolateText(text: string): string {
  const isDone = !hasRightToLeft(text) || text.includes(FIRST_STRONG_ISOLATE);
  return isDone ? text : text.split('\n').map(isolateLine).join('\n');
}

/** Joins the fields that have a value, each with its own direction. */
export const joinFields = (
  fields: (string | null | undefined | false)[],
  separator = ' · ',
): string => fields.flatMap((field) => (field ? isolateText(field) : [])).join(separator);
