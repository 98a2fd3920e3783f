import { lowest } from '../lists';
import { centreOf, gapBetween, startsCell, toCells, type Line, type Word } from '../pdf';
import { carriesOn, findDayHeaders, isWeek, type DayHeader, type Weekday } from './dayHeaders';
import { spreadDayStrings } from './dayStrings';
import { detailOf, type Detail } from './details';
import { headingsOver, readHeadings, type Heading } from './headings';
import { piecesOf, rowText, splitEach } from './pieces';
import {
  AIRPORT_LIST,
  LABEL,
  LABELLED_NUMBER,
  LINE_LABEL,
  markOf,
  SENTENCE_WORD,
  totalNamed,
  type Total,
} from './vocabulary';

/** A printed row, parted into what stands under day columns, what stands under headings, and the rest. */
export interface Row {
  y: number;
  size: number;
  /** It belongs to a day header or to a table's headings. */
  heads: boolean;
  sentence: boolean;
  detail?: Detail;
  /** The weekdays over it, where they have no day numbers. */
  weekdays?: Weekday[];
  header?: DayHeader;
  headings?: Heading[];
  printed: Word[];
  grid: Word[];
  columns: Partial<Record<Total | 'lineNo', string>>;
  /** Every column's text, since two headings may name the same total. */
  cells?: { heading: Heading; text: string }[];
  /** The text under each unknown heading, after that heading. */
  strays?: string[];
  side: Word[];
  /** The folded text of `side`. */
  text: string;
}

