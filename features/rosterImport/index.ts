export { RosterAnswersScreen } from './RosterAnswersScreen';
export { RosterImportScreen } from './RosterImportScreen';
