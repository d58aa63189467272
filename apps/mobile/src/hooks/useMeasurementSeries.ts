import type { Series } from '@steadwell/domain/measurements';
import type { Measurement } from '@steadwell/domain/records';
import { useMemo } from 'react';

import { sharedSeries } from '@/state/measurementSeries';
import { type Loaded, useRecords } from '@/state/records';

import { useCurrentMinute } from './useClock';

export function useMeasurementSeries(): Loaded<Measurement> & { series: readonly Series[] } {
  const [{ records, loaded }, now] = [useRecords('measurements'), useCurrentMinute()];
  const series = useMemo(() => sharedSeries(records, now), [records, now]);
  return { records, loaded, series };
}
