import type { AlertButtonId } from '@steadwell/domain/reminders';
import * as SecureStore from 'expo-secure-store';

import { deviceStore } from '@/data/deviceStore';

import { syncStore as httpSyncStore } from '../../adapters/httpSyncStore';
import { closeApp, restartApp, signInForTest } from '../../test/account';
import { syncStore } from '../../test/memorySyncStore';
import { onTheDay, savePlanWith } from '../../test/planItems';
import { reminderScheduler as scheduler } from '../../test/recordingScheduler';
import { travelTo } from '../../test/timeZone';
import { handleAlertEvent, useAlertRoute } from './alertAnswers';
import { loadRecords } from './records';
import { refreshReminders, useReminders } from './reminders';
import { useSession } from './session';
import { runSync } from './sync';

const PRESSURE = { type: 'measurement', title: 'Pressure', metric: 'blood_pressure' } as const;

beforeEach(async () => {
  jest.useFakeTimers({ now: onTheDay('07:00') });
  await signInForTest();
  scheduler.listen(handleAlertEvent);
});

async function planWith(...items: Parameters<typeof savePlanWith>) {
  await savePlanWith(...items);
  await refreshReminders();
}

function ringAt(time: string) {
  jest.setSystemTime(onTheDay(time));
  return scheduler.ring(new Date());
}

async function pressWithAppClosed(time: string, choice: AlertButtonId | 'open') {
  closeApp();
  const alert = ringAt(time)[0]!;
  await scheduler.press({ alert, choice });
  return alert;
}

const shownTitles = () => [...scheduler.shown.values()].map(({ title }) => title);

test('twenty passes over an unchanged plan schedule each alert once, and cancel none', async () => {
  await savePlanWith({ type: 'habit', endDate: '2027-07-16' });
  for (let pass = 0; pass < 20; pass += 1) {
    if (pass === 10) await restartApp();
    await refreshReminders();
  }
  expect(scheduler.calls.map(({ method }) => method)).toEqual(Array(40).fill('schedule'));
});

test('one alert that the system refuses is reported, holds up no other, and is set at the next pass', async () => {
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Too many alarms'));
  await planWith({ type: 'habit', endDate: '2027-06-09' });
  expect([scheduler.pending.size, useReminders.getState().failed]).toEqual([2, true]);

  await refreshReminders();
  expect([scheduler.pending.size, useReminders.getState().failed]).toEqual([3, false]);
});

test('alerts whose time a journey leaves alone are set again, since iOS holds them by the wall clock', async () => {
  await planWith({});
  const rearm = jest.spyOn(scheduler, 'rearm');
  await refreshReminders();
  expect(rearm).not.toHaveBeenCalled();

  travelTo('Pacific/Chatham');
  await refreshReminders();
  expect(rearm).toHaveBeenCalledTimes(1);
});

test('names are left out for as long as the lock screen would show them', async () => {
  const titles = () => [...scheduler.pending.values()].map(({ title }) => title).join();
  scheduler.allowed = { ...scheduler.allowed, readableWhenLocked: true };
  await planWith({});
  expect(titles()).toMatch(/^(?!.*Ramipril)Time for your medicine/);

  scheduler.allowed = { ...scheduler.allowed, readableWhenLocked: false };
  await refreshReminders();
  expect(titles()).toContain('Ramipril');
});

test('Taken with the app closed saves one record with the time of the press, and cancels the follow-up', async () => {
  await planWith({});
  const alert = await pressWithAppClosed('08:04', 'done');
  jest.setSystemTime(onTheDay('08:20'));
  await scheduler.press({ alert, choice: 'done' });
  await restartApp();

  const record = { id: alert.id, status: 'done', doneAt: onTheDay('08:04').toISOString() };
  expect(await loadRecords('plan-actions')).toMatchObject([record]);
  expect(syncStore.versions('plan-actions')).toMatchObject([record]);
  expect(ringAt('23:59')).toEqual([]);
});

test('Skip on a shared alert skips all of its actions', async () => {
  await planWith({ title: 'A' }, { title: 'B' });
  await pressWithAppClosed('08:00', 'skip');
  expect(await loadRecords('plan-actions')).toMatchObject([{ status: 'skipped' }, { status: 'skipped' }]);
});

test('after one of two medicines is ticked, a snooze rings for the other alone', async () => {
  await planWith({ title: 'A' }, { title: 'B' });
  const alert = ringAt('08:00')[0]!;
  await handleAlertEvent({ alert: { ...alert, actions: alert.actions.slice(0, 1) }, choice: 'done' });
  await scheduler.press({ alert, choice: 'snooze' });
  await restartApp();
  await refreshReminders();

  expect(ringAt('08:09')).toEqual([]);
  expect(ringAt('08:10')).toMatchObject([{ title: 'B' }]);
  expect(await loadRecords('plan-actions')).toMatchObject([{ id: alert.id, status: 'done' }]);
});

test('a measurement’s alert leads to its sheet and ticks nothing', async () => {
  await planWith(PRESSURE);
  const alert = await pressWithAppClosed('08:00', 'open');

  expect(useAlertRoute.getState().route).toBe(`/?log=${alert.id}&date=2027-06-07`);
  expect(await loadRecords('plan-actions')).toEqual([]);
});

test('taking the medicine of a mixed alert leaves the measurement on display', async () => {
  await planWith({}, PRESSURE);
  await pressWithAppClosed('08:00', 'done');

  expect(await loadRecords('plan-actions')).toHaveLength(1);
  expect(shownTitles()).toEqual(['Pressure']);
});

test('a tick made while the keychain is locked is kept and synced later, and nobody is signed out', async () => {
  await planWith({});
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  jest
    .spyOn(syncStore, 'push')
    .mockImplementationOnce(async (...push) => [...(await httpSyncStore.push(...push))]);
  await pressWithAppClosed('08:00', 'done');

  expect(useSession.getState().status).toBe('signedIn');
  expect(syncStore.versions('plan-actions')).toEqual([]);
  await restartApp();
  await runSync();
  expect(syncStore.versions('plan-actions')).toMatchObject([{ status: 'done' }]);
});

test('an answer that could not be saved brings the alert back', async () => {
  await planWith({});
  jest.spyOn(deviceStore, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
  await pressWithAppClosed('08:00', 'done');

  expect(await loadRecords('plan-actions')).toEqual([]);
  expect(shownTitles()).toEqual(['Ramipril']);
});

test('a delivery fetches the tick from another device, and takes the alert away', async () => {
  await planWith({});
  const { id, planItemId, dueAt } = ringAt('08:00')[0]!.actions[0]!;
  const tick = { id, planItemId, dueAt, status: 'done', updatedAt: dueAt };
  await syncStore.push('plan-actions', [tick]);
  closeApp();
  await handleAlertEvent(null);

  expect(shownTitles()).toEqual([]);
  expect(ringAt('23:59')).toEqual([]);
});

test('an event in a new zone moves the plan and its alerts there', async () => {
  jest.setSystemTime(new Date('2027-06-07T04:00:00Z'));
  travelTo('Europe/Berlin');
  await planWith({ times: ['20:00'] });
  jest.setSystemTime(new Date('2027-06-07T15:00:00Z'));
  travelTo('America/New_York');
  closeApp();
  await handleAlertEvent(null);

  expect((await scheduler.held()).pending[0]?.fireAt).toBe('2027-06-08T00:00:00.000Z');
});
