import { cityOf, serveOneCity } from '@/lib/airports';
import { upsertRows, type Reader, type Transaction } from '../db';

/** A city that the user has added, written about or budgeted for. Its airports share the one row. */
export interface Destination {
  id: string;
  iata: string;
  city: string;
  notes: string;
  /** Added by hand, and so listed even with no layover or notes. */
  added: 0 | 1;
}

export async function destinationAt(db: Reader, iata: string): Promise<Destination | undefined> {
  const namesakes = await db.query<Destination>('SELECT * FROM destinations WHERE iata = ? OR city = ?', [
    iata,
    cityOf(iata),
  ]);
  return namesakes.find((row) => row.iata === iata) ?? namesakes.find((row) => serveOneCity(row.iata, iata));
}

/** Creates the city's row if need be, and gives its id. */
export async function writeDestination(
  tx: Transaction,
  iata: string,
  changes?: Partial<Pick<Destination, 'notes' | 'added'>>,
): Promise<string> {
  const row = (await destinationAt(tx, iata)) ?? { id: tx.newId(), iata, city: cityOf(iata), notes: '', added: 0 };
  await upsertRows(tx, 'destinations', [{ ...row, ...changes }]);
  return row.id;
}
