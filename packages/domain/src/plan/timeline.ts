import { MINUTE_MS } from '@steadwell/domain/time';
import { v5 as derivedId } from 'uuid';

import type { Goal, PlanItem, PlanRevision, RunningState, SlottedSchedule, Timestamp } from '../records';
import { type Pattern, patternOf } from './pattern';
import { recall } from './recall';
import { isSameSchedule, withSlots } from './schedule';
import { isKnownZone } from './zones';

const ID_NAMESPACE = '6f1d0c52-8a3b-4e77-9c14-52b7e0a9d3f6';
/** The same few ids are asked for after every tick, and hashing is slow on a phone. */
const sharedIds = new Map<string, string>();

/** An id that every device arrives at from the same facts. */
export function sharedId(...facts: readonly (string | number)[]): string {
  return recall(sharedIds, facts.join('/'), (name) => derivedId(name, ID_NAMESPACE));
}

/** Revisions made in quick succession are dated a millisecond apart, so they can run slightly ahead. */
export const LEEWAY_MS = MINUTE_MS;

export type ClockReadings = {
  readonly now: Date;
  /** The server's clock when it was last heard from. That moment has passed, whatever `now` says. */
  readonly serverTime?: Timestamp;
};

export type Change = Pick<PlanRevision, 'schedule' | 'zone' | 'state' | 'goalActive' | 'supply'>;

/** A stretch of an item's life in which nothing about it changed. It lasts until the next one starts. */
export type Period = {
  fromMs: number;
  schedule: SlottedSchedule;
  pattern: Pattern;
  /** Where the person was. */
  zone: string;
  /** Whose clock the times were read on. */
  clockZone: string;
  state: RunningState;
  goalActive: boolean;
  running: boolean;
};

export function lastWith(revisions: readonly PlanRevision[], field: keyof Change): PlanRevision | undefined {
  return revisions.filter((revision) => (revision[field] ?? null) !== null).pop();
}

export function inOrderOfEffect(revisions: readonly PlanRevision[]): PlanRevision[] {
  const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);
  const byEffect = (a: PlanRevision, b: PlanRevision): number => compare(a.effectiveAt, b.effectiveAt);
  const asDated = [...revisions].sort((a, b) => byEffect(a, b) || compare(a.id, b.id));
  const overtakers = asDated.filter((revision) => revision.overtakes);
  return asDated
    .map((revision) => {
      const overtaker = overtakers.find(({ overtakes }) => overtakes?.includes(revision.id));
      if (!overtaker) return revision;
      return { ...revision, effectiveAt: new Date(Date.parse(overtaker.effectiveAt) - 1).toISOString() };
    })
    .sort(byEffect);
}

/**
 * A phone with a slow clock dates its changes by the server's. Until its own clock gets there, it follows them
 * from when it made them, or it would go on asking for a dose that was just changed or stopped.
 */
export function onSlowClock(
  ordered: readonly PlanRevision[],
  { now, serverTime }: ClockReadings,
): readonly PlanRevision[] {
  if (!serverTime || Date.parse(serverTime) <= now.getTime()) return ordered;
  let previousMs = -Infinity;
  return ordered.map((revision) => {
    const effectiveMs = Date.parse(revision.effectiveAt);
    const isAhead = effectiveMs > now.getTime() && effectiveMs <= Date.parse(serverTime) + LEEWAY_MS;
    const madeMs = Math.max(Date.parse(revision.updatedAt), previousMs + 1);
    previousMs = isAhead ? Math.min(effectiveMs, madeMs) : effectiveMs;
    return { ...revision, effectiveAt: new Date(previousMs).toISOString() };
  });
}

/**
 * Changes that reached the item or its goal without a revision: another program wrote them, or the goal was
 * archived on a phone that didn't have the item yet. They count from when that record was written.
 */
export function impliedRevisions(
  item: PlanItem,
  goal: Goal,
  stored: readonly PlanRevision[],
): PlanRevision[] {
  const imply = (field: keyof Change, writtenAt: string, change: Change): PlanRevision => {
    const previous = lastWith(stored, field);
    const afterPreviousMs = previous ? Date.parse(previous.effectiveAt) + 1 : -Infinity;
    const effectiveAt = new Date(Math.max(Date.parse(writtenAt), afterPreviousMs)).toISOString();
    const id = sharedId(item.id, field, writtenAt);
    return { id, updatedAt: writtenAt, planItemId: item.id, effectiveAt, ...change };
  };
  const isHeldBy = (id: string | null | undefined): boolean =>
    stored.some(
      (revision) => revision.id === id && revision.schedule && isSameSchedule(revision.schedule, item),
    );

  const implied: PlanRevision[] = [];
  if (!isHeldBy(item.revisionId) && !isHeldBy(sharedId(item.id, 'schedule', item.updatedAt))) {
    const schedule = withSlots(item, lastWith(stored, 'schedule')?.schedule);
    implied.push(imply('schedule', item.updatedAt, { schedule }));
  }
  const goalActive = goal.status === 'active';
  if (goalActive !== (lastWith(stored, 'goalActive')?.goalActive ?? true)) {
    implied.push(imply('goalActive', goal.updatedAt, { goalActive }));
  }
  return implied;
}

function knownOr(zone: string | null | undefined, fallback: string): string {
  return zone && isKnownZone(zone) ? zone : fallback;
}

export function periodsOf(revisions: readonly PlanRevision[], deviceZone: string): Period[] {
  const periods: Period[] = [];
  let zone = knownOr(revisions.find((revision) => revision.zone)?.zone, deviceZone);
  let state: RunningState = 'running';
  let goalActive = true;
  let planned: Pick<Period, 'schedule' | 'pattern'> | undefined;
  for (const revision of revisions) {
    zone = knownOr(revision.zone, zone);
    state = revision.state ?? state;
    goalActive = revision.goalActive ?? goalActive;
    if (revision.schedule) planned = { schedule: revision.schedule, pattern: patternOf(revision.schedule) };
    if (!planned || (revision.supply && !revision.schedule)) continue;
    periods.push({
      ...planned,
      fromMs: Date.parse(revision.effectiveAt),
      zone,
      clockZone: knownOr(planned.schedule.homeZone, zone),
      state,
      goalActive,
      running: goalActive && state === 'running',
    });
  }
  return periods;
}
