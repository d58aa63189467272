import type { Timestamp } from '../records';

/*
 * Which clock counts for what:
 * - A stamp, which orders edits, follows the server's clock as nearly as the device can tell (`correctedTime`).
 * - An edit is stamped after the version that it replaces, whatever any clock says (`nextStamp`).
 * - The server pulls a stamp from the future back to now (`isAhead`).
 * - Today and the alerts follow the device's own clock, and use none of this.
 */

/** Healthy clocks differ by this much, so a stamp no further ahead is taken as it is. */
export const CLOCK_TOLERANCE_MS = 60_000;

/** How the two clocks stood when the server last answered. */
export interface ClockCheck {
  readonly serverTime: Timestamp;
  /** How far the device's clock was ahead. */
  readonly clockOffsetMs: number;
}

/** The server answered at some time between the device's two readings, so a slow reply is no offset. */
export function checkClock(askedAt: Date, serverTime: Timestamp, answeredAt: Date): ClockCheck {
  const serverMs = Date.parse(serverTime);
  const clockOffsetMs =
    Math.max(askedAt.getTime() - serverMs, 0) + Math.min(answeredAt.getTime() - serverMs, 0);
  return { serverTime, clockOffsetMs };
}

/** The server's time, as nearly as a device can tell. It is never before the server's last answer. */
export function correctedTime(
  deviceNow: Date,
  { serverTime, clockOffsetMs = 0 }: Partial<ClockCheck> = {},
): Date {
  const lastAnswerMs = serverTime === undefined ? -Infinity : Date.parse(serverTime);
  const correctedMs = deviceNow.getTime() - clockOffsetMs;
  const wasSetBack = correctedMs < lastAnswerMs;
  return new Date(wasSetBack ? Math.max(deviceNow.getTime(), lastAnswerMs) : correctedMs);
}

export function nextStamp(now: Date, replaced?: Timestamp): Timestamp {
  const earliestMs = replaced === undefined ? -Infinity : Date.parse(replaced) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

export function justAfter(stamp: Timestamp): Timestamp {
  return nextStamp(new Date(stamp), stamp);
}

/** Whether a time lies further in the future than a healthy clock could have put it. */
export function isAhead(time: Timestamp, now: Date): boolean {
  return Date.parse(time) > now.getTime() + CLOCK_TOLERANCE_MS;
}
