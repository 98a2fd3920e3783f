import { hasDuties, periodsAround } from '@/services/duties';
import { showTime, type DisplaySettings, type DutyPeriod } from '@/lib/duty';
import { lowest } from '@/lib/lists';
import { widenSpan, type DateKey, type Instant } from '@/lib/time';
import type { Reader } from '@/services/db';

/** Roster dates and the phone's date can be two days apart across the date line. */
const DATE_SLACK = 3;

export async function loadHome(db: Reader, today: DateKey) {
  const periods = await periodsAround(db, widenSpan({ from: today, to: today }, DATE_SLACK));
  return { periods, isEmpty: periods.length === 0 && !(await hasDuties(db)) };
}

/** What Home shows at a given moment. */
export function outlookAt(periods: DutyPeriod[], now: Instant, today: DateKey, settings: DisplaySettings) {
  const inProgress = periods.findLast(({ reportAt, endAt }) => reportAt && endAt && reportAt <= now && now < endAt);
  const shownDate = ({ reportAt, first, date }: DutyPeriod) =>
    reportAt ? showTime(reportAt, first.depIata, settings).date : date;
  return {
    next: lowest(
      periods.filter(({ reportAt }) => reportAt && reportAt > now),
      ({ reportAt }) => reportAt ?? Infinity,
    ),
    inProgress,
    todays: periods.filter((period) => period !== inProgress && shownDate(period) === today),
  };
}
