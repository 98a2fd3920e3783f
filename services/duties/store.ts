import { toPeriods, type Duty, type DutyFacts, type DutyPeriod } from '@/lib/duty';
import { MINUTE, type DateKey, type DateSpan, type Instant } from '@/lib/time';
import { upsertRows, type Database, type Reader, type SqlValue, type Transaction } from '../db';

/** Only the facts, without whatever else the object carries. */
export function factsOf(duty: DutyFacts): DutyFacts {
  const { date, type, code, label, flightNo, depIata, arrIata, reportAt, depAt, arrAt, releaseAt, reportEstimated } =
    duty;
  return { date, type, code, label, flightNo, depIata, arrIata, reportAt, depAt, arrAt, releaseAt, reportEstimated };
}

export const sameFacts = (a: DutyFacts, b: DutyFacts): boolean =>
  JSON.stringify(factsOf(a)) === JSON.stringify(factsOf(b));

async function selectDuties(db: Reader, where: string, params: SqlValue[]): Promise<Duty[]> {
  const rows = await db.query<Duty>(`SELECT * FROM duties WHERE ${where}`, params);
  return rows.map((row) => ({ ...row, reportEstimated: Boolean(row.reportEstimated), edited: Boolean(row.edited) }));
}

export function writeDuties(tx: Transaction, duties: readonly Duty[]): Promise<void> {
  const rows = duties.map(({ id, source, importBatchId, edited, notes, ...facts }) => ({
    id,
    source,
    importBatchId,
    edited,
    notes,
    ...factsOf(facts),
  }));
  return upsertRows(tx, 'duties', rows);
}

/** The periods dated in the span, and on either side as far as the nearest timed one, for layovers and rest. */
export async function periodsAround(db: Reader, { from, to }: DateSpan): Promise<DutyPeriod[]> {
  const nearest = (comparison: string, order: string) =>
    `coalesce((SELECT date FROM duties WHERE date ${comparison} ? AND reportAt IS NOT NULL ORDER BY date ${order} LIMIT 1), ?)`;
  return toPeriods(
    await selectDuties(db, `date BETWEEN ${nearest('<', 'DESC')} AND ${nearest('>', 'ASC')}`, [from, from, to, to]),
  );
}

/** Null when the duty no longer exists. */
export async function periodOfDuty(db: Reader, dutyId: string): Promise<DutyPeriod | null> {
  const sameDay = await selectDuties(db, 'date = (SELECT date FROM duties WHERE id = ?)', [dutyId]);
  return toPeriods(sameDay).find(({ duties }) => duties.some(({ id }) => id === dutyId)) ?? null;
}

/** The periods with the next `count` report times. */
export async function periodsAfter(db: Reader, now: Instant, count: number): Promise<DutyPeriod[]> {
  const times = 'SELECT DISTINCT reportAt FROM duties WHERE reportAt > ? ORDER BY reportAt LIMIT ?';
  return toPeriods(await selectDuties(db, `reportAt IN (${times})`, [now, count]));
}

/** The first work after the date that has no set time, such as an all-day reserve. */
export async function untimedWorkAfter(db: Reader, date: DateKey): Promise<DutyPeriod | undefined> {
  // The plus sign keeps SQLite on the index of dates, and off that of every day off there has been.
  return toPeriods(
    await selectDuties(db, "date > ? AND +reportAt IS NULL AND type != 'off' ORDER BY date LIMIT 1", [date]),
  )[0];
}

export async function hasDuties(db: Reader): Promise<boolean> {
  return (await db.query('SELECT 1 FROM duties LIMIT 1')).length > 0;
}

export async function saveNotes(database: Database, dutyId: string, notes: string): Promise<void> {
  await database.transaction((tx) => tx.query('UPDATE duties SET notes = ? WHERE id = ?', [notes, dutyId]));
}

/** Moves the future report times that came from the offset. Printed and typed ones stay. */
export function applyReportOffset(database: Database, reportOffsetMin: number, now: Instant): Promise<void> {
  return database.transaction(async (tx) => {
    const periods = toPeriods(await selectDuties(tx, 'reportAt > ? AND reportEstimated', [now]));
    const moved = periods.flatMap(({ duties, first: { depAt } }) =>
      depAt ? duties.map((duty) => ({ ...duty, reportAt: depAt - reportOffsetMin * MINUTE })) : [],
    );
    await writeDuties(tx, moved);
  });
}
