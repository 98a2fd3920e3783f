import { lowest } from '../../lists';
import { gapBetween } from '../../pdf';
import type { CodeBook } from '../codes';
import { withWeekday, type PrintedDate } from '../dates';
import { isRemark, isTimeRole } from '../duties/rowTimes';
import { MONTHS, type Weekdays } from '../languages';
import { periodOn } from '../notes';
import { countOf, looksLikeSector, opensCell, type Token } from '../tokens';
import { DUTY_SPAN } from '../vocabulary';
import { dayMarksIn, trimDates, type DayMark } from './dayMarks';
import type { ShapeContext } from './shape';
import { toStacks, type Stack } from './stacks';
import { SAMPLE_LINES, type TableLine } from './table';

interface Dated {
  line: TableLine;
  mark: DayMark;
  /** Its place in reading order, which stacking loses. */
  order: number;
}

/** The share of dated rows that must have a weekday in one place before SAT or SUN there stops being an airport. */
const WEEKDAY_SHARE = 0.7;
const LONGEST_TRIP = 35;

/** How many days a column of bare numbers counts through; 0 if it does not count like days. */
function daysCounted({ items }: Stack<Dated>): number {
  const steps = items.slice(1).map(({ mark }, index) => mark.date.day - (items[index]?.mark.date.day ?? 0));
  const odd =
    countOf(steps, (step) => (step < 0 && step > -20) || step > 20) + countOf(items, ({ mark }) => mark.date.day > 31);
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
  for (const { items } of bare) items.sort((a, b) => a.order - b.order);
  const numbers = lowest(bare, (stack) => -daysCounted(stack));
  // Under a title dated the 5th, day 1 is a trip's first day and not the month's.
  const [title, first] = [sure[0], numbers?.items[0]];
  const countsTripDays =
    title &&
    first?.mark.token.role === 'date' &&
    first.mark.date.day === 1 &&
    title.line.y < first.line.y &&
    title.line.sheet === first.line.sheet;
  return numbers &&
    !countsTripDays &&
    daysCounted(numbers) >
      Math.max(new Set(sure.map(({ line }) => line)).size, Number(numbers.items[0]?.mark.token.role !== 'date'))
    ? numbers
    : column;
}

/** Each dated line's weekday: beside the date, or in a column of its own. */
function findWeekdays(dated: Dated[], weekdays: Weekdays): Set<Token> {
  const isWeekday = (token: Token | undefined): token is Token => weekdays.has(token?.text ?? '');
  const beside = [-1, 1].map((side) =>
    dated.map(({ line: { tokens }, mark }) => tokens[tokens.indexOf(mark.token) + side]).filter(isWeekday),
  );
  const isUsual = ({ length }: Token[]) => length >= dated.length * WEEKDAY_SHARE;
  const usual = beside.find(isUsual);
  if (usual) return new Set(usual);
  const stacks = toStacks(
    dated.flatMap(({ line }) => line.tokens.filter(isWeekday)),
    (token) => token,
  );
  return new Set(
    stacks.map(({ items }) => items).find(isUsual) ??
      beside.flat().filter(({ printed }) => /^[A-Z][a-z]/.test(printed)),
  );
}

/** A date beside a time, as in "02 Mar 06:10", is that time's own. */
function takeOwnDates(tokens: Token[], dates: PrintedDate[], weekdays: Weekdays): Token[] {
  const dateOf = (token: Token | undefined) =>
    token?.kind === 'date' && token.role !== 'words' && token.role !== 'ignored' ? token.date : undefined;
  return tokens.flatMap((token, index) => {
    const next = tokens[index + 1];
    if (token.kind === 'date' || (weekdays.has(token.text) && next?.kind === 'date' && !opensCell(next))) return [];
    const dateAfter = next && !opensCell(next) && opensCell(token) ? dateOf(next) : undefined;
    const date = token.time && (dateAfter ?? dateOf(tokens[index - 1]));
    return date ? { ...token, day: dates.push(date) - 1 } : token;
  });
}

/** A line's date or range of dates ("1 Mar - 5 Mar", "1-5 Mar"), and the tokens that spell it. */
function rangeAt({ token, date }: DayMark, tokens: Token[], weekdays: Weekdays) {
  const at = tokens.indexOf(token);
  const before = tokens[at - 1];
  if (before?.kind === 'number' && before.date && before.date.day < date.day && token.before.includes('-'))
    return { date: { ...date, day: before.date.day }, until: date, spelling: [before, token] };
  const next = tokens.findIndex(({ kind }, index) => index > at && kind === 'date');
  if (next < 0) return { date, spelling: [token] };
  const spelling = tokens.slice(at, next + 1);
  const until = periodOn({ tokens: spelling.filter(({ text }) => !weekdays.has(text)) })?.[1];
  return { date, until, spelling: until ? spelling : [token] };
}

/** Undated lines with something in the date column, where that is rare enough to be a spoilt date. */
function findSpoilt(lines: TableLine[], marks: Map<TableLine, DayMark>, codes: CodeBook): Set<TableLine> {
  const usual = [...marks.values()][Math.floor(marks.size / 2)];
  const intrudes = (token: Token) =>
    usual &&
    gapBetween(token, usual) < 0 &&
    token.kind !== 'reference' &&
    !codes(token.text).known &&
    (/^\d|\d$/.test(token.text) || MONTHS.has(token.text));
  const spoilt = lines.filter(
    (line) => !marks.has(line) && line.tokens.some(intrudes) && !DUTY_SPAN.test(line.tokens[0]?.text ?? ''),
  );
  const datesStandAlone = countOf([...marks.keys()], ({ tokens }) => tokens.some(({ time }) => time)) === 0;
  return new Set(
    !datesStandAlone && spoilt.length <= Math.max(1, marks.size / 8)
      ? spoilt.filter(({ tokens }) => tokens.every(({ names }) => names !== 'report'))
      : [],
  );
}

