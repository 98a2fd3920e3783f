export { AppShell } from './AppShell';
export { CrashScreen, UnknownLinkScreen } from './FaultScreens';
export { MainTabs } from './MainTabs';
