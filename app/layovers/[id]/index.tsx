export { LayoverScreen as default } from '@/features/layovers';