const endsLabel = (text: string) => /^DAYS$|[:=]$/.test(text) || LABEL.test(text);
const NAMES_LINES = new RegExp(LINE_LABEL);
const MAY_START_HEADINGS = /[A-Z]{4}|\w\W+\w|^(LN|NO|CR|OFF|BID|AVG|TOT|#)/;

/** In font sizes: how far stacked headings stand from one another. */
const HEADING_REACH = 1.7;

const isRule = ({ words }: Line) =>
  words.every(({ text }) => /^[-_=+|.·~─━═┼]+$/.test(text)) && words.some(({ text }) => text.length > 8);

/** A remark in a later cell, or after a line's number, does not make the row a sentence. */
function isSentence(words: Word[], afterSentence: boolean): boolean {
  const end = words.findIndex((word, index) => startsCell(words[index - 1] ?? word, word));
  const opening = end < 0 ? words : words.slice(0, end);
  // In capitals most of these words are also codes, so it takes more of them.
  const shouted = opening.some(({ text }) => text === 'THE');
  const count = opening.filter(({ text }) => SENTENCE_WORD.test(shouted ? text.toLowerCase() : text)).length;
  if (count < (shouted ? 4 : 2)) return false;
  return afterSentence || LABELLED_NUMBER.exec(rowText(opening))?.index !== 0;
}

/** A line's title or totals may run across the day columns. Day codes such as OFF are not labels there. */
function isCaption(words: Word[]): boolean {
  if (!words.some(({ text }) => /[A-Za-z]/.test(text)) || words.every(({ text }) => /^[A-Z]{3}$/.test(text)))
    return false;
  const text = rowText(words);
  if (LABELLED_NUMBER.test(text)) return true;
  const parts = text.split(LABEL);
  const labels = parts.filter((label, index) => {
    const after = parts[index + 1] ?? '';
    return (
      index % 2 === 1 &&
      (/^: \d/.test(after) ||
        (!markOf(label) && label !== 'DAY OFF' && (label.length > 5 || /^[.:=\s]+(\d+[:.H]\d|\d{4})/.test(after))))
    );
  });
  return labels.length > 0 && new Set(labels).size === labels.length;
}

function underColumns({ columns, pitch, spare }: DayHeader, words: Word[]): Word[] {
  const left = (columns[0]?.centre ?? 0) - pitch * 0.55;
  const right = (columns.at(-1)?.centre ?? 0) + pitch * (spare ? 1.5 : 0.55);
  const under = words.filter((word) => centreOf(word) > left && centreOf(word) < right);
  // A label and its value stay together where one of them strays over the grid's edge.
  const isTotal = (label?: Word, value?: Word) =>
    label && value && !startsCell(label, value) && /^\d/.test(value.text) && endsLabel(label.text.toUpperCase());
  const start = under[0] ? words.indexOf(under[0]) : words.length;
  if (isTotal(under.at(-1), words[start + under.length])) under.pop();
  if (isTotal(words[start - 1], under[0])) under.shift();
  return under;
}

/** A short week may cover only the start of a caption. */
function wholeCells(words: Word[], part: Word[]): Word[] {
  const cells = toCells(words).filter((cell) => part.some((word) => gapBetween(word, cell) < 0));
  return words.filter((word) => cells.some((cell) => gapBetween(word, cell) < 0));
}

function partAtGrid(lines: Line[], carried?: DayHeader): Row[] {
  const found = findDayHeaders(lines);
  let header = carried;
  let sentence = false;
  let detail: Detail | undefined;
  /** How the boxes of a calendar label their layovers, which in its last week could pass for a caption. */
  const boxed = new Set<string>();
  let weekdays: Weekday[] | undefined;
  /** Each line brings its own day header, below its title. */
  let ownHeaders = false;
  const weekFollows = (week: DayHeader, index: number) => {
    const at = found.findIndex((one, later) => later > index && one.header);
    const next = found[at]?.header;
    return (
      next &&
      carriesOn(week, next) &&
      next.columns[0]?.day !== found.find((one) => one.header)?.header?.columns[0]?.day &&
      !lines.slice(index, at).some(({ words }) => LABELLED_NUMBER.test(rowText(words)))
    );
  };
  return lines.map(({ y, size, words: all }, index) => {
    const { header: starting, others } = found[index] ?? {};
    const words = others ?? all;
    header = starting ?? header;
    sentence = isSentence(words, sentence && y - (lines[index - 1]?.y ?? 0) < HEADING_REACH * size);
    weekdays = header ? undefined : (found[index]?.weekdays ?? weekdays);
    const inCalendar = header && isWeek(header) && weekFollows(header, index);
    const belowDays = header && !others && !inCalendar && !found[index - 1]?.others;
    detail = belowDays ? detailOf(words, detail) : undefined;
    let grid = header && !sentence && !detail ? underColumns(header, words) : [];
    if (inCalendar)
      for (const word of grid) if (totalNamed(word.text.toUpperCase()) === 'layovers') boxed.add(word.text);
    if (
      grid[0] &&
      !inCalendar &&
      !boxed.has(grid[0].text) &&
      isCaption(header && isWeek(header) ? wholeCells(words, grid) : grid)
    )
      grid = [];
    const side = splitEach(grid.length === words.length ? [] : words.filter((word) => !grid.includes(word)), (word) =>
      word.text.includes('|') ? piecesOf(word, /[^|]+/g) : word,
    );
    const text = rowText(side);
    if (!starting && !sentence && LABELLED_NUMBER.test(text)) {
      ownHeaders ||= !header;
      if (header && grid.length === 0 && (ownHeaders || isWeek(header))) header = undefined;
    }
    return {
      y,
      size,
      heads: Boolean(others),
      sentence,
      detail,
      weekdays,
      header,
      printed: all,
      grid,
      columns: {},
      side,
      text,
    };
  });
}

const mayHead = ({ sentence, text }: Row) =>
  !sentence &&
  !/(^|\s)(?!PP|WK)[A-Z#]{0,3}-?\d/.test(text) &&
  (!AIRPORT_LIST.test(text) || LABEL.test(text) || /\b(BID|NUM|NBR|AVG|TOT)\b/.test(text));

/** The table headings that begin at a row, and the rows that they take up. */
function headingsAt(rows: Row[], index: number): { headings: Heading[]; band: Row[] } | undefined {
  if (!MAY_START_HEADINGS.test(rows[index]?.text ?? '')) return undefined;
  const band: Row[] = [];
  for (const row of rows.slice(index, index + 5)) {
    const above = band.at(-1);
    if (!mayHead(row) || (above && (row.grid.length > 0 || row.y - above.y > HEADING_REACH * row.size))) break;
    band.push(row);
  }
  if (!band.some(({ text }) => NAMES_LINES.test(text) || LABEL.test(text))) return undefined;
  const end = index + band.length;
  const overGrid = rows
    .slice(Math.max(0, index - 1), end + 1)
    .some(({ heads, header }) => heads && header && !isWeek(header));
  const withinLine = rows.slice(0, index).some(({ text, headings }) => !headings && LABELLED_NUMBER.test(text));
  const below = withinLine ? [] : rows.slice(end, end + 3).flatMap(({ side }) => toCells(side));
  const headings = readHeadings(
    band.map(({ side }) => side),
    overGrid,
    lowest(below, ({ left }) => left),
  );
  return headings && { headings, band };
}

function partAtHeadings(rows: Row[], carried?: Heading[]): void {
  let headings = carried;
  let band: Row[] = [];
  rows.forEach((row, index) => {
    const found = band.includes(row) ? undefined : headingsAt(rows, index);
    if (found) ({ headings, band } = found);
    row.heads ||= band.includes(row);
    if (!headings || row.sentence || row.detail || (row.heads && !/\d/.test(row.text))) return;
    const over = headingsOver(row.side, headings);
    row.headings = headings;
    for (const heading of new Set(over)) {
      if (!heading) continue;
      const text = rowText(row.side.filter((_, at) => over[at] === heading));
      if (heading.holds) {
        row.columns[heading.holds] ??= text;
        (row.cells ??= []).push({ heading, text });
      } else (row.strays ??= []).push(`${heading.text}: ${text}`);
    }
    row.side = row.side.filter((_, at) => [undefined, 'lineNo', 'other'].includes(over[at]?.holds));
  });
}

/** `above` is the last row of the page before, for a table that does not repeat its headings. */
export function toRows(lines: Line[], above?: Row): Row[] {
  const printed = spreadDayStrings(lines.filter((line) => !isRule(line))).filter(({ words }) => words.length > 0);
  const rows = partAtGrid(printed, above?.header);
  partAtHeadings(rows, above?.headings);
  return rows;
}
