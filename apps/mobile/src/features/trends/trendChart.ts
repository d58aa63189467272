import { type Biomarker, type Flag, FLAG_LABELS } from '@steadwell/domain/labs';
import { addDays, dateIn, type DateRange, daysBetween } from '@steadwell/domain/plan';
import { laneStretches, methodChanges, methodOf, type ShownPoint } from '@steadwell/domain/trends';

import {
  type ChartLane,
  type ChartPoint,
  type ChartSpec,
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

function sideOf({ comparator }: Biomarker): ChartPoint['beyond'] {
  if (!comparator) return undefined;
  return comparator.startsWith('<') ? 'below' : 'above';
}

/** Results in words have no place on a chart, and are left out. */
export function chartPoints(points: readonly ShownPoint[]): ChartPoint[] {
  return points.flatMap(({ sampleDate, reading: { value, refLow, refHigh }, label, biomarker, fasting }) => {
    if (value === null) return [];
    const mark = MARKS[biomarker.critical ? 'critical' : (biomarker.flag ?? 'unrated')];
    return [
      {
        atMs: noonMs(sampleDate),
        value,
        label,
        mark,
        fasting,
        beyond: sideOf(biomarker),
        low: refLow,
        high: refHigh,
      },
    ];
  });
}

function lanesWithin(dates: DateRange, { lanes, clock }: TrendView): ChartLane[] {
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

/** The chart of a period, and the results that its points stand for. */
export function trendChart(view: TrendView, period: Period): { spec: ChartSpec; points: ShownPoint[] } {
  const { trend, lanes, clock } = view;
  const today = dateIn(clock.now, clock.zone);
  const last = trend.latest.sampleDate;
  // A medicine is often started because of the latest result, so lanes run on to today.
  const to = lanes.length > 0 && today > last ? today : last;
  const first = view.points[0]?.sampleDate ?? last;
  // A lone result gets as much time before it as after, so that it stands in the middle.
  const all = { from: first === last ? addDays(last, -daysBetween(last, to)) : first, to };
  const dates = datesOf(period, today, all);
  const points = view.points.filter(
    ({ reading, sampleDate }) => reading.value !== null && sampleDate >= dates.from,
  );
  const spec: ChartSpec = {
    span: spanOfDates(dates),
    lines: [{ color: 'action', points: chartPoints(points) }],
    events: methodChanges(points).map((point) => ({
      atMs: noonMs(point.sampleDate),
      label: `Changed to ${methodOf(point)}`,
    })),
    lanes: lanesWithin(dates, view),
  };
  return { spec, points };
}
