import { startsCell, type Extent, type Word } from '../pdf';
import { fold } from '../text';
import type { PrintedDate } from './dates';
import type { PrintedTime } from './entry';
import { DEADHEAD_MARK, MONTH_NAMES, TIME_LABELS, WEEKDAY_NAMES, type Role } from './vocabulary';

interface Meaning {
  /** A `number` is bare digits, which may be a flight number or a time. */
  kind: 'date' | 'time' | 'badTime' | 'number' | 'flight' | 'label' | 'deadhead' | 'word' | 'runsOn' | 'continued';
  date?: Omit<PrintedDate, 'text'>;
  time?: PrintedTime;
  role?: Role;
}

export interface Token extends Meaning, Extent {
  date?: PrintedDate;
  /** In capitals without accents. */
  text: string;
  printed: string;
  /** No more than a space parts it from the token before. */
  attached: boolean;
}

type Groups = (string | undefined)[];
/** The first rule that matches decides. Null skips the text. */
type Rule = [pattern: string, read: (groups: Groups) => Meaning | null];

const END = '(?![A-Z0-9]|:\\d)';
const MONTH = `(${MONTH_NAMES.flat().join('|')})(?![A-Z])\\.?`;
const WEEKDAY = `(${WEEKDAY_NAMES.flat().join('|')})`;
const DAY_NUMBER = '(\\d\\d?)(?:ST|ND|RD|TH)?';
const SUFFIX = '(?: ?\\(?(Z|UTC|LT|L(?= ?\\)))\\)?|(L))?(?![A-Z0-9])';
const DAY_MARK = '(?:\\s?\\(([+-]\\d)\\)|\\s?(\\+\\d)(?![\\d:])|(-1)(?![\\d:.H])|\\s?([⁺⁻]?\\s?[¹²³]))?';
const DELAY = '(?:/\\d\\d:\\d\\d)';

const indexIn = (names: string[][], name = '') => names.findIndex((spellings) => spellings.includes(name));

export function weekdayNamed(name: string | undefined): number | undefined {
  const index = indexIn(WEEKDAY_NAMES, name);
  return index < 0 ? undefined : index;
}

function date(day: string | undefined, month: string | undefined, year?: string, eitherOrder = false): Meaning {
  const monthNumber = indexIn(MONTH_NAMES, month) + 1 || Number(month);
  return {
    kind: 'date',
    date: { day: Number(day), month: monthNumber, year: year ? 2000 + (Number(year) % 100) : undefined, eitherOrder },
  };
}

const dayOnly = (day: string | undefined, weekday: string | undefined): Meaning => ({
  kind: 'date',
  date: { day: Number(day), weekday: weekdayNamed(weekday) },
});

function readMark(mark: string | undefined): Pick<PrintedTime, 'dayMark' | 'signLost'> {
  if (!mark) return {};
  const raised = '¹²³'.indexOf(mark.slice(-1)) + 1;
  return raised
    ? { dayMark: mark.startsWith('⁻') ? -raised : raised, signLost: !/[⁺⁻]/.test(mark) }
    : { dayMark: Number(mark) };
}

function time([hourText, minuteText, half, suffix, bareLocal, ...marks]: Groups): Meaning {
  const hour = half ? (Number(hourText) % 12) + (half === 'P' ? 12 : 0) : Number(hourText);
  const minutes = hour * 60 + Number(minuteText);
  if (Number(minuteText) > 59 || minutes > 24 * 60) return { kind: 'badTime' };
  const zone = suffix ?? bareLocal;
  const basis = zone === undefined ? undefined : zone.startsWith('L') ? 'station' : 'utc';
  return { kind: 'time', time: { minutes, basis, ...readMark(marks.find(Boolean)) } };
}

function compactTime([flag, hour, minute, ...rest]: Groups): Meaning {
  const meaning = time([hour, minute, undefined, ...rest]);
  return flag || rest.some(Boolean) ? meaning : { ...meaning, kind: 'number' };
}

