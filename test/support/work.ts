import { findAirport } from '@/lib/airports';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { addDays, MINUTE, parseClock, placeTime } from '@/lib/time';

export const under = (restRule, more = {}) => ({ ...DEFAULT_SETTINGS, baseIata: 'LHR', restRule, ...more });

/** "03-01 08:00" on an airport's clock, in 2027 unless it names a year. */
function moment(text, iata) {
  const [day, clock] = text.split(' ');
  const date = day.padStart(10, '2027-');
  return { date, at: clock ? placeTime(date, parseClock(clock), findAirport(iata).zone).at : null };
}

const BLANK = { code: null, label: null, flightNo: null, arrIata: null, depAt: null, arrAt: null };

/** With no clock time in `start`, it is an all-day duty or a day off. */
export function ground(type, start, end = undefined, iata = 'LHR') {
  const { date, at } = moment(start, iata);
  const releaseAt = end ? moment(end, iata).at : null;
  return { ...BLANK, type, date, depIata: at && iata, reportAt: at, releaseAt, reportEstimated: false };
}

/** One sector, from report to release in local times. It leaves an hour in, and lands half an hour before the end. */
export function flight(route, report, release, more = {}) {
  const [depIata, arrIata] = route.split('-');
  const duty = ground('flight', report, undefined, depIata);
  const releaseAt = moment(release, arrIata).at;
  return { ...duty, arrIata, depAt: duty.reportAt + 60 * MINUTE, arrAt: releaseAt - 30 * MINUTE, releaseAt, ...more };
}

/** The same out-and-back from base on several days. */
export function daily(firstDate, count, report, release, { every = 1, base = 'LHR' } = {}) {
  return Array.from({ length: count }, (_, index) => {
    const date = addDays(moment(firstDate, base).date, index * every);
    return flight(`${base}-${base}`, `${date} ${report}`, `${date} ${release}`);
  });
}
