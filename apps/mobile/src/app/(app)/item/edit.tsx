export { ItemEditorScreen as default } from '@/features/planItems/editor/ItemEditorScreen';
