import { isOutOfRange } from '../labs';
import { isHighPressure, isPressureCrisis } from '../measurements';
import type { Measurement, PlanItem } from '../records';
import type { Trend } from '../trends';

/** A missed dose stays flagged for this long. */
export const RECENT_DAYS = 7;

export interface MissedMedication {
  readonly item: PlanItem;
  readonly missed: number;
}

export type Concern = { readonly key: string; readonly urgent: boolean } & (
  | { readonly kind: 'biomarker'; readonly trend: Trend }
  | { readonly kind: 'pressure'; readonly reading: Measurement }
  | ({ readonly kind: 'medication' } & MissedMedication)
);

export interface HealthFacts {
  readonly trends: readonly Trend[];
  readonly measurements: readonly Measurement[];
  readonly missed: readonly MissedMedication[];
}

function pressureConcerns(measurements: readonly Measurement[]): Concern[] {
  let reading: Measurement | undefined;
  for (const one of measurements) {
    if (
      one.metric === 'blood_pressure' &&
      (!reading || one.takenAt + one.updatedAt > reading.takenAt + reading.updatedAt)
    )
      reading = one;
  }
  if (!reading || !isHighPressure(reading)) return [];
  return [{ kind: 'pressure', key: reading.id, urgent: isPressureCrisis(reading), reading }];
}

/** What is wrong now, the urgent first. Nothing is stored, so a concern clears as soon as it stops being true. */
export function currentConcerns({ trends, measurements, missed }: HealthFacts): Concern[] {
  return [
    ...pressureConcerns(measurements),
    ...missed.map((one): Concern => ({ kind: 'medication', key: one.item.id, urgent: false, ...one })),
    ...trends
      .filter(({ latest }) => isOutOfRange(latest.biomarker))
      .map((trend): Concern => ({
        kind: 'biomarker',
        key: trend.key,
        urgent: trend.latest.biomarker.critical,
        trend,
      })),
  ].sort((a, b) => Number(b.urgent) - Number(a.urgent));
}
