import type { Services } from '@/services';
import { loadCache, recordAnswer } from './entitlementStore';
import { checkPurchase } from './purchases';

/** Reads only what is on the phone, so start-up never waits for a network. */
export const loadEntitlement = ({ storage }: Services): Promise<void> => loadCache(storage);

/** A source that cannot answer keeps its cached answer. */
export async function checkEntitlement(services: Services): Promise<void> {
  await Promise.allSettled([checkPurchase(services)]);
}

/** Signs out and drops the cached entitlement, with no need of a connection. A subscription stays with its store. */
export async function forgetEntitlement({ storage }: Services): Promise<void> {
  await recordAnswer(storage, { source: 'referral', expiresAt: null });
  await recordAnswer(storage, { source: 'purchase', expiresAt: null });
}
