import type { Schedule, SlottedSchedule, WallTime } from '../records';
import { msSinceMidnight } from './calendar';

/** Monday first, with Sunday as 7. */
export function tidyWeekdays(weekdays: Schedule['weekdays']): number[] {
  return [...new Set(weekdays?.map((weekday) => weekday || 7))].sort((a, b) => a - b);
}

/** The schedule's fields alone and in one spelling, so that equal schedules compare equal. */
export function tidySchedule(source: Schedule): Required<Schedule> {
  const { scheduleKind, cycle, taper } = source;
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
    startDate: source.startDate,
    endDate: source.endDate ?? null,
    homeZone: source.homeZone ?? null,
  };
}

export function isSameSchedule(a: Schedule, b: Schedule): boolean {
  return JSON.stringify(tidySchedule(a)) === JSON.stringify(tidySchedule(b));
}

function inheritedSlotIds(times: readonly WallTime[], earlier: SlottedSchedule): Map<WallTime, number> {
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
  return inherited;
}

/**
 * Each time takes over the slot of the nearest earlier time. So a dose that was taken and then moved, or
 * removed and typed in again, is not asked for twice on one day.
 */
export function withSlots(source: Schedule, earlier?: SlottedSchedule | null): SlottedSchedule {
  const schedule = tidySchedule(source);
  const inherited = earlier ? inheritedSlotIds(schedule.times, earlier) : new Map<WallTime, number>();
  const taken = new Set(inherited.values());
  const takeFreeId = (): number => {
    let id = 0;
    while (taken.has(id)) id += 1;
    taken.add(id);
    return id;
  };
  return { ...schedule, slotIds: schedule.times.map((time) => inherited.get(time) ?? takeFreeId()) };
}
