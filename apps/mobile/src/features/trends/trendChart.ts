import { type Biomarker, type Flag, FLAG_LABELS, type UnitScale } from '@steadwell/domain/labs';
import { addDays, type Clock, dateIn, type DateRange, daysBetween, type Plan } from '@steadwell/domain/plan';
import { readingsWithin } from '@steadwell/domain/stats';
import {
  comparableBefore,
  convert,
  laneStretches,
  methodChanges,
  methodOf,
  type ShownPoint,
  type ShownTarget,
  showPoint,
  targetLabel,
  timingKind,
  type Trend,
} from '@steadwell/domain/trends';

import {
  type ChartLane,
  type ChartPoint,
  type ChartSpec,
  type Drawing,
  drawSparkline,
  type Mark,
  noonMs,
  spanOfDates,
} from '@/components/chart';

import { datesOf, type Period } from './periods';
import type { TrendView } from './trendView';

const MARKS: Readonly<Record<Flag | 'critical' | 'unrated', Mark>> = {
  normal: { shape: 'circle', color: 'good', label: FLAG_LABELS.normal },
  high: { shape: 'up', color: 'caution', label: FLAG_LABELS.high },
  low: { shape: 'down', color: 'caution', label: FLAG_LABELS.low },
  abnormal: { shape: 'square', color: 'caution', label: FLAG_LABELS.abnormal },
  critical: { shape: 'diamond', color: 'error', label: 'Critical' },
  unrated: { shape: 'square', color: 'textSecondary', label: 'Not rated' },
};
const SPARKLINE_POINTS = 12;
const AT_HOME: Mark = { shape: 'circle', color: 'highlight', label: 'At home' };

function sideOf({ comparator }: Biomarker): ChartPoint['beyond'] {
  if (!comparator) return undefined;
  return comparator.startsWith('<') ? 'below' : 'above';
}

/** Results in words have no place on a chart, and are left out. */
function chartPoints(points: readonly ShownPoint[]): ChartPoint[] {
  const hasTimedDay = points.some(
    ({ sampleDate, timing }, index) =>
      points[index + 1]?.sampleDate === sampleDate && points[index + 1]?.timing !== timing,
  );
  return points.flatMap(
    ({ sampleDate, shown: { value, refLow, refHigh }, label, biomarker, fasting, timing, source }) => {
      if (value === null) return [];
      const mark = MARKS[biomarker.critical ? 'critical' : (biomarker.flag ?? 'unrated')];
      return [
        {
          atMs: noonMs(sampleDate),
          value,
          label,
          mark,
          fasting: fasting === true,
          own: source === 'patient',
          strand: hasTimedDay ? timingKind(timing) : null,
          beyond: sideOf(biomarker),
          low: refLow,
          high: refHigh,
        },
      ];
    },
  );
}

/** The latest result and those before it that it can be compared with. */
export function sparklineOf(trend: Trend, scale: UnitScale): Drawing {
  const line = [...comparableBefore(trend, trend.latest), trend.latest].slice(-SPARKLINE_POINTS);
  return drawSparkline(chartPoints(line.map((point) => showPoint(point, scale))));
}

export function lanesWithin(dates: DateRange, lanes: Plan, clock: Clock): ChartLane[] {
  return lanes
    .map((course): ChartLane => {
      const { title, type } = course.item;
      const stretches = laneStretches(course, dates, clock);
      if (type === 'medication') return { title, color: 'highlight', stretches };
      // A habit's details are instructions, too long for a label.
      return { title, color: 'info', stretches: stretches.map((stretch) => ({ ...stretch, dose: null })) };
    })
    .filter(({ stretches }) => stretches.length > 0);
}

export function targetLevels(target: ShownTarget | null): NonNullable<ChartSpec['levels']> {
  if (!target) return [];
  const label = `Your target: ${targetLabel(target)}`;
  return [target.low, target.high].flatMap((value) =>
    value === null ? [] : [{ value, label, color: 'info' }],
  );
}

function homePoints({ homeReadings, scale, clock }: TrendView, dates: DateRange): ChartPoint[] {
  return readingsWithin(homeReadings, dates, clock.zone).map(({ takenAt, value, unit }) => ({
    atMs: Date.parse(takenAt),
    value: convert(value, { unit, factor: 1 }, scale),
    label: '',
    mark: AT_HOME,
  }));
}

function datesOfTrend({ trend, lanes, homeReadings, retest, clock }: TrendView, period: Period): DateRange {
  const today = dateIn(clock.now, clock.zone);
  const [first, last] = [(trend.points[0] ?? trend.latest).sampleDate, trend.latest.sampleDate];
  // A medicine is often started because of the latest result, so lanes run on to today.
  const reached = lanes.length + homeReadings.length > 0 && today > last ? today : last;
  const to = retest?.itemId && retest.date > reached ? retest.date : reached;
  // A lone result gets as much time before it as after, so that it stands in the middle.
  return datesOf(period, today, { from: first === last ? addDays(last, -daysBetween(last, to)) : first, to });
}

/** The chart of a period or of given dates, and the results that its points stand for. */
export function trendChart(
  view: TrendView,
  period: Period | DateRange,
): { spec: ChartSpec; points: ShownPoint[] } {
  const { lanes, retest, target, clock } = view;
  const dates = typeof period === 'object' ? period : datesOfTrend(view, period);
  const points = view.points.filter(
    ({ shown, sampleDate }) => shown.value !== null && sampleDate >= dates.from,
  );
  const spec: ChartSpec = {
    span: spanOfDates(dates),
    lines: [{ color: 'action', points: chartPoints(points) }],
    backdrop: homePoints(view, dates),
    levels: targetLevels(target),
    events: [
      ...methodChanges(points).map((point) => ({
        atMs: noonMs(point.sampleDate),
        label: `Changed to ${methodOf(point)}`,
      })),
      ...(retest?.itemId && retest.date >= dates.from
        ? [{ atMs: noonMs(retest.date), label: 'Retest' }]
        : []),
    ],
    lanes: lanesWithin(dates, lanes, clock),
  };
  return { spec, points };
}
