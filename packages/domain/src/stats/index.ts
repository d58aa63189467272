export * from './buckets';
export * from './planStats';
export * from './readingStats';
export * from './seriesFigures';
export * from './visit';
