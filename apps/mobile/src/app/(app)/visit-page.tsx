export { VisitPageScreen as default } from '@/features/stats/visit/VisitPageScreen';
