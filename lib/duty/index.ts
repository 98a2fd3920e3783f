export * from './display';
export * from './duty';
export * from './periods';