const RULES = (
  [
    // Aircraft types, indicators and running totals.
    ['\\[[^\\]]*\\]|\\((?:[A-Z]|\\d\\d[A-Z0-9])\\)', () => null],
    [`(20\\d\\d)[-/.](\\d\\d?)[-/.](\\d\\d?)${END}`, ([year, month, day]) => date(day, month, year)],
    [`(\\d\\d?)([-/.])(\\d\\d?)\\2(20\\d\\d|\\d\\d)${END}`, ([day, , month, year]) => date(day, month, year, true)],
    [
      `(\\d\\d?)(?:/(\\d\\d?)|\\.(\\d\\d?)\\.)${END}`,
      ([day, slashed, dotted]) => date(day, slashed ?? dotted, undefined, true),
    ],
    [
      `${DAY_NUMBER}[-./\\s]{0,2}${MONTH}(?:[-/, ]{0,2}(20\\d\\d)|[-/ ]?(\\d\\d)(?!\\.\\d))?${END}`,
      ([day, month, long, short]) => date(day, month, long ?? short),
    ],
    [`${MONTH}[- ]?${DAY_NUMBER}(?:,? (20\\d\\d))?${END}(?!\\.\\d)`, ([month, day, year]) => date(day, month, year)],
    [
      `${WEEKDAY}[.,\\s]{0,2}${DAY_NUMBER}${END}(?![-./]\\d|[-./\\s]{0,2}${MONTH})`,
      ([weekday, day]) => dayOnly(day, weekday),
    ],
    [`${DAY_NUMBER}\\s?${WEEKDAY}${END}`, ([day, weekday]) => dayOnly(day, weekday)],
    [`[AE](\\d\\d):(\\d\\d)()${SUFFIX}${DAY_MARK}${DELAY}?`, time],
    [`!?(\\d\\d?)[:.H](\\d\\d)(?::00)?(?: ?([AP])\\.?M\\.?)?${SUFFIX}${DAY_MARK}`, time],
    [`(!)?(\\d\\d)(\\d\\d)${SUFFIX}${DAY_MARK}`, compactTime],
    [`\\d{1,4}[A-Z]?${END}`, () => ({ kind: 'number' })],
    ...TIME_LABELS.map(([role, words]): Rule => [
      `(?:${words})(?=(?: TIME)?[:.\\s]*(?:[A-Z]{3}\\s)?!?\\d\\d?[:.H]?\\d\\d)`,
      () => ({ kind: 'label', role }),
    ]),
    [`(?:[A-Z]{2,3}|[A-Z]\\d|\\d[A-Z])\\d{1,4}[A-Z]?${END}`, () => ({ kind: 'flight' })],
    [`\\*(?=[A-Z]{3}${END})`, () => ({ kind: 'deadhead' })],
    [`([A-Z]/[A-Z]${END}|[A-Z0-9_]+)`, ([word = '']) => ({ kind: DEADHEAD_MARK.test(word) ? 'deadhead' : 'word' })],
    ['→', () => ({ kind: 'runsOn' })],
    ['↓', () => ({ kind: 'continued' })],
  ] satisfies Rule[]
).map(([pattern, read]) => ({ pattern: new RegExp(pattern, 'y'), read }));

function matchAt(text: string, index: number): { meaning: Meaning | null; end: number } {
  for (const { pattern, read } of RULES) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) return { meaning: read(match.slice(1)), end: pattern.lastIndex };
  }
  return { meaning: null, end: index + 1 };
}

/** Folds without changing the length, so that positions in the result are positions in the original. */
const foldInPlace = (text: string) => text.replace(/[^\t -~]/g, (character) => fold(character)[0] ?? ' ').toUpperCase();

/** Turns one line's words into typed tokens. A token may span words ("8:45 AM") or be part of one ("LHR-DEL"). */
export function tokenize(words: readonly Word[]): Token[] {
  let printed = '';
  const edges: number[] = [];
  words.forEach((word, index) => {
    const before = words[index - 1];
    if (before) printed += startsCell(before, word) ? '\t' : ' ';
    printed += word.text;
    for (let at = 0; at <= word.text.length; at++)
      edges.push(word.left + ((word.right - word.left) * at) / word.text.length);
  });

  const text = foldInPlace(printed);
  const tokens: Token[] = [];
  let attached = false;
  for (let start = 0; start < text.length;) {
    if (text[start] === '\t') attached = false;
    const { meaning, end } = /\s/.test(text.charAt(start)) ? { meaning: null, end: start + 1 } : matchAt(text, start);
    if (meaning) {
      const source = printed.slice(start, end).replace('\t', ' ');
      const date = meaning.date && { ...meaning.date, text: source };
      tokens.push({
        ...meaning,
        date,
        text: text.slice(start, end),
        printed: source,
        left: edges[start] ?? 0,
        right: edges[end] ?? 0,
        attached,
      });
      attached = true;
    }
    start = end;
  }
  return tokens;
}

export const printedText = (tokens: readonly Token[]): string => tokens.map(({ printed }) => printed).join(' ');

/** Could be an airport code. */
export const isThreeLetters = ({ kind, text }: Token): boolean => kind === 'word' && /^[A-Z]{3}$/.test(text);
