export { AppShell as default, CrashScreen as ErrorBoundary } from '@/features/shell';

/** A link into the app still has Home behind it. */
export const unstable_settings = { anchor: '(tabs)' };
