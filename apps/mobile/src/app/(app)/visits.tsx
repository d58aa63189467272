export { VisitsScreen as default } from '@/features/planItems/VisitsScreen';
