import type { TemplateItem } from '@steadwell/domain/content';
import type { PlanItemType, WallTime } from '@steadwell/domain/records';

type Timing = Pick<TemplateItem, 'scheduleKind' | 'times'> & Partial<TemplateItem>;

const APPOINTMENT_TIME = '09:00';

export function daily(...times: WallTime[]): Timing {
  return { scheduleKind: 'daily', times };
}

/** Monday is 1. */
export function onWeekdays(weekdays: number[], time: WallTime): Timing {
  return { scheduleKind: 'weekdays', weekdays, times: [time] };
}

export function onDay(day: number): Timing {
  return { ...daily(APPOINTMENT_TIME), firstDay: day, lastDay: day };
}

export function everyMonths(intervalMonths: number, firstDay: number, lastDay?: number): Timing {
  return { scheduleKind: 'interval', intervalMonths, times: [APPOINTMENT_TIME], firstDay, lastDay };
}

export function item(type: PlanItemType, title: string, details: string, timing: Timing): TemplateItem {
  return { type, title, details, reminderOn: true, reminderMinutesBefore: 0, ...timing };
}

export const BRISK_WALK = item(
  'exercise',
  'Brisk walk',
  '30 minutes, fast enough to talk but not to sing',
  onWeekdays([1, 2, 3, 4, 5], '18:00'),
);

export const WEEKLY_WEIGHT = item('measurement', 'Weigh yourself', 'Before breakfast, on the same scales', {
  ...onWeekdays([1], '07:30'),
  metric: 'weight',
});
