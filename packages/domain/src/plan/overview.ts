import type { CalendarDate, PlanItemType, RunningState } from '../records';
import { type Action, inOrderDue, pendingActions, toAction } from './actions';
import { type Clock, dateOfDay, dayNumber } from './calendar';
import { type Course, firstDayOf, type Plan } from './course';
import { entriesOn } from './entries';
import { slotsOn } from './slots';
import type { Period } from './timeline';
import { describeSchedule } from './wording';
import { dayIn } from './zones';

/** Longer than the longest interval that a schedule can have. */
const LOOK_AHEAD_DAYS = 3700;

/** `inactive`: its goal is archived or completed. `finished`: its last day has passed. */
export type Standing = RunningState | 'inactive' | 'finished' | 'upcoming';

export function standingOf(course: Course, { now, zone }: Clock): Standing {
  const today = dayIn(now, zone);
  if (course.state === 'stopped') return 'stopped';
  if (course.pattern.lastDay < today) return 'finished';
  if (!course.goalActive) return 'inactive';
  if (course.state === 'paused') return 'paused';
  return dayNumber(course.schedule.startDate) > today ? 'upcoming' : 'running';
}

export function currentMedicines(plan: Plan, clock: Clock): Course[] {
  return plan.filter(
    (course) => course.item.type === 'medication' && standingOf(course, clock) === 'running',
  );
}

/** Today's dose. A taper gives its first dose before it starts, and its last once it is over. */
export function currentDose({ pattern }: Course, { now, zone }: Clock): string | null {
  const day = Math.min(dayIn(now, zone), pattern.lastDay);
  return pattern.steps.find((step) => step.lastDay >= day)?.dose ?? null;
}

/** With its schedule, since a weekly dose must not pass for a daily one. */
export function medicineLabel(course: Course, clock: Clock): string {
  const medicine = [course.item.title, currentDose(course, clock)].filter(Boolean).join(' ');
  return `${medicine} · ${describeSchedule(course.schedule)}`;
}

/** An item's next actions, however far off they are. */
export function nextActions(course: Course, clock: Clock, count: number): Action[] {
  const daysToStart = Math.max(0, dayNumber(course.schedule.startDate) - dayIn(clock.now, clock.zone));
  return pendingActions([course], clock, { days: daysToStart + LOOK_AHEAD_DAYS, limitPerItem: count });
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

export function isAppointment(type: PlanItemType): boolean {
  return type === 'doctor_visit' || type === 'examination';
}

/** The next turn of each visit and examination, soonest first. */
export function comingVisits(plan: Plan, clock: Clock): Action[] {
  const visits = plan.filter(({ item }) => isAppointment(item.type));
  return inOrderDue(visits.flatMap((course) => nextActions(course, clock, 1)));
}

export type DosePeriod = {
  from: CalendarDate;
  /** Null while it is still running. */
  to: CalendarDate | null;
  dose: string | null;
  schedule: string;
  asNeeded: boolean;
};
type Stretch = Omit<DosePeriod, 'from' | 'to'> & { firstDay: number; lastDay: number };

/** A change made after the day's last dose fell due begins with the next day. */
function startDayOf(period: Period, earlier: readonly Period[]): number {
  const day = dayIn(period.fromMs, period.zone);
  const slots = slotsOn([...earlier, period], day);
  return slots.length > 0 && slots.every((slot) => slot.period !== period) ? day + 1 : day;
}

function lastDayBefore(next: Period | undefined, earlier: readonly Period[]): number {
  if (!next) return Infinity;
  return next.running ? startDayOf(next, earlier) - 1 : dayIn(next.fromMs, next.zone);
}

function stretchesOf({ periods }: Course): Stretch[] {
  return periods.flatMap((period, index) => {
    if (!period.running) return [];
    // A start date from before the item was entered says since when the person has been taking it.
    const fromDay = index === 0 ? -Infinity : startDayOf(period, periods.slice(0, index));
    const toDay = lastDayBefore(periods[index + 1], periods.slice(0, index + 1));
    return period.pattern.steps.map((step) => ({
      firstDay: Math.max(step.firstDay, fromDay),
      lastDay: Math.min(step.lastDay, toDay),
      dose: step.dose,
      schedule: describeSchedule(period.schedule),
      asNeeded: period.schedule.asNeeded ?? false,
    }));
  });
}

/** When the item ran, up to today, split wherever its dose or schedule changed. */
export function dosePeriods(course: Course, { now, zone }: Clock): DosePeriod[] {
  const today = dayIn(now, zone);
  const joined: Stretch[] = [];
  for (const stretch of stretchesOf(course)) {
    if (stretch.firstDay > Math.min(stretch.lastDay, today)) continue;
    const last = joined[joined.length - 1];
    const continues = last?.dose === stretch.dose && last.schedule === stretch.schedule;
    if (continues && stretch.firstDay <= last.lastDay + 1) last.lastDay = stretch.lastDay;
    else joined.push(stretch);
  }
  return joined.map(({ firstDay, lastDay, ...terms }) => ({
    ...terms,
    from: dateOfDay(firstDay),
    to: lastDay > today ? null : dateOfDay(lastDay),
  }));
}
