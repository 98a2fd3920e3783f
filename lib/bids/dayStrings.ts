// Plain-text packages may give each day one character, under day numbers whose tens stand above their units.
import { centreOf, type Extent, type Line, type Word } from '../pdf';
import { piecesOf, rowText, splitEach } from './pieces';
import { LINE_LABEL } from './vocabulary';

const FEWEST_DAYS = 20;
const MONTH_LENGTHS = [31, 30, 29, 28];

const CAPTION = new RegExp(`\\b${LINE_LABEL}\\b|\\d:\\d|\\bDAYS\\b`);

const charactersOf = (word: Word) => piecesOf(word, /./g);
const isWithin = (word: Word, { left, right }: Extent) => centreOf(word) > left && centreOf(word) < right;
const digitsIn = (line?: Line) =>
  splitEach(line?.words ?? [], (word) => (/^[\d|]+$/.test(word.text) ? piecesOf(word, /\d/g) : undefined));

/** The consecutive days that a row of units spells, with whichever tens are printed above them. */
function spelledDays(line: Line, above: Line | undefined): Word[] | undefined {
  if (!line.words.some(({ text }) => text.length > 6 && /\d{7}/.test(text))) return undefined;
  const [units, tens] = [digitsIn(line), digitsIn(above)];
  if (units.length < FEWEST_DAYS) return undefined;
  const printed = units.map((unit) => (tens.find((ten) => isWithin(ten, unit))?.text ?? '') + unit.text);
  for (let skipped = 0; skipped < 31; skipped++) {
    for (const first of MONTH_LENGTHS) {
      for (const second of MONTH_LENGTHS) {
        const dayAt = (index: number) =>
          1 + (skipped + index < first ? skipped + index : (skipped + index - first) % second);
        if (printed.every((digits, index) => `0${dayAt(index)}`.endsWith(digits)))
          return units.map((unit, index) => ({ ...unit, text: String(dayAt(index)) }));
      }
    }
  }
  return undefined;
}

/** Rewrites such rows as an ordinary grid, with a word for each day. */
export function spreadDayStrings(lines: Line[]): Line[] {
  const headers = lines.map((line, index) => spelledDays(line, lines[index - 1]));
  if (!headers.some(Boolean)) return lines;
  let days: Word[] | undefined;
  return lines.map((line, index) => {
    days = headers[index] ?? headers[index + 1] ?? headers[index + 2] ?? days;
    if (!days) return line;
    const extent = { left: days[0]?.left ?? 0, right: days.at(-1)?.right ?? 0 };
    const under = line.words.filter((word) => isWithin(word, extent));
    // A line's number and totals may run across the days.
    if (CAPTION.test(rowText(under))) return line;
    const spread =
      headers[index] ?? splitEach(under, charactersOf).filter(({ text }) => !(headers[index + 1] && /\d/.test(text)));
    const words = [...line.words.filter((word) => !under.includes(word)), ...spread];
    return { ...line, words: words.sort((a, b) => a.left - b.left) };
  });
}
