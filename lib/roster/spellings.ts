// How dates, times and flight numbers are spelled.
import type { PrintedDate } from './dates';
import type { PrintedTime } from './entry';
import { airportZone } from './flightTime';
import { MONTHS } from './languages';
import { DUTY_CODES, lookUp, TIME_LABELS, type Role } from './vocabulary';

export interface Meaning {
  /**
   * A `number` is bare digits, which may be a flight, a time or a day. A `reference` is a trip's id, a `label` names the
   * time after it, an `arrow` joins a duty over midnight, and an `aside` is skipped.
   */
  kind:
    | 'date'
    | 'time'
    | 'badTime'
    | 'number'
    | 'flight'
    | 'reference'
    | 'label'
    | 'deadhead'
    | 'word'
    | 'mark'
    | 'arrow'
    | 'aside';
  /** The date or time that it is, or that it could be. */
  date: PrintedDate | undefined;
  time: PrintedTime | undefined;
  names: Role | undefined;
  end: number;
}

type Match = readonly (string | undefined)[];
/** The first rule that matches and gives a meaning decides. */
type Rule = [pattern: string, read: (match: Match) => Meaning | undefined];

const END = '(?![A-Z0-9]|:\\d)';
const NAME = '([A-Z]{3,12})(?![A-Z])\\.?';
const DAY_NUMBER = '(\\d\\d?)(?: ?(?:ST|ND|RD|TH|ER|º)(?![A-Z]))?';
const OFFSET = '[+-]\\d\\d?(?::?\\d\\d)?';
const SUFFIX = `(?: ?HRS|(?<=:\\d\\d)H)?(?: ?\\(?(Z|(?:UTC|GMT)(?!${OFFSET})|LT|LCL|L)\\)?(?![A-Z0-9]))?(?![A-Z0-9])`;
const DAY_MARK =
  '(?:\\s?\\([JD]?([+-]\\d)(?: ?DAYS?|[DJT])?\\)|\\s?(?:[JD](?=[+-])|(?=\\+))([+-]\\d)(?: ?DAYS?(?! OFF)|[DJT](?![A-Z]))?(?![\\d:])|(?: ?(-1))(?![\\d:.H]| ?[AP]M)|\\s?([⁺⁻]?\\s?[¹²³]))?';
const HHMM = '[0-2]\\d[0-5]\\d';
const DELAY = '(?:/\\d\\d:\\d\\d)';

const means = (kind: Meaning['kind'], date?: PrintedDate, time?: PrintedTime, names?: Role): Meaning => ({
  kind,
  date,
  time,
  names,
  end: 0,
});

function dateOf(match: Match, day?: string, month?: string | number, year?: string, eitherOrder = false): PrintedDate {
  return {
    text: match[0] ?? '',
    day: Number(day),
    month: month === undefined ? undefined : Number(month),
    year: year ? 2000 + (Number(year) % 100) : undefined,
    weekday: undefined,
    eitherOrder,
    later: 0,
  };
}

function namedDate(match: Match, day?: string, name = '', year?: string): Meaning | undefined {
  const month = MONTHS.get(name);
  return month && Number(day) <= 39 ? means('date', dateOf(match, day, month, year)) : undefined;
}

/** The groups are hour, minute, A or P, the suffix, and then each form of day mark. */
function timeOf(match: Match): PrintedTime | undefined {
  const half = match[3];
  const hour = half ? (Number(match[1]) % 12) + (half === 'P' ? 12 : 0) : Number(match[1]);
  const minute = Number(match[2] || 0);
  if (minute > 59 || hour * 60 + minute > 24 * 60 || Number(match[1]) > 24) return undefined;
  const mark = match[5] ?? match[6] ?? match[7] ?? match[8];
  const raised = mark ? '¹²³'.indexOf(mark.slice(-1)) + 1 : 0;
  return {
    minutes: hour * 60 + minute,
    basis: match[4] ? (match[4].startsWith('L') ? 'station' : 'utc') : undefined,
    dayMark: !mark ? undefined : !raised ? Number(mark) : mark.startsWith('⁻') ? -raised : raised,
    signLost: raised > 0 && mark?.trim().length === 1,
  };
}

