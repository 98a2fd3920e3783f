import { useEffect } from 'react';
import { useForeground } from '@/hooks/useForeground';
import { useServices } from '@/hooks/useServices';
import { MINUTE } from '@/lib/time';
import { advance, entitlementOf } from './entitlement';
import { isPro, readClock, useEntitlementCache } from './entitlementStore';
import { checkEntitlement } from './sync';

const isLapsing = () => isPro() && !entitlementOf(advance(useEntitlementCache.getState(), Date.now())).proActive;

/** Checks Pro at each launch and return to the app, and ends it on time while the app stays open. */
export function useEntitlementSync(): void {
  const services = useServices();
  useForeground(() => void checkEntitlement(services).then(() => readClock(services.storage)));
  useEffect(() => {
    const timer = setInterval(async () => {
      // It may have been renewed or extended, so ask before closing a screen that is in use.
      if (isLapsing()) await checkEntitlement(services);
      await readClock(services.storage);
    }, MINUTE);
    return () => clearInterval(timer);
  }, [services]);
}
