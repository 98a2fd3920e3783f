import type { SqlValue, Transaction } from './database';

/** Well under SQLite's limit of 32,766 per statement. */
const MOST_PARAMETERS = 8000;

/** Matches any value of a list that is bound as one JSON parameter: `id ${IN_LIST}`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

type Bindable<Row> = Record<keyof Row, SqlValue | boolean>;

/** The INSERTs that write the rows in batches. Table and column names must never come from user input. */
export function* insertBatches<Row extends Bindable<Row>>(table: string, rows: readonly Row[], mostRows = Infinity) {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const slots = `(${columns.map(() => '?').join()})`;
  const batchSize = Math.min(mostRows, Math.floor(MOST_PARAMETERS / columns.length));
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    const values = batch.flatMap((row) => columns.map((column): SqlValue | boolean => row[column]));
    yield {
      start,
      batch,
      sql: `INSERT INTO "${table}" ("${columns.join('","')}") VALUES ${batch.map(() => slots).join()}`,
      params: values.map((value) => (typeof value === 'boolean' ? Number(value) : value)),
    };
  }
}

/**
 * Inserts rows in batches. Where a row exists, its `update` columns (by default all) are set in place, because
 * INSERT OR REPLACE would delete its dependents.
 */
export async function upsertRows<Row extends Bindable<Row>>(
  tx: Transaction,
  table: string,
  rows: readonly Row[],
  update: string[] = Object.keys(rows[0] ?? {}),
): Promise<void> {
  const assignments = update.map((column) => `"${column}" = excluded."${column}"`).join();
  for (const { sql, params } of insertBatches(table, rows))
    await tx.query(`${sql} ON CONFLICT DO UPDATE SET ${assignments}`, params);
}
