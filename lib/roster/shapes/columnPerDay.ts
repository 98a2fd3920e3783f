import { sumOf } from '../../lists';
import type { Sheet } from '../sheet';
import { isThreeLetters, type Token } from '../tokens';
import { readGrid, type DayCell } from './grid';
import { onDay, type Layout, type Row, type ShapeContext } from './shape';
import { splitStream } from './stream';

/** In a wide cell each line is an event, though a long one may wrap. */
function byLines(cells: DayCell[], { codes }: ShapeContext): Row[] {
  const wraps = ([first, second]: Token[], above: Token[]) =>
    first &&
    (first.kind === 'arrow' ||
      (first.time && (above.at(-1)?.kind === 'arrow' || (above.at(-1)?.kind === 'label' && !above[0]?.time))) ||
      (!second && isThreeLetters(first) && !codes(first.text).known));
  return cells.flatMap(({ lines }, day) => {
    const rows: Row[] = [];
    for (const line of lines) {
      const above = rows.at(-1)?.tokens;
      if (above && wraps(line, above)) above.push(...onDay(line, day));
      else rows.push({ tokens: onDay(line, day) });
    }
    return rows;
  });
}

/** With headings down the side, the next sector starts where they start over. */
function byHeadings(cells: DayCell[]): Row[] {
  return cells.flatMap(({ lines }, day) => {
    const rows: Row[] = [];
    for (const line of lines) {
      const above = rows.at(-1)?.tokens;
      const [first] = line;
      if (above?.every(({ role, time }) => role !== first?.role || !time !== !first?.time))
        above.push(...onDay(line, day));
      else rows.push({ tokens: onDay(line, day) });
    }
    return rows;
  });
}

/** In a narrow column the lines mean nothing. */
function asStream(cells: DayCell[], { codes }: ShapeContext): Row[] {
  const stream: Token[] = [];
  cells.forEach(({ lines }, day) => lines.forEach((line) => stream.push(...onDay(line, day))));
  return splitStream(stream, codes);
}

/** Day columns and calendars: the dates run across the page, and each day reads downward. */
export function* columnPerDay(sheets: Sheet[], context: ShapeContext): Iterable<Layout> {
  const cells = readGrid(sheets, context.weekdays);
  if (cells.length === 0) return;
  const dates = cells.map(({ date }) => date);
  if (cells.some(({ lines }) => lines.some((line) => line[0]?.role === 'dep')))
    yield { dates, rows: byHeadings(cells) };
  const isWide = sumOf(cells, ({ lines }) => sumOf(lines, ({ length }) => length - 1.5)) > 0;
  for (const split of isWide ? [byLines, asStream] : [asStream]) yield { dates, rows: split(cells, context) };
}
