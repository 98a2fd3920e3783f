import type { DutyPeriod } from '@/lib/duty';
import { findingsOf, gapsIn, ledgersOf, lengthOfHours, recoveriesOf, ruleOf, TOTALS, type Total } from '@/lib/limits';
import { lowest } from '@/lib/lists';
import type { Settings } from '@/lib/settings';
import { addDays, datesIn, inSpan, type DateKey, type DateSpan } from '@/lib/time';

const DAYS_BEHIND = 14;
const DAYS_AHEAD = { least: 7, most: 90 };

export interface Reading {
  date: DateKey;
  length: number;
}

/** One rolling total, day by day. */
export interface Trend {
  total: Total;
  limit?: number;
  readings: Reading[];
  current: Reading;
  /** The highest from today on. */
  peak: Reading;
  /** Why the figures may be too low. */
  gaps: string[];
}

export const isOver = ({ length }: Reading, { limit }: Trend): boolean => limit !== undefined && length > limit;

export const standingSpan = (today: DateKey): DateSpan => ({
  from: addDays(today, -DAYS_BEHIND),
  to: addDays(today, DAYS_AHEAD.most),
});

/** Where the user stands against their rule, today and through the duties ahead. */
export function standingOf(periods: DutyPeriod[], today: DateKey, settings: Settings) {
  const span = standingSpan(today);
  const isAhead = ({ date }: { date: DateKey }) => inSpan(date, { ...span, from: today });
  const ledgers = ledgersOf(periods, settings);
  const soonestEnd = addDays(today, DAYS_AHEAD.least);
  const lastWorked = ledgers.duty.entries.findLast(isAhead)?.date ?? today;
  const dates = datesIn({ ...span, to: lastWorked > soonestEnd ? lastWorked : soonestEnd });
  // Any duty ahead that lacks a time could be the real peak.
  const lastRostered = periods.findLast(isAhead)?.date ?? today;

  const trends = TOTALS.map((total): Trend => {
    const readingOn = (date: DateKey) => ({ date, length: ledgers[total.kind].totalOn(total, date) });
    const readings = dates.map(readingOn);
    const current = readingOn(today);
    const peak = lowest(readings.filter(isAhead), ({ length }) => -length) ?? current;
    const hours = ruleOf(settings).figures[total.name];
    const gaps = gapsIn(periods, { from: total.opens(today), to: lastRostered }, total.kind);
    return { total, limit: hours && lengthOfHours(hours), readings, current, peak, gaps };
  });

  const findings = findingsOf(periods, settings);
  return {
    trends,
    /** The duty ahead that comes closest to missing the weekly rest. */
    recovery: lowest(
      recoveriesOf(periods, settings).filter(({ period }) => isAhead(period)),
      ({ margin }) => margin,
    ),
    marked: periods
      .filter((period) => isAhead(period) && findings.has(period))
      .map((period) => ({ period, findings: findings.get(period) })),
  };
}

export type Standing = ReturnType<typeof standingOf>;
