import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs now, and each time the app comes back to the front. */
export function useForeground(action: () => void): void {
  const run = useEffectEvent(action);
  useEffect(() => {
    run();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && run());
    return () => subscription.remove();
  }, []);
}
