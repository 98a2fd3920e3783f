import { groupBy } from '../lists';
import { centreOf, startsCell, type Word } from '../pdf';
import type { DateKey } from '../time';
import { isWeek, type DayHeader } from './dayHeaders';
import { piecesOf, rowText, splitEach } from './pieces';
import type { Row } from './rows';
import { kindNamed, namesAirport, totalNamed } from './vocabulary';

/** What is printed for each date, in reading order. */
export type Cells = Map<DateKey, string[]>;

/** A line's words under one day header. */
export interface Band {
  header: DayHeader;
  words: Word[];
}

/** Stands for a later day of a trip that is listed by its first and last date. */
export const RUNS_ON = '…';

/** The share of words that lie across any choice of column edges, above which they are placed by clock time. */
const TIMELINE_SHARE = 0.05;

const isFusedAirports = (text: string) =>
  /^([A-Z]{3}){2,}$/.test(text) && (text.match(/.../g) ?? []).every((code) => namesAirport(code));

/** Words that run across the columns, such as "Relief - not yet built", as opposed to one in each. */
function isRemark(phrase: Word[], pitch: number): boolean {
  const first = phrase[0];
  const last = phrase.at(-1);
  if (!first || !last || last.right - first.left < 1.2 * pitch)
    return /^[A-Z][a-z]+:$/.test(first?.text ?? '') && totalNamed(rowText(phrase.slice(0, -1))) !== 'layovers';
  if (!phrase.some(({ text }) => /^[A-Za-z]{4,}[.,:]?$/.test(text) && !isFusedAirports(text))) return false;
  if (new Set(rowText(phrase).match(/\b[A-Z]{5,}\b/g)).size > 1) return true;
  if (first === last) return /[a-z]/.test(first.text) || Boolean(kindNamed(first.text));
  return phrase.some(
    (word, index) => index > 0 && Math.abs(centreOf(word) - centreOf(phrase[index - 1] ?? word) - pitch) > pitch / 4,
  );
}

/** Neighbouring cells may touch: "IAHPHLDEN*". */
function unfuse(word: Word, pitch: number): Word | Word[] {
  if (word.text.length < 2) return word;
  if (isFusedAirports(word.text)) return piecesOf(word, /.../g);
  const columns = (word.right - word.left) / pitch;
  if (columns < 1.3 || /\w[-/:]\w/.test(word.text)) return word;
  return piecesOf(word, new RegExp(`.{1,${Math.max(1, Math.round(word.text.length / columns))}}`, 'g'));
}

/** A row's words in groups that no more than a space parts. */
function toPhrases(grid: Word[], { colons }: DayHeader): Word[][] {
  const phrases: Word[][] = [];
  let before: Word | undefined;
  for (const word of splitEach(grid, (one) =>
    colons || one.text.includes('|') ? piecesOf(one, colons ? /[^:|]+/g : /[^|]+/g) : one,
  )) {
    if (before && !startsCell(before, word)) phrases.at(-1)?.push(word);
    else phrases.push([word]);
    before = word;
  }
  return phrases;
}

/** Sorts the words under a block's day headers into those of single days, and remarks. */
export function toBands(rows: Row[]): { bands: Band[]; remarks: { y: number; text: string }[] } {
  const bands: Band[] = [];
  const remarks: { y: number; text: string }[] = [];
  for (const [header, under] of groupBy(rows, (row) => row.header)) {
    // A row of weekdays above its day numbers still stands under the header before.
    if (!header || (under.every(({ heads }) => heads) && !isWeek(header))) continue;
    const words: Word[] = [];
    for (const { grid, y } of under) {
      const isLegend = grid.some(({ text }) => text.includes('=')) && /\w=\w|\S = [A-Z]{3}/.test(rowText(grid));
      for (const phrase of isLegend ? [grid] : toPhrases(grid, header)) {
        if (isLegend || isRemark(phrase, header.pitch)) remarks.push({ y, text: rowText(phrase) });
        else words.push(...phrase);
      }
    }
    bands.push({ header, words: splitEach(words, (word) => unfuse(word, header.pitch)) });
  }
  return { bands, remarks };
}

/** Whether trips are drawn as bars along the clock, so that their text keeps to no column. */
export function isTimeline(bands: Band[]): boolean {
  const spans = bands.flatMap(({ header, words }) => {
    if (isWeek(header)) return [];
    // A code that is repeated every day would hide how the trips are placed.
    return [...new Map(words.map((word) => [word.text, word])).values()].map((word) => {
      const centre = header.columns[columnAt(header, centreOf(word))]?.centre ?? centreOf(word);
      return { from: (word.left - centre) / header.pitch + 0.12, to: (word.right - centre) / header.pitch - 0.12 };
    });
  });
  const crossing = (edge: number) => spans.filter(({ from, to }) => Math.ceil(from - edge) < to - edge).length;
  // Layovers that are centred on the night fall to either side of midnight.
  const atEdge = (side: number) => spans.filter(({ from, to }) => side * (from + to) > 0.8).length;
  if (Math.min(atEdge(-1), atEdge(1)) > TIMELINE_SHARE * spans.length) return true;
  return (
    spans.length > 0 &&
    Array.from({ length: 25 }, (_, step) => crossing(step / 25)).every((count) => count > TIMELINE_SHARE * spans.length)
  );
}

/** One more than the last column for the spare one. */
function columnAt({ columns, pitch, spare }: DayHeader, x: number): number {
  if (spare && x > (columns.at(-1)?.centre ?? 0) + pitch / 2) return columns.length;
  return columns.findIndex(({ centre }, index) => 2 * x <= centre + (columns[index + 1]?.centre ?? Infinity));
}

/** "CLT-BOS" and "C12/BOS" are two tokens each, and "D/H" or "---" is one. */
export const toTokens = (text: string): string[] =>
  /^[A-Z\d]+$/.test(text) ? [text] : (text.match(/\d\d?:\d\d|\b[A-Z]\/[A-Z]\b|\*?[A-Za-z0-9]+(?:\.\d*)?/g) ?? [text]);

/** The tokens of each column. On a timeline only the top row keeps to a day: the one on which its bar begins. */
export function columnTokens({ header, words }: Band, timeline: boolean): string[][] {
  const tokens = header.columns.map((): string[] => []);
  const top = words[0];
  for (const word of words) {
    if (timeline && top && (word.y - top.y > top.size / 2 || word.text.includes(':'))) continue;
    tokens[columnAt(header, timeline ? word.left + word.size / 6 : centreOf(word))]?.push(...toTokens(word.text));
  }
  return tokens;
}
