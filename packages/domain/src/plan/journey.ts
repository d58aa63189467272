import { DAY_MS, HOUR_MS } from '@steadwell/domain/time';

import type { Timestamp } from '../records';
import { type Action, toAction } from './actions';
import { type Clock } from './calendar';
import type { Course, Plan } from './course';
import { entriesOn } from './entries';
import { offsetMs } from './zones';

const NEWS_FOR_MS = 3 * DAY_MS;
const DAYS_AROUND = [-2, -1, 0, 1, 2];

export type CloserDoses = { earlier: Action; later: Action; hoursApart: number; usualHoursApart: number };

export type Journey = {
  at: Timestamp;
  zone: string;
  /** Positive after a journey east. */
  shiftHours: number;
  keptOnHomeClock: string[];
  closerDoses: CloserDoses[];
};

type Move = { atMs: number; zone: string; shiftMs: number };

function movesOf({ periods }: Course): Move[] {
  return periods.flatMap(({ fromMs, zone }, index) => {
    const zoneBefore = periods[index - 1]?.zone ?? zone;
    if (zoneBefore === zone) return [];
    return [{ atMs: fromMs, zone, shiftMs: offsetMs(fromMs, zone) - offsetMs(fromMs, zoneBefore) }];
  });
}

function closerDosesOf(course: Course, move: Move, clock: Clock): CloserDoses[] {
  const doses = DAYS_AROUND.flatMap((offset) => entriesOn(course, Math.floor(move.atMs / DAY_MS) + offset))
    .flatMap((entry) =>
      entry.slot ? [{ wallMs: entry.slot.wallMs, action: toAction(course, entry, clock) }] : [],
    )
    .filter(({ action }) => action.status === 'done' || action.status === 'pending')
    .sort((a, b) => a.wallMs - b.wallMs);
  return doses.flatMap(({ wallMs, action: later }, index) => {
    const previous = doses[index - 1];
    if (!previous || later.status !== 'pending') return [];
    const hoursApart = Math.abs(Date.parse(later.dueAt) - Date.parse(previous.action.dueAt)) / HOUR_MS;
    const usualHoursApart = (wallMs - previous.wallMs) / HOUR_MS;
    return hoursApart < usualHoursApart
      ? [{ earlier: previous.action, later, hoursApart, usualHoursApart }]
      : [];
  });
}

/** The latest change of zone, while it is news, and what it did to the plan. */
export function recentJourney(plan: Plan, clock: Clock): Journey | null {
  const sinceMs = clock.now.getTime() - NEWS_FOR_MS;
  const timed = plan.filter(
    ({ running, fromMs, schedule, pattern }) =>
      running && fromMs > sinceMs && !schedule.asNeeded && (pattern.lastDay + 1) * DAY_MS > sinceMs,
  );
  const [move] = timed
    .flatMap(movesOf)
    .filter(({ atMs, shiftMs }) => atMs > sinceMs && shiftMs !== 0)
    .sort((a, b) => b.atMs - a.atMs);
  if (!move) return null;
  return {
    at: new Date(move.atMs).toISOString(),
    zone: move.zone,
    shiftHours: move.shiftMs / HOUR_MS,
    keptOnHomeClock: timed.filter(({ clockZone, zone }) => clockZone !== zone).map(({ item }) => item.title),
    closerDoses: timed
      .filter(({ item }) => item.type === 'medication' && !item.homeZone)
      .flatMap((course) => closerDosesOf(course, move, clock)),
  };
}
