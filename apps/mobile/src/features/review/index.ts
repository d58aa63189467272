export { QueueNotice } from './queue/QueueNotice';
