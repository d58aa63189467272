export * from './homeTarget';
export * from './pressure';
export * from './readings';
export * from './series';
export * from './warnings';
