import { router } from 'expo-router';
import { useEffect } from 'react';

type Detour = '/paywall' | '/sign-in';

const waiting: Record<Detour, (() => void)[]> = { '/paywall': [], '/sign-in': [] };

/** Opens a screen that stands in the user's way, and resolves once it has closed, with whatever outcome. */
export function takeDetour(path: Detour): Promise<void> {
  router.push(path);
  return new Promise((resolve) => waiting[path].push(resolve));
}

export function useDetourEnd(path: Detour): void {
  useEffect(() => () => waiting[path].pop()?.(), [path]);
}
