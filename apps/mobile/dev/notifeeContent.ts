import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { alertSchema, type Alert } from '@steadwell/domain/reminders';
import { DAY_MS } from '@steadwell/domain/time';
import escapeHtml from 'escape-html';

export const REMINDER_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  description: 'Medicines, measurements and visits',
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PRIVATE,
  sound: 'default',
};

export const QUIET_CHANNEL: AndroidChannel = {
  id: 'still-open',
  name: 'Still to do',
  description: 'The names and doses behind a reminder, and what is left of one that you have partly answered',
  importance: AndroidImportance.LOW,
  visibility: AndroidVisibility.PRIVATE,
  vibration: false,
};

/** iOS fixes the buttons' labels in a category, so each set of labels has its own. */
export function categoryOf({ buttons }: Alert): IOSNotificationCategory {
  return {
    id: ['reminder', ...buttons.map(({ label }) => label)].join('/'),
    actions: buttons.map(({ id, label }) => ({ id, title: label, foreground: id === 'log' })),
    hiddenPreviewsBodyPlaceholder: 'Reminder',
  };
}

/** On Android notifee reads every text as HTML, which would swallow "<5 mg" and the line breaks. */
function asHtml(text: string): string {
  return escapeHtml(text).replace(/\n/g, '<br>');
}

function unfolding(body: string): Pick<NotificationAndroid, 'style'> {
  return body === '' ? {} : { style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) } };
}

export function androidNotification(alert: Alert, quietly: boolean): Notification {
  const { title, body } = alert.discreet ?? alert;
  return {
    id: alert.id,
    title: asHtml(title),
    body: asHtml(body),
    data: { alert: JSON.stringify(alert) },
    android: {
      channelId: (quietly ? QUIET_CHANNEL : REMINDER_CHANNEL).id,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      visibility: AndroidVisibility.PRIVATE,
      // Before Android 8 there are no channels to say this.
      ...(!quietly && { importance: AndroidImportance.HIGH, sound: 'default' }),
      ...unfolding(body),
      timestamp: Date.parse(alert.fireAt),
      showTimestamp: true,
      // Android drops an app's new notifications while 50 are on display, and the app may not run to clear them.
      ...(alert.actions.length > 0 && { timeoutAfter: DAY_MS }),
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: alert.buttons.map(({ id, label }) => ({
        title: label,
        pressAction: id === 'log' ? { id, launchActivity: 'default' } : { id },
      })),
    },
  };
}

export function namesIdOf(alertId: string): string {
  return `${alertId}:names`;
}

/**
 * By default Android shows even a private notification in full on the lock screen, and a secret one not at
 * all. So the one that rings names nothing, and this silent, secret one stands beside it.
 */
export function androidNames(alert: Alert): Notification | null {
  if (!alert.discreet || alert.discreet.title === alert.title) return null;
  const { data, android } = androidNotification(alert, true);
  return {
    id: namesIdOf(alert.id),
    title: asHtml(alert.title),
    body: asHtml(alert.body),
    data,
    android: { ...android, ...unfolding(alert.body), visibility: AndroidVisibility.SECRET },
  };
}

export function iosNotification(alert: Alert, quietly: boolean): Notification {
  const categoryId = categoryOf(alert).id;
  return {
    id: alert.id,
    title: alert.title,
    body: alert.body,
    data: { alert: JSON.stringify(alert) },
    ios: quietly
      ? {
          categoryId,
          interruptionLevel: 'passive',
          foregroundPresentationOptions: { banner: false, sound: false },
        }
      : {
          categoryId,
          interruptionLevel: alert.kind === 'refill' ? 'active' : 'timeSensitive',
          sound: 'default',
        },
  };
}

export function alertIn(notification: Notification | undefined): Alert | undefined {
  const json = notification?.data?.alert;
  return typeof json === 'string' ? alertSchema.safeParse(JSON.parse(json)).data : undefined;
}
