import { Directory, Paths } from 'expo-file-system';

import { deviceStore } from '@/data/deviceStore';
import { api, signInApi } from '@/services/api/client';
import { readToken } from '@/services/api/tokenVault';
import { writeClearing } from '@/services/savedSession';

import { aProfile, restartApp, signInForTest } from '../../test/account';
import { noConnection, refusal } from '../../test/httpErrors';
import { fileStorage } from '../../test/memoryFileStorage';
import { syncStore } from '../../test/memorySyncStore';
import { aPickedPdf } from '../../test/pickedFiles';
import { onTheDay, savePlanWith } from '../../test/planItems';
import { reminderScheduler } from '../../test/recordingScheduler';
import { idOf, noteChange } from '../../test/testDevice';
import { loadRecords, saveChanges } from './records';
import { refreshReminders } from './reminders';
import {
  askAfterEndedToken,
  beginSession,
  deleteAccount,
  refreshProfile,
  restoreSession,
  signOut,
  useSession,
} from './session';
import { runSync } from './sync';
import { saveTrendChoice } from './trendChoices';
import { queueUpload, sendUploads } from './uploads';

const filesIn = (folder: string) => new Directory(Paths.document, folder).list();

beforeEach(async () => {
  jest.useFakeTimers({ now: onTheDay('07:00') });
  api.defaults.adapter = signInApi.defaults.adapter = () => Promise.reject(noConnection());
  await signInForTest();
  await savePlanWith({});
  await saveTrendChoice('troponin', { pinned: true });
  await runSync();
  await refreshReminders();
  await saveChanges([noteChange(1, 'Not sent yet')]);
});

async function meetRefusedToken(meanwhile = async () => {}) {
  api.defaults.adapter = (request) =>
    meanwhile().then(() => Promise.reject(refusal(401, 'Sign in.', request)));
  await expect(api.get('/me')).rejects.toThrow('401');
}

test('a refused token leads to sign-in, and keeps the queue and the reminders for the same person', async () => {
  await meetRefusedToken();
  await restartApp();
  await Promise.all([runSync(), refreshReminders()]);
  expect(useSession.getState()).toMatchObject({ status: 'signedOut', expired: true, profile: aProfile() });
  expect(reminderScheduler.pending.size).toBeGreaterThan(0);
  expect(syncStore.versions('notes')).toEqual([]);

  await beginSession({ token: 'second', profile: aProfile() });
  await runSync();
  expect(syncStore.versions('notes')).toMatchObject([{ body: 'Not sent yet' }]);
});

test('a late refusal of the previous token does not end the new session', async () => {
  await meetRefusedToken(() => beginSession({ token: 'second', profile: aProfile() }));
  expect(useSession.getState().status).toBe('signedIn');
});

test('another person neither sees nor sends that queue, which still waits for its owner', async () => {
  await meetRefusedToken();
  syncStore.clear();
  await beginSession({ token: 'bob', profile: aProfile({ id: idOf(2), email: 'bob@example.org' }) });
  await runSync();

  expect([await loadRecords('notes'), await loadRecords('goals'), syncStore.versions('notes')]).toEqual([
    [],
    [],
    [],
  ]);
  expect(reminderScheduler.pending.size).toBe(0);
  expect(JSON.stringify(await deviceStore.read(await deviceStore.keys()))).not.toMatch(/Ramipril|troponin/);

  await signOut();
  await beginSession({ token: 'third', profile: aProfile() });
  expect(await loadRecords('notes')).toMatchObject([{ body: 'Not sent yet' }]);
});

test('an account that was deleted elsewhere and made anew does not get the old records', async () => {
  await meetRefusedToken();
  syncStore.clear();
  await beginSession({ token: 'second', profile: aProfile({ id: idOf(2) }) });
  await runSync();

  expect([await loadRecords('goals'), syncStore.versions('goals'), syncStore.versions('notes')]).toEqual([
    [],
    [],
    [],
  ]);
});

test('an account that a restore wiped out gets every record back from the device', async () => {
  await meetRefusedToken();
  syncStore.clear();
  syncStore.backUp()();
  await beginSession({ token: 'second', profile: aProfile({ id: idOf(2) }) });
  await runSync();

  expect([syncStore.versions('goals').length, syncStore.versions('notes').length]).toEqual([1, 1]);
});

