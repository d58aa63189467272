import {
  type CalendarDate,
  type DoseChoice,
  type ItemDraft,
  MAX_NAMED_REVISIONS,
  type PlanItem,
  type PlanRevision,
  type Regimen,
  type ScheduleEdit,
  type SlottedSchedule,
  type Timestamp,
} from '../records';
import { HOUR_MS } from '../time';
import type { Action } from './actions';
import { addDays, type Clock, dateOfDay, dayNumber, daysBetween, modulo, weekdayOf } from './calendar';
import { type Course, historyOf } from './course';
import { entryOf, isAnswer } from './entries';
import { isAppointment } from './overview';
import { pacingOf, restRevision, revise, type WriteContext } from './revise';
import { hashOfSchedule, isOneOff, isSame, tidySchedule, withSlots } from './schedule';
import { dayOfDose, dosesAfter, dosesUntil, dueMsOf } from './timeline/doses';
import { editBetween, movesTimes } from './timeline/edits';
import type { Change } from './timeline/implied';
import { momentAfter } from './timeline/order';
import { latestRun } from './timeline/runs';
import { editDayOf, enteredMs } from './timeline/timeline';
import { MISSED_AFTER_MS, usualGapMs } from './timeline/timing';
import { dateIn, dayIn } from './zones';

export type ItemRecords = { item: PlanItem; revisions: PlanRevision[] };

/** An item's schedule as an editor found it, as plain data. */
export type EditBase = { schedule: SlottedSchedule; revisionIds: string[]; prescribedFrom: CalendarDate };

export type EditOptions = {
  /** What the editor opened with, and what it would have saved untouched. Only the difference is saved. */
  base?: EditBase;
  seenDraft?: ItemDraft;
  choice?: DoseChoice | null;
  /** The active goal that it moves to. */
  goalId?: string;
};

/** The fields of an item that have no history. */
const PLAIN_FIELDS = [
  'type',
  'title',
  'reminderOn',
  'reminderMinutesBefore',
  'metric',
  'minGapHours',
  'maxPerDay',
] as const satisfies readonly (keyof ItemDraft)[];

/** `supplyCount` is the stock that the person has now, if they count it. */
export function createItem(
  goalId: string,
  draft: ItemDraft,
  { now, zone, newId }: WriteContext,
  supplyCount: number | null = null,
): ItemRecords {
  const updatedAt = now.toISOString();
  const own = { id: newId(), updatedAt, goalId, revisionId: newId(), scheduleHash: hashOfSchedule(draft) };
  const revision: PlanRevision = {
    id: own.revisionId,
    updatedAt,
    planItemId: own.id,
    effectiveAt: updatedAt,
    schedule: withSlots(draft),
    zone,
    ...(supplyCount !== null && { supply: { count: supplyCount, countedAt: updatedAt } }),
  };
  return { item: { ...draft, ...tidySchedule(draft), ...own }, revisions: [revision] };
}

export function editBaseOf(course: Course): EditBase {
  const { prescribedFrom } = editDayOf(course, enteredMs(course));
  return { schedule: course.schedule, revisionIds: course.prescribedBy.map(({ id }) => id), prescribedFrom };
}

/** A slip in an item that was just entered is put right as if it had never been made. */
function isJustEntered(course: Course, atMs: number): boolean {
  const day = dayIn(atMs, course.zone);
  const hasAnswer = [day - 1, day, day + 1].some((near) => course.decisions.on(near).some(isAnswer));
  return atMs - enteredMs(course) < HOUR_MS && !hasAnswer;
}

/** From when a visit or a single dose that is being rescheduled is planned afresh, if it has no answer. */
function rescheduledFromMs(course: Course, edit: ScheduleEdit, atMs: number): number | undefined {
  const isOnce = isOneOff(course.schedule);
  const [coming] = isOnce ? dosesAfter(course.runs, atMs) : [];
  const [turn] = coming ? [coming] : dosesUntil(course.runs, atMs);
  if (!turn || isAnswer(entryOf(course, turn).record)) return undefined;
  if (isOnce) return edit.startDate || movesTimes(edit) ? dueMsOf(turn) : undefined;
  const isRecent = atMs - dueMsOf(turn) < usualGapMs(turn.run.timing, turn.number + 1) / 2;
  const isRedated = edit.startDate && edit.startDate !== course.schedule.startDate;
  const isRetimed = edit.times && dayOfDose(turn) === dayIn(atMs, course.zone);
  return isAppointment(course.item.type) && isRecent && (isRedated || isRetimed) ? dueMsOf(turn) : undefined;
}

function redoFromOf(course: Course, edit: ScheduleEdit, atMs: number): Timestamp | undefined {
  // An amount with a later start date is a plan for the future, and no slip.
  const isPlannedAhead = edit.dosage && !edit.rhythm && (edit.startDate ?? '') > dateIn(atMs, course.zone);
  const isSlip = isJustEntered(course, atMs) && !isPlannedAhead;
  const fromMs = isSlip ? enteredMs(course) - MISSED_AFTER_MS : rescheduledFromMs(course, edit, atMs);
  return fromMs === undefined ? undefined : new Date(fromMs).toISOString();
}

