export type { Bands } from './band';
export { all, any, type Criterion, given, not, twoOf } from './criterion';
export * from './kidneyChange';
export * from './onChange';
export * from './onPerson';
export * from './onResults';
export { note, type Pattern } from './pattern';
export { WARNINGS } from './warnings';
