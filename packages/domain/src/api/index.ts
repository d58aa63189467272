export * from './account';
export * from './files';
export * from './sync';
