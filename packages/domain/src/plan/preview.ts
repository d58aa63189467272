import type { ItemDraft } from '../records';
import { type Action, nextActions } from './actions';
import type { Clock } from './calendar';
import { buildPlan, type Course } from './course';
import { createItem, editItem, type EditOptions } from './editing';
import { awake } from './timeline/doses';
import type { Handovers } from './timeline/handover';
import type { Clocks } from './timeline/order';

export type Preview = Handovers & {
  next: Action[];
  /** Save must first ask which handover it is to be. */
  needsAnswer: boolean;
  /** The edit can't stand beside a change that has arrived since the editor opened. */
  isSetAside: boolean;
};

const PREVIEW_ID = 'preview';
const PREVIEWED_ACTIONS = 3;
const NO_HANDOVER = { taken: null, others: [], needsAnswer: false, isSetAside: false };

/** What would happen if the draft were saved now, as a new item or over `course`. */
export function previewOf(
  draft: ItemDraft,
  course: Course | undefined,
  clock: Clock & Clocks,
  options?: EditOptions,
): Preview {
  const context = { ...clock, newId: (): string => PREVIEW_ID };
  if (!course) {
    const { item, revisions } = createItem(PREVIEW_ID, draft, context);
    const plan = buildPlan({ goals: [], items: [item], revisions, actions: [] }, clock.zone);
    return {
      ...NO_HANDOVER,
      next: plan.flatMap((created) => nextActions(created, clock, PREVIEWED_ACTIONS)),
    };
  }
  const { edited } = editItem(course, draft, context, options);
  // Pauses are left out, so that the schedule of a paused item can be checked too.
  const runs = awake(edited.runs);
  const transition = edited.transition?.revision.id === PREVIEW_ID ? edited.transition : null;
  return {
    ...NO_HANDOVER,
    ...((course.running || transition?.isHeld) && transition?.handovers()),
    next: nextActions({ ...edited, runs }, clock, PREVIEWED_ACTIONS),
    needsAnswer: transition?.needsAnswer ?? false,
    isSetAside: !transition && edited.setAside.some(({ id }) => id === PREVIEW_ID),
  };
}
