import { type Clock, type DateRange, daysBetween, type Plan } from '@steadwell/domain/plan';
import { type ItemStats, itemStats, type PlanStats, planStats, totalStats } from '@steadwell/domain/stats';
import { startTransition, useEffect, useMemo, useState } from 'react';

/** Days times items. More than this would hold the screen still. */
const MOST_AT_ONCE = 5000;

/**
 * Null until counted. Years are counted an item at a time, and while they are recounted the last figures for the
 * same items and dates stay.
 */
export function usePlanStats(plan: Plan | null, range: DateRange, clock: Clock): PlanStats | null {
  const isLong = (plan?.length ?? 0) * daysBetween(range.from, range.to) > MOST_AT_ONCE;
  const key = [range.from, range.to, plan?.map(({ item }) => item.id)].join();
  const [counted, setCounted] = useState<{ key: string; stats: PlanStats }>();

  useEffect(() => {
    if (!plan || !isLong) return undefined;
    const items: ItemStats[] = [];
    const countNext = (): void => {
      const course = plan[items.length];
      if (!course) return startTransition(() => setCounted({ key, stats: totalStats(items, range) }));
      items.push(itemStats(course, range, clock));
      timer = setTimeout(countNext);
    };
    let timer = setTimeout(countNext);
    return () => clearTimeout(timer);
  }, [plan, range, clock, isLong, key]);

  const atOnce = useMemo(
    () => (plan && !isLong ? planStats(plan, range, clock) : null),
    [plan, range, clock, isLong],
  );
  return atOnce ?? (counted?.key === key ? counted.stats : null);
}
