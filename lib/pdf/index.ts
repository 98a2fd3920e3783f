export * from './extract';
export * from './geometry';
