import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  IOSShowPreviewsSetting,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { ReminderPermissions, SettingsPage } from '@/services/reminders/reminderScheduler';

import { QUIET_CHANNEL, REMINDER_CHANNEL } from './notifeeContent';

export const IS_IOS = Platform.OS === 'ios';

type PhoneSettings = Omit<ReminderPermissions, 'notifications'>;

/** Android keeps what the user has changed in a channel that exists. */
export function createChannels(): Promise<void> {
  return notifee.createChannels([REMINDER_CHANNEL, QUIET_CHANNEL]);
}

export async function consent(): Promise<ReminderPermissions['notifications']> {
  const status = (await notifee.getNotificationSettings()).authorizationStatus;
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  const isDenied =
    status === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(REMINDER_CHANNEL.id));
  return isDenied ? 'denied' : 'granted';
}

async function iosSettings(): Promise<PhoneSettings> {
  const { sound, lockScreen, showPreviews } = (await notifee.getNotificationSettings()).ios;
  return {
    sound: sound !== IOSNotificationSetting.DISABLED,
    lockScreen: lockScreen !== IOSNotificationSetting.DISABLED,
    focus: 'unreadable',
    backgroundRefresh: 'unreadable',
    readableWhenLocked: showPreviews === IOSShowPreviewsSetting.ALWAYS,
  };
}

async function androidSettings(): Promise<PhoneSettings> {
  if (!(await notifee.isChannelCreated(REMINDER_CHANNEL.id))) await createChannels();
  const [{ android }, channel, isOptimised, powerManager] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.getChannel(REMINDER_CHANNEL.id),
    notifee.isBatteryOptimizationEnabled(),
    notifee.getPowerManagerInfo(),
  ]);
  return {
    exactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    battery: !isOptimised,
    ...(powerManager.activity ? { powerManager: 'unreadable' } : {}),
    // Before Android 8 there are no channels.
    ...(channel && {
      sound: Boolean(channel.soundURI) && (channel.importance ?? 0) >= AndroidImportance.DEFAULT,
      doNotDisturb: channel.bypassDnd === true,
    }),
  };
}

export async function permissions(): Promise<ReminderPermissions> {
  return { notifications: await consent(), ...(await (IS_IOS ? iosSettings() : androidSettings())) };
}

export function openSettings(page: SettingsPage): Promise<void> {
  if (IS_IOS) return Linking.openSettings();
  if (page === 'exactAlarms') return notifee.openAlarmPermissionSettings();
  if (page === 'powerManager') return notifee.openPowerManagerSettings();
  if (page === 'battery') return notifee.openBatteryOptimizationSettings();
  // Only the user can let a channel through Do Not Disturb, on the channel's own page.
  return notifee.openNotificationSettings(page === 'notifications' ? undefined : REMINDER_CHANNEL.id);
}
