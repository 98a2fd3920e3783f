import { expect, test } from 'vitest';
import { toPeriods } from '@/lib/duty';
import { findClashes } from './clashes';

const duty = (day, type, more = {}) => ({ date: `2027-03-0${day}`, type, reportAt: null, ...more });
const flight = (day, depIata, arrIata, report, hours) => {
  const reportAt = Date.parse(`2027-03-0${day}T${report}Z`);
  return duty(day, 'flight', { depIata, arrIata, reportAt, releaseAt: reportAt + hours * 3_600_000 });
};

test('duties, layovers and leave clash with working days, and plain days off do not', () => {
  const schedule = toPeriods([
    flight(1, 'LHR', 'JFK', '09:00', 10),
    flight(3, 'JFK', 'LHR', '22:00', 9),
    duty(5, 'off'),
    duty(6, 'off', { label: 'Annual leave' }),
    duty(7, 'training'),
    duty(8, 'training'),
  ]);
  const line = { days: 'OWOWWU', pattern: [{ date: '2027-03-07' }] };
  expect(
    findClashes(line, { from: '2027-03-01', to: '2027-03-06' }, schedule, { baseIata: 'LHR', airportZones: {} }),
  ).toEqual([
    { date: '2027-03-02', duty: 'Layover in JFK', certain: true },
    { date: '2027-03-04', duty: 'JFK → LHR', certain: true },
    { date: '2027-03-06', duty: 'Annual leave', certain: false },
    { date: '2027-03-07', duty: 'Training', certain: true },
  ]);
});
