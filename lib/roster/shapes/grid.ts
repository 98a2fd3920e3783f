import { groupBy, lowest, sumOf } from '../../lists';
import { centreOf, textOf, type Extent } from '../../pdf';
import { daysAfter, type PrintedDate } from '../dates';
import type { Weekdays } from '../languages';
import type { Sheet, TextLine } from '../sheet';
import { countOf, opensCell, tagged, tokenize, type Token } from '../tokens';
import { basisNoted, BLOCK_TOTAL, DAILY_TOTAL, HEADINGS, lookUp, PAGE_FURNITURE } from '../vocabulary';
import { dayMarksIn, trimDates, type DayMark } from './dayMarks';
import { isHeading } from './headings';
import { endingOf } from './sections';

/** One day's column, or its square in a calendar. */
export interface DayCell {
  date: PrintedDate;
  lines: Token[][];
}

/** A line of dates, and the lines under it. */
interface Band {
  line: TextLine;
  marks: DayMark[];
  /** The weekday names above it. */
  names: Token[];
  body: TextLine[];
}

const FEWEST_COLUMNS = 4;
const LINES_TO_SEARCH = 25;

const follows = (earlier: DayMark | undefined, later: DayMark | undefined, most = 1) =>
  earlier && later && daysAfter(earlier.date, later.date) >= 1 && daysAfter(earlier.date, later.date) <= most;

/** The days that a line counts through. A short run must have the line to itself. */
function runOfDays({ tokens }: TextLine, weekdays: Weekdays): DayMark[] {
  const [dates, names] = [countOf(tokens, ({ date }) => date), countOf(tokens, ({ text }) => weekdays.has(text))];
  if (dates < FEWEST_COLUMNS && dates + names < tokens.length) return [];
  const run: DayMark[] = [];
  for (const mark of dayMarksIn(tokens, weekdays))
    if (run.length === 0 || follows(run.at(-1), mark, mark.sure ? 5 : 1)) run.push(mark);
  return run.length >= FEWEST_COLUMNS || run.length === dates ? run : [];
}

/** Text that runs across the grid: notes, and rows of daily totals. */
function runsAcross({ text, tokens, words }: TextLine, isFirst: boolean): boolean {
  const labels = tokens.filter(({ time, kind }) => !time && kind !== 'badTime');
  if (labels.length > 0 && labels.every((label) => DAILY_TOTAL.test(label.text) || label.names === 'block'))
    return !isFirst && labels.length * 2 <= tokens.length;
  return (
    PAGE_FURNITURE.test(text) ||
    BLOCK_TOTAL.test(text) ||
    text.includes('=') ||
    basisNoted(text) !== undefined ||
    (words.length > 4 && /[a-z]\.$/.test(words.at(-1)?.text ?? ''))
  );
}

function findBands(sheets: Sheet[], weekdays: Weekdays): Band[] {
  const bands: Band[] = [];
  const frontMatter = new Set<string>();
  let open: Band | undefined;
  let names: Token[] = [];
  let ended = false;
  for (const sheet of sheets) {
    for (const [index, line] of sheet.entries()) {
      if (!open && (index > LINES_TO_SEARCH || (ended && !/^(?:\D{0,11}\d\d?\S{0,8} ){4}/.test(line.text)))) continue;
      // Until a grid has begun, a line with a time is neither its dates nor its weekdays.
      if (bands.length === 0 && /\d:\d\d/.test(line.text)) {
        frontMatter.add(line.text);
        continue;
      }
      const marks = runOfDays(line, weekdays);
      const lastMarks = bands.at(-1)?.marks ?? [];
      // A month's first and last weeks may be short.
      const isShortWeek =
        bands.length === 0
          ? marks[0]?.date.day === 1 && names.length > 0
          : follows(lastMarks.at(-1), marks[0]) && (lastMarks.length <= 7 || marks[0]?.sure);
      if (marks.length >= FEWEST_COLUMNS || isShortWeek) bands.push((open = { line, marks, names, body: [] }));
      else if (
        line.tokens.length >= FEWEST_COLUMNS &&
        line.tokens.slice(1).every(({ text }) => weekdays.has(text) || (text.length === 1 && !open?.body.length)) &&
        new Set(line.tokens.map(({ text }) => text)).size >= FEWEST_COLUMNS
      ) {
        if (open?.body.length === 0) open.names = line.tokens;
        else names = line.tokens;
      } else if (bands.length === 0) frontMatter.add(line.text);
      else if (endingOf(line) || (line.text.startsWith('DATE') && isHeading(line))) [open, ended] = [undefined, true];
      else if (open && !frontMatter.has(line.text) && !runsAcross(line, open.body.length === 0)) open.body.push(line);
    }
    if (bands.length === 0 && sheet !== sheets[0]) break;
  }
  return bands;
}

