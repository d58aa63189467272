import {
  goalProgress,
  PROGRESS_DAYS,
  progressRange,
  targetWeight,
  weightJourney,
} from '@steadwell/domain/goals';
import type { Clock, Plan } from '@steadwell/domain/plan';
import type { Goal } from '@steadwell/domain/records';
import { type ReactElement, useMemo } from 'react';

import { Column, ProgressBar, Row, Skeleton, Text } from '@/components';
import { formatPercent, formatQuantity } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { usePlan, usePlanHistory } from '@/state/plan';
import { useRecords } from '@/state/records';

/** The plan as a goal's screens see it. Each part reads the days that it needs. */
export interface GoalHistory {
  readonly plan: Plan;
  readonly clock: Clock;
}

export interface GoalProps {
  readonly goal: Goal;
  readonly history: GoalHistory;
}

export function useGoalHistory(): GoalHistory {
  const clock = usePlanClock();
  const { plan } = usePlan({ from: useToday() });
  return useWhileFocused(useMemo(() => ({ plan, clock }), [plan, clock]));
}

function Figure({
  percent,
  basis,
}: {
  readonly percent: number | null;
  readonly basis: string;
}): ReactElement {
  return (
    <Column gap="xs">
      <Row align="flex-end">
        <Column grow>
          <Text variant="caption">{basis}</Text>
        </Column>
        <Text variant="stat">{formatPercent(percent)}</Text>
      </Row>
      <ProgressBar label="Progress" value={(percent ?? 0) / 100} tone={percent === 100 ? 'good' : 'action'} />
    </Column>
  );
}

function WeightProgress({
  goal,
  history: { plan, clock },
  target,
}: GoalProps & { readonly target: number }): ReactElement {
  const { records, loaded } = useRecords('measurements');
  if (!loaded) return <Skeleton height={42} />;
  const journey = weightJourney(goal, records, clock);
  const weight = (kg: number): string => formatQuantity('weight', kg);
  const basis = journey
    ? `Start ${weight(journey.start)} · ${goal.status === 'active' ? 'now' : 'end'} ${weight(journey.latest)} · target ${weight(target)}`
    : `Target ${weight(target)}. Log your weight to start.`;
  return <Figure percent={goalProgress(goal, plan, records, clock)} basis={basis} />;
}

function PlanProgress({ goal, history: { plan, clock } }: GoalProps): ReactElement {
  const loaded = usePlanHistory(progressRange(goal, plan, clock));
  if (!loaded) return <Skeleton height={42} />;
  const percent = goalProgress(goal, plan, [], clock);
  return (
    <Figure
      percent={percent}
      basis={percent === null ? 'Nothing to count yet' : `Actions done, over ${PROGRESS_DAYS} days`}
    />
  );
}

export function GoalProgress(props: GoalProps): ReactElement {
  const target = targetWeight(props.goal);
  return target === null ? <PlanProgress {...props} /> : <WeightProgress {...props} target={target} />;
}
