export * from './change';
export * from './convert';
export * from './trend';
