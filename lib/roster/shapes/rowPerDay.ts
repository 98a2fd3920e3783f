import { lowest } from '../../lists';
import { daysAfter, type PrintedDate } from '../dates';
import { minutesFrom } from '../flightTime';
import { countOf, isThreeLetters, looksLikeSector, type Token } from '../tokens';
import { takeDates } from './dateColumn';
import { splitLongRows } from './longRows';
import { onDay, type Layout, type Row, type ShapeContext } from './shape';
import { readTable, type TableLine } from './table';
import type { Sheet } from '../sheet';

/** A code alone on its line, where duties stand. */
function isLoneCode({ tokens: [lead, , third], size }: TableLine, above: TableLine | undefined): boolean {
  if (!lead || third || lead.text !== lead.printed || lead.text.length < 2) return false;
  return lead.role ? lead.role === 'duty' : Math.abs(lead.left - (above?.tokens[0]?.left ?? Infinity)) < size / 2;
}

/** Where the lines under the last date end: at a wider gap than any within the days before. */
function endOfLastDay(lines: TableLine[]): number {
  let lastDated = lines.length - 1;
  while (lastDated > 0 && lines[lastDated]?.day === undefined) lastDated--;
  const firstDated = lines.findIndex(({ day }) => day !== undefined);
  let widest = 0;
  const end = lines.findIndex((line, index) => {
    const above = lines[index - 1];
    const gap = index > firstDated && above?.sheet === line.sheet && line.day === undefined ? line.y - above.y : 0;
    if (index < lastDated) widest = Math.max(widest, gap);
    return index > lastDated && lastDated > firstDated && gap > 1.3 * widest;
  });
  return end < 0 ? lines.length : end;
}

/** Each line belongs to the last date at or above it. */
function topAligned(lines: TableLine[]): Row[] {
  const rows: Row[] = [];
  const end = endOfLastDay(lines);
  let day = -1;
  lines.forEach((line, index) => {
    day = line.day ?? day;
    const above = lines[index - 1];
    // The first line under a date that stands alone is as good as dated.
    const heading = line.day === undefined && above?.tokens.length === 0 ? above : undefined;
    const undated = line.day === undefined && !heading;
    const loose = undated && !isLoneCode(line, above);
    if (line.tokens.length > 0)
      rows.push({
        tokens: onDay(line.tokens, day),
        loose,
        trailing: index >= end,
        undated,
        until: (heading ?? line).until,
      });
  });
  return rows;
}

const isDutyTime = ({ role, time }: Token) => time && (role === 'report' || role === 'release');
const isSectorLine = (tokens: Token[]) =>
  tokens.some(isThreeLetters) &&
  tokens.some(({ time }) => time) &&
  tokens.some(({ kind }) => kind === 'flight' || kind === 'number');

/** One table row of several lines. Its report belongs to the first sector and its release to the last. */
function splitTallRow(lines: TableLine[], day: number): Row[] {
  const inner = lines.map(({ tokens }) => tokens.filter((token) => !isDutyTime(token)));
  const sectors = inner.filter(isSectorLine);
  if (sectors.length === 0 && countOf(inner, (tokens) => tokens.some(({ role }) => role === 'duty')) < 2) {
    const ownLineFirst = [...lines].sort((a, b) => Number(b.day === day) - Number(a.day === day));
    return [{ tokens: ownLineFirst.flatMap(({ tokens }) => onDay(tokens, day)), until: ownLineFirst[0]?.until }];
  }
  const dutyTimes = lines.flatMap(({ tokens }) => tokens.filter(isDutyTime));
  const owners = dutyTimes.map(({ role, time }) => {
    const end = role === 'report' ? 0 : -1;
    if (countOf(dutyTimes, (other) => other.role === role && other.time?.basis === time?.basis) === 1)
      return sectors.at(end);
    // With two duties in one row, each time goes to the sector nearest to it.
    return lowest(sectors, (tokens) => {
      const [own = 0, theirs = 0] = [
        time?.minutes,
        tokens.filter(({ kind, role }) => kind === 'time' && role !== 'block' && role !== 'ignored').at(end)?.time
          ?.minutes,
      ];
      return role === 'report' ? minutesFrom(own, theirs) : minutesFrom(theirs, own);
    });
  });
  dutyTimes.forEach((token, index) => owners[index]?.push(token));
  return inner.map((tokens) => ({
    tokens: onDay(tokens, day),
    loose: !sectors.includes(tokens) && tokens[0]?.role !== 'duty',
  }));
}

