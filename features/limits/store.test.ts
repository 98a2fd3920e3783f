import { expect, test } from 'vitest';
import { sampleDuties } from '@/dev/sampleDuties';
import { findingsOf, PRESETS } from '@/lib/limits';
import { HOUR } from '@/lib/time';
import { freshDatabase } from '@/test/support/database';
import { allPeriods, storeDuties } from '@/test/support/duties';
import { daily, flight, under } from '@/test/support/work';
import { ruleFormSchema, ruleValues } from './ruleForm';
import { loadFindings, loadStanding } from './store';

test('a total is given at today and at its coming peak', async () => {
  const database = await freshDatabase();
  expect(await loadStanding(database, '2027-03-11', under('easa'))).toBeNull();
  await storeDuties(database, [...daily('02-20', 7, '08:00', '20:00'), ...daily('03-10', 6, '08:00', '19:00')]);
  const { trends, marked, recovery } = await loadStanding(database, '2027-03-11', under('easa'));
  expect(trends[0]).toMatchObject({
    limit: 60 * HOUR,
    current: { length: 22 * HOUR },
    peak: { date: '2027-03-15', length: 66 * HOUR },
    gaps: ['nothing for 5 Mar – 9 Mar'],
  });
  expect(trends[2].gaps).toEqual(['no history before 20 Feb 2027', 'nothing for 27 Feb – 9 Mar']);
  // Block passes 100 hours on the 12th. February's duties are over their limits too, but are behind.
  expect(marked.map(({ period }) => period.date.slice(5))).toEqual(['03-12', '03-13', '03-14', '03-15']);
  expect(recovery.figures).toBe('131 h without a recovery rest, limit 168 h');
});

test('a peak after the last roster date is complete, and one before a duty with no release is not', async () => {
  const database = await freshDatabase();
  const week = async () => (await loadStanding(database, '2027-03-08', under('easa'))).trends[0];
  await storeDuties(database, [
    ...daily('03-01', 1, '08:00', '12:00'),
    flight('JFK-LHR', '03-09 18:00', '03-10 08:00'),
  ]);
  expect(await week()).toMatchObject({ peak: { date: '2027-03-10' }, gaps: [] });
  await storeDuties(database, [flight('LHR-AMS', '03-17 08:00', '03-17 12:00', { releaseAt: null })]);
  expect(await week()).toMatchObject({ peak: { date: '2027-03-10' }, gaps: ['1 duty with no release time'] });
});

test('one day’s findings are the same as those from the whole history', async () => {
  const database = await freshDatabase();
  await storeDuties(database, sampleDuties('2026-01-05', 700));
  const periods = await allPeriods(database);
  const wording = (findings = []) => findings.map(({ figures }) => figures);
  for (const settings of [under('hours', { restMinHours: 30 }), under('easa'), under('faa')]) {
    const whole = findingsOf(periods, settings);
    expect(periods.slice(-12).some((period) => whole.has(period))).toBe(true);
    for (const period of periods.slice(-12)) {
      const loaded = await loadFindings(database, { from: period.date, to: period.date }, settings);
      expect(wording(loaded.get(period.first.id))).toEqual(wording(whole.get(period)));
    }
  }
});

test('the rule form stores only edited presets, and reads only the chosen one', () => {
  const settings = under('easa');
  const submit = (typed) => {
    const values = { ...ruleValues(settings), restMinHours: 'out of sight' };
    Object.assign(values.figures.easa, typed);
    return ruleFormSchema(settings).safeParse(values);
  };
  expect(submit({}).data).toEqual({ restRule: 'easa', editedRules: {} });
  expect(submit({ restAway: '10,5', duty14: ' ' }).data.editedRules).toEqual({
    easa: { ...PRESETS.easa.figures, restAway: 10.5, duty14: undefined },
  });
  const { issues } = submit({ restAtBase: '', duty7: '169', block12Months: '1,000' }).error;
  expect(issues.map(({ path, message }) => `${path.at(-1)}: ${message}`)).toEqual([
    'restAtBase: Enter hours, from 1 to 48.',
    'duty7: Enter hours, from 1 to 168.',
    'block12Months: Use no thousands separator, and at most two decimals.',
  ]);
});
