import { EventEmitter, once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { clientOf } from '@/test/support/client';
import { createTestDatabase } from '@/test/support/server';
import { spawnServer } from '@/test/support/serverProcess';
import { startSmtp } from '@/test/support/smtp';

let database;
let smtp;
beforeAll(async () => void ([database, smtp] = [await createTestDatabase(), await startSmtp()]));
afterAll(() => Promise.all([database.drop(), smtp.stop()]));

const launch = (settings = {}) => spawnServer({ DATABASE_URL: database.url, SMTP_URL: smtp.url, ...settings });

async function launchForTest(settings = {}) {
  const server = await launch(settings);
  onTestFinished(server.stop);
  return { ...server, client: clientOf(server.url) };
}

describe('two processes started together on an empty database', () => {
  let servers;
  beforeAll(async () => void (servers = await Promise.all([launch(), launch()])), 60_000);
  afterAll(() => Promise.all(servers.map(({ stop }) => stop())));

  const urlFor = (index) => servers[index % 2].url;
  const users = (count) =>
    Promise.all(Array.from({ length: count }, (_, index) => clientOf(urlFor(index)).anonymous()));
  const each = (list, call) => Promise.all(list.map((user) => user[call]()));

  test('twenty redemptions of one code give its owner 140 days', async () => {
    const [owner, ...invitees] = await users(21);
    const code = await owner.code();
    await Promise.all(invitees.map((user) => user.redeem(code)));
    expect(await each([owner, ...invitees], 'days')).toEqual([140, ...Array(20).fill(7)]);
  });

  test('twenty redemptions by one account give one success', async () => {
    const [user, ...owners] = await users(21);
    const replies = await Promise.all(
      (await each(owners, 'code')).map((code, index) => user.at(urlFor(index)).redeem(code)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect((await each([user, ...owners], 'days')).filter(Boolean)).toEqual([7, 7]);
  });

  test('pairs who redeem each other’s codes do not deadlock', async () => {
    const crew = await users(30);
    const codes = await each(crew, 'code');
    await Promise.all(crew.map((user, index) => user.redeem(codes[index ^ 1])));
    expect(await each(crew, 'days')).toEqual(Array(30).fill(14));
  });

  test('they share their rate limits', async () => {
    const replies = await Promise.all((await users(8)).map(({ login }) => login({ email: 'shared@example.com' })));
    expect(replies.filter(({ ok }) => ok)).toHaveLength(5);
  });
});

test('it names every missing or wrong setting, but not its value', async () => {
  const server = await launchForTest({ DATABASE_URL: undefined, PORT: '', HASH_SECRET: 'too-short' });
  expect(await server.stop()).toBe(1);
  expect(server.output()).toContain(
    'DATABASE_URL is missing; PORT is missing; HASH_SECRET must be at least 32 characters',
  );
  expect(server.output()).not.toContain('too-short');
});

test('a code goes by SMTP, and no address, code or token is logged even when mail fails', async () => {
  const picky = await startSmtp(async (message) => {
    if (message.includes('refused@')) throw new Error('No mailbox for refused@example.com');
  });
  onTestFinished(picky.stop);
  const { client, stop, output } = await launchForTest({ SMTP_URL: picky.url });
  await client.login({ email: 'crew@example.com' });
  expect(picky.messages[0]).toMatch(/^From: Crosscheck <codes@example.com>\r\nTo: crew@example.com\r$/m);
  const [, code] = /code is (\d{6})/.exec(picky.messages[0]);
  const { token } = await client.login({ email: 'crew@example.com', code });
  expect(await client.as({ token }).days()).toBe(0);
  expect(await client.login({ email: 'refused@example.com' })).toEqual({ status: 503, error: 'unavailable' });

  await stop();
  expect(output()).toContain('A request failed');
  expect(output()).not.toMatch(new RegExp(`example\\.com|127\\.0\\.0\\.1|\\b${code}\\b|${token}`));
});

test('it finishes a request that is under way before it stops', async () => {
  const events = new EventEmitter();
  const slow = await startSmtp(async () => {
    events.emit('received');
    await once(events, 'release');
  });
  onTestFinished(slow.stop);
  const { client, stop } = await launchForTest({ SMTP_URL: slow.url });
  const reply = client.login({ email: 'slow@example.com' });
  await once(events, 'received');
  const exitCode = stop();
  await expect.poll(() => client.send('GET', '/health').catch(() => 'closed'), { timeout: 5000 }).toBe('closed');
  events.emit('release');
  expect([(await reply).status, await exitCode]).toEqual([200, 0]);
});

test('behind a proxy, each user has a limit that they cannot escape', async () => {
  const { client } = await launchForTest({ PROXY_HOPS: '1' });
  const open = async (chain) =>
    (await client.with({ 'X-Forwarded-For': chain }).send('POST', '/auth/anonymous')).status;
  await open('192.0.2.1');
  await database.query('UPDATE rate_limits SET points = 1000');
  onTestFinished(() => database.query('TRUNCATE rate_limits'));
  expect([await open('192.0.2.1'), await open('192.0.2.9, 192.0.2.1'), await open('192.0.2.2')]).toEqual([
    429, 429, 200,
  ]);
});

test('it outlives a database that goes away in the middle of a redemption', async () => {
  const address = new URL(database.url);
  const upstream = { host: address.hostname, port: Number(address.port || 5432) };
  const sockets = [];
  let state = 'failing soon';
  const relay = createServer((socket) => {
    if (state === 'down') return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect(upstream), socket, () => {});
    socket.on('data', (chunk) => {
      if (state !== 'failing soon' || !chunk.includes('INSERT INTO grants')) return;
      state = 'down';
      for (const open of sockets) open.destroy();
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  address.host = `127.0.0.1:${relay.address().port}`;

  const { client } = await launchForTest({ DATABASE_URL: address.href });
  const [inviter, invitee] = await Promise.all([client.anonymous(), client.anonymous()]);
  const code = await inviter.code();
  expect([(await invitee.redeem(code)).status, (await client.send('GET', '/health')).status]).toEqual([503, 503]);
  state = 'back';
  expect(await client.send('GET', '/health')).toEqual({ status: 200, ok: true });
  expect([(await invitee.redeem(code)).days, await inviter.days()]).toEqual([7, 7]);
});
