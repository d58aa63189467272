export { QueueScreen as default } from '@/features/review/QueueScreen';
