import type { Profile, PulledKind } from '@steadwell/domain/api';
import type { Version } from '@steadwell/domain/sync';

import { deviceStore } from '@/data/deviceStore';
import { clearFileCache } from '@/services/files/fileCache';
import { beginSession, leave, restoreSession, useSession } from '@/state/session';
import { runSync } from '@/state/sync';

import { fileStorage } from './memoryFileStorage';
import { syncStore } from './memorySyncStore';
import { reminderScheduler } from './recordingScheduler';

export function aProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: '5a1d0c52-7d0e-4b6f-9c35-0f6f1d1f7a01',
    email: 'ann@example.org',
    role: 'patient',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Forgets all that was in memory, as when the system ends the app. */
export function closeApp(): void {
  leave();
  useSession.setState(useSession.getInitialState());
}

export async function restartApp(): Promise<void> {
  closeApp();
  await restoreSession();
}

/** An empty device and an empty server, with one account signed in and synced. */
export async function signInForTest(profile: Partial<Profile> = {}): Promise<void> {
  closeApp();
  syncStore.clear();
  reminderScheduler.reset();
  fileStorage.files.clear();
  await deviceStore.remove(await deviceStore.keys());
  await clearFileCache();
  await beginSession({ token: 'test-token', profile: aProfile(profile) });
  await runSync();
}

export async function receiveFromServer<Item extends Version>(
  kind: PulledKind,
  records: readonly Item[],
): Promise<void> {
  for (const record of records) syncStore.publish(kind, record);
  await runSync();
}
