import type { CalendarDate, PlanAction, PlanItem, Timestamp, WallTime } from '../records';
import { type Clock, dateOfDay, type DateRange, dayNumber } from './calendar';
import { type Course, periodAt, type Plan } from './course';
import { type ActionStatus, entriesOn, type Entry, pendingEntries, statusOf } from './entries';
import { dueMsOf } from './slots';
import { sharedId } from './timeline';
import { dateIn, dayIn, timeIn } from './zones';

export type Action = {
  id: string;
  item: PlanItem;
  /** The date in the item's schedule. */
  date: CalendarDate;
  slotId: number | null;
  dueAt: Timestamp;
  /** `dueAt` as the person meets it, on the clocks of `zone`. */
  day: CalendarDate;
  time: WallTime;
  zone: string;
  /** That day's dose, or the item's details. */
  dose: string | null;
  units: number;
  asNeeded: boolean;
  status: ActionStatus;
  doneAt: Timestamp | null;
};

type Terms = Pick<Action, 'id' | 'slotId' | 'dueAt' | 'dose' | 'units'>;

function recordedTerms(course: Course, record: PlanAction, day: number): Terms {
  const step = periodAt(course.periods, Date.parse(record.dueAt)).pattern.stepOn(day);
  return {
    id: record.id,
    slotId: record.slot?.id ?? null,
    dueAt: record.dueAt,
    dose: record.dose === undefined ? (step?.dose ?? null) : record.dose,
    units: record.units ?? step?.units ?? 1,
  };
}

/** A decided action keeps the time and dose that it was decided with. Any other follows the schedule. */
function termsOf(course: Course, { day, slot, record }: Entry): Terms {
  if (!slot) return recordedTerms(course, record, day);
  if (record && record.status !== 'pending') return recordedTerms(course, record, day);
  return {
    id: record?.id ?? sharedId(course.item.id, dateOfDay(day), slot.id),
    slotId: slot.id,
    dueAt: new Date(dueMsOf(slot)).toISOString(),
    dose: slot.step.dose,
    units: slot.step.units,
  };
}

/** What fell due before a journey is still shown at the hour the person lived it. */
function shownZone(course: Course, dueMs: number, clock: Clock): string {
  const zoneThen = periodAt(course.periods, dueMs).zone;
  return zoneThen === course.zone ? clock.zone : zoneThen;
}

export function toAction(course: Course, entry: Entry, clock: Clock): Action {
  const terms = termsOf(course, entry);
  const status = statusOf(entry, clock.now.getTime());
  const zone = shownZone(course, Date.parse(terms.dueAt), clock);
  return {
    ...terms,
    item: course.item,
    date: dateOfDay(entry.day),
    day: dateIn(terms.dueAt, zone),
    time: timeIn(terms.dueAt, zone),
    zone,
    asNeeded: entry.record?.asNeeded ?? false,
    status,
    doneAt: status === 'done' ? (entry.record?.doneAt ?? terms.dueAt) : null,
  };
}

export function inOrderDue(actions: Action[]): Action[] {
  return actions.sort((a, b) => Number(a.dueAt > b.dueAt) - Number(a.dueAt < b.dueAt));
}

/** Works out ids and exact times, so it suits days and weeks. Count longer periods with `tally`. */
export function actionsBetween(plan: Plan, { from, to }: DateRange, clock: Clock): Action[] {
  const actions: Action[] = [];
  const lastDay = dayNumber(to);
  for (const course of plan) {
    for (let day = dayNumber(from); day <= lastDay; day += 1) {
      actions.push(...entriesOn(course, day).map((entry) => toAction(course, entry, clock)));
    }
  }
  return inOrderDue(actions);
}

/** What is still to do: overdue but not yet missed, and coming within `days`. */
export function pendingActions(
  plan: Plan,
  clock: Clock,
  { days, limitPerItem = Infinity }: { days: number; limitPerItem?: number },
): Action[] {
  const untilDay = dayIn(clock.now, clock.zone) + days;
  const pendingOf = (course: Course): Action[] => {
    const actions: Action[] = [];
    let lastDay = -Infinity;
    for (const entry of pendingEntries(course, clock.now, untilDay)) {
      // A day is read to its end, since an edit can leave its slots out of order.
      if (actions.length >= limitPerItem && entry.day > lastDay) break;
      actions.push(toAction(course, entry, clock));
      lastDay = entry.day;
    }
    return inOrderDue(actions).slice(0, limitPerItem);
  };
  return inOrderDue(plan.flatMap(pendingOf));
}

export function findAction(
  plan: Plan,
  { planItemId, date, id }: { planItemId: string; date: CalendarDate; id: string },
  clock: Clock,
): Action | undefined {
  const courses = plan.filter((course) => course.item.id === planItemId);
  return actionsBetween(courses, { from: date, to: date }, clock).find((action) => action.id === id);
}
