import { measurementsOfGoal, planOfGoal } from '@steadwell/domain/goals';
import type { Series } from '@steadwell/domain/measurements';
import type { Clock, DateRange, Plan } from '@steadwell/domain/plan';
import type { Goal } from '@steadwell/domain/records';
import { type PlanStats, planStats, seriesWithin } from '@steadwell/domain/stats';
import { useMemo } from 'react';

import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { useMeasurementSeries } from '@/hooks/useMeasurementSeries';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlan } from '@/state/plan';

/** All that the screen and the PDF show of a period. */
export interface Stats extends PlanStats {
  readonly range: DateRange;
  readonly goal: Goal | undefined;
  /** Every reading, wherever it was logged. What the goal measures comes first. */
  readonly series: readonly Series[];
  /** Of every goal: a doctor needs all current medicines, whichever goal is reported on. */
  readonly plan: Plan;
  readonly clock: Clock;
}

/** Null until the period's records are read. */
export function useStats({ from, to }: DateRange, goal: Goal | undefined): Stats | null {
  const clock = usePlanClock();
  const { plan, loaded } = usePlan({ from, to });
  const measurements = useMeasurementSeries();
  const isReady = !useIsFirstSync() && loaded && measurements.loaded;

  return useMemo(() => {
    if (!isReady) return null;
    const range = { from, to };
    const own = new Set(
      goal && measurementsOfGoal(goal, measurements.records, clock.zone).map(({ id }) => id),
    );
    const rank = ({ readings }: Series): number => Number(readings.some(({ id }) => own.has(id)));
    return {
      ...planStats(goal ? planOfGoal(plan, goal.id) : plan, range, clock),
      series: seriesWithin(measurements.series, range, clock.zone).sort((a, b) => rank(b) - rank(a)),
      range,
      goal,
      plan,
      clock,
    };
  }, [isReady, from, to, goal, plan, measurements.records, measurements.series, clock]);
}
