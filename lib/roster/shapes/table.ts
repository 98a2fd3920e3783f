import { lowest } from '../../lists';
import { gapBetween } from '../../pdf';
import type { PrintedDate } from '../dates';
import { periodOn } from '../notes';
import { endsTheDays, type Sheet, type TextLine } from '../sheet';
import { weekdayNamed, type Token } from '../tokens';
import { PAGE_FURNITURE } from '../vocabulary';
import { applyColumns, readHeadings, type Column } from './headings';

export interface TableLine {
  y: number;
  size: number;
  /** Without the date and its weekday. */
  tokens: Token[];
  /** An index into the table's dates, on a line that prints one. */
  day?: number;
}

/** The share of dated rows that must have a weekday in one place before SAT or SUN there stops being an airport. */
const WEEKDAY_SHARE = 0.7;

const isTitle = (line: TextLine) => periodOn(line) !== undefined && !line.tokens.some(({ time }) => time);

/** Each page's lines between the heading row and the appendices. */
function bodyLines(sheets: Sheet[]): TableLine[][] {
  let heading: { text: string; columns: Column[] } | undefined;
  let state: 'before' | 'inside' | 'after' = 'before';
  const frontMatter = new Set<string>();
  return sheets.map((sheet) => {
    let body: TableLine[] = [];
    for (const line of sheet) {
      if (state === 'after' && line.text !== heading?.text) continue;
      const columns = endsTheDays(line) ? undefined : readHeadings(line);
      if (columns) {
        if (!heading && body.length < 8) body = [];
        if (state === 'after') state = 'inside';
        heading = { text: line.text, columns };
      } else if (state === 'inside' && endsTheDays(line)) {
        state = 'after';
      } else if (state === 'before' && (isTitle(line) || !line.tokens.some(({ date }) => date))) {
        if (!line.tokens.some(({ time }) => time)) frontMatter.add(line.text);
        if (heading) body.push({ y: line.y, size: line.size, tokens: applyColumns(line.tokens, heading.columns) });
      } else if (!frontMatter.has(line.text) && !PAGE_FURNITURE.test(line.text)) {
        state = 'inside';
        body.push({ y: line.y, size: line.size, tokens: applyColumns(line.tokens, heading?.columns) });
      }
    }
    return body.filter(({ tokens }) => tokens.length > 0);
  });
}

/** A table's lines, with the dates taken from the column where most dates stand. */
export function readTable(sheets: Sheet[]): { pages: TableLine[][]; dates: PrintedDate[] } {
  const pages = bodyLines(sheets);
  const firstDates = pages.flat().flatMap(({ tokens }) => tokens.find(({ date }) => date) ?? []);
  const dateColumn = lowest(
    firstDates.slice(0, 40),
    (one) => -firstDates.filter((other) => gapBetween(one, other) < 0).length,
  );
  const dated = pages.flat().flatMap((line) => {
    const index = line.tokens.findIndex(
      (token) => token.date && dateColumn && gapBetween(token, dateColumn) < line.size,
    );
    const date = line.tokens[index]?.date;
    return date ? { line, index, date } : [];
  });
  const weekdaySide = [-1, 1].find(
    (side) =>
      dated.filter(({ line, index }) => weekdayNamed(line.tokens[index + side]?.text) !== undefined).length >=
      dated.length * WEEKDAY_SHARE,
  );
  const dates = dated.map(({ line, index, date }, day) => {
    const weekdayIndex = index + (weekdaySide ?? 0);
    const weekday = weekdayNamed(line.tokens[weekdayIndex]?.text);
    line.day = day;
    line.tokens = line.tokens.filter((_, at) => at !== index && (weekday === undefined || at !== weekdayIndex));
    return { weekday, ...date };
  });
  return { pages, dates };
}
