export { SyncBanners } from './SyncBanners';
export { SyncStatus } from './SyncStatus';
