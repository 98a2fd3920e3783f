export { ChecklistScreen as default } from '@/features/readiness';
