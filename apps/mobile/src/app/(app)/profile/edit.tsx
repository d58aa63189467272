export { DetailsEditorScreen as default } from '@/features/profile/DetailsEditorScreen';
