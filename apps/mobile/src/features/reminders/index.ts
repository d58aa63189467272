export { RemindersBanner } from './RemindersBanner';
