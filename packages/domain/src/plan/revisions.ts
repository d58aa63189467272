import type { ItemDraft, PlanItem, PlanRevision, RunningState, Timestamp } from '../records';
import type { Clock } from './calendar';
import type { Course, Plan } from './course';
import { isSameSchedule, tidySchedule, withSlots } from './schedule';
import { type Change, type ClockReadings, lastWith, LEEWAY_MS } from './timeline';

export type WriteContext = Clock & ClockReadings & { readonly newId: () => string };
type ItemRecords = { item: PlanItem; revisions: PlanRevision[] };

/**
 * A moment after all that has really happened, whichever clock is wrong. The server pulls `updatedAt` back from
 * the future, so a revision is trusted to have happened no later than that.
 */
function momentAfter(seen: readonly PlanRevision[], { now, serverTime }: WriteContext): Timestamp {
  const happened = seen.map(({ effectiveAt, updatedAt }) =>
    Math.min(Date.parse(effectiveAt), Date.parse(updatedAt)),
  );
  const presentMs = Math.max(now.getTime(), serverTime ? Date.parse(serverTime) : -Infinity, ...happened);
  const followers = seen
    .map(({ effectiveAt }) => Date.parse(effectiveAt) + 1)
    .filter((ms) => ms <= presentMs + LEEWAY_MS);
  return new Date(Math.max(presentMs, ...followers)).toISOString();
}

/** A revision that takes effect after every one that this device has seen. */
export function revise(course: Course, change: Change, context: WriteContext): PlanRevision {
  const { now, newId } = context;
  const effectiveAt = momentAfter(course.revisions, context);
  const overtakes = course.revisions.filter((seen) => seen.effectiveAt >= effectiveAt).map((seen) => seen.id);
  return {
    id: newId(),
    updatedAt: now.toISOString(),
    planItemId: course.item.id,
    effectiveAt,
    ...change,
    ...(overtakes.length > 0 && { overtakes }),
  };
}

/** `supplyCount` is the stock that the person has now, if they count it. */
export function createItem(
  goalId: string,
  draft: ItemDraft,
  { now, zone, newId }: WriteContext,
  supplyCount: number | null = null,
): ItemRecords {
  const updatedAt = now.toISOString();
  const item = { ...draft, ...tidySchedule(draft), id: newId(), updatedAt, goalId, revisionId: newId() };
  const revision: PlanRevision = {
    id: item.revisionId,
    updatedAt,
    planItemId: item.id,
    effectiveAt: updatedAt,
    schedule: withSlots(draft),
    zone,
    ...(supplyCount !== null && { supply: { count: supplyCount, countedAt: updatedAt } }),
  };
  return { item, revisions: [revision] };
}

export function editItem(course: Course, draft: ItemDraft, context: WriteContext): ItemRecords {
  const changes = isSameSchedule(course.schedule, draft)
    ? []
    : [revise(course, { schedule: withSlots(draft, course.schedule) }, context)];
  const item: PlanItem = {
    ...course.item,
    ...draft,
    ...tidySchedule(draft),
    updatedAt: context.now.toISOString(),
    revisionId: lastWith([...course.revisions, ...changes], 'schedule')?.id,
  };
  return { item, revisions: [...course.unsaved, ...changes] };
}

export function stateRevision(course: Course, state: RunningState, context: WriteContext): PlanRevision {
  return revise(course, { state }, context);
}

/**
 * Moves the plan to the zone that this device has been in since `arrivedAt`. An item that another device moved
 * later stays, so a tablet left at home never pulls a traveller's plan back. It also stores the changes that
 * other programs made without a revision, which fixes their place in the history.
 */
export function zoneRevisions(plan: Plan, context: WriteContext, arrivedAt: Timestamp): PlanRevision[] {
  return plan.flatMap((course) => {
    const { item, revisions, unsaved } = course;
    const isStillArriving = item.revisionId && !revisions.some((revision) => revision.id === item.revisionId);
    if (isStillArriving) return [];
    const schedules = unsaved.filter((revision) => revision.schedule);
    const placed = lastWith(revisions, 'zone');
    const hasMoved = !placed || (placed.zone !== context.zone && placed.effectiveAt <= arrivedAt);
    return hasMoved ? [...schedules, revise(course, { zone: context.zone }, context)] : schedules;
  });
}
