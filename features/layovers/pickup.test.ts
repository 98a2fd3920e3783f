import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleDuties } from '@/dev/sampleDuties';
import { undoLastImport } from '@/features/rosterImport/store';
import { showTime } from '@/lib/duty';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { DAY, MINUTE } from '@/lib/time';
import { dutiesWrittenOn } from '@/services/duties';
import { freshDatabase } from '@/test/support/database';
import { storeDuties } from '@/test/support/duties';
import { FROM_NEW_YORK, FROM_NEW_YORK_EARLIER, importRows, MARCH, TO_NEW_YORK, TO_TOKYO } from '@/test/support/trips';
import { pickupFormSchema } from './pickup';
import { loadLayovers, pickupAlerts, saveHotel, savePickup } from './store';

const settings = { ...DEFAULT_SETTINGS, baseIata: 'LHR' };
const PICKUP = Date.parse('2027-03-04T22:30Z');
const TRUSTED = [['04T21:30', 'Pickup at 17:30 JFK time']];

const short = (at) => new Date(at).toISOString().slice(8, 16);
const firstLayover = async (database) => (await loadLayovers(database, MARCH, 'LHR'))[0];
const alertsOf = (database) => pickupAlerts(database, Date.parse('2027-03-04T00:00Z'), settings);
const titlesOf = async (database) => (await alertsOf(database)).map(({ fireAt, title }) => [short(fireAt), title]);

async function withPickup(...rows) {
  const database = await freshDatabase();
  await importRows(database, ...rows);
  await savePickup(database, await firstLayover(database), PICKUP);
  return database;
}

test.each([
  ['moved earlier', FROM_NEW_YORK_EARLIER, ['04T18:30'], 'moved from Thu 4 Mar, 19:00 JFK time to Thu 4 Mar, 16:00'],
  ['moved a day', FROM_NEW_YORK.replace('4 Mar', '5 Mar'), ['04T21:30', '05T21:30'], 'to Fri 5 Mar, 19:00'],
  ['replaced', FROM_NEW_YORK.replace('ZQ115|JFK', 'ZQ189|EWR'), ['04T21:30'], 'ZQ189 EWR → LHR has replaced ZQ115'],
  ['removed', TO_TOKYO, ['04T21:30'], 'no longer ends this layover'],
])('a pickup is doubted when its flight is %s, and trusted again on undo', async (_change, row, times, reason) => {
  const database = await withPickup(TO_NEW_YORK, FROM_NEW_YORK);
  await importRows(database, TO_NEW_YORK, row);
  expect(await titlesOf(database)).toEqual(times.map((time) => [time, 'Check your pickup time']));
  expect((await alertsOf(database))[0].body).toContain(reason);
  await undoLastImport(database);
  expect(await titlesOf(database)).toEqual(TRUSTED);
});

test('a pickup set before the return is known is checked once it is', async () => {
  const database = await withPickup('2 Mar|OFF', TO_NEW_YORK);
  expect(await titlesOf(database)).toEqual(TRUSTED);
  await importRows(database, TO_NEW_YORK, FROM_NEW_YORK);
  expect((await alertsOf(database))[0].body).toContain('ZQ115 JFK → LHR is now in your schedule');
  await savePickup(database, await firstLayover(database), PICKUP);
  await importRows(database, TO_NEW_YORK, FROM_NEW_YORK, TO_TOKYO);
  expect(await titlesOf(database)).toEqual(TRUSTED);
});

test('the hotel and the pickup are saved apart, and clearing both leaves nothing to warn about', async () => {
  const database = await withPickup(TO_NEW_YORK, FROM_NEW_YORK);
  const layover = await firstLayover(database);
  await saveHotel(database, layover, 'Room 1204');
  expect(await firstLayover(database)).toMatchObject({ hotel: 'Room 1204', pickupAt: PICKUP });
  await savePickup(database, layover, null);
  expect(await dutiesWrittenOn(database, [layover.dutyId])).toEqual(new Set([layover.dutyId]));
  await saveHotel(database, layover, '');
  expect(await dutiesWrittenOn(database, [layover.dutyId])).toEqual(new Set());
});

test('the edge of the dates that are read never makes a layover look open-ended', async () => {
  const database = await freshDatabase();
  await storeDuties(database, sampleDuties('2027-03-01', 14));
  const until = async (to) =>
    (await loadLayovers(database, { ...MARCH, to }, 'LHR')).map(({ iata, endAt }) => `${iata} ${short(endAt)}`);
  expect(await until('2027-03-02')).toEqual([]);
  expect(await until('2027-03-03')).toEqual(['JFK 05T00:00']);
  expect(await until('2027-03-09')).toEqual(['JFK 05T00:00', 'SIN 11T14:00']);
});

function place(time, report, { iata = 'JFK', tz = 'local' } = {}) {
  const endAt = new Date(report).getTime();
  const layover = { iata, startAt: endAt - 2 * DAY, endAt, overAt: endAt };
  return pickupFormSchema(layover, { ...settings, tz }).safeParse({ date: '', time }).data;
}

test('a typed pickup is the last such time before the report, on the clock that the form names', () => {
  expect(short(place('2300', '2027-03-05T00:30-05:00').at)).toBe('05T04:00');
  expect(short(place('0400', '2027-03-05T00:30-05:00', { tz: 'utc' }).at)).toBe('05T04:00');
  expect(place('0130', '2027-11-07T04:00-05:00')).toEqual({
    at: Date.parse('2027-11-07T01:30-04:00'),
    clockChange: 'doubled',
  });
});

test.each(['1930', '530', '2500', ''])('"%s" is refused as the pickup for a 19:00 report', (time) => {
  expect(place(time, '2027-03-04T19:00-05:00')).toBeUndefined();
});

test('a pickup typed as the hotel’s clock shows it is never placed later', () => {
  const reports = fc.nat(365 * 24 * 60).map((minute) => Date.parse('2027-01-01') + minute * MINUTE);
  const airports = fc.constantFrom('JFK', 'AKL', 'KTM', 'SCL', 'HNL');
  fc.assert(
    fc.property(reports, fc.nat(300), airports, (reportAt, minutesBefore, iata) => {
      const pickupAt = reportAt - minutesBefore * MINUTE;
      const { at, clockChange } = place(showTime(pickupAt, iata, settings).clock, reportAt, { iata });
      expect(clockChange ? Math.max(at, pickupAt) : at).toBe(pickupAt);
    }),
    { numRuns: 500 },
  );
});
