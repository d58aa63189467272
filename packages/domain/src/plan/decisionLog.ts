import type { PlanAction } from '../records';
import { dateOfDay, dayNumber } from './calendar';
import { groupBy } from './groupBy';
import { recall } from './recall';
import { dayIn } from './zones';

/** Keyed by `dueAt.slice(0, 7)`. A month's array keeps its identity until something in it changes. */
export type ActionsByMonth = Readonly<Record<string, readonly PlanAction[]>>;

/** One item's stored decisions. Only the months asked about are read, so a long history costs nothing. */
export type DecisionLog = {
  on: (day: number) => readonly PlanAction[];
  /** No decision is older than this. */
  firstDay: () => number;
  lastDone: () => PlanAction | undefined;
};

const NONE: readonly PlanAction[] = [];
const itemsOfMonth = new WeakMap<readonly PlanAction[], Map<string, PlanAction[]>>();
const monthsAroundDay = new Map<number, readonly string[]>();
const dayOfDate = new Map<string, number>();

export function groupByMonth(actions: readonly PlanAction[]): ActionsByMonth {
  return Object.fromEntries(groupBy(actions, (action) => action.dueAt.slice(0, 7)));
}

/** A local day overlaps the UTC days on either side of it, and they may lie in different months. */
function monthsAround(day: number): string[] {
  return [...new Set([dateOfDay(day - 1).slice(0, 7), dateOfDay(day + 1).slice(0, 7)])];
}

function groupByItem(actions: readonly PlanAction[]): Map<string, PlanAction[]> {
  return groupBy(actions, (action) => action.planItemId);
}

export function takenAtMs({ doneAt, dueAt }: PlanAction): number {
  return Date.parse(doneAt ?? dueAt);
}

export function decisionLog(
  actions: ActionsByMonth,
  itemId: string,
  clockZoneAt: (instantMs: number) => string,
): DecisionLog {
  const daysOfMonth = new Map<string, Map<number, PlanAction[]>>();
  const inMonth = (month: string): readonly PlanAction[] =>
    recall(itemsOfMonth, actions[month] ?? NONE, groupByItem).get(itemId) ?? NONE;
  const dayOf = ({ slot, dueAt }: PlanAction): number =>
    slot ? recall(dayOfDate, slot.date, dayNumber) : dayIn(dueAt, clockZoneAt(Date.parse(dueAt)));
  const groupByDay = (month: string): Map<number, PlanAction[]> => groupBy(inMonth(month), dayOf);

  return {
    on: (day) => {
      let found = NONE;
      for (const month of recall(monthsAroundDay, day, monthsAround)) {
        const more = recall(daysOfMonth, month, groupByDay).get(day);
        if (more) found = found === NONE ? more : [...found, ...more];
      }
      return found;
    },
    firstDay: () => {
      const [month] = Object.keys(actions).sort();
      return month ? dayNumber(`${month}-01`) - 1 : Infinity;
    },
    lastDone: () => {
      for (const month of Object.keys(actions).sort().reverse()) {
        const done = inMonth(month).filter((action) => action.status === 'done');
        if (done.length > 0) return done.sort((a, b) => takenAtMs(a) - takenAtMs(b)).pop();
      }
      return undefined;
    },
  };
}
