import { findAirport } from '@/lib/airports';
import { isSector } from '@/lib/duty';
import { distinct } from '@/lib/lists';
import { DAY, type Instant } from '@/lib/time';
import { upsertRows, type Database, type Reader } from '@/services/db';
import { periodsAfter } from '@/services/duties';
import { languagesOfCountry, languagesTagged, type PhraseLanguage } from './languages';

const RECENT_COUNT = 4;
/** Enough to see past a month of standby or training. */
const PERIODS_AHEAD = 31;

export function rememberLanguage(database: Database, tag: string, openedAt: Instant): Promise<void> {
  return database.transaction((tx) => upsertRows(tx, 'recentLanguages', [{ tag, openedAt }]));
}

export async function recentLanguages(db: Reader): Promise<PhraseLanguage[]> {
  const rows = await db.query<{ tag: string }>('SELECT tag FROM recentLanguages ORDER BY openedAt DESC LIMIT ?', [
    RECENT_COUNT,
  ]);
  return languagesTagged(rows.map(({ tag }) => tag));
}

/** The languages at both ends of the sectors still to be flown in the current or next flying duty. */
export async function flightLanguages(db: Reader, now: Instant) {
  const periods = await periodsAfter(db, now - DAY, PERIODS_AHEAD);
  const period = periods.find(({ first, endAt }) => isSector(first) && (endAt ?? 0) > now);
  if (!period) return null;
  const sectors = period.duties.filter((duty) => duty === period.last || (duty.arrAt ?? Infinity) > now);
  const [origin, stops] = [sectors[0]?.depIata, sectors.map(({ arrIata }) => arrIata)];
  const spoken = [...stops, origin].map((iata) => languagesOfCountry(findAirport(iata)?.country ?? ''));
  return {
    route: [origin, ...stops].join(' → '),
    underWay: (period.reportAt ?? Infinity) <= now,
    // Each country's main language comes before any country's second.
    languages: distinct([...spoken.flatMap((languages) => languages.slice(0, 1)), ...spoken.flat()]),
  };
}
