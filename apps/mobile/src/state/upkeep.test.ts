import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { api } from '@/services/api/client';

import { signInForTest } from '../../test/account';
import { noConnection, refusal } from '../../test/httpErrors';
import { syncStore } from '../../test/memorySyncStore';
import { onTheDay, savePlanWith } from '../../test/planItems';
import { reminderScheduler } from '../../test/recordingScheduler';
import { noteChange } from '../../test/testDevice';
import { isOnline } from './connection';
import { deleteGoal } from './planGoals';
import { saveChanges } from './records';
import { currentAccount } from './sessionStore';
import { useSyncStatus } from './sync';
import { keepReminding, keepSyncing } from './upkeep';

const appListeners = new Set<(status: AppStateStatus) => void>();
let stops: (() => void)[];

const wait = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

function resume() {
  for (const listener of appListeners) listener('active');
  return wait(0);
}

function reportNetwork(isConnected: boolean) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as NetInfoState);
  return wait(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: onTheDay('07:00') });
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
  api.defaults.adapter = () => Promise.reject(noConnection());
  await signInForTest();
  stops = [keepSyncing(currentAccount()), keepReminding(currentAccount())];
  await wait(1);
});

afterEach(() => stops.forEach((stop) => stop()));

test('the network library is told to contact nobody', () => {
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('a quick run of saves goes out by itself, in one request', async () => {
  const push = jest.spyOn(syncStore, 'push');
  for (const number of [1, 2, 3]) await saveChanges([noteChange(number, 'Hello')]);
  await wait(1);

  expect(push).toHaveBeenCalledTimes(1);
  expect(useSyncStatus.getState().unsentCount).toBe(0);
  push.mockRestore();
});

test('a failing server is tried ever more rarely, and the change goes once it is back', async () => {
  const push = jest.spyOn(syncStore, 'push').mockRejectedValue(refusal(503));
  await saveChanges([noteChange(1, 'Hello')]);
  await wait(120);
  expect([7, 8]).toContain(push.mock.calls.length);
  expect(useSyncStatus.getState()).toMatchObject({ phase: 'waiting', unsentCount: 1 });

  push.mockRestore();
  await wait(300);
  expect(useSyncStatus.getState()).toMatchObject({ phase: 'idle', unsentCount: 0 });
});

test.each([
  ['the network returns', () => reportNetwork(true)],
  ['the app resumes, although the system still says offline', resume],
])('the queue empties at once when %s', async (_, comeBack) => {
  const push = jest.spyOn(syncStore, 'push').mockRejectedValue(noConnection());
  await reportNetwork(false);
  await saveChanges([noteChange(1, 'Hello')]);
  await wait(600);
  expect(isOnline()).toBe(false);

  push.mockRestore();
  await comeBack();
  expect([useSyncStatus.getState().unsentCount, isOnline()]).toEqual([0, true]);
});

test('alerts follow the plan by themselves', async () => {
  const { goal, items } = await savePlanWith({});
  await wait(1);
  expect(reminderScheduler.pending.size).toBe(49);

  await deleteGoal(
    goal.id,
    items.map(({ id }) => id),
  );
  await wait(1);
  expect(reminderScheduler.pending.size).toBe(0);
});

test('alerts are set on coming back from the settings with permission', async () => {
  reminderScheduler.allowed = { notifications: 'denied', exactAlarms: true };
  await savePlanWith({});
  await wait(1);
  expect(reminderScheduler.calls).toHaveLength(1);

  reminderScheduler.allowed = { notifications: 'granted', exactAlarms: true };
  await resume();
  expect(reminderScheduler.pending.size).toBe(49);
});
