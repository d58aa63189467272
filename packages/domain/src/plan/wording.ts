import type { CalendarDate, PlanItemType, Regimen, Schedule, TaperStep, WallTime } from '../records';
import { formatDate, formatList, formatWallTime, weekdaysInOrder } from '../text';
import { addDays } from './calendar';
import { groupBy } from './groupBy';
import { isOneOff, tidyWeekdays } from './schedule';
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

function nameWeekdays(weekdays: readonly number[]): string {
  const inOrder = weekdaysInOrder().filter((weekday) => weekdays.includes(weekday));
  return formatList(inOrder.flatMap((weekday) => WEEKDAY_NAMES[weekday - 1] ?? []));
}

function nameTimes(times: readonly WallTime[]): string {
  return formatList([...times].sort().map(formatWallTime));
}

function describeWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === 7) return 'Every day';
  if (weekdays.join('') === '12345') return 'Monday to Friday';
  const names = nameWeekdays(weekdays);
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
  return `${describeDays(schedule)} at ${nameTimes(times)}${clock}${breaks}`;
}

/** "40 mg for 5 days, then 20 mg for 5 days" */
export function describeTaper(steps: readonly TaperStep[]): string {
  return steps.map(({ dose, days }) => `${dose} for ${dayCount(days)}`).join(', then ');
}

/** The dose that a regimen gives at one time on one weekday. */
export function doseAt({ amounts, details }: Regimen, time: WallTime, weekday: number): string {
  const own = amounts?.find(
    (amount) => (amount.time ?? time) === time && (amount.weekday ?? weekday) % 7 === weekday % 7,
  );
  return own?.dose ?? details ?? '';
}

function describeDay(regimen: Regimen, weekday: number): string {
  const byDose = [...groupBy([...regimen.times].sort(), (time) => doseAt(regimen, time, weekday))];
  return byDose
    .map(([dose, times]) => (byDose.length > 1 ? `${dose} at ${nameTimes(times)}` : dose))
    .join(', ');
}

/** "1000 mg at 08:00, 500 mg at 20:00", or "5 mg on Monday and Friday; 2.5 mg on other days" */
export function describeAmounts(regimen: Regimen): string | null {
  if (!regimen.amounts?.length) return regimen.details || null;
  const weekdays = regimen.scheduleKind === 'weekdays' ? tidyWeekdays(regimen.weekdays) : weekdaysInOrder();
  const byWords = [...groupBy(weekdays, (weekday) => describeDay(regimen, weekday))];
  if (byWords.length === 1) return describeDay(regimen, weekdays[0] ?? 1);
  const isMost = (days: readonly number[]): boolean => days.length > 3;
  return byWords
    .sort(([, a], [, b]) => Number(isMost(a)) - Number(isMost(b)))
    .map(([words, days]) => `${words} on ${isMost(days) ? 'other days' : nameWeekdays(days)}`)
    .join('; ');
}

/** "From 4 May 2027 to 18 May 2027". `lastDate` is for a course whose last dose has been moved. */
export function describeDates(
  { startDate, endDate, taper }: Schedule,
  lastDate?: CalendarDate | null,
): string {
  const last =
    lastDate ??
    (taper
      ? addDays(
          startDate,
          taper.reduce((sum, { days }) => sum + days, -1),
        )
      : endDate);
  return `From ${formatDate(startDate)}${last ? ` to ${formatDate(last)}` : ', with no end date'}`;
}
