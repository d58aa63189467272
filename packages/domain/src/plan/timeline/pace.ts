import type { ScheduleEdit, SlottedSchedule } from '../../records';
import { dayNumber } from '../calendar';
import { sharedNumber } from '../ids';
import { isSame, tidySchedule } from '../schedule';
import { placeAfter } from './doses';
import { movesTimes } from './edits';
import type { Handovers, Moment } from './handover';
import { moveDoses } from './move';
import { prescribe, refitOldDoses } from './prescribe';
import {
  altered,
  changeLatest,
  endByDate,
  firstDueAfter,
  latestRun,
  type Run,
  runOf,
  type Runs,
  SLOTS_PER_PRESCRIPTION,
} from './runs';
import { type Dosed, dosingAfter, keepsSteps } from './steps';
import { firstFrom, MISSED_AFTER_MS, timingOf } from './timing';

/** One change to a medicine, with the schedule on either side of it. */
export type PacedChange = {
  id: string;
  edit: ScheduleEdit;
  before: SlottedSchedule;
  /** The amounts that its author changed. They are those of `before`, unless others came between unseen. */
  seen: Dosed;
  schedule: SlottedSchedule;
  /** Whose clock the times are to be read on. */
  zone: string;
  isJourney: boolean;
  today: number;
  moment: Moment;
};

export type PacedResult = {
  runs: Runs;
  handovers?: () => Handovers;
  needsAnswer?: boolean;
  /** The rule found no way to the new times, so the old ones still hold. */
  isHeld?: boolean;
  /** With a new prescription: whether the old one goes on until it begins. */
  keepsOld?: boolean;
};

/** A cycle goes on counting from its own first day, though the start date may have dated an amount since. */
function freshRun(runs: Runs, { id, before, seen, schedule, zone, moment }: PacedChange): Run {
  const keepsCycle =
    before.cycle && isSame(before.cycle, schedule.cycle) && schedule.startDate === seen.schedule.startDate;
  const { startDate } = keepsCycle ? latestRun(runs).prescription.timing.schedule : schedule;
  const run = runOf(
    { ...schedule, startDate },
    zone,
    moment.atMs,
    (sharedNumber(id) + 1) * SLOTS_PER_PRESCRIPTION,
  );
  return altered(run, { first: firstFrom(run.timing, dayNumber(schedule.startDate)) });
}

/** Old doses lead up to a later start, unless that is all that changed: with them it would mean nothing. */
function keepsOldByDefault(change: PacedChange): boolean {
  const { before, schedule, today } = change;
  const { startDate, endDate, cycle, scheduleKind } = schedule;
  const setsRhythm = Boolean(cycle) || scheduleKind === 'interval';
  const isOnlyPutOff =
    !setsRhythm &&
    !wasWaiting(change) &&
    isSame(tidySchedule({ ...before, startDate, endDate }), tidySchedule(schedule));
  return dayNumber(startDate) > today && !isOnlyPutOff;
}

function withPrescription(runs: Runs, change: PacedChange): PacedResult {
  const { moment } = change;
  const { restingSince } = latestRun(runs);
  const fresh = { ...freshRun(runs, change), restingSince };
  // No dose is due while it rests, so resuming must bring back none of the old ones.
  const from = restingSince === null ? moment : { ...moment, comingAfterMs: moment.openAfterMs };
  const result = prescribe(runs, fresh, from, {
    dosingFrom: (first) => dosingAfter(change, fresh.timing, first),
    keepsOld: keepsOldByDefault(change),
  });
  return { ...result, needsAnswer: !moment.choice };
}

function wasWaiting({ before, today }: PacedChange): boolean {
  return dayNumber(before.startDate) > today;
}

/** From its start date, for every dose that is not yet missed. An answered dose keeps what was recorded. */
function withDosage(runs: Runs, change: PacedChange): Runs {
  const { schedule, moment, today } = change;
  const latest = latestRun(runs);
  const own = runs.filter(({ prescription }) => prescription === latest.prescription);
  const next = placeAfter(own, moment.openAfterMs);
  const startDay = dayNumber(schedule.startDate);
  const dosing = {
    ...dosingAfter(change, keepsSteps(change) ? change.seen.dosing.timing : latest.timing, next.number),
    ...(schedule.amounts?.some(({ time }) => time) && { stayedOn: own.map(({ timing }) => timing) }),
  };
  const sinceMs = schedule.taper ? moment.openAfterMs : moment.atMs - MISSED_AFTER_MS;
  const firstUnmissed = (run: Run): number => firstDueAfter(run, sinceMs);
  if (startDay <= today) return changeLatest(runs, firstUnmissed, { dosing });
  // An earlier change that was waiting for its own start date gives way to this one.
  const inForce = own.filter((run) => run.firstDay <= today).at(-1) ?? next.run;
  const meanwhile = wasWaiting(change) ? changeLatest(runs, firstUnmissed, { dosing: inForce.dosing }) : runs;
  return changeLatest(meanwhile, (run) => Math.max(firstUnmissed(run), firstFrom(run.timing, startDay)), {
    dosing,
  });
}

/** A course that is to be taken up again on a later start date keeps its old end until then. */
function withEnd(runs: Runs, { schedule, moment, today }: PacedChange): Runs {
  const end = endByDate(latestRun(runs).timing, schedule);
  const startDay = dayNumber(schedule.startDate);
  const from = (run: Run): number =>
    startDay > today ? firstFrom(run.timing, startDay) : firstDueAfter(run, moment.atMs - MISSED_AFTER_MS);
  return changeLatest(runs, from, { end });
}

function withTimes(runs: Runs, { schedule, zone, moment }: PacedChange): PacedResult {
  const timing = timingOf(schedule, zone);
  if (schedule.asNeeded)
    return { runs: changeLatest(runs, (run) => firstDueAfter(run, moment.atMs), { timing }) };
  const { runs: moved, ...rest } = moveDoses(runs, timing, moment);
  if (!moved) return { ...rest, runs, isHeld: true };
  const followZone = (old: Runs): Runs =>
    moveDoses(old, timingOf(latestRun(old).timing.schedule, zone), { ...moment, choice: null }).runs ?? old;
  return { ...rest, runs: refitOldDoses(moved, moment, followZone) };
}

/** Applies a change so that no dose is doubled or dropped. */
export function pace(runs: Runs, given: PacedChange): PacedResult {
  const { edit, schedule, isJourney } = given;
  if (edit.rhythm) return withPrescription(runs, given);
  // Nothing waits for the prescription's own start date, which a journey west can put ahead again.
  const { startDate } = latestRun(runs).prescription.timing.schedule;
  const change = { ...given, today: Math.max(given.today, dayNumber(startDate)) };
  const shiftsInterval = Boolean(edit.startDate) && schedule.scheduleKind === 'interval';
  const result = isJourney || movesTimes(edit) || shiftsInterval ? withTimes(runs, change) : { runs };
  const redatesDosage = Boolean(edit.startDate) && (wasWaiting(change) || Boolean(schedule.taper));
  const dosed = edit.dosage || redatesDosage ? withDosage(result.runs, change) : result.runs;
  return { ...result, runs: edit.end ? withEnd(dosed, change) : dosed };
}
