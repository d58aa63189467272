import { MAX_NAMED_REVISIONS, type Pacing, type PlanRevision, type RunningState } from '../records';
import type { Clock } from './calendar';
import { type Course, isMedicine } from './course';
import { entryOf, isAnswer } from './entries';
import { lastTakenAt } from './spacing';
import { type Dose, dosesAfter, firstFew, isDueBy, keyOf, unbroken } from './timeline/doses';
import { ANSWERED_AHEAD } from './timeline/handover';
import type { Change } from './timeline/implied';
import { type Clocks, LEEWAY_MS, momentAfter } from './timeline/order';
import { MISSED_AFTER_MS } from './timeline/timing';

export type WriteContext = Clock & Clocks & { readonly newId: () => string };

/** The latest dose that was taken, or the last of a row of answered ones. A skip far ahead doesn't count. */
function lastAnswered(course: Course, atMs: number): Dose | undefined {
  const sinceMs = atMs - MISSED_AFTER_MS;
  let last: Dose | undefined;
  let unanswered = 0;
  for (const dose of firstFew(dosesAfter(unbroken(course.runs, sinceMs), sinceMs), ANSWERED_AHEAD)) {
    const { record } = entryOf(course, dose);
    if (record?.status === 'done' || (isAnswer(record) && unanswered === 0)) last = dose;
    else if (!isDueBy(dose, atMs) && (unanswered += 1) > dose.run.timing.slots.length) break;
  }
  return last;
}

/** What this device knows of a medicine's doses. It goes into the revision, so that every device sees the same. */
export function pacingOf(course: Course, { now }: Clock): Pacing | undefined {
  if (!isMedicine(course) && !course.isPaced) return undefined;
  const answered = lastAnswered(course, now.getTime());
  return { after: answered ? keyOf(answered) : null, lastTakenAt: lastTakenAt(course, { now }) };
}

/** A revision that takes effect after every one that this device has seen. */
export function revise(course: Course, change: Change, context: WriteContext): PlanRevision {
  const { now, newId } = context;
  const effectiveAt = momentAfter(course.revisions, context);
  const overtakes = [
    ...course.unsaved.flatMap((correction) => correction.overtakes ?? []),
    ...course.revisions.filter((seen) => seen.effectiveAt >= effectiveAt).map((seen) => seen.id),
  ].slice(0, MAX_NAMED_REVISIONS);
  return {
    id: newId(),
    updatedAt: now.toISOString(),
    planItemId: course.item.id,
    effectiveAt,
    ...change,
    ...(Date.parse(effectiveAt) > now.getTime() + LEEWAY_MS && { madeAt: now.toISOString() }),
    ...(overtakes.length > 0 && { overtakes }),
  };
}

/** A change that moves no dose, but makes it rest or run. */
export function restRevision(
  course: Course,
  change: Pick<Change, 'state' | 'goalActive'>,
  context: WriteContext,
): PlanRevision {
  return revise(course, { ...change, ...(isMedicine(course) && { pacing: {} }) }, context);
}

/** An item whose goal is gone has no goal left to wait for. */
export function stateRevision(course: Course, state: RunningState, context: WriteContext): PlanRevision {
  return restRevision(
    course,
    { state, ...(!course.goal && !course.goalActive && { goalActive: true }) },
    context,
  );
}
