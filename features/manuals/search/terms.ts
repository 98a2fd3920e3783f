import { distinct } from '@/lib/lists';
import { toStored, UNSPACED } from '../storedText';

export const LONGEST_QUERY = 100;

const LETTER = '[\\p{L}\\p{N}\\p{M}]';
const BETWEEN_WORDS = '[^\\p{L}\\p{N}\\p{M}]*';

/** Each thing typed between spaces, as the words that the index knows: "life-vest" is "life" followed by "vest". */
function termsOf(query: string): string[][] {
  const typed = distinct(query.slice(0, LONGEST_QUERY).split(/[\s,;、，]+/));
  return typed
    .map((term) => toStored(term.replace(/[\ufe0e\ufe0f]/g, ' ')).match(new RegExp(`${LETTER}+`, 'gu')))
    .filter((words) => words !== null);
}

/** One FTS5 prefix phrase for each term. Only letters and digits reach it, so nothing typed is ever syntax. */
export const ftsPhrases = (query: string): string[] => termsOf(query).map((words) => `"${words.join(' ')}"*`);

/** Latin and Greek letters without their accents, each in the place where it stood. */
const unaccented = (text: string) =>
  text.replace(/[\u00c0-\u024f\u0386-\u03ce\u1e00-\u1effЁё]/g, (letter) => letter.normalize('NFD').charAt(0));

export interface Hit {
  start: number;
  end: number;
  /** Which of the query's terms was found. */
  term: number;
}

export type HitFinder = (text: string) => Hit[];

/** Finds in shown text what the index finds in stored text, in order and without overlaps. */
export function hitFinder(query: string): HitFinder {
  const unspaced = new RegExp(`[${UNSPACED}]`);
  const patterns = termsOf(query).map((words) => {
    const start = unspaced.test(words[0] ?? '') ? '' : `(?<!(?![${UNSPACED}\\ufe0e\\ufe0f])${LETTER})`;
    const restOfWord = unspaced.test(words.at(-1) ?? '') ? '' : `(?:(?![${UNSPACED}])${LETTER})*`;
    return `(${start}${words.map((word) => unaccented(word.normalize('NFC'))).join(BETWEEN_WORDS)}${restOfWord})`;
  });
  if (patterns.length === 0) return () => [];
  const pattern = new RegExp(patterns.join('|'), 'giu');
  return (text) =>
    Array.from(unaccented(text).matchAll(pattern), (found) => ({
      start: found.index,
      end: found.index + found[0].length,
      term: found.indexOf(found[0], 1),
    }));
}
