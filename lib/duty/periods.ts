import { distinct, groupBy, sumOf } from '../lists';
import { MINUTE, type DateKey, type Instant } from '../time';
import { blockMinutes, dutyName, isSector, type Duty, type DutyFacts } from './duty';

/** The sectors that share a report time, or one ground duty or day off. */
export interface DutyPeriod<T extends DutyFacts = Duty> {
  duties: T[];
  first: T;
  last: T;
  date: DateKey;
  reportAt: Instant | null;
  /** The release, or failing that the last time that is known. */
  endAt: Instant | null;
}

/** Groups duties into periods, by roster date and then by report time, untimed ones last in their day. */
export function toPeriods<T extends DutyFacts>(duties: readonly T[]): DutyPeriod<T>[] {
  const groups = groupBy(duties, (duty) => (isSector(duty) && duty.reportAt) || duty);
  const order = (at: Instant | null) => at ?? Number.MAX_SAFE_INTEGER;
  return [...groups.values()]
    .map((group) => {
      const [first] = group.sort((a, b) => order(a.depAt) - order(b.depAt));
      const last = group.at(-1) ?? first;
      const endAt = last.releaseAt ?? last.arrAt ?? last.depAt ?? first.reportAt;
      return { duties: group, first, last, date: first.date, reportAt: first.reportAt, endAt };
    })
    .sort(
      (a, b) =>
        Number(a.date > b.date) - Number(a.date < b.date) ||
        order(a.reportAt) - order(b.reportAt) ||
        order(a.endAt) - order(b.endAt),
    );
}

export const isOnCall = ({ first: { type } }: DutyPeriod<DutyFacts>): boolean =>
  type === 'standby' || type === 'reserve';

export const isUnderWay = ({ reportAt, endAt }: DutyPeriod, now: Instant): boolean =>
  Boolean(reportAt && endAt && reportAt <= now && now < endAt);

/** "LGW → OTP → LGW", or a ground duty's name. */
export function periodName({ first, duties }: DutyPeriod<DutyFacts>): string {
  if (!isSector(first)) return dutyName(first);
  const stops = duties.flatMap(({ depIata, arrIata }, index) =>
    depIata === duties[index - 1]?.arrIata ? [arrIata] : [depIata, arrIata],
  );
  return stops.join(' → ');
}

/** Time on duty, counting once where a call-out overlaps its standby. */
function dutyMinutes(periods: readonly DutyPeriod<DutyFacts>[]): number {
  let countedUntil = 0;
  return sumOf(periods, ({ reportAt, endAt }) => {
    if (!reportAt || !endAt || endAt <= countedUntil) return 0;
    const length = endAt - Math.max(reportAt, countedUntil);
    countedUntil = endAt;
    return length / MINUTE;
  });
}

export function totalsOf(periods: readonly DutyPeriod<DutyFacts>[]) {
  const duties = periods.flatMap((period) => period.duties);
  return {
    blockMinutes: blockMinutes(duties),
    dutyMinutes: dutyMinutes(periods),
    sectors: duties.filter(({ type }) => type === 'flight').length,
    daysOff: distinct(duties.filter(({ type }) => type === 'off').map(({ date }) => date)).length,
  };
}
