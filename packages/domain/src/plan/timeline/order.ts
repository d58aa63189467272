import type { PlanRevision, Timestamp } from '../../records';
import { MINUTE_MS } from '../../time';
import { timestampOf } from '../calendar';
import { sharedId } from '../ids';

/** Revisions made in quick succession are dated a millisecond apart, so they can run slightly ahead. */
export const LEEWAY_MS = MINUTE_MS;

export type Clocks = {
  readonly now: Date;
  /** The server's time, as nearly as the device can tell. That moment has come, whatever `now` says. */
  readonly serverTime?: Timestamp;
};

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);
const byEffect = (a: PlanRevision, b: PlanRevision): number => compare(a.effectiveAt, b.effectiveAt);

/** The latest moment that either clock says has come. */
export function presentMs({ now, serverTime }: Clocks): number {
  return Math.max(now.getTime(), serverTime ? Date.parse(serverTime) : -Infinity);
}

export function inOrderOfEffect(revisions: readonly PlanRevision[]): PlanRevision[] {
  const asDated = [...revisions].sort((a, b) => byEffect(a, b) || compare(a.id, b.id));
  const overtakers = asDated.filter((revision) => revision.overtakes);
  if (overtakers.length === 0) return asDated;
  return asDated
    .map((revision) => {
      const overtaker = overtakers.find(({ overtakes }) => overtakes?.includes(revision.id));
      if (!overtaker) return revision;
      // What its author saw of the doses belongs to the wrong day.
      const effectiveAt = timestampOf(Date.parse(overtaker.effectiveAt) - 1);
      return { ...revision, effectiveAt, pacing: revision.pacing && {} };
    })
    .sort(byEffect);
}

/**
 * A change that is here has been made, whenever a fast clock dated it. These revisions bring each such change
 * back to when the server got it, or to now, and after all the others.
 */
export function clockCorrections(ordered: readonly PlanRevision[], clocks: Clocks): PlanRevision[] {
  const present = presentMs(clocks);
  let previousMs = -Infinity;
  return ordered.flatMap(({ id, planItemId, effectiveAt, updatedAt }) => {
    if (Date.parse(effectiveAt) <= present + LEEWAY_MS) {
      previousMs = Date.parse(effectiveAt);
      return [];
    }
    previousMs = Math.max(Math.min(Date.parse(updatedAt), present), previousMs + 2);
    const at = timestampOf(previousMs);
    return [
      { id: sharedId(id, 'correction', at), updatedAt: at, planItemId, effectiveAt: at, overtakes: [id] },
    ];
  });
}

/**
 * A phone with a slow clock dates its changes by the server's. Until its own clock gets there, it follows them
 * from when it made them, or it would go on asking for a dose that was just changed.
 */
export function onSlowClock(ordered: readonly PlanRevision[], clocks: Clocks): readonly PlanRevision[] {
  const nowMs = clocks.now.getTime();
  if (presentMs(clocks) === nowMs) return ordered;
  let previousMs = -Infinity;
  return ordered.map((revision) => {
    const effectiveMs = Date.parse(revision.effectiveAt);
    const madeMs = Math.max(Date.parse(revision.madeAt ?? revision.updatedAt), previousMs + 1);
    previousMs = effectiveMs > nowMs ? Math.min(effectiveMs, madeMs) : effectiveMs;
    return { ...revision, effectiveAt: timestampOf(previousMs) };
  });
}

/**
 * A moment after all that has really happened, whichever clock is wrong. The server pulls `updatedAt` back from
 * the future, so a revision is trusted to have happened no later than that.
 */
export function momentAfter(seen: readonly PlanRevision[], clocks: Clocks): Timestamp {
  const happened = seen.map(({ effectiveAt, updatedAt }) =>
    Math.min(Date.parse(effectiveAt), Date.parse(updatedAt)),
  );
  const latestMs = Math.max(presentMs(clocks), ...happened);
  const followers = seen
    .map(({ effectiveAt }) => Date.parse(effectiveAt) + 1)
    .filter((ms) => ms <= latestMs + LEEWAY_MS);
  return timestampOf(Math.max(latestMs, ...followers));
}
