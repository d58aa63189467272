import notifee, { type Event } from '@notifee/react-native';
import { addDays, dateIn, instantAt, timeIn } from '@steadwell/domain/plan';
import { defineTask } from 'expo-task-manager';
import { Platform, TurboModuleRegistry } from 'react-native';

import { deviceZone } from '@/core/calendar';
import { loadRecords } from '@/state/records';
import { openReminderSettings, refreshReminders, useReminders } from '@/state/reminders';
import { runSync } from '@/state/sync';

import { closeApp, restartApp, signInForTest } from '../account';
import { syncStore } from '../memorySyncStore';
import { savePlanWith } from '../planItems';
import { travelTo } from '../timeZone';
import { AndroidModel } from './androidModel';
import { IphoneModel } from './iphoneModel';

// The app's own scheduler, store and sync run here, and notifee's JavaScript. Only the phone is a model.
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native'));
jest.mock('@impl/reminders', () => ({
  reminderScheduler: { ...jest.requireActual('../../dev/reminderScheduler').reminderScheduler, reset() {} },
}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name: string) =>
    name === 'DailyRepeat' ? mockNative : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: {}, registerTaskAsync: async () => {} }));

const FOUR_TIMES = ['08:00', '12:00', '16:00', '20:00'];
const onAndroid = Platform.OS === 'android';

let phone: AndroidModel & IphoneModel;
let receive: (event: Event) => Promise<void>;
/** Notifee looks its native half up once, and each test has a phone of its own. */
const mockNative = new Proxy({}, { get: (_, name) => phone[name]?.bind(phone) });

const dayOf = (number: number) => addDays('2027-06-06', number);
const at = (day: number, time: string) => instantAt(dayOf(day), time, deviceZone());
const ringsOn = (day: number) => phone.rings.filter(({ atMs }) => dateIn(atMs, deviceZone()) === dayOf(day));
const timesOn = (day: number) => ringsOn(day).map(({ atMs }) => timeIn(atMs, deviceZone()));

function aNewPhone() {
  return new (onAndroid ? AndroidModel : IphoneModel)({ end: closeApp, receive: (event) => receive(event) });
}

async function setUpAndClose(...items: Parameters<typeof savePlanWith>) {
  await savePlanWith(...items);
  await runSync();
  await refreshReminders();
  closeApp();
}

async function openApp() {
  await restartApp();
  await refreshReminders();
}

async function runBackgroundTask() {
  await jest.mocked(defineTask).mock.lastCall![1]({});
  closeApp();
}

beforeAll(() => {
  phone = aNewPhone();
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) => (name === 'NotifeeApiModule' ? mockNative : getEnforcing(name)));
  const listen = jest.spyOn(notifee, 'onBackgroundEvent');
  require('@/state/background');
  [receive] = listen.mock.lastCall!;
});

beforeEach(async () => {
  travelTo('Europe/Berlin');
  jest.useFakeTimers({ now: new Date('2027-06-07T07:00:00+02:00') });
  phone = aNewPhone();
  await signInForTest();
});

test('four daily doses ring for 60 days although the app never runs, and the last can be answered', async () => {
  phone.hasBatteryManager = true;
  await setUpAndClose({ times: FOUR_TIMES });
  await phone.waitUntil(at(60, '20:45'));

  const days = Array.from({ length: 60 }, (_, index) => index + 1);
  const isOnTime = (day: number) => FOUR_TIMES.every((time) => timesOn(day).includes(time));
  const lastPunctualDay = onAndroid ? 60 : 14;
  expect(days.filter(isOnTime)).toEqual(days.slice(0, lastPunctualDay));
  for (const day of days.slice(lastPunctualDay)) {
    expect(timesOn(day).filter((time) => time.endsWith(':30'))).toEqual(['08:30', '12:30', '16:30', '20:30']);
  }
  expect(ringsOn(60).map(({ notification }) => notification.body)).toEqual(
    FOUR_TIMES.map((time) => `Due at ${time}`),
  );

  await phone.press('done');
  await phone.waitUntil(at(61, '08:00'));
  expect(syncStore.versions('plan-actions')).toMatchObject([
    { status: 'done', dueAt: at(60, '20:00').toISOString() },
  ]);
  expect(timesOn(61)).toEqual(['08:00']);
});

test('no answered dose rings again, however it was answered', async () => {
  await setUpAndClose({ times: ['08:00', '20:00'] });
  const presses = [
    [1, '08:05', 'done'],
    [1, '20:35', 'done'],
    [2, '08:10', 'skip'],
    [2, '20:25', 'snooze'],
    [2, '20:36', 'done'],
    [3, '20:01', 'done'],
  ] as const;
  for (const [day, time, button] of presses) {
    await phone.waitUntil(at(day, time));
    await phone.press(button);
  }
  await phone.waitUntil(at(3, '23:59'));

  expect([1, 2, 3].map(timesOn)).toEqual([
    ['08:00', '20:00', '20:30'],
    ['08:00', '20:00', '20:35'],
    ['08:00', '08:30', '20:00'],
  ]);
  expect(syncStore.versions('plan-actions')).toHaveLength(5);
});

test('a course falls silent after its last dose although the app never runs', async () => {
  await setUpAndClose({ endDate: dayOf(2) });
  await phone.waitUntil(at(30, '23:59'));
  expect(dateIn(phone.rings.at(-1)!.atMs, deviceZone())).toBe(dayOf(2));
});

