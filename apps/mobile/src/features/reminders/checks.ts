import type { IconName } from '@/components';
import { attempt } from '@/components/overlay/attempt';
import {
  PHONE_SETTINGS,
  type PhoneSetting,
  type ReminderPermissions,
  type SettingsPage,
  type SettingState,
} from '@/services/reminders/reminderScheduler';
import { askForReminderPermission, openReminderSettings } from '@/state/reminders';

import { HOW_TO_ALLOW } from './platformWording';

interface Remedy {
  readonly label: string;
  readonly onPress: () => void;
}

interface Wording {
  readonly icon: IconName;
  readonly title: string;
  /** Its state while it lets reminders through, and while it doesn't. */
  readonly states?: readonly [string, string];
  /** What is at stake, and what to do on the page that opens. */
  readonly advice: string;
}

/** One thing that could silence this device. */
export interface Check extends Wording {
  readonly page: SettingsPage;
  readonly state: SettingState;
  readonly remedy?: Remedy;
}

const WORDING: Record<PhoneSetting, Wording> = {
  exactAlarms: {
    icon: 'alarm-outline',
    title: 'Alarms & reminders',
    states: ['Allowed', 'Not allowed'],
    advice:
      'Allow “Alarms & reminders” for Steadwell. Without it, Android can hold a reminder back for hours, or let through only one a day.',
  },
  sound: {
    icon: 'volume-high-outline',
    title: 'Sound',
    advice: 'Reminders arrive silently. Switch their sound on.',
  },
  lockScreen: {
    icon: 'phone-portrait-outline',
    title: 'Lock screen',
    advice: 'Reminders don’t show while the phone is locked. Under Notifications, tick Lock Screen.',
  },
  powerManager: {
    icon: 'hardware-chip-outline',
    title: 'Battery manager',
    advice:
      'This make of phone can stop the reminders of a closed app. Let Steadwell start by itself, and never let it be put to sleep.',
  },
  battery: {
    icon: 'battery-half-outline',
    title: 'Battery use',
    states: ['Unrestricted', 'Limited'],
    advice:
      'Android may pause Steadwell if you seldom open it. Find it under All apps, and choose Unrestricted or Don’t optimise.',
  },
  doNotDisturb: {
    icon: 'moon-outline',
    title: 'Do Not Disturb',
    states: ['Rings anyway', 'May silence them'],
    advice: 'If you use it when a dose is due, switch on “Override Do Not Disturb”.',
  },
  focus: {
    icon: 'moon-outline',
    title: 'Focus and Sleep',
    advice:
      'A Focus silences reminders unless Time Sensitive Notifications are on, for Steadwell and in that Focus.',
  },
  backgroundRefresh: {
    icon: 'refresh-outline',
    title: 'Background App Refresh',
    advice: 'Keep it on, so that Steadwell can set further reminders while you don’t open it.',
  },
};

/** Absent where the app can't open the system's settings. */
export function settingsRemedy(page: SettingsPage): Remedy | undefined {
  const open = openReminderSettings;
  return open && { label: 'Open settings', onPress: () => void attempt(open(page)) };
}

function notificationsCheck({ notifications }: ReminderPermissions): Check {
  const isUnasked = notifications === 'unasked';
  const ask = { label: 'Allow notifications', onPress: () => void askForReminderPermission() };
  return {
    page: 'notifications',
    icon: notifications === 'granted' ? 'notifications-outline' : 'notifications-off-outline',
    title: 'Notifications',
    states: ['Allowed', 'Not allowed'],
    state: notifications === 'granted',
    advice: isUnasked ? 'Steadwell needs your permission to remind you.' : HOW_TO_ALLOW,
    remedy: isUnasked ? ask : settingsRemedy('notifications'),
  };
}

/** The gravest first. Until notifications are allowed, the system reports the rest as off or hides their pages. */
export function checksOf(permissions: ReminderPermissions): Check[] {
  const settings = permissions.notifications === 'granted' ? PHONE_SETTINGS : [];
  const others = settings.flatMap((page) => {
    const state = permissions[page];
    return state === undefined ? [] : { ...WORDING[page], page, state, remedy: settingsRemedy(page) };
  });
  return [notificationsCheck(permissions), ...others];
}

const HEADLINES: Partial<Record<SettingsPage, string>> = {
  notifications: 'Reminders are off',
  exactAlarms: 'Reminders may not ring',
};

/** A setting that loses reminders whatever the user's habits. The others can be a matter of choice. */
export function graveProblem(permissions: ReminderPermissions): (Check & { headline: string }) | undefined {
  for (const check of checksOf(permissions)) {
    const headline = HEADLINES[check.page];
    if (headline && check.state === false) return { ...check, headline };
  }
  return undefined;
}
