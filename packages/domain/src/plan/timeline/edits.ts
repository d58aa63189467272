import type { CalendarDate, Dosage, ScheduleEdit, SlottedSchedule } from '../../records';
import { isOneOff, isSame, tidySchedule } from '../schedule';

export type EditDay = {
  today: CalendarDate;
  /** The start date that the prescription began with. */
  prescribedFrom: CalendarDate;
  /** The last day on of the cycle under way. An amount dated before its break leaves the cycle as it is. */
  onUntil?: CalendarDate;
};

type Parts = { [Part in Exclude<keyof ScheduleEdit, 'onlyUnits'>]: NonNullable<ScheduleEdit[Part]> };

function slotsOf({ times, slotIds }: SlottedSchedule): Parts['times'] {
  return times.map((time, index) => ({ slotId: slotIds[index] ?? index, time }));
}

export function dosageOf(schedule: SlottedSchedule): Dosage {
  const { details, unitsPerDose, taper, asksAmount, amounts } = tidySchedule(schedule);
  const bySlot = amounts?.map(({ time, ...amount }) => ({
    ...amount,
    slotId: time ? schedule.slotIds[schedule.times.indexOf(time)] : null,
  }));
  return { details, unitsPerDose, taper, asksAmount, amounts: bySlot ?? null };
}

function partsOf(schedule: SlottedSchedule): Parts {
  const tidy = tidySchedule(schedule);
  const { scheduleKind, intervalDays, intervalMonths, cycle, asNeeded } = tidy;
  return {
    rhythm: { scheduleKind, intervalDays, intervalMonths, cycle, asNeeded },
    times: slotsOf(schedule),
    weekdays: tidy.weekdays ?? [],
    dosage: dosageOf(schedule),
    startDate: tidy.startDate,
    end: { endDate: tidy.endDate },
    clock: { homeZone: tidy.homeZone },
  };
}

/** A start date may also just date a new amount, say since when it is taken, or shift an interval. */
function startsAfresh(
  before: SlottedSchedule,
  edit: ScheduleEdit,
  { today, prescribedFrom, onUntil = '' }: EditDay,
): boolean {
  if (!edit.startDate) return false;
  if (prescribedFrom > today || isOneOff(before)) return true;
  const datesAnAmount = Boolean(edit.dosage) || before.startDate > today;
  const isInCycle = datesAnAmount && edit.startDate >= today && edit.startDate <= onUntil;
  if (before.cycle && !isInCycle) return true;
  return edit.startDate > today && (before.scheduleKind === 'interval' || !datesAnAmount || movesTimes(edit));
}

export function movesTimes({ times, weekdays, clock }: ScheduleEdit): boolean {
  return Boolean(times ?? weekdays ?? clock);
}

/** Whether it touches the days, times or amounts, which a new prescription sets together. */
export function touchesPrescription({ rhythm, times, weekdays, dosage, startDate }: ScheduleEdit): boolean {
  return Boolean(rhythm ?? times ?? weekdays ?? dosage ?? startDate);
}

function variesByWeekday({ amounts }: SlottedSchedule): boolean {
  return (amounts ?? []).some(({ weekday }) => weekday);
}

export function hasSameDoses(a: Dosage, b: Dosage): boolean {
  const wordsOf = ({ details, taper, amounts, asksAmount }: Dosage): unknown => [
    details ?? null,
    asksAmount ?? false,
    taper?.map(({ dose, days }) => [dose, days]),
    amounts?.map(({ dose, slotId, weekday }) => [dose, slotId, weekday].join()).sort(),
  ];
  return isSame(wordsOf(a), wordsOf(b));
}

/** The parts that differ, or null if none does. */
export function editBetween(
  before: SlottedSchedule,
  after: SlottedSchedule,
  day: EditDay,
): ScheduleEdit | null {
  const [old, parts] = [partsOf(before), partsOf(after)];
  const changed = (Object.keys(parts) as (keyof Parts)[]).filter((part) => !isSame(old[part], parts[part]));
  if (changed.length === 0) return null;
  const edit: ScheduleEdit = Object.fromEntries(changed.map((part) => [part, parts[part]]));
  const isNewRhythm =
    Boolean(edit.rhythm) ||
    old.times.length !== parts.times.length ||
    old.weekdays.length !== parts.weekdays.length ||
    Boolean(edit.weekdays && [before, after].some(variesByWeekday));
  const { end, clock, ...prescription } = parts;
  if (isNewRhythm || startsAfresh(before, edit, day)) return { ...edit, ...prescription };
  return edit.dosage && hasSameDoses(old.dosage, edit.dosage) ? { ...edit, onlyUnits: true } : edit;
}

export function applyEdit(schedule: SlottedSchedule, edit: ScheduleEdit): SlottedSchedule {
  const slots = [...(edit.times ?? slotsOf(schedule))].sort((a, b) => (a.time < b.time ? -1 : 1));
  const { scheduleKind, intervalDays, intervalMonths, cycle, asNeeded } = edit.rhythm ?? schedule;
  const { details, unitsPerDose, taper, asksAmount, amounts } = edit.dosage ?? dosageOf(schedule);
  const edited = tidySchedule({
    scheduleKind,
    intervalDays,
    intervalMonths,
    cycle,
    asNeeded,
    details,
    unitsPerDose,
    taper,
    asksAmount,
    amounts: amounts?.map((amount) => ({
      ...amount,
      time: slots.find(({ slotId }) => slotId === amount.slotId)?.time,
    })),
    times: slots.map(({ time }) => time),
    weekdays: edit.weekdays ?? schedule.weekdays,
    startDate: edit.startDate ?? schedule.startDate,
    endDate: (edit.end ?? schedule).endDate,
    homeZone: (edit.clock ?? schedule).homeZone,
  });
  return { ...edited, slotIds: slots.map(({ slotId }) => slotId) };
}
