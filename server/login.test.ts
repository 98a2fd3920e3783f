import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '@/test/support/server';

const email = 'crew@example.com';
let server;
let guest;
beforeAll(async () => {
  server = await startTestServer();
  guest = server.client;
});
beforeEach(async () => void (await server.query('TRUNCATE accounts, login_codes, rate_limits CASCADE')));
afterAll(() => server.stop());

async function mailedCode(address = email) {
  expect(await guest.login({ email: address })).toEqual({ status: 200, ok: true });
  return server.mailedCode(address);
}
const logIn = async (caller, address = email) =>
  guest.as(await caller.login({ email: address, code: await mailedCode(address) }));
const otherThan = (code) => code.replace(/./, (digit) => (Number(digit) + 1) % 10);
const invite = async (code) => (await guest.anonymous()).redeem(code);
const everythingStored = async () =>
  (await server.query("SELECT schema_to_xml('public', true, true, '') AS rows"))[0].rows;

test('a code works once, even when sent several times at once', async () => {
  const code = await mailedCode();
  const replies = await Promise.all([1, 2, 3, 4].map(() => guest.login({ email, code })));
  expect(replies.map(({ error = 'token' }) => error).sort()).toEqual([
    'expired_code',
    'expired_code',
    'expired_code',
    'token',
  ]);
});

test.each([
  [4, 200],
  [5, 400],
  [20, 400],
])('after %i wrong guesses at once, the right code gets %i', async (guesses, status) => {
  const code = await mailedCode();
  const replies = await Promise.all(
    Array.from({ length: guesses }, () => guest.login({ email, code: otherThan(code) })),
  );
  expect(replies.filter(({ error }) => error === 'wrong_code')).toHaveLength(Math.min(guesses, 5));
  expect((await guest.login({ email, code })).status).toBe(status);
});

test('a code expires, and opens no other address', async () => {
  const code = await mailedCode();
  expect((await guest.login({ email: 'other@example.com', code })).error).toBe('expired_code');
  await server.query("UPDATE login_codes SET expires_at = expires_at - interval '10 minutes'");
  expect((await guest.login({ email, code })).error).toBe('expired_code');
});

test('an anonymous account keeps its days, code and redemption on a new phone', async () => {
  const anonymous = await guest.anonymous();
  const ownCode = await anonymous.code();
  await anonymous.redeem(await guest.strangersCode());
  await logIn(anonymous);

  const newPhone = guest.as(await guest.login({ email: ' Crew@Example.COM ', code: await mailedCode() }));
  expect([await newPhone.days(), await newPhone.code()]).toEqual([7, ownCode]);
  expect((await newPhone.redeem(await guest.strangersCode())).error).toBe('already_redeemed');
});

test.each([
  { hoursAgo: 72, merged: 11 },
  { hoursAgo: 500, merged: 7 },
])('merging with an account whose week began $hoursAgo hours ago leaves $merged days', async ({ hoursAgo, merged }) => {
  const oldCode = await (await logIn(guest)).code();
  await invite(oldCode);
  await server.query('UPDATE grants SET expires_at = expires_at - make_interval(hours => $1)', [hoursAgo]);
  const anonymous = await guest.anonymous();
  const newCode = await anonymous.code();
  await anonymous.redeem(await guest.strangersCode());

  const user = await logIn(anonymous);
  expect([await user.days(), await anonymous.days(), await user.code()]).toEqual([merged, merged, oldCode]);
  expect((await user.redeem(await guest.strangersCode())).error).toBe('already_redeemed');
  await Promise.all([oldCode, newCode].map(invite));
  expect(await user.days()).toBe(merged + 14);
});

test('no redemption is lost to a merge that runs beside it', async () => {
  await logIn(guest);
  const anonymous = await guest.anonymous();
  const code = await anonymous.code();
  const [user] = await Promise.all([logIn(anonymous), ...Array(15).fill(code).map(invite)]);
  expect(await user.days()).toBe(105);
});

test('two addresses never merge', async () => {
  const first = await logIn(guest);
  await invite(await first.code());
  const second = await logIn(first, 'other@example.com');
  expect([await first.days(), await second.days()]).toEqual([7, 0]);
});

test('signing out ends one token, and deleting erases the account', async () => {
  const [phone, tablet] = [await logIn(guest), await logIn(guest)];
  const [{ uid }] = await server.query('SELECT uid FROM accounts');
  const code = await phone.code();
  await invite(code);
  await phone.redeem(await guest.strangersCode());
  await phone.send('POST', '/auth/logout');
  expect([await phone.days(), await tablet.days()]).toEqual([undefined, 14]);

  expect(await everythingStored()).toContain(uid);
  await tablet.send('DELETE', '/account');
  expect(await everythingStored()).not.toMatch(new RegExp(`${uid}|${code}`));
  expect(await (await logIn(guest)).days()).toBe(0);
});

test('the database holds no address, sign-in code or token', async () => {
  const { token } = await guest.login({ email, code: await mailedCode() });
  const secrets = [email, '127.0.0.1', token, await mailedCode()];
  const stored = await everythingStored();
  for (const secret of secrets) {
    expect(stored).not.toContain(`${secret}<`);
    expect(stored).not.toContain(btoa(secret));
  }
});
