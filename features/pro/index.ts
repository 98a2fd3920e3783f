export { useIsPro } from './entitlementStore';
export { PaywallScreen, ProLock, ProOnly, useProAction } from './gate';
export { forgetEntitlement, loadEntitlement } from './sync';
export { useEntitlementSync } from './useEntitlementSync';

export const ProSection = () => null;