/** Cells are centred on their date, so a row reaches as far below the date as it starts above it. */
function aroundDates(lines: TableLine[]): TableLine[][] {
  const groups: TableLine[][] = [];
  let open: TableLine[] = [];
  let dated: TableLine | undefined;
  for (const line of lines) {
    const [top] = open;
    const reach = dated && top ? 2 * dated.y - top.y + dated.size / 2 : Infinity;
    if (line.sheet !== top?.sheet || line.y > reach || (dated && line.day !== undefined)) {
      groups.push((open = []));
      dated = undefined;
    }
    open.push(line);
    if (line.day !== undefined) dated = line;
  }
  return groups;
}

function isCentred(lines: TableLine[]): boolean {
  const groups = aroundDates(lines).filter((group) =>
    group.some(({ tokens, day }) => day !== undefined || looksLikeSector(tokens)),
  );
  const isBalanced = (group: TableLine[]) =>
    group.some(
      ({ day, y, size }) =>
        day !== undefined && Math.abs((group[0]?.y ?? 0) + (group.at(-1)?.y ?? 0) - 2 * y) < size / 2,
    );
  return (
    groups.some(({ length }) => length > 1) &&
    countOf(groups, isBalanced) >= groups.length - countOf(groups, ({ length }) => length > 1) / 8
  );
}

function centred(lines: TableLine[]): Row[] {
  return aroundDates(lines).flatMap((group) => {
    const day = group.find((line) => line.day !== undefined)?.day;
    return day === undefined ? group.map(({ tokens }) => ({ tokens, loose: true })) : splitTallRow(group, day);
  });
}

/** A list may start with its latest day, and then each day's own rows may run either way. */
function inTimeOrder(rows: Row[], dates: PrintedDate[]): Row[][] {
  const days: { date: PrintedDate; rows: Row[] }[] = [];
  let backward = 0;
  for (const row of rows) {
    const [date, day] = [dates[row.tokens[0]?.day ?? -1], days.at(-1)];
    if (date && date.day !== day?.date.day) {
      days.push({ date, rows: [row] });
      if (day && daysAfter(date, day.date) < daysAfter(day.date, date)) backward++;
    } else day?.rows.push(row);
  }
  return backward > days.length * 0.7 ? [days.reverse().flatMap((day) => day.rows), [...rows].reverse()] : [rows];
}

/** Tables, lists and day headings: the dates run down the page. */
export function* rowPerDay(sheets: Sheet[], context: ShapeContext): Iterable<Layout> {
  const table = readTable(sheets, context);
  const level = takeDates(table.levelled, context);
  if (level.dates.length === 0) return;
  const arrangements = [{ ...level, group: topAligned }];
  if (!table.lines.some(({ tokens }) => tokens[0]?.names === 'report')) {
    const printed = table.lines.length === table.levelled.length ? level : takeDates(table.lines, context);
    if (isCentred(printed.lines)) arrangements.unshift({ ...printed, group: centred });
    else if (printed.lines.some(({ day }) => day === undefined)) arrangements.push({ ...printed, group: centred });
  }
  for (const columns of table.headed ? (['headings', 'contents'] as const) : (['headings'] as const)) {
    for (const [index, { lines, dates, group }] of arrangements.entries()) {
      const longShot = columns === 'contents' || (group === centred && index > 0);
      for (const rows of inTimeOrder(group(lines), dates))
        yield { dates, rows: splitLongRows(rows, context.codes), columns, longShot };
    }
  }
}
