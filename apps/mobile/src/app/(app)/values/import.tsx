export { ImportScreen as default } from '@/features/ownValues/import/ImportScreen';
