import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { DAY } from '@/lib/time';
import { createApi } from '@/services/api';
import { memoryStore } from '@/test/support/phone';
import { startTestServer } from '@/test/support/server';
import { continueAnonymously, readAccount, redeemInvite } from './account';
import { entitlementOf } from './entitlement';
import { checkSource, useEntitlementCache } from './entitlementStore';
import { checkEntitlement, forgetEntitlement, loadEntitlement } from './sync';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => vi.useRealTimers());
afterAll(() => server.stop());

const daysLeft = () => entitlementOf(useEntitlementCache.getState()).freeDaysLeft;

async function launchedPhone() {
  const phone = { api: createApi(server.url), storage: memoryStore(), security: { secrets: memoryStore() } };
  await loadEntitlement(phone);
  return phone;
}

async function redeemed(phone) {
  await continueAnonymously(phone);
  await redeemInvite(phone, await server.client.strangersCode());
  return phone;
}

test.each([-400, 0, 400])('a phone whose clock is %i days out gets seven days', async (days) => {
  vi.setSystemTime(Date.now() + days * DAY);
  const phone = await redeemed(await launchedPhone());
  expect(daysLeft()).toBe(7);
  await checkEntitlement(phone);
  expect(daysLeft()).toBe(7);
});

test('a check that began before a redemption cannot undo it', async () => {
  const phone = await launchedPhone();
  await checkSource(phone.storage, 'referral', () => redeemed(phone).then(() => null));
  expect(daysLeft()).toBe(7);
});

test('a keychain that refuses loses neither the days nor the account', async () => {
  const phone = await redeemed(await launchedPhone());
  const before = await readAccount(phone);
  const locked = {
    ...phone,
    security: { secrets: { ...phone.security.secrets, getItem: () => Promise.reject(new Error('locked')) } },
  };
  await loadEntitlement(locked);
  await checkEntitlement(locked);
  await expect(continueAnonymously(locked)).rejects.toThrow('locked');
  expect([daysLeft(), await readAccount(phone)]).toEqual([7, before]);
});

test('a damaged cache is rebuilt by the next check', async () => {
  const phone = await redeemed(await launchedPhone());
  await phone.storage.setItem('entitlement', '{"referral":');
  await loadEntitlement(phone);
  expect(daysLeft()).toBe(0);
  await checkEntitlement(phone);
  expect(daysLeft()).toBe(7);
});

test('a token that the server has lost signs out, and its days last only as they would offline', async () => {
  const phone = await redeemed(await launchedPhone());
  await server.query("UPDATE grants SET expires_at = expires_at + interval '168 hours'");
  await checkEntitlement(phone);
  await server.query('DELETE FROM accounts');
  await checkEntitlement(phone);
  expect([await readAccount(phone), daysLeft()]).toEqual([null, 14]);
  vi.setSystemTime(Date.now() + 8 * DAY);
  await loadEntitlement(phone);
  await checkEntitlement(phone);
  expect(daysLeft()).toBe(0);
});

test('erasing the app’s data works offline, and earns no second redemption', async () => {
  const phone = await redeemed(await launchedPhone());
  await forgetEntitlement({ ...phone, api: createApi(undefined) });
  expect([daysLeft(), phone.storage.items.size, await readAccount(phone)]).toEqual([0, 0, null]);
  await expect(redeemed(phone)).rejects.toThrow('already redeemed');
});
