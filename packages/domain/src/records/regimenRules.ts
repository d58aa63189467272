import type { z } from 'zod';

import { dayNumber, weekdayOf } from '../plan/calendar';
import type { Regimen, Schedule, ScheduledAmount } from './regimen';

type Rule<Value> = { field: keyof Value; message: string; isBroken: (value: Value) => boolean };

function lengthInDays({ startDate, endDate }: Pick<Schedule, 'startDate' | 'endDate'>): number {
  return endDate ? dayNumber(endDate) - dayNumber(startDate) + 1 : Infinity;
}

function missesEveryWeekday(schedule: Schedule): boolean {
  if (schedule.scheduleKind !== 'weekdays' || !schedule.weekdays?.length) return false;
  const first = weekdayOf(dayNumber(schedule.startDate));
  return schedule.weekdays.every((weekday) => (weekday - first + 7) % 7 >= lengthInDays(schedule));
}

function isScheduled(
  { time, weekday }: ScheduledAmount,
  { times, scheduleKind, weekdays }: Regimen,
): boolean {
  if (time && !times.includes(time)) return false;
  if (typeof weekday !== 'number' || scheduleKind !== 'weekdays') return true;
  return (weekdays ?? []).some((chosen) => chosen % 7 === weekday % 7);
}

const REGIMEN_RULES: readonly Rule<Regimen>[] = [
  {
    field: 'times',
    message: 'Add at least one time.',
    isBroken: ({ asNeeded, times }) => !asNeeded && times.length === 0,
  },
  {
    field: 'times',
    message: 'Two of the times are the same. Change or remove one.',
    isBroken: ({ times }) => new Set(times).size < times.length,
  },
  {
    field: 'weekdays',
    message: 'Choose at least one day.',
    isBroken: ({ scheduleKind, weekdays }) => scheduleKind === 'weekdays' && !weekdays?.length,
  },
  {
    field: 'intervalDays',
    message: 'Give the interval either in days or in months.',
    isBroken: ({ scheduleKind, intervalDays, intervalMonths }) =>
      scheduleKind === 'interval' &&
      (typeof intervalDays === 'number') === (typeof intervalMonths === 'number'),
  },
  {
    field: 'cycle',
    message: 'A cycle needs a daily schedule.',
    isBroken: ({ cycle, scheduleKind }) => Boolean(cycle) && scheduleKind !== 'daily',
  },
  {
    field: 'asNeeded',
    message: 'A medicine taken as needed has no times, cycle or steps.',
    isBroken: ({ asNeeded, times, cycle, taper }) =>
      Boolean(asNeeded && (times.length > 0 || cycle || taper)),
  },
  {
    field: 'amounts',
    message: 'A dose that changes in steps, or is taken as needed, is the same at every time.',
    isBroken: ({ amounts, taper, asNeeded }) => Boolean(amounts?.length && (taper || asNeeded)),
  },
  {
    field: 'amounts',
    message: 'An amount is given for a time or a day that is not in the schedule.',
    isBroken: (regimen) => !(regimen.amounts ?? []).every((amount) => isScheduled(amount, regimen)),
  },
];

const END_FOLLOWS_START: Rule<Pick<Schedule, 'startDate' | 'endDate'>> = {
  field: 'endDate',
  message: 'The end date is before the start date.',
  isBroken: (dates) => lengthInDays(dates) < 1,
};

const DATE_RULES: readonly Rule<Schedule>[] = [
  END_FOLLOWS_START,
  {
    field: 'endDate',
    message: 'None of the chosen days falls between the start and end dates.',
    isBroken: missesEveryWeekday,
  },
  {
    field: 'endDate',
    message: 'The steps run past the end date.',
    isBroken: (schedule) =>
      (schedule.taper?.reduce((days, step) => days + step.days, 0) ?? -Infinity) > lengthInDays(schedule),
  },
];

function enforce<Value>(rules: readonly Rule<Value>[], value: Value, context: z.RefinementCtx): void {
  for (const { field, message, isBroken } of rules) {
    if (isBroken(value)) context.addIssue({ code: 'custom', path: [field], message });
  }
}

export function checkDates(dates: Pick<Schedule, 'startDate' | 'endDate'>, context: z.RefinementCtx): void {
  enforce([END_FOLLOWS_START], dates, context);
}

export function checkRoutine(regimen: Regimen, context: z.RefinementCtx): void {
  enforce(REGIMEN_RULES, regimen, context);
}

export function checkSchedule(schedule: Schedule, context: z.RefinementCtx): void {
  checkRoutine(schedule, context);
  enforce(DATE_RULES, schedule, context);
}

export function isSoundSchedule(schedule: Schedule): boolean {
  return ![...REGIMEN_RULES, ...DATE_RULES].some(({ isBroken }) => isBroken(schedule));
}
