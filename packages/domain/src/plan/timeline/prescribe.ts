import { DAY_MS } from '../../time';
import { instantOfWall } from '../zones';
import {
  awake,
  dayOfDose,
  type Dose,
  dosesAfter,
  dosesUntil,
  dueMsOf,
  firstFew,
  isMissedBy,
  unbroken,
} from './doses';
import type { Dosing } from './dosing';
import type { Handover, Handovers, Moment } from './handover';
import {
  altered,
  changeFrom,
  changeLatest,
  endOf,
  firstDueAfter,
  latestRun,
  openingRun,
  type Run,
  type Runs,
} from './runs';
import { MISSED_AFTER_MS, usualGapMs } from './timing';

export type PrescribeResult = { runs: Runs; keepsOld: boolean; handovers: () => Handovers };

type Terms = {
  /** Steps can be laid out only once their first dose is known. */
  dosingFrom: (first: number) => Dosing;
  /** Unless the person has chosen. */
  keepsOld: boolean;
};

function hasDoses(run: Run): boolean {
  return run.first < endOf(run).number;
}

function isStillToBegin(runs: Runs, { comingAfterMs }: Moment): boolean {
  const opening = openingRun(runs);
  return firstDueAfter(opening, comingAfterMs) === opening.first;
}

/** The runs before the latest prescription, with the coming doses that it replaced put back. */
function beforeLatest(runs: Runs, { comingAfterMs }: Moment): Run[] {
  const { prescription } = openingRun(runs);
  const older = runs.filter((run) => run.prescription !== prescription);
  return changeFrom(older, (run) => firstDueAfter(run, comingAfterMs), { isReplaced: false });
}

/** Half the shorter of the gap after the old dose and the gap before the new one. */
function leastGapMs(old: Dose | undefined, { run, number }: Dose): number {
  return (
    Math.min(old ? usualGapMs(old.run.timing, old.number + 1) : Infinity, usualGapMs(run.timing, number)) / 2
  );
}

/** Old doses that are kept stop with the day before the first new one, and never come too close to it. */
function endBefore(old: Runs, first: Dose, keepsOld: boolean, { comingAfterMs }: Moment): Run[] {
  const dayStartMs = instantOfWall(dayOfDose(first) * DAY_MS, first.run.timing.zone);
  let untilMs = keepsOld ? dayStartMs - 1 : comingAfterMs;
  for (const dose of dosesUntil(awake(old), untilMs)) {
    if (dueMsOf(first) - dueMsOf(dose) >= leastGapMs(dose, first)) break;
    untilMs = dueMsOf(dose) - 1;
  }
  // Nothing is due for a medicine taken as needed, so its day can give way at any hour.
  const earliestMs = (run: Run): number =>
    comingAfterMs - (run.timing.schedule.asNeeded ? MISSED_AFTER_MS : 0);
  const from = (run: Run): number =>
    firstDueAfter(run, Math.max(keepsOld ? untilMs : -Infinity, earliestMs(run)));
  return changeFrom(old, from, { isReplaced: true });
}

function handoverOf(old: Runs, first: Dose, keepsOld: boolean, moment: Moment): Handover {
  const ended = endBefore(old, first, keepsOld, moment);
  const dueMs = dueMsOf(first);
  const [previous] = dosesUntil(ended, dueMs);
  const previousMs = Math.max(previous ? dueMsOf(previous) : -Infinity, moment.lastTakenMs);
  return {
    choice: { dueAt: new Date(dueMs).toISOString(), keepsOld },
    staying: firstFew(dosesAfter(ended, moment.comingAfterMs), 2).length,
    previousMs: Number.isFinite(previousMs) ? previousMs : null,
    dueMs,
    isClose: dueMs - previousMs < leastGapMs(previous, first),
  };
}

/** An open dose gives way where the new prescription has its own at that very moment, and none since. */
function fromOpenDose(runs: Runs, fresh: Run, moment: Moment): Moment {
  const [open] = dosesUntil(runs, moment.comingAfterMs);
  if (!open || dueMsOf(open) <= moment.openAfterMs) return moment;
  const comingAfterMs = dueMsOf(open) - 1;
  const [twin, next] = dosesAfter([fresh], comingAfterMs);
  if (next && dueMsOf(next) <= moment.comingAfterMs) return moment;
  return twin && dueMsOf(twin) === dueMsOf(open) ? { ...moment, comingAfterMs } : moment;
}

