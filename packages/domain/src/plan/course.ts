import type { Goal, PlanAction, PlanItem, PlanRevision } from '../records';
import { type DecisionLog, decisionLog, type DecisionSource, sourceOf } from './decisionLog';
import { fastAnswersOf } from './fastAnswers';
import { groupBy } from './groupBy';
import { tidySchedule } from './schedule';
import { impliedRevisions } from './timeline/implied';
import { clockCorrections, type Clocks, inOrderOfEffect, onSlowClock } from './timeline/order';
import { replay } from './timeline/replay';
import { periodAt, type Timeline } from './timeline/timeline';
import { dayIn } from './zones';

type History = Timeline & {
  item: PlanItem;
  /** Undefined where its `goalId` leads nowhere. */
  goal: Goal | undefined;
  /** In order of effect, the unsaved ones included. */
  revisions: readonly PlanRevision[];
  /** Revisions that the records or the clock imply, but that nobody has stored yet. */
  unsaved: readonly PlanRevision[];
};

/** A plan item with its whole history. */
export type Course = History & { decisions: DecisionLog };

export type Plan = readonly Course[];

export type PlanRecords = {
  goals: readonly Goal[];
  items: readonly PlanItem[];
  revisions: readonly PlanRevision[];
  actions: readonly PlanAction[] | DecisionSource;
};

/** No action of the course lies before this day. */
export function firstDayOf({ runs, decisions }: Course): number {
  return runs.reduce((day, run) => Math.min(day, run.firstDay), decisions.firstDay);
}

export function historyOf(
  item: PlanItem,
  goal: Goal | undefined,
  stored: readonly PlanRevision[],
  deviceZone: string,
  clocks?: Clocks,
): History {
  const ordered = inOrderOfEffect(stored);
  const including = (more: readonly PlanRevision[]): PlanRevision[] =>
    more.length > 0 ? inOrderOfEffect([...stored, ...more]) : ordered;
  const implied = impliedRevisions(item, goal, ordered);
  const unsaved = [...implied, ...(clocks ? clockCorrections(including(implied), clocks) : [])];
  const revisions = including(unsaved);
  const timeline = replay(
    clocks ? onSlowClock(revisions, clocks) : revisions,
    deviceZone,
    clocks?.now.getTime(),
  );
  // The item's own copy of the schedule may come from a stale phone. The revisions know better.
  return { ...timeline, item: { ...item, ...tidySchedule(timeline.schedule) }, goal, revisions, unsaved };
}

type Kept = { stored: readonly PlanRevision[]; zone: string; history: History };

const keptByItem = new WeakMap<PlanItem, Kept>();

/** The plan is built again after every tick. A history whose changes are all in the past depends on no clock. */
const keptHistoryOf: typeof historyOf = (item, goal, stored, zone, clocks) => {
  const isPast = ({ revisions }: History): boolean =>
    !clocks || Date.parse(revisions.at(-1)?.effectiveAt ?? '') <= clocks.now.getTime();
  const kept = keptByItem.get(item);
  const hasSameRevisions =
    kept?.stored.length === stored.length && kept.stored.every((each, index) => each === stored[index]);
  if (hasSameRevisions && kept.zone === zone && kept.history.goal === goal && isPast(kept.history)) {
    return kept.history;
  }
  const history = historyOf(item, goal, stored, zone, clocks);
  const isCorrected = history.unsaved.some(({ overtakes }) => overtakes);
  if (isPast(history) && !isCorrected) keptByItem.set(item, { stored, zone, history });
  return history;
};

/** Items in order of title. */
export function buildPlan(
  { goals, items, revisions, actions }: PlanRecords,
  deviceZone: string,
  clocks?: Clocks,
): Plan {
  const goalsById = new Map(goals.map((goal) => [goal.id, goal]));
  const revisionsByItem = groupBy(revisions, (revision) => revision.planItemId);
  const source = sourceOf(actions);
  const sortKey = (item: PlanItem): string => `${item.title.toLowerCase()}\n${item.id}`;
  return [...items]
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))
    .map((item) => {
      const stored = revisionsByItem.get(item.id) ?? [];
      const history = keptHistoryOf(item, goalsById.get(item.goalId), stored, deviceZone, clocks);
      const dayAt = (instantMs: number): number =>
        dayIn(instantMs, periodAt(history.periods, instantMs).clockZone);
      return { ...history, decisions: decisionLog(source, item.id, dayAt, fastAnswersOf(history, clocks)) };
    });
}

export function isMedicine({ item }: { item: Pick<PlanItem, 'type'> }): boolean {
  return item.type === 'medication';
}
