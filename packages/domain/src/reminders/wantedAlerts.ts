import { DAY_MS, MINUTE_MS } from '@steadwell/domain/time';

import {
  type Action,
  addDays,
  type Clock,
  type Course,
  daysBetween,
  instantAt,
  isAppointment,
  isOneOff,
  pendingActions,
  type Plan,
  supplyOf,
} from '../plan';
import { groupBy } from '../plan/groupBy';
import { type Alert, type AlertOptions, inFiringOrder } from './alert';
import { actionAlert, lastAlert, refillAlert } from './wording';

export const FOLLOW_UP_MINUTES = 30;

const REFILL_TIME = '10:00';
/** Left free for a test alert or a snooze, and so that a replacement can be set before the old one goes. */
const SPARE_PLACES = 1;
/** Few enough that two daily times still reach day 20 within Android's 50. */
const PLACES_FOR_RARE_ALERTS = 4;
/** A busy plan fills the queue within days, so the schedule is read no further than it takes. */
const HORIZONS_DAYS = [6, 14, 32, 64, 730];
/** A lead time or a home clock can bring an alert this far before its action's date. */
const HORIZON_MARGIN_DAYS = 2;
const MAX_OVERDUE_PER_ITEM = 24;

interface Ring {
  readonly action: Action;
  readonly kind: 'due' | 'followUp' | 'snooze';
  readonly atMs: number;
}

/** A reminder that was set up after its lead time had passed rings when the action is due. */
function reminderMs({ item, dueAt }: Action, nowMs: number): number {
  const leadMs = Date.parse(dueAt) - item.reminderMinutesBefore * MINUTE_MS;
  return leadMs <= Math.min(nowMs, Date.parse(item.updatedAt)) ? Date.parse(dueAt) : leadMs;
}

function ringsOf(action: Action, nowMs: number, { snoozes }: AlertOptions): Ring[] {
  const rings: Ring[] = [{ action, kind: 'due', atMs: reminderMs(action, nowMs) }];
  const snoozedUntil = snoozes[action.id];
  const snoozeMs = snoozedUntil === undefined ? -Infinity : Date.parse(snoozedUntil);
  rings.push({ action, kind: 'snooze', atMs: snoozeMs });

  const followUpMs = Date.parse(action.dueAt) + FOLLOW_UP_MINUTES * MINUTE_MS;
  if (action.item.type === 'medication' && snoozeMs < followUpMs && followUpMs <= nowMs + DAY_MS) {
    rings.push({ action, kind: 'followUp', atMs: followUpMs });
  }
  return rings.filter(({ atMs }) => atMs > nowMs);
}

function alertsFor(actions: readonly Action[], { now }: Clock, options: AlertOptions): Alert[] {
  const rings = actions.flatMap((action) => ringsOf(action, now.getTime(), options));
  const minutes = groupBy(rings, ({ kind, atMs }) => `${kind} ${Math.floor(atMs / MINUTE_MS)}`);
  return [...minutes.values()].flatMap((group) => {
    const shared = group.map(({ action }) => action);
    return group.slice(0, 1).map(({ action, kind, atMs }) => {
      const id = kind === 'due' ? action.id : `${action.id}:${kind}`;
      return actionAlert({ id, kind, fireAt: new Date(atMs).toISOString() }, shared, options.hideNames);
    });
  });
}

/** All of the plan's alerts, or more than fit. None is missing before the last one returned. */
function nearestAlerts(courses: Plan, clock: Clock, options: AlertOptions): Alert[] {
  const limitPerItem = options.capacity + MAX_OVERDUE_PER_ITEM;
  let alerts: Alert[] = [];
  for (const days of HORIZONS_DAYS) {
    const wholeUntilMs = clock.now.getTime() + (days - HORIZON_MARGIN_DAYS) * DAY_MS;
    const found = alertsFor(pendingActions(courses, clock, { days, limitPerItem }), clock, options);
    alerts = found.filter(({ fireAt }) => Date.parse(fireAt) <= wholeUntilMs);
    if (alerts.length >= options.capacity) break;
  }
  return alerts;
}

function nextRareAlerts(courses: Plan, clock: Clock, options: AlertOptions): Alert[] {
  const rare = courses.filter(({ item }) => isAppointment(item.type) || isOneOff(item));
  const days = Math.max(...HORIZONS_DAYS);
  return alertsFor(pendingActions(rare, clock, { days, limitPerItem: 1 }), clock, options);
}

/** A week before the supply ends, and once that has passed, on the day before. */
function refillAlerts(course: Course, clock: Clock, { hideNames }: AlertOptions): Alert[] {
  const { remindOn, runsOutOn } = supplyOf(course, clock) ?? {};
  if (!remindOn || !runsOutOn) return [];
  return [remindOn, addDays(runsOutOn, -1)]
    .map((date) => ({ at: instantAt(date, REFILL_TIME, clock.zone), daysLeft: daysBetween(date, runsOutOn) }))
    .filter(({ at }) => at > clock.now)
    .slice(0, 1)
    .map(({ at, daysLeft }) => refillAlert(course.item, at, daysLeft, hideNames));
}

/**
 * The alerts that the device should hold now, nearest first and within its capacity. Where the plan
 * doesn't fit, a few visits and refills keep their place, and a notice precedes the last reminder.
 */
export function wantedAlerts(plan: Plan, clock: Clock, options: AlertOptions): Alert[] {
  const reminded = plan.filter(({ item }) => item.reminderOn);
  const refills = plan.flatMap((course) => refillAlerts(course, clock, options));
  const alerts = inFiringOrder([...nearestAlerts(reminded, clock, options), ...refills]);
  const room = options.capacity - SPARE_PLACES;
  if (alerts.length <= room) return alerts;

  const surelyKept = alerts.slice(0, Math.max(1, room - 1 - PLACES_FOR_RARE_ALERTS));
  const sureUntil = surelyKept[surelyKept.length - 1]?.fireAt ?? '';
  const rare = inFiringOrder([...nextRareAlerts(reminded, clock, options), ...refills])
    .filter(({ fireAt }) => fireAt > sureUntil)
    .slice(0, room - 1 - surelyKept.length);
  const nearest = alerts.slice(0, room - 1 - rare.length);
  const endsAt = nearest[nearest.length - 1]?.fireAt ?? sureUntil;
  const notice = lastAlert(new Date(Date.parse(endsAt) - MINUTE_MS));
  return inFiringOrder([...nearest, notice, ...rare.filter(({ fireAt }) => fireAt > endsAt)]);
}
