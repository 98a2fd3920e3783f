export { routeIncomingLink as redirectSystemPath } from '@/features/rosterImport';
