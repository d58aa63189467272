import type { PlanRevision, ScheduleEdit, SlottedSchedule } from '../../records';
import { dayNumber } from '../calendar';
import { withSlots } from '../schedule';
import { dayIn, isKnownZone } from '../zones';
import { applyEdit, editBetween } from './edits';
import { momentOf } from './handover';
import { pace } from './pace';
import { restart } from './restart';
import { combinable, noteEdit, replacedAmounts, withOwnStart } from './rivals';
import { altered, changeFrom, firstDueAfter, latestRun, type Run, runOf, type Runs } from './runs';
import { editDayOf, type Timeline } from './timeline';
import { dayOf, firstFrom, MISSED_AFTER_MS } from './timing';

export function knownOr(zone: string | null | undefined, fallback: string): string {
  return zone && isKnownZone(zone) ? zone : fallback;
}

function untilEntered(run: Run): Run {
  return altered(run, { last: firstDueAfter(run, run.plannedAtMs - MISSED_AFTER_MS) - 1 });
}

export function begin(revision: PlanRevision, schedule: SlottedSchedule, zone: string): Timeline {
  const fromMs = Date.parse(revision.effectiveAt);
  const run = runOf(schedule, knownOr(schedule.homeZone, zone), fromMs);
  return {
    schedule,
    zone,
    state: 'running',
    goalActive: true,
    running: true,
    runs: restart([], run, false),
    periods: [{ fromMs, zone, clockZone: run.timing.zone }],
    earlier: untilEntered(run),
    startDay: dayNumber(schedule.startDate),
    isPaced: false,
    reachDays: 0,
    prescribedBy: [revision],
    dosages: [{ revisionId: revision.id, setsAmounts: true, schedule, dosing: run.dosing }],
    setAside: [],
    transition: null,
  };
}

function reachOf(runs: Runs): number {
  const { timing, prescription, first } = latestRun(runs);
  const { length } = timing.slots;
  const week = Array.from({ length: 7 * length }, (_, index) => first + index);
  const distances = week.map((number) =>
    Math.abs(dayOf(timing, number) - dayOf(prescription.timing, number)),
  );
  const turns = week.map((number) => dayOf(timing, number + length) - dayOf(timing, number));
  // Another phone may have made the same move to the neighbouring turn, or across the date line.
  return 2 * Math.max(...distances) + Math.min(7, Math.max(...turns)) + 1;
}

function simply(timeline: Timeline, revision: PlanRevision, edit: ScheduleEdit): Timeline {
  const { zone, running } = timeline;
  const atMs = Date.parse(revision.effectiveAt);
  const schedule = revision.schedule ?? applyEdit(timeline.schedule, edit);
  const fresh = runOf(schedule, knownOr(schedule.homeZone, zone), atMs);
  const restingSince = running ? null : (latestRun(timeline.runs).restingSince ?? dayIn(atMs, zone));
  const { redoFrom } = revision;
  const kept = redoFrom
    ? changeFrom(timeline.runs, (run) => firstDueAfter(run, Date.parse(redoFrom) - 1), null)
    : timeline.runs;
  const after = {
    ...timeline,
    schedule,
    runs: restart(kept, { ...fresh, restingSince }, Boolean(revision.edit)),
    earlier: kept.length === 0 ? untilEntered(fresh) : timeline.earlier,
    startDay: dayNumber(schedule.startDate),
  };
  return noteEdit(after, revision, edit);
}

/** A start date that is corrected, and still lies before the item was entered, says since when it was taken. */
function earlierAfter({ earlier }: Timeline, { startDate, rhythm, dosage }: ScheduleEdit): Run {
  if (!startDate || rhythm || dosage) return earlier;
  const first = firstFrom(earlier.timing, dayNumber(startDate));
  return first <= earlier.last + 1 ? altered(earlier, { first }) : earlier;
}

function paced(timeline: Timeline, revision: PlanRevision, edit: ScheduleEdit): Timeline {
  const atMs = Date.parse(revision.effectiveAt);
  const before = timeline.schedule;
  const schedule = Object.keys(edit).length > 0 ? applyEdit(before, edit) : before;
  const zone = knownOr(schedule.homeZone, timeline.zone);
  const isJourney = Boolean(revision.zone) && zone !== latestRun(timeline.runs).timing.zone;
  const moment = momentOf(timeline.runs, atMs, revision.pacing ?? {});
  const change = {
    id: revision.id,
    edit,
    before,
    seen: replacedAmounts(timeline, revision) ?? {
      schedule: before,
      dosing: latestRun(timeline.runs).dosing,
    },
    schedule,
    zone,
    isJourney,
    today: dayIn(atMs, zone),
    moment,
  };
  const { runs, handovers, keepsOld, needsAnswer = false, isHeld = false } = pace(timeline.runs, change);
  // Coming back settles a journey that was still waiting for its answer.
  const standing = revision.zone && timeline.transition?.isHeld ? null : timeline.transition;
  const transition = handovers ? { revision, handovers, needsAnswer, isHeld } : standing;
  if (isHeld && !isJourney) {
    const rest = combinable(timeline, revision, { dosage: edit.dosage, end: edit.end });
    return { ...paced(timeline, revision, rest), setAside: [...timeline.setAside, revision], transition };
  }
  const after = {
    ...timeline,
    schedule,
    runs,
    transition,
    earlier: earlierAfter(timeline, edit),
    startDay: keepsOld === false ? dayNumber(schedule.startDate) : timeline.startDay,
    isPaced: true,
    reachDays: handovers ? Math.max(timeline.reachDays, reachOf(runs)) : timeline.reachDays,
  };
  return noteEdit(after, revision, edit);
}

/** Resting withdraws all that is still open, and running brings it back. */
function withRest(timeline: Timeline, fromMs: number): Timeline {
  const { running, zone } = timeline;
  const restingSince = running ? null : dayIn(fromMs, zone);
  const runs = changeFrom(timeline.runs, (run) => firstDueAfter(run, fromMs - MISSED_AFTER_MS), {
    restingSince,
  });
  return { ...timeline, runs };
}

/** `restMs` is when a pause or stop takes hold, which is at once even where this device's clock is behind. */
export function applyRevision(before: Timeline, revision: PlanRevision, restMs: number): Timeline {
  const atMs = Date.parse(revision.effectiveAt);
  const zone = knownOr(revision.zone, before.zone);
  const state = revision.state ?? before.state;
  const goalActive = revision.goalActive ?? before.goalActive;
  const running = goalActive && state === 'running';
  const whole = revision.schedule && withSlots(revision.schedule, before.schedule);
  const day = editDayOf(before, atMs);
  const wanted = whole ? editBetween(before.schedule, whole, day) : withOwnStart(before, revision, day.today);
  const edit = wanted ? combinable(before, revision, wanted) : {};
  const setAside = wanted && edit !== wanted ? [...before.setAside, revision] : before.setAside;

  let timeline: Timeline = { ...before, zone, state, goalActive, running, setAside };
  const isRedone = Boolean(revision.redoFrom) && before.reachDays === 0;
  if (isRedone || !(revision.pacing || before.isPaced)) {
    timeline = simply(timeline, revision, edit);
  } else {
    timeline = paced(
      running === before.running ? timeline : withRest(timeline, running ? atMs : restMs),
      revision,
      edit,
    );
  }
  const period = { fromMs: atMs, zone, clockZone: latestRun(timeline.runs).timing.zone };
  return { ...timeline, periods: [...timeline.periods, period] };
}
