import { distanceKm, findAirport } from '../airports';
import { DAY, HOUR, MINUTE, offsetMinutes, utcMidnight, type DateKey, type Instant } from '../time';

const TAXI_AND_CLIMB_MINUTES = 35;
const CRUISE_KM_PER_MINUTE = 14;

export const DAY_MINUTES = 24 * 60;

const FORTNIGHT = 14 * DAY;
/** This far from any clock change, days can simply be added. */
export const STEADY_DAYS = 4;

/** Each airport, route and day is asked about many times while readings are weighed. */
function remembered<Key, Value>(find: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined && !known.has(key)) known.set(key, (value = find(key)));
    return value as Value;
  };
}

const zoneByCode = remembered((iata: string) => findAirport(iata)?.zone);
const distancesFrom = remembered((from: string | null) => remembered((to: string | null) => distanceKm(from, to)));
export const midnightOf = remembered(utcMidnight);
const steadyOffsets = remembered((zone: string) =>
  remembered((fortnight: number) => {
    const before = offsetMinutes(fortnight * FORTNIGHT - STEADY_DAYS * DAY, zone);
    return before === offsetMinutes((fortnight + 1) * FORTNIGHT + STEADY_DAYS * DAY, zone) ? before : null;
  }),
);

export const airportZone = (iata: string): string | undefined => (iata.length === 3 ? zoneByCode(iata) : undefined);

/** When a day starts in a zone; null around a clock change. */
export function steadyMidnight(date: DateKey, zone: string): Instant | null {
  const midnight = midnightOf(date);
  const offset = steadyOffsets(zone)(Math.floor(midnight / FORTNIGHT));
  return offset === null ? null : midnight - offset * MINUTE;
}

/** Minutes ahead of UTC around the middle of a day: good enough to weigh a reading, never to place a time. */
export function roughOffset(iata: string | undefined, date: DateKey): number {
  const zone = iata && airportZone(iata);
  if (!zone) return 0;
  const midnight = midnightOf(date);
  return steadyOffsets(zone)(Math.floor(midnight / FORTNIGHT)) ?? offsetMinutes(midnight + 12 * HOUR, zone);
}

/** How long it is from one time of day until the clock next shows another. */
export const minutesFrom = (earlier: number, later: number): number =>
  (later - earlier + 3 * DAY_MINUTES) % DAY_MINUTES;

/**
 * How far a block time is from what the distance suggests: up to 1 is plausible, allowing for winds, turboprops and
 * long taxiing. It is 0 where the distance says nothing, as for a return to origin.
 */
export function blockMisfit(from: string | null, to: string | null, minutes: number): number {
  const km = distancesFrom(from)(to);
  if (!km) return 0;
  const usual = TAXI_AND_CLIMB_MINUTES + km / CRUISE_KM_PER_MINUTE;
  return minutes < usual ? (usual - minutes) / (20 + usual * 0.17) : (minutes - usual) / (35 + usual * 0.22);
}
