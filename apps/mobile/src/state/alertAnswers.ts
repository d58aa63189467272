import { reminderScheduler } from '@impl/reminders';
import { decisionRecord, findAction, needsEntry, type Action, type Clock } from '@steadwell/domain/plan';
import { asLastRung, SNOOZE_MINUTES, type Alert } from '@steadwell/domain/reminders';
import { addMinutes } from 'date-fns/addMinutes';
import { create } from 'zustand';

import { reportError } from '@/services/crashReports';
import type { AlertAnswer } from '@/services/reminders/reminderScheduler';

import { loadPlanSince } from './plan';
import { saveChanges } from './records';
import { changeChoices, deviceClock, refreshReminders } from './reminders';
import { restoreSession, useSession } from './session';
import { currentAccount } from './sessionStore';
import { runSync } from './sync';

/** Where a pressed alert leads. It waits here until the app has screens and a signed-in user. */
export const useAlertRoute = create<{ route: string | null }>(() => ({ route: null }));

function isToEnter({ item }: Action): boolean {
  return needsEntry(item);
}

/** What was decided since the alert rang, here or on another device, stands. */
async function undecidedActions(alert: Alert, clock: Clock): Promise<Action[]> {
  const plan = await loadPlanSince(currentAccount(), new Date(alert.fireAt));
  return asLastRung(alert, plan, clock)
    .actions.flatMap((action) => findAction(plan, action, clock) ?? [])
    .filter(({ status }) => status === 'pending' || status === 'missed');
}

function decide(actions: readonly Action[], status: 'done' | 'skipped', { now }: Clock): Promise<void> {
  return saveChanges(
    actions.map((action) => ({ kind: 'plan-actions', save: decisionRecord(action, status, now) })),
  );
}

function snooze(actions: readonly Action[], { now }: Clock): Promise<void> {
  const until = addMinutes(now, SNOOZE_MINUTES).toISOString();
  return changeChoices(({ snoozes }) => ({
    snoozes: Object.fromEntries([
      ...Object.entries(snoozes).filter(([, ringsAt]) => ringsAt > now.toISOString()),
      ...actions.map(({ id }) => [id, until] as const),
    ]),
  }));
}

function routeFor({ alert, choice }: AlertAnswer, actions: readonly Action[]): string {
  if (alert.planItemId) return `/item/${alert.planItemId}`;
  const toLog = choice === 'log' || actions.every(isToEnter) ? actions.find(isToEnter) : undefined;
  return toLog ? `/?log=${toLog.id}&date=${toLog.date}` : '/';
}

/** A press takes the alert off the screen. If it has more to say it comes back, for the refresh to reword. */
async function carryOut(answer: AlertAnswer, clock: Clock): Promise<void> {
  const { alert, choice } = answer;
  const actions = await undecidedActions(alert, clock);
  const tickable = actions.filter((action) => !isToEnter(action));
  if (choice === 'done') await decide(tickable, 'done', clock);
  else if (choice === 'skip') await decide(actions, 'skipped', clock);
  else if (choice === 'snooze') await snooze(actions, clock);
  else useAlertRoute.setState({ route: routeFor(answer, actions) });

  const isMixed = tickable.length > 0 && tickable.length < actions.length;
  if (isMixed && (choice === 'done' || choice === 'log'))
    await reminderScheduler.show(alert, { quietly: true });
  else await reminderScheduler.dismiss(alert.id);
}

/** The alerts are put right before the network is tried, since the system may allow only seconds. */
export async function catchUpInBackground(): Promise<void> {
  await refreshReminders();
  await runSync();
  await refreshReminders();
}

/** Runs for every notification event, often in a process that the system started for it alone. */
export async function handleAlertEvent(answer: AlertAnswer | null): Promise<void> {
  const clockAtPress = deviceClock();
  try {
    await restoreSession();
    if (answer && useSession.getState().account) await carryOut(answer, clockAtPress);
  } catch (error) {
    reportError(error);
    // An answer that wasn't kept must not look as if it was.
    if (answer) await reminderScheduler.show(answer.alert, { quietly: false }).catch(reportError);
  }
  await catchUpInBackground();
}
