export * from './database';
export * from './migrate';
export * from './rows';
export * from './schema';
