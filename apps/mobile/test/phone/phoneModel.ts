import { type Event, EventType, type Notification, type TimestampTrigger } from '@notifee/react-native';

export type Posted = Notification & { id: string };

export interface App {
  /** Starts the app's JavaScript with no screen, if need be, and waits until it has dealt with the event. */
  receive(event: Event): Promise<void>;
  end(): void;
}

const DISPLAYED = 1;

/**
 * A phone's notification service together with notifee's native half, which it stands in for. Each rule in the
 * two subclasses names its source. "Fork" is react-native-notify-kit 10.7.1.
 */
export abstract class PhoneModel {
  /** Notifee's `AuthorizationStatus`. */
  authorization = 1;
  /** What made a sound, and when. */
  readonly rings: { atMs: number; notification: Posted }[] = [];
  readonly displayed = new Map<string, Posted>();

  constructor(protected readonly app: App) {}

  abstract createTriggerNotification(notification: Posted, trigger: TimestampTrigger): Promise<void>;
  abstract getTriggerNotifications(): Promise<{ notification: Posted }[]>;
  abstract cancelTriggerNotification(id: string): Promise<void>;
  abstract restart(): Promise<void>;
  abstract updateApp(): Promise<void>;
  protected abstract dueTimes(): { id: string; atMs: number }[];
  protected abstract deliver(id: string): Promise<void>;

  getConstants = () => ({ ANDROID_API_LEVEL: 36 });
  addListener() {}
  removeListeners() {}

  async getDisplayedNotifications() {
    return [...this.displayed.values()].map((notification) => ({ notification }));
  }

  async cancelDisplayedNotificationsWithIds(ids: string[]) {
    for (const id of ids) this.displayed.delete(id);
  }

  async cancelAllNotificationsWithIds(ids: string[], type: number) {
    if (type === DISPLAYED) return this.cancelDisplayedNotificationsWithIds(ids);
    for (const id of ids) await this.cancelTriggerNotification(id);
  }

  /** Lets time go by, delivering whatever falls due. */
  async waitUntil(end: Date) {
    for (;;) {
      const [next] = this.dueTimes().sort((a, b) => a.atMs - b.atMs);
      if (!next || next.atMs > end.getTime()) break;
      jest.setSystemTime(Math.max(Date.now(), next.atMs));
      await this.deliver(next.id);
    }
    jest.setSystemTime(end);
  }

  /** Presses a button of what rang last, with the app closed before and after. */
  async press(button: string) {
    const { notification } = this.rings.at(-1)!;
    this.displayed.delete(notification.id);
    await this.wakeApp({
      type: EventType.ACTION_PRESS,
      detail: { notification, pressAction: { id: button } },
    });
  }

  protected async wakeApp(event: Event) {
    this.app.end();
    await this.app.receive(event);
    this.app.end();
  }

  protected post(notification: Posted, isAudible: boolean) {
    if (this.authorization !== 1) return;
    this.displayed.set(notification.id, notification);
    if (isAudible) this.rings.push({ atMs: Date.now(), notification });
  }
}
