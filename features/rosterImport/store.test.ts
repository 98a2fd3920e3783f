import { beforeEach, expect, test } from 'vitest';
import { sampleDuties } from '@/dev/sampleDuties';
import { saveNotes } from '@/services/duties';
import { freshDatabase } from '@/test/support/database';
import { allDuties, allPeriods, storeDuties } from '@/test/support/duties';
import { readFixture, readRows } from '@/test/support/rosters';
import { importRoster, loadStored, undoLastImport } from './store';

let database;
beforeEach(async () => {
  database = await freshDatabase();
});

const apply = async (reading, mode = 'replace') => importRoster(database, await reading, mode, 'roster.pdf', 1);
const counts = ({ changed, removed, added }) => [changed.length, removed.length, added.length];
const HEADINGS = 'Date|Flight|Route|Report|Dep|Arr|Release';

test('a revision changes only its own days, and keeps manual duties and notes', async () => {
  await apply(readFixture('revision-1'));
  await storeDuties(database, sampleDuties('2027-06-19', 2).slice(1));
  const retimed = (await allDuties(database)).find(({ date }) => date === '2027-06-14');
  await saveNotes(database, retimed.id, 'Swap with a colleague');
  const untouched = async () =>
    (await allDuties(database)).filter(({ date, source }) => date < '2027-06-12' || source === 'manual');
  const before = await untouched();

  expect(counts(await apply(readFixture('revision-2')))).toEqual([2, 2, 3]);
  expect(await untouched()).toEqual(before);
  expect((await allDuties(database)).find(({ id }) => id === retimed.id)).toMatchObject({
    notes: 'Swap with a colleague',
    reportAt: Date.parse('2027-06-14T08:05Z'),
  });
});

test('merging removes nothing, and lists what the file no longer has', async () => {
  await apply(readFixture('revision-1'));
  const plan = await apply(readFixture('revision-2'), 'merge');
  expect([...counts(plan), plan.kept.length]).toEqual([2, 0, 3, 2]);
});

test('importing twice changes nothing', async () => {
  await apply(readFixture('day-columns-2'));
  const before = await allDuties(database);
  expect(counts(await apply(readFixture('day-columns-2')))).toEqual([0, 0, 0]);
  expect(await allDuties(database)).toEqual(before);
});

test('undoing an import restores the duties and the rows that hung on them', async () => {
  await apply(readFixture('revision-1'));
  await database.transaction((tx) =>
    tx.script(
      "CREATE TABLE extras (dutyId TEXT PRIMARY KEY REFERENCES duties (id) ON DELETE CASCADE); INSERT INTO extras SELECT id FROM duties WHERE date = '2027-06-24'",
    ),
  );
  const june = () => loadStored(database, { from: '2027-06-01', to: '2027-06-30' });
  const before = await june();
  expect(before.writtenOn.size).toBe(2);
  await apply(readFixture('revision-2'));
  await undoLastImport(database);
  expect(await june()).toEqual(before);
});

test('a date with a flagged row keeps its duties', async () => {
  await apply(readRows(['1 Mar|OFF', '2 Mar|ZQ101|LHR-MAN|05:00|06:00|07:00|07:30']));
  expect(counts(await apply(readRows(['1 Mar|OFF', '2 Mar|ZQ101|LHR-MA|05:00|06:00|07:00|07:30'])))).toEqual([0, 0, 0]);
});

test('a typed duty that the roster also has gets no twin, however its number is spelled', async () => {
  const roster = await readRows(['2 Mar|EZY0812|LHR-MAN|05:00|06:00|07:00|07:30']);
  await storeDuties(database, [{ ...roster.duties[0], flightNo: 'U2812' }]);
  expect((await apply(roster)).typedTwins).toHaveLength(1);
  expect(await allDuties(database)).toMatchObject([{ source: 'manual', flightNo: 'U2812' }]);
});

test.each([
  [0, 1],
  [1, 0],
])('a duty cut by the end of a month is stored once, in either order (%i, %i)', async (...order) => {
  const months = [
    readRows([HEADINGS, '28 Feb|ZQ101|LHR-MAN|21:30|22:30|23:30', '1 Mar|ZQ102|MAN-LHR||00:30|01:30'], {
      titles: ['February 2027, local times'],
    }),
    readRows([HEADINGS, '1 Mar|ZQ102|MAN-LHR||00:30|01:30|02:00', '2 Mar|OFF']),
  ];
  for (const index of order) await apply(months[index]);
  expect(await allPeriods(database)).toMatchObject([
    {
      date: '2027-02-28',
      reportAt: Date.parse('2027-02-28T21:30Z'),
      endAt: Date.parse('2027-03-01T02:00Z'),
      duties: { length: 2 },
    },
    { date: '2027-03-02' },
  ]);
});

test('a sector that only the new month prints joins the duty that the old month began', async () => {
  await apply(
    readRows([HEADINGS, '28 Feb|ZQ101|LHR-MAN|23:30|00:30|01:30'], { titles: ['February 2027, local times'] }),
  );
  await apply(readRows([HEADINGS, '1 Mar|ZQ101|LHR-MAN||00:30|01:30', '1 Mar|ZQ102|MAN-LHR||02:30|03:30|04:00']));
  expect(await allPeriods(database)).toMatchObject([
    { reportAt: Date.parse('2027-02-28T23:30Z'), duties: { length: 2 } },
  ]);
});

test('a row with no readable date protects the days on which it could be, and no others', async () => {
  await apply(readRows(['1 Mar|OFF', '2 Mar|SBY|06:00|14:00', '3 Mar|OFF', '9 Mar|SBY|06:00|14:00']));
  const { kept, removed } = await apply(readRows(['1 Mar|OFF', '32 Mar|SBY|06:00|14:00', '3 Mar|OFF']));
  expect({ kept, removed }).toMatchObject({ kept: [{ date: '2027-03-02' }], removed: [{ date: '2027-03-09' }] });
});
