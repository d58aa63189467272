export * from './document';
export * from './fields';
export * from './goal';
export * from './health';
export * from './kinds';
export * from './measurement';
export * from './note';
export * from './plan';
