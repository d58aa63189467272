import { supplyHistoryFrom, supplyOf } from '@steadwell/domain/plan';
import {
  calendarDateSchema,
  type GoalKind,
  PLAN_ITEM_TYPES,
  type PlanItemType,
} from '@steadwell/domain/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Screen, SkeletonList } from '@/components';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlan, usePlanHistory } from '@/state/plan';
import { useRecords } from '@/state/records';

import { MissingItem } from '../detail/MissingItem';
import { ItemEditor } from './ItemEditor';
import { newItemValues, valuesOfItem } from './itemValues';
import { STARTER_GOALS } from './saveItem';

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
  const likely =
    goals.length === 1 ? goals[0] : goals.find((goal) => goal.title === STARTER_GOALS[type].title);
  const goalId = (given ?? likely)?.id ?? null;
  const start = newItemValues({
    goalId,
    type,
    title: params.title,
    startDate: params.date === undefined ? today : params.date,
    homeZone: zone,
  });
  return <ItemEditor start={start} goalChoices={given ? [] : goals} />;
}

function ExistingItem({ id }: { readonly id: string }): ReactElement {
  const clock = usePlanClock();
  const courses = usePlan({ from: useToday() }).plan.filter(({ item }) => item.id === id);
  const loaded = usePlanHistory({ from: supplyHistoryFrom(courses, clock) });
  const [course] = courses;
  if (!course) return <MissingItem />;
  if (!loaded) {
    return (
      <Screen kind="editor" title="Edit plan item">
        <SkeletonList />
      </Screen>
    );
  }
  return (
    <ItemEditor
      edited={course}
      start={valuesOfItem(course.item, supplyOf(course, clock)?.left ?? null, clock.zone)}
    />
  );
}

export function ItemEditorScreen(): ReactElement {
  const params = paramsSchema.parse(useLocalSearchParams());
  return params.id ? <ExistingItem id={params.id} /> : <NewItem {...params} />;
}
