export { VisitScreen as default } from '@/features/layovers';
