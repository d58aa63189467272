export { SyncBanners } from './SyncBanners';
export { SyncStatus } from './SyncStatus';
export { ClashBanners } from './ClashBanners';
export { ClearedBanner } from './ClearedBanner';
export { FirstPullBanner } from './FirstPullBanner';
