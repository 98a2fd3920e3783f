import { lowest } from '../../lists';
import { gapBetween } from '../../pdf';
import type { PrintedDate } from '../dates';
import { MONTHS, type Weekdays } from '../languages';
import { periodOn } from '../notes';
import { countOf, looksLikeSector, opensCell, type Token } from '../tokens';
import { dayMarksIn, trimDates, type DayMark } from './dayMarks';
import { toStacks, type Stack } from './stacks';
import type { TableLine } from './table';

interface Dated {
  line: TableLine;
  mark: DayMark;
}

/** The share of dated rows that must have a weekday in one place before SAT or SUN there stops being an airport. */
const WEEKDAY_SHARE = 0.7;
const LONGEST_TRIP = 12;

/** How many days a column of bare numbers counts through; 0 if it does not count like days. */
function daysCounted({ items }: Stack<Dated>): number {
  const steps = items.slice(1).map(({ mark }, index) => mark.date.day - (items[index]?.mark.date.day ?? 0));
  const odd = countOf(steps, (step) => (step < 0 && step > -20) || step > 20);
  return odd <= steps.length / 12 ? countOf(steps, (step) => step > 0) : 0;
}

/** The column where most dates stand, or else the one whose numbers count like days. */
function findDateColumn(all: Dated[]): Stack<Dated> | undefined {
  const sure = all.filter(({ mark }) => mark.sure);
  const stacks = toStacks(sure, ({ mark }) => mark);
  const most = Math.max(0, ...stacks.map(({ items }) => items.length));
  const named = stacks.find(({ items }) => items.length > most / 5 && items[0]?.mark.token.role === 'date');
  const column = named ?? stacks.find(({ items }) => items.length >= most * 0.6);
  const bare = toStacks(
    all.filter(({ mark }) => mark.token.kind !== 'date' || !mark.date.year),
    ({ mark }) => ({ left: mark.left, right: mark.token.kind === 'date' ? mark.left + 1 : mark.right }),
  ).filter(({ items }) => countOf(items, ({ mark }) => mark.sure) < items.length / 2);
  const numbers = lowest(bare, (stack) => -daysCounted(stack));
  return numbers && daysCounted(numbers) > Math.max(most, 1) ? numbers : column;
}

/** Each dated line's weekday: beside the date, or in a column of its own. */
function findWeekdays(dated: Dated[], lines: TableLine[], weekdays: Weekdays): Set<Token> {
  const isWeekday = (token: Token | undefined): token is Token => weekdays.has(token?.text ?? '');
  const beside = [-1, 1].map((side) =>
    dated.map(({ line: { tokens }, mark }) => tokens[tokens.indexOf(mark.token) + side]).filter(isWeekday),
  );
  const stacks = toStacks(
    lines.flatMap(({ tokens }) => tokens.filter(isWeekday)),
    (token) => token,
  );
  return new Set(
    [...stacks.map(({ items }) => items), ...beside].find(({ length }) => length >= dated.length * WEEKDAY_SHARE),
  );
}

/** A date beside a time, as in "02 Mar 06:10", is that time's own. */
function takeOwnDates(tokens: Token[], dates: PrintedDate[]): Token[] {
  const dateOf = (token: Token | undefined) =>
    token?.kind === 'date' && token.role !== 'words' && token.role !== 'ignored' ? token.date : undefined;
  return tokens.flatMap((token, index) => {
    if (token.kind === 'date') return [];
    const next = tokens[index + 1];
    const dateAfter = next && !opensCell(next) && opensCell(token) ? dateOf(next) : undefined;
    const date = token.time && (dateAfter ?? dateOf(tokens[index - 1]));
    return date ? { ...token, day: dates.push(date) - 1 } : token;
  });
}

/** Takes the dates out of a table's lines, and gives each dated line its index among them. */
export function takeDates(source: TableLine[], weekdays: Weekdays): { lines: TableLine[]; dates: PrintedDate[] } {
  const all: Dated[] = [];
  for (const line of source) for (const mark of dayMarksIn(line.tokens, weekdays)) all.push({ line, mark });
  const column = findDateColumn(all);
  if (!column) return { lines: source, dates: [] };
  const marks = new Map<TableLine, Dated>();
  for (const item of column.items) if (!marks.has(item.line)) marks.set(item.line, item);
  const dated = [...marks.values()];
  const freed = trimDates(
    dated.map(({ mark }) => mark),
    weekdays,
  );
  const weekdayTokens = findWeekdays(dated, source, weekdays);

  const looksLikeDate = (token: Token) =>
    gapBetween(token, column) < 0 &&
    token.kind !== 'reference' &&
    (/^\d|\d$/.test(token.text) || MONTHS.has(token.text));
  const spoilt = new Set(source.filter((line) => !marks.has(line) && line.tokens.some(looksLikeDate)));
  const ownsColumn = spoilt.size <= Math.max(1, dated.length / 8);

  const dates: PrintedDate[] = [];
  let tripStart: PrintedDate | undefined;
  const lines = source.map((line): TableLine => {
    const mark = marks.get(line)?.mark;
    const weekday = line.tokens.find((token) => weekdayTokens.has(token));
    let tokens = weekday ? line.tokens.filter((token) => token !== weekday) : line.tokens;
    let [date, until]: (PrintedDate | undefined)[] = [];
    if (mark) {
      const at = tokens.indexOf(mark.token);
      const after = tokens.slice(at + 1);
      until = after.some(({ kind }) => kind === 'date')
        ? periodOn({ tokens: [mark.token, ...after.filter(({ text }) => !weekdays.has(text)).slice(0, 2)] })?.[1]
        : undefined;
      tokens = [
        ...tokens.slice(0, at),
        ...(freed.get(mark) ?? []),
        ...after.slice(until ? after.findIndex((token) => token.date === until) + 1 : 0),
      ];
      date = tripStart = weekday ? { ...mark.date, weekday: weekdays.get(weekday.text) } : mark.date;
    } else {
      const tripDay = tokens.find(
        ({ role, kind, date }) => role === 'date' && kind === 'number' && date && date.day <= LONGEST_TRIP,
      );
      if (tripStart && tripDay && !(ownsColumn && spoilt.has(line)))
        date = { ...tripStart, weekday: undefined, later: Number(tripDay.date?.day) - 1 };
      else if (ownsColumn && spoilt.has(line) && dates.length > 0) date = { text: '', day: 0 };
      // A trip carried in from last month is dated only by its id.
      else if (!tripStart) date = tokens.find(({ kind }) => kind === 'reference')?.date;
    }
    const day = date && dates.push(date) - 1;
    const hasOtherNumber =
      countOf(
        tokens,
        ({ kind, role }) => kind === 'flight' || (kind === 'number' && (role === 'flight' || role === 'duty')),
      ) > 0 || !looksLikeSector(tokens);
    tokens = tokens.filter(
      ({ kind, role, date }) =>
        kind !== 'reference' && !(role === 'date' && kind === 'number' && date && hasOtherNumber),
    );
    if (tokens.some(({ kind }) => kind === 'date')) tokens = takeOwnDates(tokens, dates);
    return { sheet: line.sheet, y: line.y, size: line.size, tokens, day, until: until && dates.push(until) - 1 };
  });
  return { lines, dates };
}
