import { AlarmType, AndroidVisibility, EventType, IOSShowPreviewsSetting } from '@notifee/react-native';
import type { Alert } from '@steadwell/domain/reminders';
import { DeviceEventEmitter, Linking, Platform, TurboModuleRegistry } from 'react-native';

import { scheduleAlert } from '@/services/reminders/reconcile';

import { idOf } from '../test/testDevice';
import { reminderScheduler as scheduler } from './reminderScheduler';

// The library's own JavaScript runs here, with all of its checks. Only its native half is stood in for.
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native'));

const onAndroid = Platform.OS === 'android';
const settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };
const triggers = new Map<string, { notification: object; trigger: object }>();
const displayed = new Map<string, object>();
const DISPLAYED = 1;
const listener = jest.fn(async () => {});
const native = {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: async () => settings,
  isChannelBlocked: jest.fn(async () => false),
  isChannelCreated: async () => true,
  getChannel: async () => null,
  isBatteryOptimizationEnabled: async () => true,
  getPowerManagerInfo: async () => ({}),
  createChannels: jest.fn(async () => {}),
  setNotificationCategories: jest.fn(async (_categories: object[]) => {}),
  getTriggerNotifications: async () => [...triggers.values()],
  getDisplayedNotifications: async () =>
    [{ id: 'group summary', data: {} }, ...displayed.values()].map((notification) => ({ notification })),
  createTriggerNotification: jest.fn(async (notification: { id: string }, trigger: object) => {
    triggers.set(notification.id, { notification, trigger });
  }),
  displayNotification: jest.fn(async (notification: { id: string }) => {
    displayed.set(notification.id, notification);
  }),
  cancelDisplayedNotificationsWithIds: async (ids: string[]) => ids.forEach((id) => displayed.delete(id)),
  cancelTriggerNotification: async (id: string) => triggers.delete(id),
  cancelAllNotificationsWithIds: async (ids: string[], type: number) =>
    ids.forEach((id) => (type === DISPLAYED ? displayed : triggers).delete(id)),
  openAlarmPermissionSettings: jest.fn(async () => {}),
};

function anAlert(fields: Partial<Alert> = {}): Alert {
  return {
    id: idOf(1),
    kind: 'due',
    fireAt: '2027-06-07T07:50:00.000Z',
    title: 'Iron <b>& C',
    body: '<5 mg\nDue at 08:00',
    discreet: { title: 'Time for your medicine', body: 'Due at 08:00' },
    actions: [{ id: idOf(1), planItemId: idOf(0), date: '2027-06-07', dueAt: '2027-06-07T08:00:00.000Z' }],
    buttons: [
      { id: 'done', label: 'All 4 taken' },
      { id: 'log', label: 'Log reading' },
    ],
    ...fields,
  };
}

function emit(type: EventType, notification: unknown, button?: string) {
  const name = `app.notifee.notification-event${onAndroid ? '' : '-background'}`;
  DeviceEventEmitter.emit(name, { type, detail: { notification, pressAction: { id: button } } });
  return jest.advanceTimersByTimeAsync(0);
}

async function display(alert: Alert, quietly = false) {
  await scheduler.show(alert, { quietly });
  await emit(EventType.DELIVERED, displayed.get(alert.id));
}

beforeAll(() => {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(native);
  scheduler.listen(listener);
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-06-07T07:00:00Z') });
  Object.assign(settings, { authorizationStatus: 1, android: { alarm: 1 }, ios: {} });
  triggers.clear();
  displayed.clear();
  listener.mockClear();
});

