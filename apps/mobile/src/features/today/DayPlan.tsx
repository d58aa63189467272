import type { Agenda, Plan } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import type { ReactElement } from 'react';

import { Column } from '@/components';
import { useToday } from '@/hooks/useClock';
import { useIsFirstFrame } from '@/hooks/useIsFirstFrame';

import type { ActionHandlers } from './ActionRow';
import { AsNeededSection } from './AsNeededSection';
import { EmptyDay } from './EmptyDay';
import { LateDoses } from './LateDoses';
import { TimeGroupCard } from './TimeGroupCard';
import { useStreaks } from './useStreaks';

/** No phone shows more, so the rest can wait for the next frame. */
const GROUPS_IN_SIGHT = 5;

interface DayPlanProps extends ActionHandlers {
  readonly plan: Plan;
  readonly day: CalendarDate;
  readonly agenda: Agenda;
}

export function DayPlan({ plan, day, agenda, ...handlers }: DayPlanProps): ReactElement {
  const { groups, planned, asNeededDoses } = agenda;
  const isToday = day === useToday();
  const streaks = useStreaks(plan, isToday);
  const shown = useIsFirstFrame() ? groups.slice(0, GROUPS_IN_SIGHT) : groups;
  const mayFold = isToday && planned.some(({ status }) => status === 'pending');
  return (
    <>
      {isToday && <LateDoses plan={plan} {...handlers} />}
      {groups.length > 0 && (
        <Column gap="sm">
          {shown.map((group) => (
            <TimeGroupCard
              key={group.dueAt}
              {...handlers}
              group={group}
              dayName={group.day < day ? 'Last night' : undefined}
              mayFold={mayFold}
              streaks={streaks}
            />
          ))}
        </Column>
      )}
      <AsNeededSection plan={plan} doses={asNeededDoses} isToday={isToday} onOpen={handlers.onOpen} />
      {groups.length === 0 && <EmptyDay plan={plan} isToday={isToday} />}
    </>
  );
}
