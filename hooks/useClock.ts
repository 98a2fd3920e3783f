import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { zoneOf } from '@/lib/airports';
import { isZone, MINUTE, wallTime, type DateKey, type Instant } from '@/lib/time';
import { useSettings } from '@/stores/settings';
import { useServices } from './useServices';

/** Calls back on each whole step, but only while the screen is in view and the app is in front. */
function useTicks(step: number) {
  const focused = useIsFocused();
  return useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = () => {
        clearTimeout(timer);
        if (!focused || AppState.currentState === 'background') return;
        onTick();
        timer = setTimeout(tick, step - (Date.now() % step));
      };
      tick();
      const subscription = AppState.addEventListener('change', tick);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [focused, step],
  );
}

/** The time, rounded down to the step. */
export function useNow(step = MINUTE): Instant {
  return useSyncExternalStore(useTicks(step), () => Math.floor(Date.now() / step) * step);
}

/** The date where the phone is, or in UTC if times are shown that way. */
export function useToday(): DateKey {
  const { phoneZone } = useServices();
  const { tz, baseIata, airportZones } = useSettings();
  return useSyncExternalStore(useTicks(MINUTE), () => {
    const zone = tz === 'local' && [phoneZone(), zoneOf(baseIata, airportZones)].find((name) => name && isZone(name));
    return wallTime(Date.now(), zone || 'UTC').date;
  });
}
