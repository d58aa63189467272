import type { Alert } from '@steadwell/domain/reminders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, ListGroup, ListRow, type IconName } from '@/components';
import { formatMoment } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { useReminders } from '@/state/reminders';

const MAX_LISTED = 6;

/** Follow-ups ring only if a dose goes unanswered, so they aren't listed. */
const LISTED: Partial<Record<Alert['kind'], { icon: IconName; note?: string }>> = {
  due: { icon: 'notifications-outline' },
  snooze: { icon: 'alarm-outline', note: 'Snoozed' },
  refill: { icon: 'bag-add-outline' },
};

export function UpcomingAlerts(): ReactElement {
  const today = useToday();
  const upcoming = useReminders((reminders) => reminders.upcoming);
  const listed = upcoming.filter(({ kind }) => LISTED[kind]).slice(0, MAX_LISTED);

  if (listed.length === 0) {
    return (
      <EmptyState
        icon="notifications-outline"
        title="No reminders coming"
        message="Switch on the reminder of a plan item, and its alerts appear here."
        action={{ label: 'Go to goals', onPress: () => router.dismissTo('/goals') }}
      />
    );
  }
  return (
    <ListGroup>
      {listed.map(({ id, kind, title, fireAt }) => (
        <ListRow
          key={id}
          icon={LISTED[kind]?.icon}
          title={title}
          subtitle={[formatMoment(fireAt, today), LISTED[kind]?.note].filter(Boolean).join(' · ')}
        />
      ))}
    </ListGroup>
  );
}
