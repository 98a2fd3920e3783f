import { lowest } from '../lists';
import { DAY, twoDigits, utcDate, type DateKey, type DateSpan, type MonthKey } from '../time';

export interface PrintedDate {
  text: string;
  day: number;
  month?: number;
  year?: number;
  weekday?: number;
  /** All digits, so day and month could be the other way round. */
  eitherOrder?: boolean;
  /** Days after this date, where a trip's days are numbered from its first. */
  later?: number;
}

export interface SettledDate {
  /** As printed. */
  text: string;
  /** Null when no such day exists. */
  date: DateKey | null;
  warning?: string;
}

/** What the rest of the file says about when it is. */
export interface DateHints {
  today: DateKey;
  period?: [PrintedDate, PrintedDate];
  titleMonth?: MonthKey;
}

// Many readings of a file are weighed, so they count in whole numbers: days since 1970 and months since year 0.
const monthCount = (key: MonthKey) => Number(key.slice(0, 4)) * 12 + Number(key.slice(5, 7)) - 1;
const firstDayOf = (month: number) => Math.round(Date.UTC(Math.floor(month / 12), month % 12) / DAY);
const weekdayOfDay = (day: number) => (day + 3) % 7;

/** Costs are in days, so that they can be weighed against how far a reading jumps about. */
const IMPOSSIBLE_DATE = 60;
const WRONG_WEEKDAY = 30;
/** A day number must drop by more than this to start a new month. */
const SMALLEST_WRAP = 7;
const LONGEST_GAP = 45;

function inOrder(printed: PrintedDate, monthFirst: boolean): PrintedDate {
  const { text, day, month = 0, year, weekday, eitherOrder, later } = printed;
  return monthFirst && eitherOrder ? { text, day: month, month: day, year, weekday, eitherOrder, later } : printed;
}

export function withWeekday(
  { day, month, year, eitherOrder, later }: PrintedDate,
  weekday: number | undefined,
  text: string,
): PrintedDate {
  return { text, day, month, year, weekday, eitherOrder, later };
}

/** Roughly how many days one printed date is after another, taking the likelier order of day and month. */
export function daysAfter(earlier: PrintedDate, later: PrintedDate): number {
  const dayFirst = forwardGap(earlier, later);
  return earlier.eitherOrder ? Math.min(dayFirst, forwardGap(inOrder(earlier, true), inOrder(later, true))) : dayFirst;
}

function forwardGap(from: PrintedDate, to: PrintedDate): number {
  const months = from.month && to.month ? (to.month - from.month + 12) % 12 : Number(to.day < from.day);
  const gap = to.day - from.day + months * (from.day < 28 ? 30 : from.day);
  return gap < 0 || Math.max(from.month ?? 0, to.month ?? 0) > 12 ? Infinity : gap;
}

/** Fills in a missing year or month from the date before. Days alone only run forward. */
function monthNear({ day, month, year }: PrintedDate, previousMonth: number, previousDay = 0): number {
  if (month === undefined) return previousMonth + Number(day < previousDay - SMALLEST_WRAP);
  return (year ?? Math.round((previousMonth - month + 1) / 12)) * 12 + month - 1;
}

function dayIn(months: number, { day, month = 1, later = 0 }: PrintedDate): number | undefined {
  const count = firstDayOf(months) + day - 1;
  const exists = month >= 1 && month <= 12 && day >= 1 && (day <= 28 || count < firstDayOf(months + 1));
  return exists ? count + later : undefined;
}

function readPeriod({ period, titleMonth, today }: DateHints, monthFirst: boolean) {
  const month = monthCount(titleMonth ?? today);
  if (period) {
    const [opening, closing] = [inOrder(period[0], monthFirst), inOrder(period[1], monthFirst)];
    const lastMonth = monthNear(closing, opening.year ? monthNear(opening, month) : month);
    const firstMonth = monthNear(opening, lastMonth);
    const [from, to] = [dayIn(firstMonth, opening), dayIn(lastMonth, closing)];
    if (from && to && from <= to) return { month: firstMonth, from, to, printed: true };
  }
  return { month, from: firstDayOf(month), to: firstDayOf(month + 1) - 1, printed: false };
}

