import { z } from 'zod';
import { DAY, type Instant } from '@/lib/time';

export const OFFLINE_DAYS = 7;

const claimSchema = z.object({ expiresAt: z.number(), lastCheckedAt: z.number() }).nullable();

/** The store's answer and the server's are kept apart, so that neither can cancel the other. */
export const cacheSchema = z.object({
  purchase: claimSchema,
  referral: claimSchema,
  /** What the phone's clock showed at the latest event. */
  seenAt: z.number(),
});

type Claim = z.infer<typeof claimSchema>;
export type EntitlementCache = z.infer<typeof cacheSchema>;
export type ProSource = 'purchase' | 'referral';

export interface Answer {
  source: ProSource;
  expiresAt: Instant | null;
}

export const EMPTY_CACHE: EntitlementCache = { purchase: null, referral: null, seenAt: 0 };

/**
 * The cache at a new reading of the clock, with a fresh answer if there is one. A failed check is no event at all.
 * When the clock has been set back, every date moves back with it, so the time left neither grows nor shrinks.
 */
export function advance(cache: EntitlementCache, now: Instant, answer?: Answer): EntitlementCache {
  const setBack = Math.max(0, cache.seenAt - now);
  const moved = (claim: Claim): Claim =>
    claim && { expiresAt: claim.expiresAt - setBack, lastCheckedAt: claim.lastCheckedAt - setBack };
  const next = { purchase: moved(cache.purchase), referral: moved(cache.referral), seenAt: now };
  if (answer)
    next[answer.source] = answer.expiresAt === null ? null : { expiresAt: answer.expiresAt, lastCheckedAt: now };
  return next;
}

export function entitlementOf({ purchase, referral, seenAt }: EntitlementCache) {
  const unexpired = (claim: Claim) => claim !== null && seenAt < claim.expiresAt;
  const honoured = (claim: Claim) =>
    claim !== null && seenAt < Math.min(claim.expiresAt, claim.lastCheckedAt + OFFLINE_DAYS * DAY);
  const source: ProSource | 'none' = honoured(purchase) ? 'purchase' : honoured(referral) ? 'referral' : 'none';
  return {
    proActive: source !== 'none',
    source,
    freeDaysLeft: referral ? Math.max(0, Math.ceil((referral.expiresAt - seenAt) / DAY)) : 0,
    /** Pro has time left, but has gone unchecked for too long. */
    awaitsCheck: source === 'none' && (unexpired(purchase) || unexpired(referral)),
  };
}
