export * from './alert';
export * from './alertChanges';
export * from './wantedAlerts';
export { testAlert } from './wording';
