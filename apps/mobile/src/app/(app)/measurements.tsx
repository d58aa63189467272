export { MeasurementsScreen as default } from '@/features/measurements/MeasurementsScreen';
