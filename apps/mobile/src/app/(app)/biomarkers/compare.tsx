export { CompareScreen as default } from '@/features/trends/compare/CompareScreen';
