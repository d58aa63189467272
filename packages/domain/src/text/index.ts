export * from './decimal';
export * from './fold';
export * from './memoizeByText';
export * from './words';
