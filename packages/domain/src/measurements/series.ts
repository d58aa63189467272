import { groupBy } from '../plan/groupBy';
import { BUILT_IN_METRICS, builtInMetric, type Measurement, standardReading } from '../records';
import { CLOCK_TOLERANCE_MS } from '../sync/clock';
import { foldText } from '../text';
import { MINUTE_MS } from '../time';
import { METRIC_UNITS, metricLabel } from './readings';

/** Screens read the clock once a minute, and two devices never agree exactly. */
const CLOCK_SLACK_MS = MINUTE_MS + CLOCK_TOLERANCE_MS;

/** Readings that belong on one chart. */
export type Series = {
  key: string;
  metric: string;
  label: string;
  unit: string;
  /** Oldest first. */
  readings: Measurement[];
  latest: Measurement;
};

export function oldestFirst(measurements: readonly Measurement[]): Measurement[] {
  const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);
  return [...measurements].sort((a, b) => compare(a.takenAt, b.takenAt) || compare(a.updatedAt, b.updatedAt));
}

function lastMoment(now: Date): string {
  return new Date(now.getTime() + CLOCK_SLACK_MS).toISOString();
}

/** Oldest first, without those that a wrong clock dated in the future: none of them may pass for the latest. */
export function takenBy(measurements: readonly Measurement[], now: Date): Measurement[] {
  const last = lastMoment(now);
  return oldestFirst(measurements.filter(({ takenAt }) => takenAt <= last));
}

export function datedAhead(measurements: readonly Measurement[], now: Date): Measurement[] {
  const last = lastMoment(now);
  return oldestFirst(measurements.filter(({ takenAt }) => takenAt > last)).map(standardReading);
}

/** Of a standard reading. "Peak flow" and "peak flow" are one series; in L/min and in L/s they are two. */
export function seriesKeyOf({ metric, unit }: Pick<Measurement, 'metric' | 'unit'>): string {
  return builtInMetric(metric) === metric ? metric : `${foldText(metric)}|${foldText(unit)}`;
}

/** The pulse that was taken with a blood pressure, as a reading of its own with the same id. */
export function pulseOf<Held extends Pick<Measurement, 'metric' | 'pulse'>>(reading: Held): Held[] {
  if (reading.metric !== 'blood_pressure' || typeof reading.pulse !== 'number') return [];
  return [
    {
      ...reading,
      metric: 'pulse',
      value: reading.pulse,
      value2: null,
      pulse: null,
      unit: METRIC_UNITS.pulse,
    },
  ];
}

/** Built-in metrics first, then the person's own by name. */
export function measurementSeries(measurements: readonly Measurement[], now: Date): Series[] {
  const all = takenBy(measurements, now).flatMap((reading) => [
    standardReading(reading),
    ...pulseOf(reading),
  ]);
  const groups = groupBy(all, seriesKeyOf);
  const keys = new Set([...BUILT_IN_METRICS, ...[...groups.keys()].sort()]);
  return [...keys].flatMap((key) => {
    const readings = groups.get(key) ?? [];
    const latest = readings.at(-1);
    if (!latest) return [];
    const { metric, unit } = latest;
    return [{ key, metric, label: key === metric ? metricLabel(metric) : metric, unit, readings, latest }];
  });
}
