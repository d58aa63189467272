export { BiomarkersScreen as default } from '@/features/trends/list/BiomarkersScreen';
