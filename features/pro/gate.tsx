import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Column, goBack, Icon } from '@/components/ui';
import { takeDetour, useDetourEnd } from './detour';
import { isPro, useEntitlement, useIsPro } from './entitlementStore';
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
  useDetourEnd('/paywall');
  return <Paywall />;
}

async function runWithPro(action: () => unknown): Promise<void> {
  if (!isPro()) await takeDetour('/paywall');
  if (isPro()) await action();
}

/** Gives a function that runs an action now, or after the Paywall succeeds. Leaving the Paywall drops the action. */
export const useProAction = () => runWithPro;
