export { QueueNotice } from './QueueNotice';
