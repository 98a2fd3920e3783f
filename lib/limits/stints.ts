import { isOnCall, isSector, type DutyFacts, type DutyPeriod } from '../duty';
import { HOUR } from '../time';
import type { Rule } from './presets';
import type { Stretch } from './terms';

export type Period = DutyPeriod<DutyFacts>;

export interface Shift extends Stretch {
  period: Period;
}

/** Work with no rest in it: one duty period, a standby and its call-out, or a duty and the training or deadhead after it. */
export interface Stint {
  shifts: Shift[];
  first: Shift;
  /** The shift that ends last. */
  last: Shift;
}

/** The longest notice of a call-out, and the longest break within a working day. */
const LONGEST_BREAK = 3 * HOUR;
/** Some rosters print an all-day duty as 00:00 to 23:59, which is shorter still when the clocks go forward. */
const ALL_DAY = 22.5 * HOUR;

export const flies = ({ duties }: Period): boolean => duties.some(({ type }) => type === 'flight');

/** Work whose hours are not known. */
export function isAllDay({ first, reportAt, endAt }: Period): boolean {
  return first.type !== 'off' && (!reportAt || !endAt || (!isSector(first) && endAt - reportAt > ALL_DAY));
}

/** The share of a period's time that counts as duty. */
export const dutyShare = (period: Period, { figures }: Rule): number =>
  isOnCall(period) ? figures.standbyPercent / 100 : 1;

function runsOn(before: Shift, next: Shift): boolean {
  const close = next.startAt - before.endAt <= LONGEST_BREAK;
  if (!isOnCall(before.period)) return close && !flies(next.period) && !isOnCall(next.period);
  return close || (!before.period.last.releaseAt && before.period.date === next.period.date);
}

/** In order of time, which across the date line is not the order of roster dates. */
export function stintsOf(periods: readonly Period[]): Stint[] {
  const shifts = periods
    .flatMap((period): Shift[] =>
      period.reportAt && period.endAt && !isAllDay(period)
        ? [{ period, startAt: period.reportAt, endAt: Math.max(period.reportAt, period.endAt) }]
        : [],
    )
    .sort((a, b) => a.startAt - b.startAt || Number(isOnCall(b.period)) - Number(isOnCall(a.period)));
  const stints: Stint[] = [];
  for (const shift of shifts) {
    const open = stints.at(-1);
    if (!open || !runsOn(open.last, shift)) {
      stints.push({ shifts: [shift], first: shift, last: shift });
      continue;
    }
    // A call-out ends its standby.
    if (isOnCall(open.last.period)) open.last.endAt = Math.min(open.last.endAt, shift.startAt);
    open.shifts.push(shift);
    if (shift.endAt >= open.last.endAt) open.last = shift;
  }
  return stints;
}

/** Where a period leaves the user, if it says. */
export const lastStop = ({ last }: Period): string | null => last.arrIata ?? last.depIata;
