export { BidPlanScreen as default } from '@/features/bids';
