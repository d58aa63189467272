export * from './lifecycle';
export * from './progress';
