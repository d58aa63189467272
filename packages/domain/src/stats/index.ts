export * from './buckets';
export * from './planStats';
export * from './readingStats';
