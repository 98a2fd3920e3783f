import { startsCell, type Extent, type Word } from '../pdf';
import { fold } from '../text';
import { meaningAt, type Meaning } from './spellings';
import { AIRCRAFT_TYPE, type Role } from './vocabulary';

export interface Token extends Omit<Meaning, 'end'>, Extent {
  /** In capitals without accents. */
  text: string;
  printed: string;
  /** What parts it from the token before: spaces, punctuation, and a tab where a new cell starts. */
  before: string;
  /** What its column holds. */
  role: Role | undefined;
  /** The day that it stands under, as an index into the layout's dates. */
  day: number;
}

const [SPACE, A, Z] = [32, 65, 90];
const ROUTE_ARROW = /([A-Z]{3} ?-?)[→>»](?= ?[A-Z]{3})/g;

/** Folds without changing the length, so that positions in the result are positions in the original. */
const foldInPlace = (text: string) => text.replace(/[^\t -~]/g, (character) => fold(character)[0] ?? ' ').toUpperCase();

/** Where each position in a line's text stands on the page. Positions are asked for from left to right. */
class Ruler {
  private index = 0;
  private wordStart = 1;

  constructor(private readonly words: readonly Word[]) {}

  edgeAt(position: number): number {
    for (let word = this.words[this.index]; word; word = this.words[++this.index]) {
      const within = position - this.wordStart;
      if (within <= word.text.length) return word.left + ((word.right - word.left) * within) / word.text.length;
      this.wordStart += word.text.length + 1;
    }
    return 0;
  }
}

/** Turns one line's words into typed tokens. A token may span words ("8:45 AM") or be part of one ("LHR-DEL"). */
export function tokenize(words: readonly Word[]): Token[] {
  let printed = '';
  let previous: Word | undefined;
  for (const word of words) {
    printed += (!previous || startsCell(previous, word) ? '\t' : ' ') + word.text;
    previous = word;
  }

  const text = /[^\t -=?-~]/.test(printed) ? foldInPlace(printed).replace(ROUTE_ARROW, '$1-') : printed.toUpperCase();
  const tokens: Token[] = [];
  const ruler = new Ruler(words);
  for (let start = 1, lastEnd = 0; start < text.length;) {
    const meaning = text.charCodeAt(start) > SPACE ? meaningAt(text, start) : undefined;
    const end = meaning?.end ?? start + 1;
    if (meaning && meaning.kind !== 'aside') {
      tokens.push({
        kind: meaning.kind,
        date: meaning.date,
        time: meaning.time,
        names: meaning.names,
        text: text.slice(start, end),
        printed: printed.slice(start, end),
        before: text.slice(lastEnd, start),
        left: ruler.edgeAt(start),
        right: ruler.edgeAt(end),
        role: undefined,
        day: -1,
      });
      lastEnd = end;
    }
    start = end;
  }
  return tokens;
}

/** A copy with a role and a day. It is spelled out because spreading every token is several times slower. */
export function tagged(token: Token, role: Role | undefined, day: number, time = token.time): Token {
  const { kind, date, names, text, printed, before, left, right } = token;
  return { kind, date, time, names, text, printed, before, left, right, role, day };
}

/** The source text, with its punctuation. */
export function printedText(tokens: readonly Token[]): string {
  let text = '';
  for (const { before, printed } of tokens)
    text += (!text ? '' : before === '-' || before === '/' ? before : ' ') + printed;
  return text;
}

export const opensCell = ({ before }: Token): boolean =>
  before !== ' ' && (before.includes('\t') || before.includes('|'));

const isLetterAt = (text: string, at: number) => text.charCodeAt(at) >= A && text.charCodeAt(at) <= Z;

/** Could be an airport code. */
export const isThreeLetters = ({ kind, text }: Token): boolean =>
  kind === 'word' && text.length === 3 && isLetterAt(text, 0) && isLetterAt(text, 1) && isLetterAt(text, 2);

export const isFlightNumber = ({ kind, text, role }: Token): boolean =>
  (kind === 'flight' || (kind === 'number' && role !== 'date')) && !AIRCRAFT_TYPE.test(text);

/** Surely meant as a time, unlike four bare digits. */
export const isTime = (token: Token | undefined): boolean => token?.kind === 'time' || token?.kind === 'badTime';

export function countOf<T>(items: readonly T[], matches: (item: T) => unknown): number {
  let count = 0;
  for (const item of items) if (matches(item)) count++;
  return count;
}

export const looksLikeSector = (tokens: Token[]): boolean =>
  countOf(tokens, isThreeLetters) >= 2 && countOf(tokens, ({ time }) => time) >= 2;
