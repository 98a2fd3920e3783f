// Every word that the bid reader knows, in capitals without accents. Most new airlines need only additions here.
import { findAirport } from '../airports';
import { distinct } from '../lists';
import { MONTH } from './dates';
import type { LineKind } from './line';

const whole = (words: string) => new RegExp(`^(?:${words})$`);
const anywhere = (words: string) => new RegExp(`\\b(?:${words})\\b`);

const NUMBER_WORD = 'NUMBER|NUM|NBR|NO|NR|ID|#';
/** Bilingual packages print "Line / Ligne". */
const TRANSLATION = ' ?/ ?[A-Z]{4,}';
export const LINE_LABEL = `(?:(?:BID[ _]?)?LINE(?: OF (?:TIME|FLYING))?|LN|LOT|ROSTER|SCHEDULE|SCHED|BID|BLOCK(?= ?(?:${NUMBER_WORD})))\\.?(?:[ _]?(?:${NUMBER_WORD})\\.?)?(?:${TRANSLATION})?`;
/** "7007-08" is two lines. */
export const LINE_NUMBER = '(?:[A-Z]{1,3}(?:-[A-Z]{1,3})?-?)?\\d{1,7}(?:[A-Z]|-\\d{1,7})?';
export const LINE_HEADING = whole(`${LINE_LABEL}:?`);
export const NUMBER_CELL = whole(`(?:${LINE_LABEL} ?)?${LINE_NUMBER}`);
/** "Line 12", at the start of a cell or a few words into its row. */
export const LABELLED_NUMBER = new RegExp(
  `(?=${LINE_LABEL})(?<=^(?:\\S+ ){0,5}|\\t(?:\\S+ )?)${LINE_LABEL}[\\s:#>=-]*(${LINE_NUMBER})(?![A-Z0-9]|[-:./]\\d| ${MONTH}(?! 20))`,
);
/** Heads the line numbers only where nothing better does. */
export const NUMBER_HEADING = whole(`(?:${NUMBER_WORD})\\.?`);

/** `pay` stands in for credit where none is printed. `other` is known so that its value is not taken for another's. */
export type Total = 'credit' | 'pay' | 'block' | 'away' | 'daysOff' | 'offDates' | 'layovers' | 'other';

const FREE = 'FREE(?: (?:OF|FROM) DUTY)?';
const CARRY = 'C/[IO]|CARRY[- ]?(?:IN|OUT|OVER)';

/** The first match decides. */
const TOTAL_LABELS: [Total, string][] = [
  ['offDates', `DATES?[ _]?(?:OFF|${FREE})|DAYS?[- ]OFF DATES?|(?:OFF|FREE|REST|[GR]DO)[-_ ]?DATES?|(?:OFF|FREE) ON`],
  [
    'daysOff',
    `(?:DAYS?|DYS)[-_ ]?(?:OFF|${FREE})|(?:OFF|FREE|REST)[- ]?(?:DAYS?|DYS)|D[/.]? ?OFF|D[/.]O|[GR]DOS|[GR]?DO|OFF|FREE`,
  ],
  ['credit', '(?:PAY[ /])?CREDIT(?:S|ED)?|CRED|CRDT?|CDT|TCRD?|CR|CT'],
  ['block', 'BLOCK|BLK|BLH|BT|BH|(?:FLIGHT|FLYING|FLY|FLT) (?:TIME|HOURS|HRS)'],
  ['away', 'T\\.?A\\.?F\\.?B|TIME AWAY(?: FROM BASE)?'],
  [
    'layovers',
    '(?:LAY-?OVERS?|OVERNIGHTS?|NIGHT[- ]?STOPS?|STOPOVERS?|L/OS?|O/NS?|RONS?|OVNTS?|LYVRS?)(?: (?:CITIES|STATIONS|AIRPORTS))?|CITIES|STATIONS|DESTINATIONS|NIGHTS (?:IN|AT)',
  ],
  [
    'other',
    `${CARRY}|TFP|(?:DUTY|WORK|WORKING)(?: DAYS| PERIODS)?|DAYS (?:ON|WORKED)|DD|DP.?S|LANDINGS|LEGS|SECTORS|CREW`,
  ],
  ['pay', 'PAY|PAID|VALUE|GUARANTEE|(?<!\\d ?)(?:HOURS|HRS)|(?:HOURS|HRS)(?=:| \\d+[:.])'],
];

