import type { PlanAction } from '../records';
import { DAY_MS } from '../time';
import { cached } from './cached';
import { dayNumber } from './calendar';
import { groupBy } from './groupBy';

type Batch = readonly PlanAction[];

/** Stored decisions, in whatever batches suit their keeper. A batch keeps its identity until it changes. */
export type DecisionSource = {
  /** The batches that hold what was due on this day, in any zone. */
  around: (day: number) => readonly Batch[];
  /** No decision is older than this. */
  firstDay: number;
};

/** One item's decisions. Only the days asked about are read, so a long history costs nothing. */
export type DecisionLog = { on: (day: number) => Batch; firstDay: number };

const NONE: Batch = [];
const itemsOfBatch = new WeakMap<Batch, Map<string, PlanAction[]>>();

export function sourceOf(actions: Batch | DecisionSource): DecisionSource {
  if ('around' in actions) return actions;
  const [first] = actions;
  const earliest =
    first && actions.reduce((found, { dueAt }) => (dueAt < found ? dueAt : found), first.dueAt);
  const batches = [actions];
  return {
    around: () => batches,
    firstDay: earliest ? Math.floor(Date.parse(earliest) / DAY_MS) - 1 : Infinity,
  };
}

function groupByItem(batch: Batch): Map<string, PlanAction[]> {
  return groupBy(batch, (action) => action.planItemId);
}

export function takenAtMs({ doneAt, dueAt }: PlanAction): number {
  return Date.parse(doneAt ?? dueAt);
}

export function decisionLog(
  { around, firstDay }: DecisionSource,
  itemId: string,
  dayAt: (instantMs: number) => number,
  isVoid: (record: PlanAction) => boolean,
): DecisionLog {
  const daysOfBatch = new Map<Batch, Map<number, PlanAction[]>>();
  const dayOf = ({ slot, dueDate, dueAt }: PlanAction): number =>
    slot ? dayNumber(dueDate ?? slot.date) : dayAt(Date.parse(dueAt));
  const groupByDay = (batch: Batch): Map<number, PlanAction[]> =>
    groupBy(
      (cached(itemsOfBatch, batch, groupByItem).get(itemId) ?? NONE).filter((record) => !isVoid(record)),
      dayOf,
    );

  function on(day: number): Batch {
    let found = NONE;
    for (const batch of around(day)) {
      const more = cached(daysOfBatch, batch, groupByDay).get(day);
      if (more) found = found === NONE ? more : [...found, ...more];
    }
    return found;
  }

  return { on, firstDay };
}

/** The doses that were due on these days and were taken. */
export function takenBetween(log: DecisionLog, firstDay: number, lastDay: number): PlanAction[] {
  const taken: PlanAction[] = [];
  for (let day = Math.max(firstDay, log.firstDay); day <= lastDay; day += 1) {
    for (const record of log.on(day)) if (record.status === 'done') taken.push(record);
  }
  return taken;
}
