import type { PlanAction } from '../records';
import { DAY_MS, HOUR_MS } from '../time';
import { isOneOff } from './schedule';
import type { Clocks } from './timeline/order';
import { latestRun } from './timeline/runs';
import type { Timeline } from './timeline/timeline';
import { dayOf, MISSED_AFTER_MS } from './timeline/timing';

// How fast a clock may be for its answer to stand. Asking again after a tick could double a dose, and after a skip not.
const TICK_STANDS_MS = 18 * HOUR_MS;
const SKIP_STANDS_MS = 2 * HOUR_MS;

/** A weekly dose that was taken a day early has been taken all the same, and so has a single one at any time. */
function tickStandsMs({ runs, schedule }: Timeline): number {
  const { timing } = latestRun(runs);
  const turnMs = (dayOf(timing, timing.slots.length) - dayOf(timing, 0)) * DAY_MS;
  return isOneOff(schedule) ? Infinity : Math.max(TICK_STANDS_MS, turnMs / 2);
}

/**
 * Gives the test for an answer that a fast clock put on a dose which is still to be taken. It was saved, by the
 * server's clock, long before the time that it names. A device that is itself about that fast goes on believing it.
 */
export function fastAnswersOf(timeline: Timeline, clocks?: Clocks): (record: PlanAction) => boolean {
  if (!clocks?.serverTime) return () => false;
  const nowMs = clocks.now.getTime();
  const ownErrorMs = nowMs - Date.parse(clocks.serverTime);
  const openAfter = new Date(nowMs - MISSED_AFTER_MS).toISOString();
  return ({ slot, status, dueAt, doneAt, skippedAt, updatedAt }) => {
    const answeredAt = status === 'skipped' ? skippedAt : doneAt;
    if (dueAt <= openAfter || !slot || !answeredAt) return false;
    const aheadMs = Math.min(Date.parse(answeredAt), Date.parse(dueAt)) - Date.parse(updatedAt);
    return aheadMs > Math.max(2 * ownErrorMs, status === 'skipped' ? SKIP_STANDS_MS : tickStandsMs(timeline));
  };
}
