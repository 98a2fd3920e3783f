import { zoneOf } from '../airports';
import type { Settings } from '../settings';
import { counted } from '../text';
import { addDays, HOUR, lengthText, placeTime } from '../time';
import { isAllDay, lastStop, stintsOf, type Period, type Shift } from './stints';
import { datesTouched, dayClock, lengthOfHours, overlapOf, ruleOf, wholeDays, type Stretch } from './terms';

/** How a period stands against the weekly rest. */
export interface Recovery {
  period: Period;
  /** Negative when the rule is not met. */
  margin: number;
  figures: string;
  rule: string;
}

const LOCAL_NIGHT = { length: 8 * HOUR, fromMinutes: 22 * 60, untilMinutes: 8 * 60 };

function localNights(free: Stretch, zone: string): number {
  return datesTouched(free, zone).filter((morning) => {
    const startAt = placeTime(addDays(morning, -1), LOCAL_NIGHT.fromMinutes, zone).at;
    const endAt = placeTime(morning, LOCAL_NIGHT.untilMinutes, zone).at;
    return overlapOf(free, { startAt, endAt }) >= LOCAL_NIGHT.length;
  }).length;
}

/** All work in order of time, each with the time off before it. An all-day duty takes its whole day. */
function workAndBreaks(periods: readonly Period[], zone: string) {
  const shifts: Shift[] = [
    ...stintsOf(periods).flatMap((stint) => stint.shifts),
    ...periods
      .filter(isAllDay)
      .map((period) => ({ period, ...wholeDays({ from: period.date, to: period.date }, zone) })),
  ];
  let latest: Shift | undefined;
  return shifts
    .sort((a, b) => a.startAt - b.startAt)
    .map((shift) => {
      const free = { startAt: latest?.endAt ?? -Infinity, endAt: shift.startAt };
      const freeAt = latest && lastStop(latest.period);
      if (shift.endAt > free.startAt) latest = shift;
      return { ...shift, free, freeAt };
    });
}

/** Time before the first known duty counts as time off, so missing history never raises a warning. */
export function recoveriesOf(periods: readonly Period[], settings: Settings): Recovery[] {
  const { name, figures } = ruleOf(settings);
  const { recovery, recoveryNights = 0, recoveryApart, recoveryDays } = figures;
  if (!recovery) return [];
  const needed = lengthOfHours(recovery);
  const { zone } = dayClock(settings);
  const work = workAndBreaks(periods, zone);

  if (recoveryApart) {
    const limit = lengthOfHours(recoveryApart);
    const rule = `${name} recovery of ${lengthText(needed)} with ${counted(recoveryNights, 'local night')}`;
    let recoveredAt = 0;
    return work.map(({ period, startAt, endAt, free, freeAt }, index) => {
      const nights = () => localNights(free, (freeAt && zoneOf(freeAt, settings.airportZones)) || zone);
      if (index === 0 || (free.endAt - free.startAt >= needed && nights() >= recoveryNights)) recoveredAt = startAt;
      const run = endAt - recoveredAt;
      const text = `${lengthText(run)} without a recovery rest, limit ${lengthText(limit)}`;
      return { period, margin: limit - run, figures: text, rule };
    });
  }
  if (!recoveryDays) return [];

  const afterAll = { startAt: Math.max(...work.map(({ endAt }) => endAt)), endAt: Infinity };
  const breaks = [...work.map(({ free }) => free), afterAll];
  return work.map((shift) => {
    const longestBreaks = datesTouched(shift, zone).map((to) => {
      const days = wholeDays({ from: addDays(to, 1 - recoveryDays), to }, zone);
      return Math.max(...breaks.map((free) => overlapOf(free, days)));
    });
    const longest = Math.min(...longestBreaks);
    return {
      period: shift.period,
      margin: longest - needed,
      figures: `Longest break ${lengthText(longest)}, ${lengthText(needed)} needed`,
      rule: `${name} time off in any ${recoveryDays} calendar days`,
    };
  });
}
