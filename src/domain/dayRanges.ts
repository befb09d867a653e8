import { splitDay, toDay, type Day } from './day';

export const RANGE_PRESETS = [
  'today',
  'thisMonth',
  'lastMonth',
  'lastQuarter',
  'thisYear',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(preset: RangePreset, today: Day): { from: Day; to: Day } {
  if (preset === 'today') return { from: today, to: today };
  const [year, month] = splitDay(today);
  const spans: Record<typeof preset, [firstMonth: number, months: number]> = {
    thisMonth: [month, 1],
    lastMonth: [month - 1, 1],
    lastQuarter: [month - (month % 3) - 3, 3],
    thisYear: [0, 12],
  };
  const [first, months] = spans[preset];
  // Day 0 is the last of the month before.
  return {
    from: toDay(new Date(year, first, 1, 12)),
    to: toDay(new Date(year, first + months, 0, 12)),
  };
}
