export * from './account';
export * from './errors';
export * from './fileContent';
export * from './fileName';
export * from './files';
export * from './signIn';
export * from './sync';
