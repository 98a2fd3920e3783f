import { zoneOf } from '../airports';
import type { Settings } from '../settings';
import { addDays, datesIn, MINUTE, placeTime, wallTime, type DateKey, type DateSpan, type Instant } from '../time';
import { PRESETS, type Rule } from './presets';

export interface Stretch {
  startAt: Instant;
  endAt: Instant;
}

/** The chosen rule, with the user's own figures if they edited it. */
export function ruleOf({ restRule, restMinHours, editedRules }: Settings): Rule {
  if (restRule === 'hours')
    return {
      name: 'Your set hours',
      restMatchesDuty: false,
      figures: { restAtBase: restMinHours, restAway: restMinHours, standbyPercent: 100 },
    };
  const [preset, figures] = [PRESETS[restRule], editedRules[restRule]];
  return figures ? { ...preset, name: `${preset.name} (edited)`, figures } : preset;
}

/** A figure in hours as milliseconds, to the minute, so that 10.1 hours is exactly 10 h 06. */
export const lengthOfHours = (hours: number): number => Math.round(hours * 60) * MINUTE;

/** The clock whose midnights part the days. As with every time shown, its label says so when it is not the base's. */
export function dayClock({ baseIata, airportZones }: Settings) {
  const zone = zoneOf(baseIata, airportZones);
  return zone ? { zone, label: `${baseIata} time` } : { zone: 'UTC', label: 'UTC' };
}

function startOfDay(date: DateKey, zone: string): Instant {
  const { at, clockChange } = placeTime(date, 0, zone);
  // Cairo, Santiago and Havana jump from 23:59 to 01:00.
  return clockChange === 'skipped' ? placeTime(date, -1, zone).at + MINUTE : at;
}

export const wholeDays = ({ from, to }: DateSpan, zone: string): Stretch => ({
  startAt: startOfDay(from, zone),
  endAt: startOfDay(addDays(to, 1), zone),
});

/** A stretch that ends at midnight does not touch the next day. */
export function datesTouched({ startAt, endAt }: Stretch, zone: string): DateKey[] {
  return datesIn({ from: wallTime(startAt, zone).date, to: wallTime(Math.max(startAt, endAt - 1), zone).date });
}

export const overlapOf = (a: Stretch, b: Stretch): number =>
  Math.max(0, Math.min(a.endAt, b.endAt) - Math.max(a.startAt, b.startAt));
