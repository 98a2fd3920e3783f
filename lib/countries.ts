import { findAirport } from './airports';
import { groupBy } from './lists';

export const EMERGENCY_SERVICES = ['police', 'ambulance', 'fire'] as const;

export interface Country {
  /** ISO 3166. */
  code: string;
  name: string;
  /** The main one first. Antarctica has none. */
  currencies: string[];
  /** The main official language, and English where that is official too. */
  languages: string[];
  plugs: string[];
  volts: string;
  drives: 'left' | 'right';
  /** A number that is not known for certain is left out. */
  emergency: Partial<Record<(typeof EMERGENCY_SERVICES)[number], string>>;
}

/** Undefined for an airport that the table lacks. */
export function countryAt(iata: string): Country | undefined {
  const code = findAirport(iata)?.country;
  if (!code) return undefined;
  return {
    code,
    ...require('../assets/countries.json').countries[code],
    ...require('../assets/country-facts.json')[code],
  };
}

export const currenciesAt = (iata: string): string[] => countryAt(iata)?.currencies ?? [];

/** Each number once, with the services that answer it. */
export function emergencyLines({ emergency }: Country) {
  return [...groupBy(EMERGENCY_SERVICES, (service) => emergency[service])].flatMap(([number, services]) =>
    number ? { number, services } : [],
  );
}
