import { router } from 'expo-router';
import { useEffect } from 'react';

import { reportError } from '@/services/crashReports';
import { PHONE_SETTINGS } from '@/services/reminders/reminderScheduler';
import { changeChoices, useReminders } from '@/state/reminders';

/**
 * Opens the check once, when a phone first has something to ring for and a setting to look at. That can also
 * be on signing in. It waits while `isBusy`, so that it takes nobody out of a form.
 */
export function useFirstCheck(isBusy: boolean): void {
  const isDue = useReminders(
    ({ checkShown, upcoming, permissions }) =>
      !checkShown &&
      upcoming.length > 0 &&
      PHONE_SETTINGS.some((setting) => (permissions?.[setting] ?? true) !== true),
  );
  useEffect(() => {
    if (!isDue || isBusy) return;
    router.push('/reminders?first=1');
    changeChoices(() => ({ checkShown: true })).catch(reportError);
  }, [isDue, isBusy]);
}
