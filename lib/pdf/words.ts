import { toLines, type Word } from './geometry';

/** The part of a pdf.js text item that is used here. */
interface TextRun {
  str: string;
  width: number;
  transform: number[];
  fontName: string;
}

/** In font sizes: fragments closer than this are one word. */
const LETTER_GAP = 0.12;
const LETTER_OVERLAP = 0.3;
const SPACE = 32;
const TYPEWRITER_WIDTH = 0.6;

/** Rough widths of the ASCII characters in a proportional font, in font sizes. */
const WIDTHS = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  if (/[ !'(),\-./:;I[\]fijlrt|]/.test(character)) return 0.3;
  return /[MWm]/.test(character) ? 0.87 : /[A-Zw]/.test(character) ? 0.68 : 0.54;
});

function plainCharacters(text: string): string {
  if (!/[^ -~]/.test(text)) return text;
  return text
    .replace(/[\0\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/\s/g, ' ')
    .replace(/[\u2236\ua789]/g, ':')
    .replace(/[\u00ad\u2010-\u2015\u2212]/g, '-')
    .replace(/[\ufb00-\ufb06\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .normalize('NFC');
}

/** The direction of text at any other angle, such as a watermark. */
const SLANTED = 4;

function quarterTurns({ transform }: TextRun): number {
  if (transform[1] === 0 && (transform[0] ?? 0) > 0) return 0;
  const turns = Math.atan2(transform[1] ?? 0, transform[0] ?? 1) / (Math.PI / 2);
  return Math.abs(turns - Math.round(turns)) > 0.1 ? SLANTED : (Math.round(turns) + 4) % 4;
}

const widthOf = (code: number, monospaced: boolean) => (monospaced ? 1 : (WIDTHS[code] ?? TYPEWRITER_WIDTH));

/** Adds a word, or the next fragment of the word before it. */
function append(words: Word[], fragment: Word): void {
  const word = words[words.length - 1];
  if (word && Math.abs(word.y - fragment.y) < word.size / 2) {
    // Some producers make bold by printing a word twice.
    if (word.text === fragment.text && Math.abs(fragment.left - word.left) < LETTER_GAP * fragment.size) return;
    const gap = (fragment.left - word.right) / fragment.size;
    if (gap < LETTER_GAP && gap > -LETTER_OVERLAP) {
      word.text += fragment.text;
      word.right = fragment.right;
      return;
    }
  }
  words.push(fragment);
}

/** pdf.js gives only a run's whole width, so each word gets its share by the usual widths of its characters. */
function appendRun(words: Word[], run: Word, monospaced: boolean): void {
  const { text, left, right, y, size } = run;
  if (!text.includes(' ')) return append(words, run);
  let total = 0;
  for (let at = 0; at < text.length; at++) total += widthOf(text.charCodeAt(at), monospaced);
  const scale = (right - left) / total;
  for (let at = 0, start = 0, edge = left, startEdge = left; at <= text.length; at++) {
    const code = at < text.length ? text.charCodeAt(at) : SPACE;
    if (code === SPACE && at > start)
      append(words, { text: text.slice(start, at), left: startEdge, right: edge, y, size });
    edge += widthOf(code, monospaced) * scale;
    if (code !== SPACE) continue;
    start = at + 1;
    startEdge = edge;
  }
}

/** A page's words in reading order, turned so that most text is upright. Text at other angles is left out. */
export function toWords(runs: TextRun[], fonts: Record<string, { fontFamily: string }>): Word[] {
  const printed = runs.filter(({ str }) => str !== '' && str !== ' ');
  const lengths = [0, 0, 0, 0, 0];
  for (const run of printed) {
    const direction = quarterTurns(run);
    lengths[direction] = (lengths[direction] ?? 0) + run.str.length;
  }
  const turns = lengths.indexOf(Math.max(...lengths.slice(0, SLANTED)));
  const [cos, sin] = [Math.round(Math.cos((turns * Math.PI) / 2)), Math.round(Math.sin((turns * Math.PI) / 2))];

  // Joining fragments in the order of printing first keeps a word whole where other text is printed over it.
  const inPrintOrder: Word[] = [];
  for (const run of printed) {
    if (quarterTurns(run) !== turns) continue;
    const { str, width, transform, fontName } = run;
    const { 2: c = 0, 3: d = 0, 4: x = 0, 5: y = 0 } = transform;
    const text = plainCharacters(str);
    const left = x * cos + y * sin;
    const size = Math.sqrt(c * c + d * d);
    const monospaced =
      fonts[fontName]?.fontFamily === 'monospace' || Math.abs(width / size / text.length - TYPEWRITER_WIDTH) < 0.003;
    if (text) appendRun(inPrintOrder, { text, left, right: left + width, y: x * sin - y * cos, size }, monospaced);
  }
  const words: Word[] = [];
  for (const line of toLines(inPrintOrder)) for (const word of line.words) append(words, word);
  return words;
}
