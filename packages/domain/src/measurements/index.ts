export * from './readings';
export * from './series';