test.each(['restart', 'updateApp'] as const)(
  'after %s a taken dose is silent and the next rings once',
  async (event) => {
    await setUpAndClose({ times: ['08:00', '12:00'] });
    await phone.waitUntil(at(1, '08:05'));
    await phone.press('done');
    await phone[event]();
    await phone.waitUntil(at(1, '12:10'));

    expect(timesOn(1)).toEqual(['08:00', '12:00']);
  },
);

test('a tick on another device reaches the closed app through the background task', async () => {
  await setUpAndClose({});
  await phone.waitUntil(at(1, '08:10'));
  const [{ id, planItemId, dueAt }] = JSON.parse(phone.rings[0]!.notification.data.alert).actions;
  await syncStore.push('plan-actions', [{ id, planItemId, dueAt, status: 'done', updatedAt: dueAt }]);
  await runBackgroundTask();
  await phone.waitUntil(at(2, '09:00'));

  expect([1, 2].map(timesOn)).toEqual([['08:00'], ['08:00', '08:30']]);
});

test('in a new zone doses follow the new clock, or their home clock, from the app’s next run', async () => {
  await setUpAndClose(
    { times: ['20:00'] },
    { title: 'Insulin', times: ['21:00'], homeZone: 'Europe/Berlin' },
  );
  await phone.waitUntil(at(1, '15:00'));
  travelTo('America/New_York');
  await runBackgroundTask();
  await phone.waitUntil(at(1, '23:00'));

  expect(timesOn(1)).toEqual(['15:00', '15:30', '20:00', '20:30']);
});

test('nothing is set while notifications are denied, and all of it once they are allowed', async () => {
  phone.authorization = 0;
  await setUpAndClose({});
  expect(await phone.getTriggerNotifications()).toEqual([]);

  phone.authorization = 1;
  await runBackgroundTask();
  await phone.waitUntil(at(1, '08:00'));
  expect(timesOn(1)).toEqual(['08:00']);
});

if (!onAndroid) {
  test('Taken on a repeat that rings abroad, before the app has seen the journey, ticks that day’s dose', async () => {
    await setUpAndClose({});
    await phone.waitUntil(at(3, '03:00'));
    travelTo('Europe/London');
    await Promise.resolve();
    await phone.waitUntil(at(3, '08:35'));
    await phone.press('done');
    await restartApp();

    expect(await loadRecords('plan-actions')).toMatchObject([{ dueAt: '2027-06-09T06:00:00.000Z' }]);
  });
}

if (onAndroid) {
  test('each delivery lengthens the queue, so it never runs out', async () => {
    const reach = async () =>
      Math.max(...(await phone.getTriggerNotifications()).map(({ trigger }) => trigger.timestamp));
    await setUpAndClose({ times: ['08:00', '20:00'], type: 'habit' });
    const before = await reach();
    await phone.waitUntil(at(2, '07:00'));

    expect((await reach()) - before).toBe(24 * 60 * 60_000);
  });

  test('without exact alarms doses are lost, which the app reports, and allowing them needs no run of it', async () => {
    phone.exactAlarms = false;
    await setUpAndClose({ times: ['08:00', '12:00', '20:00'] });
    await openApp();
    expect(useReminders.getState().permissions?.exactAlarms).toBe(false);
    await phone.waitUntil(at(1, '12:20'));
    expect(timesOn(1)).toEqual(['08:00']);

    await phone.allowExactAlarms(true);
    await phone.waitUntil(at(1, '20:00'));
    expect(timesOn(1).slice(-3)).toEqual(['12:20', '12:30', '20:00']);
  });

  test('after a force-stop the dose that went by is announced once, and later ones ring', async () => {
    await setUpAndClose({ times: ['08:00', '12:00'] });
    phone.forceStop();
    await phone.waitUntil(at(1, '09:00'));
    await openApp();
    await phone.waitUntil(at(1, '12:00'));

    expect(timesOn(1)).toEqual(['09:00', '12:00']);
  });

  test('alarms that went with the permission are set again by the background task', async () => {
    await setUpAndClose({});
    await phone.allowExactAlarms(false);
    await runBackgroundTask();
    await phone.waitUntil(at(1, '08:00'));

    expect(timesOn(1)).toEqual(['08:00']);
  });

  test('Do Not Disturb silences a dose until the channel overrides it', async () => {
    phone.doNotDisturb = true;
    await setUpAndClose({});
    await phone.waitUntil(at(1, '08:10'));
    phone.channels.get('reminders')!.bypassDnd = true;
    await openApp();
    expect(useReminders.getState().permissions?.doNotDisturb).toBe(true);

    await phone.waitUntil(at(1, '09:00'));
    expect(timesOn(1)).toEqual(['08:30']);
  });

  test('each setting that could silence the phone is read, and leads to its own page', async () => {
    phone.hasBatteryManager = true;
    await openApp();
    const settings = {
      exactAlarms: true,
      sound: true,
      powerManager: 'unreadable',
      battery: false,
      doNotDisturb: false,
    };
    for (const page of ['notifications', ...Object.keys(settings)]) await openReminderSettings!(page);

    expect(useReminders.getState().permissions).toEqual({ notifications: 'granted', ...settings });
    expect(phone.openedPages).toEqual([
      'app',
      'alarms',
      'channel reminders',
      'power manager',
      'battery',
      'channel reminders',
    ]);
  });
}
