import { centreOf, startsCell, type Line, type Word } from '../pdf';
import { MONTH } from './dates';
import { findDayHeaders, isWeek, type DayHeader } from './dayHeaders';
import { headingsOver, readHeadings, type Heading } from './headings';
import { piecesOf, rowText, splitEach } from './pieces';
import { LABEL, LINE_LABEL, LINE_NUMBER, markOf, PAGE_NUMBER, SENTENCE_WORD, type Total } from './vocabulary';

/** A printed row, parted into what stands under day columns, what stands under headings, and the rest. */
export interface Row {
  y: number;
  size: number;
  /** It belongs to a day header or to a table's headings. */
  heads: boolean;
  sentence: boolean;
  header?: DayHeader;
  headings?: Heading[];
  grid: Word[];
  columns: Partial<Record<Total | 'lineNo', string>>;
  side: Word[];
  /** The folded text of `side`. */
  text: string;
}

/** "Line 12", at the start of a cell or a few words into its row. */
export const LABELLED_NUMBER = new RegExp(
  `(?<=^(?:\\S+ ){0,5}|\\t(?:\\S+ )?)${LINE_LABEL}[\\s:#>=-]*(${LINE_NUMBER})(?![A-Z0-9]|[-:./]\\d| ${MONTH}(?! 20))`,
);

const MAY_START_HEADINGS = /[A-Z]{4}|\w\W+\w|^(LN|NO|#)/;

/** In font sizes: how far stacked headings stand from one another, and a footer at least from the text above it. */
const HEADING_REACH = 1.7;
const FOOTER_GAP = 2;

const isRule = ({ words }: Line) =>
  words.every(({ text }) => /^[-_=+|─━═┼]+$/.test(text)) && words.some(({ text }) => text.length > 8);

/** A remark in a later cell, or after a line's number, does not make the row a sentence. */
function isSentence(words: Word[], afterSentence: boolean): boolean {
  const end = words.findIndex((word, index) => startsCell(words[index - 1] ?? word, word));
  const opening = end < 0 ? words : words.slice(0, end);
  if (opening.filter(({ text }) => SENTENCE_WORD.test(text)).length < 2) return false;
  return afterSentence || LABELLED_NUMBER.exec(rowText(opening))?.index !== 0;
}

function withoutFooter(lines: Line[]): Line[] {
  const [above, last] = lines.slice(-2);
  if (!above || !last) return lines;
  const text = rowText(last.words);
  // A lone number from 28 up may be the last day of a calendar.
  const isFooter =
    PAGE_NUMBER.test(text) &&
    (/\D/.test(text)
      ? text.includes('PAGE') || last.y - above.y > FOOTER_GAP * last.size
      : last.y - above.y > 3 * FOOTER_GAP * last.size);
  return isFooter ? lines.slice(0, -1) : lines;
}

/** A line's title or totals may run across the day columns. Day codes such as OFF are not labels there. */
function isCaption(words: Word[]): boolean {
  const text = rowText(words);
  if (LABELLED_NUMBER.test(text)) return true;
  const parts = text.split(LABEL);
  const labels = parts.filter((label, index) => {
    const after = parts[index + 1] ?? '';
    return (
      index % 2 === 1 &&
      (/^: \d/.test(after) ||
        (!markOf(label) && label !== 'DAY OFF' && (label.length > 5 || /^[.:\s]+\d+[:.]\d/.test(after))))
    );
  });
  return labels.length > 0 && new Set(labels).size === labels.length;
}

function underColumns({ columns, pitch, spare }: DayHeader, words: Word[]): Word[] {
  const left = (columns[0]?.centre ?? 0) - pitch * 0.55;
  const right = (columns.at(-1)?.centre ?? 0) + pitch * (spare ? 1.5 : 0.55);
  return words.filter((word) => centreOf(word) > left && centreOf(word) < right);
}

function partAtGrid(lines: Line[], carried?: DayHeader): Row[] {
  const found = findDayHeaders(lines);
  let header = carried;
  let sentence = false;
  /** Each line brings its own day header, below its title. */
  let ownHeaders = false;
  return lines.map(({ y, size, words: all }, index) => {
    const { header: starting, others } = found[index] ?? {};
    const words = others ?? all;
    header = starting ?? header;
    sentence = isSentence(words, sentence && y - (lines[index - 1]?.y ?? 0) < HEADING_REACH * size);
    let grid = header && !sentence ? underColumns(header, words) : [];
    if (grid.length > 0 && isCaption(grid)) grid = [];
    const side = splitEach(
      words.filter((word) => !grid.includes(word)),
      (word) => (word.text.includes('|') ? piecesOf(word, /[^|]+/g) : word),
    );
    const text = rowText(side);
    if (!starting && !sentence && LABELLED_NUMBER.test(text)) {
      ownHeaders ||= !header;
      if (header && grid.length === 0 && (ownHeaders || isWeek(header))) header = undefined;
    }
    return { y, size, heads: Boolean(others), sentence, header, grid, columns: {}, side, text };
  });
}

function partAtHeadings(rows: Row[], carried?: Heading[]): void {
  const mayHead = (row: Row) => !row.sentence && !/(^|\s)[A-Z#]{0,3}-?\d/.test(row.text);
  let headings = carried;
  let band: Row[] = [];
  rows.forEach((row, index) => {
    if (band.includes(row)) return;
    if (MAY_START_HEADINGS.test(row.text) && mayHead(row)) {
      const stacked = [row];
      for (const next of rows.slice(index + 1, index + 5)) {
        const above = stacked.at(-1) ?? row;
        if (!mayHead(next) || next.grid.length > 0 || next.y - above.y > HEADING_REACH * next.size) break;
        stacked.push(next);
      }
      const overGrid = rows
        .slice(Math.max(0, index - 1), index + stacked.length + 1)
        .some(({ heads, header }) => heads && header && !isWeek(header));
      const found = readHeadings(
        stacked.map(({ side }) => side),
        overGrid,
      );
      if (found) {
        [headings, band] = [found, stacked];
        for (const one of band) one.heads = true;
        return;
      }
    }
    if (!headings || row.sentence || (row.heads && !/\d/.test(row.text))) return;
    const over = headingsOver(row.side, headings);
    row.headings = headings;
    for (const heading of new Set(over)) {
      if (heading?.holds) row.columns[heading.holds] ??= rowText(row.side.filter((_, at) => over[at] === heading));
    }
    row.side = row.side.filter((_, at) => [undefined, 'lineNo', 'other'].includes(over[at]?.holds));
  });
}

/** `above` is the last row of the page before, for a table that does not repeat its headings. */
export function toRows(lines: Line[], above?: Row): Row[] {
  const rows = partAtGrid(withoutFooter(lines.filter((line) => line.words.length > 0 && !isRule(line))), above?.header);
  partAtHeadings(rows, above?.headings);
  return rows;
}
