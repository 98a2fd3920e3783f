export * from './destinations';
export * from './visits';
