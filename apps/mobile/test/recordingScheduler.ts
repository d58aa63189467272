import { inFiringOrder, type Alert, type HeldAlerts } from '@steadwell/domain/reminders';

import {
  toAlert,
  type AlertAnswer,
  type AlertDetails,
  type AlertListener,
  type ReminderPermissions,
  type ReminderScheduler,
} from '@/services/reminders/reminderScheduler';

type Call =
  | { method: 'schedule'; actionId: string; fireAt: Date; title: string }
  | { method: 'cancel' | 'dismiss'; actionId: string }
  | { method: 'show'; title: string; quietly: boolean }
  | { method: 'openSettings'; page: string }
  | { method: 'requestPermission' };

const ALLOWED: ReminderPermissions = { notifications: 'granted', exactAlarms: true };

/** Records every call that changes something, and lets a test play the system and the user. */
class RecordingScheduler implements ReminderScheduler {
  capacity = 50;
  calls: Call[] = [];
  allowed = ALLOWED;
  answerToRequest: 'granted' | 'denied' = 'granted';
  readonly pending = new Map<string, Alert>();
  readonly shown = new Map<string, Alert>();
  private listener?: AlertListener;

  async schedule(
    actionId: string,
    fireAt: Date,
    title: string,
    details?: AlertDetails,
  ): Promise<'scheduled' | 'denied'> {
    this.calls.push({ method: 'schedule', actionId, fireAt, title });
    if (this.allowed.notifications !== 'granted') return 'denied';
    this.pending.set(actionId, toAlert(actionId, fireAt, title, details));
    return 'scheduled';
  }

  async cancel(actionId: string): Promise<void> {
    this.calls.push({ method: 'cancel', actionId });
    this.pending.delete(actionId);
  }

  async show(alert: Alert, { quietly }: { quietly: boolean }): Promise<void> {
    this.calls.push({ method: 'show', title: alert.title, quietly });
    this.shown.set(alert.id, alert);
  }

  async dismiss(actionId: string): Promise<void> {
    this.calls.push({ method: 'dismiss', actionId });
    this.shown.delete(actionId);
  }

  async held(): Promise<HeldAlerts> {
    return { pending: inFiringOrder([...this.pending.values()]), shown: [...this.shown.values()] };
  }

  async rearm(): Promise<void> {}

  async permissions(): Promise<ReminderPermissions> {
    return this.allowed;
  }

  async requestPermission(): Promise<void> {
    this.calls.push({ method: 'requestPermission' });
    this.allowed = { ...this.allowed, notifications: this.answerToRequest };
  }

  async openSettings(page: string): Promise<void> {
    this.calls.push({ method: 'openSettings', page });
  }

  listen(listener: AlertListener): void {
    this.listener = listener;
  }

  /** Shows the alerts that are due, without telling the app, as iOS does while it is closed. */
  ring(now: Date): Alert[] {
    const due = inFiringOrder([...this.pending.values()]).filter(({ fireAt }) => new Date(fireAt) <= now);
    for (const alert of due) {
      this.pending.delete(alert.id);
      this.shown.set(alert.id, alert);
    }
    return due;
  }

  async press(answer: AlertAnswer): Promise<void> {
    this.shown.delete(answer.alert.id);
    await this.listener?.(answer);
  }

  reset(): void {
    Object.assign(this, { capacity: 50, calls: [], allowed: ALLOWED, answerToRequest: 'granted' });
    this.pending.clear();
    this.shown.clear();
  }
}

export const reminderScheduler = new RecordingScheduler();
