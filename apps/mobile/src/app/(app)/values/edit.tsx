export { ValueEditorScreen as default } from '@/features/ownValues/editor/ValueEditorScreen';
