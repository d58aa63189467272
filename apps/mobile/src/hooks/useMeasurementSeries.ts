import { measurementSeries, type Series } from '@steadwell/domain/measurements';
import type { Measurement } from '@steadwell/domain/records';

import { type Loaded, useRecords } from '@/state/records';

import { useCurrentMinute } from './useClock';

/** Every screen shares one build for each state of the readings and each minute. */
const builds = new WeakMap<readonly Measurement[], { now: Date; series: readonly Series[] }>();

function build(records: readonly Measurement[], now: Date): readonly Series[] {
  const known = builds.get(records);
  if (known?.now === now) return known.series;
  const series = measurementSeries(records, now);
  builds.set(records, { now, series });
  return series;
}

export function useMeasurementSeries(): Loaded<Measurement> & { series: readonly Series[] } {
  const { records, loaded } = useRecords('measurements');
  return { records, loaded, series: build(records, useCurrentMinute()) };
}
