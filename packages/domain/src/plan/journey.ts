import type { DoseChoice, PlanRevision, Timestamp } from '../records';
import { DAY_MS, HOUR_MS } from '../time';
import type { Clock } from './calendar';
import { type Course, historyOf, type Plan } from './course';
import { entryOf, isAnswer } from './entries';
import { pacingOf, revise, type WriteContext } from './revise';
import { hashOfSchedule } from './schedule';
import { dosesAfter } from './timeline/doses';
import type { Handover, Handovers } from './timeline/handover';
import { lastWith } from './timeline/implied';
import { LEEWAY_MS, presentMs } from './timeline/order';
import { latestRun } from './timeline/runs';
import { lastDayOf } from './timeline/timeline';
import { offsetMs } from './zones';

const NEWS_FOR_MS = 3 * DAY_MS;

/** What a journey did to one medicine, and what else the person may choose. */
export type JourneyMove = Handovers & { course: Course; needsAnswer: boolean };

export type Journey = {
  at: Timestamp;
  zone: string;
  /** Positive after a journey east. */
  shiftHours: number;
  keptOnHomeClock: string[];
  moves: JourneyMove[];
};

type Arrival = { atMs: number; zone: string; shiftMs: number };

function arrivalRevision(
  course: Course,
  zone: string,
  context: WriteContext,
  choice?: DoseChoice,
): PlanRevision {
  const pacing = pacingOf(course, context);
  return revise(
    course,
    { zone, ...(pacing && { pacing: choice ? { ...pacing, choice } : pacing }) },
    context,
  );
}

/**
 * Moves the plan to the zone in which this device arrived at `arrivedAt`. An item that another device moved
 * later stays, so a tablet left at home never pulls a traveller's plan back. It also stores the revisions that
 * were only implied, which fixes their place in the history.
 */
export function zoneRevisions(plan: Plan, context: WriteContext, arrivedAt: Timestamp): PlanRevision[] {
  const isClockBehind = presentMs(context) > context.now.getTime() + LEEWAY_MS;
  return plan.flatMap((course) => {
    const { item, revisions, unsaved } = course;
    const isStillArriving = item.revisionId && !revisions.some((revision) => revision.id === item.revisionId);
    if (isStillArriving) return [];
    const implied = unsaved.filter(({ schedule, overtakes }) => schedule ?? (overtakes && !isClockBehind));
    const placed = lastWith(revisions, 'zone');
    const hasMoved =
      !placed || (placed.zone !== context.zone && (placed.madeAt ?? placed.effectiveAt) <= arrivedAt);
    return hasMoved ? [...implied, arrivalRevision(course, context.zone, context)] : implied;
  });
}

function timedCourses(plan: Plan, { now }: Clock): Course[] {
  return plan.filter(
    (course) =>
      course.running && !course.schedule.asNeeded && (lastDayOf(course) + 2) * DAY_MS > now.getTime(),
  );
}

/** The items that follow another clock than this device's, though no journey of its own brought that about. */
export function coursesElsewhere(plan: Plan, clock: Clock): Course[] {
  const nowMs = clock.now.getTime();
  return timedCourses(plan, clock).filter(
    ({ zone, schedule }) => !schedule.homeZone && offsetMs(nowMs, zone) !== offsetMs(nowMs, clock.zone),
  );
}

/** A journey that the person declares, as on a new phone in another country. */
export function declaredJourney(plan: Plan, context: WriteContext): PlanRevision[] {
  return plan
    .filter(({ zone }) => zone !== context.zone)
    .map((course) => arrivalRevision(course, context.zone, context));
}

/** Answers a journey with one of its `JourneyMove`'s handovers. */
export function journeyAnswer(course: Course, { choice }: Handover, context: WriteContext): PlanRevision {
  const { transition, zone } = course;
  if (!transition || transition.isHeld) return arrivalRevision(course, zone, context, choice);
  return revise(course, { amends: transition.revision.id, pacing: { choice } }, context);
}

/** The old times are still running, so the ways out of them are worked out from now. */
function heldMove(course: Course, clock: Clock): JourneyMove {
  const asked = arrivalRevision(course, course.zone, { ...clock, newId: () => 'asked' });
  const item = { ...course.item, scheduleHash: hashOfSchedule(course.item) };
  const { transition } = historyOf(item, course.goal, [...course.revisions, asked], clock.zone);
  const { taken, others = [] } = transition?.handovers() ?? {};
  return { course, taken: null, others: taken ? [taken, ...others] : others, needsAnswer: true };
}

/** The first moment at which one of two choices has a dose and the other has none. */
function partingMs(a: DoseChoice, b: DoseChoice): number {
  const moments = [a.dueAt, b.dueAt, ...(a.insteadOf === b.insteadOf ? [] : [a.insteadOf, b.insteadOf])];
  return Math.min(...moments.map((at) => (at ? Date.parse(at) : Infinity)));
}

function movesOf(course: Course, clock: Clock): JourneyMove[] {
  const { transition } = course;
  if (!transition?.revision.zone) return [];
  if (transition.isHeld) return [heldMove(course, clock)].filter(({ others }) => others.length > 0);
  const nowMs = clock.now.getTime();
  const { taken, others } = transition.handovers();
  if (!taken || taken.dueMs <= nowMs) return [];
  const open = others.filter((other) => {
    const fromMs = partingMs(taken.choice, other.choice);
    const [dose] = dosesAfter(course.runs, fromMs - 1);
    return fromMs > nowMs && dose && !isAnswer(entryOf(course, dose).record);
  });
  return [{ course, taken, others: open, needsAnswer: transition.needsAnswer && open.length > 0 }];
}

function arrivalsOf({ periods }: Course): Arrival[] {
  return periods.flatMap(({ fromMs, zone }, index) => {
    const zoneBefore = periods[index - 1]?.zone ?? zone;
    if (zoneBefore === zone) return [];
    return [{ atMs: fromMs, zone, shiftMs: offsetMs(fromMs, zone) - offsetMs(fromMs, zoneBefore) }];
  });
}

/** The latest change of zone, while it is news or waits for an answer, and what it did to the plan. */
export function recentJourney(plan: Plan, clock: Clock): Journey | null {
  const sinceMs = clock.now.getTime() - NEWS_FOR_MS;
  const timed = timedCourses(plan, clock).filter(
    ({ periods, transition }) => transition?.isHeld || periods.some(({ fromMs }) => fromMs > sinceMs),
  );
  const [arrival] = timed
    .flatMap((course) => arrivalsOf(course).filter(({ atMs }) => atMs > sinceMs || course.transition?.isHeld))
    .filter(({ shiftMs }) => shiftMs !== 0)
    .sort((a, b) => b.atMs - a.atMs);
  if (!arrival) return null;
  return {
    at: new Date(arrival.atMs).toISOString(),
    zone: arrival.zone,
    shiftHours: arrival.shiftMs / HOUR_MS,
    keptOnHomeClock: timed
      .filter(({ schedule, runs, zone }) => schedule.homeZone && latestRun(runs).timing.zone !== zone)
      .map(({ item }) => item.title),
    moves: timed.flatMap((course) => movesOf(course, clock)),
  };
}
