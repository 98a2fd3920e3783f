import { MINUTE } from '@/lib/time';
import { dateParts, SPELLINGS } from './randomMonth';

const ENGLISH = {
  date: 'Date|Day|Duty date',
  weekday: 'Day|',
  duty: 'Flight|Duty|Activity|Flt No|Flight No.',
  route: 'Route|Sector|Routing',
  from: 'From|Origin|Orig|Dep Stn',
  to: 'To|Destination|Dest|Arr Stn',
  report: 'C/I|Check-in|Report|Rpt|Sign on|Show|Duty start|Report time',
  dep: 'STD|ETD|Dep|Departure|Off blocks|Dep time',
  arr: 'STA|ETA|Arr|Arrival|On blocks|Arr time',
  release: 'C/O|Debrief|Release|Check-out|Sign off|Duty end',
  deadhead: 'DH|D/H|Deadhead',
  aircraft: 'A/C|Aircraft|Eqp|A/C type',
  block: 'Block|Blk|Flight time|Duration',
  hotel: 'Hotel|Layover',
  pickup: 'Pickup|Pick-up|Hotel pickup',
  remarks: 'Remarks|Notes',
  trip: 'Trip|Pairing',
  off: 'OFF|Day off|D/O|Annual leave',
  standby: 'SBY|STBY|Standby|Home standby',
  reserve: 'RSV|Reserve',
  training: 'TRG|Training|Ground training',
  station: 'All times local|Times are local|All times in local time',
  utc: 'All times UTC|Times are in UTC|Times: Zulu',
  base: 'All times in base time|All times in Local Base',
};

const inWords = (text) => Object.fromEntries(text.split(', ').map((pair) => pair.split(':')));
const WORDINGS = {
  en: {},
  de: inWords(
    'date:Datum, weekday:Tag, duty:Flug|Dienst, route:Strecke, from:Von, to:Nach, dep:Abflug, arr:Ankunft, remarks:Bemerkung, off:Frei|Urlaub, standby:Bereitschaft, training:Schulung, station:Alle Zeiten in Ortszeit, utc:Alle Zeiten in UTC',
  ),
  fr: inWords(
    'weekday:Jour, duty:Vol|Activité, from:De, to:Vers, report:Présentation, dep:Départ, arr:Arrivée, release:Fin de service, off:Repos|Congé, reserve:Réserve, training:Formation, station:Heures locales, utc:Heures en UTC',
  ),
  es: inWords(
    'date:Fecha, weekday:Día, duty:Vuelo|Actividad, route:Ruta, from:Origen, to:Destino, report:Firma|Presentación, dep:Salida, arr:Llegada, off:Libre|Vacaciones, standby:Imaginaria, reserve:Reserva, station:Horas locales, utc:Horas en UTC',
  ),
  it: inWords(
    'date:Data, weekday:Giorno, duty:Volo, route:Tratta, from:Da, to:A, dep:Partenza, arr:Arrivo, off:Riposo|Ferie, reserve:Riserva, station:Orari locali, utc:Orari in UTC',
  ),
  pt: inWords(
    'date:Data, weekday:Dia, duty:Voo, from:Origem, to:Destino, report:Apresentação, dep:Partida, arr:Chegada, off:Folga|Férias, standby:Sobreaviso, station:Horários locais, utc:Horários em UTC',
  ),
  nl: inWords(
    'date:Datum, weekday:Dag, duty:Vlucht, from:Van, to:Naar, dep:Vertrek, arr:Aankomst, off:Vrij|Verlof, station:Lokale tijden, utc:Tijden in UTC',
  ),
};

const DATES = [
  ({ yyyy, mm, dd }) => `${yyyy}-${mm}-${dd}`,
  ({ yyyy, mm, dd }) => `${dd}/${mm}/${yyyy}`,
  ({ yy, mm, dd }) => `${mm}/${dd}/${yy}`,
  ({ yy, mm, dd }) => `${dd}.${mm}.${yy}`,
  ({ wd, mm, dd }) => `${wd} ${dd}.${mm}.`,
  ({ dd, mon, yy }) => `${dd}${mon}${yy}`.toUpperCase(),
  ({ dd, mon, yyyy }) => `${dd}-${mon}-${yyyy}`,
  ({ wd, d, mon }) => `${wd} ${d} ${mon}`,
  ({ weekday, d, month }) => `${weekday}, ${d} ${month}`,
  ({ wd, dd }) => `${wd}${dd}`,
  ({ wd, dd }) => `${dd} ${wd}`,
  ({ d }) => d,
];

