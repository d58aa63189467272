import { movesTrend } from '@steadwell/catalogue/medicines';
import type { UnitScale } from '@steadwell/domain/labs';
import { measurementSeries, type Series } from '@steadwell/domain/measurements';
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

import { usePlanClock } from '@/hooks/usePlanClock';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { usePlan } from '@/state/plan';
import { usePreferences } from '@/state/preferences';
import { useHealthProfile } from '@/state/profile';
import { useRecords } from '@/state/records';
import { chosenUnit } from '@/state/trends';

import { useRetests } from './news';

/** All that a trend is shown with. */
export interface ViewContext {
  readonly plan: Plan;
  /** All that could have a lane. */
  readonly courses: Plan;
  /** Until it is read, a dose that was taken would count as missed. */
  readonly hasHistory: boolean;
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
  const { plan, loaded } = useWhileFocused(usePlan());
  const measurements = useRecords('measurements');
  const hasHistory = loaded && measurements.loaded;
  const courses = useMemo(() => laneCourses(plan, clock), [plan, clock]);
  const homeSeries = useMemo(
    () => measurementSeries(measurements.records, clock.now),
    [measurements.records, clock],
  );
  return useMemo(
    () => ({ plan, courses, hasHistory, homeSeries, retests, preferences, profile, clock }),
    [plan, courses, hasHistory, homeSeries, retests, preferences, profile, clock],
  );
}

/** A trend as the person has chosen to see it. The screen and the PDF both start from this. */
export interface TrendView extends Pick<ViewContext, 'courses' | 'hasHistory' | 'clock'> {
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
  const { courses, hasHistory, homeSeries, retests, preferences, profile, clock } = context;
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
    hasHistory,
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
