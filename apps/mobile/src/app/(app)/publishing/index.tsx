export { PublishingScreen as default } from '@/features/publishing/PublishingScreen';
