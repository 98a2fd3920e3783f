export * from './removal';
export * from './store';
