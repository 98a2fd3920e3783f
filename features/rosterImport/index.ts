export { routeIncomingLink } from './incomingLink';
export { RosterAnswersScreen } from './RosterAnswersScreen';
export { RosterImportScreen } from './RosterImportScreen';
