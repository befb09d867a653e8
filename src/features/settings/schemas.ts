import uniqBy from 'lodash/uniqBy';
import * as z from 'zod/mini';
import {
  currencyField,
  numberField,
  optionalText,
  prefixField,
  wholeNumberField,
} from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import type { DecimalMark } from '../../domain/parseNumber';
import { settingsSchema } from '../../domain/records';
import { splitTaxRate } from '../../domain/taxRate';
import { cleanText, toIdentityKey } from '../../domain/text';
import { encodeIssue } from '../../domain/validation';

export const numberingSchema = z.object({
  prefix: prefixField,
  nextNumber: wholeNumberField(0, LIMITS.nextNumber),
  padding: wholeNumberField(0, LIMITS.padding),
});

const methodListSchema = settingsSchema.shape.paymentMethods.check(
  z.minLength(1, encodeIssue('needsMethod')),
);

/** One method on each line. The list's issues are reported on the field as a whole. */
const methodsField = z.pipe(
  z.string(),
  z.transform((input, context) => {
    const lines = cleanText(input)
      .split('\n')
      .filter((line) => line.trim());
    const { data, error } = methodListSchema.safeParse(uniqBy(lines, toIdentityKey));
    if (error) context.issues.push({ code: 'custom', message: error.issues[0]?.message, input });
    return data ?? z.NEVER;
  }),
);

export const defaultsSchema = (mark: DecimalMark) =>
  z.pipe(
    z.object({
      defaultCurrency: currencyField,
      taxRate: numberField('tax', mark),
      defaultTaxIncluded: z.boolean(),
      taxName: optionalText(),
      paymentMethods: methodsField,
      defaultNotes: optionalText(LIMITS.notes),
    }),
    z.transform(({ taxRate, ...rest }) => {
      const [defaultTaxBp, defaultTaxExtra] = splitTaxRate(taxRate ?? 0);
      return { ...rest, defaultTaxBp, defaultTaxExtra };
    }),
  );
