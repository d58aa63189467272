export { DevicesScreen as default } from '@/features/profile/DevicesScreen';
