// Every word that the roster reader knows, in capitals without accents. Most new airlines need only additions here.
import type { GroundType } from '../duty';
import type { TimeBasis } from './entry';

const oneOf = (words: string) => new RegExp(`^(?:${words})$`);
const startingWith = (words: string) => new RegExp(`^(?:${words})(?![A-Z])`);
const containing = (words: string) => new RegExp(`\\b(?:${words})\\b`);

/** January first. */
export const MONTH_NAMES = [
  'JANUARY JAN',
  'FEBRUARY FEB',
  'MARCH MAR',
  'APRIL APR',
  'MAY',
  'JUNE JUN',
  'JULY JUL',
  'AUGUST AUG',
  'SEPTEMBER SEPT SEP',
  'OCTOBER OCT',
  'NOVEMBER NOV',
  'DECEMBER DEC',
].map((names) => names.split(' '));

/** Monday first. */
export const WEEKDAY_NAMES = [
  'MONDAY MON',
  'TUESDAY TUES TUE',
  'WEDNESDAY WED',
  'THURSDAY THURS THUR THU',
  'FRIDAY FRI',
  'SATURDAY SAT',
  'SUNDAY SUN',
].map((names) => names.split(' '));

/** What a column holds, or what the label before a time says that it is. Times among `words` are only remarks. */
export type Role = 'report' | 'release' | 'dep' | 'arr' | 'duty' | 'words' | 'ignored';

const REPORT = 'C/I|S/U|CHECK[- ]?IN|REPORT(?:ING)?|RPT|SIGN[- ]?(?:ON|IN)|SHOW|APRESENTACAO';
const RELEASE = 'C/O|CHECK[- ]?OUT|RELEASE|RLS|DEBRIEF|SIGN[- ]?(?:OFF|OUT)|DUTY END';
const DEPARTURE = 'DEPARTURE|DEPARTS?|DEP|STD|ETD|OFF[- ]?BLOCKS?';
const ARRIVAL = 'ARRIVAL|ARRIVES?|ARR|STA|ETA|ON[- ]?BLOCKS?';
const LENGTHS = 'BLOCK|BLK|DURATION|CREDIT|DELAY|(?:FLIGHT|FLYING|DUTY) (?:TIME|HOURS|HRS)';

/** Words that name the time which follows them. */
export const TIME_LABELS: [Role, string][] = [
  ['report', REPORT],
  ['release', RELEASE],
  ['dep', DEPARTURE],
  ['arr', ARRIVAL],
  ['ignored', `${LENGTHS}|PICK[- ]?UP`],
];

/** Column headings. The first match decides. */
export const HEADINGS: [Role, RegExp][] = [
  ['report', containing(REPORT)],
  ['release', containing(RELEASE)],
  ['dep', containing(`${DEPARTURE}|FROM|ORIG(?:IN)?|START`)],
  ['arr', containing(`${ARRIVAL}|TO|DEST(?:INATION)?|END`)],
  ['ignored', containing(`${LENGTHS}|CREW|HOTEL|INDICATORS?|A/C|AC|AIRCRAFT|RANK`)],
  ['words', containing('DETAILS|DESCRIPTION|NOTES?|REMARKS?|COMMENTS?')],
  ['duty', containing('DATE|DAY|DUTY|DUTIES|TYPE|ACTIVITY|FLIGHT|FLT|ROUTE|SECTOR|TIMES?')],
];

export const DEADHEAD_MARK = oneOf('DH|DHD|D/H|DEADHEAD|POSITIONING');

/** Codes that mean the same at most airlines. A roster's legend overrides them. */
export const DUTY_CODES: [GroundType, RegExp][] = [
  ['off', oneOf('OFF|D/O|RDO|LVE|A/L|VAC')],
  ['standby', oneOf('(?:SBY|STBY)\\d*')],
  ['reserve', oneOf('RSV\\d*')],
  ['training', oneOf('TRG|TRNG')],
];

/** Words in a legend or a row that tell a duty's type. Work is listed first, so "standby on day off" is work. */
export const DUTY_WORDS: [GroundType, RegExp][] = [
  ['standby', containing('STAND[- ]?BY|SOBREAVISO')],
  ['reserve', containing('RESERVE|RESERVA')],
  ['training', containing('TRAINING|COURSE|LEARNING|RECURRENT|SIMULATOR|GROUND|OFFICE|MEETING')],
  ['off', containing('OFF|LEAVE|VACATION|HOLIDAY|REST DAY|FREE DAY')],
];

/** Rows that start like this tell where the crew member sleeps, and are not duties. */
export const NOT_A_DUTY = startingWith('HOTEL|LAYOVER|NIGHT ?STOP');

export const LEGEND_HEADING = startingWith('LEGEND|DESCRIPTIONS|(?:ACTIVITY|DUTY) CODES');

/** Headings that end the days. What follows them repeats dates, flights and times. */
export const APPENDIX_HEADING = startingWith(
  'TOTAL HOURS AND|SUMMARY|STATISTICS|BLOCK HOURS|OTHER CREW|(?:HOTEL|TRANSFER) INFORMATION|LAYOVER HOTELS|EXPIRY DATES|TRAINING DETAILS|MEMOS',
);

export const PAGE_FURNITURE = startingWith('GENERATED|PRINTED|PAGE \\d|TOTALS?');

export const BLOCK_TOTAL = startingWith('(?:TOTAL )?BLOCK (?:HOURS|HRS|TIME)|TOTAL BLOCK');

/** The first match decides: "local base" is base time. */
export const BASIS_NOTES: [TimeBasis, RegExp][] = [
  ['base', containing('LOCAL BASE|BASE (?:LOCAL|TIMES?)')],
  ['utc', /\bTIMES?:? (?:ARE )?(?:IN )?(?:UTC|GMT|ZULU)\b|\((?:UTC|GMT)\)|\b(?:UTC|GMT|ZULU) TIMES\b/],
  ['station', containing('LOCAL (?:STATION|TIMES?)|TIMES?:? (?:ARE )?(?:IN )?LOCAL')],
];

export function lookUp<T>(table: [T, RegExp][], text: string): T | undefined {
  return table.find(([, pattern]) => pattern.test(text))?.[0];
}
