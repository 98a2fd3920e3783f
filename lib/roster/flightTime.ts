import { distanceKm, findAirport } from '../airports';
import { HOUR, offsetMinutes, utcMidnight, type DateKey } from '../time';

const TAXI_AND_CLIMB_MINUTES = 35;
const CRUISE_KM_PER_MINUTE = 14;

export const DAY_MINUTES = 24 * 60;

// Each airport and route is asked about many times while readings are weighed.
const zones = new Map<string, string | undefined>();
const distances = new Map<string, number | undefined>();

export function airportZone(iata: string): string | undefined {
  if (iata.length === 3 && !zones.has(iata)) zones.set(iata, findAirport(iata)?.zone);
  return zones.get(iata);
}

/** Minutes ahead of UTC around the middle of a day: good enough to weigh a reading, never to place a time. */
export function roughOffset(iata: string | undefined, date: DateKey): number {
  const zone = iata && airportZone(iata);
  return zone ? offsetMinutes(utcMidnight(date) + 12 * HOUR, zone) : 0;
}

/** How long it is from one time of day until the clock next shows another. */
export const minutesFrom = (earlier: number, later: number): number =>
  (later - earlier + 3 * DAY_MINUTES) % DAY_MINUTES;

/**
 * How far a block time is from what the distance suggests: up to 1 is plausible, allowing for winds, turboprops and
 * long taxiing. It is 0 where the distance says nothing, as for a return to origin.
 */
export function blockMisfit(from: string | null, to: string | null, minutes: number): number {
  const route = `${from}${to}`;
  if (!distances.has(route)) distances.set(route, distanceKm(from, to));
  const km = distances.get(route);
  if (!km) return 0;
  const usual = TAXI_AND_CLIMB_MINUTES + km / CRUISE_KM_PER_MINUTE;
  return minutes < usual ? (usual - minutes) / (20 + usual * 0.17) : (minutes - usual) / (35 + usual * 0.22);
}
