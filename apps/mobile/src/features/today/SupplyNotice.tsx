import { type Plan, supplyHistoryFrom, supplyOf } from '@steadwell/domain/plan';
import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { ListRow } from '@/components';
import { formatList } from '@/core/format';
import { supplyText } from '@/features/planItems';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlanHistory } from '@/state/plan';

/** One row for all the medicines that run out within a week. */
export function SupplyNotice({ plan }: { readonly plan: Plan }): ReactElement | null {
  const clock = usePlanClock();
  const counted = useDeferredValue(
    usePlanHistory({ from: supplyHistoryFrom(plan, clock) }) ? plan : null,
    null,
  );
  const low = useMemo(
    () =>
      (counted ?? []).flatMap((course) => {
        const supply = supplyOf(course, clock);
        return supply?.low ? [{ item: course.item, supply }] : [];
      }),
    [counted, clock],
  );
  const [first] = low;
  if (!first) return null;
  const isOnly = low.length === 1;
  return (
    <ListRow
      card
      icon="hourglass-outline"
      tone="caution"
      title={isOnly ? `Refill ${first.item.title} soon` : `Refill ${low.length} medicines soon`}
      subtitle={isOnly ? supplyText(first.supply) : formatList(low.map(({ item }) => item.title))}
      onPress={() => router.push(isOnly ? `/item/${first.item.id}` : '/medicines')}
    />
  );
}
