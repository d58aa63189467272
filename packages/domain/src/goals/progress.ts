import { oldestFirst } from '../measurements';
import { addDays, adherence, type Clock, dateIn, instantAt, type Plan, type Tally, tally } from '../plan';
import type { Goal, Measurement } from '../records';
import { planOfGoal } from './lifecycle';

/** Weight moves by about this much from day to day, so within it a weight counts as held. */
const HOLDING_MARGIN_KG = 1;

/** The goal's own readings, oldest first. A weight goal also has every weighing made while it ran. */
export function measurementsOfGoal(
  goal: Goal,
  measurements: readonly Measurement[],
  zone: string,
): Measurement[] {
  const from = instantAt(goal.startDate, '00:00', zone).toISOString();
  const counts = ({ metric, takenAt }: Measurement): boolean => {
    if (goal.kind !== 'weight' || metric !== 'weight' || takenAt < from) return false;
    // A goal that is still active past its end date is still being worked on.
    return !goal.endDate || goal.status === 'active' || dateIn(takenAt, zone) <= goal.endDate;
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
  zone: string,
): WeightJourney | null {
  const target = targetWeight(goal);
  if (target === null) return null;
  const weights = measurementsOfGoal(goal, measurements, zone).filter(({ metric }) => metric === 'weight');
  const [first, last] = [weights[0], weights[weights.length - 1]];
  return first && last ? { start: first.value, latest: last.value, target } : null;
}

function weightProgress({ start, latest, target }: WeightJourney): number {
  if (start === target) return Math.abs(latest - target) <= HOLDING_MARGIN_KG ? 100 : 0;
  return Math.min(100, Math.max(0, ((start - latest) * 100) / (start - target)));
}

/** Everything that the goal's items have asked for so far. */
export function goalTally(goal: Goal, plan: Plan, clock: Clock): Tally {
  // An item on its home clock can be a date ahead.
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
  if (targetWeight(goal) === null) return adherence(goalTally(goal, plan, clock));
  const journey = weightJourney(goal, measurements, clock.zone);
  return journey && weightProgress(journey);
}
