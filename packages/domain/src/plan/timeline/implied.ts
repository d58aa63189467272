import type { Goal, PlanItem, PlanRevision } from '../../records';
import { sharedId } from '../ids';
import { hashOfSchedule, isSame, tidySchedule, withSlots } from '../schedule';

export type Change = Omit<
  PlanRevision,
  'id' | 'updatedAt' | 'planItemId' | 'effectiveAt' | 'madeAt' | 'overtakes'
>;

export function lastWith(revisions: readonly PlanRevision[], field: keyof Change): PlanRevision | undefined {
  return revisions.filter((revision) => (revision[field] ?? null) !== null).pop();
}

/** The app saves a copy of the schedule on the item, for other programs. The revisions are what counts. */
function isCopyOfRevisions(item: PlanItem, stored: readonly PlanRevision[]): boolean {
  const isHeldBy = (id: string | null | undefined): boolean =>
    stored.some(
      ({ id: own, schedule }) => own === id && schedule && isSame(tidySchedule(schedule), tidySchedule(item)),
    );
  if (lastWith(stored, 'schedule') && item.scheduleHash === hashOfSchedule(item)) return true;
  return isHeldBy(item.revisionId) || isHeldBy(sharedId(item.id, 'schedule', item.updatedAt));
}

/**
 * Changes that another program made to the item or its goal, without a revision. They count from when that
 * record was written. An item also wakes when it is in an active goal, however it got there.
 */
export function impliedRevisions(
  item: PlanItem,
  goal: Goal | undefined,
  stored: readonly PlanRevision[],
): PlanRevision[] {
  const imply = (field: 'schedule' | 'goalActive', writtenAt: string, change: Change): PlanRevision => {
    const earlier = [lastWith(stored, field), field === 'schedule' ? lastWith(stored, 'edit') : undefined];
    const afterMs = earlier.map((revision) => (revision ? Date.parse(revision.effectiveAt) + 1 : -Infinity));
    const effectiveAt = new Date(Math.max(Date.parse(writtenAt), ...afterMs)).toISOString();
    const id = sharedId(item.id, field, writtenAt);
    return { id, updatedAt: writtenAt, planItemId: item.id, effectiveAt, ...change };
  };

  const implied: PlanRevision[] = [];
  if (!isCopyOfRevisions(item, stored)) {
    const schedule = withSlots(item, lastWith(stored, 'schedule')?.schedule);
    implied.push(
      imply('schedule', item.updatedAt, { schedule, ...(item.type === 'medication' && { pacing: {} }) }),
    );
  }
  const goalActive = goal?.status === 'active';
  const isUntold = goal && (goalActive || !goal.closedAt);
  if (isUntold && goalActive !== (lastWith(stored, 'goalActive')?.goalActive ?? true)) {
    implied.push(imply('goalActive', goal.updatedAt, { goalActive }));
  }
  return implied;
}
