import {
  type Action,
  actionsBetween,
  addDays,
  type Clock,
  dateIn,
  instantAt,
  pendingActions,
  type Plan,
  timeIn,
} from '../plan';
import type { CalendarDate, PlanItem, WallTime } from '../records';
import { MINUTE_MS } from '../time';
import { type Alert, FOLLOW_UP_MINUTES, mentionOf } from './alert';

// A system that can't wake the app to refill its queue can still repeat an alert for ever. Such a repeat has
// no first day and no day off, so beside a reminder it would ring twice. It stands in for the follow-up instead.

/** How far ahead a dose that was skipped in advance, or a coming change of times, is looked for. */
const UNBROKEN_DAYS = 28;

function isOpenEnded(item: PlanItem, { zone }: Clock): boolean {
  const isEveryDay = item.scheduleKind === 'daily' && !item.cycle && (item.homeZone ?? zone) === zone;
  return item.type === 'medication' && isEveryDay && !item.endDate && !item.taper;
}

/** The day on which the device's clock last showed this time. */
function lastDayAt(time: WallTime, { now, zone }: Clock): CalendarDate {
  const today = dateIn(now, zone);
  return instantAt(today, time, zone) <= now ? today : addDays(today, -1);
}

/** Gives the test of whether a follow-up, if repeated from now on, would ring only for unanswered doses. */
export function repeatableIn(plan: Plan, clock: Clock): (action: Action, followUpMs: number) => boolean {
  const openEnded = plan.filter(({ item }) => isOpenEnded(item, clock));
  const coming = pendingActions(openEnded, clock, { days: UNBROKEN_DAYS + 2 });
  const open = new Set(coming.map(({ item, day, time }) => `${item.id} ${day} ${time}`));
  const offsets = Array.from({ length: UNBROKEN_DAYS }, (_, offset) => offset);

  return ({ item, day, time }, followUpMs) => {
    const ringTime = timeIn(followUpMs, clock.zone);
    const firstRing = instantAt(addDays(lastDayAt(ringTime, clock), 1), ringTime, clock.zone);
    return (
      firstRing.getTime() === followUpMs &&
      offsets.every((offset) => open.has(`${item.id} ${addDays(day, offset)} ${time}`))
    );
  };
}

/** A repeat carries the doses of its first day. This gives it those of the day on which it last rang. */
export function asLastRung(alert: Alert, plan: Plan, clock: Clock): Alert {
  if (!alert.daily) return alert;
  const day = lastDayAt(alert.daily.time, clock);
  // After a journey that the app hasn't seen yet, the plan is still in the zone where the repeat was set.
  const rangAt = instantAt(day, alert.daily.time, alert.daily.zone);
  const dueMs = rangAt.getTime() - FOLLOW_UP_MINUTES * MINUTE_MS;
  const named = plan.filter(({ item }) => alert.actions.some(({ planItemId }) => planItemId === item.id));
  const doses = actionsBetween(named, { from: addDays(day, -2), to: addDays(day, 1) }, clock);
  const actions = doses.filter(({ dueAt }) => Date.parse(dueAt) === dueMs).map(mentionOf);
  return { ...alert, fireAt: rangAt.toISOString(), actions };
}

function patternOf({ daily, title, body, actions, buttons }: Alert): string {
  return JSON.stringify([
    daily?.time,
    daily?.zone,
    title,
    body,
    actions.map(({ planItemId }) => planItemId),
    buttons,
  ]);
}

/** Whether a repeat that was set on an earlier day already says what `wanted` would. */
export function standsFor(held: Alert, wanted: Alert): boolean {
  return Boolean(held.daily && wanted.daily) && patternOf(held) === patternOf(wanted);
}
