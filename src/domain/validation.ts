/** What can be wrong with one field's text. Each has a message under `validation` in the strings. */
export type ValidationCode =
  | 'required'
  | 'tooLong'
  | 'notNumber'
  | 'badGrouping'
  | 'negative'
  | 'zero'
  | 'tooLarge'
  | 'twoDecimals'
  | 'threeDecimals'
  | 'fourDecimals'
  | 'ambiguous'
  | 'percentInAmount'
  | 'amountInPercent'
  | 'wholeNumber'
  | 'currency'
  | 'date'
  | 'color'
  | 'numberTaken'
  | 'nameTaken'
  | 'cashTooLow'
  | 'needsDescription'
  | 'needsPrice'
  | 'needsQuantity'
  | 'needsName'
  | 'subtotalTooLarge'
  | 'backwardRange'
  | 'tooManyMethods'
  | 'needsMethod';

export interface ValidationIssue {
  code: ValidationCode;
  /** Figures that the message names, such as the limit that was passed. */
  details: string[];
}

/** An issue as one string, which is all that zod and react-hook-form carry as a message. */
export const encodeIssue = (code: ValidationCode, ...details: (string | number)[]): string =>
  [code, ...details].join('|');

export function decodeIssue(message: string): ValidationIssue {
  const [code, ...details] = message.split('|');
  return { code: code as ValidationCode, details };
}
