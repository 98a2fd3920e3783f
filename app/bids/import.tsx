export { BidImportScreen as default } from '@/features/bids';
