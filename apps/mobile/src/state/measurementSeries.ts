import { datedAhead, measurementSeries, type Series } from '@steadwell/domain/measurements';
import type { Measurement } from '@steadwell/domain/records';

const builds = new WeakMap<readonly Measurement[], { aheadCount: number; series: readonly Series[] }>();

/** Every screen shares one build, until the readings change or the clock passes one of them. */
export function sharedSeries(records: readonly Measurement[], now: Date): readonly Series[] {
  const [known, aheadCount] = [builds.get(records), datedAhead(records, now).length];
  if (known?.aheadCount === aheadCount) return known.series;
  const series = measurementSeries(records, now);
  builds.set(records, { aheadCount, series });
  return series;
}
