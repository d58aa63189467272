export { QuestionnaireScreen as default } from '@/features/questionnaire/QuestionnaireScreen';
