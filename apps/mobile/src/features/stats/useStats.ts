import { measurementsOfGoal, planOfGoal } from '@steadwell/domain/goals';
import type { Series } from '@steadwell/domain/measurements';
import type { Clock, DateRange, Plan } from '@steadwell/domain/plan';
import type { Goal } from '@steadwell/domain/records';
import { type PlanStats, seriesWithin } from '@steadwell/domain/stats';
import { useMemo } from 'react';

import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { useMeasurementSeries } from '@/hooks/useMeasurementSeries';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlan } from '@/state/plan';

import { usePlanStats } from './usePlanStats';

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

  const range = useMemo(() => ({ from, to }), [from, to]);
  const courses = useMemo(() => (goal ? planOfGoal(plan, goal.id) : plan), [plan, goal]);
  const counts = usePlanStats(isReady ? courses : null, range, clock);

  return useMemo(() => {
    if (!counts) return null;
    const own = new Set(
      goal && measurementsOfGoal(goal, measurements.records, clock.zone).map(({ id }) => id),
    );
    const rank = ({ readings }: Series): number => Number(readings.some(({ id }) => own.has(id)));
    const series = seriesWithin(measurements.series, range, clock.zone).sort((a, b) => rank(b) - rank(a));
    return { ...counts, series, range, goal, plan, clock };
  }, [counts, range, goal, plan, measurements.records, measurements.series, clock]);
}
