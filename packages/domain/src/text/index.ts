export * from './decimal';
export * from './fold';
