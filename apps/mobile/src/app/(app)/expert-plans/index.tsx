export { ExpertPlansScreen as default } from '@/features/expertPlans/ExpertPlansScreen';
