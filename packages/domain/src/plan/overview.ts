import type { CalendarDate, PlanItemType } from '../records';
import { type Action, inOrderDue, nextActions, toAction } from './actions';
import { type Clock, dateOfDay } from './calendar';
import { type Course, firstDayOf, isMedicine, type Plan } from './course';
import { entriesOn, entryOf, isAnswer } from './entries';
import { standingOf } from './terms';
import { dosesUntil } from './timeline/doses';
import { lastDayOf } from './timeline/timeline';
import { dayIn } from './zones';

export function currentMedicines(plan: Plan, clock: Clock): Course[] {
  return plan.filter((course) => isMedicine(course) && standingOf(course, clock) === 'running');
}

/** An item's latest done, skipped and missed actions, newest first. */
export function pastActions(course: Course, clock: Clock, count: number): Action[] {
  const firstDay = firstDayOf(course);
  const actions: Action[] = [];
  for (let day = dayIn(clock.now, clock.zone) + 1; day >= firstDay && actions.length < count; day -= 1) {
    const ofDay = entriesOn(course, day).map((entry) => toAction(course, entry, clock));
    actions.push(...ofDay.filter(({ status }) => status !== 'pending'));
  }
  return inOrderDue(actions).reverse().slice(0, count);
}

/** The unrecorded doses between the item's start date and when it was entered, newest first. */
export function earlierDoses(course: Course, clock: Clock, count: number): Action[] {
  const actions: Action[] = [];
  for (const dose of dosesUntil([course.earlier], clock.now.getTime())) {
    const entry = entryOf(course, dose);
    if (!isAnswer(entry.record) && actions.push(toAction(course, entry, clock)) >= count) break;
  }
  return actions;
}

export function isAppointment(type: PlanItemType): boolean {
  return type === 'doctor_visit' || type === 'examination';
}

/** The next turn of each visit and examination, soonest first. */
export function comingVisits(plan: Plan, clock: Clock): Action[] {
  const visits = plan.filter(({ item }) => isAppointment(item.type));
  return inOrderDue(visits.flatMap((course) => nextActions(course, clock, 1)));
}

/** The last day on which anything is planned, and no earlier than today. Null where the plan has no end. */
export function lastPlannedDate(plan: Plan, { now, zone }: Clock): CalendarDate | null {
  const timed = plan.filter(({ running, schedule }) => running && !schedule.asNeeded);
  const day = Math.max(dayIn(now, zone), ...timed.map(lastDayOf));
  return day === Infinity ? null : dateOfDay(day);
}
