import type { ReactElement } from 'react';

import { useReminders } from '@/state/reminders';

import { ProblemBanner } from './ProblemBanner';

/** For Today. Someone with nothing to be reminded of isn't troubled about permissions. */
export function RemindersBanner(): ReactElement | null {
  const matters = useReminders(({ upcoming, failed }) => upcoming.length > 0 || failed);
  return matters ? <ProblemBanner /> : null;
}
