// Every word that the roster reader knows, in capitals without accents. Most new airlines need only additions here.
import type { GroundType } from '../duty';
import type { TimeBasis } from './entry';

export { MONTH_NAMES, WEEKDAY_NAMES } from './languages';

const oneOf = (words: string) => new RegExp(`^(?:${words})$`);
const startingWith = (words: string) => new RegExp(`^(?:${words})(?![A-Z])`);
const containing = (words: string) => new RegExp(`\\b(?:${words})\\b`);

/**
 * What a column holds, or what the label before a time says that it is. `start` and `end` are a sector's unless it has
 * other times for that, and then they are the duty's. Times among `words` are only remarks.
 */
export type Role =
  | 'report'
  | 'release'
  | 'dep'
  | 'arr'
  | 'start'
  | 'end'
  | 'block'
  | 'date'
  | 'flight'
  | 'deadhead'
  | 'duty'
  | 'words'
  | 'ignored';

const REPORT =
  'C/I|S/U|CHECK[- ]?IN|CHK[- ]?IN|REPORT(?:ING)?|REPT?|RPR?T|SIGN[- ]?(?:ON|IN)|SHOW(?:[- ]?UP)?|BRIEF(?:ING)?|' +
  'DUTY (?:START|BEGIN|ON)|ON DUTY|APRESENTACAO|PRESENTA(?:TION|CION|ZIONE)|FIRMA|MELDUNG|DIENSTBEGINN|AANMELDEN';
const RELEASE =
  'C/O|CHECK[- ]?OUT|CHK[- ]?OUT|RELEASED?|RLSE?|REL|DE-?BRIEF(?:ING)?|SIGN[- ]?(?:OFF|OUT)|D-END|DUTY (?:END|OFF)|' +
  'OFF DUTY|DIENSTENDE|AFMELDEN|LIBERACAO|FINE? (?:DE )?SERVI(?:CE|CIO|ZIO)';
const DEPARTURE =
  'DEPARTURE|DEPARTS?|DEP[LT]?|[SEA]TD|OFF[- ]?BLOCKS?|BLOCKS?[- ]OFF|TAKE[- ]?OFF|ABFLUG|SALIDA|PARTENZA|PARTIDA|SAIDA|VERTREK';
const ARRIVAL =
  'ARRIVAL|ARRIVE[SE]?|ARR[LV]?|ARVL|[SEA]TA|ON[- ]?BLOCKS?|BLOCKS?[- ]ON|LANDING|ANKUNFT|LLEGADA|ARRIVO|CHEGADA|AANKOMST';
const BLOCK =
  'BLOCK|BLKT?|BLH|DURATION|(?:FLIGHT|FLYING|FLT) (?:TIME|HOURS|HRS)|BLOCKZEIT|DAUER|DUREE|DURA(?:CION|TA|CAO)';
const OTHER_TIMES =
  'CREDIT|DELAY|DUTY (?:TIME|HOURS|HRS)|FDP|TAFB|PICK[- ]?UP|WAKE[- ]?UP|BOARDING|TRANSPORT|GRNT|TBLK|TCRD|TDUTY';
const LODGING = 'HOTEL|HTL|LAYOVER|LAY[- ]OVER|L/O|NIGHT[- ]?STOP|OVERNIGHT|PERNOITE|UBERNACHTUNG';
const DEADHEAD = 'DH[DC]?|D/H|DEAD[- ]?HEAD(?:ING)?|POSITIONING|POSN|EXTRA A SERVICO|MISE EN PLACE';
const TRANSFER = 'DESLOCAMENTO|GROUND TRANS(?:PORT|FER)';

/** Words that name the time which follows them. */
export const TIME_LABELS: [Role, string][] = [
  ['report', REPORT],
  ['release', RELEASE],
  ['dep', DEPARTURE],
  ['arr', ARRIVAL],
  ['block', BLOCK],
  ['ignored', `${OTHER_TIMES}|${LODGING}`],
  ['deadhead', `${DEADHEAD}|${TRANSFER}`],
];

