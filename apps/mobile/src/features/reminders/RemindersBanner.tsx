import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { useReminders } from '@/state/reminders';

import { graveProblem } from './checks';
import { FailureBanner } from './FailureBanner';

/** For Today. Someone with nothing to be reminded of isn't troubled about permissions. */
export function RemindersBanner(): ReactElement | null {
  const permissions = useReminders((reminders) =>
    reminders.upcoming.length > 0 ? reminders.permissions : null,
  );
  const failed = useReminders((reminders) => reminders.failed);
  const problem = permissions && graveProblem(permissions);

  if (failed && problem?.page !== 'notifications') return <FailureBanner />;
  if (!problem) return null;
  const { icon, headline, advice, remedy } = problem;
  return <Banner tone="caution" icon={icon} title={headline} message={advice} action={remedy} />;
}
