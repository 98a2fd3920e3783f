export * from './suggest';
export * from './table';
