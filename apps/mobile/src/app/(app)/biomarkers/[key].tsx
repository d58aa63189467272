export { TrendScreen as default } from '@/features/trends/detail/TrendScreen';
