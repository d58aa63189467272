import type { Schedule } from '../../records';
import { DAY_MS } from '../../time';
import { dayNumber, modulo } from '../calendar';
import { tidyWeekdays } from '../schedule';

/** A schedule's days as an endless numbered row of turns. A cycle's days off are turns too. */
export type Rhythm = {
  dayAt: (turn: number) => number;
  /** The first turn on or after a day. */
  turnFrom: (day: number) => number;
};

const A_MONDAY = 4;

function everyDays(days: number, firstDay: number): Rhythm {
  return { dayAt: (turn) => firstDay + turn * days, turnFrom: (day) => Math.ceil((day - firstDay) / days) };
}

function onWeekdays(weekdays: readonly number[]): Rhythm {
  const { length } = weekdays;
  return {
    dayAt: (turn) => A_MONDAY + Math.floor(turn / length) * 7 + (weekdays[modulo(turn, length)] ?? 1) - 1,
    turnFrom: (day) =>
      Math.floor((day - A_MONDAY) / 7) * length +
      weekdays.filter((weekday) => weekday <= modulo(day - A_MONDAY, 7)).length,
  };
}

function monthOf(day: number): number {
  const date = new Date(day * DAY_MS);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

function firstDayOfMonth(month: number): number {
  return Date.UTC(1970, month) / DAY_MS;
}

/** Always counted from the start, so 31 January leads to 28 February and then to 31 March. */
function everyMonths(months: number, firstDay: number): Rhythm {
  const firstMonth = monthOf(firstDay);
  const daysIn = firstDay - firstDayOfMonth(firstMonth);
  const dayAt = (turn: number): number => {
    const month = firstMonth + turn * months;
    return Math.min(firstDayOfMonth(month) + daysIn, firstDayOfMonth(month + 1) - 1);
  };
  const turnFrom = (day: number): number => {
    const turn = Math.ceil((monthOf(day) - firstMonth) / months);
    return dayAt(turn) < day ? turn + 1 : turn;
  };
  return { dayAt, turnFrom };
}

export function rhythmOf({
  scheduleKind,
  weekdays,
  intervalDays,
  intervalMonths,
  startDate,
}: Schedule): Rhythm {
  if (scheduleKind === 'daily') return everyDays(1, 0);
  if (scheduleKind === 'weekdays') return onWeekdays(tidyWeekdays(weekdays));
  const firstDay = dayNumber(startDate);
  return intervalMonths ? everyMonths(intervalMonths, firstDay) : everyDays(intervalDays ?? 1, firstDay);
}
