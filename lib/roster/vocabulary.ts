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

export const DUTY_EDGES: Partial<Record<Role, Role>> = { start: 'report', end: 'release' };

const REPORT =
  'C/I|S/U|S/ON|CHECK[- ]?IN|CHK[- ]?IN|REPORT(?:ING)?|REPT?|RPR?T|SIGN[- ]?(?:ON|IN)|SHOW(?:[- ]?UP)?|BRIEF(?:ING)?|' +
  'DUTY (?:STARTS?|BEGINS?|ON)|ON DUTY|START OF DUTY|APRES(?:ENTACAO)?|PRESENTA(?:TION|CION|ZIONE)|FIRMA|PRISE DE SERVICE|' +
  'CONVOCATION|MELDUNG|MELDEZEIT|DIENSTBEGINN|AANMELD(?:EN|ING|TIJD)|INCHECKNING|INNSJEKK';
const RELEASE =
  'C/O|S/OFF|CHECK[- ]?OUT|CHK[- ]?OUT|RELEASED?|RLSE?|REL|DE-?BRIEF(?:ING)?|SIGN[- ]?(?:OFF|OUT)|D-END|' +
  'DUTY (?:ENDS?|OFF)|OFF DUTY|END OF DUTY|DIENSTENDE|AFMELD(?:EN|ING|TIJD)|LIBERACAO|FI[NM]E? (?:D[EO] )?SERVI(?:C[EO]|CIO|ZIO)|' +
  'FIM D[AE] JORNADA|UTCHECKNING|UTSJEKK';
const DEPARTURE =
  'DEPARTURE|DEPART(?:S|ING)?|DEP[LT]?|[SEA]TD|OFF[- ]?BLOCKS?|BLOCKS?[- ]OFF|TAKE[- ]?OFF|ABFLUG|DECOLLAGE|SALIDA|' +
  'DECOLAGEM|PARTENZA|PARTIDA|SAIDA|VERTREK|A[VF]GANG';
const ARRIVAL =
  'ARRIVAL|ARRIV(?:E[SE]?|ING)|ARR[LV]?|ARVL|[SEA]TA|ON[- ]?BLOCKS?|BLOCKS?[- ]ON|LANDING|ANKUNFT|LLEGADA|ARRIVO|' +
  'POUSO|CHEGADA|A?ANKOMST';
const FLYING_HOURS =
  '(?:FLIGHT|FLYING|FLT) (?:TIME|HOURS|HRS)|BLOCK(?:ZEIT|STUNDEN)|FLUGZEIT|NALOT|BLO[CK]?K(?:TIJ?D|UREN)|' +
  '(?:HEURES|TEMPS|HORAS|TI?EMPO|ORE) (?:D[EI] )?(?:VOLO?|VUELO|VOO|BLOQUE|BLOC(?:C?O)?)';
const BLOCK = `${FLYING_HOURS}|BLOCK|BLOQUE|BLKT?|BLH|DURATION|DAUER|DUREE|DURA(?:CION|TA|CAO)`;
const OTHER_TIMES =
  'CREDIT|DELAY|DUTY (?:TIME|HOURS|HRS)|DIENSTZEIT|FDP|TAFB|PICK[- ]?UP|WAKE[- ]?UP|BOARDING|TRANSPORT|GRNT|TBLK|TCRD|TDUTY';
const LODGING =
  'HOTELL?|HTL|ACCOMMODATION|LAYOVER|LAY[- ]OVER|L/O|NIGHT[- ]?STOP|STOPOVER|OVERNIGHT|PERNOITE|PERNOCTA|' +
  'PERNOTTAMENTO|DECOUCHER|UBERNACHTUNG|OVERNA(?:CHT|TT|TT?N)ING';
const FIGURES =
  'ALLOWANCES?|PAY|PER DIEM|AMOUNT|DISTANCE|MILES|KM|NM|LDGS|LANDINGS|CUM(?:ULATIVE)?|^SR|SERIAL|PHONE|UPDATED';
const DEADHEAD =
  'DH[DC]?|D/H|DEAD[- ]?HEAD(?:ING)?|POSITION(?:ING|IERUNG|ERING)|POSI[CZ]IONAMI?ENTO|POSITION ON|POSN|PAXING|NO[NT][- ]OPERATING|AS (?:A )?PASSENGER|' +
  'EXTRA A SERVICO|MISE EN PLACE|VUELO DE SITUACION';
