import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { flight, ground, under } from '@/test/support/work';
import { toPeriods } from '../duty';
import { HOUR, lengthText, MINUTE } from '../time';
import { PRESETS, restsOf, restText } from '.';

/** The rest before the last of the duties. */
function restBefore(duties, settings = under('hours')) {
  const periods = toPeriods(duties);
  return restsOf(periods, settings).get(periods.find((period) => period.duties.includes(duties.at(-1))));
}

const lateFinish = flight('LHR-LHR', '03-01 14:00', '03-01 22:00');

describe('the least rest', () => {
  test.each([
    ['hours', 'LHR', 'LHR-LHR', '03-01 06:00', '03-01 21:00', 12 * 60, 'Your set hours'],
    ['easa', 'LHR', 'LHR-LHR', '03-01 06:00', '03-01 18:00', 12 * 60, 'at base'],
    ['easa', 'LHR', 'AMS-LGW', '03-01 06:00', '03-01 09:00', 12 * 60, 'at base'],
    ['easa', 'LHR', 'LHR-LHR', '03-01 06:00', '03-01 18:01', 12 * 60 + 1, 'as long as the duty'],
    ['easa', 'LHR', 'LHR-AMS', '03-01 06:00', '03-01 17:00', 10 * 60, 'away from base'],
    ['easa', 'LHR', 'LHR-AMS', '03-01 06:00', '03-01 17:01', 10 * 60 + 1, 'as long as the duty'],
    ['easa', 'LHR', 'LHR-DXB', '03-01 08:00', '03-01 20:30', 14 * 60, 'time difference'],
    ['easa', 'LHR', 'LHR-IKA', '03-01 08:00', '03-01 19:30', 10 * 60, 'away from base'],
    ['easa', 'LHR', 'DXB-LHR', '03-01 08:00', '03-01 13:30', 12 * 60, 'at base'],
    ['easa', 'LHR', 'LHR-SIN', '03-01 08:00', '03-02 07:00', 15 * 60, 'as long as the duty'],
    // In summer Dubai is only three hours from London.
    ['easa', 'LHR', 'LHR-DXB', '03-28 08:00', '03-28 19:30', 10 * 60, 'away from base'],
    // The clocks go back, so this duty lasts 13 hours.
    ['easa', 'LHR', 'LHR-LHR', '10-30 20:00', '10-31 08:00', 13 * 60, 'as long as the duty'],
    // Across the date line, these clocks are one hour apart, and these seven.
    ['easa', 'AKL', 'AKL-HNL', '03-10 10:00', '03-09 21:00', 10 * 60, 'away from base'],
    ['easa', 'HND', 'HND-LAX', '03-10 16:30', '03-10 11:30', 14 * 60, 'time difference'],
    ['faa', 'JFK', 'JFK-JFK', '03-01 06:00', '03-01 20:00', 10 * 60, 'at base'],
    ['faa', 'JFK', 'JFK-LHR', '03-01 06:00', '03-01 20:00', 10 * 60, 'away from base'],
    ['faa', 'JFK', 'JFK-JFK', '03-01 06:00', '03-01 20:01', 12 * 60, 'over 14 h'],
    ['faa', 'JFK', 'JFK-JFK', '03-13 18:00', '03-14 09:00', 10 * 60, 'at base'],
    ['faa', 'LAX', 'SYD-LAX', '03-10 10:00', '03-10 06:30', 12 * 60, 'over 14 h'],
  ])('%s, based at %s, after %s from %s to %s', (rule, baseIata, route, report, release, minutes, reason) => {
    const before = flight(route, report, release);
    const after = (rest) => {
      const reportAt = before.releaseAt + rest * MINUTE;
      const next = { ...before, depIata: before.arrIata, reportAt, releaseAt: reportAt + 5 * HOUR };
      return restBefore([before, next], under(rule, { baseIata }));
    };
    expect(after(minutes)).toMatchObject({ verdict: 'enough', rule: expect.stringContaining(reason) });
    expect(after(minutes - 1)).toMatchObject({ verdict: 'short', needed: minutes * MINUTE });
  });

  test('follows the user’s own figures', () => {
    const duties = [lateFinish, flight('LHR-LHR', '03-02 08:06', '03-02 15:00')];
    expect(restBefore(duties, under('hours', { restMinHours: 10.1 })).verdict).toBe('enough');
    const editedRules = { faa: { ...PRESETS.faa.figures, restAtBase: 11 } };
    expect(restBefore(duties, under('faa', { editedRules }))).toMatchObject({
      verdict: 'short',
      rule: 'FAA (edited) rest at base',
    });
  });
});

