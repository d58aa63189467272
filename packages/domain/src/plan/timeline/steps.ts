import type { Dosage, SlottedSchedule } from '../../records';
import { dayNumber } from '../calendar';
import { type Dosing, dosingOf, stepsStartAt } from './dosing';
import { dosageOf } from './edits';
import type { Timing } from './timing';

/** A schedule, and how its amounts lay on the doses. */
export type Dosed = { schedule: SlottedSchedule; dosing: Dosing };

type DosageChange = { seen: Dosed; schedule: SlottedSchedule; today: number };

/** Whether the author changed steps that they saw, and entered no new ones. */
export function keepsSteps({ seen, schedule }: DosageChange): boolean {
  return Boolean(seen.schedule.taper && schedule.taper) && schedule.startDate === seen.schedule.startDate;
}

/** Days that are added to steps which have run out begin with the next dose, so that none is lost. */
function continuedSteps(dosage: Dosage, old: Dosing, timing: Timing, firstOpen: number): Dosing {
  const daysOf = ({ taper }: Dosage): number => (taper ?? []).reduce((sum, { days }) => sum + days, 0);
  const end = dosingOf(old.dosage, timing, old.stepsStart).steps.at(-1)?.end.number ?? Infinity;
  if (end >= firstOpen || daysOf(dosage) <= daysOf(old.dosage))
    return dosingOf(dosage, timing, old.stepsStart);
  const { day, dosesOver } = stepsStartAt(timing, -Infinity, firstOpen);
  return dosingOf(dosage, timing, { day: day - daysOf(old.dosage), dosesOver });
}

/** Steps that are under way keep their place, and a start date put in the past is taken as it is. */
export function dosingAfter(change: DosageChange, timing: Timing, firstOpen: number): Dosing {
  const { seen, schedule, today } = change;
  if (keepsSteps(change)) return continuedSteps(dosageOf(schedule), seen.dosing, timing, firstOpen);
  const startDay = dayNumber(schedule.startDate);
  const isRedated = schedule.startDate !== seen.schedule.startDate;
  const earliest = isRedated && startDay < today ? -Infinity : firstOpen;
  const fromDay = startDay === today || (startDay < today && !isRedated) ? -Infinity : startDay;
  return dosingOf(dosageOf(schedule), timing, stepsStartAt(timing, fromDay, earliest));
}
