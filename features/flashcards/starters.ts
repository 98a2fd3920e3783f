import { findAirport } from '@/lib/airports';
import type { Reader } from '@/services/db';
import type { Sides } from './rules';

export interface Starter {
  name: string;
  cards: Sides[];
}

/** What a new deck can start from. The roster's set comes last, and is empty until there are flights. */
export async function loadStarters(db: Reader): Promise<Starter[]> {
  const visited = await db.query<{ iata: string | null }>(
    'SELECT depIata AS iata FROM duties UNION SELECT arrIata FROM duties ORDER BY iata',
  );
  const airports = visited.flatMap(({ iata }) => findAirport(iata) ?? []);
  return [
    require('../../assets/decks/airport-codes.json'),
    require('../../assets/decks/phonetic-alphabet.json'),
    require('../../assets/decks/safety-equipment.json'),
    require('../../assets/decks/first-aid.json'),
    {
      name: 'My roster’s airports',
      cards: airports.map(({ iata, city, name }) => ({
        front: iata,
        back: name.includes(city) ? name : `${city}, ${name}`,
      })),
    },
  ];
}
