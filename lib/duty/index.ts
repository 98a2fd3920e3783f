export * from './display';
export * from './duty';
export * from './layovers';
export * from './periods';
