import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { daily, flight, ground, under } from '@/test/support/work';
import { findAirport } from '../airports';
import { toPeriods } from '../duty';
import { addDays, HOUR, inSpan, lengthText, MINUTE, utcDate, wallTime } from '../time';
import { findingsOf, gapsIn, ledgersOf, PRESETS, TOTALS } from '.';

/** Each finding whose figures mention the words, as "date figures". */
function found(duties, settings, words) {
  return [...findingsOf(toPeriods(duties), settings)]
    .flatMap(([{ date }, findings]) => findings.map(({ figures }) => `${date.slice(5)} ${figures}`))
    .filter((text) => text.includes(words));
}

function totalOn(name, date, duties, settings = under('easa')) {
  const total = TOTALS.find((one) => one.name === name);
  return lengthText(ledgersOf(toPeriods(duties), settings)[total.kind].totalOn(total, date));
}

function endingAMinuteLater(duties) {
  const last = duties.at(-1);
  return duties.with(-1, { ...last, arrAt: last.arrAt + MINUTE, releaseAt: last.releaseAt + MINUTE });
}

describe('rolling totals', () => {
  test.each([
    ['7 days, limit 60 h', daily('03-01', 6, '08:00', '18:00'), '03-06 60 h 01'],
    ['14 days, limit 110 h', daily('03-01', 11, '08:00', '18:00'), '03-11 110 h 01'],
    ['28 days, limit 190 h', daily('03-15', 19, '08:00', '18:00'), '04-02 190 h 01'],
    ['28 days, limit 100 h', daily('03-01', 10, '08:00', '19:30', { every: 3 }), '03-28 100 h 01'],
    ['the calendar year, limit 900 h', daily('01-01', 90, '08:00', '19:30', { every: 4 }), '12-23 900 h 01'],
    ['12 months, limit 1000 h', daily('2026-06-01', 100, '08:00', '19:30', { every: 3 }), '03-25 1000 h 01'],
  ])('%s', (words, duties, over) => {
    expect(found(duties, under('easa'), words)).toEqual([]);
    expect(found(endingAMinuteLater(duties), under('easa'), words)).toEqual([`${over} in ${words}`]);
    for (const rule of ['hours', 'faa']) expect(found(endingAMinuteLater(duties), under(rule), words)).toEqual([]);
  });

  test.each([
    ['duty7', '2027-03-07', '11 h 30'],
    ['duty14', '2027-03-14', '11 h 30'],
    ['duty28', '2027-03-28', '11 h 30'],
    ['block28', '2027-03-28', '10 h'],
    ['blockYear', '2027-12-31', '10 h'],
    ['block12Months', '2028-02-29', '10 h'],
  ])('%s last holds 1 March on %s', (name, lastDate, length) => {
    const duties = daily('03-01', 1, '08:00', '19:30');
    expect(totalOn(name, '2027-02-28', duties)).toBe('0 min');
    expect(totalOn(name, lastDate, duties)).toBe(length);
    expect(totalOn(name, addDays(lastDate, 1), duties)).toBe('0 min');
  });

  test('a deadhead is duty and not block', () => {
    const duties = [flight('LHR-AMS', '03-01 08:00', '03-01 12:00', { type: 'deadhead' })];
    expect([totalOn('duty7', '2027-03-01', duties), totalOn('block28', '2027-03-01', duties)]).toEqual([
      '3 h',
      '0 min',
    ]);
  });

  test('a standby counts until its call-out, at the rule’s share', () => {
    const duties = [ground('standby', '03-01 06:00', '03-01 14:00'), ...daily('03-01', 1, '10:00', '16:00')];
    const editedRules = { easa: { ...PRESETS.easa.figures, standbyPercent: 25 } };
    expect(totalOn('duty7', '2027-03-01', duties)).toBe('10 h');
    expect(totalOn('duty7', '2027-03-01', duties, under('easa', { editedRules }))).toBe('7 h');
  });

  test('a duty across the date line falls on the base’s days', () => {
    const duties = [flight('HNL-AKL', '03-09 20:00', '03-11 06:00')];
    const on = (date) => totalOn('duty7', date, duties, under('easa', { baseIata: 'AKL' }));
    expect(['2027-03-09', '2027-03-10', '2027-03-11'].map(on)).toEqual(['0 min', '5 h', '11 h']);
  });

  test.each([
    ['LHR', '2027-03-28'],
    ['LHR', '2027-10-31'],
    ['AKL', '2027-04-04'],
    ['CAI', '2027-04-30'],
    ['HAV', '2027-11-07'],
  ])('equal a count hour by hour at %s, whose clocks change on %s', (baseIata, change) => {
    const stretches = fc.uniqueArray(fc.tuple(fc.integer({ min: -60, max: 40 }), fc.integer({ min: 1, max: 20 })), {
      selector: ([start]) => start,
    });
    const at = (hour) => Date.parse(change) + hour * HOUR;
    fc.assert(
      fc.property(stretches, fc.integer({ min: -2, max: 7 }), (worked, offset) => {
        const to = addDays(change, offset);
        const duties = worked.map(([start, length]) => ({
          ...ground('flight', utcDate(at(start))),
          reportAt: at(start),
          releaseAt: at(start + length),
        }));
        const hours = new Set(worked.flatMap(([start, length]) => Array.from({ length }, (_, hour) => start + hour)));
        const inWindow = [...hours].filter((hour) =>
          inSpan(wallTime(at(hour), findAirport(baseIata).zone).date, { from: addDays(to, -6), to }),
        );
        expect(totalOn('duty7', to, duties, under('easa', { baseIata }))).toBe(lengthText(inWindow.length * HOUR));
      }),
    );
  });
});

