import * as z from 'zod/mini';
import { isDay } from './day';
import { LIMITS } from './limits';
import { parseNumber, parseWholeNumber, type DecimalMark, type NumberKind } from './parseNumber';
import { cleanText, fitsLength } from './text';
import { encodeIssue } from './validation';

// Each input's rules, declared once for the forms, the Store and restore.

const lengthAtMost = (max: number) =>
  z.refine<string>((text) => fitsLength(text, max), encodeIssue('tooLong', max));

export const optionalText = (max: number = LIMITS.text) =>
  z.string().check(
    z.overwrite<string>((text) => cleanText(text).trim()),
    lengthAtMost(max),
  );

export const requiredText = (max: number = LIMITS.text) =>
  optionalText(max).check(z.minLength(1, encodeIssue('required')));

/** A trailing space is kept, for numbers such as "No. 7". */
export const prefixField = z.string().check(
  z.overwrite<string>((text) => cleanText(text).trimStart()),
  lengthAtMost(LIMITS.prefix),
);

export const currencyField = z
  .string()
  .check(z.trim(), z.regex(/^[A-Za-z]{3}$/, encodeIssue('currency')), z.toUpperCase());

export const dayField = z.string().check(z.refine(isDay, encodeIssue('date')));

const dayOrNone = z.pipe(
  z.pipe(
    z.string(),
    z.transform((text) => text || null),
  ),
  z.nullable(dayField),
);

/** Either end may be left empty. */
export const dayRangeFields = { from: dayOrNone, to: dayOrNone };

/** Checks that a range doesn't end before it starts. */
export const checkRangeOrder = <Key extends string>(start: Key, end: Key) =>
  z.refine<Record<Key, string | number | null>>(
    ({ [start]: first, [end]: last }) => first === null || last === null || first <= last,
    { path: [end], error: encodeIssue('backwardRange') },
  );

export const colorField = z.string().check(
  z.overwrite<string>((text) =>
    text
      .trim()
      .toUpperCase()
      .replace(/^#?/, '#')
      .replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3'),
  ),
  z.regex(/^#[0-9A-F]{6}$/, encodeIssue('color')),
);

/** Text to an integer of hundredths or thousandths, or to null if it is empty. */
export const numberField = (kind: NumberKind, mark: DecimalMark) =>
  z.pipe(
    z.string(),
    z.transform((input, context) => {
      const read = parseNumber(input, kind, mark);
      if ('value' in read) return read.value;
      context.issues.push({ code: 'custom', message: read.issue, input });
      return z.NEVER;
    }),
  );

export const wholeNumberField = (min: number, max: number) =>
  z.pipe(
    z.pipe(
      z.string(),
      z.transform((input) => parseWholeNumber(input) ?? -1),
    ),
    z
      .number(encodeIssue('wholeNumber', min, max))
      .check(
        z.refine((value) => value >= min && value <= max, encodeIssue('wholeNumber', min, max)),
      ),
  );
