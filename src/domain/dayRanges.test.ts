import { expect, test } from 'vitest';
import { getPresetRange } from './dayRanges';

test.each([
  ['today', '2027-01-06', '2027-01-06', '2027-01-06'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastQuarter', '2027-01-06', '2026-10-01', '2026-12-31'],
  ['lastQuarter', '2027-09-30', '2027-04-01', '2027-06-30'],
  ['thisYear', '2027-05-05', '2027-01-01', '2027-12-31'],
])('%s on %s is %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ from, to });
});
