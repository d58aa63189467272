export { PanelTableScreen as default } from '@/features/trends/table/PanelTableScreen';
