import type { UnitScale } from '../labs';
import type { Goal, PersonalTarget } from '../records';
import { foldText } from '../text';
import { convert } from './convert';
import { keysNamedIn } from './named';
import { printedScaleOf } from './point';
import { gapTo, nearnessOf, type ShownTarget, targetIn } from './target';
import type { Trend } from './trend';
import type { ShownPoint } from './view';

/** The trend that a goal was started from, or that its target names. */
export function trendOfGoal({ trendKey, targetMetric }: Goal, trends: readonly Trend[]): Trend | undefined {
  const wanted = trendKey ?? (targetMetric && keysNamedIn(targetMetric, trends)[0]);
  return trends.find(({ key }) => key === wanted);
}

/** A goal's single figure, as a ceiling or a floor, in the unit that the goal names or else that its start was printed in. */
function targetOfGoal({ targetValue, targetMetric }: Goal, { biomarker }: ShownPoint): PersonalTarget | null {
  if (typeof targetValue !== 'number' || biomarker.value === null) return null;
  const words = foldText(targetMetric ?? '').split(/[\s,()]+/);
  const printed = printedScaleOf(biomarker);
  const scale =
    biomarker.analyte?.scales.find(({ unit }) => unit && words.includes(foldText(unit))) ?? printed;
  const isAbove = convert(biomarker.value, printed, scale) >= targetValue;
  return { [isAbove ? 'high' : 'low']: targetValue, unit: scale.unit };
}

interface ShownTrend {
  readonly trend: Trend;
  readonly scale: UnitScale;
  readonly points: readonly ShownPoint[];
  readonly latest: ShownPoint;
  readonly target: ShownTarget | null;
}

export interface GoalJourney {
  /** The last result up to the goal's first day, or else the first after it. */
  readonly start: ShownPoint;
  /** Null where the goal aims for the reference range. */
  readonly target: ShownTarget | null;
  readonly nearness: string;
  /** From 0 to 100: how much of the gap at the start has closed. */
  readonly covered: number;
}

/** How near a goal is to its own figure, or else to the personal target, or else to the reference range. */
export function goalJourney(goal: Goal, view: ShownTrend): GoalJourney | null {
  const { trend, scale, latest } = view;
  const numbers = view.points.filter(({ shown }) => shown.value !== null);
  const start = numbers.filter(({ sampleDate }) => sampleDate <= goal.startDate).at(-1) ?? numbers[0];
  if (!start) return null;

  const target = targetIn(targetOfGoal(goal, start), trend, scale) ?? view.target;
  const aim = target ?? { low: latest.shown.refLow, high: latest.shown.refHigh };
  const nearness = nearnessOf(latest, aim, target ? undefined : 'the range');
  if (!nearness || (aim.low ?? aim.high) === null) return null;
  const [first = 0, left = 0] = [start, latest].map(({ shown }) => Math.abs(gapTo(aim, shown.value ?? 0)));
  // A strict limit excludes itself.
  if (!target && left === 0 && latest.biomarker.flag !== 'normal') return null;
  return { start, target, nearness, covered: left === 0 ? 100 : Math.max(0, 100 - (100 * left) / first) };
}
