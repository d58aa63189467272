export { UnitsScreen as default } from '@/features/profile/UnitsScreen';
