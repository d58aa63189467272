import type { PlanAction } from '../records';
import { DAY_MS, HOUR_MS } from '../time';
import { isOneOff } from './schedule';
import type { Clocks } from './timeline/order';
import { latestRun } from './timeline/runs';
import type { Timeline } from './timeline/timeline';
import { dayOf, MISSED_AFTER_MS } from './timeline/timing';

/** A clock that is less fast than this still shows the dose that the person took. */
const WRONG_DAY_MS = 18 * HOUR_MS;

/**
 * Gives the test for a tick that a fast clock put on a dose which is still to be taken. It was saved, by the server's
 * clock, long before the time that it names. A device that is itself that fast goes on believing it.
 */
export function fastTicksOf({ runs, schedule }: Timeline, clocks?: Clocks): (record: PlanAction) => boolean {
  if (!clocks?.serverTime || isOneOff(schedule)) return () => false;
  const nowMs = clocks.now.getTime();
  if (nowMs - Date.parse(clocks.serverTime) > WRONG_DAY_MS / 2) return () => false;
  const openAfter = new Date(nowMs - MISSED_AFTER_MS).toISOString();
  return ({ slot, dueAt, doneAt, updatedAt }) => {
    if (!slot || !doneAt || dueAt <= openAfter) return false;
    // A weekly dose that was taken a day early has been taken all the same.
    const { timing } = latestRun(runs);
    const turnMs = (dayOf(timing, timing.slots.length) - dayOf(timing, 0)) * DAY_MS;
    const aheadMs = Math.min(Date.parse(doneAt), Date.parse(dueAt)) - Date.parse(updatedAt);
    return aheadMs > Math.max(WRONG_DAY_MS, turnMs / 2);
  };
}
