import { isInForce, nextActions, type Plan, standingOf } from '@steadwell/domain/plan';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, SkeletonList } from '@/components';
import { momentText } from '@/features/planItems';
import { useToday } from '@/hooks/useClock';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { usePlanClock } from '@/hooks/usePlanClock';

import { addLabReport, addMedicine } from './AddMenu';

export function EmptyDay({
  plan,
  isToday,
}: {
  readonly plan: Plan;
  readonly isToday: boolean;
}): ReactElement {
  const clock = usePlanClock();
  const today = useToday();
  const isArriving = useIsFirstSync();
  if (isArriving) return <SkeletonList />;
  if (!isToday) return <EmptyState icon="calendar-clear-outline" title="No actions on this day" />;

  // A day off in a plan that is running calls for nothing new.
  const running = plan.filter((course) => isInForce(standingOf(course, clock)));
  const [next] = running
    .flatMap((course) => nextActions(course, clock, 1))
    .sort((a, b) => a.dueAt.localeCompare(b.dueAt));
  if (running.length > 0) {
    const message = next && `Next: ${next.item.title}, ${momentText(next.dueAt, today)}.`;
    return <EmptyState icon="sunny-outline" title="No actions today" message={message} />;
  }
  return (
    <EmptyState
      icon="sunny-outline"
      title="No actions today"
      message="Start with a goal, a medicine that you take, or a lab report."
      action={{ label: 'Create goal', onPress: () => router.push('/goal/edit') }}
    >
      <Button variant="tinted" icon="pill" label="Add a medicine" onPress={addMedicine} />
      <Button variant="tinted" icon="flask-outline" label="Add a lab report" onPress={addLabReport} />
    </EmptyState>
  );
}
