import { MONTHS, padTwoDigits } from './day';
import { toSearchKey } from './text';

export interface SearchTerms {
  /** Folded text, all of which must occur in the number, customer or items. */
  words: string[];
  /** Days that match whatever the text is. `_` stands for any digit. */
  days: string[];
}

const MAX_WORDS = 20;

const toDayPattern = (year = '____', month: string | number = '__', date = '__') =>
  `${year}-${padTwoDigits(month)}-${padTwoDigits(date)}`;

function parseDaysWithMonthName(query: string): string[] {
  const parts = /^(?:(\d\d?)\.? )?([a-z]{3,})\.?(?: (\d\d?))?,?(?: (\d{4}))?$/.exec(query);
  if (!parts) return [];
  const [, before, name = '', after, year] = parts;
  const month = MONTHS.findIndex((full) => full.toLowerCase().startsWith(name)) + 1;
  // "mar" alone is more likely the start of Maria than a month.
  const sure = before ?? after ?? year ?? MONTHS[month - 1]?.toLowerCase() === name;
  return month && sure ? [toDayPattern(year, month, before ?? after)] : [];
}

function parseDays(query: string): string[] {
  const iso = /^(\d{4})(?:[-/.](\d\d?))?(?:[-/.](\d\d?))?-?$/.exec(query);
  if (iso) return [toDayPattern(iso[1], iso[2], iso[3])];
  // 6/1/2027 can be read both ways, and a search loses nothing by showing both.
  const [, first, second, year] = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/.exec(query) ?? [];
  if (year) return [toDayPattern(year, first, second), toDayPattern(year, second, first)];
  return parseDaysWithMonthName(query);
}

export function parseSearch(typed: string): SearchTerms {
  const query = toSearchKey(typed);
  const days = parseDays(query);
  const words = query.split(' ').filter(Boolean);
  // The parts of a date would each match far too much, so a date is only looked for whole.
  return { days, words: days.length || words.length > MAX_WORDS ? [query] : words };
}