function clock(match: Match, date?: PrintedDate): Meaning {
  const time = timeOf(match);
  return means(time ? 'time' : 'badTime', date, time);
}

const compile = (rules: Rule[]) => rules.map(([pattern, read]) => ({ pattern: new RegExp(pattern, 'y'), read }));

const REFERENCE: Rule = [
  '[A-Z\\d]+/(\\d\\d)(\\d\\d)(\\d\\d)(?!\\d)\\S*',
  (match) => means('reference', dateOf(match, match[1], match[2], match[3], true)),
];
/** "MON01" looks like a flight, so its digits are offered as a day too. */
const FLIGHT: Rule = [
  `(?:[A-ZØ]{2,3}(\\d\\d?)|(?:[A-Z]{2,3}|[A-Z]\\d|\\d[A-Z])\\d{1,4}[A-Z]?)(?:${END}|(?<=\\d)(?=DH${END}))`,
  (match) => means('flight', match[1] ? dateOf(match, match[1]) : undefined),
];
const WORD: Rule = [
  `[A-Z]/(?:[A-Z]|BY)${END}|(\\d\\d?)[A-Z]{2,3}${END}|[A-ZØ]+(?=\\d\\d:\\d\\d)|[A-ZØ0-9_]+`,
  (match) => means('word', match[1] ? dateOf(match, match[1]) : undefined),
];

const MONEY = '[$£€¥₹]';

const FROM_DIGIT = compile([
  // In "1:00 - 5:30pm", the first time is in the afternoon too.
  [
    '(1[0-2]|[1-9])(?::(\\d\\d)|(?<=\\t\\d+))(?= ?- ?(\\d\\d?)(?::\\d\\d)? ?([AP])M(?![A-Z]))',
    ([text, hour, minute, endHour, half]) =>
      clock([text, hour, minute, Number(hour) % 12 <= Number(endHour) % 12 === (half === 'P') ? 'P' : 'A']),
  ],
  // The offset of an ISO time is not the end of a range.
  ['(?<=\\dT)(\\d\\d):(\\d\\d)(?::00)?[+-]\\d\\d:?\\d\\d', clock],
  [`(\\d\\d?)[:H](\\d\\d)(?::00)?(?: ?([AP])(?:\\.?M\\.?|(?<! .)))?${SUFFIX}${DAY_MARK}`, clock],
  [
    `(20\\d\\d)[-/.](\\d\\d?|[A-Z]{3})[-/.](\\d\\d?)(?:T(?=\\d)|${END})`,
    (match) => means('date', dateOf(match, match[3], MONTHS.get(match[2] ?? '') ?? match[2], match[1])),
  ],
  [`(20\\d\\d)([01]\\d)([0-3]\\d)${END}`, (match) => means('date', dateOf(match, match[3], match[2], match[1]))],
  REFERENCE,
  [
    `(\\d\\d)(\\d\\d)()${SUFFIX}${DAY_MARK}`,
    (match) => (match[0]?.length === 4 ? means('number', undefined, timeOf(match)) : clock(match)),
  ],
  [
    `(\\d\\d?)([-/.])(\\d\\d?)\\2(20\\d\\d|\\d\\d)${END}`,
    (match) => means('date', dateOf(match, match[1], match[3], match[4], match[2] !== '.')),
  ],
  [
    `(\\d\\d?)(?:/(\\d\\d?)|\\.(\\d\\d?)\\.)${END}`,
    (match) => means('date', dateOf(match, match[1], match[2] ?? match[3], undefined, !match[3])),
  ],
  // Lengths of time and sums of money.
  [`\\d\\d? ?H(?:RS?)? ?\\d\\d? ?M(?:INS?)?${END}|\\d+[.,]\\d\\d ?${MONEY}(?! ?\\d)`, () => means('aside')],
  [
    `${DAY_NUMBER}(?: DE | OF |[-./ ]{0,2}|\\t(?![A-Z]+\\.? \\d\\d?(?!\\d)))${NAME}(?:(?: DE |[-/, ]{0,2})(20\\d\\d)|[-/ ]?'?(\\d\\d)(?!\\.\\d))?${END}`,
    (match) => namedDate(match, match[1], match[2], match[3] ?? match[4]),
  ],
  [
    `(\\d\\d?)\\.(\\d\\d)(?: ?([AP])\\.?M\\.?)?${SUFFIX}${DAY_MARK}`,
    (match) => clock(match, Number(match[2]) <= 12 ? dateOf(match, match[1], match[2]) : undefined),
  ],
  [`(\\d\\d?)() ?([AP])M${SUFFIX}${DAY_MARK}`, clock],
  [
    `(?:(\\d\\d?)(?:ST|ND|RD|TH)?|\\d{2,4}[A-Z]?)${END}`,
    (match) => means('number', match[1] ? dateOf(match, match[1]) : undefined),
  ],
  FLIGHT,
  ['\\d\\w*:\\w+', () => means('badTime')],
  WORD,
]);

