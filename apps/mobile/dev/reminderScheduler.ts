import notifee, {
  AlarmType,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { alertButtonIdSchema, inFiringOrder, type Alert, type HeldAlerts } from '@steadwell/domain/reminders';
import { requireNativeModule } from 'expo';

import { reportError } from '@/services/crashReports';
import { toAlert, type AlertAnswer, type ReminderScheduler } from '@/services/reminders/reminderScheduler';

import {
  alertIn,
  androidNames,
  androidNotification,
  categoryOf,
  iosNotification,
  namesIdOf,
  QUIET_CHANNEL,
} from './notifeeContent';
import { consent, createChannels, IS_IOS, openSettings, permissions } from './notifeeSettings';

/** The Swift module in `modules/daily-repeat`. */
interface DailyRepeat {
  repeatDaily(id: string, hour: number, minute: number): Promise<void>;
}

const IOS_PLACES = 64;
/** Android refuses an app's 501st alarm. Each one held is set again as the app starts, so we stay well below. */
const ANDROID_PLACES = 300;

/** Notifee refuses a time that has passed, and iOS cuts a trigger down to its whole second. */
const SOONEST_MS = 2000;

const toNotification = IS_IOS ? iosNotification : androidNotification;

let preparedCategories = new Set<string>();

/** Each alert once. Where Android shows it twice, the names count, so that stale ones get reworded. */
function alertsIn(list: readonly { notification: Notification }[]): Alert[] {
  const alerts = new Map<string, Alert>();
  for (const { notification } of list) {
    const alert = alertIn(notification);
    if (alert && (!alerts.has(alert.id) || notification.id === namesIdOf(alert.id)))
      alerts.set(alert.id, alert);
  }
  return [...alerts.values()];
}

async function held(): Promise<HeldAlerts> {
  // Asked in this order, an alert that rings in between is in both lists, and never in neither.
  const pending = await notifee.getTriggerNotifications();
  const shown = await notifee.getDisplayedNotifications();
  return { pending: alertsIn(pending), shown: alertsIn(shown) };
}

async function prepare(alert: Alert): Promise<void> {
  if (preparedCategories.has(categoryOf(alert).id)) return;
  // iOS replaces all categories at once, so those of the held alerts are given again.
  const { pending, shown } = await held();
  const categories = new Map(
    [...pending, ...shown, alert].map(categoryOf).map((category) => [category.id, category]),
  );
  await notifee.setNotificationCategories([...categories.values()]);
  await createChannels();
  preparedCategories = new Set(categories.keys());
}

async function setTrigger(alert: Alert): Promise<void> {
  await prepare(alert);
  await notifee.createTriggerNotification(toNotification(alert, false), {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(Date.parse(alert.fireAt), Date.now() + SOONEST_MS),
    // Without the permission notifee sets an inexact alarm instead, and makes it exact once that is granted.
    // An alarm clock is what battery managers respect most, but it shows in the status bar, so only doses get it.
    alarmManager: {
      type: alert.vital ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    },
  });
  if (!alert.daily) return;
  const [hour = 0, minute = 0] = alert.daily.time.split(':').map(Number);
  await requireNativeModule<DailyRepeat>('DailyRepeat').repeatDaily(alert.id, hour, minute);
}

/** On Android the names come and go with the notification that rings. */
async function keepNamesBeside({ type, detail: { notification } }: Event): Promise<void> {
  const alert = alertIn(notification);
  if (IS_IOS || !alert || notification?.id !== alert.id || type === EventType.TRIGGER_NOTIFICATION_CREATED)
    return;
  const names = type === EventType.DELIVERED ? androidNames(alert) : null;
  if (names) await notifee.displayNotification(names);
  else await notifee.cancelDisplayedNotification(namesIdOf(alert.id));
}

/** Answering our own steps would never end: a rewording counts as delivered even if its channel is blocked. */
function isEcho({ type, detail }: Event): boolean {
  const isQuiet = detail.notification?.android?.channelId === QUIET_CHANNEL.id;
  return type === EventType.TRIGGER_NOTIFICATION_CREATED || (type === EventType.DELIVERED && isQuiet);
}

function answerIn({ type, detail }: Event): AlertAnswer | null {
  const alert = alertIn(detail.notification);
  if (!alert || (type !== EventType.PRESS && type !== EventType.ACTION_PRESS)) return null;
  return { alert, choice: alertButtonIdSchema.safeParse(detail.pressAction?.id).data ?? 'open' };
}

/** Reminders as notifee trigger notifications, which the system delivers with the app closed. */
export const reminderScheduler: ReminderScheduler = {
  capacity: IS_IOS ? IOS_PLACES : ANDROID_PLACES,
  // Android starts the app at each delivery, so its queue never runs out.
  repeatsDaily: IS_IOS,
  held,
  permissions,
  openSettings,

  async schedule(...reminder) {
    if ((await consent()) !== 'granted') return 'denied';
    await setTrigger(toAlert(...reminder));
    return 'scheduled';
  },

  cancel: (actionId) => notifee.cancelTriggerNotification(actionId),

  async show(alert, { quietly }) {
    if ((await consent()) !== 'granted') return;
    await prepare(alert);
    await notifee.displayNotification(toNotification(alert, quietly));
  },

  dismiss: (id) => notifee.cancelDisplayedNotifications([id, namesIdOf(id)]),

  // A force-stop, or taking away exact alarms, erases Android's alarms while notifee keeps its list of them.
  // On iOS a trigger is a time on the wall clock, which is another instant in another zone.
  async rearm() {
    for (const alert of inFiringOrder((await held()).pending))
      if (Date.parse(alert.fireAt) > Date.now() + SOONEST_MS) await setTrigger(alert);
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  listen(listener) {
    const handle = async (event: Event): Promise<void> => {
      await keepNamesBeside(event).catch(reportError);
      if (!isEcho(event)) await listener(answerIn(event));
    };
    notifee.onBackgroundEvent(handle);
    // On iOS this also connects notifee to its native side, which then hands over a press that launched the app.
    notifee.onForegroundEvent((event) => void handle(event));
  },
};
