export { GoalDetailScreen as default } from '@/features/goals/GoalDetailScreen';
