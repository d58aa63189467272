export { readSource } from './formats/readSource';
export { IMPORT_TOO_LARGE, ImportError, MAX_IMPORT_BYTES } from './limits';
export * from './preview';
export type { Skipped, Source } from './source';
export { HOME_CODES } from './values/homeMetric';
export type { ImportedValue } from './values/labValues';
export type { ImportedReading } from './values/measurements';
export type { Answers, Question } from './values/questions';
export { type FileValues, readValues } from './values/readValues';
