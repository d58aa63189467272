import { overdueGoals, worthKeeping } from '@steadwell/domain/goals';
import { medicineLabel, type Plan } from '@steadwell/domain/plan';
import { DAY_MS } from '@steadwell/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { formatDate, formatList } from '@/core/format';
import { closeGoal } from '@/features/goals';
import { momentText } from '@/features/planItems';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useRecords } from '@/state/records';

import { dismiss, useDismissals } from './useDismissals';

/** Long enough for a phone that lay in a drawer. */
const SET_ASIDE_NEWS_MS = 90 * DAY_MS;

interface NoticeProps {
  readonly plan: Plan;
}

/** Tells of a change that could not stand beside one made on another device. */
export function SetAsideNotices({ plan }: NoticeProps): ReactElement[] {
  const clock = usePlanClock();
  const today = useToday();
  const dismissed = useDismissals();
  return plan.flatMap((course) => {
    const revision = course.setAside.at(-1);
    if (!revision || dismissed.includes(revision.id)) return [];
    if (clock.now.getTime() - Date.parse(revision.effectiveAt) > SET_ASIDE_NEWS_MS) return [];
    return (
      <Banner
        key={revision.id}
        tone="caution"
        title={`A change to ${course.item.title} was set aside`}
        message={`The one made ${momentText(revision.effectiveAt, today)} did not fit a change from another device. Your plan has ${medicineLabel(course, clock)}.`}
        action={{ label: 'Check it', onPress: () => router.push(`/item/${course.item.id}`) }}
        onDismiss={() => dismiss(revision.id)}
      />
    );
  });
}

/** A goal's end date ends nothing by itself. */
export function GoalEndNotices({ plan }: NoticeProps): ReactElement[] {
  const clock = usePlanClock();
  const dismissed = useDismissals();
  return overdueGoals(useRecords('goals').records, clock).flatMap((goal) => {
    const key = `${goal.id} ${goal.endDate}`;
    if (!goal.endDate || dismissed.includes(key)) return [];
    const names = formatList(worthKeeping(goal, plan, clock).map(({ item }) => item.title));
    return (
      <Banner
        key={key}
        icon="flag"
        title={`“${goal.title}” was to end on ${formatDate(goal.endDate)}`}
        message={`Its plan goes on${names ? `, with ${names},` : ''} until you complete it.`}
        action={{ label: 'Complete this goal', onPress: () => closeGoal(goal, 'completed') }}
        onDismiss={() => dismiss(key)}
      />
    );
  });
}
