import { guidePackSchema, type GuidePack } from '@crosscheck/shared';
import type { Instant } from '@/lib/time';
import { upsertRows, type Database, type Reader } from '@/services/db';
import { destinationAt, writeDestination, type Destination } from '@/services/layovers';

interface GuideRow {
  iata: string;
  city: string;
  guideSections: string;
  guideFetchedAt: Instant;
  version: number;
}

const bundledPack = (): GuidePack => require('../../assets/guides/pack.json');

/** The written guide, if there is one, with the user's own notes. */
export async function loadGuide(db: Reader, iata: string) {
  const [row] = await db.query<GuideRow>('SELECT * FROM guides WHERE iata = ?', [iata]);
  const [download] = await db.query<Pick<GuideRow, 'guideFetchedAt'>>('SELECT guideFetchedAt FROM guides LIMIT 1');
  const { version, guides } = bundledPack();
  // An update of the app can bring a newer pack than the last download.
  const downloaded =
    row && row.version >= version
      ? guidePackSchema.shape.guides.element.safeParse({
          city: row.city,
          airports: [iata],
          sections: JSON.parse(row.guideSections),
        }).data
      : undefined;
  return {
    iata,
    guide: downloaded ?? guides.find(({ airports }) => airports.includes(iata)),
    fetchedAt: download?.guideFetchedAt,
    destination: await destinationAt(db, iata),
  };
}

export function storeGuides(
  database: Database,
  { version, guides }: GuidePack,
  guideFetchedAt: Instant,
): Promise<void> {
  const rows = guides.flatMap(({ city, airports, sections }) =>
    airports.map((iata): GuideRow => ({
      iata,
      city,
      guideSections: JSON.stringify(sections),
      guideFetchedAt,
      version,
    })),
  );
  return database.transaction(async (tx) => {
    await tx.query('DELETE FROM guides');
    await upsertRows(tx, 'guides', rows);
  });
}

/** Those that the user added or wrote about. */
export const ownDestinations = (db: Reader): Promise<Destination[]> =>
  db.query("SELECT * FROM destinations WHERE added OR notes <> '' ORDER BY city");

export const saveDestination = (
  database: Database,
  iata: string,
  changes: Parameters<typeof writeDestination>[2],
): Promise<string> => database.transaction((tx) => writeDestination(tx, iata, changes));
