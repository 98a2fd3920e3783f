// Month and weekday names, in capitals without accents. To add a language, add a row.

type Names = [months: string, weekdays: string];

const ENGLISH: Names = [
  'JANUARY JAN,FEBRUARY FEB,MARCH MAR,APRIL APR,MAY,JUNE JUN,JULY JUL,AUGUST AUG,SEPTEMBER SEPT SEP,OCTOBER OCT,NOVEMBER NOV,DECEMBER DEC',
  'MONDAY MON,TUESDAY TUES TUE,WEDNESDAY WED,THURSDAY THURS THUR THU,FRIDAY FRI,SATURDAY SAT,SUNDAY SUN',
];

const LANGUAGES: Names[] = [
  ENGLISH,
  [ENGLISH[0], 'MO,TU,WE,TH,FR,SA,SU'],
  [
    'JANUAR JANNER,FEBRUAR,MARZ MAERZ MRZ,APRIL,MAI,JUNI,JULI,AUGUST,SEPTEMBER,OKTOBER OKT,NOVEMBER,DEZEMBER DEZ',
    'MONTAG MON MO,DIENSTAG DIE DI,MITTWOCH MIT MI,DONNERSTAG DON DO,FREITAG FRE FR,SAMSTAG SAM SA,SONNTAG SON SO',
  ],
  [
    'JANVIER JANV,FEVRIER FEVR FEV,MARS,AVRIL AVR,MAI,JUIN,JUILLET JUIL,AOUT AOU,SEPTEMBRE,OCTOBRE,NOVEMBRE,DECEMBRE',
    'LUNDI LUN LU,MARDI MAR MA,MERCREDI MER ME,JEUDI JEU JE,VENDREDI VEN VE,SAMEDI SAM SA,DIMANCHE DIM DI',
  ],
  [
    'ENERO ENE,FEBRERO,MARZO,ABRIL ABR,MAYO,JUNIO,JULIO,AGOSTO AGO,SEPTIEMBRE,OCTUBRE,NOVIEMBRE,DICIEMBRE DIC',
    'LUNES LUN LU,MARTES MAR MA,MIERCOLES MIE MI,JUEVES JUE JU,VIERNES VIE VI,SABADO SAB SA,DOMINGO DOM DO',
  ],
  [
    'GENNAIO GEN,FEBBRAIO,MARZO,APRILE,MAGGIO MAG,GIUGNO GIU,LUGLIO LUG,AGOSTO,SETTEMBRE SET,OTTOBRE OTT,NOVEMBRE,DICEMBRE',
    'LUNEDI LUN,MARTEDI MAR,MERCOLEDI MER,GIOVEDI GIO,VENERDI VEN,SABATO SAB,DOMENICA DOM',
  ],
  [
    'JANEIRO,FEVEREIRO,MARCO,ABRIL,MAIO,JUNHO,JULHO,AGOSTO,SETEMBRO,OUTUBRO OUT,NOVEMBRO,DEZEMBRO',
    'SEGUNDA SEG,TERCA TER,QUARTA QUA,QUINTA QUI,SEXTA SEX,SABADO SAB,DOMINGO DOM',
  ],
  [
    'JANUARI,FEBRUARI,MAART MRT,APRIL,MEI,JUNI,JULI,AUGUSTUS,SEPTEMBER,OKTOBER,NOVEMBER,DECEMBER',
    'MAANDAG MA,DINSDAG DI,WOENSDAG WO,DONDERDAG DO,VRIJDAG VR,ZATERDAG ZA,ZONDAG ZO',
  ],
  [
    'JANUAR,FEBRUAR,MARTS,APRIL,MAJ,JUNI,JULI,AUGUSTI,SEPTEMBER,OKTOBER,NOVEMBER,DESEMBER DES',
    'MANDAG MAN,TISDAG TIRSDAG TIRS TIS TIR,ONSDAG ONS,TORSDAG TORS TOR,FREDAG FRE,LORDAG LØRDAG LOR LØR,SONDAG SØNDAG SON SØN',
  ],
  // The short Polish months are left out, because KWI, LIS and GRU are busy airports.
  [
    'STYCZEN STYCZNIA,LUTY LUTEGO,MARZEC MARCA,KWIECIEN KWIETNIA,MAJ MAJA,CZERWIEC CZERWCA,LIPIEC LIPCA,SIERPIEN SIERPNIA,WRZESIEN WRZESNIA,PAZDZIERNIK PAZDZIERNIKA,LISTOPAD LISTOPADA,GRUDZIEN GRUDNIA',
    'PON PN,WTOREK WT,SRODA SR,CZWARTEK CZW,PIATEK PT,SOBOTA SOB,NIEDZIELA NIEDZ NDZ ND',
  ],
  [ENGLISH[0], 'MA,TI,ON KE,TO,FR PE,LO LØ LA,SO SØ SU'],
];

const spellings = (names: string) => names.split(',').map((one) => one.split(' '));
const numbered = (names: string, first: number) =>
  spellings(names).flatMap((group, index) => group.map((name) => [name, first + index] as const));

/** English, January first. */
export const MONTH_NAMES = spellings(ENGLISH[0]);
/** English, Monday first. */
export const WEEKDAY_NAMES = spellings(ENGLISH[1]);

/** Every language's months, from 1. No two languages use one name for different months. */
export const MONTHS = new Map(LANGUAGES.flatMap(([months]) => numbered(months, 1)));

/** From 0 for Monday. */
export type Weekdays = Map<string, number>;

const WEEKS: Weekdays[] = LANGUAGES.map(([, weekdays]) => new Map(numbered(weekdays, 0)));

const ANY_WEEKDAY = new Set(WEEKS.flatMap((names) => [...names.keys()]));
const LINES_TO_SEARCH = 150;

/** Weekdays clash with codes and airports (DO, FR, VIE, MAN), so only those of the text's own language count. */
export function weekdaysIn(lines: readonly { text: string }[]): Weekdays {
  const languages = WEEKS.map((names) => ({ names, days: new Set<number>() }));

  for (const { text } of lines.slice(0, LINES_TO_SEARCH)) {
    for (const word of text.match(/[A-ZØ]{2,}/g) ?? []) {
      if (!ANY_WEEKDAY.has(word)) continue;
      for (const { names, days } of languages) {
        const day = names.get(word);
        if (day !== undefined && days.add(day).size === 7) return names;
      }
    }
  }
  return languages.reduce((best, one) => (one.days.size > Math.max(best.days.size, 2) ? one : best)).names;
}