const FILLER = `(?:UTC|GMT)${OFFSET}|THE(?= \\d)|(?:NEXT|ALL)[- ]DAY|N/A${END}`;
const MEANINGFUL_WORDS = [...TIME_LABELS.map(([, words]) => words), ...MONTHS.keys(), FILLER].join('|');

const FROM_LETTER = compile([
  // Most words are only words, and one rule sees that sooner than all the rules below.
  [`(?=[A-Z]{2,}(?![A-ZØ\\d_/]))(?!(?:${MEANINGFUL_WORDS})(?![A-Z]))[A-Z]+`, () => means('word')],
  [
    `(?:${TIME_LABELS.map(([, words]) => `(${words})`).join('|')})(?: TIME)?(?![A-Z_]|\\d(?!\\d?:|\\d{3}))`,
    (match) => {
      const role = TIME_LABELS.find((_, index) => match[index + 1])?.[0];
      return role === 'deadhead' ? means('deadhead') : means('label', undefined, undefined, role);
    },
  ],
  [
    `${NAME}[- ]?${DAY_NUMBER}(?:,? (20\\d\\d))?${END}(?![./]\\d|-\\d| ?[AP]M)(?=[-. ]{0,2}([A-Z]*))`,
    // In "MAR 2 MAR", the first is a Tuesday.
    (match) =>
      MONTHS.has(match[4] ?? '') || match[4] === 'DE' ? undefined : namedDate(match, match[2], match[1], match[3]),
  ],
  ['DH(?=[A-Z][A-Z\\d]\\d)', () => means('deadhead')],
  [FILLER, () => means('aside')],
  // "LHR0700 AMS0915".
  [
    `([A-Z]{3})(?=${HHMM}[LZ+\\d]{0,3}\\W{1,3}(?!\\1)[A-Z]{3}${HHMM})|([A-Z]{3})(?=${HHMM})(?<=(?!\\2)[A-Z]{3}${HHMM}[LZ+\\d]{0,3}\\W{1,3}...)`,
    (match) => (airportZone(match[0] ?? '') ? means('word') : undefined),
  ],
  // A title's year is not a time.
  [
    `${NAME}(?: DE|,)? 20\\d\\d(?!\\s*-?\\s*\\d{4})`,
    (match) => (MONTHS.has(match[1] ?? '') && match[1]?.length !== 3 ? means('word') : undefined),
  ],
  [`[AE](\\d\\d):(\\d\\d)()${SUFFIX}${DAY_MARK}${DELAY}?`, clock],
  REFERENCE,
  FLIGHT,
  WORD,
]);

