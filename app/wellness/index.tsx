export { WellnessScreen as default } from '@/features/wellness';
