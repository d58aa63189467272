import {
  type Action,
  addDays,
  type Clock,
  countsSupply,
  type Course,
  dateIn,
  daysBetween,
  instantAt,
  isAppointment,
  isInForce,
  isOneOff,
  pendingActions,
  type Plan,
  standingOf,
  supplyOf,
  timeIn,
} from '../plan';
import { groupBy } from '../plan/groupBy';
import { DAY_MS, MINUTE_MS } from '../time';
import { type Alert, type AlertOptions, FOLLOW_UP_MINUTES, inFiringOrder } from './alert';
import { repeatableIn } from './dailyRepeats';
import { actionAlert, lastAlert, refillAlert } from './wording';

const REFILL_TIME = '10:00';
/** Left free for a test alert or a snooze, and so that a replacement can be set before the old one goes. */
const SPARE_PLACES = 1;
const PLACES_FOR_RARE_ALERTS = 4;
/**
 * Where the system has room to spare, the queue ends after ten weeks. It is worked out again after each tick, so with
 * many medicines it ends sooner. Neither limit makes it very short.
 */
const REACH_DAYS = 70;
const MOST_ACTIONS = 1000;
const SHORTEST_QUEUE = 63;
const SAMPLE_DAYS = 4;
const FURTHEST_DAYS = 728;
/** A lead time or a home clock can bring an alert this far before its action's date. */
const HORIZON_MARGIN_DAYS = 2;
const MAX_OVERDUE_PER_ITEM = 24;

interface Ring {
  readonly action: Action;
  readonly kind: 'due' | 'followUp' | 'snooze';
  readonly atMs: number;
  readonly repeats?: boolean;
}

interface Planning extends AlertOptions {
  readonly clock: Clock;
  readonly canRepeat: ReturnType<typeof repeatableIn>;
}

/** A reminder that was set up after its lead time had passed rings when the action is due. */
function reminderMs({ item, dueAt }: Action, nowMs: number): number {
  const leadMs = Date.parse(dueAt) - item.reminderMinutesBefore * MINUTE_MS;
  return leadMs <= Math.min(nowMs, Date.parse(item.updatedAt)) ? Date.parse(dueAt) : leadMs;
}

function followUpMs({ dueAt }: Action): number {
  return Date.parse(dueAt) + FOLLOW_UP_MINUTES * MINUTE_MS;
}

/**
 * Those of the coming day, and each medicine's next however far off: the app may not run again before it is due.
 */
function dosesToFollowUp(actions: readonly Action[], nowMs: number): Set<Action> {
  const doses = actions.filter((action) => action.item.type === 'medication' && followUpMs(action) > nowMs);
  const byMedicine = [...groupBy(doses, ({ item }) => item.id).values()];
  return new Set(
    byMedicine.flatMap((own) =>
      own.filter((dose, index) => index === 0 || followUpMs(dose) <= nowMs + DAY_MS),
    ),
  );
}

function ringsOf(actions: readonly Action[], { clock, snoozes, canRepeat }: Planning): Ring[] {
  const nowMs = clock.now.getTime();
  const followedUp = dosesToFollowUp(actions, nowMs);
  const rings: Ring[] = [];
  for (const action of actions) {
    const snoozedUntil = snoozes[action.id];
    const snoozeMs = snoozedUntil === undefined ? -Infinity : Date.parse(snoozedUntil);
    rings.push(
      { action, kind: 'due', atMs: reminderMs(action, nowMs) },
      { action, kind: 'snooze', atMs: snoozeMs },
    );
    if (!followedUp.has(action)) continue;
    const atMs = followUpMs(action);
    if (snoozeMs < atMs) rings.push({ action, kind: 'followUp', atMs, repeats: canRepeat(action, atMs) });
  }
  return rings.filter(({ atMs }) => atMs > nowMs);
}

function alertsFor(actions: readonly Action[], planning: Planning): Alert[] {
  const { zone } = planning.clock;
  const labelOf = ({ kind, repeats }: Ring): string => (repeats ? 'daily' : kind);
  const minutes = groupBy(
    ringsOf(actions, planning),
    (ring) => `${labelOf(ring)} ${Math.floor(ring.atMs / MINUTE_MS)}`,
  );
  return [...minutes.values()].flatMap((group) => {
    const shared = group.map(({ action }) => action);
    return group.slice(0, 1).map((ring) => {
      const { action, kind, atMs, repeats } = ring;
      const id = kind === 'due' ? action.id : `${action.id}:${labelOf(ring)}`;
      const daily = repeats ? { time: timeIn(atMs, zone), zone } : undefined;
      return actionAlert(
        { id, kind, fireAt: new Date(atMs).toISOString(), daily },
        shared,
        planning.hideNames,
      );
    });
  });
}

function roomFor(alerts: readonly Alert[], { capacity, clock }: Planning): number {
  const reach = new Date(clock.now.getTime() + REACH_DAYS * DAY_MS).toISOString();
  let actionsLeft = MOST_ACTIONS;
  let withinLimits = 0;
  for (const { fireAt, actions } of alerts) {
    actionsLeft -= actions.length;
    if (fireAt > reach || actionsLeft < 0) break;
    withinLimits += 1;
  }
  return Math.min(capacity - SPARE_PLACES, Math.max(SHORTEST_QUEUE, withinLimits));
}

