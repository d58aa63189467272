import './background';

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { closeApp, signInForTest } from '../../test/account';
import { syncStore } from '../../test/memorySyncStore';
import { onTheDay, savePlanWith } from '../../test/planItems';
import { reminderScheduler } from '../../test/recordingScheduler';
import { refreshReminders } from './reminders';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

test('the background task refills the alerts and syncs, weeks after the app was closed', async () => {
  jest.useFakeTimers({ now: onTheDay('07:00') });
  await signInForTest();
  await savePlanWith({ times: ['08:00', '14:00', '20:00'] });
  await refreshReminders();
  closeApp();
  jest.setSystemTime(new Date('2027-07-01T03:00'));
  reminderScheduler.ring(new Date());
  expect(reminderScheduler.pending.size).toBe(0);

  const [taskName, run] = jest.mocked(defineTask).mock.lastCall!;
  const rearm = jest.spyOn(reminderScheduler, 'rearm');
  const result = await run({ data: null, error: null, executionInfo: { eventId: '1', taskName } });

  expect(result).toBe(BackgroundTaskResult.Success);
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, expect.anything());
  expect(rearm).toHaveBeenCalled();
  expect([reminderScheduler.pending.size, reminderScheduler.shown.size]).toEqual([49, 0]);
  expect(syncStore.versions('plan-items')).toHaveLength(1);
});
