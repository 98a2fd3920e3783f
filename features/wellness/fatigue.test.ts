import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { freshDatabase } from '@/test/support/database';
import { storeDuties } from '@/test/support/duties';
import { flight, ground, under } from '@/test/support/work';
import { checkInSchema, contributions, fatigueOf } from './fatigue';
import { loadFortnight, saveCheckIn } from './store';

const RESTED = { sleepHours: 8, sleepQuality: 5, stress: 1, mood: 5, hoursAwake: 12 };
const WORN_OUT = { sleepHours: 4, sleepQuality: 2, stress: 4, mood: 2, hoursAwake: 14 };

test.each([
  [{}, 0, 'low'],
  [{ sleepHours: 7 }, 10, 'low'],
  [{ sleepQuality: 4 }, 8, 'low'],
  [{ stress: 2 }, 6, 'low'],
  [{ mood: 3 }, 12, 'low'],
  [{ hoursAwake: 13 }, 3, 'low'],
  [{ sleepHours: 11, hoursAwake: 0, mood: 4 }, 6, 'low'],
  [{ sleepHours: 7, sleepQuality: 2 }, 34, 'low'],
  [{ sleepHours: 4.5 }, 35, 'moderate'],
  [{ sleepHours: 5, hoursAwake: 13.5 }, 35, 'moderate'],
  [{ sleepHours: 4, sleepQuality: 2 }, 64, 'moderate'],
  [{ sleepHours: 3, hoursAwake: 17 }, 65, 'high'],
  [{ ...WORN_OUT, sleepHours: 5 }, 96, 'high'],
  [WORN_OUT, 100, 'high'],
])('%o scores %i, %s', (answers, fatigueScore, level) => {
  expect(fatigueOf({ ...RESTED, ...answers })).toEqual({ fatigueScore, level });
});

test('the contributions come largest first', () => {
  expect(contributions(WORN_OUT).map(({ points }) => points)).toEqual([40, 24, 18, 18, 6]);
  expect(contributions({ ...WORN_OUT, hoursAwake: 30 })[0]).toEqual({ factor: 'hoursAwake', points: 54 });
});

test('the score is the formula in exact arithmetic', () => {
  const scale = fc.integer({ min: 1, max: 5 });
  fc.assert(
    fc.property(fc.nat(1000), scale, scale, scale, fc.nat(2000), (sleep, sleepQuality, stress, mood, awake) => {
      const hundredths =
        10 * Math.max(0, 800 - sleep) +
        100 * (8 * (5 - sleepQuality) + 6 * (stress - 1) + 6 * (5 - mood)) +
        3 * Math.max(0, awake - 1200);
      const checkIn = { sleepHours: sleep / 100, sleepQuality, stress, mood, hoursAwake: awake / 100 };
      expect(fatigueOf(checkIn).fatigueScore).toBe(Math.min(100, Math.floor((hundredths + 50) / 100)));
    }),
    { numRuns: 1000 },
  );
});

test('hours are read with either decimal mark, and nothing else is guessed', () => {
  const read = (sleepHours) => checkInSchema.safeParse({ ...RESTED, sleepHours, hoursAwake: '0' }).data?.sleepHours;
  expect(['7,5', ' 7.5', '0', '24'].map(read)).toEqual([7.5, 7.5, 0, 24]);
  for (const text of ['', '-1', '25', '7:30', 'lots']) expect(read(text)).toBeUndefined();
});

test('the fortnight has one entry a day, gaps, and the days worked', async () => {
  const database = await freshDatabase();
  await storeDuties(database, [
    flight('JFK-LHR', '02-28 20:00', '03-01 09:00'),
    ground('off', '03-02'),
    ground('reserve', '03-05'),
    ground('standby', '03-08 16:00', '03-09 00:00'),
  ]);
  for (const date of ['2027-02-28', '2027-03-01', '2027-03-14']) await saveCheckIn(database, date, WORN_OUT);
  await saveCheckIn(database, '2027-03-14', RESTED);
  const days = await loadFortnight(database, '2027-03-14', under('hours'));
  expect(days.map(({ entry }) => entry?.fatigueScore)).toEqual([100, ...Array(12), 0]);
  expect(days.filter(({ worked }) => worked).map(({ date }) => date.slice(8))).toEqual(['01', '05', '08']);
});
