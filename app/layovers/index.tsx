export { LayoversScreen as default } from '@/features/layovers';