const TRANSFER = 'DESLOCAMENTO|GROUND TRANS(?:PORT|FER)';

/** Words that name the time which follows them. */
export const TIME_LABELS: [Role, string][] = [
  ['report', REPORT],
  ['release', `${RELEASE}|OFF(?<=\\d[,;.] OFF)(?= \\d\\d:?\\d\\d)`],
  ['dep', DEPARTURE],
  ['arr', ARRIVAL],
  ['start', 'STARTS?|BEGIN[NS]?'],
  ['end', 'END[ES]?|FINISH(?:ES)?'],
  ['block', BLOCK],
  ['ignored', `${OTHER_TIMES}|${LODGING}`],
  ['deadhead', `${DEADHEAD}|${TRANSFER}`],
];

/** Column headings. The first match decides. */
export const HEADINGS: [Role, RegExp][] = [
  ['duty', startingWith(`(?:DUTY|ACTIVITY|FLIGHT)[ /]+(?:A/C|AIRCRAFT|${LODGING})`)],
  ['ignored', containing(`${LODGING}|${FIGURES}|REST|A/C|AC|ACFT|AIRCRAFT|EQP|EQUIP(?:MENT)?|FLEET|REG|TAIL|GATE|^C$`)],
  ['release', containing(`${RELEASE}|CO`)],
  ['report', containing(`${REPORT}|CI`)],
  ['dep', containing(`${DEPARTURE}|OUT|AB`)],
  ['arr', containing(`${ARRIVAL}|^IN$|AN`)],
  ['start', containing('FROM|ORIG(?:IN|EN|EM|INE)?|ORG|STARTS?|BEGINN?|VON|^D[EA]|DESDE|VAN|FRAN?|DEBUT|INI[CZ]IO')],
  [
    'end',
    containing(
      'TO|DEST(?:INATION|INO)?|DST|ENDS?|ENDE|FINISH|UNTIL|NACH|BIS|VERS|HASTA|PARA|NAAR|TILL?|EINDE|SLUTT?|TERMINO|FI[NM]E?',
    ),
  ],
  ['block', containing(BLOCK)],
  ['ignored', containing(`${OTHER_TIMES}|CREW|RANK|^ROLE|POSITION|GROUND|GRND|TURN|TOTAL|WEEK|WK`)],
  ['deadhead', containing(`${DEADHEAD}|PAX|MEP`)],
  ['duty', containing('ACTIVITY')],
  ['flight', containing('FLIGHTS?|FLT(?:NO)?|FLUG(?:NR)?|VOL|VUELO|VOLO|VOO|VLUCHT|ITEM')],
  [
    'words',
    containing(
      'DETAILS|ITINERARY|DESCRIPTION|NOT[EA]S?|REMAR(?:K|QUE)S?|COMMENTS?|INFO|BEMERKUNG(?:EN)?|OBS\\w*|PAIRING|TRIP',
    ),
  ],
  ['date', containing('DATE|DAY|DY|DD|^DT$|DATUM|TAG|JOUR|FECHA|DIA|DATA|GIORNO|DAG')],
  [
    'duty',
    containing(
      'DUTY|DUTIES|TYPE|CODE|EVENT|ROUTE|ROUTING|SECTOR|TIMES?|DIENST|STRECKE|A[CT]?TIVI(?:TE|TA|DADE?)|RUTA|ROTA|TRATTA',
    ),
  ],
];

