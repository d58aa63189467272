export { DocumentScreen as default } from '@/features/records/DocumentScreen';
