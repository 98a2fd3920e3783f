import { lowest } from '../lists';
import { MONTH_NAMES, WEEKDAY_NAMES } from '../roster/vocabulary';
import {
  addMonths,
  datesIn,
  daysBetween,
  inSpan,
  makeDate,
  monthOf,
  weekdayOf,
  widenSpan,
  type DateKey,
  type DateSpan,
} from '../time';

/** A date in a row's text, with whichever parts are printed. */
export interface DateMention {
  day: number;
  month?: number;
  year?: number;
  weekday?: number;
  /** All digits, so day and month could be the other way round. */
  eitherOrder?: boolean;
  start: number;
  end: number;
}

/** How far a trip may run outside the period. */
const SPILL_DAYS = 10;

export const MONTH = `(?:${MONTH_NAMES.flat().join('|')})(?![A-Z])`;
const WEEKDAY = `(?:${WEEKDAY_NAMES.flat().join('|')}|MO|TU|WE|TH|FR|SA|SU)(?![A-Z])`;
const DAY = '(\\d\\d?)(?:ST|ND|RD|TH)?';

export const monthNamed = (name: string): number | undefined =>
  MONTH_NAMES.findIndex((names) => names.includes(name)) + 1 || undefined;

const CALENDAR_WORD = new RegExp(`^(?:${MONTH}|${WEEKDAY}|DAY|WEEK|WK)$`);
export const isCalendarWord = (word: string): boolean => CALENDAR_WORD.test(word);

const ABBREVIATIONS = WEEKDAY_NAMES.map(
  ([name = '']) => new Set([...name].flatMap((_, end) => [name.slice(0, end + 1), `${name.slice(0, end + 1)}.`])),
);

/** "T", "TU" and "TUES." can all be Tuesday. */
export const abbreviates = (text: string, weekday: number): boolean => ABBREVIATIONS[weekday % 7]?.has(text) ?? false;

type Parts = Omit<DateMention, 'start' | 'end'>;

const parts = (day = '', month = '', year = '', eitherOrder = false): Parts => ({
  day: Number(day),
  month: monthNamed(month) ?? Number(month),
  year: year ? 2000 + (Number(year) % 100) : undefined,
  eitherOrder,
});

const withWeekday = (day = '', name = ''): Parts => ({
  day: Number(day),
  weekday: WEEKDAY_NAMES.findIndex((_, weekday) => abbreviates(name, weekday)),
});

const FORMS = (
  [
    ['(20\\d\\d)[-/.](\\d\\d?)[-/.](\\d\\d?)', ([year, month, day]) => parts(day, month, year)],
    ['(\\d\\d?)([-/.])(\\d\\d?)\\2(20\\d\\d|\\d\\d)', ([day, , month, year]) => parts(day, month, year, true)],
    ['(\\d\\d?)(?:/(\\d\\d?)|\\.(\\d\\d?)\\.)', ([day, slashed, dotted]) => parts(day, slashed ?? dotted, '', true)],
    [
      `${DAY}[-./ ]{0,2}(${MONTH})(?:[-/,. ]{0,2}(20\\d\\d)|(\\d\\d)|(?<=[-/][A-Z]+)[-/](\\d\\d))?`,
      ([day, month, ...years]) => parts(day, month, years.find(Boolean)),
    ],
    [`(${MONTH})[-. ]{0,2}${DAY}(?:,? (20\\d\\d))?`, ([month, day, year]) => parts(day, month, year)],
    [
      `(?<![^\\t])(${WEEKDAY})[.,\\s]{0,2}${DAY}(?![-./]\\d|[-./ ]{0,2}${MONTH})`,
      ([name, day]) => withWeekday(day, name),
    ],
    [`(?<![^\\t])${DAY}\\s?(${WEEKDAY})`, ([day, name]) => withWeekday(day, name)],
  ] satisfies [string, (groups: (string | undefined)[]) => Parts][]
).map(([pattern, read]) => ({ pattern: new RegExp(`${pattern}(?![A-Z0-9]|[:.]\\d)`, 'y'), read }));

const MAY_HOLD_A_DATE = new RegExp(`\\d[-/.]\\d|${MONTH}|${WEEKDAY}`);

function dateAt(text: string, start: number): DateMention | undefined {
  for (const { pattern, read } of FORMS) {
    pattern.lastIndex = start;
    const match = pattern.exec(text);
    if (match) return { ...read(match.slice(1)), start, end: pattern.lastIndex };
  }
  return undefined;
}

/** The dates in folded text. With `bareDays`, a lone number counts as a day of the month. */
export function findDates(text: string, bareDays = false): DateMention[] {
  const found: DateMention[] = [];
  if (!bareDays && !MAY_HOLD_A_DATE.test(text)) return found;
  for (const { 0: word, index: start } of text.matchAll(/[A-Z0-9]+(?:[:.]\d+)*/g)) {
    if (start < (found.at(-1)?.end ?? 0)) continue;
    const mention = dateAt(text, start);
    if (mention) found.push(mention);
    else if (bareDays && /^\d\d?(ST|ND|RD|TH)?$/.test(word))
      found.push({ day: parseInt(word), start, end: start + word.length });
  }
  return found;
}

export const readingsOf = (date: DateMention): DateMention[] =>
  date.eitherOrder ? [date, { ...date, day: date.month ?? 0, month: date.day }] : [date];

/** Whether only a dash or "to" stands between two dates. */
export const isRange = (text: string, first: DateMention, second: DateMention): boolean =>
  RANGE_LINK.test(text.slice(first.end, second.start));
const RANGE_LINK = new RegExp(
  `^(?: \\d\\d)?\\s*(?:-+|TO|THRU|THROUGH|UNTIL|ENDS?(?: DATE)?|→)[\\s:]*(?:${WEEKDAY},? )?$`,
);

/** That day of the month, in each month from `before` months earlier than the date to `after` months later. */
export function sameDayAround(day: number, date: DateKey, before: number, after: number): DateKey[] {
  return Array.from({ length: before + after + 1 }, (_, index) => addMonths(monthOf(date), index - before)).flatMap(
    (month) => makeDate(Number(month.slice(0, 4)), Number(month.slice(5)), day) ?? [],
  );
}

/** Places a date in or beside the period. Where a day number occurs twice, dates are taken to run forward. */
export function placeDate(mention: DateMention, period: DateSpan, previous?: DateKey): DateKey | undefined {
  const reach = widenSpan(period, SPILL_DAYS);
  const candidates = readingsOf(mention).flatMap(({ day, month, weekday }) =>
    sameDayAround(day, period.from, 1, 3).filter(
      (date) =>
        inSpan(date, reach) &&
        (!month || month === Number(date.slice(5, 7))) &&
        (weekday ?? weekdayOf(date)) === weekdayOf(date),
    ),
  );
  return lowest(candidates, (date) => {
    const ahead = daysBetween(previous ?? period.from, date);
    return ahead < 0 ? 100 - ahead : ahead;
  });
}

/** Reads "1, 2, 8-10" or "03 Mar - 05 Mar, 09 Mar". */
export function listedDates(text: string, period: DateSpan): DateKey[] {
  const dates: DateKey[] = [];
  findDates(text, true).forEach((mention, index, mentions) => {
    const [before, from] = [mentions[index - 1], dates.at(-1)];
    const to = placeDate(mention, period, from);
    if (to) dates.push(...(before && from && isRange(text, before, mention) ? datesIn({ from, to }) : [to]));
  });
  return dates;
}
