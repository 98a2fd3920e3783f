import { lowest } from '../lists';
import { gapBetween, toCells, toLines, type Line, type Word } from '../pdf';
import { fold } from '../text';
import { LINE_HEADING, LINE_LABEL, LINE_NUMBER, NUMBER_CELL, totalNamed } from './vocabulary';

const LABEL_START = new RegExp(`^${LINE_LABEL}`, 'i');
const NUMBERED = new RegExp(`^(?:RESERVE )?${LINE_LABEL}[ :#]*${LINE_NUMBER}(?![\\w.])`);
/** In font sizes: the least distance between columns that stand side by side. */
const NARROWEST = 10;

/** Cuts a page into side-by-side columns, given something that stands at the same place in each. */
export function splitAt(lines: Line[], marks: Word[]): Line[][] {
  const starts: number[] = [];
  for (const { left, size } of [...marks].sort((a, b) => a.left - b.left)) {
    if (left - (starts.at(-1) ?? -Infinity) > NARROWEST * size) starts.push(left);
  }
  const [first = 0, size = 0] = [starts[0], marks[0]?.size];
  if (starts.length < 2) return [lines];
  const top = Math.min(...marks.map(({ y }) => y)) - size;
  const margin = Math.min(...lines.flatMap(({ y, words }) => (y > top ? (words[0]?.left ?? []) : [])));
  const edges = starts.slice(1).map((start) => start - (first - margin) - size);
  const panels: Word[][] = starts.map(() => []);
  for (const { words } of lines) {
    // A title that runs across an edge stays whole.
    const across = toCells(words).filter(
      (cell) => cell.y < top && edges.some((edge) => cell.left < edge && edge < cell.right),
    );
    for (const word of words) {
      const { left } = across.find((cell) => gapBetween(cell, word) < 0) ?? word;
      panels[edges.filter((edge) => edge <= left).length]?.push(word);
    }
  }
  return panels.map(toLines);
}

/** A table with a column for each line gives one panel per line: the labels and dates at the left, and its column. */
function turnTable(lines: Line[], cells: Word[][]): Line[][] | undefined {
  const numbersIn = (row: Word[]) => row.filter(({ text }) => NUMBER_CELL.test(fold(text)));
  const totals = cells.find(
    ([label, ...values]) =>
      values.length > 1 &&
      values.every(({ text }) => /^[\d:.,h ]+$/.test(text)) &&
      /credit|daysOff/.test(totalNamed(fold(label?.text ?? '')) ?? ''),
  );
  const stub = totals?.[0];
  if (!stub) return undefined;
  const tops = cells.flatMap((row, index) => {
    const labelled = row.some(({ text }) => LINE_HEADING.test(fold(text)) || NUMBERED.test(fold(text)));
    return labelled && numbersIn(row).length >= Math.max(1, row.length - 2) ? index : [];
  });
  if (
    !tops.some(
      (top) => numbersIn(cells[top] ?? []).length > 1 && numbersIn(cells[top] ?? []).length < totals.length * 2,
    )
  )
    return undefined;
  return tops.flatMap((top, table) => {
    const heads = numbersIn(cells[top] ?? []);
    const reach = (heads[0]?.left ?? 0) - 2 * stub.size;
    return heads.map((head) => [
      ...lines.slice(0, tops[0]),
      { ...head, words: [{ ...head, text: NUMBERED.test(fold(head.text)) ? head.text : `Line ${head.text}` }] },
      ...lines.slice(top + 1, tops[table + 1]).map((line) => {
        const kept = toCells(line.words).filter(
          (cell) =>
            cell.right < reach ||
            [stub, head].includes(lowest([stub, ...heads], (other) => gapBetween(other, cell)) ?? stub),
        );
        return { ...line, words: line.words.filter((word) => kept.some((cell) => gapBetween(cell, word) < 0)) };
      }),
    ]);
  });
}

/** A page as one or more panels, in each of which the lines run down one below another. */
export function toPanels(lines: Line[]): Line[][] {
  const mayLabel = ({ words }: Line) =>
    words.some(({ text }) => text.length > 1 && text >= 'A' && LABEL_START.test(text));
  if (!lines.some(mayLabel)) return [lines];
  const labelled = lines.filter(mayLabel).map(({ words }) => toCells(words));
  const numbered = labelled.flat().filter(({ text }) => NUMBERED.test(fold(text)));
  const headings = labelled.map((row) => row.filter(({ text }) => LINE_HEADING.test(fold(text))));
  if (numbered.length + headings.flat().length === 0) return [lines];
  const repeated = headings.find((row) => row.length > 1 && row[0]?.text === row[1]?.text);
  return (
    turnTable(
      lines,
      lines.map(({ words }) => toCells(words)),
    ) ?? splitAt(lines, repeated ?? numbered.filter(({ size }) => size === numbered.at(-1)?.size))
  );
}
