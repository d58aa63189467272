import { reminderScheduler } from '@impl/reminders';
import { zoneRevisions, type Clock } from '@steadwell/domain/plan';
import { testAlert, type Alert } from '@steadwell/domain/reminders';
import { MINUTE_MS } from '@steadwell/domain/time';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { deviceZone } from '@/core/calendar';
import { AppError } from '@/core/errors';
import { coalesce, createTaskQueue } from '@/core/tasks';
import type { Account } from '@/services/account';
import { reportError } from '@/services/crashReports';
import { readChoices, writeChoices, type DeviceChoices } from '@/services/reminders/deviceChoices';
import { reconcile, removeAllAlerts, scheduleAlert } from '@/services/reminders/reconcile';
import type { ReminderPermissions } from '@/services/reminders/reminderScheduler';

import { loadPlanSince, writeContext } from './plan';
import { saveChanges } from './records';
import { currentAccount, useSession } from './sessionStore';
import { useSyncStatus } from './sync';

export const TEST_ALERT_SECONDS = 5;

/** An alert on display goes within this time of its dose being missed. */
const PASS_LASTS_MS = 10 * MINUTE_MS;

interface Reminders {
  readonly permissions: ReminderPermissions | null;
  readonly upcoming: readonly Alert[];
  readonly hideNames: boolean;
  readonly checkShown: boolean;
  /** Until there has been one, only `permissions` may be known. */
  readonly lastPass: Clock | null;
  /** The last pass could not set every alert. */
  readonly failed: boolean;
}

export const useReminders = create<Reminders>(() => ({
  permissions: null,
  upcoming: [],
  hideNames: false,
  checkShown: false,
  lastPass: null,
  failed: false,
}));

const inTurn = createTaskQueue();
const armedInZone = new WeakMap<Account, string>();

export function deviceClock(): Clock {
  return { now: new Date(), zone: deviceZone() };
}

/** Half a first pull could pass for a plan that was never placed in a zone. */
async function followZone(account: Account, clock: Clock, { arrivedAt }: DeviceChoices): Promise<void> {
  const plan = await loadPlanSince(account, clock.now);
  if (account.signal.aborted || useSyncStatus.getState().lastSyncedAt === null) return;
  const revisions = zoneRevisions(plan, writeContext(), arrivedAt);
  await saveChanges(revisions.map((save) => ({ kind: 'plan-revisions', save })));
}

/** Once for each start of the app, and again on arriving in another zone. */
async function rearmIfDue(account: Account, { zone }: Clock): Promise<void> {
  if (armedInZone.get(account) === zone) return;
  await reminderScheduler.rearm();
  armedInZone.set(account, zone);
}

async function bringUpToDate(account: Account): Promise<void> {
  const clock = deviceClock();
  const choices = await readChoices(account.shelf, clock);
  await followZone(account, clock, choices).catch(reportError);
  const plan = await loadPlanSince(account, clock.now);
  const permissions = await reminderScheduler.permissions();
  const options = { ...choices, hideNames: choices.hideNames || permissions.readableWhenLocked === true };
  const { wanted, denied, failed } = await reconcile(reminderScheduler, plan, deviceClock, options);
  if (account.signal.aborted) return;
  const isRefused = denied && permissions.notifications === 'granted';
  useReminders.setState({
    permissions: isRefused ? { ...permissions, notifications: 'denied' } : permissions,
    upcoming: wanted,
    hideNames: choices.hideNames,
    checkShown: choices.checkShown === true,
    lastPass: clock,
    failed,
  });
  if (permissions.notifications === 'granted') await rearmIfDue(account, clock).catch(reportError);
}

/** Ahead of the first pass, whose warning would come late and push Today's doses down under a finger. */
export async function readReminderPermissions(): Promise<void> {
  const read = await reminderScheduler.permissions();
  useReminders.setState(({ permissions }) => ({ permissions: permissions ?? read }));
}

/** Brings the device's alerts in line with the plan. A failure shows in `useReminders` alone. */
export const refreshReminders = coalesce(() =>
  inTurn(async () => {
    const { account } = useSession.getState();
    if (!account || account.signal.aborted) return;
    await bringUpToDate(account).catch((error: unknown) => {
      reportError(error);
      useReminders.setState({ failed: true });
    });
  }),
);

/** For what raises no event: a new zone, a changed setting, or an alert's time going by. A pass is too dear to poll. */
export async function refreshRemindersIfStale(): Promise<void> {
  const { lastPass, permissions, upcoming, failed } = useReminders.getState();
  const { now, zone } = deviceClock();
  const isCurrent =
    !failed &&
    lastPass?.zone === zone &&
    Math.abs(now.getTime() - lastPass.now.getTime()) < PASS_LASTS_MS &&
    upcoming.slice(0, 1).every(({ fireAt }) => new Date(fireAt) > now) &&
    shallow(permissions, await reminderScheduler.permissions().catch(() => null));
  if (!isCurrent) await refreshReminders();
}

export function clearReminders(): Promise<void> {
  return inTurn(() => removeAllAlerts(reminderScheduler).catch(reportError));
}

export async function changeChoices(
  change: (choices: DeviceChoices) => Partial<DeviceChoices>,
): Promise<void> {
  const { shelf } = currentAccount();
  await inTurn(async () => {
    const choices = await readChoices(shelf, deviceClock());
    await writeChoices(shelf, { ...choices, ...change(choices) });
  });
  await refreshReminders();
}

/** Shows the system's question unless it has been answered. */
export async function askForReminderPermission(): Promise<void> {
  try {
    if ((await reminderScheduler.permissions()).notifications !== 'unasked') return;
    await reminderScheduler.requestPermission();
  } catch (error) {
    reportError(error);
  }
  await refreshReminders();
}

/** Absent where the app can't open the system's settings. */
export const openReminderSettings = reminderScheduler.openSettings?.bind(reminderScheduler);

/** Takes the same path as a real reminder, and leaves time to lock the phone. */
export async function sendTestAlert(): Promise<void> {
  await askForReminderPermission();
  const alert = testAlert(new Date(Date.now() + TEST_ALERT_SECONDS * 1000));
  if ((await scheduleAlert(reminderScheduler, alert)) === 'denied') {
    throw new AppError('Notifications are off for Steadwell. Allow them, then try again.');
  }
}
