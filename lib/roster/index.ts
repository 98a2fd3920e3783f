export { crossCheck } from './crossCheck';
export * from './entry';
export * from './readRoster';
export { REST_GAP } from './instants';
