import type { DutyPeriod } from '@/lib/duty';
import { IN_LIST, upsertRows, type Database, type Reader, type SqlRow, type Transaction } from '../db';

/** Everything that deleting some duties took away, by table, so that it can be put back. */
export type Removal = Record<string, SqlRow[]>;

/** Read from the schema, so that a feature which hangs its own rows on a duty needs no code here. */
function referencesToDuties(db: Reader) {
  return db.query<{ name: string; from: string; on_delete: string }>(
    `SELECT owner.name, link."from", link.on_delete FROM sqlite_schema owner, pragma_foreign_key_list(owner.name) link
     WHERE owner.type = 'table' AND link."table" = 'duties'`,
  );
}

/** Those of the duties that hold notes, or rows such as a briefing, which would be lost with them. */
export async function dutiesWrittenOn(db: Reader, dutyIds: string[]): Promise<Set<string>> {
  // Ticks are kept on every sector of a period, so they last as long as there is a duty to be ready for.
  const attached = (await referencesToDuties(db))
    .filter(({ name, on_delete }) => on_delete === 'CASCADE' && name !== 'checklistTicks')
    .map(({ name, from }) => `OR id IN (SELECT "${from}" FROM "${name}")`);
  const rows = await db.query<{ id: string }>(
    `SELECT id FROM duties WHERE id ${IN_LIST} AND (notes != '' ${attached.join(' ')})`,
    [JSON.stringify(dutyIds)],
  );
  return new Set(rows.map(({ id }) => id));
}

export async function removeDuties(tx: Transaction, dutyIds: string[]): Promise<Removal> {
  const ids = [JSON.stringify(dutyIds)];
  const removal: Removal = {};
  for (const { name, from } of await referencesToDuties(tx))
    removal[name] = await tx.query(`SELECT * FROM "${name}" WHERE "${from}" ${IN_LIST}`, ids);
  return { ...removal, duties: await tx.query(`DELETE FROM duties WHERE id ${IN_LIST} RETURNING *`, ids) };
}

export async function undoRemoval(tx: Transaction, removal: Removal): Promise<void> {
  await upsertRows(tx, 'duties', removal.duties ?? []);
  // A row that outlived its duty is only linked again, since it may have been edited meanwhile.
  for (const { name, from } of await referencesToDuties(tx)) await upsertRows(tx, name, removal[name] ?? [], [from]);
}

/** Gives a function that puts them back. */
export async function deletePeriods(database: Database, periods: DutyPeriod[]): Promise<() => Promise<void>> {
  const dutyIds = periods.flatMap(({ duties }) => duties.map(({ id }) => id));
  const removal = await database.transaction((tx) => removeDuties(tx, dutyIds));
  return () => database.transaction((tx) => undoRemoval(tx, removal));
}
