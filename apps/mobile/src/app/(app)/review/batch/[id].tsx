export { BatchReviewScreen as default } from '@/features/review/batch/BatchReviewScreen';
