import { distanceKm, findAirport } from '@/lib/airports';
import {
  addDays,
  addMonths,
  daysBetween,
  HOUR,
  MINUTE,
  monthSpan,
  placeTime,
  twoDigits,
  wallTime,
  weekdayOf,
} from '@/lib/time';

const NETWORKS = {
  LHR: 'AMS MAD EDI ATH IST LIS MAN JFK DXB SIN LAX DEL',
  FRA: 'VIE LIS HEL DUB OTP FCO TLV ORD BOM GRU HND',
  JFK: 'BOS ORD DEN MIA SAT SEA LAX MCO LHR',
  DXB: 'BOM KHI CAI DOH MCT LHR SYD SFO',
  SYD: 'MEL ADL PER AKL BNE SIN HNL LAX',
  GRU: 'SDU CGB MAO EZE SCL LIS MIA',
};

/** An invented month: duty periods of sectors, ground duties and days off, each with true instants. */
export function randomMonth({ pick, between, maybe }, { basis = pick(['station', 'station', 'utc', 'base']) } = {}) {
  const base = pick(Object.keys(NETWORKS));
  const month = addMonths('2027-01', between(0, 13));
  const carrier = pick(['ZQ', 'XZ', 'Q5', '7Z']);
  const zoneAt = (iata, clock = basis) => (clock === 'utc' ? 'UTC' : findAirport(clock === 'base' ? base : iata).zone);
  const wall = (at, iata, clock = basis) => wallTime(at, zoneAt(iata, clock));
  const [briefing, debrief] = [pick([45, 60, 75, 90]) * MINUTE, pick([15, 20, 30]) * MINUTE];

  function fly(date, reportAt, start) {
    const sectors = [];
    for (let [from, depAt] = [start, reportAt + briefing]; ;) {
      const to = from === base ? pick(NETWORKS[base].split(' ')) : base;
      const arrAt = depAt + Math.round((35 + distanceKm(from, to) / 14) / 5 + between(-1, 2)) * 5 * MINUTE;
      if (sectors.length > 0 && arrAt - reportAt > 12 * HOUR) break;
      sectors.push({
        type: maybe(0.08) ? 'deadhead' : 'flight',
        number: String(between(10, pick([999, 9999]))),
        from,
        to,
        depAt,
        arrAt,
      });
      if (maybe(0.2)) break;
      [from, depAt] = [to, arrAt + between(7, 16) * 5 * MINUTE];
    }
    return {
      date,
      type: 'flight',
      reportAt,
      releaseAt: sectors.at(-1).arrAt + debrief,
      from: start,
      to: sectors.at(-1).to,
      sectors,
    };
  }

  const periods = [];
  let [place, freeAt] = [base, 0];
  for (let date = `${month}-01`; date <= monthSpan(month).to; date = addDays(date, 1)) {
    const reportAt = placeTime(date, between(48, 284) * 5, zoneAt(place)).at;
    const type =
      place !== base || periods.length < 2
        ? 'flight'
        : pick(['flight', 'flight', 'flight', 'off', 'off', 'standby', 'reserve', 'training']);
    if (reportAt < freeAt + 12 * HOUR) continue;
    const hours = type !== 'off' && { reportAt, releaseAt: reportAt + between(4, 10) * HOUR };
    const period = type === 'flight' ? fly(date, reportAt, place) : { date, type, from: base, to: base, ...hours };
    // A wall time that a clock change repeats has no one right reading.
    const stops = [
      [period.reportAt, period.from],
      [period.releaseAt, period.to],
      ...(period.sectors ?? []).flatMap(({ from, to, depAt, arrAt }) => [
        [depAt, from],
        [arrAt, to],
      ]),
    ];
    if (
      stops.some(([at, iata]) => at && placeTime(wall(at, iata).date, wall(at, iata).minutes, zoneAt(iata)).clockChange)
    )
      continue;
    periods.push(period);
    [place, freeAt] = [period.to, period.releaseAt ?? freeAt];
  }

  /** What the reader should give. */
  const duties = periods.flatMap(({ date, type, reportAt = null, releaseAt = null, sectors }) =>
    sectors
      ? sectors.map(({ from, to, ...sector }) => ({ ...sector, date, depIata: from, arrIata: to, reportAt, releaseAt }))
      : { date, type, reportAt, releaseAt },
  );
  const clock = (at, iata, spell = SPELLINGS.colon, on = basis) => (at ? spell(wall(at, iata, on).minutes) : '');
  const daysOn = (date, at, iata, on = basis) => daysBetween(date, wall(at, iata, on).date);
  return { base, month, basis, carrier, periods, duties, wall, clock, daysOn };
}

const parted = (separator) => (minutes) => twoDigits(Math.floor(minutes / 60)) + separator + twoDigits(minutes % 60);

export const SPELLINGS = {
  colon: parted(':'),
  compact: parted(''),
  dotted: parted('.'),
  french: parted('h'),
  short: (minutes) => parted(':')(minutes).replace(/^0/, ''),
  american: (minutes) =>
    `${Math.floor(minutes / 60) % 12 || 12}:${twoDigits(minutes % 60)} ${minutes < 720 ? 'AM' : 'PM'}`,
};

/** A date's parts, with names from the runtime's own locale data rather than from the reader's vocabulary. */
export function dateParts(date, language = 'en') {
  const named = (options) => new Date(date).toLocaleString(language, { ...options, timeZone: 'UTC' });
  const [yyyy, mm, dd] = date.split('-');
  return {
    yyyy,
    yy: yyyy.slice(2),
    mm,
    dd,
    d: String(Number(dd)),
    mon: named({ month: 'short' }).replace('.', ''),
    month: named({ month: 'long' }),
    wd: named({ weekday: 'short' }).replace('.', ''),
    weekday: named({ weekday: 'long' }),
    column: weekdayOf(date),
  };
}

const FIELDS = ['date', 'type', 'number', 'depIata', 'arrIata', 'reportAt', 'depAt', 'arrAt', 'releaseAt'];

/** Compares a reading with the truth. `silent` duties are wrong and carry no warning; `alarms` carry one. */
export function compareDuties(roster, truth, unprinted = []) {
  const keyOf = (duty) =>
    FIELDS.filter((field) => !(duty.depAt && unprinted.includes(field)) && (duty.depAt || field !== 'depIata'))
      .map((field) =>
        field.endsWith('At') && duty[field] ? new Date(duty[field]).toISOString().slice(5, 16) : (duty[field] ?? ''),
      )
      .join(' ');
  const missing = new Set(truth.map(keyOf));
  const [silent, alarms] = [[], []];
  for (const duty of roster?.duties ?? []) {
    const key = keyOf({ ...duty, number: duty.flightNo?.replace(/^(?:[A-Z]{2,3}|Q5|7Z)0*/, '') });
    const right = missing.delete(key);
    if (!right && duty.warnings.length === 0) silent.push(key);
    if (duty.warnings.some((warning) => !warning.startsWith('The clocks change')))
      alarms.push(`${key} ${duty.warnings}`);
  }
  return {
    missing: [...missing],
    silent,
    alarms,
    flagged: roster?.flagged.map(({ entry, error }) => `${entry.text}: ${error}`) ?? [],
  };
}

export const PERFECT = { missing: [], silent: [], alarms: [], flagged: [] };
