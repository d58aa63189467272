export { GoalEditorScreen as default } from '@/features/goals/GoalEditorScreen';
