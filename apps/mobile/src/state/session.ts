import { syncStore } from '@impl/syncStore';
import type { Profile } from '@steadwell/domain/api';
import { z } from 'zod';

import { isRefusal, isUnreachable } from '@/core/errors';
import { createTaskQueue } from '@/core/tasks';
import { eraseAccountData, eraseAllButUnsent, openAccount, type Account } from '@/services/account';
import * as accountApi from '@/services/api/accountApi';
import { whenTokenIsRefused } from '@/services/api/tokenRefusal';
import { eraseToken, readToken, writeToken } from '@/services/api/tokenVault';
import { reportError } from '@/services/crashReports';
import { clearFileCache } from '@/services/files/fileCache';
import { removeUnqueuedCopies } from '@/services/files/uploadQueue';
import { otherTabs } from '@/services/otherTabs';
import {
  CLEARING_CODES,
  type ClearingCode,
  eraseSession,
  readClearing,
  readSession,
  type SavedSession,
  writeClearing,
  writeSession,
} from '@/services/savedSession';

import { loadDrafts } from './drafts';
import { queryClient } from './queryClient';
import { clearReminders, readReminderPermissions, useReminders } from './reminders';
import { useLosses } from './restoredFiles';
import { SIGNED_OUT, useSession } from './sessionStore';
import { publishSyncStatus, runSync, useSyncStatus } from './sync';
import { adoptOtherTabsWork } from './unsent';
import { loadUploads, sendUploads, useUploadQueue } from './uploads';

export { requestCode } from '@/services/api/accountApi';
export { useSession };

const OWNER_KEY = 'owner';

const inTurn = createTaskQueue();

async function open({ email }: Profile): Promise<Account> {
  readReminderPermissions().catch(reportError);
  const account = await openAccount(email, () => useSyncStatus.setState({ storageProblem: 'unreadable' }));
  otherTabs.onSave(
    () => void adoptOtherTabsWork(account).then(sendUploads).catch(reportError),
    account.signal,
  );
  return account;
}

async function enter(account: Account, { profile, expired }: SavedSession): Promise<void> {
  await Promise.all([loadUploads(account), loadDrafts(account)]);
  publishSyncStatus(account);
  useSession.setState({
    status: expired ? 'signedOut' : 'signedIn',
    profile,
    expired,
    account,
    clearedBecause: null,
  });
}

/** Closes the account and forgets all that was in memory about it. */
export function leave(clearedBecause: ClearingCode | null = null): void {
  useSession.getState().account?.close();
  useSession.setState({ ...SIGNED_OUT, clearedBecause });
  useSyncStatus.setState(useSyncStatus.getInitialState());
  useLosses.setState(useLosses.getInitialState());
  useReminders.setState(useReminders.getInitialState());
  useUploadQueue.setState(useUploadQueue.getInitialState());
  queryClient.clear();
}

async function erase({ email }: Profile): Promise<void> {
  await clearReminders();
  await eraseAccountData(email);
  await removeUnqueuedCopies();
  await clearFileCache();
}

/**
 * A known address with a new id means that the account was deleted, or that the server was restored from
 * before it was made. Only a restore changes the epoch, and only then may the records go back.
 */
async function wasDeleted({ shelf, sync }: Account, profile: Profile): Promise<boolean> {
  const ownerId = await shelf.get(OWNER_KEY, z.string());
  if (ownerId === undefined || ownerId === profile.id) return false;
  return (await syncStore.pull(null)).epoch === sync.position?.epoch;
}

/** Opens the stored session, with no need of the network or the keychain. Does nothing while one is open. */
export function restoreSession(): Promise<void> {
  return inTurn(async () => {
    if (useSession.getState().account) return;
    const [saved, clearedBecause] = await Promise.all([readSession(), readClearing()]);
    if (!saved) useSession.setState({ ...SIGNED_OUT, clearedBecause });
    else if (clearedBecause) await clear(clearedBecause, saved.profile);
    else await enter(await open(saved.profile), saved);
  });
}

export function beginSession({ token, profile }: { token: string; profile: Profile }): Promise<void> {
  return inTurn(async () => {
    const previous = useSession.getState().profile;
    if (previous && previous.email !== profile.email) {
      leave();
      await clearReminders();
      await eraseSession();
      await eraseAllButUnsent(previous.email);
      await clearFileCache();
    }
    await writeClearing(null);
    await writeToken(token);
    let account = useSession.getState().account ?? (await open(profile));
    if (await wasDeleted(account, profile)) {
      leave();
      await erase(profile);
      account = await open(profile);
    }
    await account.shelf.set(OWNER_KEY, profile.id);
    await writeSession({ profile, expired: false });
    await enter(account, { profile, expired: false });
  });
}

export async function verifyCode(email: string, code: string): Promise<void> {
  await beginSession(await accountApi.redeemCode(email, code));
}

async function adoptProfile(profile: Profile): Promise<void> {
  const { profile: current, expired, account } = useSession.getState();
  if (current?.id !== profile.id || account?.signal.aborted) return;
  useSession.setState({ profile });
  await writeSession({ profile, expired });
}

/** Picks up a changed role. */
export async function refreshProfile(): Promise<void> {
  await adoptProfile(await accountApi.fetchProfile());
}

/** A device whose token has ended syncs no more, but must still learn if it is to clear itself. */
export async function askAfterEndedToken(): Promise<void> {
  if (useSession.getState().expired) await accountApi.fetchProfile().catch(() => undefined);
}

/** The reason is stored first, so that a clearing that is cut short is finished at the next launch. */
async function clear(clearedBecause: ClearingCode | null, profile: Profile | null): Promise<void> {
  useSession.getState().account?.close();
  try {
    await writeClearing(clearedBecause).catch(reportError);
    await eraseToken().catch(reportError);
    if (profile) await erase(profile);
    await eraseSession();
  } finally {
    leave(clearedBecause);
  }
}

function clearDevice(clearedBecause: ClearingCode | null = null): Promise<void> {
  return inTurn(() => clear(clearedBecause, useSession.getState().profile));
}

/** Works offline too: a token that can't be revoked is forgotten here, and expires on the server. */
export async function signOut(): Promise<void> {
  const token = await readToken().catch(() => null);
  await clearDevice();
  if (token !== null) accountApi.revokeToken(token).catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  try {
    await accountApi.eraseAccount();
  } catch (error) {
    // If only the reply was lost, the next request is told that the account is gone.
    if (isUnreachable(error)) void runSync();
    if (!isRefusal(error, 'account_deleted')) throw error;
  }
  await clearDevice('account_deleted');
}

whenTokenIsRefused((refusal) => {
  const clearingCode = CLEARING_CODES.find((code) => isRefusal(refusal, code));
  if (clearingCode) return void clearDevice(clearingCode).catch(reportError);
  const { status, profile, account } = useSession.getState();
  if (status !== 'signedIn' || !profile || account?.signal.aborted) return;
  useSession.setState({ status: 'signedOut', expired: true });
  queryClient.clear();
  writeSession({ profile, expired: true }).catch(reportError);
});