/** Headings over a length, or over the times at both of its ends. */
export const SPAN_HEADINGS: [[Role, Role], RegExp][] = [
  [
    ['report', 'release'],
    containing('DUTY (?:PERIOD|TIMES?|HOURS)|FDP|DIENSTZEIT|(?:CHECK|SIGN|DUTY)[- ]?[IO]N ?/ ?O(?:UT|FF)'),
  ],
  [['dep', 'arr'], containing(`${BLOCK}|FLIGHT TIMES`)],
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

export const DEADHEAD_WORDS = containing(`${DEADHEAD}|PASSENGER|PASSIVE|PASSAG(?:I?ER|EIRO)|PASAJERO|PASSEGGERO`);
/** These mean a deadhead only in a cell of their own or beside the flight number. */
export const DEADHEAD_CODES = oneOf('PS|POS|PAX|TVL|MEP|PASSENGER|PASSIVE');
export const GROUND_TRANSFER = containing(`${TRANSFER}|^TAXI|^LIMO`);
/** What a ticked column holds, and an unticked one. */
export const TICK = oneOf('[*✓✔●•†#XYPD]|\\([PD]\\)|YES|JA|OUI|SIM?|TRUE|WAHR|VRAI');
export const NO_TICK = oneOf('N|NO|NEIN|NON|NAO|NEE|FALS[EO]|FALSCH|FAUX|NE[IJ]|OPR?|OPERATING');

/** Beside a flight number, these letters are not its suffix. */
export const CABIN_CLASS = oneOf('[YWCJ]');
export const CANCELLED = oneOf('CANCELL?ED|CNLD?|CXLD?|CANX|ANNULE|CANCELADO|CANCELLATO|GESTRICHEN');
export const FLIGHT_WORDS = oneOf('FLIGHT|FLT|FLY|FLUG|VUELO|VOLO|VLUCHT');
/** A row of only these words and two times spans the flights under it. */
export const DUTY_SPAN = oneOf('DUTY|PERIOD|FLIGHT|FLYING|PAIRING|TRIP|ROTATION|SEQ(?:UENCE)?|UMLAUF');
export const AIRCRAFT_TYPE = oneOf(
  'A?3[1-58][\\dNQ]|A22[013]|B?7[0-8][\\dMW]|E1[79][05]|E[79]\\d|ATR?[47]\\d|CRJ\\d+|Q400',
);

/** Codes that mean the same at most airlines. A roster's legend overrides them. */
export const DUTY_CODES: [GroundType, RegExp][] = [
  ['off', oneOf('[DLR]?OFF|D/O|R?DO|LVE?|A/?L|VAC|XX')],
  ['standby', oneOf('[AH]?(?:SBY|STBY)\\w{0,4}|S/BY?|[AH]SB\\d*')],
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
      'TRAINING|COURSE|E?LEARNING|RECURRENT|REFRESHER|SIMULATOR|CLASSROOM|GROUND|OFFICE|MEETING|SCHULUNG|FORMA(?:TION|CION|ZIONE|CAO)|TREINAMENTO|ADDESTRAMENTO|ENTRENAMIENTO|OPLEIDING|UTBILDNING|C[UO]RSO|CURSUS|KURS',
    ),
  ],
  [
    'off',
    containing(
      'OFF|DAYOFF|LEAVE|VACATION|HOLIDAYS?|REST DAY|FREE|SICK|FREI(?:ER TAG)?|URLAUB|REPOS|CONGES?|LIBRE|VACACIONES|RIPOSO|FERIE|FERIAS|FOLGA|VRIJ|VERLOF|VAKANTIE|VRIJE DAG|DESCANSO|LEDIG|FRIDAG|SEMESTER',
    ),
  ],
];

/** Rows that start like this tell where the crew member sleeps, or annotate a duty, and are not duties. */
export const NOT_A_DUTY = startingWith(
  `${LODGING}|${OTHER_TIMES}|STBYPOINT|FDP_EXT|EXT_DTY|H\\d\\d?(?: [A-Z]{3})?$|AWAY|CONT(?:INUED|D)?$|DOWN ?ROUTE|(?:MIN\\w* |CREW )?REST (?!DAY)(?:(?:[A-Z]{3} ){0,2}\\d|IN|AT|PERIOD)`,
);
export const HOTEL_WORDS = containing(`${LODGING}|INN|SUITES|RESORT`);

/** The labels of a column's daily totals. */
export const DAILY_TOTAL = oneOf('F|D|FT|DT|BLOCK|BLK|DUTY|FDP|TOTAL');

export const LEGEND_HEADING =
  /^(?:[A-Z/ ]{0,30} )?(?:LEGEND[AE]?|LEYENDA)\b|^(?:DESCRIPTIONS|(?:ACTIVITY |DUTY )?CODES|CODE (?:DESCRIPTION|EXPLANATION|MEANING)S?|ABBREVIATIONS|KEY|EXPLANATIONS?|GLOSSARY|ABKURZUNGEN|FORKLARING(?:AR)?)\b/;

/** Figures that may follow a week or a trip as well as the whole roster. */
export const TOTALS_HEADING = startingWith('TOTAL HOURS AND|SUMMARY|STATISTICS|BLOCK HOURS|FLIGHT TIME');

