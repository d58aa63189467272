import type { UnitScale } from '@steadwell/domain/labs';
import type { Clock, Plan } from '@steadwell/domain/plan';
import {
  chosenLanes,
  laneCourses,
  methodOf,
  scaleOfTrend,
  type ShownPoint,
  showPoint,
  type Trend,
} from '@steadwell/domain/trends';
import { useMemo } from 'react';

import { dotted } from '@/core/format';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { usePlan } from '@/state/plan';
import { type TrendChoice, useTrendChoices } from '@/state/trendChoices';

/** A trend as the person has chosen to see it. The screen and the PDF both start from this. */
export interface TrendView {
  readonly trend: Trend;
  readonly scale: UnitScale;
  readonly points: readonly ShownPoint[];
  /** False where all results are in words. */
  readonly hasChart: boolean;
  readonly lanes: Plan;
  readonly clock: Clock;
}

export function trendView(
  trend: Trend,
  choice: TrendChoice | undefined,
  courses: Plan,
  clock: Clock,
): TrendView {
  const scale = scaleOfTrend(trend, choice?.unit);
  const points = trend.points.map((point) => showPoint(point, scale));
  const hasChart = points.some(({ reading }) => reading.value !== null);
  const lanes = hasChart ? chosenLanes(courses, trend.key, clock, choice?.laneItemIds) : [];
  return { trend, scale, points, hasChart, lanes, clock };
}

export interface LiveTrendView extends TrendView {
  /** All that could have a lane. */
  readonly courses: Plan;
  /** Until it is read, a dose that was taken would count as missed. */
  readonly hasHistory: boolean;
}

export function useTrendView(trend: Trend): LiveTrendView {
  const choice = useTrendChoices().choices[trend.key];
  const clock = usePlanClock();
  const { plan, loaded } = useWhileFocused(usePlan());
  return useMemo(() => {
    const courses = laneCourses(plan, clock);
    return { ...trendView(trend, choice, courses, clock), courses, hasHistory: loaded };
  }, [trend, choice, plan, loaded, clock]);
}

export function resultText({ label, unit }: ShownPoint): string {
  return `${label} ${unit}`.trim();
}

/** "Fasting · direct" */
export function sampleNotes(point: ShownPoint): string {
  return dotted(point.fasting && 'Fasting', methodOf(point));
}
