import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '@/test/support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (await server.query('TRUNCATE rate_limits')));
afterAll(() => server.stop());

const users = (count) => Promise.all(Array.from({ length: count }, server.client.anonymous));
const successes = (replies) => replies.filter(({ status }) => status === 200).length;

test('a redemption gives both accounts seven days, as the API words it', async () => {
  const [inviter, invitee] = await users(2);
  const entitlement = (user) => user.send('GET', '/entitlement');
  expect(await entitlement(invitee)).toEqual({
    status: 200,
    proActive: false,
    source: 'none',
    expiresAt: null,
    freeDaysLeft: 0,
  });

  const { expiresAt, ...rest } = await invitee.redeem(await inviter.code());
  expect(rest).toEqual({ status: 200, days: 7 });
  for (const user of [inviter, invitee])
    expect(await entitlement(user)).toEqual({
      status: 200,
      proActive: true,
      source: 'referral',
      expiresAt,
      freeDaysLeft: 7,
    });
});

test('an account has one code, with no look-alikes, read in any case and spacing', async () => {
  const [inviter, invitee] = await users(2);
  const [code, ...others] = new Set(await Promise.all(Array.from({ length: 10 }, inviter.code)));
  expect(others).toEqual([]);
  expect(code).toMatch(/^[^0O1IL2Z5S8BUV]{8}$/);
  expect((await invitee.redeem(` ${code.toLowerCase().replace(/..../, '$&\u00a0')}\n`)).days).toBe(7);
});

test('a refusal adds no days and does not use up the redemption', async () => {
  const [user, first, second] = await users(3);
  expect(await user.redeem(await user.code())).toEqual({ status: 409, error: 'own_code' });
  for (const unknown of ['ZZZZZZZZ', 'nope', '', "' OR 1=1", '\0'.repeat(8)])
    expect(await user.redeem(unknown)).toEqual({ status: 404, error: 'not_found' });
  expect(await user.days()).toBe(0);
  await user.redeem(await first.code());
  expect(await user.redeem(await second.code())).toEqual({ status: 409, error: 'already_redeemed' });
  expect([await user.days(), await second.days()]).toEqual([7, 0]);
});

test.each([
  { hoursAgo: 60, before: 5, after: 12 },
  { hoursAgo: 500, before: 0, after: 7 },
])('a grant made $hoursAgo hours after the last leaves $after days', async ({ hoursAgo, before, after }) => {
  const [inviter, first, second] = await users(3);
  await first.redeem(await inviter.code());
  await server.query('UPDATE grants SET expires_at = expires_at - make_interval(hours => $1)', [hoursAgo]);
  expect(await inviter.days()).toBe(before);
  await second.redeem(await inviter.code());
  expect(await inviter.days()).toBe(after);
});

test('an installation redeems once, and never a code that it made, whoever is signed in', async () => {
  const [maker, latecomer, ...rest] = (await users(8)).map((user) => user.with({ 'Installation-Id': 'one phone' }));
  expect((await latecomer.redeem(await maker.code())).error).toBe('own_code');
  const replies = await Promise.all(rest.map(async (user) => user.redeem(await user.strangersCode())));
  expect(successes(replies)).toBe(1);
  for (const user of rest) await user.send('DELETE', '/account');
  expect((await latecomer.redeem(await latecomer.strangersCode())).error).toBe('already_redeemed');
});

test('a redemption that fails at its last step leaves nothing behind', async () => {
  const [inviter, invitee] = await users(2);
  const code = await inviter.code();
  await server.query("ALTER TABLE grants ADD CONSTRAINT fault CHECK (reason = 'inviter') NOT VALID");
  expect(await invitee.redeem(code)).toEqual({ status: 503, error: 'unavailable' });
  await server.query('ALTER TABLE grants DROP CONSTRAINT fault');
  expect(await inviter.days()).toBe(0);
  expect((await invitee.redeem(code)).days).toBe(7);
});

test('a code whose owner is being deleted is either redeemed in full or not found', async () => {
  const [inviter, ...invitees] = await users(13);
  const code = await inviter.code();
  const redeeming = invitees.map((user) => user.redeem(code));
  await Promise.race(redeeming);
  expect((await inviter.send('DELETE', '/account')).status).toBe(200);
  for (const [index, { status }] of (await Promise.all(redeeming)).entries())
    expect(`${status} ${await invitees[index].days()}`).toMatch(/^(200 7|404 0)$/);
  expect((await inviter.send('GET', '/entitlement')).status).toBe(401);
});
