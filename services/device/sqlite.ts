import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../db';

export async function openDeviceSqlite(): Promise<SqlConnection> {
  // With the default, closing a connection that has used full-text search can crash.
  const database = await openDatabaseAsync('crosscheck.db', { finalizeUnusedStatementsBeforeClosing: false });
  return {
    query: (sql, params) => database.getAllAsync(sql, params),
    script: (sql) => database.execAsync(sql),
  };
}
