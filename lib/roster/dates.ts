import { lowest, sumOf } from '../lists';
import { addMonths, daysBetween, makeDate, monthOf, weekdayOf, type DateKey } from '../time';

export interface PrintedDate {
  text: string;
  day: number;
  month?: number;
  year?: number;
  weekday?: number;
  /** All digits, so day and month could be the other way round. */
  eitherOrder?: boolean;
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
  titleMonth?: string;
}

/** Costs are in days, so that they can be weighed against how far a reading jumps about. */
const IMPOSSIBLE_DATE = 60;
const WRONG_WEEKDAY = 30;

const inOrder = (printed: PrintedDate, monthFirst: boolean): PrintedDate =>
  monthFirst && printed.eitherOrder ? { ...printed, day: printed.month ?? 0, month: printed.day } : printed;

/** Fills in a missing year or month from the date before. Days alone only run forward. */
function complete({ day, month, year }: PrintedDate, previous: DateKey): DateKey | null {
  if (month === undefined) {
    const key = addMonths(monthOf(previous), day < Number(previous.slice(8)) - 1 ? 1 : 0);
    return makeDate(Number(key.slice(0, 4)), Number(key.slice(5)), day);
  }
  const nearestYear = Number(previous.slice(0, 4)) + Math.round((Number(previous.slice(5, 7)) - month) / 12);
  return makeDate(year ?? nearestYear, month, day);
}

function readFrom(start: DateKey, printed: PrintedDate[], hints: DateHints, monthFirst: boolean) {
  const [opening, closing] = hints.period?.map((end) => inOrder(end, monthFirst)) ?? [];
  const to = closing && complete(closing, start);
  const from = opening && complete(opening, to ?? start);
  const period = from && to && from <= to ? { from, to } : undefined;
  let cost = period ? daysBetween(period.from, period.to) : opening ? 10 * IMPOSSIBLE_DATE : 0;
  let previous = period?.from ?? start;
  let anchored = Boolean(period ?? hints.titleMonth);
  const dates = printed.map((one): SettledDate => {
    const date = complete(inOrder(one, monthFirst), previous);
    const { text } = one;
    if (!date) return { text, date };
    if (anchored) cost += Math.abs(daysBetween(previous, date));
    [previous, anchored] = [date, true];
    const fits = one.weekday === undefined || one.weekday === weekdayOf(date);
    return fits ? { text, date } : { text, date, warning: 'The weekday printed beside this date does not match it.' };
  });
  cost += sumOf(dates, ({ date, warning }) => (!date ? IMPOSSIBLE_DATE : warning ? WRONG_WEEKDAY : 0));
  return { dates, period, cost };
}

/** Settles day and month order, months and years for a whole file at once, since one date alone rarely tells. */
export function settleDates(printed: PrintedDate[], hints: DateHints) {
  const fromTitle = hints.titleMonth ? [0, -1] : undefined;
  const starts = (fromTitle ?? [0, 1, -1, -12, 12]).map(
    (shift) => `${addMonths(hints.titleMonth ?? monthOf(hints.today), shift)}-01`,
  );
  const bestReading = (monthFirst: boolean) => {
    const start = lowest(starts, (candidate) => readFrom(candidate, printed, hints, monthFirst).cost) ?? hints.today;
    return readFrom(start, printed, hints, monthFirst);
  };
  const dayFirst = bestReading(false);
  if (![...printed, ...(hints.period ?? [])].some(({ eitherOrder }) => eitherOrder)) return dayFirst;
  const monthFirst = bestReading(true);
  if (monthFirst.cost !== dayFirst.cost) return monthFirst.cost < dayFirst.cost ? monthFirst : dayFirst;
  const dates = dayFirst.dates.map((settled, index) =>
    settled.date === monthFirst.dates[index]?.date
      ? settled
      : {
          ...settled,
          warning: 'The file does not show whether the day or the month comes first. It was read day first.',
        },
  );
  return { ...dayFirst, dates };
}
