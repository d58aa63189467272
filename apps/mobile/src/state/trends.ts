import type { LabResult } from '@steadwell/domain/labs';
import type { OwnValues, Preferences } from '@steadwell/domain/records';
import {
  ownValuesOf,
  samplePoints,
  type Trend,
  type TrendPoint,
  trendsOfPoints,
  unitOfSystem,
} from '@steadwell/domain/trends';

import { loadRecords, useRecords } from './records';

interface Built {
  readonly points: readonly TrendPoint[];
  readonly trends: ReadonlyMap<string, Trend>;
}

/** Every screen shares one build for each state of the lab results and the patient's own values. */
const builds = new WeakMap<readonly LabResult[], { own: readonly OwnValues[]; built: Built }>();

function build(results: readonly LabResult[], own: readonly OwnValues[]): Built {
  const known = builds.get(results);
  if (known?.own === own) return known.built;
  const points = samplePoints(results, ownValuesOf(own, results));
  const built = { points, trends: trendsOfPoints(points) };
  builds.set(results, { own, built });
  return built;
}

export function useTrends(): Built & { loaded: boolean } {
  const [results, own] = [useRecords('lab-results'), useRecords('own-values')];
  return { ...build(results.records, own.records), loaded: results.loaded && own.loaded };
}

export async function loadTrends(): Promise<Built> {
  return build(await loadRecords('lab-results'), await loadRecords('own-values'));
}

/** The unit that a trend is shown in everywhere. Undefined means as its latest report printed it. */
export function chosenUnit(trend: Trend, { trends, glucoseUnit }: Preferences): string | undefined {
  return trends?.[trend.key]?.unit ?? (trend.key === 'glucose' ? glucoseUnit : null) ?? unitOfSystem(trend);
}