/** One of very many ways to print a month as a table. Gives rows of named cells, and how to print them. */
export function randomTable({ pick, maybe, between, shuffled }, roster) {
  const { month, basis, carrier, periods, wall, clock, daysOn } = roster;
  const language = pick(['en', 'en', 'en', ...Object.keys(WORDINGS)]);
  const words = Object.fromEntries(
    Object.entries({ ...ENGLISH, ...WORDINGS[language] }).map(([name, choices]) => [name, pick(choices.split('|'))]),
  );
  const [spellDate, spellTime] = [pick(DATES), pick([SPELLINGS.colon, SPELLINGS.compact, ...Object.values(SPELLINGS)])];
  const headed = maybe(0.8);
  const otherClock = basis !== 'base' && maybe(0.25) && (basis === 'utc' ? 'station' : 'utc');
  const suffixes = basis !== 'base' && maybe(0.2);
  const dating = pick(['every row', 'once a day', 'own day', 'split']);
  const edges = pick(['once', 'once', 'own rows', dating === 'every row' ? 'repeated' : 'once']);
  const dayMark =
    /row|once/.test(dating) && maybe() && pick([(days) => days, (days) => `(${days})`, (days) => ` ${days}`]);
  const prefix = pick([carrier, carrier, `${carrier} `, '', 'ZQX']);
  const [routeMark, tick] = [pick(['-', ' - ', '/', ' ', ' → ']), headed ? pick(['DH', 'X', '*', 'Y']) : 'DH'];

  const times = edges === 'own rows' ? ['dep', 'arr'] : ['report', 'dep', 'arr', 'release'];
  const twinned = otherClock ? pick([times, ['dep', 'arr']]) : [];
  const inOrder = [
    ...(maybe(0.2) ? ['trip'] : []),
    'duty',
    ...(maybe() ? ['deadhead'] : []),
    ...(maybe() ? ['route'] : ['from', 'to']),
    ...(maybe()
      ? [...times, ...twinned.map((name) => `${name}2`)]
      : times.flatMap((name) => (twinned.includes(name) ? [name, `${name}2`] : name))),
    ...['aircraft', 'block', 'hotel', 'pickup', 'remarks'].filter(
      (name) => maybe(0.3) && (headed || name !== 'pickup'),
    ),
  ];
  const columns = maybe(0.4) ? shuffled(inOrder) : inOrder;
  columns.splice(
    maybe(0.85) ? 0 : between(0, 3),
    0,
    'date',
    ...(!/wd|weekday/.test(String(spellDate)) && maybe(0.3) ? ['weekday'] : []),
  );

  const rows = periods.flatMap((period, trip) => {
    const time = (name, at, iata) => {
      const on = (clockName) => {
        const days = daysOn(period.date, at, iata, clockName);
        return (
          clock(at, iata, spellTime, clockName) +
          (suffixes ? (clockName === 'utc' ? 'Z' : 'L') : '') +
          (dayMark && days ? dayMark(days > 0 ? `+${days}` : days) : '')
        );
      };
      return at ? { [name]: on(basis), [`${name}2`]: otherClock ? on(otherClock) : '' } : {};
    };
    const dayOf = (at, iata) => (/own|split/.test(dating) ? wall(at, iata).date : period.date);
    const { type, reportAt, releaseAt, sectors } = period;
    if (!sectors)
      return {
        day: period.date,
        duty: words[type],
        ...time(times[0], reportAt, period.from),
        ...time(times.at(-1), releaseAt, period.to),
      };

    const flights = sectors.flatMap(({ type: kind, number, from, to, depAt, arrAt }, index) => {
      const [first, last] = [index === 0, index === sectors.length - 1];
      const duty = `${kind === 'deadhead' && !columns.includes('deadhead') ? 'DH ' : ''}${prefix}${number}`;
      const out = {
        day: dayOf(first && edges !== 'own rows' ? reportAt : depAt, from),
        duty,
        from,
        trip: `P${4100 + trip}`,
        route: from + routeMark + to,
        deadhead: kind === 'deadhead' ? tick : '',
        aircraft: pick(['320', 'A321', '32N', 'B738', '77W']),
        pickup: first && from !== roster.base ? clock(reportAt - 50 * MINUTE, from, spellTime) : '',
        remarks: maybe(0.15) ? pick(['Line check', 'Swap agreed at 14:30', 'Meal 12:00-12:30', 'Gate B12']) : '',
        ...((first || edges === 'repeated') && time('report', reportAt, period.from)),
        ...time('dep', depAt, from),
      };
      const back = {
        to,
        block: (spellTime === SPELLINGS.compact ? spellTime : SPELLINGS.colon)((arrAt - depAt) / MINUTE),
        hotel: last && to !== roster.base ? `Example Inn ${to}` : '',
        ...time('arr', arrAt, to),
        ...((last || edges === 'repeated') && time('release', releaseAt, period.to)),
      };
      return dating === 'split' && dayOf(arrAt, to) > dayOf(depAt, from)
        ? [out, { day: dayOf(arrAt, to), duty, route: out.route, ...back }]
        : { ...out, ...back };
    });
    if (edges !== 'own rows') return flights;
    return [
      { day: period.date, duty: words.report, ...time('dep', reportAt, period.from) },
      ...flights,
      { day: dayOf(releaseAt, period.to), duty: words.release, ...time('arr', releaseAt, period.to) },
    ];
  });
  rows.forEach((row, index) => {
    const parts = dateParts(row.day, language);
    if (dating === 'every row' || dating === 'split' || row.day !== rows[index - 1]?.day)
      Object.assign(row, { date: spellDate(parts), weekday: parts.wd });
  });

  const [lineBreak, clockNames] = [
    pick([' ', ' ', '\n']),
    pick([
      { utc: 'UTC', station: 'Local' },
      { utc: '(Z)', station: '(L)' },
      { utc: '(UTC)', station: '(LT)' },
    ]),
  ];
  const heading = columns.map((name) => {
    const own = name.replace('2', '');
    return twinned.includes(own)
      ? words[own] + lineBreak + clockNames[name === own ? basis : otherClock]
      : words[own].replace(' ', lineBreak);
  });
  const { month: monthName, yyyy } = dateParts(`${month}-01`, language);
  const note = (basis === 'station' || suffixes) && !otherClock && maybe(0.3) ? '' : words[basis];
  const [inFooter, align] = [maybe(), pick(['left', 'left', 'centre', 'right'])];
  const options = {
    titles: [`Specimen Air ${monthName} ${yyyy}`, inFooter ? '' : note],
    headings: headed ? [heading] : [],
    footer: inFooter ? note : 'Printed 20/12/2026 10:15',
    align,
    headingAlign: pick([align, align, 'centre']),
    gap: pick([0.55, 0.8, 1.2, 2, 4]),
    rowsPerPage: between(25, 70),
  };
  return { rows, columns, options };
}

const DAMAGE = {
  date: (text) => text.replace(/(?<!\d)\d\d?(?!\d)/, '39'),
  route: (text) => text.slice(0, -1),
  from: (text) => text.slice(1),
  to: () => 'QQQ',
  report: (text) => text.replace(/(\d\d?\D?)\d\d/, '$175'),
  dep: () => '',
  arr: (text) => text.replace(/(\d\d?\D?)\d\d/, '$175'),
  release: (text) => text.replace(/(\d\d?\D?)\d\d/, '$175'),
};

/** Spoils one cell of one sector's row. */
export function damageRow({ pick }, { rows, columns }) {
  const row = pick(rows.filter(({ dep, arr, from }) => dep && arr && from));
  const name = pick(Object.keys(DAMAGE).filter((one) => row[one] && columns.includes(one)));
  row[name] = DAMAGE[name](row[name]);
}
