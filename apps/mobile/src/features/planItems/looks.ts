import { type Action, dateIn, type Standing, type Streak, type Supply, timeIn } from '@steadwell/domain/plan';
import type { PlanItem, PlanItemType } from '@steadwell/domain/records';

import type { IconName } from '@/components';
import { formatCount, formatNumber, formatShortDate, formatWallTime } from '@/core/format';

export const ITEM_TYPE_ICONS: Readonly<Record<PlanItemType, IconName>> = {
  medication: 'pill',
  doctor_visit: 'medkit-outline',
  examination: 'flask-outline',
  measurement: 'pulse-outline',
  exercise: 'walk-outline',
  nutrition: 'nutrition-outline',
  habit: 'leaf-outline',
};

export const STANDING_LABELS: Readonly<Record<Exclude<Standing, 'running'>, string>> = {
  paused: 'Paused',
  stopped: 'Stopped',
  inactive: 'Goal not active',
  finished: 'Finished',
  upcoming: 'Coming up',
};

export const LATE_ADVICE = 'Check the leaflet or ask a pharmacist before taking it late.';

export function doneWord({ type }: PlanItem): string {
  return type === 'medication' ? 'Taken' : 'Done';
}

/** "Taken at 09:10", with the date if that isn't the action's own. Null for an action that isn't done. */
export function doneText({ item, doneAt, day, zone }: Action): string | null {
  if (!doneAt) return null;
  const date = dateIn(doneAt, zone);
  return `${doneWord(item)}${date === day ? '' : ` on ${formatShortDate(date)}`} at ${formatWallTime(timeIn(doneAt, zone))}`;
}

export function statusWord({ status, item }: Action): string {
  return { done: doneWord(item), skipped: 'Skipped', missed: 'Missed', pending: 'To do' }[status];
}

export function streakText({ days, mayBeLonger }: Streak): string {
  return `${days}${mayBeLonger ? '+' : ''} in a row`;
}

/** "12 left, enough for 6 days" */
export function supplyText({ left, daysLeft }: Supply): string {
  if (left === 0) return 'None left';
  const count = `${formatNumber(left)} left`;
  if (daysLeft === null) return count;
  return daysLeft === 0
    ? `${count}, not enough for a day`
    : `${count}, enough for ${formatCount(daysLeft, 'day')}`;
}