test('signing out offline leaves no record, file, token or reminder, even with a sync under way', async () => {
  await queueUpload({ documents: [aPickedPdf()] });
  await sendUploads();
  const upload = jest.spyOn(fileStorage, 'upload').mockRejectedValue(noConnection());
  await queueUpload({ documents: [aPickedPdf('%PDF-1.7 Second')] });
  expect([filesIn('documents').length, filesIn('outgoing').length]).toEqual([1, 1]);

  const page = await syncStore.pull(null);
  jest.spyOn(syncStore, 'pull').mockImplementationOnce(() => signOut().then(() => page));
  await runSync();
  upload.mockRestore();

  expect(useSession.getState()).toMatchObject({ status: 'signedOut', profile: null });
  expect([await deviceStore.keys(), filesIn('documents'), filesIn('outgoing')]).toEqual([[], [], []]);
  expect([await readToken(), reminderScheduler.pending.size]).toEqual([null, 0]);
});

test('a profile that arrives during the sign-out does not bring the session back', async () => {
  api.defaults.adapter = async (config) => ({
    data: aProfile(),
    config,
    status: 200,
    statusText: '',
    headers: {},
  });
  const { remove } = deviceStore;
  const slowly = jest.spyOn(deviceStore, 'remove').mockImplementation(async (keys) => {
    await remove(keys);
    if (keys.includes('session')) await refreshProfile();
  });
  await signOut();
  slowly.mockRestore();

  expect(await deviceStore.keys()).toEqual([]);
});

test('a sign-out that was cut short leaves no queued file once it is repeated', async () => {
  const offline = jest.spyOn(fileStorage, 'upload').mockRejectedValue(noConnection());
  await queueUpload({ documents: [aPickedPdf()] });
  const { remove } = deviceStore;
  const ended = jest.spyOn(deviceStore, 'remove').mockImplementation(async (keys) => {
    await remove(keys);
    if (keys.some((key) => key.includes('/uploads/'))) throw new Error('The app was ended.');
  });
  await expect(signOut()).rejects.toThrow('ended');
  ended.mockRestore();
  await restartApp();
  await signOut();
  offline.mockRestore();

  expect(filesIn('outgoing')).toEqual([]);
});

test('a deletion that the server never got erases nothing here', async () => {
  await expect(deleteAccount()).rejects.toThrow('Network Error');
  expect(await loadRecords('notes')).toHaveLength(1);
});

test('a device whose token was refused can still be cleared', async () => {
  await meetRefusedToken();
  await signOut();
  expect([await deviceStore.keys(), reminderScheduler.pending.size]).toEqual([[], 0]);
});

test.each(['account_deleted', 'device_revoked'] as const)(
  'on %s the device clears itself, stops ringing, and still says why after a restart',
  async (code) => {
    await queueUpload({ documents: [aPickedPdf()] });
    await sendUploads();
    api.defaults.adapter = (request) => Promise.reject(refusal(401, 'Gone.', request, code));
    await expect(api.get('/me')).rejects.toThrow('401');
    await restoreSession();
    await restartApp();

    expect(useSession.getState()).toMatchObject({ status: 'signedOut', profile: null, clearedBecause: code });
    expect([await deviceStore.keys(), filesIn('documents')]).toEqual([['cleared'], []]);
    expect([await readToken(), reminderScheduler.pending.size]).toEqual([null, 0]);
  },
);

test('a device whose token had ended before the account was deleted is cleared too', async () => {
  await meetRefusedToken();
  api.defaults.adapter = (request) => Promise.reject(refusal(401, 'Gone.', request, 'account_deleted'));
  await askAfterEndedToken();
  await restoreSession();
  expect([await deviceStore.keys(), reminderScheduler.pending.size]).toEqual([['cleared'], 0]);
});

test('a clearing that was cut short is finished at the next launch', async () => {
  await writeClearing('device_revoked');
  await restartApp();
  expect([await deviceStore.keys(), reminderScheduler.pending.size]).toEqual([['cleared'], 0]);
});

test('deleting again, after the first reply was lost, succeeds', async () => {
  api.defaults.adapter = (request) => Promise.reject(refusal(401, 'Gone.', request, 'account_deleted'));
  await deleteAccount();
  expect([useSession.getState().clearedBecause, await deviceStore.keys()]).toEqual([
    'account_deleted',
    ['cleared'],
  ]);
});
