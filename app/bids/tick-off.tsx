export { TickOffScreen as default } from '@/features/bids';
