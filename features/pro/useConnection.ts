import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { SECOND } from '@/lib/time';
import { isOutage } from '@/services/api';
import { checkFreeDays, useAccount } from './account';

const PROBE_GAP = 5 * SECOND;

/**
 * Whether the server answers, asked every few seconds while the screen is in view. For a signed-in user the question
 * is their free days, so those of a colleague's redemption, or of a reply that was lost, appear by themselves.
 */
export function useConnection() {
  const services = useServices();
  const [connected, setConnected] = useState(true);
  useFocusEffect(
    useCallback(() => {
      let inView = true;
      async function probe() {
        if (!inView) return;
        if (AppState.currentState !== 'background') {
          const answer = useAccount.getState().account ? checkFreeDays(services) : services.api.ping();
          setConnected(!isOutage(await answer.catch((error: unknown) => error)));
        }
        setTimeout(probe, PROBE_GAP);
      }
      void probe();
      return () => {
        inView = false;
      };
    }, [services]),
  );

  /** For a request's `catch`. Any failure but an outage is thrown on. */
  const noteOutage = useCallback((error: unknown) => {
    if (!isOutage(error)) throw error;
    setConnected(false);
  }, []);
  return { connected, noteOutage };
}