test('an alert becomes a punctual, private, one-time trigger whose buttons need no screen', async () => {
  expect(await scheduleAlert(scheduler, anAlert())).toBe('scheduled');
  const { notification, trigger } = triggers.get(idOf(1))!;

  expect(scheduler.capacity).toBe(onAndroid ? 300 : 64);
  expect(trigger).toMatchObject({
    timestamp: Date.parse('2027-06-07T07:50:00Z'),
    repeatFrequency: -1,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
  if (onAndroid) {
    const style = { text: 'Due at 08:00' };
    const android = { channelId: 'reminders', visibility: AndroidVisibility.PRIVATE, style };
    expect(notification).toMatchObject({ title: 'Time for your medicine', body: 'Due at 08:00', android });
    expect(notification).toHaveProperty('android.actions', [
      { title: 'All 4 taken', pressAction: { id: 'done' } },
      { title: 'Log reading', pressAction: { id: 'log', launchActivity: 'default' } },
    ]);
    expect(native.createChannels).toHaveBeenCalledWith(
      expect.arrayContaining([expect.objectContaining({ id: 'reminders', sound: 'default' })]),
    );
  } else {
    const id = 'reminder/All 4 taken/Log reading';
    const actions = [
      { title: 'All 4 taken', foreground: false, authenticationRequired: false },
      { foreground: true },
    ];
    expect(notification).toMatchObject({
      title: 'Iron <b>& C',
      ios: { categoryId: id, sound: 'default', interruptionLevel: 'timeSensitive' },
    });
    expect(native.setNotificationCategories.mock.lastCall?.[0]).toMatchObject([
      { id, actions, hiddenPreviewsShowTitle: false },
    ]);
  }
});

test('a dose is set as an alarm clock', async () => {
  await scheduleAlert(scheduler, anAlert({ vital: true }));
  expect(triggers.get(idOf(1))?.trigger).toMatchObject({ alarmManager: { type: AlarmType.SET_ALARM_CLOCK } });
});

test('what was scheduled reads back unchanged, and can be cancelled', async () => {
  await scheduleAlert(scheduler, anAlert());
  await scheduler.schedule(idOf(2), new Date('2027-06-08T08:00:00Z'), 'Walk');
  expect(native.setNotificationCategories.mock.lastCall?.[0].length).toBe(onAndroid ? undefined : 2);

  await scheduler.cancel(idOf(2));
  expect(await scheduler.held()).toEqual({ pending: [anAlert()], shown: [] });
});

test('an alert whose time passes while it is being set still rings', async () => {
  await scheduleAlert(scheduler, anAlert({ fireAt: new Date().toISOString() }));
  expect(triggers.get(idOf(1))?.trigger).toMatchObject({ timestamp: Date.now() + 2000 });
});

test('a reworded alert makes no sound', async () => {
  await scheduler.show(anAlert(), { quietly: true });
  const quiet = onAndroid
    ? { android: { channelId: 'still-open' } }
    : { ios: { interruptionLevel: 'passive' } };
  expect(native.displayNotification.mock.lastCall?.[0]).toMatchObject(quiet);
});

test.each([
  [0, 'denied'],
  [-1, 'unasked'],
])('with status %i the permission is %s and nothing is set', async (status, notifications) => {
  settings.authorizationStatus = status;
  expect(await scheduleAlert(scheduler, anAlert())).toBe('denied');
  expect([(await scheduler.permissions()).notifications, triggers.size]).toEqual([notifications, 0]);
});

test('on Android a blocked channel counts as denied', async () => {
  native.isChannelBlocked.mockResolvedValueOnce(true);
  expect((await scheduler.permissions()).notifications).toBe(onAndroid ? 'denied' : 'granted');
});

test('without exact alarms an alert is still set, and the setting can be opened', async () => {
  settings.android.alarm = 0;
  expect(await scheduleAlert(scheduler, anAlert())).toBe('scheduled');
  expect((await scheduler.permissions()).exactAlarms).toBe(onAndroid ? false : undefined);

  await scheduler.openSettings?.('exactAlarms');
  expect(onAndroid ? native.openAlarmPermissionSettings : Linking.openSettings).toHaveBeenCalled();
});

test('after a force-stop or a journey the coming alerts are set again, and no past one', async () => {
  await scheduleAlert(scheduler, anAlert({ fireAt: '2027-06-07T09:00:00.000Z' }));
  await scheduleAlert(scheduler, anAlert({ id: idOf(2), fireAt: '2027-06-07T15:00:00.000Z' }));
  jest.setSystemTime(new Date('2027-06-07T12:00:00Z'));
  native.createTriggerNotification.mockClear();
  await scheduler.rearm();

  expect(native.createTriggerNotification.mock.calls.map(([{ id }]) => id)).toEqual([idOf(2)]);
});

test('presses and deliveries reach the listener, and our own scheduling does not', async () => {
  await scheduleAlert(scheduler, anAlert());
  const { notification } = triggers.get(idOf(1))!;

  await emit(EventType.TRIGGER_NOTIFICATION_CREATED, notification);
  await emit(EventType.DELIVERED, notification);
  await emit(EventType.ACTION_PRESS, notification, 'done');
  await emit(EventType.PRESS, notification, 'default');

  expect(listener.mock.calls).toEqual([
    [null],
    [{ alert: anAlert(), choice: 'done' }],
    [{ alert: anAlert(), choice: 'open' }],
  ]);
});

test('an alert on display is held once, and leaves nothing when it is dismissed', async () => {
  await display(anAlert());
  expect((await scheduler.held()).shown).toEqual([anAlert()]);

  await scheduler.dismiss(idOf(1));
  expect(displayed.size).toBe(0);
});

test('an iPhone that always shows previews counts as readable when locked', async () => {
  settings.ios = { showPreviews: IOSShowPreviewsSetting.ALWAYS };
  expect((await scheduler.permissions()).readableWhenLocked).toBe(onAndroid ? undefined : true);
});

if (onAndroid) {
  const NAMES_ID = `${idOf(1)}:names`;

  test('names and doses are shown only in a secret notification, whose buttons work too', async () => {
    await display(anAlert());

    expect(JSON.stringify({ ...displayed.get(idOf(1)), data: null })).not.toMatch(/Iron|5 mg/);
    expect(displayed.get(NAMES_ID)).toMatchObject({
      title: 'Iron &lt;b&gt;&amp; C',
      android: {
        channelId: 'still-open',
        visibility: AndroidVisibility.SECRET,
        style: { text: '&lt;5 mg<br>Due at 08:00' },
      },
    });
    await emit(EventType.ACTION_PRESS, displayed.get(NAMES_ID), 'done');
    expect(listener).toHaveBeenLastCalledWith({ alert: anAlert(), choice: 'done' });
  });

  test('the names follow a rewording, and go when they are hidden or the alert is swiped away', async () => {
    await display(anAlert());
    await scheduler.show(anAlert({ title: 'Zinc' }), { quietly: true });
    expect((await scheduler.held()).shown).toEqual([anAlert()]);
    await emit(EventType.DELIVERED, displayed.get(idOf(1)));
    expect(displayed.get(NAMES_ID)).toMatchObject({ title: 'Zinc' });

    await display(anAlert(anAlert().discreet), true);
    expect(displayed.has(NAMES_ID)).toBe(false);

    await display(anAlert());
    await emit(EventType.DISMISSED, displayed.get(idOf(1)));
    expect(displayed.has(NAMES_ID)).toBe(false);
  });

  test('a rewording starts no further pass, which would go on for ever if its channel is blocked', async () => {
    await display(anAlert(), true);
    expect(listener).not.toHaveBeenCalled();
  });
}