function alertsWithin(days: number, courses: Plan, planning: Planning): Alert[] {
  const { clock, capacity } = planning;
  const span = { days: days + HORIZON_MARGIN_DAYS, limitPerItem: capacity + MAX_OVERDUE_PER_ITEM };
  const end = new Date(clock.now.getTime() + days * DAY_MS).toISOString();
  return inFiringOrder(
    alertsFor(pendingActions(courses, clock, span), planning).filter(({ fireAt }) => fireAt <= end),
  );
}

/** How long the queue would last if the plan went on like the sample. */
function likelyDays(sample: readonly Alert[], { capacity }: Planning): number {
  const due = sample.filter(({ kind }) => kind === 'due');
  const samplesInQueue = Math.min(
    capacity / due.length,
    MOST_ACTIONS / due.flatMap(({ actions }) => actions).length,
  );
  return Math.ceil(Math.min(REACH_DAYS, SAMPLE_DAYS * Math.max(SHORTEST_QUEUE / due.length, samplesInQueue)));
}

/**
 * All of the plan's alerts, or more than fit. None is missing before the last one returned. A busy plan fills the
 * queue within days, so the schedule is read no further than it takes.
 */
function nearestAlerts(courses: Plan, planning: Planning): Alert[] {
  let alerts = alertsWithin(SAMPLE_DAYS, courses, planning);
  const likely = likelyDays(alerts, planning) + 1;
  for (const days of [likely, 3 * likely, FURTHEST_DAYS]) {
    if (alerts.length > roomFor(alerts, planning)) break;
    alerts = alertsWithin(days, courses, planning);
  }
  return alerts;
}

function nextRareAlerts(courses: Plan, planning: Planning): Alert[] {
  const rare = courses.filter(({ item }) => isAppointment(item.type) || isOneOff(item));
  const alerts = alertsFor(
    pendingActions(rare, planning.clock, { days: FURTHEST_DAYS, limitPerItem: 1 }),
    planning,
  );
  return alerts.filter(({ kind }) => kind === 'due');
}

/** A week before the supply ends, and once that has passed, on the day before. As needed: the morning after each dose while it is low. */
function refillAlerts(course: Course, clock: Clock, { hideNames }: AlertOptions): Alert[] {
  const { remindOn, runsOutOn, lowSince, left = 0 } = supplyOf(course, clock) ?? {};
  if (lowSince) {
    const at = [0, 1]
      .map((days) => instantAt(addDays(dateIn(lowSince, clock.zone), days), REFILL_TIME, clock.zone))
      .find((morning) => morning > new Date(lowSince));
    return at && at > clock.now ? [refillAlert(course.item, at, { left }, hideNames)] : [];
  }
  if (!remindOn || !runsOutOn) return [];
  return [remindOn, addDays(runsOutOn, -1)]
    .map((date) => ({ at: instantAt(date, REFILL_TIME, clock.zone), daysLeft: daysBetween(date, runsOutOn) }))
    .filter(({ at }) => at > clock.now)
    .slice(0, 1)
    .map(({ at, daysLeft }) => refillAlert(course.item, at, { daysLeft }, hideNames));
}

/** Whether the plan has anything to ring for. It reads no decisions, so Today can ask before it is drawn. */
export function needsAlerts(plan: Plan, clock: Clock): boolean {
  return plan.some(
    (course) =>
      isInForce(standingOf(course, clock)) &&
      ((course.item.reminderOn && !course.schedule.asNeeded) || countsSupply(course)),
  );
}

/**
 * The alerts that the device should hold now, nearest first and within its capacity. Where the plan
 * doesn't fit, a few visits and refills keep their place, and a notice precedes the last reminder.
 */
export function wantedAlerts(plan: Plan, clock: Clock, options: AlertOptions): Alert[] {
  const reminded = plan.filter(({ item }) => item.reminderOn);
  const planning = {
    ...options,
    clock,
    canRepeat: repeatableIn(options.repeatsDaily ? reminded : [], clock),
  };
  const refills = plan.flatMap((course) => refillAlerts(course, clock, options));
  const alerts = inFiringOrder([...nearestAlerts(reminded, planning), ...refills]);
  const room = roomFor(alerts, planning);
  if (alerts.length <= room) return alerts;

  const surelyKept = alerts.slice(0, Math.max(1, room - 1 - PLACES_FOR_RARE_ALERTS));
  const sureUntil = surelyKept[surelyKept.length - 1]?.fireAt ?? '';
  const rare = inFiringOrder([...nextRareAlerts(reminded, planning), ...refills])
    .filter(({ fireAt }) => fireAt > sureUntil)
    .slice(0, room - 1 - surelyKept.length);
  const nearest = alerts.slice(0, room - 1 - rare.length);
  const endsAt = nearest[nearest.length - 1]?.fireAt ?? sureUntil;
  const notice = lastAlert(new Date(Date.parse(endsAt) - MINUTE_MS));
  return inFiringOrder([...nearest, notice, ...rare.filter(({ fireAt }) => fireAt > endsAt)]);
}
