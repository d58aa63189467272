export { OwnValuesScreen as default } from '@/features/ownValues/list/OwnValuesScreen';