/** Column headings. The first match decides. */
export const HEADINGS: [Role, RegExp][] = [
  ['ignored', containing(`${LODGING}|REST|A/C|AC|ACFT|AIRCRAFT|EQP|EQUIP(?:MENT)?|FLEET|REG|TAIL|GATE|^C$`)],
  ['release', containing(`${RELEASE}|CO`)],
  ['report', containing(`${REPORT}|CI`)],
  ['dep', containing(`${DEPARTURE}|OUT|AB`)],
  ['arr', containing(`${ARRIVAL}|^IN$|AN`)],
  ['start', containing('FROM|ORIG(?:IN|EN|EM|INE)?|ORG|STARTS?|BEGINN?|VON|DE|DESDE|DA|VAN|DEBUT|INI[CZ]IO')],
  ['end', containing('TO|DEST(?:INATION|INO)?|DST|ENDS?|ENDE|FINISH|UNTIL|NACH|BIS|VERS|HASTA|PARA|NAAR|FI[NM]E?')],
  ['block', containing(BLOCK)],
  ['ignored', containing(`${OTHER_TIMES}|CREW|RANK|^ROLE|POSITION|GROUND|GRND|TURN|TOTAL|WEEK|WK`)],
  ['deadhead', containing(`${DEADHEAD}|PAX`)],
  ['duty', containing('ACTIVITY')],
  ['flight', containing('FLIGHTS?|FLT(?:NO)?|FLUG(?:NR)?|VOL|VUELO|VOLO|VOO|VLUCHT|ITEM')],
  [
    'words',
    containing('DETAILS|DESCRIPTION|NOT[EA]S?|REMAR(?:K|QUE)S?|COMMENTS?|INFO|BEMERKUNG(?:EN)?|OBS\\w*|PAIRING|TRIP'),
  ],
  ['date', containing('DATE|DAY|DY|DD|^DT$|DATUM|TAG|JOUR|FECHA|DIA|DATA|GIORNO|DAG')],
  [
    'duty',
    containing(
      'DUTY|DUTIES|TYPE|CODE|EVENT|ROUTE|ROUTING|SECTOR|TIMES?|DIENST|STRECKE|A[CT]?TIVI(?:TE|TA|DADE?)|RUTA|ROTA|TRATTA',
    ),
  ],
];

/** Words that finish a heading and never begin one. */
export const HEADING_TAIL = /^(?:\W.*|TIMES?\b.*|HOURS|HRS|NO\.?|NUMBER|STN.*|UTC|LT|LOCAL|[LZ])$/;

/** What may be left of a heading on its second line. */
export const WRAPPED_HEADING = oneOf('IN|OUT|ON|OFF|UP|BLOCKS|SERVICE|PORT|STATION|AIRPORT');

/** The clock that a column's heading names. */
export const HEADING_BASES: [TimeBasis, RegExp][] = [
  ['utc', containing('UTC|GMT|ZULU|Z')],
  ['base', containing('BASE|HOME')],
  ['station', containing('LOCALE?|LOKAA?L|ORTSZEIT|LOC|LCL|LT|L|DEPL|ARRL')],
];

export const DEADHEAD_WORDS = containing(`${DEADHEAD}|PASSENGER|PASSIVE`);
/** These mean a deadhead only in a cell of their own or beside the flight number. */
export const DEADHEAD_CODES = oneOf('PS|POS|PAX|TVL|MEP');
export const GROUND_TRANSFER = containing(`${TRANSFER}|^TAXI|^LIMO`);
/** What a ticked column holds, and an unticked one. */
export const TICK = oneOf('[*✓✔●•XYPD]|YES|JA|OUI|SIM?');
export const NO_TICK = oneOf('N|NO|NEIN|NON|NAO|NEE|FALSE|OPR?|OPERATING');

export const CANCELLED = oneOf('CANCELL?ED|CNLD?|CXLD?|CANX|ANNULE|CANCELADO|CANCELLATO|GESTRICHEN');
export const FLIGHT_WORDS = oneOf('FLIGHT|FLT|FLY|FLUG|VUELO|VOLO|VLUCHT');
/** A row of only these words and two times spans the flights under it. */
export const DUTY_SPAN = oneOf('DUTY|PERIOD|FLIGHT|FLYING|PAIRING|TRIP');
export const AIRCRAFT_TYPE = oneOf(
  'A?3[1-58][\\dNQ]|A22[013]|B?7[0-8][\\dMW]|E1[79][05]|E[79]\\d|ATR?[47]\\d|CRJ\\d+|Q400',
);

/** Codes that mean the same at most airlines. A roster's legend overrides them. */
export const DUTY_CODES: [GroundType, RegExp][] = [
  ['off', oneOf('[DLR]?OFF|D/O|R?DO|LVE?|A/?L|VAC')],
  ['standby', oneOf('[AH]?(?:SBY|STBY)\\w{0,4}|[AH]SB\\d*')],
  ['reserve', oneOf('RSV\\w?\\d*|RES\\d*')],
  ['training', oneOf('TRG|TRNG?|SIM|CRM|SEP|CBT')],
];

/** Words in a legend or a row that tell a duty's type. Work is listed first, so "standby on day off" is work. */
export const DUTY_WORDS: [GroundType, RegExp][] = [
  ['standby', containing('STAND[- ]?BY|ON CALL|SOBREAVISO|BEREITSCHAFT|ASTREINTE|IMAGINARIA|GUARDIA|REPERIBILITA')],
  ['reserve', containing('RESERVE?|R[EI]SERVA')],
  [
    'training',
    containing(
      'TRAINING|COURSE|E?LEARNING|RECURRENT|REFRESHER|SIMULATOR|CLASSROOM|GROUND|OFFICE|MEETING|SCHULUNG|FORMA(?:TION|CION|ZIONE|CAO)|TREINAMENTO|C[UO]RSO',
    ),
  ],
  [
    'off',
    containing(
      'OFF|DAYOFF|LEAVE|VACATION|HOLIDAYS?|REST DAY|FREE|SICK|FREI(?:ER TAG)?|URLAUB|REPOS|CONGES?|LIBRE|VACACIONES|RIPOSO|FERIE|FERIAS|FOLGA|VRIJ|VERLOF|VAKANTIE',
    ),
  ],
];

