import type { Schedule, ScheduledAmount, SlottedSchedule, WallTime } from '../records';
import { DAY_MS } from '../time';
import { cached } from './cached';
import { msSinceMidnight } from './calendar';
import { sharedNumber } from './ids';

/** Monday first, with Sunday as 7. */
export function tidyWeekdays(weekdays: Schedule['weekdays']): number[] {
  return [...new Set(weekdays?.map((weekday) => weekday || 7))].sort((a, b) => a - b);
}

function tidyAmount({ time, weekday, dose, units }: ScheduledAmount): ScheduledAmount {
  return { time: time ?? null, weekday: weekday === 0 ? 7 : (weekday ?? null), dose, units: units ?? null };
}

/** The schedule's fields alone and in one spelling, so that equal schedules compare equal. */
export function tidySchedule(source: Schedule): Required<Schedule> {
  const { scheduleKind, cycle, taper, amounts } = source;
  const isInterval = scheduleKind === 'interval';
  return {
    details: source.details || null,
    scheduleKind,
    times: [...source.times].sort(),
    weekdays: scheduleKind === 'weekdays' ? tidyWeekdays(source.weekdays) : null,
    intervalDays: (isInterval && source.intervalDays) || null,
    intervalMonths: (isInterval && source.intervalMonths) || null,
    cycle: cycle ? { daysOn: cycle.daysOn, daysOff: cycle.daysOff } : null,
    taper: taper?.map(({ dose, days, units }) => ({ dose, days, units: units ?? null })) ?? null,
    asNeeded: source.asNeeded ?? false,
    unitsPerDose: source.unitsPerDose ?? null,
    amounts: amounts?.length ? amounts.map(tidyAmount) : null,
    asksAmount: source.asksAmount ?? false,
    startDate: source.startDate,
    endDate: source.endDate ?? null,
    homeZone: source.homeZone ?? null,
  };
}

export function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

const hashes = new WeakMap<Schedule, number>();

function computeHash(schedule: Schedule): number {
  // Empty fields are left out, so that a field added later changes no stored hash.
  return sharedNumber(JSON.stringify(tidySchedule(schedule), (_key, value: unknown) => value || undefined));
}

export function hashOfSchedule(schedule: Schedule): number {
  return cached(hashes, schedule, computeHash);
}

export function isOneOff({ startDate, endDate, asNeeded }: Partial<Schedule>): boolean {
  return !asNeeded && startDate !== undefined && startDate === endDate;
}

function dosesAt({ amounts }: Schedule, time: WallTime): string[] {
  return (amounts ?? []).filter((amount) => amount.time === time).map(({ dose }) => dose);
}

/** As many times as before keep their order round the clock, with their amounts or else moving least. */
function turnedSlotIds(schedule: Schedule, earlier: SlottedSchedule): number[] {
  // With days off in between, the other side of midnight is not near.
  const isEveryDay = schedule.scheduleKind === 'daily' && !schedule.cycle;
  const turns = schedule.times.map((_, turn) => {
    let distanceMs = 0;
    let keepsAmounts = true;
    const slotIds = schedule.times.map((time, index) => {
      const oldIndex = (index + turn) % schedule.times.length;
      const oldTime = earlier.times[oldIndex] ?? time;
      const apartMs = Math.abs(msSinceMidnight(time) - msSinceMidnight(oldTime));
      distanceMs += isEveryDay ? Math.min(apartMs, DAY_MS - apartMs) : apartMs;
      keepsAmounts &&= isSame(dosesAt(schedule, time), dosesAt(earlier, oldTime));
      return earlier.slotIds[oldIndex] ?? oldIndex;
    });
    return { slotIds, distanceMs, keepsAmounts };
  });
  turns.sort((a, b) => Number(b.keepsAmounts) - Number(a.keepsAmounts) || a.distanceMs - b.distanceMs);
  return turns[0]?.slotIds ?? [];
}

/** With a time added or removed, each takes over the slot of the nearest old one. */
function nearestSlotIds({ times }: Schedule, earlier: SlottedSchedule): number[] {
  const pairs = earlier.times.flatMap((oldTime, index) =>
    times.map((time) => ({
      time,
      slotId: earlier.slotIds[index] ?? index,
      distance: Math.abs(msSinceMidnight(time) - msSinceMidnight(oldTime)),
    })),
  );
  const inherited = new Map<WallTime, number>();
  for (const { time, slotId } of pairs.sort((a, b) => a.distance - b.distance)) {
    if (!inherited.has(time) && ![...inherited.values()].includes(slotId)) inherited.set(time, slotId);
  }
  const free = times.map((_, id) => id).filter((id) => ![...inherited.values()].includes(id));
  return times.map((time) => inherited.get(time) ?? free.shift() ?? 0);
}

export function withSlots(source: Schedule, earlier?: SlottedSchedule | null): SlottedSchedule {
  const schedule = tidySchedule(source);
  if (!earlier) return { ...schedule, slotIds: schedule.times.map((_, index) => index) };
  const slotIdsOf = earlier.times.length === schedule.times.length ? turnedSlotIds : nearestSlotIds;
  return { ...schedule, slotIds: slotIdsOf(schedule, earlier) };
}
