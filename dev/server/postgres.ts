import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** The PostgreSQL in which development and tests make their databases. */
export const POSTGRES_URL =
  process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

export async function queryOnce(connectionString: string, sql: string, values?: unknown[]) {
  const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Resolves to the database's address. */
export async function ensureDatabase(name: string): Promise<string> {
  const found = await queryOnce(POSTGRES_URL, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (found.length === 0) await queryOnce(POSTGRES_URL, `CREATE DATABASE ${escapeIdentifier(name)}`);
  return Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
}
