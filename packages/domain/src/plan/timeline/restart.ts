import { DAY_MS } from '../../time';
import { amountOfDose, type Dose, dosesOn, hasKey, isDueBy, isMissedBy, keyOf } from './doses';
import { altered, changeFrom, firstDueAfter, type Run, type Runs } from './runs';
import { MISSED_AFTER_MS, wallMsOf } from './timing';

/** The days, around that of a change in UTC, on which an action can be open or just missed somewhere. */
const DAYS_IN_REACH = [-1, 0, 1];

function alone({ run, number }: Dose, termsOf?: Dose): Run {
  const single = altered(run, { first: number, last: number });
  if (!termsOf) return single;
  const usual = amountOfDose(termsOf);
  const dosing = { ...run.dosing, dosage: { details: usual.dose }, usual, steps: [] };
  return { ...single, dosing, end: { number: number + 1, day: single.lastDay } };
}

function without(runs: Runs, { number }: Dose): Run[] {
  return runs
    .flatMap((run) => [
      altered(run, { last: Math.min(run.last, number - 1) }),
      altered(run, { first: Math.max(run.first, number + 1) }),
    ])
    .filter(({ first, last }) => first <= last);
}

/**
 * The simple way to change a schedule, for whatever needs no spacing: the new one takes over with the actions
 * that are still inside their six hours, and each slot comes up once a day. An action that has fallen due keeps
 * its time, and its details too unless `rewordsDue`.
 */
export function restart(runs: Runs, fresh: Run, rewordsDue: boolean): Run[] {
  const atMs = fresh.plannedAtMs;
  const firstOpen = (run: Run): number => firstDueAfter(run, atMs - MISSED_AFTER_MS);
  let coming = [altered(fresh, { first: firstOpen(fresh) })];
  const staying: Run[] = [];
  for (const day of DAYS_IN_REACH.map((offset) => Math.floor(atMs / DAY_MS) + offset)) {
    const wanted = dosesOn([fresh], day);
    for (const old of dosesOn(runs, day)) {
      const twin = wanted.find((dose) => hasKey(dose, keyOf(old)));
      const isOpen = !isMissedBy(old, atMs);
      // One that was overdue from the start stays open to edits, so that a slip can be put right.
      const hasFallenDue =
        fresh.restingSince === null && isDueBy(old, atMs) && !isDueBy(old, old.run.plannedAtMs);
      if (isOpen && hasFallenDue) staying.push(alone(old, rewordsDue ? twin : undefined));
      // Its new time is long gone. It keeps the old one, or it would be lost.
      else if (isOpen && twin && isMissedBy(twin, atMs)) staying.push(alone(old, twin));
      if (twin && (!isOpen || hasFallenDue)) coming = without(coming, twin);
    }
  }
  const startMs = ({ timing, first }: Run): number => wallMsOf(timing, first);
  const nearby = [...staying, ...coming.slice(0, -1)].sort((a, b) => startMs(a) - startMs(b));
  return [...changeFrom(runs, firstOpen, null), ...nearby, ...coming.slice(-1)];
}
