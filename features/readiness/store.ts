import type { DutyPeriod } from '@/lib/duty';
import { restReach, restsOf } from '@/lib/limits';
import type { Settings } from '@/lib/settings';
import { addDays, inSpan, type DateKey, type DateSpan, type Instant } from '@/lib/time';
import { IN_LIST, upsertRows, type Database, type Reader } from '@/services/db';
import { periodsAfter, periodsAround } from '@/services/duties';
import { checklistOf, type Checklist, type ChecklistItem, type OwnItem, type Tick } from './checklist';
import type { CrewDocument } from './documents';
import { lastDayOf, LONGEST_TRIP_DAYS, tripFinder } from './trips';

const UPCOMING_SHOWN = 3;

export const loadDocuments = (db: Reader) => db.query<CrewDocument>('SELECT * FROM crewDocuments ORDER BY expiresOn');

export async function loadOwnItems(db: Reader): Promise<OwnItem[]> {
  const rows = await db.query<OwnItem>('SELECT * FROM checklistItems ORDER BY rowid');
  return rows.map((row) => ({ ...row, required: Boolean(row.required) }));
}

/** The checklist of each period dated in the span, but for days off. */
export async function loadChecklists(db: Reader, span: DateSpan, settings: Settings): Promise<Checklist[]> {
  const periods = await periodsAround(db, { ...restReach(span), to: addDays(span.to, LONGEST_TRIP_DAYS) });
  const listed = periods.filter(({ date }) => inSpan(date, span));
  const dutyIds = listed.flatMap(({ duties }) => duties.map(({ id }) => id));
  const [documents, ownItems, ticks] = await Promise.all([
    loadDocuments(db),
    loadOwnItems(db),
    db.query<Tick>(`SELECT * FROM checklistTicks WHERE dutyId ${IN_LIST}`, [JSON.stringify(dutyIds)]),
  ]);
  const rests = restsOf(periods, settings);
  const tripOf = tripFinder(periods, settings.baseIata);
  return listed.flatMap((period) => {
    const rest = rests.get(period);
    if (!rest) return [];
    return checklistOf(period, { rest, tripEnd: lastDayOf(tripOf(period), settings), documents, ownItems, ticks });
  });
}

export async function loadChecklist(db: Reader, dutyId: string, date: DateKey, settings: Settings) {
  return (await loadChecklists(db, { from: date, to: date }, settings)).find(
    ({ period }) => period.first.id === dutyId,
  );
}

export async function loadUpcoming(db: Reader, now: Instant, settings: Settings): Promise<Checklist[]> {
  const periods = await periodsAfter(db, now, UPCOMING_SHOWN);
  const checklists = await Promise.all(periods.map(({ first, date }) => loadChecklist(db, first.id, date, settings)));
  return checklists.filter((checklist) => checklist !== undefined);
}

export function saveTick(database: Database, { duties }: DutyPeriod, item: ChecklistItem, done: boolean) {
  const ticks = duties.map(({ id }) => ({ dutyId: id, itemId: item.id, done, basis: item.basis ?? '' }));
  return database.transaction((tx) => upsertRows(tx, 'checklistTicks', ticks));
}

export type KeptTable = 'crewDocuments' | 'checklistItems';

export function saveKept(database: Database, table: KeptTable, row: CrewDocument | OwnItem): Promise<void> {
  return database.transaction((tx) => upsertRows(tx, table, [{ ...row, id: row.id || tx.newId() }]));
}

/** Deletes a document or an item with its ticks, and gives a function that puts them back. */
export function removeKept(database: Database, table: KeptTable, id: string) {
  return database.transaction(async (tx) => {
    const rows = await tx.query(`DELETE FROM ${table} WHERE id = ? RETURNING *`, [id]);
    const ticks = await tx.query('DELETE FROM checklistTicks WHERE itemId = ? RETURNING *', [id]);
    return () =>
      database.transaction(async (undo) => {
        await upsertRows(undo, table, rows);
        await upsertRows(undo, 'checklistTicks', ticks);
      });
  });
}
