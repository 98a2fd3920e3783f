// Tables whose columns are parted by typed characters: printed CSV files, and rules made of "|".
import { commonest } from '../lists';
import { textOf, type Line, type Word } from '../pdf';
import { countOf } from './tokens';

const RULE = /[|¦│┃║]/;
const DELIMITERS = [RULE, /;/, /,(?! )/];
const FEWEST_CELLS = 5;
const MOST_LINES = 0.8;
/** In font sizes: this much off each side makes the width of a rule a gap between cells. */
const RULE_MARGIN = 0.2;
const COLUMN_WIDTH = 100;

export const MAY_BE_DELIMITED = /[|¦│┃║;]|,\S/;

/** Cuts "|01MAR|ZQ1|", leaving each piece where it stands. */
function cutAtRules(word: Word): Word[] | Word {
  const { text, left, right, y, size } = word;
  if (!RULE.test(text)) return word;
  const edgeAt = (position: number) => left + ((right - left) * position) / text.length;
  const pieces = text.split(RULE);
  const margin = RULE_MARGIN * size;
  let start = 0;
  return pieces.flatMap((piece) => {
    const [from, to] = [edgeAt(start) + margin, edgeAt(start + piece.length) - margin];
    start += piece.length + 1;
    return piece ? { text: piece, left: from, right: to, y, size } : [];
  });
}

/** Gives each cell the place that a table would. Headings may be spelled "dep_time" or "DepTime". */
function inColumns(cells: string[], { y, size }: Line): Word[] {
  const isHeading = !cells.some((cell) => /\d/.test(cell));
  return cells.flatMap((cell, column) => {
    const spaced = isHeading ? cell.replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ') : cell;
    return [...spaced.matchAll(/[^\s"]+/g)].map(({ 0: text, index }) => {
      const left = (column * COLUMN_WIDTH + index / 2) * size;
      return { text, left, right: left + (text.length / 2) * size, y, size };
    });
  });
}

/** New words for each line that is a row of such a table. */
export function partCells<T extends Line>(lines: T[]): Map<T, Word[]> {
  for (const delimiter of DELIMITERS) {
    const rows = lines
      .map((line) => ({ line, cells: textOf(line.words).split(delimiter) }))
      .filter(({ cells }) => cells.length >= FEWEST_CELLS);
    if (rows.length === 0) continue;
    const isUsual = <Value>(values: Value[], usual = commonest(values)) =>
      countOf(values, (value) => value === usual) >= values.length * MOST_LINES;
    const lastRules = rows.map(({ line }) => line.words.filter(({ text }) => RULE.test(text.slice(-1))).at(-1));
    const isEven = rows.length > 1 && isUsual(rows.map(({ cells }) => cells.length));
    if (delimiter === RULE && (!isEven || isUsual(lastRules.map((rule) => Math.round(rule?.right ?? 0)))))
      return new Map(rows.map(({ line }) => [line, line.words.flatMap(cutAtRules)]));
    if (isEven) return new Map(rows.map(({ line, cells }) => [line, inColumns(cells, line)]));
  }
  return new Map();
}
