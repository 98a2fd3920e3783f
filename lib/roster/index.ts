export * from './entry';
export * from './readRoster';
