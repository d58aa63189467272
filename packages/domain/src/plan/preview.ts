import type { Goal, ItemDraft } from '../records';
import type { Action } from './actions';
import type { Clock } from './calendar';
import { buildCourse, type Course } from './course';
import { nextActions } from './overview';
import { createItem, editItem } from './revisions';

const PREVIEW_ID = 'preview';

/** The actions that would come next if the draft were saved now, as a new item or over `edited`. */
export function previewActions(
  draft: ItemDraft,
  edited: Course | undefined,
  clock: Clock,
  count: number,
): Action[] {
  const context = { ...clock, newId: (): string => PREVIEW_ID };
  const saved = edited ? editItem(edited, draft, context) : createItem(PREVIEW_ID, draft, context);
  const { updatedAt, startDate, title } = saved.item;
  const goal: Goal = { id: PREVIEW_ID, updatedAt, startDate, title, kind: 'other', status: 'active' };
  // Pauses are left out, so that the schedule of a paused item can be checked too.
  const revisions = [...(edited?.revisions ?? []), ...saved.revisions].filter(
    ({ schedule, zone }) => schedule ?? zone,
  );
  const course = buildCourse(saved.item, goal, { revisions, actions: {} }, clock.zone);
  return nextActions({ ...course, decisions: (edited ?? course).decisions }, clock, count);
}
