export { BidImportScreen } from './BidImportScreen';
export { BidLinesScreen } from './BidLinesScreen';
export { BidPlanScreen } from './BidPlanScreen';
export { LineDetailScreen } from './LineDetailScreen';
export { TickOffScreen } from './TickOffScreen';
