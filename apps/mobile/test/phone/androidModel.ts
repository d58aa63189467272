import {
  AlarmType,
  type AndroidChannel,
  AndroidImportance,
  EventType,
  type TimestampTrigger,
} from '@notifee/react-native';
import { DAY_MS } from '@steadwell/domain/time';

import { PhoneModel, type Posted } from './phoneModel';

/** "Maximum limit of concurrent alarms 500 reached": invertase/notifee #340. */
const MAX_ALARMS = 500;
/** Further ones are dropped: `MAX_PACKAGE_NOTIFICATIONS` in AOSP's NotificationManagerService.java. */
const MAX_DISPLAYED = 50;

interface Alarm {
  readonly atMs: number;
  readonly precision: 'alarmClock' | 'exact' | 'inexact';
}

export class AndroidModel extends PhoneModel {
  /** A new install on Android 14 lacks them: developer.android.com, "Schedule exact alarms are denied by default". */
  exactAlarms = true;
  /** It spares alarm clocks and drops other alarms (the fork's README, "AlarmType guide"). No JavaScript runs. */
  hasBatteryManager = false;
  /** By default it blocks the reminder category: `DEFAULT_ALLOW_REMINDERS` in AOSP's ZenModeConfig.java. */
  doNotDisturb = false;
  readonly channels = new Map<string, AndroidChannel>();
  readonly openedPages: string[] = [];

  /** Notifee's database, which is what it lists, and the system's alarms, which are what rings. */
  private readonly stored = new Map<string, { notification: Posted; trigger: TimestampTrigger }>();
  private readonly alarms = new Map<string, Alarm>();
  private readonly timeoutsAtMs = new Map<string, number>();
  private lastInexactMs = -Infinity;

  getNotificationSettings = async () => ({
    authorizationStatus: this.authorization,
    android: { alarm: Number(this.exactAlarms) },
  });
  getPowerManagerInfo = async () => ({ activity: this.hasBatteryManager ? 'AutoStartActivity' : null });
  isBatteryOptimizationEnabled = async () => true;
  isChannelCreated = async (id: string) => this.channels.has(id);
  isChannelBlocked = async (id: string) => this.channels.get(id)?.importance === AndroidImportance.NONE;
  openAlarmPermissionSettings = async () => this.openedPages.push('alarms');
  openPowerManagerSettings = async () => this.openedPages.push('power manager');
  openBatteryOptimizationSettings = async () => this.openedPages.push('battery');
  openNotificationSettings = async (id: string | null) => this.openedPages.push(id ? `channel ${id}` : 'app');

  async createChannels(channels: AndroidChannel[]) {
    for (const channel of channels)
      if (!this.channels.has(channel.id)) this.channels.set(channel.id, channel);
  }

  async getChannel(id: string) {
    const channel = this.channels.get(id);
    return channel
      ? { ...channel, soundURI: channel.sound && 'content://settings/system/notification_sound' }
      : null;
  }

  async displayNotification(notification: Posted) {
    for (const [id, atMs] of this.timeoutsAtMs) if (atMs <= Date.now()) this.displayed.delete(id);
    if (!this.displayed.has(notification.id) && this.displayed.size >= MAX_DISPLAYED) return;
    this.timeoutsAtMs.set(notification.id, Date.now() + (notification.android?.timeoutAfter ?? Infinity));
    const channel = this.channels.get(notification.android?.channelId ?? '');
    if (channel) this.post(notification, Boolean(channel.sound && (!this.doNotDisturb || channel.bypassDnd)));
  }

  async createTriggerNotification(notification: Posted, trigger: TimestampTrigger) {
    this.stored.set(notification.id, { notification, trigger });
    this.arm(notification.id, trigger);
  }

  async getTriggerNotifications() {
    return [...this.stored.values()];
  }

  async cancelTriggerNotification(id: string) {
    this.stored.delete(id);
    this.alarms.delete(id);
  }

  /** Alarms go, and notifee's list of them stays. From memory of the platform. */
  forceStop() {
    this.app.end();
    this.alarms.clear();
    this.displayed.clear();
  }

  /** Alarms don't outlast it, and `RebootBroadcastReceiver.java` in the fork sets them again. */
  async restart() {
    this.forceStop();
    await this.reschedule();
  }

  /** At worst alarms go, and our own `UpdateReceiver` has notifee treat that as a restart. */
  updateApp() {
    return this.restart();
  }

  /**
   * Taking them away ends the app and removes its exact alarms (AOSP commit c3f067c). Granting them sends the
   * broadcast that the fork's `AlarmPermissionBroadcastReceiver.java` answers.
   */
  async allowExactAlarms(isAllowed: boolean) {
    this.exactAlarms = isAllowed;
    if (isAllowed) return this.reschedule();
    this.app.end();
    for (const [id, { precision }] of this.alarms) if (precision !== 'inexact') this.alarms.delete(id);
  }

  /** The restricted standby bucket gets one alarm a day: developer.android.com, "Power management restrictions". */
  protected dueTimes() {
    return [...this.alarms]
      .filter(([, { precision }]) => precision === 'alarmClock' || !this.hasBatteryManager)
      .sort(([, a], [, b]) => a.atMs - b.atMs)
      .map(([id, { atMs, precision }]) => ({
        id,
        atMs: precision === 'inexact' ? Math.max(atMs, this.lastInexactMs + DAY_MS) : atMs,
      }));
  }

  /** `displayScheduledNotification` in the fork's NotifeeAlarmManager.java. */
  protected async deliver(id: string) {
    const { notification } = this.stored.get(id)!;
    if (this.alarms.get(id)?.precision === 'inexact') this.lastInexactMs = Date.now();
    await this.cancelTriggerNotification(id);
    await this.displayNotification(notification);
    if (!this.hasBatteryManager) await this.wakeApp({ type: EventType.DELIVERED, detail: { notification } });
  }

  /** `scheduleTimestampTriggerNotification`, in the same file. */
  private arm(id: string, { timestamp, alarmManager }: TimestampTrigger) {
    if (!this.alarms.has(id) && this.alarms.size >= MAX_ALARMS) throw new Error('Too many alarms');
    const isClock = typeof alarmManager === 'object' && alarmManager.type === AlarmType.SET_ALARM_CLOCK;
    const asked = isClock ? 'alarmClock' : 'exact';
    this.alarms.set(id, { atMs: timestamp, precision: this.exactAlarms ? asked : 'inexact' });
  }

  /** `rescheduleNotifications`, in the same file: what is under a day late rings now, and the rest is dropped. */
  private async reschedule() {
    for (const [id, { trigger }] of this.stored) {
      if (Date.now() - trigger.timestamp > DAY_MS) await this.cancelTriggerNotification(id);
      else this.arm(id, trigger);
    }
    await this.waitUntil(new Date());
  }
}
