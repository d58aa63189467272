import { goalProgress, targetWeight, weightJourney } from '@steadwell/domain/goals';
import type { Clock, Plan } from '@steadwell/domain/plan';
import type { Goal, Measurement } from '@steadwell/domain/records';
import { type ReactElement, useMemo } from 'react';

import { Column, ProgressBar, Row, Skeleton, Text } from '@/components';
import { formatNumber, formatPercent } from '@/core/format';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { usePlan } from '@/state/plan';
import { useRecords } from '@/state/records';

/** What progress is worked out from. */
export interface GoalHistory {
  readonly plan: Plan;
  readonly measurements: readonly Measurement[];
  readonly clock: Clock;
  readonly loaded: boolean;
}

export function useGoalHistory(): GoalHistory {
  const clock = usePlanClock();
  const { plan, loaded: hasPlan } = usePlan();
  const { records: measurements, loaded: hasReadings } = useRecords('measurements');
  const loaded = hasPlan && hasReadings;
  return useWhileFocused(
    useMemo(() => ({ plan, measurements, clock, loaded }), [plan, measurements, clock, loaded]),
  );
}

function basisOf(goal: Goal, { measurements, clock }: GoalHistory, percent: number | null): string {
  const target = targetWeight(goal);
  if (target === null) return percent === null ? 'Nothing to count yet' : 'Planned actions done';
  const journey = weightJourney(goal, measurements, clock.zone);
  if (!journey) return `Target ${formatNumber(target)} kg. Log your weight to start.`;
  return `Start ${formatNumber(journey.start)} · now ${formatNumber(journey.latest)} · target ${formatNumber(target)} kg`;
}

export function GoalProgress({
  goal,
  history,
}: {
  readonly goal: Goal;
  readonly history: GoalHistory;
}): ReactElement {
  const progress = useMemo(() => {
    if (!history.loaded) return null;
    const percent = goalProgress(goal, history.plan, history.measurements, history.clock);
    return { percent, basis: basisOf(goal, history, percent) };
  }, [goal, history]);
  if (!progress) return <Skeleton height={42} />;
  const { percent, basis } = progress;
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
