import { movesTrend } from '@steadwell/catalogue/medicines';
import type { UnitScale } from '@steadwell/domain/labs';
import type { Series } from '@steadwell/domain/measurements';
import type { Clock, Plan } from '@steadwell/domain/plan';
import type { HealthProfile, Measurement, Preferences } from '@steadwell/domain/records';
import {
  laneCourses,
  medicinesMoving,
  type Retest,
  scaleOfTrend,
  type ShownPoint,
  type ShownTarget,
  showPoint,
  suggestedLanes,
  targetIn,
  type Trend,
} from '@steadwell/domain/trends';
import { useMemo } from 'react';

import type { ChartLane } from '@/components/chart';
import { useToday } from '@/hooks/useClock';
import { useMeasurementSeries } from '@/hooks/useMeasurementSeries';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { usePlan, usePlanHistory } from '@/state/plan';
import { usePreferences } from '@/state/preferences';
import { useHealthProfile } from '@/state/profile';
import { chosenUnit } from '@/state/trends';

import { useRetests } from './news';

/** All that a trend is shown with. */
export interface ViewContext {
  /** Whatever counts its doses first reads their dates with `usePlanHistory`, or those taken count as missed. */
  readonly plan: Plan;
  /** All that could have a lane. */
  readonly courses: Plan;
  readonly hasHomeSeries: boolean;
  readonly homeSeries: readonly Series[];
  readonly retests: ReadonlyMap<string, Retest>;
  readonly preferences: Preferences;
  readonly profile: HealthProfile;
  readonly clock: Clock;
}

export function useViewContext(): ViewContext {
  const [preferences, profile, clock, retests] = [
    usePreferences(),
    useHealthProfile(),
    usePlanClock(),
    useRetests(),
  ];
  const { plan } = useWhileFocused(usePlan({ from: useToday() }));
  const { series: homeSeries, loaded: hasHomeSeries } = useMeasurementSeries();
  const courses = useMemo(() => laneCourses(plan, clock), [plan, clock]);
  return useMemo(
    () => ({ plan, courses, hasHomeSeries, homeSeries, retests, preferences, profile, clock }),
    [plan, courses, hasHomeSeries, homeSeries, retests, preferences, profile, clock],
  );
}

/** Reads the doses that these lanes draw one by one. The others are drawn from their schedules alone. */
export function useLaneDoses(lanes: readonly ChartLane[] = []): void {
  const today = useToday();
  const sparse = lanes.flatMap(({ stretches }) => stretches).filter(({ runs }) => runs.length === 0);
  usePlanHistory({ from: sparse.map(({ from }) => from).sort()[0] ?? today });
}

/** A trend as the person has chosen to see it. The screen and the PDF both start from this. */
export interface TrendView extends Pick<ViewContext, 'courses' | 'clock'> {
  readonly trend: Trend;
  readonly scale: UnitScale;
  readonly points: readonly ShownPoint[];
  readonly latest: ShownPoint;
  /** False where all results are in words. */
  readonly hasChart: boolean;
  readonly lanes: Plan;
  /** The medicines that commonly move this test, shown or not, and whatever else has a lane. */
  readonly bearing: Plan;
  readonly target: ShownTarget | null;
  readonly retest: Retest | undefined;
  /** Of the same substance, in the trend's standard unit. */
  readonly homeReadings: readonly Measurement[];
}

export function trendView(trend: Trend, context: ViewContext): TrendView {
  const { courses, homeSeries, retests, preferences, profile, clock } = context;
  const { key } = trend;
  const scale = scaleOfTrend(trend, chosenUnit(trend, preferences));
  const latest = showPoint(trend.latest, scale);
  const points = trend.points.map((point) => (point === trend.latest ? latest : showPoint(point, scale)));
  const hasChart = points.some(({ shown }) => shown.value !== null);
  const itemIds = hasChart ? preferences.trends?.[key]?.laneItemIds : [];
  const lanes = itemIds
    ? courses.filter(({ item }) => itemIds.includes(item.id))
    : suggestedLanes(courses, key, clock, movesTrend);
  return {
    trend,
    scale,
    points,
    latest,
    hasChart,
    lanes,
    courses,
    clock,
    bearing: [...new Set([...medicinesMoving(courses, key, movesTrend), ...lanes])],
    target: targetIn(profile.targets?.[key], trend, scale),
    retest: retests.get(key),
    homeReadings: (key === 'glucose' && homeSeries.find((series) => series.key === key)?.readings) || [],
  };
}

export function useTrendView(trend: Trend): TrendView {
  const context = useViewContext();
  return useMemo(() => trendView(trend, context), [trend, context]);
}