/**
 * Ends the old prescription and begins `wanted`, with the dose that the person named or else with the first
 * that is far enough from the last. One that had still to begin is dropped.
 */
export function prescribe(runs: Runs, wanted: Run, given: Moment, terms: Terms): PrescribeResult {
  const fresh = { ...wanted, dosing: { ...wanted.dosing, steps: [] } };
  const begunWith = ({ number }: Dose): Run =>
    altered(wanted, { first: number, dosing: terms.dosingFrom(number) });
  const moment = fromOpenDose(runs, fresh, given);
  const { comingAfterMs, choice } = moment;
  const old = (isStillToBegin(runs, moment) ? beforeLatest(runs, moment) : runs).filter(
    (run) => !run.isReplaced,
  );
  const [nearest] = dosesUntil(awake(old), comingAfterMs);
  const [previous] =
    nearest && !isMissedBy(nearest, moment.atMs) ? [nearest] : dosesUntil(old, comingAfterMs);
  const previousMs = Math.max(previous ? dueMsOf(previous) : -Infinity, moment.lastTakenMs);
  const share = (dose: Dose): number => (dueMsOf(dose) - previousMs) / leastGapMs(previous, dose);
  const firsts = firstFew(dosesAfter(awake([fresh]), comingAfterMs), 5)
    .filter((dose) => share(dose) >= 1 / 2 && hasDoses(begunWith(dose)))
    .slice(0, 3);
  const named = firsts.find((dose) => choice && dueMsOf(dose) === Date.parse(choice.dueAt));
  const planned = named ?? firsts.find((dose) => share(dose) >= 1);
  const openMs = comingAfterMs - (fresh.timing.schedule.asNeeded ? MISSED_AFTER_MS : 0);
  // Where its last doses would all come too soon, it begins after them.
  const farEnough = firstFew(dosesAfter(unbroken([fresh], openMs), openMs), 5).find(
    (dose) => share(dose) >= 1,
  );
  const first = planned ?? farEnough ?? { run: fresh, number: firstDueAfter(fresh, openMs) };
  const keepsOld = choice?.keepsOld ?? terms.keepsOld;

  function handovers(): Handovers {
    const taken = planned ? handoverOf(old, planned, keepsOld, moment) : null;
    const all = firsts.flatMap((dose) => {
      const kept = handoverOf(old, dose, true, moment);
      return [handoverOf(old, dose, false, moment), ...(kept.staying > 0 ? [kept] : [])];
    });
    return {
      taken,
      others: all.filter(({ dueMs, staying }) => dueMs !== taken?.dueMs || staying !== taken.staying),
    };
  }

  return {
    runs: [...endBefore(old, first, keepsOld, moment), begunWith(first)],
    keepsOld: keepsOld && old.length > 0,
    handovers,
  };
}

/** No new dose takes the place of these old ones, so they keep their number and the new runs make way. */
function keepOldDoses(runs: Runs, moved: Runs, coming: Runs): Runs {
  const { prescription } = latestRun(moved);
  const cut = runs.find((run) => run.isReplaced && run.prescription === prescription);
  const old = changeLatest(moved, () => cut?.first ?? -Infinity, { isReplaced: true });
  const kept = latestRun(old.filter((run) => !run.isReplaced));
  const last = { run: kept, number: kept.last };
  const firstFarEnough = (run: Run): number =>
    firstDueAfter(run, dueMsOf(last) + leastGapMs(last, { run, number: run.first }) - 1);
  const later = coming.map((run) => altered(run, { first: firstFarEnough(run) }));
  return [...old, ...later.filter((run) => run.first <= run.last)];
}

/**
 * After a move of a prescription that has still to begin: the old doses that lead up to it go through `move`
 * too, and then end where it now begins.
 */
export function refitOldDoses(runs: Runs, moment: Moment, move: (old: Runs) => Runs): Runs {
  const opening = openingRun(runs);
  const [next] = dosesAfter(unbroken(runs, moment.atMs), moment.comingAfterMs);
  const leadsUp =
    next && next.run.prescription !== opening.prescription && runs.some((run) => run.isReplaced);
  if (!leadsUp) return runs;
  const [moved, coming] = [move(beforeLatest(runs, moment)), runs.slice(runs.indexOf(opening))];
  if (!hasDoses(opening)) return keepOldDoses(runs, moved, coming);
  return [...endBefore(moved, { run: opening, number: opening.first }, true, moment), ...coming];
}
