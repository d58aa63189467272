import { DAY_MS } from '../time';
import { type CalendarDate, PLAN_ITEM_TYPES } from '../records';
import { type Action, actionsBetween, inOrderDue } from './actions';
import { addDays, type Clock, type DateRange, dayNumber } from './calendar';
import type { Course, Plan } from './course';
import { groupBy } from './groupBy';
import { recentRareActions } from './spacing';
import { periodAt } from './timeline/timeline';
import { MISSED_AFTER_MS } from './timeline/timing';
import { dateIn, dayIn, offsetMs } from './zones';

export type TimeGroup = Pick<Action, 'dueAt' | 'day' | 'time' | 'zone'> & { actions: Action[] };

export type Agenda = {
  /** On today's agenda, last night's groups come first for as long as they are open. */
  groups: TimeGroup[];
  asNeededDoses: Action[];
  /** The day's own planned actions. */
  planned: Action[];
};

/** A dose settled after midnight stays in view, so that the tick is seen and can be taken back. */
function isFromLastNight(action: Action, today: CalendarDate, { now, zone }: Clock): boolean {
  const isOpen = Date.parse(action.dueAt) + MISSED_AFTER_MS > now.getTime();
  if (action.asNeeded || action.day >= today || !isOpen) return false;
  return action.status === 'pending' || (action.doneAt !== null && dateIn(action.doneAt, zone) === today);
}

/** The schedule's dates whose actions can show on a day. With another zone in play they can be two dates off. */
function datesShownOn(day: CalendarDate, { periods, runs }: Course, { now, zone }: Clock): DateRange {
  const sinceMs = (dayNumber(day) - 4) * DAY_MS;
  const recent = periods.slice(periods.indexOf(periodAt(periods, sinceMs)));
  const isOnOtherClock = runs.some((run) => run.lastDay * DAY_MS >= sinceMs && run.timing.zone !== zone);
  if (isOnOtherClock || recent.some((period) => period.zone !== zone)) {
    return { from: addDays(day, -2), to: addDays(day, 2) };
  }
  const isNightOpen = dayIn(now.getTime() - MISSED_AFTER_MS, zone) === dayNumber(day) - 1;
  // Where the clocks skip the hour before midnight, a late action moves into the next day.
  const clocksChange = offsetMs(sinceMs, zone) !== offsetMs((dayNumber(day) + 1) * DAY_MS, zone);
  return { from: isNightOpen || clocksChange ? addDays(day, -1) : day, to: day };
}

/** A late dose has the same amount on its own day as on the days after. */
function actionsAround(day: CalendarDate, course: Course, clock: Clock): Action[] {
  return actionsBetween([course], datesShownOn(day, course, clock), clock).map((action) => {
    const late = action.lateness === 'late' ? recentRareActions([course], clock) : [];
    return late.find(({ id }) => id === action.id) ?? action;
  });
}

export function agendaOn(plan: Plan, day: CalendarDate, clock: Clock): Agenda {
  const rank = ({ item }: Course): number => PLAN_ITEM_TYPES.indexOf(item.type);
  const medicinesFirst = [...plan].sort((a, b) => rank(a) - rank(b));
  const nearby = inOrderDue(medicinesFirst.flatMap((course) => actionsAround(day, course, clock)));
  const own = nearby.filter((action) => action.day === day);
  const planned = own.filter((action) => !action.asNeeded);
  const isToday = day === dateIn(clock.now, clock.zone);
  const lastNight = isToday ? nearby.filter((action) => isFromLastNight(action, day, clock)) : [];
  const byTime = groupBy([...lastNight, ...planned], (action) => action.dueAt);
  const groups = [...byTime.values()].flatMap((actions) =>
    actions
      .slice(0, 1)
      .map((first) => ({ dueAt: first.dueAt, day: first.day, time: first.time, zone: first.zone, actions })),
  );
  return { groups, planned, asNeededDoses: own.filter((action) => action.asNeeded) };
}

/** A tick on an overtaken dose, or on an earlier day's missed action, fills in the record: it was done on time. */
export function likelyDoneAt(action: Action, { now, zone }: Clock): Date {
  const { status, day, lateness, dueAt } = action;
  const isOver = lateness ? lateness === 'overtaken' : status !== 'pending' && day < dateIn(now, zone);
  return isOver ? new Date(dueAt) : now;
}

/** A later day's action can't be ticked by mistake, but one due just after midnight can be done before it. */
export function canBeDone(action: Action, { now, zone }: Clock): boolean {
  return action.day <= dateIn(now, zone) || Date.parse(action.dueAt) - now.getTime() <= MISSED_AFTER_MS;
}
