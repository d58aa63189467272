export { ExpertPlanScreen as default } from '@/features/expertPlans/ExpertPlanScreen';
