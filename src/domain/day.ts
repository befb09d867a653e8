import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** A local calendar day as `YYYY-MM-DD`. It never passes through UTC. */
export type Day = string;

export const padTwoDigits = (value: number | string): string => String(value).padStart(2, '0');

export const toDay = (instant: Date): Day =>
  `${instant.getFullYear()}-${padTwoDigits(instant.getMonth() + 1)}-${padTwoDigits(instant.getDate())}`;

export function splitDay(day: Day): [year: number, monthIndex: number, date: number] {
  return [Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8))];
}

/** Noon, because some days have no midnight when the clocks change. */
export const toLocalNoon = (day: Day): Date => new Date(...splitDay(day), 12);

export function isDay(text: string): boolean {
  if (!/^[12]\d{3}-(0[1-9]|1[0-2])-\d\d$/.test(text)) return false;
  const [year, monthIndex, date] = splitDay(text);
  return date >= 1 && date <= getDaysInMonth(new Date(year, monthIndex, 15));
}

export const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;
