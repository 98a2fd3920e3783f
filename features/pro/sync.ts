import type { Services } from '@/services';
import { checkFreeDays, leaveAccount, readAccount } from './account';
import { loadCache, recordAnswer } from './entitlementStore';
import { checkPurchase } from './purchases';

/** Reads only what is on the phone, and never fails: Pro must not keep anyone from their roster. */
export async function loadEntitlement(services: Services): Promise<void> {
  await Promise.allSettled([loadCache(services.storage), readAccount(services)]);
}

/** A source that cannot answer keeps its cached answer. */
export async function checkEntitlement(services: Services): Promise<void> {
  await Promise.allSettled([checkPurchase(services), checkFreeDays(services)]);
}

/** Signs out and drops the cached entitlement, with no need of a connection. A subscription stays with its store. */
export async function forgetEntitlement(services: Services): Promise<void> {
  await leaveAccount(services);
  await recordAnswer(services.storage, { source: 'purchase', expiresAt: null });
}
