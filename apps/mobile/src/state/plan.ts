import {
  addDays,
  buildPlan,
  type DateRange,
  type Plan,
  type PlanRecords,
  type WriteContext,
} from '@steadwell/domain/plan';
import type { Goal, Measurement, PlanAction, PlanItem, PlanRevision } from '@steadwell/domain/records';
import { useMemo } from 'react';

import { deviceZone } from '@/core/calendar';
import { newId } from '@/core/ids';

import { type Change, loadRecords, saveChanges, useActionMonths, useRecords } from './records';
import { useSession } from './sessionStore';

/** Decisions are stored by UTC day, and a day's agenda also reads the dates around it. */
const MARGIN_DAYS = 3;

function useDecisions({ from, to }: Partial<DateRange>): ReturnType<typeof useActionMonths> {
  return useActionMonths(
    from ? new Date(addDays(from, -MARGIN_DAYS)) : undefined,
    to ? new Date(addDays(to, MARGIN_DAYS)) : undefined,
  );
}

/** Reads more dates into the plan that `usePlan` gives, and says when they are there. */
export function usePlanHistory(range: Partial<DateRange>): boolean {
  return useDecisions(range).loaded;
}

/**
 * Every item, with what was decided on the dates of `range`; an end that is left out is open. Until `loaded`,
 * the items are right but a done action can look missed.
 */
export function usePlan(range: Partial<DateRange> = {}): { plan: Plan; loaded: boolean } {
  const goals = useRecords('goals').records;
  const items = useRecords('plan-items').records;
  const revisions = useRecords('plan-revisions').records;
  const { months, loaded } = useDecisions(range);
  return useMemo(
    () => ({ plan: devicePlan({ goals, items, revisions, actions: months }), loaded }),
    [goals, items, revisions, months, loaded],
  );
}

export function writeContext(): WriteContext {
  const serverTime = useSession.getState().account?.sync.position?.serverTime;
  return { now: new Date(), zone: deviceZone(), newId, serverTime };
}

export function devicePlan(records: PlanRecords): Plan {
  const context = writeContext();
  return buildPlan(records, context.zone, context);
}

interface PlanSave {
  readonly goals?: readonly Goal[];
  readonly items?: readonly PlanItem[];
  readonly revisions?: readonly PlanRevision[];
  readonly actions?: readonly PlanAction[];
  readonly measurements?: readonly Omit<Measurement, 'updatedAt'>[];
}

export function savePlanRecords(records: PlanSave): Promise<void> {
  const { goals = [], items = [], revisions = [], actions = [], measurements = [] } = records;
  return saveChanges([
    ...goals.map((save): Change => ({ kind: 'goals', save })),
    ...items.map((save): Change => ({ kind: 'plan-items', save })),
    ...revisions.map((save): Change => ({ kind: 'plan-revisions', save })),
    ...actions.map((save): Change => ({ kind: 'plan-actions', save })),
    ...measurements.map((save): Change => ({ kind: 'measurements', save })),
  ]);
}

/** The action that the reading completed opens again, unless another reading completes it too. */
export async function deleteReading({ id, actionId }: Measurement): Promise<void> {
  const changes: Change[] = [{ kind: 'measurements', remove: id }];
  const others = (await loadRecords('measurements')).filter((other) => other.id !== id);
  if (actionId && !others.some((other) => other.actionId === actionId)) {
    const action = (await loadRecords('plan-actions')).find((each) => each.id === actionId);
    if (action?.status === 'done') {
      changes.push({ kind: 'plan-actions', save: { ...action, status: 'pending', doneAt: null } });
    }
  }
  await saveChanges(changes);
}

async function itemRemovals(itemIds: readonly string[]): Promise<Change[]> {
  if (itemIds.length === 0) return [];
  const removals = itemIds.map((id): Change => ({ kind: 'plan-items', remove: id }));
  for (const kind of ['plan-revisions', 'plan-actions'] as const) {
    for (const { id, planItemId } of await loadRecords(kind)) {
      if (itemIds.includes(planItemId)) removals.push({ kind, remove: id });
    }
  }
  return removals;
}

/** Removes the item with its whole history. Readings that it asked for stay. */
export async function deleteItem(itemId: string): Promise<void> {
  await saveChanges(await itemRemovals([itemId]));
}

/** Removes the goal and its plan. Its documents, notes and readings stay, without the link. */
export async function deleteGoal(goalId: string): Promise<void> {
  const unlinked = <Linked extends { goalId?: string | null }>(records: readonly Linked[]): Linked[] =>
    records.filter((record) => record.goalId === goalId).map((record) => ({ ...record, goalId: null }));
  const items = (await loadRecords('plan-items')).filter((item) => item.goalId === goalId);
  await saveChanges([
    { kind: 'goals', remove: goalId },
    ...(await itemRemovals(items.map((item) => item.id))),
    ...unlinked(await loadRecords('documents')).map((save): Change => ({ kind: 'documents', save })),
    ...unlinked(await loadRecords('notes')).map((save): Change => ({ kind: 'notes', save })),
    ...unlinked(await loadRecords('measurements')).map((save): Change => ({ kind: 'measurements', save })),
  ]);
}
