import type { Alert } from '@steadwell/domain/reminders';

import {
  toAlert,
  type AlertListener,
  type ReminderPermissions,
  type ReminderScheduler,
} from '@/services/reminders/reminderScheduler';

/** Timers stand still while a computer sleeps, so the clock is read again this often. */
const LONGEST_WAIT_MS = 30_000;

const pending = new Map<string, Alert>();
const shown = new Map<string, { alert: Alert; notification: Notification }>();
let listener: AlertListener | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let canNotify = 'Notification' in window;

function permission(): ReminderPermissions['notifications'] {
  if (!canNotify) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function display(alert: Alert, silent: boolean): void {
  try {
    const notification = new Notification(alert.title, {
      body: alert.body,
      tag: alert.id,
      silent,
      requireInteraction: true,
    });
    shown.set(alert.id, { alert, notification });
    notification.onclose = () => shown.get(alert.id)?.notification === notification && shown.delete(alert.id);
    notification.onclick = () => {
      window.focus();
      notification.close();
      void listener?.({ alert, choice: 'open' });
    };
  } catch {
    // Phone browsers grant the permission and then refuse a page's notification.
    canNotify = false;
  }
}

function ringWhatIsDue(): void {
  clearTimeout(timer);
  const due = [...pending.values()].filter(({ fireAt }) => Date.parse(fireAt) <= Date.now());
  for (const alert of due) {
    pending.delete(alert.id);
    display(alert, false);
  }
  if (due.length > 0) void listener?.(null);
  const waits = [...pending.values()].map(({ fireAt }) => Date.parse(fireAt) - Date.now());
  if (waits.length > 0) timer = setTimeout(ringWhatIsDue, Math.min(LONGEST_WAIT_MS, ...waits));
}

/** Reminders as the browser's notifications. They have no buttons, and ring only while the page is open. */
export const reminderScheduler: ReminderScheduler = {
  capacity: 64,
  async schedule(actionId, ...reminder) {
    if (permission() !== 'granted') return 'denied';
    pending.set(actionId, toAlert(actionId, ...reminder));
    ringWhatIsDue();
    return 'scheduled';
  },
  async cancel(actionId) {
    pending.delete(actionId);
  },
  show: async (alert, { quietly }) => display(alert, quietly),
  async dismiss(id) {
    shown.get(id)?.notification.close();
    shown.delete(id);
  },
  held: async () => ({
    pending: [...pending.values()],
    shown: [...shown.values()].map(({ alert }) => alert),
  }),
  rearm: async () => ringWhatIsDue(),
  permissions: async () => ({ notifications: permission() }),
  async requestPermission() {
    await Notification.requestPermission();
  },
  listen(onEvent) {
    listener = onEvent;
  },
};
