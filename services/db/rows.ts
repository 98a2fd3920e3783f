import type { SqlValue, Transaction } from './database';

/** Well under SQLite's limit of 32,766 per statement. */
const MOST_PARAMETERS = 8000;

/** Matches any value of a list that is bound as one JSON parameter: `id ${IN_LIST}`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/**
 * Inserts rows in batches. Where a row exists, its `update` columns (by default all) are set in place, because
 * INSERT OR REPLACE would delete its dependents. Table and column names must never come from user input.
 */
export async function upsertRows<Row extends Record<keyof Row, SqlValue | boolean>>(
  tx: Transaction,
  table: string,
  rows: readonly Row[],
  update?: string[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const slots = `(${columns.map(() => '?').join()})`;
  const assignments = (update ?? columns).map((column) => `"${column}" = excluded."${column}"`).join();
  const batchSize = Math.floor(MOST_PARAMETERS / columns.length);
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    const values = batch.flatMap((row) => columns.map((column): SqlValue | boolean => row[column]));
    await tx.query(
      `INSERT INTO "${table}" ("${columns.join('","')}") VALUES ${batch.map(() => slots).join()} ON CONFLICT DO UPDATE SET ${assignments}`,
      values.map((value) => (typeof value === 'boolean' ? Number(value) : value)),
    );
  }
}
