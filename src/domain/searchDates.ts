import { MONTHS, padTwoDigits } from './day';

/** `_` stands for any digit, as in SQL's LIKE. */
const toDayPattern = (year = '____', month: string | number = '__', date = '__') =>
  `${year.length === 2 ? `20${year}` : year}-${padTwoDigits(month)}-${padTwoDigits(date)}`;

const DATE = '(\\d\\d?)(?:st|nd|rd|th|\\.)?';
const WITH_MONTH_NAME = new RegExp(
  `^(?:${DATE} (?:of )?)?([a-z]{3,})\\.?(?: ${DATE})?,?(?: (\\d{4}))?$`,
);

function parseWithMonthName(text: string, isWholeQuery: boolean): string[] {
  const [, before, name = '', after, year] = WITH_MONTH_NAME.exec(text) ?? [];
  const month = MONTHS.findIndex((full) => full.toLowerCase().startsWith(name)) + 1;
  if (!name || !month || (before && after) || Number(before ?? after) > 31) return [];
  const isFullName = MONTHS[month - 1]?.toLowerCase() === name;
  // "mar" alone is more likely the start of Maria than a month.
  const isSure = isFullName || (before ?? after ?? year) || (!isWholeQuery && name.length === 3);
  return isSure ? [toDayPattern(year, month, before ?? after)] : [];
}

/** The days that this folded text can mean, as patterns. There are none if it is no date. */
export function parseDayPatterns(text: string, isWholeQuery: boolean): string[] {
  const yearFirst = /^((?:19|20)\d\d)(?:[-/.](0?\d|1[0-2]))?(?:[-/.]([0-3]?\d))?-?$/.exec(text);
  if (yearFirst) return [toDayPattern(yearFirst[1], yearFirst[2], yearFirst[3])];

  const monthAndYear = /^(0?\d|1[0-2])[-/.]((?:19|20)\d\d)$/.exec(text);
  if (monthAndYear) return [toDayPattern(monthAndYear[2], monthAndYear[1])];

  // 6/1/2027 can be read both ways, and a search loses nothing by showing both.
  const [, first, second, year] =
    /^([0-3]?\d)[-/.]([0-3]?\d)[-/.](\d{4}|\d\d)$/.exec(text) ??
    /^([0-3]?\d)\/([0-3]?\d)$/.exec(text) ??
    [];
  if (first) return [toDayPattern(year, first, second), toDayPattern(year, second, first)];

  return parseWithMonthName(text, isWholeQuery);
}
