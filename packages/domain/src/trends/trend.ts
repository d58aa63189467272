import { isOutOfRange, type LabResult } from '../labs';
import { cached } from '../plan/cached';
import { groupBy } from '../plan/groupBy';
import type { CalendarDate } from '../records';
import { type OwnValue, trendKeyOf, type TrendPoint } from './point';
import { samplePoints } from './samples';
import { timingKind } from './timing';

export interface Trend {
  readonly key: string;
  readonly name: string;
  /** Oldest first, by sample date. */
  readonly points: readonly TrendPoint[];
  /** Of the latest day's points the one that matters most, so that a normal one hides no other. */
  readonly latest: TrendPoint;
}

function weightOf({ biomarker }: TrendPoint): number {
  return Number(biomarker.critical) + Number(isOutOfRange(biomarker));
}

export function pointsOn({ points }: Pick<Trend, 'points'>, date: CalendarDate): TrendPoint[] {
  return points.filter(({ sampleDate }) => sampleDate === date);
}

/** Of the points on this one's day, the one that matters most. */
export function chiefOfDay(trend: Pick<Trend, 'points'>, point: TrendPoint): TrendPoint {
  return pointsOn(trend, point.sampleDate).reduce(
    (chief, each) => (weightOf(each) > weightOf(chief) ? each : chief),
    point,
  );
}

/** A line of one test keeps that test's name: urea nitrogen must not pass for urea. */
function nameOf(points: readonly TrendPoint[], { biomarker }: TrendPoint): string {
  const isOneTest = points.every((point) => point.biomarker.code === biomarker.code);
  return isOneTest ? biomarker.name : (biomarker.analyte?.trendName ?? biomarker.name);
}

/** From `samplePoints`. */
export function trendsOfPoints(all: readonly TrendPoint[]): Map<string, Trend> {
  const trends = new Map<string, Trend>();
  for (const [key, points] of groupBy(all, ({ biomarker }) => trendKeyOf(biomarker))) {
    const last = points.at(-1);
    if (last)
      trends.set(key, { key, name: nameOf(points, last), points, latest: chiefOfDay({ points }, last) });
  }
  return trends;
}

export function buildTrends(results: readonly LabResult[], own?: readonly OwnValue[]): Map<string, Trend> {
  return trendsOfPoints(samplePoints(results, own));
}

function comparableAmong(points: Trend['points'], to: TrendPoint): TrendPoint[] {
  const kind = timingKind(to.timing);
  const isAlone = pointsOn({ points }, to.sampleDate).length < 2;
  const earlier = points.filter(({ sampleDate }) => sampleDate < to.sampleDate);
  return [...groupBy(earlier, ({ sampleDate }) => sampleDate).values()].flatMap((day) => {
    const alike = day.filter(({ timing }) => timingKind(timing) === kind);
    if (alike.length > 0 || day.length > 1) return alike.slice(-1);
    return day.filter(({ timing }) => timing === null || (kind === null && isAlone));
  });
}

/** A screen asks this several times about each trend's latest point. */
const comparisons = new WeakMap<Trend['points'], Map<TrendPoint, readonly TrendPoint[]>>();

/**
 * What a point can fairly be compared with: one point of each earlier day, oldest first. A morning cortisol is
 * never set against an evening one. A sample whose timing nobody gave passes for any, if it stands alone.
 */
export function comparableBefore({ points }: Pick<Trend, 'points'>, to: TrendPoint): readonly TrendPoint[] {
  const known = cached(comparisons, points, () => new Map<TrendPoint, readonly TrendPoint[]>());
  return cached(known, to, () => comparableAmong(points, to));
}
