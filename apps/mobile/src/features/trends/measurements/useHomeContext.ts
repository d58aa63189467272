import { targetWeight } from '@steadwell/domain/goals';
import type { Circumstances } from '@steadwell/domain/measurements';
import type { Goal, HealthProfile } from '@steadwell/domain/records';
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
  readonly targets: HealthProfile['targets'];
  readonly targetKg: number | null;
  readonly labGlucose: Trend | undefined;
  readonly zone: string;
}

export function useHomeContext(goal?: Goal): HomeContext {
  const [circumstances, { targets }, zone] = [useCircumstances(), useHealthProfile(), useZone()];
  const goals = useRecords('goals').records;
  const targetKg = (goal && targetWeight(goal)) ?? weightTargetOf(goals);
  const labGlucose = useTrends().trends.get('glucose');
  return useMemo(
    () => ({ circumstances, targets, targetKg, labGlucose, zone }),
    [circumstances, targets, targetKg, labGlucose, zone],
  );
}
