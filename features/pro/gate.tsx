import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Column, goBack, Icon } from '@/components/ui';
import { isPro, useIsPro } from './entitlementStore';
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

let onPaywallClosed: (() => void) | undefined;

/** The Paywall as a screen of its own, which closes once Pro is active. */
export function PaywallScreen() {
  const [unlocked, focused] = [useIsPro(), useIsFocused()];
  useEffect(() => {
    if (unlocked && focused) goBack();
  }, [unlocked, focused]);
  useEffect(() => () => onPaywallClosed?.(), []);
  return <Paywall />;
}

async function runWithPro(action: () => unknown): Promise<void> {
  if (!isPro())
    await new Promise<void>((resolve) => {
      onPaywallClosed = resolve;
      router.push('/paywall');
    });
  if (isPro()) await action();
}

/** Gives a function that runs an action now, or after the Paywall succeeds. Leaving the Paywall drops the action. */
export const useProAction = () => runWithPro;
