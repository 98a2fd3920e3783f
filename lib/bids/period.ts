import { commonest, lowest } from '../lists';
import {
  addDays,
  addMonths,
  datesIn,
  daysBetween,
  inSpan,
  makeDate,
  monthOf,
  monthSpan,
  twoDigits,
  weekdayOf,
  type DateKey,
  type DateSpan,
  type MonthKey,
} from '../time';
import { findDates, isRange, MONTH, monthNamed, readingsOf, sameDayAround, type DateMention } from './dates';
import type { DayColumn } from './dayHeaders';

/** Shorter ranges are bidding windows, and longer ones are seasons. */
const PERIOD_DAYS = { least: 20, most: 95 };
const COVER_ROWS = 8;
const NAMED_MONTH = new RegExp(
  `(?<![A-Z0-9])(${MONTH})(?:[-,. ]{0,2}(20\\d\\d)|(?:-| ?['’])?(\\d\\d)\\b)?|\\b(20\\d\\d)[-/](0\\d|1[0-2])\\b|\\b(0\\d|1[0-2])/(20\\d\\d)\\b`,
  'g',
);

/** What a package's titles say about when it is. */
export interface Calendar {
  range?: DateSpan;
  month?: MonthKey;
  yearPrinted: boolean;
  /** The range, or else the month, or else the month of the import. */
  expected: DateSpan;
}

const nearestYear = (month: number, today: DateKey) =>
  Number(today.slice(0, 4)) + Math.round((Number(today.slice(5, 7)) - month) / 12);

function spanBetween(first: DateMention, last: DateMention, yearOf: (month: number) => number): DateSpan[] {
  const [opening, closing] = [first.month ?? last.month, last.month ?? first.month];
  if (!opening || !closing) return [];
  const newYear = Number(closing < opening);
  const year = first.year ?? (last.year ? last.year - newYear : yearOf(opening));
  const [from, to] = [makeDate(year, opening, first.day), makeDate(last.year ?? year + newYear, closing, last.day)];
  if (!from || !to) return [];
  return daysBetween(from, to) >= PERIOD_DAYS.least && daysBetween(from, to) <= PERIOD_DAYS.most ? [{ from, to }] : [];
}

function rangesIn(text: string, near: DateKey): DateSpan[] {
  return findDates(text, true).flatMap((first, index, mentions) => {
    // The second may be two away, after a short year: "01 MAR 27 - 31 MAR 27".
    const last = mentions.slice(index + 1, index + 3).find((other) => isRange(text, first, other));
    if (!last) return [];
    return readingsOf(first).flatMap((reading, order) =>
      spanBetween(reading, readingsOf(last)[order] ?? last, (month) => nearestYear(month, near)),
    );
  });
}

const monthKey = (month: number, year: number | undefined, today: DateKey) =>
  `${year || nearestYear(month, today)}-${twoDigits(month)}`;

/** Months that are named by themselves and not as part of a date, the surest first: "may" is also a verb. */
function monthsIn(texts: string[], today: DateKey): MonthKey[] {
  const found = texts.flatMap((text) => {
    const dates = findDates(text);
    return [...text.matchAll(NAMED_MONTH)].flatMap((match) => {
      const [, name = '', fullYear, shortYear, isoYear, isoMonth, month, lastYear] = match;
      const year = Number(fullYear ?? isoYear ?? lastYear ?? `20${shortYear}`);
      const inDate = dates.some(
        (date) =>
          date.start <= match.index && match.index < date.end && (date.start < match.index || date.year || !shortYear),
      );
      if (inDate || (shortYear && Math.abs(year - Number(today.slice(0, 4))) > 1)) return [];
      return {
        key: monthKey(monthNamed(name) ?? Number(isoMonth ?? month), year, today),
        doubt: !year ? 2 : shortYear ? 1 : 0,
      };
    });
  });
  return found.sort((a, b) => a.doubt - b.doubt).map(({ key }) => key);
}

function monthOfRows(rows: string[], today: DateKey): MonthKey | undefined {
  const dates = rows.flatMap((row) => findDates(row)).flatMap(readingsOf);
  return commonest(dates.flatMap(({ month, year }) => (month && month <= 12 ? monthKey(month, year, today) : [])));
}

/** The titles above the lines are trusted first, since covers and notices hold other dates too. */
export function readCalendar(titles: string[], notices: string[], rows: string[], today: DateKey): Calendar {
  const titled = monthsIn(titles, today)[0];
  const mentioned = titled ?? monthsIn(notices, today)[0];
  const ranges = (texts: string[]) => texts.flatMap((text) => rangesIn(text, mentioned ? `${mentioned}-01` : today));
  const range = ranges(titles)[0] ?? ranges(notices).find((span) => !titled || inSpan(`${titled}-15`, span));
  const month = range
    ? monthsIn([...titles, ...notices.slice(0, COVER_ROWS)], range.from).find((key) => inSpan(`${key}-15`, range))
    : (titled ?? monthOfRows(rows, today) ?? mentioned);
  return {
    range,
    month,
    yearPrinted: [...titles, ...notices.slice(0, COVER_ROWS)].some((text) => /20\d\d\b/.test(text)),
    expected: range ?? monthSpan(month ?? monthOf(today)),
  };
}

/** The date of the first of some consecutive day columns, and whether everything printed over them agrees with it. */
export function dateColumns(columns: DayColumn[], { expected, range, month, yearPrinted }: Calendar) {
  const dated = Boolean(range ?? month);
  const judge = (start: DateKey) => {
    const dates = datesIn({ from: start, to: addDays(start, columns.length - 1) });
    const fits = dates.every((date, index) => {
      const { day, month: printed, weekday = weekdayOf(date) } = columns[index] ?? {};
      return (
        day === Number(date.slice(8)) &&
        weekday === weekdayOf(date) &&
        (!printed || printed === Number(date.slice(5, 7)))
      );
    });
    // Where no year is printed, the weekdays choose one.
    const years = dated && !yearPrinted ? Math.round(daysBetween(expected.from, start) / 365) : 0;
    const span = { from: shiftYears(expected.from, years), to: shiftYears(expected.to, years) };
    const inside = dates.filter((date) => inSpan(date, span)).length;
    const distance = Math.abs(daysBetween(expected.from, start)) / 365;
    return { start, fits, years, cost: (dated && inside === 0 ? 1000 : 0) + (fits ? 0 : 100) - inside + distance };
  };
  const reach = dated && yearPrinted ? 3 : 26;
  return lowest(sameDayAround(columns[0]?.day ?? 1, expected.from, reach, reach).map(judge), ({ cost }) => cost);
}

export const shiftYears = (date: DateKey, years: number): DateKey =>
  addMonths(monthOf(date), 12 * years) + date.slice(7);

/** The periods that the package could mean, likeliest first. Grids often run on for some days past the period. */
export function possiblePeriods({ range, month, expected }: Calendar, grid: DateSpan | undefined): DateSpan[] {
  if (!grid) return [expected];
  // Some systems print the day after the period as its end.
  if (range) return [grid.to === addDays(range.to, -1) ? { ...range, to: grid.to } : range];
  const calendarMonth = monthSpan(month ?? mainMonth(grid));
  if (grid.from > calendarMonth.from || grid.to < calendarMonth.to) return [grid];
  return grid.from === calendarMonth.from && daysBetween(calendarMonth.to, grid.to) < 14
    ? [calendarMonth, grid]
    : [grid, calendarMonth];
}

export const mainMonth = (span: DateSpan): MonthKey => commonest(datesIn(span).map(monthOf)) ?? monthOf(span.from);
