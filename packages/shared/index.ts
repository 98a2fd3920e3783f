export * from './accounts';
export * from './guides';
