import { randomUUID } from 'node:crypto';
import { startDevServer } from '@/dev/server';
import { ensureDatabase, POSTGRES_URL, queryOnce } from '@/dev/server/postgres';
import { clientOf } from './client';

export async function createTestDatabase() {
  const name = `crosscheck_test_${randomUUID().replaceAll('-', '')}`;
  const url = await ensureDatabase(name);
  return {
    url,
    query: (sql, values = undefined) => queryOnce(url, sql, values),
    drop: () => queryOnce(POSTGRES_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/**
 * The real server on a free loopback port, with a database of its own. `connect(page)` points the app at it from the
 * page's next load. Call `stop` when done.
 */
export async function startTestServer() {
  const database = await createTestDatabase();
  const mails = [];
  const mailer = { send: async (mail) => void mails.push(mail) };
  const server = await startDevServer({ databaseUrl: database.url, mailer, host: '127.0.0.1' }).catch(async (error) => {
    await database.drop();
    throw error;
  });
  const url = `http://127.0.0.1:${server.port}`;
  return {
    url,
    mails,
    client: clientOf(url),
    query: database.query,
    mailedCode: (address) => /\d{6}/.exec(mails.findLast(({ to }) => to === address).text)[0],
    connect: (page) => page.addInitScript((address) => localStorage.setItem('dev.server', address), url),
    stop: () => server.close().then(database.drop),
  };
}