/** Headings that end the days. What follows them repeats dates, flights and times. */
export const APPENDIX_HEADING = startingWith(
  'OTHER CREW|CREW (?:LIST|ON BOARD|COMPLEMENT)|(?:HOTEL|TRANSFER|CREW) (?:INFORMATION|DETAILS)|(?:LAYOVER )?HOTELS|EXPIRY DATES|EXPIRIES|QUALIFICATIONS|RECENC(?:Y|IES)$|LICEN[CS]ES|CHANGES SINCE|CHANGE (?:LOG|HISTORY)|TRAINING DETAILS|MEMOS|MESSAGES',
);

export const PAGE_FURNITURE =
  /\b(?:GENERATED|PRINTED|PAGE:? \d+)\b|^(?:(?:SUB-?|WEEK(?:LY)? |TRIP |MONTH(?:LY)? )?TOTA+L[ES]?|WEEK|SUMME|CREATED|ISSUED|PUBLISHED|EXPORTED|DOWNLOADED|(?:LAST )?UPDATED|SENT|RUN(?= \d\d\D| DATE| ON)|AS OF|ERSTELLT|GEDRUCKT|EDITE|IMPRIME|IMPRESS?O|EMITIDO|STAMPATO|SEITE|PAGINA)\b/;

/** A date after these words is not a day of the roster. */
export const EXPIRY_NOTE = /^\D{0,40}\b(?:EXPIR(?:ES|Y)|VALID (?:UNTIL|TO))\W+(?:ON )?\d/;

export const BLOCK_TOTAL = containing(
  `(?:(?:TOTAL )?(?:${FLYING_HOURS}|(?:BLOCK|BLK) (?:HOURS|HRS|TIME|TOTAL))|(?:TOTAL|MONTH) (?:BLOCK|BL[KH])|FH|^BLOCK(?=:? \\d{2,3}:))(?: GESAMT| RAZEM| TOTA+L[ET]?)?`,
);

const TIMES =
  '(?:TIMES?|TIME ?ZONE|TIME BASIS|TIMINGS|ZEITEN|HEURES?|HORAIRES|H?ORAS?|HORARIOS?|ORARI|TIJDEN|TIDER|CZASY?|GODZINY|DATES(?= ARE))';
const ARE_IN =
  ':? (?:(?:ARE|THE|SHOWN|GIVEN|DISPLAYED|EXPRESSED|SIND|SONT|EXPRIMEE?S|SONO?|SAO|ESTA[NO]|ESPRESSI|ZIJN|[AE]R|IN?|EN|EM|AS|W) )*';
const OF_BASE =
  '(?:AT|OF|TO|DER|DE LA|DELLA|D[AEI]|VAN DE) (?:THE |YOUR )?(?:HOME ?|HEIMAT|THUIS)?(?:BAS(?:E|IS)|DOMICILE)';
const UTC = '(?:UTC|GMT|ZULU)(?! ?[+-] ?\\d)';

/** The first match decides: "local base" is base time. */
const BASIS_NOTES: [TimeBasis, RegExp][] = [
  [
    'base',
    containing(
      `LOCAL BASE|(?:BASE|DOMICILE) (?:LOCAL|TIMES?)(?! ?ZONE)|(?<!NOT )IN (?:HOME ?)?BASE TIME ?ZONE|BASISZEIT|${TIMES}${ARE_IN}(?:HOME ?)?BASE|(?:LOCALE?|LOCAL TIMES?|ORTSZEIT|LOKALE TIJD|HEURE|H?ORA|HORARIO) ${OF_BASE}`,
    ),
  ],
  [
    'utc',
    new RegExp(
      `\\b${TIMES}${ARE_IN}(?:${UTC}|Z)\\b|^(?!.*\\(L).*\\(${UTC}\\)|\\b${UTC} TIMES?\\b|(?:^|[,|·•-] )${UTC}$`,
    ),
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

const NAMES_A_CLOCK = /UTC|GMT|ZULU|LO[CK]A|BAS[EI]|DOMICILE|ORTSZ| (?:LT|Z)\b/;

export const basisNoted = (text: string): TimeBasis | undefined =>
  NAMES_A_CLOCK.test(text) ? lookUp(BASIS_NOTES, text) : undefined;
