import { type CalendarDate, isSoundSchedule, type PlanRevision, type ScheduleEdit } from '../../records';
import { isSame } from '../schedule';
import { applyEdit, dosageOf, hasSameDoses, touchesPrescription } from './edits';
import type { Timeline } from './timeline';

// What happens where an edit meets others that its author had not seen.

const PARTS = ['times', 'weekdays', 'dosage', 'startDate'] as const;
type Part = (typeof PARTS)[number];

function partsSetBy(edit: ScheduleEdit | null | undefined): Part[] {
  return PARTS.filter((part) => edit?.[part] && !(part === 'dosage' && edit.onlyUnits));
}

function unseenBy({ knew }: PlanRevision, { prescribedBy }: Timeline): PlanRevision[] {
  return prescribedBy.filter(({ id }) => knew && !knew.includes(id));
}

/** An amount that was meant from now on does not wait for the start date of one that it replaces unseen. */
export function withOwnStart(
  timeline: Timeline,
  revision: PlanRevision,
  today: CalendarDate,
): PlanRevision['edit'] {
  const { edit } = revision;
  if (!partsSetBy(edit).includes('dosage') || edit?.startDate) return edit;
  const { startDate } = timeline.schedule;
  const wouldWait = unseenBy(revision, timeline).some((other) => other.edit?.startDate === startDate);
  return wouldWait && startDate > today ? { ...edit, startDate: today } : edit;
}

/** The parts of an edit that can stand beside the changes that its author had not seen. */
export function combinable(timeline: Timeline, revision: PlanRevision, edit: ScheduleEdit): ScheduleEdit {
  const { knew } = revision;
  const { schedule, prescribedBy } = timeline;
  if (edit.onlyUnits && edit.dosage && !hasSameDoses(edit.dosage, dosageOf(schedule))) {
    return combinable(timeline, revision, { ...edit, dosage: null });
  }
  const missedPrescription = knew && !knew.some((id) => id === prescribedBy[0]?.id);
  const kept =
    missedPrescription && touchesPrescription(edit) ? { end: edit.rhythm ? null : edit.end } : edit;
  const edited = applyEdit(schedule, kept);
  const keepsSlots =
    Boolean(kept.rhythm) || String([...edited.slotIds].sort()) === String([...schedule.slotIds].sort());
  return keepsSlots && isSoundSchedule(edited) ? kept : {};
}

/** An edit sets aside each unseen one that it overwrites, so that nobody's change is undone without a word. */
export function noteEdit(timeline: Timeline, revision: PlanRevision, edit: ScheduleEdit): Timeline {
  if (!touchesPrescription(edit)) return timeline;
  const parts = partsSetBy(edit);
  const isOverwritten = ({ edit: other }: PlanRevision): boolean =>
    partsSetBy(other).some((part) => parts.includes(part) && !isSame(other?.[part], edit[part]));
  const stillHolds = ({ edit: other }: PlanRevision, index: number): boolean =>
    index === 0 || !other || partsSetBy(other).some((part) => !parts.includes(part));
  const unseen = unseenBy(revision, timeline);
  return {
    ...timeline,
    prescribedBy: [...(edit.rhythm ? [] : timeline.prescribedBy.filter(stillHolds)), revision],
    setAside: [...timeline.setAside, ...(edit.rhythm ? unseen : unseen.filter(isOverwritten))],
  };
}
