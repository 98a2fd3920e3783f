import { groupBy, lowest, sumOf } from '../lists';
import { toLines, type Word } from './geometry';

/** The part of a pdf.js text item that is used here. */
interface TextRun {
  str: string;
  width: number;
  transform: number[];
}

/** In font sizes: fragments closer than this are one word. */
const LETTER_GAP = 0.12;
const LETTER_OVERLAP = 0.3;

function plainCharacters(text: string): string {
  if (/^[ -~]*$/.test(text)) return text;
  return text
    .replace(/[\0\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/[\u2236\ua789]/g, ':')
    .replace(/[\u00ad\u2010-\u2015\u2212]/g, '-')
    .replace(/[\ufb00-\ufb06\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .normalize('NFC');
}

const quarterTurns = ({ transform: [a = 1, b = 0] }: TextRun) => (Math.round(Math.atan2(b, a) / (Math.PI / 2)) + 4) % 4;

/** pdf.js gives only a run's whole width, so each word gets its share by character count. */
function splitRun(run: TextRun): Word[] {
  const [, , c = 0, d = 0, x = 0, y = 0] = run.transform;
  const angle = (quarterTurns(run) * Math.PI) / 2;
  const [cos, sin] = [Math.round(Math.cos(angle)), Math.round(Math.sin(angle))];
  const text = plainCharacters(run.str);
  const edge = (index: number) => x * cos + y * sin + (run.width * index) / text.length;
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    left: edge(index),
    right: edge(index + word.length),
    y: x * sin - y * cos,
    size: Math.hypot(c, d),
  }));
}

function joinFragments(fragments: Word[]): Word[] {
  const words: Word[] = [];
  for (const fragment of fragments) {
    const word = words.at(-1);
    // Some producers make bold by printing a word twice.
    if (word?.text === fragment.text && fragment.left - word.left < LETTER_GAP * fragment.size) continue;
    const gap = word ? (fragment.left - word.right) / fragment.size : Infinity;
    if (word && gap < LETTER_GAP && gap > -LETTER_OVERLAP)
      Object.assign(word, { text: word.text + fragment.text, right: fragment.right });
    else words.push(fragment);
  }
  return words;
}

/** A page's words in reading order, turned so that most text is upright. Text at other angles is left out. */
export function toWords(runs: TextRun[]): Word[] {
  const byDirection = [...groupBy(runs, quarterTurns).values()];
  const upright = lowest(byDirection, (group) => -sumOf(group, ({ str }) => str.length)) ?? [];
  return toLines(upright.flatMap(splitRun)).flatMap((line) => joinFragments(line.words));
}
