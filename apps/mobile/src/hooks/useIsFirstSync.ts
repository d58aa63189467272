import { useSyncStatus } from '@/state/sync';

/** True while a newly signed-in device is still fetching the account, when "nothing here" would be untrue. */
export function useIsFirstSync(): boolean {
  return useSyncStatus(({ phase, lastSyncedAt }) => phase === 'syncing' && lastSyncedAt === null);
}
