import { lowest } from '../lists';
import { gapBetween, startsCell, toCells, type Extent, type Word } from '../pdf';
import { rowText } from './pieces';
import {
  LINE_HEADING,
  MINUTES_LABEL,
  NUMBER_CELL,
  NUMBER_HEADING,
  OVERALL,
  totalNamed,
  type Total,
} from './vocabulary';

export interface Heading extends Extent {
  text: string;
  /** Undefined for a heading that is not in the vocabulary. */
  holds?: Total | 'lineNo';
  /** Headings of their own below it, each for the next row of a line. */
  below?: string[];
}

const LONGEST_PHRASE = 4;

/** Whether a word goes with the one after it: "Credit | Time away", "Block | Total credit", "Weekends off | Days off". */
function leadsNext(words: Word[], index: number): boolean {
  const together = words[index + 1] && totalNamed(rowText(words.slice(index, index + 2)));
  return (
    Boolean(together) &&
    !totalNamed(rowText(words.slice(index, index + 1))) &&
    (together !== totalNamed(rowText(words.slice(index + 1, index + 2))) ||
      OVERALL.test(rowText(words.slice(index))) ||
      words[index - 1]?.text === words[index + 1]?.text)
  );
}

const MINUTES_HEADING = new RegExp(`^${MINUTES_LABEL}$`, 'i');

/** A column of minutes becomes part of the column of hours before it. */
export function joinMinutes(words: Word[]): Word[] {
  return toCells(words).reduce((kept, cell, index, cells) => {
    const hours = cells[index - 1];
    if (!hours || !MINUTES_HEADING.test(cell.text)) return kept;
    if (!/^(HH?|credit|pay|block|away)$/i.test(totalNamed(hours.text.toUpperCase()) ?? hours.text)) return kept;
    return kept
      .filter((word) => gapBetween(word, cell) >= 0)
      .map((word) => (word.right === hours.right ? { ...word, right: cell.right } : word));
  }, words);
}

/** Narrow columns leave no more than a space between headings, so the vocabulary tells where each ends. */
export function toPhrases(words: Word[]): Heading[] {
  const phrases: Heading[] = [];
  const cells = toCells(words);
  for (let start = 0; start < words.length;) {
    const numbered = [...phrases, ...cells].some(({ text }) => LINE_HEADING.test(text.toUpperCase()));
    const isPhrase = (part: Word[]) => {
      const text = rowText(part);
      return LINE_HEADING.test(text) || (totalNamed(text) && (numbered || !text.startsWith('LINE ')));
    };
    let part = words.slice(start, start + LONGEST_PHRASE);
    while (part.length > 1 && (!isPhrase(part) || leadsNext(words, start + part.length - 1))) part = part.slice(0, -1);
    const [first, before, last] = [part[0], words[start - 1], phrases.at(-1)];
    const phrase = { text: rowText(part), left: first?.left ?? 0, right: part.at(-1)?.right ?? 0 };
    const runsOn =
      last &&
      before &&
      first &&
      !startsCell(before, first) &&
      !isPhrase(part) &&
      !isPhrase([before]) &&
      !totalNamed(last.text) &&
      !LINE_HEADING.test(last.text);
    if (runsOn) Object.assign(last, { text: `${last.text} ${phrase.text}`, right: phrase.right });
    else phrases.push(phrase);
    start += part.length;
  }
  return phrases;
}

/**
 * The headings of a table of lines, which may be stacked over several rows. Undefined for any other rows. `firstCell`
 * is the leftmost text below them, since the column of line numbers need not have a heading.
 */
export function readHeadings(rows: Word[][], overGrid: boolean, firstCell: Word | undefined): Heading[] | undefined {
  const headings: Heading[] = [];
  for (const phrase of rows.map(joinMinutes).flatMap(toPhrases)) {
    const above = headings.find((heading) => gapBetween(heading, phrase) < 0);
    const text = `${above?.text} ${phrase.text}`;
    if (!above) headings.push(phrase);
    else if (LINE_HEADING.test(text) || totalNamed(text))
      Object.assign(above, {
        text,
        left: Math.min(above.left, phrase.left),
        right: Math.max(above.right, phrase.right),
      });
    else if (totalNamed(above.text) && totalNamed(phrase.text)) (above.below ??= []).push(phrase.text);
    else if (LINE_HEADING.test(phrase.text) || totalNamed(phrase.text)) Object.assign(above, phrase);
  }
  headings.sort((a, b) => a.left - b.left);
  for (const heading of headings) heading.holds = totalNamed(heading.text);

  const has = (...totals: Total[]) => headings.some(({ holds }) => totals.some((total) => total === holds));
  const totalled = has('credit', 'pay', 'daysOff', 'offDates');
  let numbers = headings.find(({ text }) => LINE_HEADING.test(text));
  if (!numbers && has('daysOff', 'offDates') && has('credit', 'pay', 'block')) {
    const [first] = headings;
    const numbered = firstCell && NUMBER_CELL.test(firstCell.text.toUpperCase());
    if (numbered && firstCell.right < (first?.left ?? 0)) headings.unshift({ ...firstCell, text: '' });
    numbers =
      headings.find(({ text }) => NUMBER_HEADING.test(text)) ??
      (numbered && !headings[0]?.holds ? headings[0] : undefined);
  }
  if (!numbers || !(totalled || overGrid || headings.some(({ text }) => text === 'DATE'))) return undefined;
  numbers.holds = 'lineNo';
  return headings;
}

/** The heading over each word. A list that runs on past its heading stays under it. */
export function headingsOver(words: Word[], headings: Heading[]): (Heading | undefined)[] {
  const cells = toCells(words);
  let last: Heading | undefined;
  return words.map((word) => {
    const cell = cells.find((one) => gapBetween(one, word) < 0) ?? word;
    const touched = headings.filter((heading) => gapBetween(heading, cell) < 0);
    if (touched.length < 2) return (last = lowest(headings, (heading) => gapBetween(heading, cell)));
    const inList = last?.holds === 'layovers' ? /^[A-Z]{3}\b/.test(word.text) : last?.holds === 'offDates';
    if (inList && word.left > cell.left && touched.every((heading) => gapBetween(heading, word) > 0)) return last;
    return (last = lowest(touched, (heading) => gapBetween(heading, word)));
  });
}