/** Rows that start like this tell where the crew member sleeps, or annotate a duty, and are not duties. */
export const NOT_A_DUTY = startingWith(
  `${LODGING}|${OTHER_TIMES}|STBYPOINT|FDP_EXT|EXT_DTY|H\\d\\d?(?: [A-Z]{3})?$|REST \\d`,
);
export const HOTEL_WORDS = containing(`${LODGING}|INN|SUITES|RESORT`);

/** The labels of a column's daily totals. */
export const DAILY_TOTAL = oneOf('F|D|FT|DT|BLOCK|BLK|DUTY|FDP|TOTAL');

export const LEGEND_HEADING =
  /^(?:[A-Z/ ]{0,30} )?(?:LEGEND[AE]?|LEYENDA)\b|^(?:DESCRIPTIONS|(?:ACTIVITY |DUTY )?CODES|CODE (?:DESCRIPTION|EXPLANATION|MEANING)S?|ABBREVIATIONS|KEY)\b/;

/** Figures that may follow a week or a trip as well as the whole roster. */
export const TOTALS_HEADING = startingWith('TOTAL HOURS AND|SUMMARY|STATISTICS|BLOCK HOURS|FLIGHT TIME');

/** Headings that end the days. What follows them repeats dates, flights and times. */
export const APPENDIX_HEADING = startingWith(
  'OTHER CREW|CREW (?:LIST|ON BOARD)|(?:HOTEL|TRANSFER|CREW) (?:INFORMATION|DETAILS)|(?:LAYOVER )?HOTELS|EXPIRY DATES|QUALIFICATIONS|TRAINING DETAILS|MEMOS|MESSAGES',
);

export const PAGE_FURNITURE =
  /\b(?:GENERATED|PRINTED|PAGE:? \d+)\b|^(?:(?:SUB-?|WEEK(?:LY)? |TRIP |MONTH(?:LY)? )?TOTA+L[ES]?|WEEK|SUMME|CREATED|ISSUED|PUBLISHED|SEITE|PAGINA)\b/;

export const BLOCK_TOTAL = containing(
  '(?:TOTAL )?(?:BLOCK|FLIGHT|FLYING) (?:HOURS|HRS|TIME)|TOTAL BLOCK|BLOCK TOTAL|FH|BLOCKZEIT|HEURES DE VOL|HORAS DE V(?:UELO|OO)',
);

const TIMES = '(?:TIMES?|TIME ?ZONE|TIME BASIS|TIMINGS|ZEITEN|HEURES?|HORAIRES|HORAS?|HORARIOS?|ORARI|TIJDEN)';
const ARE_IN = ':? (?:(?:ARE|SHOWN|GIVEN|DISPLAYED|EXPRESSED|SIND|SONT|SON|IN|EN|EM|AS) )*';
const UTC = '(?:UTC|GMT|ZULU)(?! ?[+-] ?\\d)';

/** The first match decides: "local base" is base time. */
const BASIS_NOTES: [TimeBasis, RegExp][] = [
  ['base', containing(`LOCAL BASE|(?:BASE|DOMICILE) (?:LOCAL|TIMES?)(?! ?ZONE)|${TIMES}${ARE_IN}(?:HOME ?)?BASE`)],
  [
    'utc',
    new RegExp(`\\b${TIMES}${ARE_IN}(?:${UTC}|Z)\\b|^(?!.*\\(L).*\\(${UTC}\\)|\\b${UTC} TIMES?\\b|(?:^|[,|-] )${UTC}$`),
  ],
  [
    'station',
    containing(
      `LOCAL (?:STATION|TIMES?)|(?:STATION|AIRPORT) LOCAL|${TIMES}${ARE_IN}(?:LO[CK]AA?[LI]\\w*|LT)|ORTSZEIT(?:EN)?|LOKALZEIT|LOKALE TIJD(?:EN)?`,
    ),
  ],
];

/** Titles of crew systems that print a note on any clock but this one. */
export const UNNOTED_BASES: [TimeBasis, RegExp][] = [['utc', startingWith('INDIVIDUAL (?:DUTY )?PLAN')]];

export function lookUp<T>(table: [T, RegExp][], text: string): T | undefined {
  for (const row of table) if (row[1].test(text)) return row[0];
  return undefined;
}

const NAMES_A_CLOCK = /UTC|GMT|ZULU|LO[CK]A|BASE|DOMICILE|ORTSZ| (?:LT|Z)\b/;

export const basisNoted = (text: string): TimeBasis | undefined =>
  NAMES_A_CLOCK.test(text) ? lookUp(BASIS_NOTES, text) : undefined;
