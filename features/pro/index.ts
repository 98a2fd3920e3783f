export { useIsPro } from './entitlementStore';
export { PaywallScreen, ProLock, ProOnly } from './gate';
export { InviteScreen } from './InviteScreen';
export { ProSection } from './ProSection';
export { RedeemScreen } from './RedeemScreen';
export { SignInFlow } from './SignInFlow';
export { forgetEntitlement, loadEntitlement } from './sync';
export { useEntitlementSync } from './useEntitlementSync';
