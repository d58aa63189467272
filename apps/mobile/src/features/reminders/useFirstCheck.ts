import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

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
  const isOpen = usePathname() === '/reminders';
  // Also held here, or a full disk would bring the check back at every step.
  const wasShown = useRef(false);
  useEffect(() => {
    if (!isDue || isBusy || wasShown.current) return;
    wasShown.current = true;
    if (!isOpen) router.push('/reminders?first=1');
    changeChoices(() => ({ checkShown: true })).catch(reportError);
  }, [isDue, isBusy, isOpen]);
}
