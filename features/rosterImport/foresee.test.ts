import { expect, test } from 'vitest';
import { toPeriods } from '@/lib/duty';
import { periodsAround } from '@/services/duties';
import { freshDatabase } from '@/test/support/database';
import { allDuties, storeDuties } from '@/test/support/duties';
import { daily, flight, under } from '@/test/support/work';
import { contextOf, foresee } from './foresee';
import { planImport } from './plan';

const span = { from: '2027-03-01', to: '2027-03-31' };
const imported = (duty) => ({ ...duty, source: 'pdf', flightNo: 'ZQ1' });

async function preview(stored, duties, { mode = 'replace', settings = under('hours') } = {}) {
  const database = await freshDatabase();
  await storeDuties(database, stored);
  const plan = planImport(await allDuties(database), { duties, flagged: [], span }, mode);
  const context = await periodsAround(database, contextOf(span, settings));
  const { findingsFor, knockOn } = foresee(context, plan, duties, settings);
  return [...toPeriods(duties), ...knockOn].flatMap((period) =>
    findingsFor(period).map(({ figures }) => `${period.date.slice(5)} ${figures}`),
  );
}

test('a duty that Replace removes no longer shortens a rest, and one that Merge keeps does', async () => {
  const [stored, read] = [daily('03-09', 1, '14:00', '22:00').map(imported), daily('03-10', 1, '08:00', '14:00')];
  expect(await preview(stored, read)).toEqual([]);
  expect(await preview(stored, read, { mode: 'merge' })).toEqual(['03-10 10 h rest, 12 h needed']);
});

test('last month counts, and a retimed duty counts once', async () => {
  const stored = daily('02-24', 6, '08:00', '18:00').map(imported);
  const until = (release) =>
    preview(stored, daily('03-01', 1, '09:00', release).map(imported), { settings: under('easa') });
  expect(await until('19:00')).toEqual([]);
  expect(await until('19:30')).toEqual(['03-01 60 h 30 in 7 days, limit 60 h']);
});

test('a duty outside the file is shown only if the import affects it', async () => {
  const stored = [flight('LHR-LHR', '04-01 07:00', '04-01 22:00'), ...daily('04-02', 1, '07:00', '12:00')];
  expect(await preview(stored, daily('03-31', 1, '14:00', '22:00'))).toEqual(['04-01 9 h rest, 12 h needed']);
});
