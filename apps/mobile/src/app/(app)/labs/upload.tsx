export { UploadScreen as default } from '@/features/labs/upload/UploadScreen';
