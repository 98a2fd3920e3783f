/** Milliseconds since 1970, UTC. */
export type Instant = number;
/** A calendar day with no zone: YYYY-MM-DD. */
export type DateKey = string;
/** YYYY-MM. */
export type MonthKey = string;
/** Both ends are included. */
export interface DateSpan {
  from: DateKey;
  to: DateKey;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const utcMidnight = (date: DateKey): Instant => Date.parse(`${date}T00:00:00Z`);

export function utcDate(at: Instant): DateKey {
  const date = new Date(at);
  const year = date.getUTCFullYear();
  // toISOString is several times slower, so it gets only the odd cases.
  if (!(year >= 1000 && year <= 9999)) return date.toISOString().slice(0, 10);
  const month = date.getUTCMonth() + 1;
  const day = date.getUTCDate();
  return `${year}${month < 10 ? '-0' : '-'}${month}${day < 10 ? '-0' : '-'}${day}`;
}

/** Null when the calendar has no such day. */
export function makeDate(year: number, month: number, day: number): DateKey | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? utcDate(date.getTime()) : null;
}

export const addDays = (date: DateKey, days: number): DateKey => utcDate(utcMidnight(date) + days * DAY);

export const daysBetween = (from: DateKey, to: DateKey): number => (utcMidnight(to) - utcMidnight(from)) / DAY;

/** Monday is 0. */
export const weekdayOf = (date: DateKey): number => (new Date(utcMidnight(date)).getUTCDay() + 6) % 7;

export const monthOf = (date: DateKey): MonthKey => date.slice(0, 7);

export function addMonths(month: MonthKey, months: number): MonthKey {
  return monthOf(utcDate(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + months)));
}

export function monthSpan(month: MonthKey): DateSpan {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export const inSpan = (date: DateKey, { from, to }: DateSpan): boolean => from <= date && date <= to;

export const widenSpan = ({ from, to }: DateSpan, days: number): DateSpan => ({
  from: addDays(from, -days),
  to: addDays(to, days),
});

export function datesIn({ from, to }: DateSpan): DateKey[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}