/** A month or weekday that no language here lists. */
const isDateWord = ({ kind, role, text, printed }: Token, codes: CodeBook) =>
  kind === 'word' &&
  role === 'date' &&
  printed === printed.toLowerCase() &&
  /^[A-Z]+$/.test(text) &&
  !codes(text).known;

/** Where times have dates of their own, "14Nov 2019" among "14Nov 0755" ends in a time and not in a year. */
function freeTimes(others: Dated[], lines: TableLine[], weekdays: Weekdays): Map<Token, Token[]> {
  const marks = others.map(({ mark }) => mark).filter(({ token }) => token.kind === 'date' && !isRemark(token));
  const parted = new Map<Token, Token[]>();
  if (!marks.some(({ date }) => date.year)) return parted;
  const times = lines.slice(0, SAMPLE_LINES).flatMap(({ tokens }) => tokens.filter(({ time }) => time));
  for (const [{ token, date }, [tail]] of trimDates(marks, weekdays)) {
    const peer = tail && times.find((other) => gapBetween(other, tail) < 0);
    if (!peer || !tail.time) continue;
    const time = { ...tail.time, basis: peer.time?.basis };
    parted.set(token, [
      { ...token, date },
      { ...tail, time, role: peer.role, before: ' ' },
    ]);
  }
  return parted;
}

const isDayCount = ({ role, kind, date }: Token) => role === 'date' && kind === 'number' && date !== undefined;

function withoutIds(tokens: Token[]): Token[] {
  if (!tokens.some(({ date }) => date)) return tokens;
  // In tight columns a short flight number can stray under the date's heading.
  const isNumbered = tokens.some(
    ({ kind, role }) => (kind === 'flight' || kind === 'number') && (role === 'flight' || role === 'duty'),
  );
  return tokens.filter(
    (token) => token.kind !== 'reference' && !(isDayCount(token) && (isNumbered || !looksLikeSector(tokens))),
  );
}

/** Takes the dates out of a table's lines, and gives each dated line its index among them. */
export function takeDates(
  source: TableLine[],
  { weekdays, codes }: ShapeContext,
): { lines: TableLine[]; dates: PrintedDate[] } {
  const all: Dated[] = [];
  for (const line of source)
    for (const mark of dayMarksIn(line.tokens, weekdays)) all.push({ line, mark, order: all.length });
  const marks = new Map<TableLine, DayMark>();
  const isFirst = ({ line, mark }: Dated) => !marks.has(line) && marks.set(line, mark);
  // Ground duties may have a table of their own, with the dates in another place.
  const datesItsRow = ({ line, mark: { token } }: Dated) =>
    token.kind === 'date' &&
    !isRemark(token) &&
    (token.role === 'date' || isTimeRole(token.role) || opensCell(token)) &&
    !line.tokens.some(({ time }) => time) &&
    (token.role === 'date' || line.tokens.some(({ text }) => codes(text).type));
  const dated = (findDateColumn(all)?.items ?? []).filter(isFirst);
  for (const other of all) if (!marks.has(other.line) && datesItsRow(other) && isFirst(other)) dated.push(other);
  const compactTimes = source.some(({ tokens }) => tokens.some(({ kind, time }) => kind === 'number' && time));
  const freed = trimDates([...marks.values()], weekdays, compactTimes);
  const parted = freeTimes(
    compactTimes ? all.filter(({ line, mark }) => marks.get(line) !== mark) : [],
    source,
    weekdays,
  );
  const weekdayTokens = findWeekdays(dated, weekdays);
  const spoilt = findSpoilt(source, marks, codes);

  const dates: PrintedDate[] = [];
  let tripStart: PrintedDate | undefined;
  function impliedDate(line: TableLine): PrintedDate | undefined {
    // A trip carried in from last month is dated only by its id.
    if (!tripStart) return line.tokens.find(({ kind }) => kind === 'reference')?.date;
    if (spoilt.has(line)) return { text: '', day: 0 };
    const count = line.tokens.find(isDayCount)?.date?.day;
    return count && count <= LONGEST_TRIP ? { ...tripStart, weekday: undefined, later: count - 1 } : undefined;
  }

  const lines = source.map((line): TableLine => {
    const mark = marks.get(line);
    const range = mark && rangeAt(mark, line.tokens, weekdays);
    let { tokens } = line;
    if (mark && range) {
      const weekday = tokens.find((token) => weekdayTokens.has(token));
      tripStart = weekday ? withWeekday(range.date, weekdays.get(weekday.text), range.date.text) : range.date;
      tokens = (freed.get(mark) ?? []).concat(
        tokens.filter(
          (token) =>
            token !== weekday && !range.spelling.includes(token) && (range.date.month || !isDateWord(token, codes)),
        ),
      );
    }
    // A weekday or a month under its date.
    else if (tokens[0]?.role === 'date' && (weekdays.has(tokens[0].text) || MONTHS.has(tokens[0].text)))
      tokens = tokens.slice(1);
    const date = range ? tripStart : impliedDate(line);
    const day = date && dates.push(date) - 1;
    const until = range?.until && dates.push(range.until) - 1;
    tokens = withoutIds(parted.size > 0 ? tokens.flatMap((token) => parted.get(token) ?? token) : tokens);
    if (tokens.some(({ kind }) => kind === 'date')) tokens = takeOwnDates(tokens, dates, weekdays);
    return {
      sheet: line.sheet,
      y: line.y,
      size: line.size,
      tokens,
      day: day ?? tokens.find((token) => token.day >= 0)?.day,
      until,
    };
  });
  return { lines, dates };
}
