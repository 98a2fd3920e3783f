export { CheckInScreen as default } from '@/features/wellness';
