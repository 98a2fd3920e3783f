export { GuideScreen as default } from '@/features/layovers';
