/** A horizontal extent, in points. */
export interface Extent {
  left: number;
  right: number;
}

export interface Word extends Extent {
  text: string;
  /** The baseline; it grows down the page as the text is read. */
  y: number;
  /** The font size. */
  size: number;
}

export interface Page {
  words: Word[];
}

/** Words on one baseline, left to right. */
export interface Line {
  y: number;
  size: number;
  words: Word[];
}

/** In font sizes: how far baselines may differ within a line, and how wide a gap parts two cells. */
const BASELINE_SLACK = 0.3;
const RAISED_SLACK = 0.4;
const CELL_GAP = 0.9;

export const centreOf = ({ left, right }: Extent): number => (left + right) / 2;

/** The space between two extents; negative when they overlap. */
export const gapBetween = (a: Extent, b: Extent): number => Math.max(a.left, b.left) - Math.min(a.right, b.right);

/** Words come top to bottom. Small type may be raised further, and a line is never cut between two level words. */
function sharesBaseline({ y, size, words }: Line, word: Word): boolean {
  const slack = (Math.abs(size - word.size) < 0.5 ? BASELINE_SLACK : RAISED_SLACK) * Math.max(size, word.size);
  const drop = word.y - y;
  return drop <= slack || (drop <= 2 * slack && word.y - (words[words.length - 1]?.y ?? y) < slack / 4);
}

const downward = (a: Word, b: Word) => a.y - b.y;
const rightward = (a: Word, b: Word) => a.left - b.left;

/** Most text is printed in order, and seeing so is cheaper than sorting it. */
const isSorted = (words: readonly Word[], order: typeof downward) =>
  words.every((word, index) => index === 0 || order(words[index - 1] ?? word, word) <= 0);

export function toLines(words: readonly Word[]): Line[] {
  const lines: Line[] = [];
  for (const word of isSorted(words, downward) ? words : [...words].sort(downward)) {
    const line = lines[lines.length - 1];
    if (line && sharesBaseline(line, word)) line.words.push(word);
    else lines.push({ y: word.y, size: word.size, words: [word] });
  }
  for (const line of lines) if (!isSorted(line.words, rightward)) line.words.sort(rightward);
  return lines;
}

/** Joins a line's words that stand no more than a space apart. */
export function toCells(words: readonly Word[]): Word[] {
  const cells: Word[] = [];
  for (const word of words) {
    const cell = cells.at(-1);
    if (cell && !startsCell(cell, word)) Object.assign(cell, { text: `${cell.text} ${word.text}`, right: word.right });
    else cells.push({ ...word });
  }
  return cells;
}

export const startsCell = (before: Word, word: Word): boolean => word.left - before.right > CELL_GAP * word.size;

export const textOf = (parts: readonly { text: string }[]): string => parts.map(({ text }) => text).join(' ');
