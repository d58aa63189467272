import { type Action, type Clock, pendingActions, type Plan, supplyOf } from '../plan';
import { MINUTE_MS } from '../time';
import { type Alert, type AlertOptions, inFiringOrder } from './alert';
import { asLastRung, standsFor } from './dailyRepeats';
import { wantedAlerts } from './wantedAlerts';
import { actionAlert } from './wording';

/** An alert this little past its time is taken to be ringing right now, and is left to the system. */
const DELIVERY_MS = MINUTE_MS;

/** What the system has: alerts that wait for their time, and alerts on display. */
export interface HeldAlerts {
  readonly pending: readonly Alert[];
  readonly shown: readonly Alert[];
}

/** `show` rings at once, and `reword` quietly replaces the text of an alert that has rung. */
export interface AlertChange {
  readonly step: 'schedule' | 'cancel' | 'show' | 'reword' | 'dismiss';
  readonly alert: Alert;
}

function occasionOf({ id, dueAt }: Pick<Action, 'id' | 'dueAt'>): string {
  return `${id} ${dueAt}`;
}

function contentOf({ kind, fireAt, title, body, actions, buttons, vital, daily }: Alert): string {
  return JSON.stringify([
    kind,
    fireAt,
    title,
    body,
    actions.map(occasionOf),
    buttons.map(({ label }) => label),
    vital,
    daily,
  ]);
}

function isSame(a: Alert | undefined, b: Alert): boolean {
  return a !== undefined && contentOf(a) === contentOf(b);
}

/** What each alert whose time has come should say now. Of several about one action, the latest keeps it. */
function stillToSay(rung: readonly Alert[], plan: Plan, clock: Clock, hideNames: boolean): Map<Alert, Alert> {
  const reminded = plan.filter(({ item }) => item.reminderOn);
  const open = new Map(
    pendingActions(reminded, clock, { days: 2 }).map((action) => [occasionOf(action), action]),
  );
  const isLow = ({ planItemId }: Alert): boolean =>
    plan.some((course) => course.item.id === planItemId && supplyOf(course, clock)?.low);

  const current = new Map<Alert, Alert>();
  for (const alert of inFiringOrder(rung).reverse()) {
    const actions = alert.actions.flatMap((action) => open.get(occasionOf(action)) ?? []);
    for (const action of actions) open.delete(occasionOf(action));
    if (actions.length > 0) current.set(alert, actionAlert(alert, actions, hideNames));
    else if (alert.kind === 'test' || isLow(alert)) current.set(alert, alert);
  }
  return current;
}

/**
 * `overdue` alerts never rang, as after a force-stop or under a late inexact alarm. They ring now, once.
 * What is left on display of a repeat that ends is fixed to its day, since no later ring will replace it.
 */
function displayChanges(
  { shown, overdue, repeats }: Record<'shown' | 'overdue' | 'repeats', readonly Alert[]>,
  current: Map<Alert, Alert>,
): AlertChange[] {
  const changes: AlertChange[] = [];
  for (const alert of shown) {
    const wording = current.get(alert);
    const hasEnded = alert.daily && !repeats.some(({ id }) => id === alert.id);
    if (!wording) changes.push({ step: 'dismiss', alert });
    else if (hasEnded || !isSame(wording, alert))
      changes.push({ step: 'reword', alert: { ...wording, daily: undefined } });
  }
  for (const alert of overdue) {
    const wording = current.get(alert);
    if (wording && !shown.includes(alert)) changes.push({ step: 'show', alert: wording });
    changes.push({ step: 'cancel', alert });
  }
  return changes;
}

/** Schedules first and cancels last, as far as room allows, so that an interruption loses no reminder. */
function queueChanges(wanted: readonly Alert[], queued: readonly Alert[], freePlaces: number): AlertChange[] {
  const held = new Map(queued.map((alert) => [alert.id, alert]));
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const unwanted = inFiringOrder(queued).filter(({ id, kind }) => !wantedIds.has(id) && kind !== 'test');
  const changes: AlertChange[] = [];
  let free = freePlaces;
  for (const alert of wanted) {
    if (isSame(held.get(alert.id), alert)) continue;
    if (!held.has(alert.id)) {
      const displaced = free > 0 ? undefined : unwanted.pop();
      if (displaced) changes.push({ step: 'cancel', alert: displaced });
      else free -= 1;
    }
    changes.push({ step: 'schedule', alert });
  }
  return [...changes, ...unwanted.map((alert): AlertChange => ({ step: 'cancel', alert }))];
}

/** The steps, in order, from what the system holds to what the plan wants. An unchanged plan takes none. */
export function alertChanges(
  held: HeldAlerts,
  plan: Plan,
  clock: Clock,
  options: AlertOptions,
): { wanted: Alert[]; changes: AlertChange[] } {
  const lateness = ({ fireAt }: Alert): number => clock.now.getTime() - Date.parse(fireAt);
  const hasRung = ({ id, fireAt }: Alert): boolean =>
    held.shown.some((alert) => alert.id === id && alert.fireAt === fireAt);
  const queued = held.pending.filter((alert) => alert.daily || lateness(alert) < 0);
  const overdue = held.pending.filter((alert) => !alert.daily && lateness(alert) >= DELIVERY_MS);
  const shown = held.shown.map((alert) => asLastRung(alert, plan, clock));
  const rung = [...shown, ...overdue.filter((alert) => !hasRung(alert))];
  const current = stillToSay(rung, plan, clock, options.hideNames);

  // Rewording an alert takes the place of a pending one with its id.
  const reworded = shown.filter((alert) => !isSame(current.get(alert) ?? alert, alert));
  const lasting = queued.filter((alert) => alert.daily && !reworded.some(({ id }) => id === alert.id));
  const wanted = wantedAlerts(plan, clock, options);
  const toHold = wanted.map((alert) => lasting.find((repeat) => standsFor(repeat, alert)) ?? alert);
  const changes = [
    ...displayChanges({ shown, overdue, repeats: toHold.filter(({ daily }) => daily) }, current),
    ...queueChanges(toHold, queued, options.capacity - held.pending.length + overdue.length),
  ];
  return { wanted, changes };
}