describe('EASA recovery', () => {
  const overdue = (duties, baseIata = 'LHR') => found(duties, under('easa', { baseIata }), 'recovery');

  test.each([
    ['03-01', '03-08', '08:00'],
    ['03-24', '03-31', '09:00'],
    ['10-27', '11-03', '07:00'],
  ])('168 hours from 08:00 on %s end on %s at %s', (first, last, release) => {
    const duties = [...daily(first, 7, '08:00', '12:00'), ...daily(last, 1, '04:00', release)];
    expect(overdue(duties)).toEqual([]);
    expect(overdue(endingAMinuteLater(duties))).toEqual([`${last} 168 h 01 without a recovery rest, limit 168 h`]);
  });

  test.each([
    ['LHR', '03-05 20:00', '03-07 08:00', true],
    ['LHR', '03-05 20:00', '03-07 07:59', false],
    ['LHR', '03-06 00:00', '03-07 14:00', true],
    ['LHR', '03-06 00:01', '03-07 14:00', false],
    ['LHR', '03-05 16:00', '03-07 06:00', true],
    ['LHR', '03-05 16:00', '03-07 05:59', false],
    // The clocks go forward, so the second night is an hour shorter.
    ['LHR', '03-26 16:00', '03-28 06:59', false],
    ['LHR', '03-26 16:00', '03-28 07:00', true],
    // The nights are those where the rest is taken, on either side of the date line.
    ['AKL', '03-05 20:00', '03-07 08:00', true],
    ['HNL', '03-05 20:00', '03-07 08:00', true],
    ['HNL', '03-05 10:00', '03-06 22:00', false],
  ])('a rest at %s from %s to %s counts: %s', (place, release, report, counts) => {
    const rest = ground('off', release, report, place);
    const leg = (depIata, arrIata, reportAt) => ({
      ...ground('flight', utcDate(reportAt)),
      ...{ depIata, arrIata, reportAt, releaseAt: reportAt + 4 * HOUR },
    });
    const duties = [
      ...daily(addDays(utcDate(rest.reportAt - 4 * HOUR), -4), 4, '12:00', '16:00'),
      leg('LHR', place, rest.reportAt - 4 * HOUR),
      leg(place, 'LHR', rest.releaseAt),
      ...daily(addDays(utcDate(rest.releaseAt), 1), 3, '12:00', '16:00'),
    ];
    expect(overdue(duties).length === 0).toBe(counts);
  });

  test('an all-day reserve is not a recovery rest, and a day off is', () => {
    const around = (type) => [
      ...daily('03-01', 4, '08:00', '12:00'),
      ground(type, '03-05'),
      ...daily('03-06', 3, '08:00', '12:00'),
    ];
    expect(overdue(around('off'))).toEqual([]);
    expect(overdue(around('reserve'))).toEqual(['03-08 172 h without a recovery rest, limit 168 h']);
  });
});

