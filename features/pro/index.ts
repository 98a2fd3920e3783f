import type { Services } from '@/services';

export const ProSection = () => null;
export const loadEntitlement = async (_services: Services) => {};
export const useEntitlementSync = () => {};
