export * from './decimal';
export * from './fold';
export * from './words';
