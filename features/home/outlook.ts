import { hasDuties, periodsAround, untimedWorkAfter } from '@/services/duties';
import { isOnCall, isSector, isUnderWay, showTime, type DisplaySettings, type DutyPeriod } from '@/lib/duty';
import { lowest } from '@/lib/lists';
import { widenSpan, type DateKey, type Instant } from '@/lib/time';
import type { Reader } from '@/services/db';

/** Roster dates and the phone's date can be two days apart across the date line. */
const DATE_SLACK = 3;

export async function loadHome(db: Reader, today: DateKey) {
  const periods = await periodsAround(db, widenSpan({ from: today, to: today }, DATE_SLACK));
  const untimed = await untimedWorkAfter(db, today);
  return { periods, untimed, isEmpty: periods.length === 0 && !(await hasDuties(db)) };
}

/** A roster may print a standby's full hours even though a flight took it over. */
function wasCalledOut(period: DutyPeriod, periods: DutyPeriod[]): boolean {
  const within = ({ reportAt, date }: DutyPeriod) =>
    period.reportAt && period.endAt && reportAt
      ? period.reportAt <= reportAt && reportAt <= period.endAt
      : date === period.date;
  return isOnCall(period) && periods.some((other) => isSector(other.first) && within(other));
}

/** What Home shows at a given moment. */
export function outlookAt(periods: DutyPeriod[], now: Instant, today: DateKey, settings: DisplaySettings) {
  const begun = periods.filter(({ reportAt }) => reportAt && reportAt <= now);
  const over = begun.filter(
    (period) => (period.last.releaseAt ?? period.last.arrAt ?? Infinity) <= now || wasCalledOut(period, begun),
  );
  const inProgress = begun.findLast((period) => isUnderWay(period, now) && !over.includes(period));
  const shownDate = ({ reportAt, first, date }: DutyPeriod) =>
    reportAt ? showTime(reportAt, first.depIata, settings).date : date;
  const others = periods.filter((period) => period !== inProgress && shownDate(period) === today);
  const todays = others.filter((period) => !over.includes(period));
  return {
    next: lowest(
      periods.filter(({ reportAt }) => reportAt && reportAt > now),
      ({ reportAt }) => reportAt ?? Infinity,
    ),
    inProgress,
    awaitingCall: [inProgress, ...todays].find(
      (period) => period && isOnCall(period) && !wasCalledOut(period, periods),
    ),
    todays,
    finished: others.filter((period) => over.includes(period)),
  };
}

export type Outlook = ReturnType<typeof outlookAt>;
