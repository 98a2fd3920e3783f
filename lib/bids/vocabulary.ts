// Every word that the bid reader knows, in capitals without accents. Most new airlines need only additions here.
import type { LineKind } from './line';

const whole = (words: string) => new RegExp(`^(?:${words})$`);
const anywhere = (words: string) => new RegExp(`\\b(?:${words})\\b`);

const NUMBER_WORD = 'NUMBER|NUM|NBR|NO|NR|ID|#';
export const LINE_LABEL = `(?:(?:BID ?)?LINE(?: OF (?:TIME|FLYING))?|LN|LOT|ROSTER|SCHEDULE|SCHED|BID|BLOCK(?= ?(?:${NUMBER_WORD})))\\.?(?: ?(?:${NUMBER_WORD})\\.?)?`;
/** "7007-08" is two lines. */
export const LINE_NUMBER = '(?:[A-Z]{1,3}-?)?\\d{1,5}(?:[A-Z]|-\\d{1,5})?';
export const LINE_HEADING = whole(`${LINE_LABEL}:?`);
export const NUMBER_CELL = whole(`(?:${LINE_LABEL} ?)?${LINE_NUMBER}`);
/** Heads the line numbers only where nothing better does. */
export const NUMBER_HEADING = whole(`(?:${NUMBER_WORD})\\.?`);

/** `pay` stands in for credit where none is printed. `other` is known so that its value is not taken for another's. */
export type Total = 'credit' | 'pay' | 'block' | 'away' | 'daysOff' | 'offDates' | 'layovers' | 'other';

const CARRY = 'C/[IO]|CARRY[- ]?(?:IN|OUT|OVER)';

/** The first match decides. */
const TOTAL_LABELS: [Total, string][] = [
  ['offDates', 'DATES? OFF|OFF[- ]DATES?|DAYS? OFF DATES|FREE DATES|OFF ON'],
  ['daysOff', '(?:DAYS?|DYS)[-_ ]?(?:OFF|FREE)|(?:OFF|FREE|REST)[- ]?DAYS?|D[/.]? ?OFF|D[/.]O|[GR]?DO|OFF|FREE'],
  ['credit', '(?:PAY[ /])?CREDIT(?:S|ED)?|CRED|CRDT?|CDT|TCRD?|CR|CT'],
  ['block', 'BLOCK|BLK|BLH|BT|BH|(?:FLIGHT|FLYING|FLT) (?:TIME|HOURS|HRS)'],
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

const WHOLE_LINE = '(?:TOTAL|TOT|TTL|MONTHLY|LINE|NO\\.? OF|NUMBER OF|#)\\.? ';
/** These make a label mean something else: "C/O CR", "weekends off", "credit per day". */
const PART_BEFORE = `(?:${CARRY}|AVERAGE|AVG|MINIMUM|MAXIMUM|MAX|DAILY|TRIP|PAIRING|D/H|W(?:EE)?KE?NDS?(?= (?:DAYS|OFF|FREE))|CONSECUTIVE)\\.? `;
const PART_AFTER = ' ?(?:/ ?|PER )(?:DAY|DP|DUTY|TRIP)| AVERAGE| AVG| WINDOW| RANGE';
const UNIT = '\\.? ?(?:HOURS|HRS?|TIME|TOTAL|VALUE|\\([A-Z:. ]+\\))';

const ANY_LABEL = `(?:${WHOLE_LINE}|${PART_BEFORE}){0,2}(?:${TOTAL_LABELS.map(([, words]) => words).join('|')})(?:${UNIT}){0,2}(?:${PART_AFTER})?`;
/** Splitting a row at this gives text, label, text and so on. */
export const LABEL = new RegExp(`(?<![A-Z/])(${ANY_LABEL})(?![A-Z])`);
const ONLY_A_LABEL = whole(`${ANY_LABEL}[.:]*`);
const MEANINGS = TOTAL_LABELS.map(([total, words]): [Total, RegExp] => [
  total,
  whole(`(?:${WHOLE_LINE})*(?:${words})(?:${UNIT})*[.:]*`),
]);

const firstMatch = <T>(table: [T, RegExp][], text: string) => table.find(([, pattern]) => pattern.test(text))?.[0];

export function totalNamed(label: string): Total | undefined {
  return ONLY_A_LABEL.test(label) ? (firstMatch(MEANINGS, label) ?? 'other') : undefined;
}

/** A `dash` is a trip running on in some packages, and a day off in others. `open` days are built after the award. */
export type Mark = 'off' | 'dash' | 'reserve' | 'open' | 'ground' | 'deadhead';

const DAY_CODES: [Mark, RegExp][] = [
  ['off', whole('OFF|X{1,3}|\\*{1,3}|-{3,}|[GR]?DO|D/O|O|FREE')],
  ['dash', whole('[^A-Z0-9]+')],
  ['deadhead', whole('DH|DHD|D/H')],
  ['open', whole('SB[AGD]\\d*|ASBY?\\d*|APSB|APT|HOT|VTOR?|VOR|RLF|TB[AD]')],
  ['reserve', whole('(?:R[A-Z]?|S[AB]|RSV[A-Z]?|RES(?:ERVE)?|RAP|[LS]CR?|H?SBY|STBY|STANDBY|[AP]M)\\d{0,2}|[ABPS]')],
  ['ground', whole('C/?[IO]|TR[GN]?|TRNG|TNG|TRAINING|SIM|CQ|GS|VAC?|VACATION|A/?L|LVE|RST\\.?|REST|L/?O')],
];

export const markOf = (code: string): Mark | undefined => firstMatch(DAY_CODES, code);

const KIND_WORDS: [LineKind, RegExp][] = [
  ['flying', anywhere('PRIMARY|REGULAR|HARD|LINEHOLDER')],
  [
    'other',
    anywhere(
      'SECONDARY|RELIEF|BLANK|BUILD-?UP|UNBUILT|NOT (?:YET )?BUILT|VTOR?|OTHER|(?:AIRPORT|READY|HOT) (?:STAND-?BY|RESERVE)',
    ),
  ],
  ['reserve', anywhere('RESERVE|RSV|RES|ON[- ]CALL|HOME STAND-?BY')],
  ['other', anywhere('STAND-?BY')],
];

export const kindNamed = (text: string): LineKind | undefined => firstMatch(KIND_WORDS, text);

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
