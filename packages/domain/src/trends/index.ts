export * from './between';
export * from './change';
export * from './convert';
export * from './lanes';
export * from './sections';
export * from './trend';
export * from './view';