/** The first day of the cycle under way, or else today. */
function cycleStartOf(course: Course, today: CalendarDate): CalendarDate {
  const { cycle } = course.schedule;
  const daysIn = daysBetween(editBaseOf(course).prescribedFrom, today);
  return cycle ? addDays(today, -modulo(daysIn, cycle.daysOn + cycle.daysOff)) : today;
}

function scheduleChange(
  course: Course,
  draft: ItemDraft,
  context: WriteContext,
  options: EditOptions,
): Change | null {
  const { base = editBaseOf(course), seenDraft = course.item, choice } = options;
  const atMs = Date.parse(momentAfter(course.revisions, context));
  const before = withSlots(seenDraft, base.schedule);
  const { today } = editDayOf(course, atMs);
  const onUntil = before.cycle ? addDays(cycleStartOf(course, today), before.cycle.daysOn - 1) : undefined;
  const edit = editBetween(before, withSlots(draft, before), { ...base, today, onUntil });
  if (!edit) return null;
  const pacing = pacingOf(course, context);
  const redoFrom = redoFromOf(course, edit, atMs);
  return {
    edit,
    knew: base.revisionIds.slice(0, MAX_NAMED_REVISIONS),
    ...(pacing && { pacing: choice ? { ...pacing, choice } : pacing }),
    ...(redoFrom && { redoFrom }),
  };
}

/** The records to save, and the course as it will then be. */
export function editItem(
  course: Course,
  draft: ItemDraft,
  context: WriteContext,
  options: EditOptions = {},
): ItemRecords & { edited: Course } {
  const { seenDraft = course.item, goalId = course.item.goalId } = options;
  const touched = PLAIN_FIELDS.filter((field) => (draft[field] ?? null) !== (seenDraft[field] ?? null));
  const fields = { ...Object.fromEntries(touched.map((field) => [field, draft[field] ?? null])), goalId };
  const change: Change = {
    ...scheduleChange(course, draft, context, options),
    ...(touched.includes('title') && { formerTitle: course.item.title }),
  };
  const added = Object.keys(change).length > 0 ? [revise(course, change, context)] : [];
  const isMoved = goalId !== course.item.goalId;
  if (isMoved && !course.goalActive) added.push(restRevision(course, { goalActive: true }, context));

  const copy = { ...course.item, ...fields, scheduleHash: hashOfSchedule(course.item) };
  const history = historyOf(
    copy,
    isMoved ? undefined : course.goal,
    [...course.revisions, ...added],
    context.zone,
    context,
  );
  const item: PlanItem = {
    ...history.item,
    updatedAt: context.now.toISOString(),
    revisionId: history.prescribedBy.at(-1)?.id,
    scheduleHash: hashOfSchedule(history.item),
  };
  return {
    item,
    revisions: [...course.unsaved, ...added],
    edited: { ...history, item, decisions: course.decisions },
  };
}

/**
 * The start date from which a new cycle, interval or taper counts, where the item's own is long past: a changed
 * cycle from the start of the current one, an interval from the last dose, and anything else from today.
 */
export function ownStartOf(course: Course, regimen: Regimen, { now, zone }: Clock): CalendarDate {
  const [old, next] = [tidySchedule(course.schedule), tidySchedule({ ...regimen, startDate: '' })];
  const [startDay, today] = [dayNumber(old.startDate), dayIn(now, zone)];
  const intervalOf = ({ intervalDays, intervalMonths }: Regimen): unknown => [intervalDays, intervalMonths];
  if (startDay >= today) return old.startDate;
  if (next.cycle)
    return isSame(next.cycle, old.cycle) ? old.startDate : cycleStartOf(course, dateOfDay(today));
  if (next.scheduleKind === 'interval') {
    if (old.taper || isSame(intervalOf(next), intervalOf(old))) return old.startDate;
    const [last] = dosesUntil([course.earlier, ...course.runs], now.getTime());
    return dateOfDay(last && !next.taper ? dayOfDose(last) : today);
  }
  // Nobody changes the dose of a step that is over, except to enter new steps in place of the old.
  const [step] = latestRun(course.runs).dosing.steps;
  const hasNewSteps = !step || (step.end.day < today && step.amount.dose !== next.taper?.[0]?.dose);
  return next.taper && hasNewSteps ? dateOfDay(today) : old.startDate;
}

/** The item with its rhythm counted from the day on which a late dose was taken. Null if that changes nothing. */
export function countedFrom({ item }: Course, { day, zone }: Action, takenAt: Date): ItemDraft | null {
  const date = dateIn(takenAt, zone);
  if (date === day || item.amounts) return null;
  if (item.weekdays?.length === 1) return { ...item, weekdays: [weekdayOf(dayNumber(date))] };
  const canShift = item.scheduleKind === 'interval' && !item.taper && date < (item.endDate ?? '9999');
  return canShift ? { ...item, startDate: date } : null;
}
