/** Thai, Lao, Burmese, Khmer, kana and Chinese characters: scripts that put no spaces between words. */
export const UNSPACED =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005\\u3040-\\u30ff\\u3400-\\u9fff\\uff66-\\uff9f';

const ZERO_WIDTH_SPACE = '\u200b';
const UNSPACED_RUN = new RegExp(`[${UNSPACED}]+`, 'g');
const GREEK_OR_YO = /[\u0386-\u03ceЁё]+/g;

/**
 * Text as the search index needs it. SQLite finds words only between separators, so each character of an unspaced
 * script is made a word, and a search for several is a search for a phrase. It drops accents from other letters than
 * Latin ones only when they stand apart.
 */
export function toStored(text: string): string {
  return text
    .normalize('NFC')
    .replace(GREEK_OR_YO, (letters) => letters.normalize('NFD'))
    .replace(UNSPACED_RUN, (run) => ['', ...run, ''].join(ZERO_WIDTH_SPACE));
}

export const fromStored = (text: string): string => text.replaceAll(ZERO_WIDTH_SPACE, '').normalize('NFC');
