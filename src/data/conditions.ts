import type { SearchTerm } from '../domain/search';
import type { SqlValue } from '../native/database/types';

/** A piece of a WHERE clause, with the values that it binds. */
export interface Condition {
  text: string;
  params: SqlValue[];
}

type MaybeCondition = Condition | false | null;

export const condition = (text: string, ...params: SqlValue[]): Condition => ({ text, params });

function join(parts: MaybeCondition[], operator: string, ifNone: string): Condition {
  const kept = parts.flatMap((part) => part || []);
  return {
    text: `(${kept.map(({ text }) => text).join(` ${operator} `) || ifNone})`,
    params: kept.flatMap(({ params }) => params),
  };
}

export const and = (...parts: MaybeCondition[]) => join(parts, 'AND', 'true');
export const or = (...parts: MaybeCondition[]) => join(parts, 'OR', 'false');

export const isAmong = (column: string, values: readonly SqlValue[]): Condition =>
  condition(`${column} IN (SELECT value FROM json_each(?))`, JSON.stringify(values));

/** instr() has no wildcards, so "50%" and "a_b" are plain text. A whole number is digits only. */
export const containsTerm = (column: string, { text, isWholeNumber }: SearchTerm): Condition =>
  and(
    condition(`instr(${column}, ?)`, text),
    isWholeNumber && condition(`' ' || ${column} || ' ' GLOB ?`, `*[^0-9]${text}[^0-9]*`),
  );

export const hasPhone = ({ phone }: SearchTerm): MaybeCondition =>
  phone !== null && condition('instr(phoneKey, ?)', phone);
