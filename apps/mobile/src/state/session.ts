import { syncStore } from '@impl/syncStore';
import type { Profile, ProfileChange } from '@steadwell/domain/api';
import { z } from 'zod';

import { createTaskQueue } from '@/core/tasks';
import { eraseAccountData, eraseAllButUnsent, openAccount, type Account } from '@/services/account';
import * as accountApi from '@/services/api/accountApi';
import { whenTokenIsRefused } from '@/services/api/client';
import { eraseToken, readToken, writeToken } from '@/services/api/tokenVault';
import { reportError } from '@/services/crashReports';
import { clearFileCache } from '@/services/files/fileCache';
import { removeUnqueuedCopies } from '@/services/files/uploadQueue';
import { eraseSession, readSession, writeSession, type SavedSession } from '@/services/savedSession';

import { loadDrafts } from './drafts';
import { queryClient } from './queryClient';
import { clearReminders, useReminders } from './reminders';
import { useLosses } from './restoredFiles';
import { SIGNED_OUT, useSession } from './sessionStore';
import { publishSyncStatus, useSyncStatus } from './sync';
import { loadUploads, useUploadQueue } from './uploads';

export { requestCode } from '@/services/api/accountApi';
export { useSession };

const OWNER_KEY = 'owner';

const inTurn = createTaskQueue();

function open({ email }: Profile): Promise<Account> {
  return openAccount(email, () => useSyncStatus.setState({ storageProblem: 'unreadable' }));
}

async function enter(account: Account, { profile, expired }: SavedSession): Promise<void> {
  await Promise.all([loadUploads(account), loadDrafts(account)]);
  publishSyncStatus(account);
  useSession.setState({ status: expired ? 'signedOut' : 'signedIn', profile, expired, account });
}

/** Closes the account and forgets all that was in memory about it. */
export function leave(): void {
  useSession.getState().account?.close();
  useSession.setState(SIGNED_OUT);
  useSyncStatus.setState(useSyncStatus.getInitialState());
  useLosses.setState(useLosses.getInitialState());
  useReminders.setState(useReminders.getInitialState());
  useUploadQueue.setState(useUploadQueue.getInitialState());
  queryClient.clear();
}

async function erase(account: Account, { email }: Profile): Promise<void> {
  account.close();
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
    const saved = await readSession();
    if (saved) await enter(await open(saved.profile), saved);
    else useSession.setState(SIGNED_OUT);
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
    await writeToken(token);
    let account = useSession.getState().account ?? (await open(profile));
    if (await wasDeleted(account, profile)) {
      leave();
      await erase(account, profile);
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

/** Picks up a changed role, or details edited on another device. */
export async function refreshProfile(): Promise<void> {
  await adoptProfile(await accountApi.fetchProfile());
}

export async function updateProfile(change: ProfileChange): Promise<void> {
  await adoptProfile(await accountApi.changeProfile(change));
}

function clearDevice(): Promise<void> {
  return inTurn(async () => {
    const { account, profile } = useSession.getState();
    account?.close();
    try {
      await eraseToken().catch(reportError);
      if (account && profile) await erase(account, profile);
      await eraseSession();
    } finally {
      leave();
    }
  });
}

/** Works offline too: a token that can't be revoked is forgotten here, and expires on the server. */
export async function signOut(): Promise<void> {
  const token = await readToken().catch(() => null);
  await clearDevice();
  if (token !== null) accountApi.revokeToken(token).catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  await accountApi.eraseAccount();
  await clearDevice();
}

whenTokenIsRefused(() => {
  const { status, profile, account } = useSession.getState();
  if (status !== 'signedIn' || !profile || account?.signal.aborted) return;
  useSession.setState({ status: 'signedOut', expired: true });
  queryClient.clear();
  writeSession({ profile, expired: true }).catch(reportError);
});
