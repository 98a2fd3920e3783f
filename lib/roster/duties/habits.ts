import type { CodeBook } from '../codes';
import type { Entry } from '../entry';
import type { Parts } from './parts';

/** What one row says. */
export type Reading = Omit<Entry, 'date' | 'text' | 'warnings'> & { warning?: string };

/** What the file's plain sectors show, against which doubtful rows are judged. */
export interface Habits {
  codes: CodeBook;
  stations: Set<string>;
  carriers: Set<string>;
}

export const carrierOf = (flightNo: string) => (/^\d+[A-Z]?$/.test(flightNo) ? '' : flightNo.slice(0, 2));

export function habitsOf(rows: Parts[], codes: CodeBook): Habits {
  const habits = { codes, stations: new Set<string>(), carriers: new Set<string>() };
  for (const {
    flightNo,
    places: [from, to],
  } of rows) {
    if (!flightNo || !from || !to || from.text === to.text || codes(from.text).known) continue;
    habits.stations.add(from.text).add(to.text);
    habits.carriers.add(carrierOf(flightNo));
  }
  return habits;
}