const WHOLE_LINE = '(?:TOTAL|TOT|TTL|MONTHLY|LINE|NO\\.? OF|NUMBER OF|#)\\.?[ _]?';
export const OVERALL = /^(?:TOT|TTL|MONTH|LINE)/;
/** These make a label mean something else: "C/O CR", "weekends off", "credit per day". */
const PART_BEFORE = `(?:${CARRY}|AVERAGE|AVG|MINIMUM|MAXIMUM|MAX|DAILY|TRIP|PAIRING|D/?H|DEADHEAD|SOFT|(?:W(?:EE)?KE?ND|(?:SATUR|SUN|HOLI)DAY)S?(?= (?:DAYS|OFF|FREE))|CONSECUTIVE|LONGEST)\\.? `;
const PART_AFTER = ' ?(?:/ ?|PER )(?:DAY|DP|DUTY|TRIP)| AVERAGE| AVG| WINDOW| RANGE| RANK| BLOCKS';
const UNIT =
  ' H(?:H|RS?)?[ :/.]M(?:M|INS?)?| HH?|\\.?[ _]?(?:HOURS|HRS?|MINUTES|MINS|TIME|TOTAL|VALUE|\\([A-Z:. ]+\\))';

export const ANY_LABEL = `(?:${WHOLE_LINE}|${PART_BEFORE}){0,2}(?:${TOTAL_LABELS.map(([, words]) => words).join('|')})(?:${UNIT}){0,2}(?:${PART_AFTER})?`;
/** Splitting a row at this gives text, label, text and so on. */
export const LABEL = new RegExp(`(?<![A-Z/])(${ANY_LABEL})(?![A-Z])`);
const ONLY_A_LABEL = whole(`${ANY_LABEL}[.:]*`);
/** Names the minutes of the hours before it. */
export const MINUTES_LABEL = `(?:${ANY_LABEL}\\.?[ _])?\\(?M(?:M|INS?|INUTES)?\\)?\\.?`;
const MEANINGS = TOTAL_LABELS.map(([total, words]): [Total, RegExp] => [
  total,
  whole(`(?:${WHOLE_LINE})*(?:${words})(?:${UNIT})*[.:]*`),
]);

const MOST_REMEMBERED = 5000;

const firstMatch = <T>(table: [T, RegExp][], text: string) => table.find(([, pattern]) => pattern.test(text))?.[0];

/** A package repeats the same few words many thousands of times. */
export function remembered<T>(lookUp: (text: string) => T): (text: string) => T {
  const known = new Map<string, { answer: T }>();
  return (text) => {
    let entry = known.get(text);
    if (known.size > MOST_REMEMBERED) known.clear();
    if (!entry) known.set(text, (entry = { answer: lookUp(text) }));
    return entry.answer;
  };
}

const meaningOf = (label: string) => (ONLY_A_LABEL.test(label) ? (firstMatch(MEANINGS, label) ?? 'other') : undefined);

/** "Credit / Block" names two totals, and "Days off / Congés" one. */
export const totalsNamed = remembered((label): Total[] => {
  const parts = meaningOf(label) || /\d/.test(label) ? [label] : label.split(/(?<=\w\w) ?\/ ?(?=\w\w)/);
  const totals = parts.flatMap((part) => meaningOf(part) ?? []);
  return totals.length === parts.length || label.includes(' / ') ? distinct(totals) : [];
});

export const totalNamed = (label: string): Total | undefined =>
  totalsNamed(label).find((total) => total !== 'other') ?? totalsNamed(label)[0];

/** A `dash` is a trip running on in some packages, and a day off in others. `open` days are built after the award. */
export type Mark = 'off' | 'dash' | 'trip' | 'reserve' | 'open' | 'ground' | 'deadhead';

const DAY_CODES: [Mark, RegExp][] = [
  ['off', whole('OFF|X{1,3}|\\*{1,3}|-{3,}|[GR]?DO|D/O|O|FREE')],
  ['dash', whole('[^A-Z0-9]+')],
  ['trip', whole('W|FLY|FLT|TRIP|TURN')],
  ['deadhead', whole('DH|DHD|D/H')],
  ['open', whole('SB[AGD]\\d*|ASBY?\\d*|APSB|APT|HOT|VTOR?|VOR|RLF|TB[AD]')],
  ['reserve', whole('(?:R[A-Z]?|S[AB]|RSV[A-Z]?|RES(?:ERVE)?|RAP|[LS]CR?|H?SBY|STBY|STANDBY|[AP]M)\\d{0,2}|[ABPS]')],
  ['ground', whole('C/?[IO]|TR[GN]?|TRNG|TNG|TRAINING|SIM|CQ|GS|VAC?|VACATION|A/?L|LVE|RST\\.?|REST|L/?O')],
];

