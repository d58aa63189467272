export { IncomingFilesScreen as default } from '@/features/incoming/IncomingFilesScreen';
