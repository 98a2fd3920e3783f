import { join } from 'node:path';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

/** Under the app's 10 seconds, so that a stuck database is answered for. */
const PATIENCE_MS = 8000;
const ACCOUNTS_LOCK = 1;

export type Queryable = Pick<Pool, 'query'>;

export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  const { runner } = await import('node-pg-migrate');
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: PATIENCE_MS },
    dir: join(__dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    // Several processes may start at once.
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
}

export function openPool(connectionString: string, log: Logger): Pool {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: PATIENCE_MS,
    idle_in_transaction_session_timeout: PATIENCE_MS,
  });
  // A lost connection is replaced at the next query, but with no listener its error would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (fault) => log.warn({ fault }, 'Lost a database connection')));
  return pool;
}

/**
 * Accounts vanish only in a transaction that runs `alone`, which waits for all the others. So the rest, which run
 * `together`, can rely on an account that they have looked up.
 */
export async function transaction<Result>(
  pool: Pool,
  company: 'together' | 'alone',
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const lock = company === 'alone' ? 'pg_advisory_xact_lock' : 'pg_advisory_xact_lock_shared';
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query(`BEGIN ISOLATION LEVEL READ COMMITTED; SELECT ${lock}(${ACCOUNTS_LOCK})`);
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

export async function sweepExpired(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM login_codes WHERE expires_at < now()');
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
