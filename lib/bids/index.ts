export * from './line';
export * from './readBids';
