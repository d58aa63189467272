import type { Account } from '@/services/account';

import { currentAccount } from './sessionStore';
import { publishSyncStatus, useSyncStatus } from './sync';
import { loadUploads, useUploadQueue } from './uploads';

/** Shows, counts and sends what another tab has saved as if it had been saved here. */
export async function adoptOtherTabsWork(account: Account): Promise<void> {
  const [hasChanges] = await Promise.all([account.records.outbox.reload(), loadUploads(account)]);
  if (hasChanges) publishSyncStatus(account, { saveCount: useSyncStatus.getState().saveCount + 1 });
}

/** The changes and uploads that exist only on this device, whichever tab made them. */
export async function countUnsent(): Promise<number> {
  const account = currentAccount();
  await adoptOtherTabsWork(account);
  return account.records.outbox.written().length + useUploadQueue.getState().uploads.length;
}
