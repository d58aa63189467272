import { type CalendarDate, isSoundSchedule, type PlanRevision, type ScheduleEdit } from '../../records';
import { isSame } from '../schedule';
import { applyEdit, dosageOf, hasSameDoses, touchesPrescription } from './edits';
import { latestRun } from './runs';
import type { Dosed } from './steps';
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

/** The amounts that an edit's author saw, where others have taken their place unseen. */
export function replacedAmounts({ dosages }: Timeline, { knew }: PlanRevision): Dosed | undefined {
  const known = dosages.filter(({ revisionId }) => knew?.includes(revisionId));
  const [seen, latest] = [known, dosages].map((all) => all.filter(({ setsAmounts }) => setsAmounts).at(-1));
  if (!seen || seen === latest) return undefined;
  const { startDate } = (known.at(-1) ?? seen).schedule;
  return { schedule: { ...seen.schedule, startDate }, dosing: seen.dosing };
}

/** Amounts that replace unseen ones neither wait for those ones' start date nor count their steps from it. */
export function withOwnStart(
  timeline: Timeline,
  revision: PlanRevision,
  today: CalendarDate,
): PlanRevision['edit'] {
  const { edit } = revision;
  if (!partsSetBy(edit).includes('dosage') || edit?.startDate) return edit;
  const unseenStart = timeline.schedule.startDate;
  const startDate = replacedAmounts(timeline, revision)?.schedule.startDate ?? unseenStart;
  const datesAmounts = Boolean(edit?.dosage?.taper) || unseenStart > today || startDate > today;
  return datesAmounts && startDate !== unseenStart ? { ...edit, startDate } : edit;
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

/**
 * Notes an edit in the timeline that it has brought about. It sets aside each unseen one that it overwrites, so
 * that nobody's change is undone without a word.
 */
export function noteEdit(timeline: Timeline, revision: PlanRevision, edit: ScheduleEdit): Timeline {
  if (!touchesPrescription(edit)) return timeline;
  const parts = partsSetBy(edit);
  const isOverwritten = ({ edit: other }: PlanRevision): boolean =>
    partsSetBy(other).some((part) => parts.includes(part) && !isSame(other?.[part], edit[part]));
  const stillHolds = ({ edit: other }: PlanRevision, index: number): boolean =>
    index === 0 || !other || partsSetBy(other).some((part) => !parts.includes(part));
  const unseen = unseenBy(revision, timeline);
  const { schedule, runs, dosages } = timeline;
  const setsAmounts = parts.includes('dosage');
  const dosed = { revisionId: revision.id, setsAmounts, schedule, dosing: latestRun(runs).dosing };
  return {
    ...timeline,
    dosages: setsAmounts || edit.startDate ? [...(edit.rhythm ? [] : dosages), dosed] : dosages,
    prescribedBy: [...(edit.rhythm ? [] : timeline.prescribedBy.filter(stillHolds)), revision],
    setAside: [...timeline.setAside, ...(edit.rhythm ? unseen : unseen.filter(isOverwritten))],
  };
}
