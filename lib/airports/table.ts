export interface Airport {
  iata: string;
  name: string;
  city: string;
  /** ISO 3166 code. */
  country: string;
  zone: string;
  latitude: number;
  longitude: number;
}

/** Zones that the user gave for airports which the table lacks. */
export type TaughtZones = Record<string, string>;

const EARTH_RADIUS_KM = 6371;
const SAME_CITY_KM = 150;
const SAME_FIELD_KM = 3;

let rows: Record<string, string> | undefined;
const table = (): Record<string, string> => (rows ??= require('../../assets/airports.json'));

export const airportCodes = (): string[] => Object.keys(table());

export function findAirport(iata: string | null | undefined): Airport | undefined {
  const row = iata?.length === 3 && table()[iata];
  if (!row) return undefined;
  const [name = '', city = '', country = '', zone = '', latitude, longitude] = row.split('|');
  return { iata, name, city, country, zone, latitude: Number(latitude), longitude: Number(longitude) };
}

export const cityOf = (iata: string): string => findAirport(iata)?.city ?? iata;

/** Undefined for an unknown airport: callers ask the user and never assume a zone. */
export const zoneOf = (iata: string, taught: TaughtZones): string | undefined =>
  findAirport(iata)?.zone ?? taught[iata];

export function distanceKm(fromIata: string | null, toIata: string | null): number | undefined {
  const [from, to] = [findAirport(fromIata), findAirport(toIata)];
  if (!from || !to) return undefined;
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const chord =
    haversine(to.latitude - from.latitude) +
    Math.cos(radians(from.latitude)) * Math.cos(radians(to.latitude)) * haversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chord));
}

/** True for Heathrow and Gatwick, false for the two Portlands. */
export function serveOneCity(first: string, second: string): boolean {
  if (first === second) return true;
  const apart = distanceKm(first, second) ?? Infinity;
  return apart < (cityOf(first) === cityOf(second) ? SAME_CITY_KM : SAME_FIELD_KM);
}
