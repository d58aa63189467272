import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { alertButtonIdSchema, type Alert, type HeldAlerts } from '@steadwell/domain/reminders';
import { Linking, Platform } from 'react-native';

import {
  toAlert,
  type AlertAnswer,
  type ReminderPermissions,
  type ReminderScheduler,
} from '@/services/reminders/reminderScheduler';

import {
  alertIn,
  androidNotification,
  categoryOf,
  iosNotification,
  QUIET_CHANNEL,
  REMINDER_CHANNEL,
} from './notifeeContent';

const IS_IOS = Platform.OS === 'ios';

/** Notifee refuses a time that has passed, and iOS cuts a trigger down to its whole second. */
const SOONEST_MS = 2000;

const toNotification = IS_IOS ? iosNotification : androidNotification;

let preparedCategories = new Set<string>();

async function held(): Promise<HeldAlerts> {
  // Asked in this order, an alert that rings in between is in both lists, and never in neither.
  const pending = await notifee.getTriggerNotifications();
  const shown = await notifee.getDisplayedNotifications();
  return {
    pending: pending.flatMap(({ notification }) => alertIn(notification) ?? []),
    shown: shown.flatMap(({ notification }) => alertIn(notification) ?? []),
  };
}

async function prepare(alert: Alert): Promise<void> {
  if (preparedCategories.has(categoryOf(alert).id)) return;
  // iOS replaces all categories at once, so those of the held alerts are given again.
  const { pending, shown } = await held();
  const categories = new Map(
    [...pending, ...shown, alert].map(categoryOf).map((category) => [category.id, category]),
  );
  await notifee.setNotificationCategories([...categories.values()]);
  await notifee.createChannels([REMINDER_CHANNEL, QUIET_CHANNEL]);
  preparedCategories = new Set(categories.keys());
}

async function setTrigger(alert: Alert): Promise<void> {
  await prepare(alert);
  await notifee.createTriggerNotification(toNotification(alert, false), {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(Date.parse(alert.fireAt), Date.now() + SOONEST_MS),
    // Without the permission notifee sets an inexact alarm instead, and makes it exact once that is granted.
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
}

async function permissions(): Promise<ReminderPermissions> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  const exactAlarms = android.alarm !== AndroidNotificationSetting.DISABLED;
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED)
    return { notifications: 'unasked', exactAlarms };
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(REMINDER_CHANNEL.id));
  return { notifications: isDenied ? 'denied' : 'granted', exactAlarms };
}

function answerIn({ type, detail }: Event): AlertAnswer | null {
  const alert = alertIn(detail.notification);
  if (!alert || (type !== EventType.PRESS && type !== EventType.ACTION_PRESS)) return null;
  return { alert, choice: alertButtonIdSchema.safeParse(detail.pressAction?.id).data ?? 'open' };
}

/** Reminders as notifee trigger notifications, which the system delivers with the app closed. */
export const reminderScheduler: ReminderScheduler = {
  capacity: IS_IOS ? 64 : 50,
  held,
  permissions,

  async schedule(...reminder) {
    if ((await permissions()).notifications !== 'granted') return 'denied';
    await setTrigger(toAlert(...reminder));
    return 'scheduled';
  },

  cancel: (actionId) => notifee.cancelTriggerNotification(actionId),

  async show(alert, { quietly }) {
    if ((await permissions()).notifications !== 'granted') return;
    await prepare(alert);
    await notifee.displayNotification(toNotification(alert, quietly));
  },

  dismiss: (id) => notifee.cancelDisplayedNotification(id),

  // A force-stop, or taking away exact alarms, erases Android's alarms while notifee keeps its list of them.
  async rearm() {
    if (IS_IOS) return;
    for (const alert of (await held()).pending)
      if (Date.parse(alert.fireAt) > Date.now()) await setTrigger(alert);
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  openSettings(page) {
    if (IS_IOS) return Linking.openSettings();
    return page === 'exactAlarms'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings();
  },

  listen(listener) {
    const handle = async (event: Event): Promise<void> => {
      // Our own scheduling is reported too, and answering that would never end.
      if (event.type !== EventType.TRIGGER_NOTIFICATION_CREATED) await listener(answerIn(event));
    };
    notifee.onBackgroundEvent(handle);
    // On iOS this also connects notifee to its native side, which then hands over a press that launched the app.
    notifee.onForegroundEvent((event) => void handle(event));
  },
};
