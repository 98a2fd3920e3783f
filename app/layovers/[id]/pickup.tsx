export { PickupScreen as default } from '@/features/layovers';
