export * from './homeTarget';
export * from './limits';
export * from './pressure';
export * from './readings';
export * from './series';
export * from './warnings';
