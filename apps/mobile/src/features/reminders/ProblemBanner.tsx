import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { reportError } from '@/services/crashReports';
import type { SettingsPage } from '@/services/reminders/reminderScheduler';
import {
  askForReminderPermission,
  openReminderSettings,
  refreshReminders,
  useReminders,
} from '@/state/reminders';

import { HOW_TO_ALLOW } from './platformWording';

export function settingsAction(page: SettingsPage): { label: string; onPress: () => void } | undefined {
  const open = openReminderSettings;
  return open && { label: 'Open settings', onPress: () => void open(page).catch(reportError) };
}

/** The gravest thing that keeps reminders from ringing on time, with the way to mend it. */
export function ProblemBanner(): ReactElement | null {
  const notifications = useReminders(({ permissions }) => permissions?.notifications);
  const exactAlarms = useReminders(({ permissions }) => permissions?.exactAlarms);
  const failed = useReminders((reminders) => reminders.failed);

  if (notifications === 'unasked' || notifications === 'denied') {
    const ask = { label: 'Allow notifications', onPress: () => void askForReminderPermission() };
    return (
      <Banner
        tone="caution"
        icon="notifications-off-outline"
        title="Reminders are off"
        message={notifications === 'denied' ? HOW_TO_ALLOW : 'Steadwell needs your permission to remind you.'}
        action={notifications === 'denied' ? settingsAction('notifications') : ask}
      />
    );
  }
  if (failed) {
    return (
      <Banner
        tone="error"
        title="Some reminders could not be set"
        message="Until this is gone, check Today for what is due."
        action={{ label: 'Try again', onPress: () => void refreshReminders() }}
      />
    );
  }
  if (exactAlarms !== false) return null;
  return (
    <Banner
      tone="caution"
      icon="alarm-outline"
      title="Reminders may come late"
      message="Allow “Alarms & reminders” for Steadwell, so that they ring on the minute."
      action={settingsAction('exactAlarms')}
    />
  );
}
