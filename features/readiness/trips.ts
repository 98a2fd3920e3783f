import { findLayovers, showTime, type DisplaySettings, type DutyPeriod } from '@/lib/duty';
import { daysBetween, type DateKey } from '@/lib/time';

/** How far a trip is followed either way. */
export const LONGEST_TRIP_DAYS = 21;

/** Gives, for any of the periods, all those of its trip away from base, in order. */
export function tripFinder(periods: DutyPeriod[], baseIata: string): (period: DutyPeriod) => DutyPeriod[] {
  const trips = new Map<DutyPeriod, DutyPeriod[]>();
  for (const { inbound, outbound } of findLayovers(periods, baseIata)) {
    if (!outbound) continue;
    const trip = trips.get(inbound) ?? [inbound];
    trip.push(outbound);
    trips.set(inbound, trip).set(outbound, trip);
  }
  return (period) =>
    (trips.get(period) ?? [period]).filter(({ date }) => Math.abs(daysBetween(date, period.date)) <= LONGEST_TRIP_DAYS);
}

/** The latest date that any of the trip's clocks shows. A border goes by its own calendar, whatever the display. */
export function lastDayOf(trip: DutyPeriod[], settings: DisplaySettings): DateKey {
  const dates = trip.flatMap(({ duties, last, endAt, date }) => {
    const events = duties.flatMap(({ depAt, depIata, arrAt, arrIata }) => [
      { at: depAt, iata: depIata },
      { at: arrAt, iata: arrIata },
    ]);
    return [...events, { at: endAt, iata: last.arrIata ?? last.depIata }].map(({ at, iata }) =>
      at ? showTime(at, iata, { ...settings, tz: 'local' }).date : date,
    );
  });
  return dates.reduce((latest, date) => (date > latest ? date : latest));
}
