import type { PlanItemType, Regimen, Schedule, TaperStep } from '../records';
import { formatDate, formatList } from '../text';
import { dateOfDay } from './calendar';
import { doseSteps } from './pattern';
import { tidyWeekdays } from './schedule';
import { placeOfZone } from './zones';

export const ITEM_TYPE_LABELS: Readonly<Record<PlanItemType, string>> = {
  medication: 'Medication',
  doctor_visit: 'Doctor visit',
  examination: 'Examination',
  measurement: 'Measurement',
  exercise: 'Exercise',
  nutrition: 'Nutrition',
  habit: 'Habit',
};

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

/** An expert plan's items have no dates. */
type Describable = Regimen & Partial<Schedule>;

function dayCount(days: number): string {
  return days === 1 ? '1 day' : `${days} days`;
}

function every(count: number, unit: string): string {
  return count === 1 ? `Every ${unit}` : `Every ${count} ${unit}s`;
}

export function isOneOff({ startDate, endDate, asNeeded }: Describable): boolean {
  return !asNeeded && startDate !== undefined && startDate === endDate;
}

function describeWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === 7) return 'Every day';
  if (weekdays.join('') === '12345') return 'Monday to Friday';
  const names = formatList(WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1)));
  return weekdays.length === 1 ? `Once a week, on ${names}` : `Every ${names}`;
}

function describeInterval({ intervalDays, intervalMonths: months }: Regimen): string {
  if (months) return months % 12 === 0 ? every(months / 12, 'year') : every(months, 'month');
  const days = intervalDays ?? 1;
  return days % 7 === 0 ? every(days / 7, 'week') : every(days, 'day');
}

function describeDays(schedule: Describable): string {
  if (schedule.startDate && isOneOff(schedule)) return `Once, on ${formatDate(schedule.startDate)}`;
  if (schedule.scheduleKind === 'weekdays') return describeWeekdays(tidyWeekdays(schedule.weekdays));
  return schedule.scheduleKind === 'interval' ? describeInterval(schedule) : 'Every day';
}

/** "Every day at 08:00 and 20:00" */
export function describeSchedule(schedule: Describable): string {
  const { asNeeded, times, homeZone, cycle } = schedule;
  if (asNeeded) return 'As needed';
  const clock = homeZone ? ` ${placeOfZone(homeZone)} time` : '';
  const breaks = cycle ? `, ${dayCount(cycle.daysOn)} on and ${dayCount(cycle.daysOff)} off` : '';
  return `${describeDays(schedule)} at ${formatList([...times].sort())}${clock}${breaks}`;
}

/** "40 mg for 5 days, then 20 mg for 5 days" */
export function describeTaper(steps: readonly TaperStep[]): string {
  return steps.map(({ dose, days }) => `${dose} for ${dayCount(days)}`).join(', then ');
}

/** "From 4 May 2027 to 18 May 2027" */
export function describeDates(schedule: Schedule): string {
  const lastDay = Math.max(...doseSteps(schedule).map((step) => step.lastDay));
  const end = lastDay === Infinity ? ', with no end date' : ` to ${formatDate(dateOfDay(lastDay))}`;
  return `From ${formatDate(schedule.startDate)}${end}`;
}