describe('the rest had', () => {
  const next = (report, route = 'LHR-LHR') => flight(route, report, `${report.slice(0, 5)} 23:00`);
  const unreleased = { ...lateFinish, releaseAt: null };
  const standby = ground('standby', '03-02 09:00', '03-02 15:00');
  const course = ground('training', '03-01 23:00', '03-01 23:30');

  test.each([
    ['plainly', [lateFinish, next('03-02 09:15')], 'short', '11 h 15 rest'],
    ['as clocks go forward', [next('03-27 14:00'), next('03-28 11:00')], 'short', '11 h rest'],
    ['as clocks go back', [next('10-30 14:00'), next('10-31 10:00')], 'enough', '12 h rest'],
    [
      'when the date line dates it before the duty that it follows',
      [flight('AKL-RAR', '03-10 01:00', '03-09 07:00'), next('03-09 18:00', 'RAR-PPT')],
      'short',
      '11 h rest',
    ],
    ['over a day off', [lateFinish, ground('off', '03-02'), next('03-03 06:00')], 'enough', '32 h rest'],
    ['when duties overlap', [lateFinish, next('03-01 20:00')], 'short', '0 min rest'],
    ['for a call-out', [lateFinish, standby, next('03-02 12:00')], 'short', '11 h rest'],
    ['for a call-out at the start', [lateFinish, standby, next('03-02 09:00')], 'short', '11 h rest'],
    ['for a call-out in the last minute', [lateFinish, standby, next('03-02 18:00')], 'short', '11 h rest'],
    ['after a standby with no call', [lateFinish, standby, next('03-02 18:01')], 'short', '3 h 01 rest'],
    ['for a course after a flight', [next('02-28 14:00'), lateFinish, course], 'enough', '15 h rest'],
    ['after that course', [lateFinish, course, next('03-02 11:00')], 'short', '11 h 30 rest'],
    ['with no earlier duty', [ground('off', '03-01'), next('03-02 09:00')], 'unknown', 'Rest unknown'],
    ['after seven blank days', [lateFinish, next('03-09 09:00')], 'enough', '179 h rest'],
    ['after a missing roster', [lateFinish, next('03-10 09:00')], 'unknown', 'Rest unknown'],
    ['with no release', [unreleased, next('03-02 09:30')], 'unknown', 'At most 12 h rest'],
    ['with no release and too little time', [unreleased, next('03-02 09:29')], 'short', 'At most 11 h 59 rest'],
    ['with no release and a day to spare', [unreleased, next('03-03 09:30')], 'enough', 'At most 36 h rest'],
    [
      'after an all-day reserve',
      [lateFinish, ground('reserve', '03-02'), next('03-03 11:59')],
      'unknown',
      'At most 37 h 59 rest',
    ],
    [
      'after a reserve printed as a whole day',
      [lateFinish, ground('reserve', '03-02 00:00', '03-02 23:59'), next('03-03 06:00')],
      'unknown',
      'At most 32 h rest',
    ],
    ['for an all-day duty', [lateFinish, ground('reserve', '03-02')], 'unknown', 'Rest unknown'],
  ])('%s', (_title, duties, verdict, text) => {
    const rest = restBefore(duties);
    expect([rest.verdict, restText(rest)]).toEqual([verdict, `${text}, 12 h needed`]);
  });

  test('a day off has no rest check', () => {
    expect(restBefore([lateFinish, ground('off', '03-02')])).toBeUndefined();
  });

  test('losing a release time never turns a short rest into enough, or enough into short', () => {
    const minutes = (max) => fc.integer({ min: 0, max }).map((count) => count * MINUTE);
    fc.assert(
      fc.property(fc.constantFrom('hours', 'easa', 'faa'), minutes(600), minutes(3000), (rule, debrief, gap) => {
        const before = { ...lateFinish, releaseAt: lateFinish.arrAt + debrief };
        const after = { ...lateFinish, reportAt: before.releaseAt + gap, releaseAt: null };
        const exact = restBefore([before, after], under(rule));
        expect(restText(exact)).toMatch(`${lengthText(gap)} rest`);
        expect([exact.verdict, 'unknown']).toContain(restBefore([unreleased, after], under(rule)).verdict);
      }),
    );
  });
});
