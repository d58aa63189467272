import type { Timestamp } from '@steadwell/domain/records';
import { isAxiosError } from 'axios';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { coalesce } from '@/core/tasks';
import type { Rejection } from '@/data/pusher';
import type { Account } from '@/services/account';
import { reportError } from '@/services/crashReports';
import { otherTabs } from '@/services/otherTabs';

import { setOnline } from './connection';
import { connectedAccount, currentAccount } from './sessionStore';

export interface SyncStatus {
  readonly phase: 'idle' | 'syncing' | 'waiting';
  /** Attempts that have failed in a row. */
  readonly failures: number;
  /** What the last of them threw. */
  readonly lastError: unknown;
  /** Counts the saves of this run, for whatever follows each of them. */
  readonly saveCount: number;
  readonly unsentCount: number;
  /** Null until this device has pulled everything once. */
  readonly lastSyncedAt: Timestamp | null;
  readonly clockOffsetMs: number;
  readonly rejected: readonly Rejection[];
  /** Results that the server lost when it was restored. */
  readonly lostLabResultIds: readonly string[];
  readonly storageProblem: 'saveFailed' | 'loadFailed' | 'unreadable' | null;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  phase: 'idle',
  failures: 0,
  lastError: null,
  saveCount: 0,
  unsentCount: 0,
  lastSyncedAt: null,
  clockOffsetMs: 0,
  rejected: [],
  lostLabResultIds: [],
  storageProblem: null,
}));

function keptIfEqual<Value>(before: Value, after: Value): Value {
  return shallow(before, after) ? before : after;
}

export function publishSyncStatus(
  { records, sync, signal }: Account,
  change: Partial<SyncStatus> = {},
): void {
  if (signal.aborted) return;
  useSyncStatus.setState((status) => ({
    unsentCount: records.outbox.written().length,
    lastSyncedAt: sync.position?.syncedAt ?? null,
    clockOffsetMs: sync.position?.clockOffsetMs ?? 0,
    rejected: keptIfEqual(status.rejected, sync.rejections()),
    lostLabResultIds: keptIfEqual(status.lostLabResultIds, sync.position?.lostLabResultIds ?? []),
    ...change,
  }));
}

/** Resolves after a push and a pull that began after the call. A failure shows in the status alone. */
export const runSync = coalesce(async () => {
  const account = connectedAccount();
  if (!account) return;
  useSyncStatus.setState({ phase: 'syncing' });
  try {
    // A tab that was closed may have left changes behind.
    if (otherTabs.mayExist) await account.records.outbox.reload();
    await otherTabs.inTurn('sync', () => account.sync.run());
    setOnline(true);
    publishSyncStatus(account, { phase: 'idle', failures: 0, lastError: null });
  } catch (error) {
    // The client has reported a failed request already.
    if (!isAxiosError(error) && !account.signal.aborted) reportError(error);
    publishSyncStatus(account, {
      phase: 'waiting',
      failures: useSyncStatus.getState().failures + 1,
      lastError: error,
    });
  }
});

export function resendRejected(): Promise<void> {
  currentAccount().sync.forgetRejections();
  return runSync();
}

/** Goes back to the server's version of each rejected record. */
export async function discardRejected(): Promise<void> {
  const account = currentAccount();
  const rejected = new Set(account.sync.rejections().map(({ version }) => version));
  const { outbox } = account.records;
  await outbox.settle(outbox.written().filter(({ version }) => rejected.has(version)));
  publishSyncStatus(account);
}

/** Deletes the device's copy of a result that the server no longer has. */
export function dropLostLabResult(id: string): Promise<void> {
  const now = new Date().toISOString();
  return currentAccount()
    .records.mirror('lab-results')
    .put([{ id, updatedAt: now, deletedAt: now }]);
}
