import {
  insertBatches,
  listTables,
  resetSchema,
  upgradeSchema,
  type Reader,
  type SqlRow,
  type TableShape,
  type Transaction,
} from '@/services/db';
import { MIGRATIONS } from '@/services/db/migrations';
import { BackupRefusal, type Backup } from './format';

export type RowCounts = Record<string, number>;

/** The end of the year 9999. */
const LAST_INSTANT = 253_402_300_799_999;

/** SQLite would turn 12 into "12.0" unasked, so the types are checked before it sees them. */
const TYPES: Record<string, { noun: string; fits(value: unknown): boolean }> = {
  TEXT: { noun: 'text', fits: (value) => typeof value === 'string' },
  REAL: { noun: 'a number', fits: Number.isFinite },
  INTEGER: { noun: 'a whole number', fits: Number.isSafeInteger },
  // A time that no calendar can show would stop every screen that lists it.
  INSTANT: { noun: 'a time', fits: (value) => Number.isInteger(value) && Math.abs(Number(value)) <= LAST_INSTANT },
};

/** Found from the schema, so that a new feature's tables are in the backup with no code here. */
async function backedUpTables(db: Reader): Promise<TableShape[]> {
  return (await listTables(db)).filter(({ name }) => name !== 'backupState');
}

export async function readTables(db: Reader): Promise<Record<string, SqlRow[]>> {
  const tables: Record<string, SqlRow[]> = {};
  for (const { name, columns } of await backedUpTables(db)) {
    // Without an index the rows come in the order they were added, which some lists rely on.
    tables[name] = await db.query(`SELECT ${columns.map((column) => `"${column.name}"`)} FROM "${name}" NOT INDEXED`);
  }
  return tables;
}

/** Bundled and downloaded content, and the pieces of a manual, would swamp a count of what the user has made. */
const COUNTED_ROWS: Record<string, string> = {
  manualDocs: "source = 'import'",
  manualPassages: 'false',
  guides: 'false',
};

export async function countRows(db: Reader): Promise<RowCounts> {
  const counts = (await backedUpTables(db)).map(
    ({ name }) => `(SELECT count(*) FROM "${name}" WHERE ${COUNTED_ROWS[name] ?? 'true'}) AS "${name}"`,
  );
  const [row = {}] = await db.query<RowCounts>(`SELECT ${counts}`);
  return row;
}

const damaged = (fault: string) => new BackupRefusal(`This backup is damaged: ${fault}.`);
const badRow = (table: string, index: number, fault: string) => damaged(`row ${index + 1} of “${table}” ${fault}`);

/** The first key that the schema does not have, short enough to show. */
function strayKey(content: object, known: { name: string }[]): string | undefined {
  return Object.keys(content)
    .find((key) => !known.some(({ name }) => name === key))
    ?.slice(0, 40);
}

function shapeFault(row: unknown, { columns }: TableShape): string | undefined {
  if (typeof row !== 'object' || row === null) return 'is not a record';
  for (const { name, type } of columns) {
    const value: unknown = Reflect.get(row, name);
    const expected = TYPES[type === 'INTEGER' && name.endsWith('At') ? 'INSTANT' : type];
    if (value === undefined) return `has no “${name}”`;
    if (value !== null && expected?.fits(value) === false) return `needs ${expected.noun} in “${name}”`;
  }
  return Object.keys(row).length > columns.length ? `has an unknown field, “${strayKey(row, columns)}”` : undefined;
}

/** SQLite's complaint about a row, in plain words. Undefined for any other failure, such as a full disk. */
function ruleFault(error: unknown, { columns }: TableShape): string | undefined {
  const [, rule, detail = ''] = /(UNIQUE|CHECK|NOT NULL) constraint failed: ([^]*)/.exec(String(error)) ?? [];
  if (!rule) return /malformed JSON/.test(String(error)) ? 'has a value that is not valid' : undefined;
  const field = detail.split(/\W+/).find((word) => columns.some(({ name }) => name === word)) ?? 'value';
  return rule === 'UNIQUE' ? `repeats another row’s “${field}”` : `has an invalid “${field}”`;
}

async function insertChecked(tx: Transaction, table: TableShape, rows: SqlRow[], offset = 0, batchSize?: number) {
  for (const { start, batch, sql, params } of insertBatches(table.name, rows, batchSize)) {
    try {
      await tx.query(sql, params);
    } catch (error) {
      const fault = ruleFault(error, table);
      if (!fault) throw error;
      if (batch.length === 1) throw badRow(table.name, offset + start, fault);
      // A broken rule undoes only its own statement, so the batch can go in again singly, to name the row.
      await insertChecked(tx, table, batch, offset + start, 1);
    }
  }
}

/**
 * Replaces every table with the backup's. The rows go into the schema that they were written from, whose constraints
 * check them and whose triggers build the search indexes, and then through the migrations that came later.
 */
export async function loadTables(tx: Transaction, backup: Backup, migrations = MIGRATIONS): Promise<void> {
  await resetSchema(tx, migrations.slice(0, backup.schemaVersion));
  const tables = await backedUpTables(tx);
  const stray = strayKey(backup.tables, tables);
  if (stray !== undefined) throw damaged(`it has an unknown table, “${stray}”`);
  // Migrations may add starter rows, which the backup has either kept or deleted.
  await tx.script(`PRAGMA defer_foreign_keys = ON; ${tables.map(({ name }) => `DELETE FROM "${name}";`).join('')}`);

  for (const table of tables) {
    const rows = backup.tables[table.name];
    if (!rows) throw damaged(`its table “${table.name}” is missing`);
    rows.forEach((row, index) => {
      const fault = shapeFault(row, table);
      if (fault) throw badRow(table.name, index, fault);
    });
    await insertChecked(tx, table, rows as SqlRow[]);
  }

  const [orphan] = await tx.query('SELECT "table", parent FROM pragma_foreign_key_check LIMIT 1');
  if (orphan) throw damaged(`a row of “${orphan.table}” refers to a row of “${orphan.parent}” that isn’t in the file`);
  await upgradeSchema(tx, migrations);
}
