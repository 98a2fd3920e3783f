import type { SqlConnection, SqlValue } from '@/services/db';

/** In a variable, so that Metro leaves the worker to be served from dev/public. */
const WORKER_URL = '/sqliteWorker.js';

/** expo-sqlite's web build has no full-text search, so the browser runs SQLite's own build in a worker. */
export async function openBrowserSqlite(): Promise<SqlConnection> {
  const worker = new window.Worker(WORKER_URL, { type: 'module' });
  // The database's queue sends one statement at a time.
  const query = (sql: string, params: SqlValue[]) =>
    new Promise<unknown[]>((resolve, reject) => {
      worker.onmessage = ({ data }) => (data.error ? reject(new Error(data.error)) : resolve(data.rows));
      worker.onerror = () => reject(new Error('The database worker could not start.'));
      worker.postMessage({ sql, params });
    });
  return { query, script: async (sql) => void (await query(sql, [])) };
}
