import type { CalendarDate } from '@steadwell/domain/records';
import { MINUTE_MS } from '@steadwell/domain/time';
import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { deviceZone, toCalendarDate } from '@/core/calendar';

interface Moment {
  readonly now: Date;
  readonly today: CalendarDate;
  readonly zone: string;
}

// One clock serves every screen, so that no two of them disagree about the day.
const listeners = new Set<() => void>();
let moment = readClock();
let timer: ReturnType<typeof setTimeout> | undefined;
let resumes: NativeEventSubscription | undefined;

function readClock(): Moment {
  const now = new Date();
  return { now, today: toCalendarDate(now), zone: deviceZone() };
}

function waitForNextMinute(): void {
  clearTimeout(timer);
  timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
}

function tick(): void {
  moment = readClock();
  waitForNextMinute();
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    waitForNextMinute();
    resumes = AppState.addEventListener('change', (state) => {
      if (state === 'active') tick();
    });
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    resumes?.remove();
  };
}

function currentMoment(): Moment {
  // The clock stands still while nothing listens.
  const isStale = Math.floor(Date.now() / MINUTE_MS) !== Math.floor(moment.now.getTime() / MINUTE_MS);
  if (isStale && listeners.size === 0) moment = readClock();
  return moment;
}

/** The time, renewed on each minute and when the app comes back to the front. */
export function useCurrentMinute(): Date {
  return useSyncExternalStore(subscribe, () => currentMoment().now);
}

export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribe, () => currentMoment().today);
}

export function useZone(): string {
  return useSyncExternalStore(subscribe, () => currentMoment().zone);
}
