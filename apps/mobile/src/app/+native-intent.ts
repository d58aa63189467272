export { redirectSystemPath } from '@/features/incoming/systemLinks';
