import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { alertSchema, type Alert } from '@steadwell/domain/reminders';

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
  description: 'What is left of a reminder that you have partly answered',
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
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');
}

/** Android shows even a private alert on the lock screen unless told not to, but folded. Names wait inside. */
export function androidNotification(alert: Alert, quietly: boolean): Notification {
  const folded = alert.discreet ?? alert;
  const unfolded = {
    type: AndroidStyle.BIGTEXT,
    title: asHtml(alert.title),
    text: asHtml(alert.body),
  } as const;
  return {
    id: alert.id,
    title: asHtml(folded.title),
    body: asHtml(folded.body),
    data: { alert: JSON.stringify(alert) },
    android: {
      channelId: (quietly ? QUIET_CHANNEL : REMINDER_CHANNEL).id,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      visibility: AndroidVisibility.PRIVATE,
      // Before Android 8 there are no channels to say this.
      ...(!quietly && { importance: AndroidImportance.HIGH, sound: 'default' }),
      ...(alert.body !== '' && { style: unfolded }),
      timestamp: Date.parse(alert.fireAt),
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: alert.buttons.map(({ id, label }) => ({
        title: label,
        pressAction: id === 'log' ? { id, launchActivity: 'default' } : { id },
      })),
    },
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
