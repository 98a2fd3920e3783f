import type { Database, Reader, Transaction } from './database';
import { MIGRATIONS } from './migrations';
import { listTables } from './schema';

/** How many migrations the database has run. */
export async function schemaVersionOf(db: Reader): Promise<number> {
  const [row] = await db.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Runs those of the migrations that the database has not. Data from a newer version of the app is left untouched. */
export async function upgradeSchema(tx: Transaction, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const version = await schemaVersionOf(tx);
  if (version > migrations.length)
    throw new Error('Your data was saved by a newer version of Crosscheck. Update the app to open it.');
  if (version === migrations.length) return;
  for (const migration of migrations.slice(version)) await tx.script(migration);
  await tx.script(`PRAGMA user_version = ${migrations.length}`);
}

/** Brings the schema up to date in one transaction. */
export function migrate(database: Database, migrations?: readonly string[]): Promise<void> {
  return database.transaction((tx) => upgradeSchema(tx, migrations));
}

/** Drops everything, and leaves what a new installation with these migrations would have. */
export async function resetSchema(tx: Transaction, migrations?: readonly string[]): Promise<void> {
  const derived = await tx.query<{ kind: string; name: string }>(
    `SELECT type AS kind, name FROM sqlite_schema WHERE type IN ('trigger', 'view')
     UNION ALL SELECT 'table', name FROM pragma_table_list WHERE type = 'virtual'`,
  );
  const tables = (await listTables(tx)).reverse().map(({ name }) => ({ kind: 'table', name }));
  const drops = [...derived, ...tables].map(({ kind, name }) => `DROP ${kind} "${name}";`);
  await tx.script(`${drops.join('')} PRAGMA user_version = 0;`);
  await upgradeSchema(tx, migrations);
}

/** Empties the database, and rewrites its file and log, where deleted rows could still be read. */
export async function eraseDatabase(database: Database): Promise<void> {
  await database.transaction((tx) => resetSchema(tx));
  await database.query('VACUUM');
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)');
}
