import { IOSShowPreviewsSetting, RepeatFrequency, type TimestampTrigger } from '@notifee/react-native';
import { addDays, dateIn, instantAt, timeIn } from '@steadwell/domain/plan';

import { deviceZone } from '@/core/calendar';

import { PhoneModel, type Posted } from './phoneModel';

/** Apple's Local and Push Notification Programming Guide, as quoted by others. A repeat counts as one. */
const MAX_PENDING = 64;

/** A time on the wall clock, with no zone: `timestampTriggerFromDictionary` in the fork's NotifeeCoreUtil.m. */
interface Request {
  readonly notification: Posted;
  date: string;
  time: string;
  repeats: boolean;
}

export class IphoneModel extends PhoneModel {
  private readonly pending = new Map<string, Request>();

  getNotificationSettings = async () => ({
    authorizationStatus: this.authorization,
    ios: { sound: 1, lockScreen: 1, showPreviews: IOSShowPreviewsSetting.WHEN_AUTHENTICATED },
  });
  setNotificationCategories = async () => {};

  /** A request replaces a pending one with its id, also one that is shown at once: `UNUserNotificationCenter`. */
  async displayNotification(notification: Posted) {
    this.pending.delete(notification.id);
    this.post(notification, Boolean(notification.ios?.sound));
  }

  /** One too many silently pushes out the one that was set first: Stack Overflow question 43424044. */
  async createTriggerNotification(notification: Posted, { timestamp, repeatFrequency }: TimestampTrigger) {
    if (repeatFrequency !== RepeatFrequency.NONE)
      throw new Error('The fork would spend up to 32 places on this');
    const [date, time] = [dateIn(timestamp, deviceZone()), timeIn(timestamp, deviceZone())];
    this.pending.set(notification.id, { notification, date, time, repeats: false });
    if (this.pending.size > MAX_PENDING) this.pending.delete([...this.pending.keys()][0]!);
  }

  /** Our own DailyRepeatModule.swift. The trigger has no date, so it first rings when the clock next matches. */
  async repeatDaily(id: string, hour: number, minute: number) {
    const time = [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
    const hasPassed = time <= timeIn(Date.now(), deviceZone());
    const date = addDays(dateIn(Date.now(), deviceZone()), Number(hasPassed));
    Object.assign(this.pending.get(id)!, { date, time, repeats: true });
  }

  async getTriggerNotifications() {
    return [...this.pending.values()];
  }

  async cancelTriggerNotification(id: string) {
    this.pending.delete(id);
  }

  /** The system holds the requests, and keeps them through both. From memory of the platform. */
  async restart() {
    this.app.end();
  }

  updateApp() {
    return this.restart();
  }

  protected dueTimes() {
    return [...this.pending].map(([id, { date, time }]) => ({
      id,
      atMs: instantAt(date, time, deviceZone()).getTime(),
    }));
  }

  /** The app is not told: the fork's README, "Behavior changes from upstream". */
  protected async deliver(id: string) {
    const request = this.pending.get(id)!;
    if (request.repeats) request.date = addDays(request.date, 1);
    else this.pending.delete(id);
    this.post(request.notification, Boolean(request.notification.ios?.sound));
  }
}
