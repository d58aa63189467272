export { BatchScreen as default } from '@/features/labs/batch/BatchScreen';
