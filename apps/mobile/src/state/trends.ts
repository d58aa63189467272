import type { LabResult } from '@steadwell/domain/labs';
import { buildTrends, type Trend } from '@steadwell/domain/trends';

import { useRecords } from './records';

/** Every screen shares one build for each state of the lab results. */
const built = new WeakMap<readonly LabResult[], ReadonlyMap<string, Trend>>();

function trendsOf(results: readonly LabResult[]): ReadonlyMap<string, Trend> {
  const trends = built.get(results) ?? buildTrends(results);
  built.set(results, trends);
  return trends;
}

export function useTrends(): { trends: ReadonlyMap<string, Trend>; loaded: boolean } {
  const { records, loaded } = useRecords('lab-results');
  return { trends: trendsOf(records), loaded };
}
