export * from './dates';
export * from './decimal';
export * from './display';
export * from './fold';
export * from './memoizeByText';
export * from './numbers';
export * from './quantity';
export * from './words';
