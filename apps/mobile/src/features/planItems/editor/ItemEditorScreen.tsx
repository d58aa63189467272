import { currentDose, lastDays, RECENT_DAYS, supplyHistoryFrom, supplyOf } from '@steadwell/domain/plan';
import {
  calendarDateSchema,
  type GoalKind,
  PLAN_ITEM_TYPES,
  type PlanItemType,
} from '@steadwell/domain/records';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { Screen, SkeletonList } from '@/components';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlan, usePlanHistory } from '@/state/plan';
import { useRecords } from '@/state/records';

import { MissingItem } from '../detail/MissingItem';
import { ItemEditor } from './ItemEditor';
import { newItemValues, valuesOfItem } from './itemValues';

const paramsSchema = z.object({
  id: z.string().optional().catch(undefined),
  goalId: z.string().optional().catch(undefined),
  type: z.enum(PLAN_ITEM_TYPES).optional().catch(undefined),
  title: z.string().catch(''),
  date: calendarDateSchema.nullish().catch(null),
});

const LIKELY_TYPES: Readonly<Partial<Record<GoalKind, PlanItemType>>> = {
  weight: 'measurement',
  monitoring: 'measurement',
  habit: 'habit',
  documents: 'doctor_visit',
};

function NewItem(params: Readonly<z.infer<typeof paramsSchema>>): ReactElement {
  const { zone } = usePlanClock();
  const today = useToday();
  // An item in a goal that isn't active would never come up.
  const goals = useRecords('goals').records.filter((goal) => goal.status === 'active');
  const given = goals.find((goal) => goal.id === params.goalId);
  const type = params.type ?? LIKELY_TYPES[given?.kind ?? 'other'] ?? 'medication';
  const start = newItemValues({
    goalId: given?.id ?? null,
    type,
    title: params.title,
    startDate: params.date === undefined ? today : params.date,
    homeZone: zone,
  });
  return <ItemEditor start={start} goalChoices={given ? [] : goals} />;
}

function ExistingItem({ id }: { readonly id: string }): ReactElement {
  const clock = usePlanClock();
  const goals = useRecords('goals').records;
  const { plan, loaded: hasRecent } = usePlan({ from: lastDays(RECENT_DAYS, clock).from });
  const courses = plan.filter(({ item }) => item.id === id);
  const hasHistory = usePlanHistory({ from: supplyHistoryFrom(courses, clock) }) && hasRecent;
  // A change can make the plan read more days. The open editor must outlast that.
  const [loaded, setLoaded] = useState(false);
  if (hasHistory && !loaded) setLoaded(true);
  const [course] = courses;
  if (!course) return <MissingItem />;
  if (!loaded) {
    return (
      <Screen kind="editor" title="Edit plan item">
        <SkeletonList />
      </Screen>
    );
  }
  const { item, goal, zone } = course;
  const start = {
    ...valuesOfItem(item, supplyOf(course, clock)?.left ?? null, zone),
    goalId: goal?.id ?? null,
    // With its steps switched off, a taper stays at the dose that it has reached.
    ...(item.taper && { details: currentDose(course, clock) ?? '' }),
  };
  const goalChoices = goals.filter((each) => each.status === 'active' || each === goal);
  return <ItemEditor edited={course} start={start} goalChoices={goalChoices} />;
}

export function ItemEditorScreen(): ReactElement {
  const params = paramsSchema.parse(useLocalSearchParams());
  return params.id ? <ExistingItem id={params.id} /> : <NewItem {...params} />;
}
