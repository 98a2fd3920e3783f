import { router } from 'expo-router';
import { useEffect } from 'react';

const waiting: (() => void)[] = [];

/** Opens the sign-in screen, and resolves once it has closed, with whatever outcome. */
export function detourToSignIn(): Promise<void> {
  router.push('/sign-in');
  return new Promise((resolve) => waiting.push(resolve));
}

export function useDetourEnd(): void {
  useEffect(() => () => waiting.pop()?.(), []);
}