/** Square brackets mostly hold aircraft types and running totals, but may hold a date, a duty or its report. */
function saysSomething(text: string): boolean {
  const { kind, names } = meaningAt(text, 0) ?? {};
  return /date|deadhead|report|release/.test(names ?? kind ?? '') || lookUp(DUTY_CODES, text) !== undefined;
}

const FROM_SIGN = compile([
  ['\\*{2,}|\\.{4,}', () => means('aside')],
  ['\\[([^\\][]{0,40})\\]', (match) => (saysSomething(match[1] ?? '') ? undefined : means('aside'))],
  ['[*✓✔●•†]|#(?! ?\\d)|\\([PD]\\)', () => means('mark')],
  // Aircraft types, indicators and telephone numbers.
  [
    '\\(\\d{3}\\) ?\\d{3}-\\d{4}|\\((?:[A-Z]|\\d\\d[A-Z0-9])\\)|\\+\\d[\\d -]{6,20}\\d(?!:)|-FEIRA',
    () => means('aside'),
  ],
  ['\\((?:LOCAL|UTC|GMT|BASE|HORA|HEURE|ORTSZEIT)[A-Z ]{0,20}\\)', () => means('aside')],
  [`${MONEY} ?\\d[\\d,.]*|(?<=\\d ?\\(?)\\+\\d\\d?:\\d\\d`, () => means('aside')],
  [`!(\\d\\d):?(\\d\\d)()${SUFFIX}${DAY_MARK}`, clock],
  ['[→↓←~»…]|>+|\\.\\.\\.', () => means('arrow')],
  // Words of other scripts are kept, so that a day which holds only such a word is asked about.
  ['[\\u0370-\\u1fff\\u3040-\\ud7ff]+', () => means('word')],
]);

const RULES_BY_CHARACTER = Array.from({ length: 128 }, (_, code) => {
  const first = String.fromCharCode(code);
  return /\d/.test(first) ? FROM_DIGIT : /[A-Z]/.test(first) ? FROM_LETTER : /[\s,:/]/.test(first) ? [] : FROM_SIGN;
});

const digitAt = (text: string, position: number) => text.charCodeAt(position) - '0'.charCodeAt(0);

/** No suffix or day mark follows it. */
const PLAIN_CLOCK =
  /(?<!T)\d\d:\d\d(?=$|\t(?![JD][+-])[\dA-Z]| ?- ?\d\d:\d\d(?! ?[AP]M)| (?![AP]M|UTC|GMT|LCL|HRS)[A-Z]{3})/y;

/** Most times are a bare "06:45", which needs none of the rules. */
function plainClockAt(text: string, position: number): Meaning | undefined {
  PLAIN_CLOCK.lastIndex = position;
  if (text[position + 2] !== ':' || !PLAIN_CLOCK.test(text)) return undefined;
  const hour = digitAt(text, position) * 10 + digitAt(text, position + 1);
  const minute = digitAt(text, position + 3) * 10 + digitAt(text, position + 4);
  if (hour > 23 || minute > 59) return undefined;
  const meaning = means('time', undefined, {
    minutes: hour * 60 + minute,
    basis: undefined,
    dayMark: undefined,
    signLost: false,
  });
  meaning.end = position + 5;
  return meaning;
}

/** What starts at this position of a line, if anything does. */
export function meaningAt(text: string, position: number): Meaning | undefined {
  const plain = plainClockAt(text, position);
  if (plain) return plain;
  for (const { pattern, read } of RULES_BY_CHARACTER[text.charCodeAt(position)] ?? FROM_SIGN) {
    pattern.lastIndex = position;
    const match = pattern.exec(text);
    const meaning = match && read(match);
    if (!meaning) continue;
    meaning.end = pattern.lastIndex;
    return meaning;
  }
  return undefined;
}
