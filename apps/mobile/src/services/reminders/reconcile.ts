import type { Clock, Plan } from '@steadwell/domain/plan';
import { alertChanges, type Alert, type AlertChange, type AlertOptions } from '@steadwell/domain/reminders';

import { reportError } from '../crashReports';
import type { ReminderScheduler } from './reminderScheduler';

export function scheduleAlert(
  scheduler: ReminderScheduler,
  { id, fireAt, title, ...details }: Alert,
): Promise<'scheduled' | 'denied'> {
  return scheduler.schedule(id, new Date(fireAt), title, details);
}

function apply(
  scheduler: ReminderScheduler,
  { step, alert }: AlertChange,
): Promise<'scheduled' | 'denied' | void> {
  if (step === 'schedule') return scheduleAlert(scheduler, alert);
  if (step === 'cancel') return scheduler.cancel(alert.id);
  if (step === 'dismiss') return scheduler.dismiss(alert.id);
  return scheduler.show(alert, { quietly: step === 'reword' });
}

/** Changes only what differs between the system and the plan. A step that fails holds up no other. */
export async function reconcile(
  scheduler: ReminderScheduler,
  plan: Plan,
  readClock: () => Clock,
  options: Omit<AlertOptions, 'capacity' | 'repeatsDaily'>,
): Promise<{ wanted: Alert[]; denied: boolean; failed: boolean }> {
  const { capacity, repeatsDaily } = scheduler;
  const held = await scheduler.held();
  // Read second, or an alert that rang in between would look lost and be set again.
  const { wanted, changes } = alertChanges(held, plan, readClock(), { ...options, capacity, repeatsDaily });
  const outcome = { wanted, denied: false, failed: false };
  for (const change of changes) {
    if (outcome.denied && change.step === 'schedule') continue;
    try {
      if ((await apply(scheduler, change)) === 'denied') outcome.denied = true;
    } catch (error) {
      reportError(error);
      outcome.failed = true;
    }
  }
  return outcome;
}

export async function removeAllAlerts(scheduler: ReminderScheduler): Promise<void> {
  const { pending, shown } = await scheduler.held();
  for (const { id } of pending) await scheduler.cancel(id);
  for (const { id } of shown) await scheduler.dismiss(id);
}
