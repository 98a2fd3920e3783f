import initSqlite from '@sqlite.org/sqlite-wasm';
import { randomUUID } from 'node:crypto';
import { createDatabase, migrate } from '@/services/db';

const loading = initSqlite();

/** Real SQLite, at the phones' version, in memory. */
export async function openSqlite() {
  const sqlite = new (await loading).oo1.DB();
  const query = async (sql, params = []) =>
    sqlite.exec({ sql, bind: params.length > 0 ? params : undefined, rowMode: 'object', returnValue: 'resultRows' });
  return { query, script: async (sql) => void (await query(sql)) };
}

export async function freshDatabase() {
  const database = createDatabase(openSqlite, randomUUID);
  await migrate(database);
  return database;
}
