export { TemplateEditorScreen as default } from '@/features/publishing/TemplateEditorScreen';
