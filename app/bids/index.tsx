export { BidLinesScreen as default } from '@/features/bids';
