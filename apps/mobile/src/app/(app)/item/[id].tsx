export { ItemDetailScreen as default } from '@/features/planItems/detail/ItemDetailScreen';