export const markOf = remembered((code) => firstMatch(DAY_CODES, code));

const KIND_WORDS: [LineKind, RegExp][] = [
  ['flying', anywhere('PRIMARY|REGULAR|REG|HARD|LINEHOLDER|FLYING (?:AND|&) RESERVE')],
  [
    'other',
    anywhere(
      'SECONDARY|RELIEF|RLF|ASBY|BLANK|BUILD-?UP|UNBUILT|NOT (?:YET )?BUILT|VTOR?|OTHER|(?:AIRPORT|READY|HOT) (?:STAND-?BY|RESERVE)',
    ),
  ],
  ['reserve', anywhere('RESERVE|RE?SV|RES|[LS]CR|(?:ON|LONG|SHORT)[- ]CALL|HOME STAND-?BY')],
  ['other', anywhere('STAND-?BY|ST?BY')],
];

export const KIND_HEADING = anywhere('TYPE|KIND|CATEGORY|CAT|STATUS');
/** Things that a package may print for a line, and that are none of its credit, days off and layovers. */
export const BESIDE_THE_POINT = anywhere(
  '(?:TRIP|PAIRING|SEQ(?:UENCE)?|ROTATION|TURN|FLIGHT|FLT|POS(?:ITION)?|W(?:EE)?KE?ND|RED-?EYE|DEADHEAD|DH|SLOT|LANG(?:UAGE)?|NOTE|REMARK)S?|SEN(?:IORITY)?|RANK|BASE|DOM(?:ICILE)?|FLEET|EQP|EQUIP(?:MENT)?|AIRCRAFT|A/C|SEAT|TYPE|PAGE|WEEK|DAY|DATE|ON|DIEM|LENGTH|MAX|LONGEST|RESERVE|RSV',
);
export const LENGTH_HEADING = whole('DAYS|DYS|LENGTH|LEN');

export const kindNamed = remembered((text) => firstMatch(KIND_WORDS, text));

export const namesAirport = remembered((code) => Boolean(findAirport(code)));

export const AIRPORT_LIST = /^([A-Z]{3}\b\W*)+$/;

/** Stands where a total or a list would be. */
export const NOTHING = whole('\\W*|N/?A|NONE|NIL|TB[AD]');

/** In lower case, as printed: a row with several of these is a sentence. */
export const SENTENCE_WORD = whole('a|an|the|and|or|to|of|in|on|is|are|for|with|that|would|will|you|your|by|has|as|be');
export const EXAMPLE = /\b(?:EXAMPLE|SAMPLE)(?: ONLY| LINE| ?:|$)|\bFOR EXAMPLE|\bE\.G\.|\bHOW TO READ/;
export const PAGE_NUMBER = /\bPAGE:? \d|^[-\s]*\d+\s*(?:(?:OF|\/|\()\s*\d+\s*\)?)?[-\s]*$/;
/** Rows that speak of all the lines, and so end the one above. */
export const SUMMARY = /^(?:AVERAGES?|AVG|GRAND TOTAL|LEGEND|KEY)(?:\t|:|$)|\bLINES\b/;

export const PAIRING_LABEL = 'PAIRING|TRIP|SEQUENCE|SEQ|ROTATION';
export const REPORT_LABEL = 'REPT|RPT|REPORT|CHECK-?IN|SHOW';
export const RELEASE_LABEL = 'D-END|RLS|RELEASE|CHECK-?OUT';

const CLOCK_NOTES: ['utc' | 'local', RegExp][] = [
  ['utc', anywhere('TIMES?:? (?:ARE )?(?:IN )?(?:UTC|GMT|ZULU)')],
  ['local', anywhere('TIMES?:? (?:ARE )?(?:IN )?LOCAL|LOCAL TIMES?')],
];

export const clockNamed = (text: string) => firstMatch(CLOCK_NOTES, text);
