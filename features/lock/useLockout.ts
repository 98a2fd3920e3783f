import { useCallback, useSyncExternalStore } from 'react';
import { SECOND } from '@/lib/time';
import { waitLeft, waitText } from './pin';
import { useLock } from './store';

/**
 * While entry is blocked, a sentence with the time left. The shared clock will not do: it stops on a screen that a
 * link has pushed out of view, and the lock may be standing in one of that screen's sheets.
 */
export function useLockout(): string | undefined {
  const lockoutUntil = useLock(({ record }) => record?.lockoutUntil ?? null);
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = lockoutUntil === null ? undefined : setInterval(onTick, SECOND / 4);
      return () => clearInterval(timer);
    },
    [lockoutUntil],
  );
  return useSyncExternalStore(subscribe, () => {
    const wait = waitLeft(lockoutUntil, Date.now());
    return wait > 0 ? `Too many wrong PINs.\nTry again in ${waitText(wait)}.` : undefined;
  });
}
