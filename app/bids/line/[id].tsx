export { LineDetailScreen as default } from '@/features/bids';