/** -1 is left of the grid, and the number of columns is right of it. */
function columnAt(edges: number[], x: number): number {
  let column = -1;
  while (x >= (edges[column + 1] ?? Infinity)) column++;
  return column;
}

/** Dates stand in the middle, at the left or at the right of their columns: whichever cuts through the least text. */
function findEdges({ marks, line: { size } }: Band, lines: TextLine[]): number[] {
  const [first, last] = [marks[0], marks.at(-1)];
  if (!first || !last) return [];
  const pitch = (centreOf(last) - centreOf(first)) / (marks.length - 1) || Infinity;
  const centred = [
    ...marks.map(
      (mark, index) => (centreOf(mark) + (index ? centreOf(marks[index - 1] ?? mark) : centreOf(mark) - pitch)) / 2,
    ),
    centreOf(last) + pitch / 2,
  ];
  const misfits = (edges: number[]) =>
    sumOf(lines, ({ words }) =>
      countOf(words, ({ left, right }) => {
        const column = columnAt(edges, left + 1);
        return column < 0 || right - 1 > (edges[column + 1] ?? -Infinity);
      }),
    );
  if (misfits(centred) === 0) return centred;
  const fromLeft = [...marks.map(({ left }) => left), last.left + pitch].map((edge) => edge - size / 4);
  const fromRight = [first.right - pitch, ...marks.map(({ right }) => right)].map((edge) => edge + size / 4);
  return lowest([centred, fromLeft, fromRight], misfits) ?? centred;
}

function fillCells({ line: dateLine, marks, names, body }: Band, edges: number[], weekdays: Weekdays): DayCell[] {
  const columnOf = (extent: Extent) => columnAt(edges, centreOf(extent));
  const cells = new Map(marks.map((mark): [number, DayCell] => [columnOf(mark), { date: mark.date, lines: [] }]));
  for (const name of [...names, ...dateLine.tokens]) {
    const date = cells.get(columnOf(name))?.date;
    if (date) date.weekday ??= weekdays.get(name.text);
  }
  const besideDates = dateLine.tokens.filter(
    (token) => !weekdays.has(token.text) && !marks.some((mark) => mark.token === token),
  );
  for (const [column, tokens] of groupBy(besideDates, columnOf)) cells.get(column)?.lines.push(tokens);

  for (const line of body) {
    // In tight columns, neighbours can read as one token, such as "12" and "SEP".
    const straddles = line.tokens.some(
      ({ text, left, right }) =>
        text.length > 4 && /\s/.test(text) && columnAt(edges, left + 1) !== columnAt(edges, right - 1),
    );
    const tokens = straddles ? [...groupBy(line.words, columnOf).values()].flatMap(tokenize) : line.tokens;
    // Headings down the left side name what each line holds.
    const role =
      tokens[0] && columnOf(tokens[0]) < 0
        ? lookUp(HEADINGS, textOf(tokens.filter((token) => columnOf(token) < 0)))
        : undefined;
    for (const [column, own] of groupBy(role ? tokens.map((token) => tagged(token, role, -1)) : tokens, columnOf)) {
      const cell = cells.get(column);
      const weekday =
        cell?.lines.length === 0 && cell.date.weekday === undefined && marks.length < FEWEST_COLUMNS
          ? weekdays.get(own[0].text)
          : undefined;
      if (cell && weekday !== undefined) cell.date.weekday = weekday;
      else cell?.lines.push(opensCell(own[0]) ? own : [{ ...own[0], before: '\t' }, ...own.slice(1)]);
    }
  }
  return [...cells.values()];
}

/** Reads pages whose dates run across them. */
export function readGrid(sheets: Sheet[], weekdays: Weekdays): DayCell[] {
  const bands = findBands(sheets, weekdays);
  const widest = lowest(bands, ({ marks }) => -marks.length);
  if (!widest || widest.marks.length < FEWEST_COLUMNS) return [];
  trimDates(
    bands.flatMap(({ marks }) => marks),
    weekdays,
  );
  const sharesColumns = ({ marks, line }: Band) =>
    marks.every((mark) =>
      widest.marks.some(
        (other) =>
          Math.abs(centreOf(mark) - centreOf(other)) <
            (mark.right - mark.left + other.right - other.left) / 2 + line.size / 4 &&
          (marks.length <= 7 || Math.abs(centreOf(mark) - centreOf(other)) < 2),
      ),
    );
  const shared = new Set(bands.filter(sharesColumns));
  const sharedEdges = findEdges(
    widest,
    [...shared].flatMap(({ body }) => body),
  );

  const cells: DayCell[] = [];
  bands.forEach((band, index) => {
    const own = fillCells(band, shared.has(band) ? sharedEdges : findEdges(band, band.body), weekdays);
    // Columns that are too long for a page go on under the same dates.
    if (band.line.text !== bands[index - 1]?.line.text) cells.push(...own);
    else own.forEach(({ lines }, column) => cells.at(column - own.length)?.lines.push(...lines));
  });
  return cells;
}
