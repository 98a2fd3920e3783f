export { CrewSettingsScreen as default } from '@/features/setup';
