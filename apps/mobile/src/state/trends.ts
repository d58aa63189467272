import type { LabResult } from '@steadwell/domain/labs';
import type { Preferences } from '@steadwell/domain/records';
import {
  samplePoints,
  type Trend,
  type TrendPoint,
  trendsOfPoints,
  unitOfSystem,
} from '@steadwell/domain/trends';

import { useRecords } from './records';

interface Built {
  readonly points: readonly TrendPoint[];
  readonly trends: ReadonlyMap<string, Trend>;
}

/** Every screen shares one build for each state of the lab results. */
const builds = new WeakMap<readonly LabResult[], Built>();

function build(results: readonly LabResult[]): Built {
  const points = samplePoints(results);
  const built = { points, trends: trendsOfPoints(points) };
  builds.set(results, built);
  return built;
}

export function useTrends(): Built & { loaded: boolean } {
  const { records, loaded } = useRecords('lab-results');
  return { ...(builds.get(records) ?? build(records)), loaded };
}

/** The unit that a trend is shown in everywhere. Undefined means as its latest report printed it. */
export function chosenUnit(trend: Trend, { trends, glucoseUnit }: Preferences): string | undefined {
  return trends?.[trend.key]?.unit ?? (trend.key === 'glucose' ? glucoseUnit : null) ?? unitOfSystem(trend);
}
