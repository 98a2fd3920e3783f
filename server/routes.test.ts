import * as fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import pack from '@/assets/guides/pack.json';
import { startTestServer } from '@/test/support/server';
import { HOURLY_LIMITS, networkOf } from './limits';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => void (await server.query('UPDATE rate_limits SET expire = 0')));

/** How many of a few more tries than the limit get past it. */
async function admitted(limit, send) {
  const replies = [];
  for (let index = 0; index < limit + 3; index++) replies.push(await send(index));
  return replies.filter(({ status }) => status !== 429).length;
}

test('new accounts are bounded for an hour, whatever X-Forwarded-For claims', async () => {
  const open = (index) => server.client.with({ 'X-Forwarded-For': `192.0.2.${index}` }).send('POST', '/auth/anonymous');
  expect(await admitted(HOURLY_LIMITS.accountsByNetwork, open)).toBe(200);
  const refused = await fetch(`${server.url}/auth/anonymous`, { method: 'POST' });
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(3000);
  await server.query('UPDATE rate_limits SET expire = expire - 3600000');
  expect((await open(0)).status).toBe(200);
});

test('mail is bounded for each address and each network', async () => {
  const { login } = server.client;
  expect(await admitted(5, (index) => login({ email: index % 2 ? 'crew@example.com' : 'CREW@example.com' }))).toBe(5);
  expect(server.mails).toHaveLength(5);
  expect(await admitted(HOURLY_LIMITS.mailsByNetwork, (index) => login({ email: `${index}@example.com` }))).toBe(
    120 - 8,
  );
});

test('only wrong codes count, and one guesser does not lock out the room', async () => {
  const [guesser, colleague] = [await server.client.anonymous(), await server.client.anonymous()];
  const code = await guesser.code();
  expect(await admitted(30, () => guesser.redeem(code))).toBe(33);
  expect(await admitted(HOURLY_LIMITS.wrongCodesByNetwork, () => guesser.redeem('ZZZZZZZZ'))).toBe(30);
  expect((await colleague.redeem(code)).days).toBe(7);
  expect(await admitted(270, () => server.client.login({ email: 'x@example.com', code: '000000' }))).toBe(270);
});

test('a network is an IPv4 address or an IPv6 /64', () => {
  expect(networkOf('::ffff:192.0.2.1')).toBe(networkOf('192.0.2.1'));
  expect(networkOf('::ffff:192.0.2.1')).not.toBe(networkOf('::ffff:192.0.2.2'));
  expect(networkOf('2001:db8::1')).toBe(networkOf('2001:DB8:0:0:ffff::2'));
  expect(networkOf('2001:db8::1')).not.toBe(networkOf('2001:db8:0:1::1'));
  expect(networkOf('junk')).toBe(networkOf(undefined));
});

test.each(['GET /entitlement', 'POST /referrals/code', 'POST /referrals/redeem', 'DELETE /account'])(
  '%s needs a real token',
  async (route) => {
    const [method, path] = route.split(' ');
    const body = method === 'POST' ? { code: 'ACDE3467' } : undefined;
    for (const caller of [server.client, server.client.as({ token: 'made-up' })])
      expect(await caller.send(method, path, body)).toEqual({ status: 401, error: 'unauthorized' });
  },
);

test('malformed and oversized requests get a 4xx', async () => {
  const { send } = await server.client.anonymous();
  expect(await send('POST', '/auth/login', { email: 'x'.repeat(100_000) })).toEqual({
    status: 413,
    error: 'too_large',
  });
  expect((await send('POST', '/auth/login', { email: 'a@example.com\r\nBcc: b@example.com' })).status).toBe(400);
  expect(await send('GET', '/invite/%E0')).toEqual({ status: 400, error: 'bad_request' });
  expect(await send('GET', '/nowhere')).toEqual({ status: 404, error: 'unknown_route' });

  const bodies = fc.oneof(fc.string(), fc.json(), fc.record({ email: fc.jsonValue(), code: fc.jsonValue() }));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('/auth/login', '/referrals/redeem'), bodies, async (path, body) => {
      expect([400, 404, 413]).toContain((await send('POST', path, body)).status);
    }),
  );
});

test.each(['gzip', 'identity'])('the bundled guides are served as %s, and only when changed', async (encoding) => {
  const get = (headers = {}) =>
    fetch(`${server.url}/guides`, { cache: 'no-cache', headers: { 'Accept-Encoding': encoding, ...headers } });
  const first = await get();
  expect(first.headers.get('Content-Encoding') ?? 'identity').toBe(encoding);
  expect(await first.json()).toEqual(pack);
  expect((await get({ 'If-None-Match': first.headers.get('ETag') })).status).toBe(304);
  expect((await get({ 'If-None-Match': '"older"' })).status).toBe(200);
});

test('the invite page repeats nothing but a code', async () => {
  const response = await fetch(`${server.url}/invite/%3Cscript%3E`);
  expect(response.status).toBe(404);
  expect(await response.text()).not.toMatch(/script/i);
});
