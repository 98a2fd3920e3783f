import { beforeEach, expect, test } from 'vitest';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { applyReportOffset } from '@/services/duties';
import { freshDatabase } from '@/test/support/database';
import { allDuties, allPeriods, storeDuties } from '@/test/support/duties';
import { answerTo, readFixture } from '@/test/support/rosters';
import { planForm, savePlan } from './plan';
import { blankSector, blankValues, valuesOfPeriod } from './values';

const settings = { ...DEFAULT_SETTINGS, baseIata: 'LHR' };
const at = (time) => Date.parse(`2027-03-${time}Z`);
const sector = (from, to, dep, arr) => ({ ...blankSector(from, to), dep, arr });

let database;
beforeEach(async () => {
  database = await freshDatabase();
});

async function save(values, subject = {}) {
  const plan = planForm(
    { ...blankValues('2027-03-10', 'LHR'), ...values },
    subject,
    await allPeriods(database),
    settings,
  );
  await savePlan(database, plan);
  return plan;
}

test.each(
  ['day-columns-3', 'day-columns-4', 'day-rows-2', 'plain-5', 'plain-7'].flatMap((name) => [
    [name, 'local'],
    [name, 'utc'],
  ]),
)('saving each duty of %s untouched in %s changes nothing', async (name, tz) => {
  await storeDuties(database, (await readFixture(name)).duties);
  const shown = { ...settings, tz, baseIata: answerTo(name).base };
  for (const editing of await allPeriods(database))
    expect(planForm(valuesOfPeriod(editing, shown), { editing }, [], shown).typed).toEqual(editing.duties);
});

test('a sector added soon after another joins its duty period', async () => {
  await save({ sectors: [sector('LHR', 'MAN', '1000', '1100')] });
  await save({ sectors: [sector('MAN', 'LHR', '1145', '1245')], release: '1315' });
  expect(await allDuties(database)).toMatchObject(
    Array(2).fill({ reportAt: at('10T09:00'), releaseAt: at('10T13:15') }),
  );
});

test('a call-out ends its standby at the report time', async () => {
  await save({ type: 'standby', report: '0600', release: '1400' });
  const [calledOutFrom] = await allDuties(database);
  const { warnings } = await save(
    { report: '0930', sectors: [sector('LHR', 'MAN', '1030', '1130')] },
    { calledOutFrom },
  );
  expect(warnings).toEqual([]);
  expect(await allDuties(database)).toMatchObject([{ releaseAt: at('10T09:30') }, { reportAt: at('10T09:30') }]);
});

test('several days off skip those that are already off', async () => {
  await save({ type: 'off', date: '2027-03-11' });
  await save({ type: 'off', until: '2027-03-12' });
  expect((await allDuties(database)).map(({ date }) => date)).toEqual(['2027-03-10', '2027-03-11', '2027-03-12']);
});

test('a new offset moves only future report times that came from the offset', async () => {
  const sectors = [sector('LHR', 'MAN', '1000', '1100')];
  await save({ date: '2027-03-08', sectors });
  await save({ date: '2027-03-10', sectors });
  await save({ date: '2027-03-12', sectors, report: '0900' });
  await applyReportOffset(database, 90, at('09T00:00'));
  expect((await allDuties(database)).map(({ reportAt }) => reportAt)).toEqual([
    at('08T09:00'),
    at('10T08:30'),
    at('12T09:00'),
  ]);
});

test('the flight home displaces the standbys at base that fall within the trip, and no others', async () => {
  const standby = { type: 'standby', report: '0600', release: '1400' };
  for (const date of ['2027-03-10', '2027-03-11', '2027-03-13', '2027-03-14']) await save({ ...standby, date });
  await save({ type: 'reserve', date: '2027-03-12' });
  await save({ ...standby, date: '2027-03-12', place: 'MAD' });
  const [calledOutFrom] = await allDuties(database);
  const out = await save({ sectors: [sector('LHR', 'MAD', '1000', '1320')] }, { calledOutFrom });
  const home = await save({ date: '2027-03-13', sectors: [sector('MAD', 'LHR', '1000', '1120')] });
  expect([out.displaced, home.warnings]).toEqual([[], []]);
  expect(home.displaced.map(({ date, first }) => `${date} ${first.type}`)).toEqual([
    '2027-03-11 standby',
    '2027-03-12 reserve',
    '2027-03-13 standby',
  ]);
  expect(await allDuties(database)).toHaveLength(8);
});
