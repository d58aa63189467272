import { groupBy } from '../plan/groupBy';
import { BUILT_IN_METRICS, builtInMetric, type Measurement } from '../records';
import { foldText } from '../text';
import { metricLabel } from './readings';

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

/** "Pulse" and "pulse" are one series. Glucose in mg/dL and in mmol/L are two. */
export function seriesKeyOf({ metric, unit }: Pick<Measurement, 'metric' | 'unit'>): string {
  return builtInMetric(metric) ?? `${foldText(metric)}|${foldText(unit)}`;
}

/** Built-in metrics first, then the person's own by name. */
export function measurementSeries(measurements: readonly Measurement[]): Series[] {
  const groups = groupBy(oldestFirst(measurements), seriesKeyOf);
  const keys = new Set([...BUILT_IN_METRICS, ...[...groups.keys()].sort()]);
  return [...keys].flatMap((key) => {
    const readings = groups.get(key) ?? [];
    const latest = readings[readings.length - 1];
    if (!latest) return [];
    return [
      { key, metric: latest.metric, label: metricLabel(latest.metric), unit: latest.unit, readings, latest },
    ];
  });
}
