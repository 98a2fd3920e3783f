import {
  dutiesWrittenOn,
  periodsAround,
  removeDuties,
  undoRemoval,
  writeDuties,
  type Removal,
} from '@/services/duties';
import type { Duty } from '@/lib/duty';
import { commonest } from '@/lib/lists';
import type { Roster } from '@/lib/roster';
import { datesIn, monthOf, widenSpan, type DateSpan, type Instant, type MonthKey } from '@/lib/time';
import { IN_LIST, upsertRows, type Database, type Reader } from '@/services/db';
import { planImport, type ImportMode, type ImportPlan } from './plan';

interface ImportUndo {
  addedIds: string[];
  overwritten: Duty[];
  removal: Removal;
}

export const monthOfRoster = ({ span }: Roster): MonthKey =>
  commonest(datesIn(span).map(monthOf)) ?? monthOf(span.from);

export const changeCount = ({ added, changed, removed }: ImportPlan): number =>
  added.length + changed.length + removed.length;

export const isRevision = ({ changed, removed, kept, unchanged }: ImportPlan): boolean =>
  [changed, removed, kept, unchanged].some(({ length }) => length > 0);

/** Every date on which a stored duty could match one of the roster's. */
export function reachOf({ span, duties }: Roster): DateSpan {
  const dates = [span.from, span.to, ...duties.map(({ date }) => date)].sort();
  return widenSpan({ from: dates[0] ?? span.from, to: dates.at(-1) ?? span.to }, 2);
}

/** The stored duties within reach, and the ids of those that hold something which the user wrote. */
export async function loadStored(db: Reader, reach: DateSpan) {
  const duties = (await periodsAround(db, reach)).flatMap((period) => period.duties);
  const writtenOn = await dutiesWrittenOn(
    db,
    duties.map(({ id }) => id),
  );
  return { duties, writtenOn };
}

/** Applies a roster in one transaction. An import that changes nothing stores nothing. */
export function importRoster(
  database: Database,
  roster: Roster,
  mode: ImportMode,
  fileName: string,
  now: Instant,
): Promise<ImportPlan> {
  return database.transaction(async (tx) => {
    const plan = planImport((await loadStored(tx, reachOf(roster))).duties, roster, mode);
    if (changeCount(plan) === 0) return plan;

    const stamp = { source: 'pdf', importBatchId: tx.newId(), edited: false } as const;
    const added = plan.added.map((facts) => ({ ...facts, ...stamp, id: tx.newId(), notes: '' }));
    const undo: ImportUndo = {
      addedIds: added.map(({ id }) => id),
      overwritten: plan.changed.map(({ stored }) => stored),
      removal: await removeDuties(
        tx,
        plan.removed.map(({ id }) => id),
      ),
    };
    await tx.query('UPDATE importBatches SET undo = NULL WHERE undo IS NOT NULL');
    await upsertRows(tx, 'importBatches', [
      {
        id: stamp.importBatchId,
        month: monthOfRoster(roster),
        fileName,
        importedAt: now,
        rowCount: roster.duties.length,
        errorCount: roster.flagged.length,
        undo: JSON.stringify(undo),
      },
    ]);
    await writeDuties(tx, [
      ...added,
      ...plan.changed.map(({ stored, incoming }) => ({ ...stored, ...incoming, ...stamp })),
    ]);
    return plan;
  });
}

/** The last import, while it can still be undone. */
export async function lastImport(db: Reader) {
  const [batch] = await db.query<{ id: string; month: MonthKey; fileName: string; importedAt: Instant; undo: string }>(
    'SELECT * FROM importBatches WHERE undo IS NOT NULL',
  );
  return batch;
}

export function undoLastImport(database: Database): Promise<void> {
  return database.transaction(async (tx) => {
    const batch = await lastImport(tx);
    if (!batch) return;
    const { addedIds, overwritten, removal }: ImportUndo = JSON.parse(batch.undo);
    await removeDuties(tx, addedIds);
    await undoRemoval(tx, removal);
    // Notes written since the import stay, and a duty deleted since stays deleted.
    const current = await tx.query<Pick<Duty, 'id' | 'notes'>>(`SELECT id, notes FROM duties WHERE id ${IN_LIST}`, [
      JSON.stringify(overwritten.map(({ id }) => id)),
    ]);
    await writeDuties(
      tx,
      overwritten.flatMap((duty) =>
        current.filter(({ id }) => id === duty.id).map(({ notes }) => ({ ...duty, notes })),
      ),
    );
    await tx.query('DELETE FROM importBatches WHERE id = ?', [batch.id]);
  });
}
