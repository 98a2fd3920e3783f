import { createHash, randomUUID } from 'node:crypto';
import { freshDatabase } from './database';

export function memoryStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export const memorySecurity = () => ({
  secrets: memoryStore(),
  newSalt: randomUUID,
  digest: async (text) => createHash('sha256').update(text).digest('hex'),
  recognise: async () => true,
});

/** The services that hold the user's data. Shared files collect in `shared`. */
export async function newPhone() {
  const shared = [];
  const files = { share: async (file) => void shared.push(file) };
  return { database: await freshDatabase(), storage: memoryStore(), files, shared };
}

/** The version, the schema and every row, read without the backup's own code. */
export async function dump(database) {
  const schema = await database.query('SELECT name, sql FROM sqlite_schema ORDER BY name');
  const names = await database.query(
    "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name",
  );
  const tables = {};
  for (const { name } of names) tables[name] = await database.query(`SELECT * FROM ${name}`);
  return { version: await database.query('PRAGMA user_version'), schema, tables };
}
