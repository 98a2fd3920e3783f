export * from './destinations';
export * from './store';