describe('FAA', () => {
  test.each([
    ['JFK', '03-01', '03-04', '14:00'],
    ['JFK', '03-11', '03-14', '15:00'],
    ['JFK', '11-04', '11-07', '13:00'],
    ['GUM', '03-01', '03-04', '14:00'],
  ])('24 hours off at %s in the week from %s end on %s at %s', (base, first, resumed, report) => {
    const [early, late] = [daily(first, 3, '08:00', '14:00', { base }), daily(resumed, 4, report, '20:00', { base })];
    const short = (duties) => found(duties, under('faa', { baseIata: base }), 'break');
    expect(short([...early, ...late])).toEqual([]);
    expect(short([...endingAMinuteLater(early), ...late])).toEqual([
      `${late.at(-1).date.slice(5)} Longest break 23 h 59, 24 h needed`,
    ]);
  });

  test('the day that the date line skips is not a day off', () => {
    const duties = [
      ...daily('03-01', 3, '08:00', '14:00', { base: 'HNL' }),
      flight('HNL-GUM', '03-04 08:00', '03-05 13:00'),
      ...daily('03-06', 3, '08:00', '14:00', { base: 'GUM' }),
    ];
    expect(found(duties, under('faa', { baseIata: 'HNL' }), 'break')).toEqual([
      '03-08 Longest break 19 h, 24 h needed',
    ]);
  });

  test.each([
    ['JFK-JFK', '03-01 06:00', '03-01 20:00'],
    ['JFK-JFK', '11-06 20:00', '11-07 09:00'],
    ['LAX-SYD', '03-10 21:00', '03-12 06:00'],
  ])('%s from %s to %s is the longest period without extra crew', (route, report, release) => {
    const duties = [flight(route, report, release)];
    const long = (changes) => found([{ ...endingAMinuteLater(duties)[0], ...changes }], under('faa'), 'one period');
    expect(found(duties, under('faa'), 'one period')).toEqual([]);
    expect(long({})).toEqual([`${report.slice(0, 5)} 14 h 01 in one period, limit 14 h`]);
    expect(long({ type: 'deadhead' })).toEqual([]);
  });
});

describe('an incomplete figure', () => {
  const march = { from: '2027-03-01', to: '2027-03-28' };
  const month = daily('03-01', 10, '08:00', '16:00', { every: 3 });
  const gaps = (duties, kind) => gapsIn(toPeriods(duties), march, kind);

  test('names the history that is missing', () => {
    expect(gaps(month, 'duty')).toEqual([]);
    expect(gaps(month.slice(1, -1), 'block')).toEqual(['no history before 4 Mar 2027', 'nothing after 25 Mar 2027']);
    expect(gaps(month.toSpliced(2, 2), 'duty')).toEqual(['nothing for 5 Mar – 12 Mar']);
  });

  test('counts the duties whose times are missing', () => {
    const duties = [
      ...month.with(1, { ...month[1], releaseAt: null }).with(2, { ...month[2], arrAt: null, releaseAt: null }),
      ground('reserve', '03-02'),
      ground('off', '03-03'),
    ];
    expect(gaps(duties, 'duty')).toEqual(['2 duties with no release time', '1 duty with no set hours']);
    expect(gaps(duties, 'block')).toEqual(['1 duty with no arrival time']);
  });
});
