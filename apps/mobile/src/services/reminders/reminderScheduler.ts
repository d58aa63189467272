import type { Alert, AlertButtonId, HeldAlerts } from '@steadwell/domain/reminders';

export type AlertDetails = Omit<Alert, 'id' | 'fireAt' | 'title'>;

const NO_DETAILS: AlertDetails = { kind: 'due', body: '', actions: [], buttons: [] };

/** What can silence a phone that allows notifications, the gravest first. */
export const PHONE_SETTINGS = [
  'exactAlarms',
  'sound',
  'lockScreen',
  'powerManager',
  'battery',
  'doNotDisturb',
  'focus',
  'backgroundRefresh',
] as const;
export type PhoneSetting = (typeof PHONE_SETTINGS)[number];

/** True where a setting lets reminders through. Some the system doesn't show to apps. */
export type SettingState = boolean | 'unreadable';

/** A setting that this device doesn't have is absent. */
export interface ReminderPermissions extends Readonly<Partial<Record<PhoneSetting, SettingState>>> {
  readonly notifications: 'granted' | 'denied' | 'unasked';
  /** The system shows an alert's text to anyone, and has no private place for it. */
  readonly readableWhenLocked?: boolean;
}

export type SettingsPage = 'notifications' | PhoneSetting;

/** The user pressed the alert itself, which is `open`, or one of its buttons. */
export interface AlertAnswer {
  readonly alert: Alert;
  readonly choice: AlertButtonId | 'open';
}

/** Gets null for an event that is no answer: a delivery, a dismissal or a changed permission. */
export type AlertListener = (answer: AlertAnswer | null) => Promise<void>;

/** The device's notifications. The build settings choose the version behind `@impl/reminders`. */
export interface ReminderScheduler {
  /** How many pending alerts the system honours. */
  readonly capacity: number;
  /** It honours an alert's `daily`. */
  readonly repeatsDaily?: boolean;
  /** Replaces any pending alert with that id. Actions that share an alert go by the id of the first. */
  schedule(
    actionId: string,
    fireAt: Date,
    title: string,
    details?: AlertDetails,
  ): Promise<'scheduled' | 'denied'>;
  cancel(actionId: string): Promise<void>;
  show(alert: Alert, options: { quietly: boolean }): Promise<void>;
  /** Takes an alert that has rung off the screen. */
  dismiss(id: string): Promise<void>;
  held(): Promise<HeldAlerts>;
  /** Sets the pending alerts again, where the system can drop or move them and still list them. */
  rearm(): Promise<void>;
  permissions(): Promise<ReminderPermissions>;
  requestPermission(): Promise<void>;
  /** Absent where an app can't open the system's settings. */
  openSettings?(page: SettingsPage): Promise<void>;
  /** Call once, as the app's code loads: the system may have started it only to deliver an answer. */
  listen(listener: AlertListener): void;
}

/** Joins the arguments of `schedule`. */
export function toAlert(id: string, fireAt: Date, title: string, details: AlertDetails = NO_DETAILS): Alert {
  return { id, fireAt: fireAt.toISOString(), title, ...details };
}
