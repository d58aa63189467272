import { measurementsOfGoal, planOfGoal, targetWeight } from '@steadwell/domain/goals';
import { measurementSeries, type Series } from '@steadwell/domain/measurements';
import type { Clock, DateRange, Plan } from '@steadwell/domain/plan';
import type { Goal } from '@steadwell/domain/records';
import { type PlanStats, planStats, readingsWithin, weightTargetOf } from '@steadwell/domain/stats';
import { useMemo } from 'react';

import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlan } from '@/state/plan';
import { useRecords } from '@/state/records';

/** All that the screen and the PDF show of a period. */
export interface Stats extends PlanStats {
  readonly range: DateRange;
  readonly goal: Goal | undefined;
  readonly series: readonly Series[];
  readonly targetKg: number | null;
  /** Of every goal: a doctor needs all current medicines, whichever goal is reported on. */
  readonly plan: Plan;
  readonly clock: Clock;
}

/** Null until the period's records are read. */
export function useStats({ from, to }: DateRange, goal: Goal | undefined): Stats | null {
  const clock = usePlanClock();
  const { plan, loaded } = usePlan({ from, to });
  const goals = useRecords('goals').records;
  const measurements = useRecords('measurements');
  const isReady = !useIsFirstSync() && loaded && measurements.loaded;

  return useMemo(() => {
    if (!isReady) return null;
    const range = { from, to };
    const readings = readingsWithin(measurements.records, range, clock.zone);
    return {
      ...planStats(goal ? planOfGoal(plan, goal.id) : plan, range, clock),
      series: measurementSeries(goal ? measurementsOfGoal(goal, readings, clock.zone) : readings),
      targetKg: goal ? targetWeight(goal) : weightTargetOf(goals),
      range,
      goal,
      plan,
      clock,
    };
  }, [isReady, from, to, goal, goals, plan, measurements.records, clock]);
}
