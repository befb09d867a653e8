/** What can be wrong with one field's text. Each has a message under `problem` in the strings. */
export type ProblemCode =
  | 'required'
  | 'tooLong'
  | 'notNumber'
  | 'badGrouping'
  | 'negative'
  | 'zero'
  | 'tooLarge'
  | 'twoDecimals'
  | 'threeDecimals'
  | 'ambiguous'
  | 'percentInAmount'
  | 'amountInPercent'
  | 'wholeNumber'
  | 'currency'
  | 'date'
  | 'color'
  | 'numberTaken'
  | 'needsDescription'
  | 'needsPrice'
  | 'needsQuantity'
  | 'needsName'
  | 'subtotalTooLarge'
  | 'backwardRange'
  | 'tooManyMethods';

export interface Problem {
  code: ProblemCode;
  /** Figures that the message names, such as the limit that was passed. */
  details: string[];
}

/** A problem as one string, which is all that zod and react-hook-form carry as a message. */
export const problem = (code: ProblemCode, ...details: (string | number)[]): string =>
  [code, ...details].join('|');

export function unpackProblem(message: string): Problem {
  const [code, ...details] = message.split('|');
  return { code: code as ProblemCode, details };
}
