export { ScheduleFields } from './ScheduleFields';
export * from './scheduleValues';
