import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE, parseClock, placeTime, rollForward, wallTime } from '.';

const ZONES = [
  'UTC',
  'Europe/London',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const instants = fc
  .integer({ min: Date.UTC(2020, 0) / MINUTE, max: Date.UTC(2036, 0) / MINUTE })
  .map((minutes) => minutes * MINUTE);

test('a wall time leads back to its instant, unless a clock change doubles it', () => {
  fc.assert(
    fc.property(instants, fc.constantFrom(...ZONES), (at, zone) => {
      const { date, minutes } = wallTime(at, zone);
      const placed = placeTime(date, minutes, zone);
      expect(placed.at === at || placed.clockChange === 'doubled').toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test('rolling forward finds any time less than a day ahead', () => {
  fc.assert(
    fc.property(instants, fc.nat(22 * 60), fc.constantFrom(...ZONES), (from, ahead, zone) => {
      const wanted = from + ahead * MINUTE;
      const found = rollForward(from, wallTime(wanted, zone).minutes, zone);
      expect(found.at).toBeGreaterThanOrEqual(from);
      expect(Math.abs(wanted - found.at)).toBeLessThanOrEqual(found.clockChange ? HOUR : 0);
    }),
    { numRuns: 1000 },
  );
});

test('a skipped or doubled time is marked, and read the earlier way', () => {
  expect(placeTime('2027-03-28', 90, 'Europe/London')).toEqual({
    at: Date.parse('2027-03-28T00:30Z'),
    clockChange: 'skipped',
  });
  expect(placeTime('2027-10-31', 90, 'Europe/London')).toEqual({
    at: Date.parse('2027-10-31T00:30Z'),
    clockChange: 'doubled',
  });
});

test('times are read as people type them', () => {
  expect(['8:05', '0805', '805', '8.05', '8h05', ' 08:05 '].map(parseClock)).toEqual(Array(6).fill(485));
  expect(['', '8', '24:00', '0860', 'noon'].map(parseClock)).toEqual(Array(5).fill(null));
});
