import { groupBy, lowest } from '../../lists';
import { centreOf } from '../../pdf';
import type { PrintedDate } from '../dates';
import { endsTheDays, type Sheet, type TextLine } from '../sheet';
import { tokenize, weekdayNamed, type Token } from '../tokens';
import { PAGE_FURNITURE } from '../vocabulary';
import type { Shape } from './shape';
import { splitStream } from './stream';

interface DayColumn {
  centre: number;
  date: PrintedDate;
  tokens: Token[];
}

const FEWEST_COLUMNS = 4;

function dateBand(line: TextLine): DayColumn[] | undefined {
  if (line.words.length < FEWEST_COLUMNS) return undefined;
  const columns = line.tokens.flatMap((token) =>
    token.date ? { centre: centreOf(token), date: { ...token.date }, tokens: [] } : [],
  );
  return columns.length >= FEWEST_COLUMNS ? columns : undefined;
}

function fillColumns(band: DayColumn[], line: TextLine): void {
  for (const [column, words] of groupBy(line.words, (word) =>
    lowest(band, ({ centre }) => Math.abs(centre - centreOf(word))),
  )) {
    if (!column) continue;
    const tokens = tokenize(words);
    const weekday =
      column.tokens.length === 0 && column.date.weekday === undefined ? weekdayNamed(tokens[0]?.text) : undefined;
    if (weekday === undefined) column.tokens.push(...tokens);
    else column.date.weekday = weekday;
  }
}

function readColumns(sheets: Sheet[]): DayColumn[] {
  const columns: DayColumn[] = [];
  for (const sheet of sheets) {
    let band: DayColumn[] | undefined;
    for (const line of sheet) {
      if (endsTheDays(line) && (columns.length > 0 || sheet !== sheets[0])) return columns;
      const nextBand = dateBand(line);
      if (nextBand) columns.push(...(band = nextBand));
      else if (band && !PAGE_FURNITURE.test(line.text)) fillColumns(band, line);
    }
  }
  return columns;
}

/** The dates run across the page, and each day reads downward. */
export const columnPerDay: Shape = (sheets, codes) => {
  const columns = readColumns(sheets);
  const stream = columns.flatMap(({ tokens }, day) => tokens.map((token) => ({ ...token, day })));
  return columns.length > 0 ? [{ dates: columns.map(({ date }) => date), rows: splitStream(stream, codes) }] : [];
};
