import { lateDoses, lateDosesFrom, type Plan } from '@steadwell/domain/plan';
import type { ReactElement } from 'react';

import { formatDay } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlanHistory } from '@/state/plan';

import type { ActionHandlers } from './ActionRow';
import { TimeGroupCard } from './TimeGroupCard';

/** Missed doses of medicines taken weekly or less, which stay on Today until half-way to the next. */
export function LateDoses({ plan, ...handlers }: ActionHandlers & { readonly plan: Plan }): ReactElement[] {
  const clock = usePlanClock();
  const today = useToday();
  const loaded = usePlanHistory({ from: lateDosesFrom(plan, clock), to: today });
  return (loaded ? lateDoses(plan, clock) : []).map((action) => (
    <TimeGroupCard
      key={action.id}
      {...handlers}
      group={{ ...action, actions: [action] }}
      dayName={formatDay(action.day, today)}
    />
  ));
}
