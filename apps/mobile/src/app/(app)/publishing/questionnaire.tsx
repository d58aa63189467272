export { QuestionnaireEditorScreen as default } from '@/features/publishing/QuestionnaireEditorScreen';
