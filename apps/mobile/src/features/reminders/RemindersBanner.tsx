import type { Plan } from '@steadwell/domain/plan';
import { needsAlerts } from '@steadwell/domain/reminders';
import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useReminders } from '@/state/reminders';

import { graveProblem } from './checks';
import { FailureBanner } from './FailureBanner';

/** For Today. Someone with nothing to be reminded of isn't troubled about permissions. */
export function RemindersBanner({ plan }: { readonly plan: Plan }): ReactElement | null {
  const isNeeded = needsAlerts(plan, usePlanClock());
  const permissions = useReminders((reminders) => (isNeeded ? reminders.permissions : null));
  const failed = useReminders((reminders) => reminders.failed);
  const problem = permissions && graveProblem(permissions);

  if (failed && problem?.page !== 'notifications') return <FailureBanner />;
  if (!problem) return null;
  const { icon, headline, advice, remedy } = problem;
  return <Banner tone="caution" icon={icon} title={headline} message={advice} action={remedy} />;
}
