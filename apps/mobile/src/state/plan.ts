import {
  addDays,
  buildPlan,
  dateIn,
  type DateRange,
  type Plan,
  type PlanRecords,
  supplyHistoryFrom,
  type WriteContext,
} from '@steadwell/domain/plan';
import type { Goal, PlanAction, PlanItem, PlanRevision } from '@steadwell/domain/records';
import { useMemo } from 'react';

import { deviceZone } from '@/core/calendar';
import { newId } from '@/core/ids';
import { spanOfDays } from '@/data/periods';
import type { Account } from '@/services/account';

import { decisionSource } from './planDecisions';
import { type Change, loadRecords, saveChanges, serverNow, useActionMonths, useRecords } from './records';
import { currentAccount } from './sessionStore';

/** Decisions are stored by UTC day, and a day's agenda also reads the dates around it. */
const MARGIN_DAYS = 3;

function marginOf(plan: Plan): number {
  return MARGIN_DAYS + Math.max(0, ...plan.map(({ reachDays }) => reachDays));
}

function useDecisions(
  { from, to }: Partial<DateRange>,
  marginDays: number,
): ReturnType<typeof useActionMonths> {
  return useActionMonths(
    from ? new Date(addDays(from, -marginDays)) : undefined,
    to ? new Date(addDays(to, marginDays)) : undefined,
  );
}

/**
 * Reads more dates into the plan that `usePlan` gives, and says when they are there. For `courses` it also reads
 * as far as any of their doses was moved.
 */
export function usePlanHistory(range: Partial<DateRange>, courses: Plan = []): boolean {
  return useDecisions(range, marginOf(courses)).loaded;
}

/**
 * Every item, with what was decided on the dates of `range`; an end that is left out is open. Until `loaded`,
 * the items are right but a done action can look missed.
 */
export function usePlan(range: Partial<DateRange>): { plan: Plan; loaded: boolean } {
  const goals = useRecords('goals').records;
  const items = useRecords('plan-items').records;
  const revisions = useRecords('plan-revisions').records;
  const { months } = useDecisions(range, MARGIN_DAYS);
  const plan = useMemo(
    () => devicePlan({ goals, items, revisions, actions: decisionSource(months) }),
    [goals, items, revisions, months],
  );
  const loaded = usePlanHistory(range, plan);
  return useMemo(() => ({ plan, loaded }), [plan, loaded]);
}

export function writeContext(): WriteContext {
  return { now: new Date(), zone: deviceZone(), newId, serverTime: serverNow().toISOString() };
}

function devicePlan(records: PlanRecords): Plan {
  const context = writeContext();
  return buildPlan(records, context.zone, context);
}

/** The plan as it is this instant, with the decisions that are in memory. */
export function currentPlan({ records }: Account = currentAccount()): Plan {
  return devicePlan({
    goals: records.list('goals'),
    items: records.list('plan-items'),
    revisions: records.list('plan-revisions'),
    actions: decisionSource(records.actionMonths()),
  });
}

/** The plan with its decisions from around `since` on, and those that its supplies are counted from. */
export async function loadPlanSince(account: Account, since: Date): Promise<Plan> {
  const plan = currentPlan(account);
  const [asked, counted] = [dateIn(since, deviceZone()), supplyHistoryFrom(plan, writeContext())];
  const from = addDays(asked < counted ? asked : counted, -marginOf(plan));
  await account.records.load('plan-actions', spanOfDays(new Date(from)));
  return currentPlan(account);
}

interface PlanSave {
  readonly goals?: readonly Goal[];
  readonly items?: readonly PlanItem[];
  readonly revisions?: readonly PlanRevision[];
  readonly actions?: readonly PlanAction[];
}

export function planChanges({ goals = [], items = [], revisions = [], actions = [] }: PlanSave): Change[] {
  return [
    ...goals.map((save): Change => ({ kind: 'goals', save })),
    ...items.map((save): Change => ({ kind: 'plan-items', save })),
    ...revisions.map((save): Change => ({ kind: 'plan-revisions', save })),
    ...actions.map((save): Change => ({ kind: 'plan-actions', save })),
  ];
}

/** For records that are new, or made from `currentPlan` in the same instant. */
export function savePlanRecords(records: PlanSave): Promise<void> {
  return saveChanges(planChanges(records));
}

/** Removes the item with its whole history. Readings that it asked for stay. */
export async function deleteItem(itemId: string): Promise<void> {
  const removals: Change[] = [{ kind: 'plan-items', remove: itemId }];
  for (const kind of ['plan-revisions', 'plan-actions'] as const) {
    for (const { id, planItemId } of await loadRecords(kind)) {
      if (planItemId === itemId) removals.push({ kind, remove: id });
    }
  }
  await saveChanges(removals);
}
