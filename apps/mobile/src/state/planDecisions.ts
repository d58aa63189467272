import { cached, dateOfDay, dayNumber, type DecisionSource } from '@steadwell/domain/plan';
import type { PlanAction } from '@steadwell/domain/records';

import type { ActionMonths } from '@/data/recordStore';

const NONE: readonly PlanAction[] = [];
const monthsAroundDay = new Map<number, readonly string[]>();

/** A local day overlaps the UTC days on either side of it, and they may lie in different months. */
function monthsAround(day: number): string[] {
  return [...new Set([dateOfDay(day - 1).slice(0, 7), dateOfDay(day + 1).slice(0, 7)])];
}

/** The store keeps decisions by the month in which they were due. */
export function decisionSource(months: ActionMonths): DecisionSource {
  const [firstMonth] = Object.keys(months).sort();
  return {
    around: (day) => cached(monthsAroundDay, day, monthsAround).map((month) => months[month] ?? NONE),
    firstDay: firstMonth ? dayNumber(`${firstMonth}-01`) - 1 : Infinity,
  };
}
