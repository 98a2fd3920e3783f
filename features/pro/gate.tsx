import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Column, goBack, Icon } from '@/components/ui';
import { useEntitlement, useIsPro } from './entitlementStore';
import { Paywall } from './Paywall';

/** Marks something that needs Pro. */
export function ProLock() {
  return useIsPro() ? null : (
    <Column accessible role="img" aria-label="Needs Pro">
      <Icon name="lock" size={18} colour="soft" />
    </Column>
  );
}

/** Shows the Paywall in place of a screen until Pro is active, however the screen was reached. */
export function ProOnly({ children }: { children: ReactNode }) {
  return useIsPro() ? children : <Paywall />;
}

/** The Paywall as a screen of its own. It closes once Pro is gained, so a user on free days can still subscribe. */
export function PaywallScreen() {
  const { proActive, source } = useEntitlement();
  const [hadPro] = useState(proActive);
  const closing = useIsFocused() && (hadPro ? source === 'purchase' : proActive);
  useEffect(() => {
    if (closing) goBack();
  }, [closing]);
  return <Paywall />;
}
