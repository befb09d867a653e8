import { afterEach, expect, test, vi } from 'vitest';
import { isDay, toDay, toLocalNoon } from './day';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Los_Angeles', 'Pacific/Tongatapu', 'America/Havana'])(
  'every day of a year comes back from the date picker as it went in, in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    for (let offset = 0; offset < 365; offset++) {
      const day = new Date(Date.UTC(2026, 0, 1 + offset)).toISOString().slice(0, 10);
      expect(toDay(toLocalNoon(day))).toBe(day);
    }
  },
);

test('23:30 on 30 June in New York is 30 June', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(toDay(new Date('2026-07-01T03:30:00Z'))).toBe('2026-06-30');
});

test('a day is valid whatever the time zone, even one that a zone skipped', () => {
  vi.stubEnv('TZ', 'Pacific/Apia');
  expect(['2011-12-30', '2028-02-29'].filter(isDay)).toHaveLength(2);
  expect(['2027-02-29', '2027-13-01', '0202-01-01', '2027-1-6', ''].filter(isDay)).toEqual([]);
});
