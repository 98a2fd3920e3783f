import { isSector, type Duty } from '@/lib/duty';
import { addDays, type DateKey } from '@/lib/time';
import { IN_LIST, upsertRows, type Database, type Reader } from '@/services/db';
import { periodsAround } from '@/services/duties';
import { LONGEST_TRIP_DAYS, tripFinder } from './trips';

export type BriefingField = 'position' | 'crew' | 'paxLoad' | 'specials' | 'service';

type BriefingRow = Record<BriefingField, string | number | null> & { dutyId: string };

export type Briefing = Record<BriefingField, { text: string; carriedFrom?: Duty }>;

/** Position and crew come from the trip's earlier sectors until the user writes their own. */
export async function loadBriefing(db: Reader, dutyId: string, date: DateKey, baseIata: string): Promise<Briefing> {
  const periods = await periodsAround(db, { from: addDays(date, -LONGEST_TRIP_DAYS), to: date });
  const sectors = periods
    .filter(({ duties }) => duties.some(({ id }) => id === dutyId))
    .flatMap(tripFinder(periods, baseIata))
    .flatMap(({ duties }) => duties.filter(isSector));
  const rows = await db.query<BriefingRow>(`SELECT * FROM briefings WHERE dutyId ${IN_LIST}`, [
    JSON.stringify(sectors.map(({ id }) => id)),
  ]);
  const written = (id: string, field: BriefingField) => rows.find((row) => row.dutyId === id)?.[field] ?? null;
  const own = (field: BriefingField, id = dutyId) => ({ text: String(written(id, field) ?? '') });
  const soFar = sectors.slice(0, sectors.findIndex(({ id }) => id === dutyId) + 1);
  function carried(field: BriefingField) {
    const source = soFar.findLast(({ id }) => written(id, field) !== null);
    return source && source.id !== dutyId ? { ...own(field, source.id), carriedFrom: source } : own(field);
  }
  return {
    position: carried('position'),
    crew: carried('crew'),
    paxLoad: own('paxLoad'),
    specials: own('specials'),
    service: own('service'),
  };
}

function readPaxLoad(text: string): number | null {
  if (!/^\d{0,3}$/.test(text)) throw new Error('Enter a whole number, up to 999.');
  return text ? Number(text) : null;
}

export async function saveBriefing(database: Database, dutyId: string, field: BriefingField, text: string) {
  const row = { dutyId, [field]: field === 'paxLoad' ? readPaxLoad(text.trim()) : text };
  await database.transaction((tx) => upsertRows(tx, 'briefings', [row]));
}
