import type { Database } from './database';
import { MIGRATIONS } from './migrations';

/** Brings the schema up to date in one transaction. Data from a newer version of the app is left untouched. */
export function migrate(database: Database, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  return database.transaction(async (tx) => {
    const [row] = await tx.query<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > migrations.length)
      throw new Error('Your data was saved by a newer version of Crosscheck. Update the app to open it.');
    if (version === migrations.length) return;
    for (const migration of migrations.slice(version)) await tx.script(migration);
    await tx.script(`PRAGMA user_version = ${migrations.length}`);
  });
}
