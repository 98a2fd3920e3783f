import { lowest } from '../lists';
import { gapBetween, toCells } from '../pdf';
import { addDays, datesIn, daysBetween, weekdayOf, type DateKey, type DateSpan } from '../time';
import { RUNS_ON, toTokens, type Cells } from './cells';
import { abbreviates, findDates, isRange, placeDate, type DateMention } from './dates';
import { isTripId } from './days';
import { rowText } from './pieces';
import type { Row } from './rows';
import { LENGTH_HEADING, markOf, namesAirport } from './vocabulary';

interface ListedTrip {
  from: DateKey;
  tokens: string[];
  nights: number;
}

/** A text with more different characters than this is words, and not a letter for each day. */
const MOST_DAY_LETTERS = 8;
/** As printed, since "3 DAY" may be a layover in Dayton. */
const TRIP_LENGTH = /\b([1-9])(?:[- ][Dd]ays?|d|-DAY| DAYS)\b/;

/** A string with a character for each day of the period needs no day numbers over it. */
export function spelledCells(texts: string[], dates: DateKey[]): Cells | undefined {
  const spelled = texts
    .flatMap((text) => text.split('\t'))
    .filter((cell) => /\S{7}/.test(cell) && /(\D)\1/.test(cell))
    .map((cell) => cell.replace(/^[A-Z ]+: | /g, ''))
    .find((cell) => cell.length === dates.length && new Set(cell).size <= MOST_DAY_LETTERS);
  return spelled ? new Map(dates.map((date, index) => [date, [spelled.charAt(index)]])) : undefined;
}

/** "3-5 Mar", "Mar 3-5", and "3-5" at the start of a row. */
const sharesMonth = (text: string, first?: DateMention, last?: DateMention) =>
  first &&
  last &&
  (first.month ?? last.month ?? first.start === 0) &&
  first.day < last.day &&
  /^-$| TO /.test(text.slice(first.end, last.start)) &&
  isRange(text, first, last);

/** A calendar with no day numbers: under the weekdays, each week is led by its date or its number. */
function weekCells(rows: Row[], period: DateSpan): Cells {
  const cells: Cells = new Map();
  let start: DateKey | undefined;
  for (const { weekdays = [], side } of rows) {
    const [first] = weekdays;
    if (!first) continue;
    const printed = toCells(side);
    const lead = printed.filter(({ right }) => right < first.word.left - first.word.size);
    const [[mention], week] = [findDates(rowText(lead)), /^(?:W[EK]* ?)?([1-6])$/.exec(rowText(lead))?.[1]];
    const within = mention ? placeDate(mention, period, start) : week && addDays(period.from, 7 * (Number(week) - 1));
    if (lead.length > 0) start = within ? addDays(within, -((weekdayOf(within) - first.weekday + 7) % 7)) : undefined;
    if (!start) continue;
    for (const cell of printed.slice(lead.length)) {
      const date = addDays(start, weekdays.indexOf(lowest(weekdays, ({ word }) => gapBetween(word, cell)) ?? first));
      cells.set(date, [...(cells.get(date) ?? []), ...cell.text.split(' ').flatMap(toTokens)]);
    }
  }
  return cells;
}

/** A grid that shows no airports takes them from the list of its trips. */
export function withListedTrips(grid: Cells, rows: Row[], period: DateSpan) {
  const details = rows.filter(({ detail }) => detail);
  const isAirport = (token: string) => namesAirport(token) && !markOf(token);
  if (details.length === 0 || [...grid.values()].flat().some(isAirport)) return undefined;
  const { cells, trips } = listedCells(details, period);
  const own = new Map(
    [...cells].filter(([date, tokens]) => tokens.some((id) => isTripId(id) && grid.get(date)?.includes(id))),
  );
  return { cells: new Map([...grid, ...own]), trips: trips.filter(({ from }) => own.has(from)) };
}

/** Days that are listed by date, one or several to a row. `trips` has what is printed for a whole trip at once. */
export function listedCells(rows: Row[], period: DateSpan): { cells: Cells; trips: ListedTrip[] } {
  const cells = weekCells(rows, period);
  if (cells.size > 0) return { cells, trips: [] };
  const trips: ListedTrip[] = [];
  const lengths = rows
    .find(({ text }) => !/\d/.test(text))
    ?.side.find(({ text }) => LENGTH_HEADING.test(text.toUpperCase()));
  const numbered =
    rows.filter(
      ({ text, headings }) =>
        !headings && /^\d\d?(-\d\d?)?(\s|$)/.test(text) && (findDates(text)[0]?.start ?? Infinity) > 3,
    ).length > 4;
  let previous: DateKey | undefined;
  const add = (date: DateKey, tokens: string[]) => cells.set(date, [...(cells.get(date) ?? []), ...tokens]);

  for (const row of rows) {
    const text = rowText(row.side);
    const printed = row.side.map((word) => word.text).join(' ');
    const tokensIn = (start: number, end?: number) =>
      printed
        .slice(start, end)
        .replace(/\bhotel\b.*/i, '')
        .split(' ')
        .filter((word) => /[^:,;|]/.test(word))
        .flatMap(toTokens);
    const mentions = findDates(text, true).filter(
      (one, index, all) =>
        one.month ||
        one.weekday !== undefined ||
        (numbered && one.start === 0) ||
        sharesMonth(text, one, all[index + 1]) ||
        sharesMonth(text, all[index - 1], one),
    );
    // A day's later sectors need not repeat its date.
    if (mentions.length === 0 && previous && /\b[A-Z]{3}\W+[A-Z]{3}\b/.test(printed) && /\d/.test(text))
      add(previous, tokensIn(0));

    for (let index = 0, mention; (mention = mentions[index]); index++) {
      const from = placeDate(mention, period, previous);
      if (!from) continue;
      const next = mentions[index + 1];
      const last =
        next &&
        (isRange(text, mention, next) ||
          (mentions.length === 2 && next.start === mention.end + 1 && next.end < text.length))
          ? (index++, next)
          : mention;
      const length =
        TRIP_LENGTH.exec(printed.slice(last.end, mentions[index + 1]?.start))?.[1] ??
        (lengths && row.side.find((word) => /^[1-9]$/.test(word.text) && gapBetween(word, lengths) < 0)?.text);
      const to =
        last === mention && length ? addDays(from, Number(length) - 1) : (placeDate(last, period, from) ?? from);
      const tokens = tokensIn(last.end, mentions[index + 1]?.start);
      const isWeekday = (token = '', date = from) =>
        token.length > 1 && abbreviates(token.toUpperCase().replace('.', ''), weekdayOf(date));
      const before = mention === mentions[0] && !row.columns.lineNo ? tokensIn(0, mention.start) : [];
      if (isWeekday(before.at(-1))) before.pop();
      else if (mention.weekday === undefined && isWeekday(tokens[0], to)) tokens.shift();
      add(from, [...before, ...tokens]);
      if (to > from) trips.push({ from, tokens, nights: daysBetween(from, to) });
      for (const date of datesIn({ from, to }).slice(1)) add(date, tokens.length === 1 ? tokens : [RUNS_ON]);
      previous = to;
    }
  }
  return { cells: [...cells.values()].some((tokens) => tokens.length > 0) ? cells : new Map(), trips };
}
