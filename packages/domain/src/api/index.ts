export * from './account';
export * from './errors';
export * from './files';
export * from './sync';
