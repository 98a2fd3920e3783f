import { create } from 'zustand';
import { createQueue } from '@/lib/queue';
import type { Instant } from '@/lib/time';
import type { KeyValueStore } from '@/services/storage';
import { advance, cacheSchema, EMPTY_CACHE, entitlementOf, type Answer, type ProSource } from './entitlement';

const STORAGE_KEY = 'entitlement';
const enqueue = createQueue();

let sequence = 0;
const newestAnswer = { purchase: 0, referral: 0 };

export const useEntitlementCache = create(() => EMPTY_CACHE);

export const useEntitlement = () => entitlementOf(useEntitlementCache());

export const useIsPro = (): boolean => useEntitlementCache((cache) => entitlementOf(cache).proActive);

export const isPro = (): boolean => entitlementOf(useEntitlementCache.getState()).proActive;

/** Screens see the change at once: a full disk must not withhold what was just paid for. */
function apply(storage: KeyValueStore, answer?: Answer): Promise<void> {
  const cache = advance(useEntitlementCache.getState(), Date.now(), answer);
  useEntitlementCache.setState(cache);
  const save = () =>
    (cache.purchase ?? cache.referral)
      ? storage.setItem(STORAGE_KEY, JSON.stringify(cache))
      : storage.removeItem(STORAGE_KEY);
  // Each reading of the clock writes the cache again, and the next check can rebuild it.
  return enqueue(save).catch(() => undefined);
}

export const readClock = (storage: KeyValueStore): Promise<void> => apply(storage);

/** An unreadable cache is dropped, since the next check rebuilds it. */
export async function loadCache(storage: KeyValueStore): Promise<void> {
  const stored = storage.getItem(STORAGE_KEY).then((text) => cacheSchema.parse(JSON.parse(text ?? 'null')));
  useEntitlementCache.setState(advance(await stored.catch(() => EMPTY_CACHE), Date.now()));
}

export function recordAnswer(storage: KeyValueStore, answer: Answer, askedAt = ++sequence): Promise<void> {
  // A slow check must not undo a purchase, a redemption or a sign-out that came after it.
  if (askedAt < newestAnswer[answer.source]) return Promise.resolve();
  newestAnswer[answer.source] = askedAt;
  return apply(storage, answer);
}

/** Asks a source for its expiry. A failure changes nothing, and reaches the caller. */
export async function checkSource(storage: KeyValueStore, source: ProSource, ask: () => Promise<Instant | null>) {
  const askedAt = ++sequence;
  await recordAnswer(storage, { source, expiresAt: await ask() }, askedAt);
}
