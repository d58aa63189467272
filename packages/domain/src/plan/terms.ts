import type { CalendarDate, RunningState, SlottedSchedule } from '../records';
import type { Amount } from './amounts';
import { type Clock, dateOfDay, dayNumber } from './calendar';
import type { Course } from './course';
import { isSame } from './schedule';
import { amountOfDose, dayOfDose, type Dose, placeAfter } from './timeline/doses';
import { applyEdit } from './timeline/edits';
import { latestRun, type Run } from './timeline/runs';
import { lastDayOf } from './timeline/timeline';
import { MISSED_AFTER_MS } from './timeline/timing';
import { describeAmounts, describeSchedule } from './wording';
import { dayIn } from './zones';

/** `inactive`: its goal is archived or completed. `finished`: its last day has passed. */
export type Standing = RunningState | 'inactive' | 'finished' | 'upcoming';

export function standingOf(course: Course, { now, zone }: Clock): Standing {
  const today = dayIn(now, zone);
  if (course.state === 'stopped') return 'stopped';
  if (lastDayOf(course) < today) return 'finished';
  if (!course.goalActive) return 'inactive';
  if (course.state === 'paused') return 'paused';
  return course.startDay > today ? 'upcoming' : 'running';
}

/** It runs, or will start by itself. */
export function isInForce(standing: Standing): standing is 'running' | 'upcoming' {
  return standing === 'running' || standing === 'upcoming';
}

/** The day of its last dose, or null where it has no end. */
export function lastDateOf(course: Course): CalendarDate | null {
  const day = lastDayOf(course);
  return day === Infinity ? null : dateOfDay(day);
}

/** The days, times and amounts of one run. */
export function scheduleOfRun({ timing, dosing }: Run): SlottedSchedule {
  return applyEdit(timing.schedule, { dosage: dosing.dosage });
}

function currentPlace({ runs }: Course, { now }: Clock): Dose {
  return placeAfter(runs, now.getTime() - MISSED_AFTER_MS);
}

/** What holds now. `course.schedule` may also hold a change that is waiting for its start date. */
export function currentSchedule(course: Course, clock: Clock): SlottedSchedule {
  const isWaiting = dayNumber(course.schedule.startDate) > dayIn(clock.now, clock.zone);
  const { run } = currentPlace(course, clock);
  const latest = latestRun(course.runs);
  if (!isWaiting || run.dosing === latest.dosing) return course.schedule;
  if (run.prescription !== latest.prescription) return scheduleOfRun(run);
  const wasTakenBack = !course.schedule.taper && isSame(run.dosing.dosage, latest.dosing.dosage);
  return wasTakenBack ? course.schedule : scheduleOfRun({ ...run, timing: latest.timing });
}

/** The next dose's amount. A taper gives today's step, its first before it starts and its last once it is over. */
export function currentAmount(course: Course, clock: Clock): Amount {
  const isLatest = currentSchedule(course, clock) === course.schedule;
  const { prescription } = latestRun(course.runs);
  const runs = isLatest ? course.runs.filter((run) => run.prescription === prescription) : course.runs;
  const { run, number } = currentPlace({ ...course, runs }, clock);
  const isTodayOver =
    run.dosing.steps.length > 0 && dayOfDose({ run, number }) > dayIn(clock.now, clock.zone);
  return amountOfDose({ run, number: isTodayOver ? number - 1 : number });
}

/** The dose in words, with all of its amounts where they differ by time or weekday. */
export function currentDose(course: Course, clock: Clock): string | null {
  const schedule = currentSchedule(course, clock);
  return schedule.amounts ? describeAmounts(schedule) : currentAmount(course, clock).dose;
}

/** With its schedule, since a weekly dose must not pass for a daily one. */
export function medicineLabel(course: Course, clock: Clock): string {
  const medicine = [course.item.title, currentDose(course, clock)].filter(Boolean).join(' ');
  return `${medicine} · ${describeSchedule(currentSchedule(course, clock))}`;
}
