import {
  type Clock,
  type Course,
  dateIn,
  type DateRange,
  type DosePeriod,
  dosePeriods,
  type Plan,
  plannedDays,
  standingOf,
  tallyByDay,
} from '../plan';
import type { CalendarDate, PlanItemType, Schedule } from '../records';
import { formatDate } from '../text';

const LANE_TYPES: readonly PlanItemType[] = ['medication', 'habit', 'exercise', 'nutrition'];
const MEDICINE_LANES = 4;
const OTHER_LANES = 2;
/** Doses this far apart are drawn one by one. */
const SPARSE_DAYS = 14;

/** A time at one dose and schedule. A pause is the gap between two stretches. */
export interface LaneStretch extends DateRange {
  readonly dose: string | null;
  /** False where it began before the dates that were asked for. */
  readonly startsHere: boolean;
  /** "as needed", "21 on, 7 off", or null for a plain routine. */
  readonly rhythm: string | null;
  /** The days on: all of a plain routine, parts of a cycle, and none where doses stand alone. */
  readonly runs: readonly DateRange[];
  readonly singleDoses: readonly CalendarDate[];
}

export type CutPeriod = DosePeriod & Pick<LaneStretch, 'from' | 'to' | 'startsHere'>;

/** The medicines and habits that have started, medicines first. */
export function laneCourses(plan: Plan, clock: Clock): Course[] {
  return LANE_TYPES.flatMap((type) => plan.filter(({ item }) => item.type === type)).filter(
    (course) => dosePeriods(course, clock).length > 0,
  );
}

/** Whether a medicine of this name commonly moves a test. The catalogue knows. */
export type MovesTrend = (medicineName: string, trendKey: string) => boolean;

export function medicinesMoving(courses: Plan, trendKey: string, moves: MovesTrend): Course[] {
  return courses.filter(({ item }) => item.type === 'medication' && moves(item.title, trendKey));
}

/**
 * The lanes until the person chooses: the medicines that move this test, or else current routines. A goal that
 * follows the test adds its items, and never takes one away.
 */
export function suggestedLanes(courses: Plan, trendKey: string, clock: Clock, moves: MovesTrend): Course[] {
  const isRoutine = (course: Course): boolean =>
    standingOf(course, clock) === 'running' && !course.schedule.asNeeded;
  const linked = courses.filter(({ goal }) => goal?.trendKey === trendKey);
  const others = courses.filter((course) => !linked.includes(course));
  const moving = medicinesMoving(others, trendKey, moves).sort(
    (a, b) => Number(isRoutine(b)) - Number(isRoutine(a)),
  );
  const isMoved = medicinesMoving(courses, trendKey, moves).length > 0;
  const own = isMoved ? moving.slice(0, MEDICINE_LANES) : others.filter(isRoutine).slice(0, OTHER_LANES);
  return courses.filter((course) => own.includes(course) || linked.slice(0, MEDICINE_LANES).includes(course));
}

/** The course's dose periods, cut to a range of dates. */
export function periodsWithin(course: Course, range: DateRange, clock: Clock): CutPeriod[] {
  const today = dateIn(clock.now, clock.zone);
  return dosePeriods(course, clock)
    .map((period) => ({
      ...period,
      startsHere: period.from >= range.from,
      from: period.from > range.from ? period.from : range.from,
      to: (period.to ?? today) < range.to ? (period.to ?? today) : range.to,
    }))
    .filter(({ from, to }) => from <= to);
}

/** Each dose in turn. One that goes on after a pause or on another schedule is named once. */
export function dosesOf(periods: readonly Pick<DosePeriod, 'dose'>[]): string[] {
  return periods.flatMap(({ dose }, index) => (dose && dose !== periods[index - 1]?.dose ? [dose] : []));
}

function rhythmOf({ asNeeded, cycle, intervalDays, intervalMonths }: Schedule): string | null {
  if (asNeeded) return 'as needed';
  if (cycle) return `${cycle.daysOn} on, ${cycle.daysOff} off`;
  if (intervalMonths) return intervalMonths === 1 ? 'monthly' : `every ${intervalMonths} months`;
  return intervalDays && intervalDays >= SPARSE_DAYS ? `every ${intervalDays} days` : null;
}

export function laneStretches(course: Course, range: DateRange, clock: Clock): LaneStretch[] {
  return periodsWithin(course, range, clock).map(({ from, to, dose, startsHere, regimen }) => {
    const stretch = {
      from,
      to,
      dose,
      startsHere,
      rhythm: rhythmOf(regimen),
      runs: [],
      singleDoses: [],
    };
    if (!stretch.rhythm) return { ...stretch, runs: [{ from, to }] };
    if (regimen.cycle) return { ...stretch, runs: plannedDays(course, stretch) };
    const days = tallyByDay([course], stretch, clock).filter(({ done, asNeeded }) => done + asNeeded > 0);
    return { ...stretch, singleDoses: days.map(({ date }) => date) };
  });
}

function datesOf({ from, to }: DosePeriod): string {
  if (to === null) return `Since ${formatDate(from)}`;
  return from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`;
}

/** A lane in words, oldest first: "Since 4 May 2027: 20 mg, every day at 21:00". */
export function courseHistory(course: Course, clock: Clock): string[] {
  return dosePeriods(course, clock).map((period) => {
    const schedule = period.schedule.replace(/^(Every|Once|As)/, (word) => word.toLowerCase());
    return `${datesOf(period)}: ${[period.dose, schedule].filter(Boolean).join(', ')}`;
  });
}
