import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { sampleDuties } from '@/dev/sampleDuties';
import { toPeriods } from '@/lib/duty';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { calendarText } from './calendarFile';

const duties = sampleDuties('2027-06-01', 3).map((duty, index) => ({ ...duty, id: `duty-${index}`, notes: 'Private' }));

function exported(list, now = 0) {
  const calendar = new ICAL.Component(ICAL.parse(calendarText(toPeriods(list), DEFAULT_SETTINGS, now)));
  return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

test('another parser reads each duty period as one event, from report to release', () => {
  expect(
    exported(duties).map(({ uid, summary, startDate, endDate }) => [uid, summary, `${startDate}`, `${endDate}`]),
  ).toEqual([
    ['duty-0@crosscheck', 'Day off', '2027-06-01', '2027-06-02'],
    ['duty-1@crosscheck', 'LHR → AMS → LHR → GVA → LHR', '2027-06-02T06:00:00Z', '2027-06-02T16:30:00Z'],
    ['duty-5@crosscheck', 'LHR → JFK', '2027-06-03T11:00:00Z', '2027-06-03T20:25:00Z'],
  ]);
});

test('a later export supersedes an earlier one', () => {
  const [[earlier], [later]] = [exported(duties, 1e12), exported(duties, 2e12)];
  expect(later.uid).toBe(earlier.uid);
  expect(later.sequence).toBeGreaterThan(earlier.sequence);
});

test('a name stays text, and notes stay out', () => {
  const label = 'Leave; a,b\nEND:VEVENT';
  expect(exported([{ ...duties[0], label }]).map(({ summary }) => summary)).toEqual([label]);
  expect(exported(duties).join()).not.toContain('Private');
});
