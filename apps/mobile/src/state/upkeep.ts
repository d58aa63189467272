import { PULLED_KINDS } from '@steadwell/domain/api';
import { DAY_MS } from '@steadwell/domain/time';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { retryDelayMs } from '@/core/tasks';
import { ALL_TIME, spanOfDays } from '@/data/periods';
import type { Account } from '@/services/account';
import { reportError } from '@/services/crashReports';
import { keepOnlyCached } from '@/services/files/fileCache';
import { watchNetwork } from '@/services/network';

import { setOnline } from './connection';
import { useDisplay } from './display';
import { sharedSeries } from './measurementSeries';
import { refreshReminders, refreshRemindersIfStale } from './reminders';
import { checkFilesAfterRestore } from './restoredFiles';
import { refreshProfile } from './session';
import { runSync, useSyncStatus } from './sync';
import { loadTrends } from './trends';
import { sendUploads, useUploadQueue } from './uploads';

/** Long enough for Today or a tick to paint first, and for a run of ticks to share one request. */
const SETTLE_MS = 250;
const CHECK_INTERVAL_MS = 30_000;
/** The ticks that goals, retests and a visit page count, with a margin. */
const READ_AHEAD_MS = 100 * DAY_MS;

type Stop = () => void;

function stopAll(stops: readonly Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}

/** One timer for a task: setting it again replaces the earlier time. */
function createTimer(task: () => Promise<void>): { set: (delayMs: number) => void; stop: Stop } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    set(delayMs) {
      clearTimeout(timer);
      timer = setTimeout(() => void task().catch(reportError), delayMs);
    },
    stop: () => clearTimeout(timer),
  };
}

function retryWithBackoff(
  store: Pick<StoreApi<{ failures: number }>, 'subscribe'>,
  task: () => Promise<void>,
): Stop {
  const timer = createTimer(task);
  const unsubscribe = store.subscribe(({ failures }, before) => {
    if (failures === 0) timer.stop();
    else if (failures !== before.failures) timer.set(retryDelayMs(failures, Math.random()));
  });
  return stopAll([unsubscribe, timer.stop]);
}

function afterChangesTo(
  { records }: Account,
  read: () => readonly unknown[],
  task: () => Promise<void>,
): Stop {
  const timer = createTimer(task);
  let seen = read();
  const unsubscribe = records.subscribe(() => {
    if (shallow(seen, read())) return;
    seen = read();
    timer.set(SETTLE_MS);
  });
  return stopAll([unsubscribe, timer.stop]);
}

/** Runs on leaving too, because timers stop in the background. */
export function onEnteringOrLeaving(task: () => void): Stop {
  const subscription = AppState.addEventListener('change', task);
  return () => subscription.remove();
}

function regularly(task: () => void): Stop {
  const timer = setInterval(task, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Prepares what the other screens open with while Today is being looked at, so that each is drawn once. */
export function readAhead({ records, signal }: Account): Stop {
  const recent = spanOfDays(new Date(Date.now() - READ_AHEAD_MS));
  const timer = createTimer(async () => {
    for (const kind of PULLED_KINDS) await records.load(kind, kind === 'plan-actions' ? recent : ALL_TIME);
    if (signal.aborted) return;
    sharedSeries(records.list('measurements'), new Date());
    await loadTrends();
  });
  timer.set(SETTLE_MS);
  return timer.stop;
}

export function keepReminding(account: Account): Stop {
  const { records } = account;
  const refresh = (): void => void refreshReminders();
  const plan = (): unknown[] => [
    records.list('goals'),
    records.list('plan-items'),
    records.list('plan-revisions'),
    records.actionMonths(),
  ];
  const firstPass = createTimer(refreshReminders);
  firstPass.set(SETTLE_MS);
  return stopAll([
    firstPass.stop,
    afterChangesTo(account, plan, refreshReminders),
    onEnteringOrLeaving(refresh),
    useDisplay.subscribe(refresh),
    regularly(() => void refreshRemindersIfStale()),
  ]);
}

/** Tries the server whatever the system says of the network, which is often wrong just after a resume. */
export function keepSyncing(account: Account): Stop {
  const { records } = account;
  const catchUp = (): void => void runSync().then(sendUploads);
  const afterSave = createTimer(runSync);
  const dropUnusedFiles = async (): Promise<void> => {
    if (records.mirror('documents').isLoaded(ALL_TIME)) await keepOnlyCached(records.list('documents'));
  };
  let wasConnected = true;

  catchUp();
  // The cached profile serves until the next launch.
  refreshProfile().catch(() => undefined);
  return stopAll([
    afterSave.stop,
    useSyncStatus.subscribe(({ saveCount, failures, phase }, before) => {
      if (phase === 'idle' && before.phase !== 'idle') checkFilesAfterRestore().catch(reportError);
      if (saveCount > before.saveCount) afterSave.set(SETTLE_MS);
      if (failures < before.failures) void sendUploads();
    }),
    watchNetwork((connected) => {
      setOnline(connected);
      if (connected && (!wasConnected || useSyncStatus.getState().failures > 0)) catchUp();
      wasConnected = connected;
    }),
    onEnteringOrLeaving(catchUp),
    regularly(() => {
      if (AppState.currentState !== 'background' && useSyncStatus.getState().phase === 'idle') void runSync();
    }),
    retryWithBackoff(useSyncStatus, runSync),
    retryWithBackoff(useUploadQueue, sendUploads),
    afterChangesTo(account, () => [records.list('documents')], dropUnusedFiles),
  ]);
}
