export { UploadScreen as default } from '@/features/labs/UploadScreen';