function readInOrder(printed: PrintedDate[], hints: DateHints, monthFirst: boolean) {
  const period = readPeriod(hints, monthFirst);
  const anchored = period.printed || hints.titleMonth !== undefined;
  const dates = printed.map((one) => inOrder(one, monthFirst));
  const shifts = dates[0]?.year || (anchored && dates[0]?.month) ? [] : anchored ? [-1, 1] : [1, -1, 2, -2, -12, 12];
  function readFrom(shift: number) {
    let [month, dayOfMonth] = [period.month + shift, 0];
    let previous: number | undefined;
    let cost = period.printed ? period.to - period.from : hints.period ? 10 * IMPOSSIBLE_DATE : 0;
    const days = dates.map((one) => {
      const ownMonth = monthNear(one, month, dayOfMonth);
      const day = dayIn(ownMonth, one);
      if (day === undefined) return void (cost += IMPOSSIBLE_DATE);
      cost += Math.abs(day - (previous ?? day));
      if (anchored) cost += Math.max(0, period.from - day, day - period.to);
      if (one.weekday !== undefined && one.weekday !== weekdayOfDay(day)) cost += WRONG_WEEKDAY;
      month = ownMonth;
      dayOfMonth = one.day;
      return (previous = day);
    });
    return { days, cost, period, anchored };
  }
  const likeliest = readFrom(0);

  return lowest([likeliest, ...shifts.map(readFrom)], ({ cost }) => cost) ?? likeliest;
}

/** A date that breaks the order of its neighbours was probably misprinted or misread. */
function isOutOfPlace(day: number, before: number | undefined, after: number | undefined): boolean {
  if (before === undefined || after === undefined) return Math.abs(day - (before ?? after ?? day)) > LONGEST_GAP;
  return before <= after && (day < before - 2 || day > after + 2);
}

/** Settles day and month order, months and years for a whole file at once, since one date alone rarely tells. */
export function settleDates(printed: PrintedDate[], hints: DateHints): { dates: SettledDate[]; period?: DateSpan } {
  const dayFirst = readInOrder(printed, hints, false);
  const ambiguous = hints.period?.[0].eitherOrder || printed.some(({ eitherOrder }) => eitherOrder);
  const monthFirst = ambiguous ? readInOrder(printed, hints, true) : dayFirst;
  const { days, period, anchored } = monthFirst.cost < dayFirst.cost ? monthFirst : dayFirst;
  const monthIsGuessed = !anchored && printed.every(({ month, weekday }) => !month && weekday === undefined);

  let known = { month: '', eve: 0 };
  function keyOf(day: number): DateKey {
    if (day > known.eve && day <= known.eve + 28) return known.month + twoDigits(day - known.eve);
    const key = utcDate(day * DAY);
    known = { month: key.slice(0, 8), eve: day - Number(key.slice(8)) };
    return key;
  }

  function warningOn(day: number, index: number): string | undefined {
    const weekday = printed[index]?.weekday;
    if (monthIsGuessed) return 'The file does not say which month it is for.';
    if (monthFirst.cost === dayFirst.cost && monthFirst.days[index] !== day)
      return 'The file does not show whether the day or the month comes first. It was read day first.';
    if (weekday !== undefined && weekday !== weekdayOfDay(day))
      return 'The weekday printed beside this date does not match it.';
    return isOutOfPlace(day, days[index - 1], days[index + 1]) ? 'This date is out of order in the roster.' : undefined;
  }
  return {
    dates: printed.map(({ text }, index) => {
      const day = days[index];
      return day === undefined ? { text, date: null } : { text, date: keyOf(day), warning: warningOn(day, index) };
    }),
    period: period.printed ? { from: utcDate(period.from * DAY), to: utcDate(period.to * DAY) } : undefined,
  };
}
