import { DAY_MS } from '@steadwell/domain/time';

import type { Goal, PlanItem, PlanRevision } from '../records';
import { type ActionsByMonth, type DecisionLog, decisionLog } from './decisionLog';
import { groupBy } from './groupBy';
import { tidySchedule } from './schedule';
import {
  type ClockReadings,
  impliedRevisions,
  inOrderOfEffect,
  onSlowClock,
  type Period,
  periodsOf,
} from './timeline';

/** A plan item with its whole history. Its own period fields are those of its latest period. */
export type Course = Period & {
  item: PlanItem;
  goal: Goal;
  /** In order of effect, the unsaved ones included. */
  revisions: readonly PlanRevision[];
  /** Revisions that the records imply but nobody has stored yet. */
  unsaved: readonly PlanRevision[];
  periods: readonly Period[];
  decisions: DecisionLog;
};

export type Plan = readonly Course[];

export type PlanRecords = {
  goals: readonly Goal[];
  items: readonly PlanItem[];
  revisions: readonly PlanRevision[];
  actions: ActionsByMonth;
};

/** Moments before the item existed count as its first period. */
export function periodAt(periods: readonly Period[], instantMs: number): Period {
  return periods.reduce((found, period) => (period.fromMs <= instantMs ? period : found));
}

/** No action of the course lies before this day. */
export function firstDayOf({ periods, decisions }: Course): number {
  return Math.min(Math.floor(periodAt(periods, -Infinity).fromMs / DAY_MS) - 1, decisions.firstDay());
}

export function buildCourse(
  item: PlanItem,
  goal: Goal,
  { revisions: stored, actions }: Pick<PlanRecords, 'revisions' | 'actions'>,
  deviceZone: string,
  clocks?: ClockReadings,
): Course {
  const ordered = inOrderOfEffect(stored);
  const unsaved = impliedRevisions(item, goal, ordered);
  const revisions = unsaved.length > 0 ? inOrderOfEffect([...stored, ...unsaved]) : ordered;
  const periods = periodsOf(clocks ? onSlowClock(revisions, clocks) : revisions, deviceZone);
  const latest = periodAt(periods, Infinity);
  return {
    ...latest,
    // A rename from a stale phone carries an old schedule with it. The revisions know better.
    item: { ...item, ...tidySchedule(latest.schedule) },
    goal,
    revisions,
    unsaved,
    periods,
    decisions: decisionLog(actions, item.id, (instantMs) => periodAt(periods, instantMs).clockZone),
  };
}

/** Items in order of title. One whose goal is deleted, or has not arrived yet, is left out. */
export function buildPlan(
  { goals, items, revisions, actions }: PlanRecords,
  deviceZone: string,
  clocks?: ClockReadings,
): Plan {
  const goalsById = new Map(goals.map((goal) => [goal.id, goal]));
  const revisionsByItem = groupBy(revisions, (revision) => revision.planItemId);
  const sortKey = (item: PlanItem): string => `${item.title.toLowerCase()}\n${item.id}`;
  return [...items]
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))
    .flatMap((item) => {
      const goal = goalsById.get(item.goalId);
      const own = { revisions: revisionsByItem.get(item.id) ?? [], actions };
      return goal ? [buildCourse(item, goal, own, deviceZone, clocks)] : [];
    });
}
