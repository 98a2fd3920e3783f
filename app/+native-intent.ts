export { routeIncomingLink as redirectSystemPath } from '@/stores/incomingFiles';
