export { BriefingScreen as default } from '@/features/readiness';
