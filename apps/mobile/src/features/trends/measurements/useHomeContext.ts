import { targetWeight } from '@steadwell/domain/goals';
import {
  type Circumstances,
  circumstancesOn,
  type Warning,
  warningFor,
} from '@steadwell/domain/measurements';
import { dateIn } from '@steadwell/domain/plan';
import type { Goal, HealthProfile, Measurement } from '@steadwell/domain/records';
import { weightTargetOf } from '@steadwell/domain/stats';
import type { Trend } from '@steadwell/domain/trends';
import { useMemo } from 'react';

import { useCircumstances } from '@/hooks/useCircumstances';
import { useZone } from '@/hooks/useClock';
import { useHealthProfile } from '@/state/profile';
import { useRecords } from '@/state/records';
import { useTrends } from '@/state/trends';

/** All that home readings are judged and drawn with. */
export interface HomeContext {
  readonly circumstances: Circumstances;
  /** By the limits of the reading's own day, since children grow and pregnancies end. */
  readonly warningOf: (reading: Measurement) => Warning | undefined;
  readonly targets: HealthProfile['targets'];
  readonly targetKg: number | null;
  readonly labGlucose: Trend | undefined;
  readonly zone: string;
}

export function useHomeContext(goal?: Goal): HomeContext {
  const [circumstances, profile, zone] = [useCircumstances(), useHealthProfile(), useZone()];
  const goals = useRecords('goals').records;
  const targetKg = (goal && targetWeight(goal)) ?? weightTargetOf(goals);
  const labGlucose = useTrends().trends.get('glucose');
  return useMemo(
    () => ({
      circumstances,
      warningOf: (reading) => warningFor(reading, circumstancesOn(dateIn(reading.takenAt, zone), profile)),
      targets: profile.targets,
      targetKg,
      labGlucose,
      zone,
    }),
    [circumstances, profile, targetKg, labGlucose, zone],
  );
}
