export { DocumentEditorScreen as default } from '@/features/records/DocumentEditorScreen';
