import { addDays } from '@steadwell/domain/plan';
import {
  MISSED_RETEST_DAYS,
  type News,
  NEWS_DAYS,
  type NewsKind,
  type Retest,
  retestsOf,
  whatChanged,
} from '@steadwell/domain/trends';
import { useMemo } from 'react';

import type { IconName, Tone } from '@/components';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { usePlan } from '@/state/plan';
import { useRecords } from '@/state/records';
import { useTrends } from '@/state/trends';

export const NEWS_LOOKS: Readonly<Record<NewsKind, { icon: IconName; tone: Tone }>> = {
  newlyOut: { icon: 'alert-circle-outline', tone: 'caution' },
  sudden: { icon: 'flash-outline', tone: 'info' },
  drifting: { icon: 'analytics-outline', tone: 'info' },
  retestDue: { icon: 'calendar-outline', tone: 'info' },
  backInRange: { icon: 'checkmark-circle-outline', tone: 'good' },
};

export function useRetests(): ReadonlyMap<string, Retest> {
  const { trends } = useTrends();
  const results = useRecords('lab-results').records;
  const clock = usePlanClock();
  const { plan, loaded } = useWhileFocused(usePlan({ from: addDays(useToday(), -MISSED_RETEST_DAYS) }));
  // Until the decisions are read, an examination that was done would look missed.
  return useMemo(
    () => retestsOf(loaded ? [...trends.values()] : [], results, plan, clock),
    [loaded, trends, results, plan, clock],
  );
}

export function useNews(): readonly News[] {
  const [{ trends }, today, retests] = [useTrends(), useToday(), useRetests()];
  return useMemo(
    () => whatChanged([...trends.values()], addDays(today, -NEWS_DAYS), retests),
    [trends, today, retests],
  );
}
