import { oldestFirst, takenBy } from '../measurements';
import {
  addDays,
  adherence,
  type Clock,
  dateIn,
  dateOfDay,
  type DateRange,
  dayNumber,
  instantAt,
  lastDateOf,
  type Plan,
  type Tally,
  tally,
} from '../plan';
import type { CalendarDate, Goal, Measurement, Timestamp } from '../records';
import { planOfGoal } from './lifecycle';

/** Weight moves by about this much from day to day, so within it a weight counts as held. */
const HOLDING_MARGIN_KG = 1;

/** Adherence counts as progress over this many days, so that it shows how things are going now. */
export const PROGRESS_DAYS = 30;

function closedAtOf({ status, closedAt, updatedAt }: Goal): Timestamp | null {
  return status === 'active' ? null : (closedAt ?? updatedAt);
}

/** The goal's own readings, oldest first. A weight goal also has every weighing made while it ran. */
export function measurementsOfGoal(
  goal: Goal,
  measurements: readonly Measurement[],
  zone: string,
): Measurement[] {
  const from = instantAt(goal.startDate, '00:00', zone).toISOString();
  const closedAt = closedAtOf(goal);
  const counts = ({ metric, takenAt }: Measurement): boolean => {
    if (goal.kind !== 'weight' || metric !== 'weight' || takenAt < from) return false;
    // A goal that is still active past its end date is still being worked on.
    return !closedAt || (takenAt <= closedAt && dateIn(takenAt, zone) <= (goal.endDate ?? '9999'));
  };
  return oldestFirst(
    measurements.filter((measurement) => measurement.goalId === goal.id || counts(measurement)),
  );
}

type WeightJourney = { start: number; latest: number; target: number };

export function targetWeight({ kind, targetValue }: Goal): number | null {
  return kind === 'weight' ? (targetValue ?? null) : null;
}

/** Null until a weight goal has both a target and a weighing. */
export function weightJourney(
  goal: Goal,
  measurements: readonly Measurement[],
  { now, zone }: Clock,
): WeightJourney | null {
  const target = targetWeight(goal);
  if (target === null) return null;
  const own = takenBy(measurementsOfGoal(goal, measurements, zone), now);
  const weights = own.filter(({ metric }) => metric === 'weight');
  const [first, last] = [weights[0], weights[weights.length - 1]];
  return first && last ? { start: first.value, latest: last.value, target } : null;
}

function weightProgress({ start, latest, target }: WeightJourney): number {
  if (start === target) return Math.abs(latest - target) <= HOLDING_MARGIN_KG ? 100 : 0;
  return Math.min(100, Math.max(0, ((start - latest) * 100) / (start - target)));
}

/** The last days of the goal's plan: up to today, or to when it ended or the goal was closed. */
export function progressRange(goal: Goal, plan: Plan, { now, zone }: Clock): DateRange {
  const closing = dateIn(closedAtOf(goal) ?? now, zone);
  const [planEnd = closing] = planOfGoal(plan, goal.id)
    .map((course) => lastDateOf(course) ?? closing)
    .sort()
    .reverse();
  const last = planEnd < closing ? planEnd : closing;
  // An item on its home clock can be a date ahead.
  return { from: addDays(last, 1 - PROGRESS_DAYS), to: addDays(last, 1) };
}

/** When the first of the goal's items was started or entered. */
export function firstDateOfGoal(goal: Goal, plan: Plan, { now, zone }: Clock): CalendarDate {
  const days = planOfGoal(plan, goal.id).flatMap(({ earlier, runs }) =>
    [earlier, ...runs].map((run) => run.firstDay),
  );
  return dateOfDay(Math.min(dayNumber(dateIn(now, zone)), ...days));
}

/** Everything that the goal's items have asked for so far. */
export function goalTally(goal: Goal, plan: Plan, clock: Clock): Tally {
  const range = { from: '1970-01-01', to: addDays(dateIn(clock.now, clock.zone), 1) };
  return tally(planOfGoal(plan, goal.id), range, clock);
}

/** From 0 to 100: the way covered towards a target weight, or else adherence. Null with nothing to go by. */
export function goalProgress(
  goal: Goal,
  plan: Plan,
  measurements: readonly Measurement[],
  clock: Clock,
): number | null {
  if (targetWeight(goal) === null) {
    return adherence(tally(planOfGoal(plan, goal.id), progressRange(goal, plan, clock), clock));
  }
  const journey = weightJourney(goal, measurements, clock);
  return journey && weightProgress(journey);
}
