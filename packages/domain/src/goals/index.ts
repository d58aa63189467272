export * from './closing';
export * from './lifecycle';
export * from './progress';
export * from './starters';
