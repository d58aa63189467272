export * from './alert';
export * from './alertChanges';
export { asLastRung } from './dailyRepeats';
export * from './wantedAlerts';
export { testAlert } from './wording';
