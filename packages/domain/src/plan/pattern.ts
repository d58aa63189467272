import { DAY_MS } from '@steadwell/domain/time';

import type { Schedule, SlottedSchedule } from '../records';
import { dayNumber, msSinceMidnight, weekdayOf } from './calendar';
import { tidyWeekdays } from './schedule';

/** A run of days with one dose. A taper has several, and any other schedule has one. */
export type DoseStep = { firstDay: number; lastDay: number; dose: string | null; units: number };

/** A schedule turned into numbers once, since it is asked about thousands of days. */
export type Pattern = {
  slots: readonly { id: number; sinceMidnightMs: number }[];
  steps: readonly DoseStep[];
  lastDay: number;
  /** Undefined on a day without actions. */
  stepOn: (day: number) => DoseStep | undefined;
};

export function doseSteps({ startDate, endDate, taper, details, unitsPerDose }: Schedule): DoseStep[] {
  const units = unitsPerDose ?? 1;
  let nextDay = dayNumber(startDate);
  if (!taper) {
    const lastDay = endDate ? dayNumber(endDate) : Infinity;
    return [{ firstDay: nextDay, lastDay, dose: details || null, units }];
  }
  return taper.map((step) => {
    const firstDay = nextDay;
    nextDay += step.days;
    return { firstDay, lastDay: nextDay - 1, dose: step.dose, units: step.units ?? units };
  });
}

/** Always counted from the start, so 31 January leads to 28 February and then to 31 March. */
function everyMonths(months: number, firstDay: number): (day: number) => boolean {
  const start = new Date(firstDay * DAY_MS);
  return (day) => {
    const date = new Date(day * DAY_MS);
    const passed =
      (date.getUTCFullYear() - start.getUTCFullYear()) * 12 + date.getUTCMonth() - start.getUTCMonth();
    if (passed % months !== 0) return false;
    const monthLength = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0)).getUTCDate();
    return date.getUTCDate() === Math.min(start.getUTCDate(), monthLength);
  };
}

function rhythmOf(schedule: Schedule): (day: number) => boolean {
  const { scheduleKind, cycle, intervalDays, intervalMonths } = schedule;
  const firstDay = dayNumber(schedule.startDate);
  if (scheduleKind === 'weekdays') {
    const weekdays = tidyWeekdays(schedule.weekdays);
    return (day) => weekdays.includes(weekdayOf(day));
  }
  if (scheduleKind === 'interval') {
    if (intervalMonths) return everyMonths(intervalMonths, firstDay);
    return (day) => (day - firstDay) % (intervalDays ?? 1) === 0;
  }
  return (day) => !cycle || (day - firstDay) % (cycle.daysOn + cycle.daysOff) < cycle.daysOn;
}

export function patternOf(schedule: SlottedSchedule): Pattern {
  const steps = doseSteps(schedule);
  const isOn = rhythmOf(schedule);
  return {
    slots: schedule.times.map((time, index) => ({
      id: schedule.slotIds[index] ?? index,
      sinceMidnightMs: msSinceMidnight(time),
    })),
    steps,
    lastDay: Math.max(...steps.map((step) => step.lastDay)),
    stepOn: (day) =>
      isOn(day) ? steps.find((step) => day >= step.firstDay && day <= step.lastDay) : undefined,
  };
}
