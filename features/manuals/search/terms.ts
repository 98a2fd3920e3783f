import { distinct } from '@/lib/lists';
import { toStored, UNSPACED } from '../storedText';

export const LONGEST_QUERY = 100;

const LETTER = '[\\p{L}\\p{N}\\p{M}]';
const WORD = new RegExp(`${LETTER}+`, 'gu');
const SPACED_LETTER = `(?![${UNSPACED}\\ufe0e\\ufe0f])${LETTER}`;
const BETWEEN_WORDS = '[^\\p{L}\\p{N}\\p{M}]*';

/** Words that nearly every passage holds, and a word's first letter. Capitals count, as in "Type A" or "sign ON". */
const SAYS_NOTHING = /^(the|an?|and|of|to|in|on|is|for|\p{Ll})$/u;

/** Each thing typed between spaces, as the words that the index knows: "life-vest" is "life" followed by "vest". */
function termsOf(query: string): string[][] {
  const terms = distinct(query.slice(0, LONGEST_QUERY).split(/[\s,;、，]+/))
    .map((term) => toStored(term.replace(/[\ufe0e\ufe0f]/g, ' ')).match(WORD))
    .filter((words) => words !== null);
  const telling = terms.filter((words) => !SAYS_NOTHING.test(words.join(' ')));
  return telling.length > 0 ? telling : terms;
}

/** A term may be the start of a word, unless it ends in a single character: "5.2" is not "5.23". */
const isPrefix = (words: string[]) => (words.at(-1)?.length ?? 0) > 1;

/** One FTS5 phrase for each term. Only letters and digits reach it, so nothing typed is ever syntax. */
export const ftsPhrases = (query: string): string[] =>
  termsOf(query).map((words) => `"${words.join(' ')}"${isPrefix(words) ? '*' : ''}`);

/** What to search for, which is nothing until more than one letter of an alphabet has been typed. */
export const queryOf = (typed: string): string => typed.trim().replace(/^[\p{Ll}\p{Lu}]$/u, '');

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
    const start = unspaced.test(words[0] ?? '') ? '' : `(?<!${SPACED_LETTER})`;
    const wordEnd = isPrefix(words) ? `(?:${SPACED_LETTER})*` : `(?!${SPACED_LETTER})`;
    const typed = words.map((word) => unaccented(word.normalize('NFC'))).join(BETWEEN_WORDS);
    return `(${start}${typed}${unspaced.test(words.at(-1) ?? '') ? '' : wordEnd})`;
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
