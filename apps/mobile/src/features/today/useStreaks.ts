import { lastDays, type Plan, streakOf } from '@steadwell/domain/plan';
import { useDeferredValue, useMemo } from 'react';

import { streakText } from '@/features/planItems';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlanHistory } from '@/state/plan';

/** Today reads no further back, so that it stays quick. A habit's own page has the full count. */
const LOOK_BACK_DAYS = 30;
const SHORTEST_STREAK = 2;

/** The streaks worth showing, in words, by plan item. */
export function useStreaks(plan: Plan, isShown: boolean): ReadonlyMap<string, string> {
  const clock = usePlanClock();
  const isWanted = isShown && plan.some(({ item }) => item.type === 'habit');
  const loaded = usePlanHistory(lastDays(isWanted ? LOOK_BACK_DAYS : 1, clock));
  const counted = useDeferredValue(isWanted && loaded ? plan : null, null);
  return useMemo(() => {
    const streaks = new Map<string, string>();
    for (const course of counted?.filter(({ item }) => item.type === 'habit') ?? []) {
      const streak = streakOf(course, clock, LOOK_BACK_DAYS);
      if (streak.days >= SHORTEST_STREAK) streaks.set(course.item.id, streakText(streak));
    }
    return streaks;
  }, [counted, clock]);
}
