import { textOf, type Line } from '../pdf';
import { partCells } from '../roster/delimited';
import { LINE_HEADING, totalNamed } from './vocabulary';

const FIRST_PAGES = 10;
const TOP_ROWS = 8;

function heads({ words }: Line, delimiter: string): boolean {
  if (!words.some(({ text }) => text.includes(delimiter))) return false;
  const cells = textOf(words).toUpperCase().replaceAll('"', '').split(delimiter);
  return cells.some((cell) => LINE_HEADING.test(cell)) && cells.some(totalNamed);
}

/** Sets a printed CSV file out as a table. */
export function spreadDelimited(pages: Line[][]): Line[][] {
  const tops = pages.slice(0, FIRST_PAGES).flatMap((lines) => lines.slice(0, TOP_ROWS));
  const delimiter = [',', ';'].find((one) => tops.some((line) => heads(line, one)));
  if (!delimiter) return pages;
  const inLists = delimiter === ',' ? /"[^"]*"|[;|]/g : /"[^"]*"|\|/g;
  const rows = pages.map((lines) =>
    lines.map((line) => {
      const text = textOf(line.words).replace(inLists, (list) => list.replace(/[,;|] ?/g, ', '));
      return { ...line, printed: line.words, words: line.words.slice(0, 1).map((word) => ({ ...word, text })) };
    }),
  );
  const parted = partCells(rows.flat());
  return rows.map((lines) => lines.map((row) => ({ y: row.y, size: row.size, words: parted.get(row) ?? row.printed })));
}
