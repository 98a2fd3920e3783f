export { RosterAnswersScreen as default } from '@/features/rosterImport';
