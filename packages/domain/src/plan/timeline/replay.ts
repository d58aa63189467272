import type { PlanRevision } from '../../records';
import { cached } from '../cached';
import { isSame } from '../schedule';
import { applyRevision, begin, knownOr } from './apply';
import type { Timeline } from './timeline';

type Step = { revision: PlanRevision; setting: string | number; after: Timeline };

/** The plan is built again after every tick and keystroke, and nearly always from the same revisions. */
const stepsAfter = new WeakMap<object, Map<string, Step>>();

function step(
  before: object,
  revision: PlanRevision,
  setting: Step['setting'],
  compute: () => Timeline,
): Timeline {
  const steps = cached(stepsAfter, before, () => new Map<string, Step>());
  const known = steps.get(revision.id);
  if (known?.setting === setting && (known.revision === revision || isSame(known.revision, revision)))
    return known.after;
  const after = compute();
  steps.set(revision.id, { revision, setting, after });
  return after;
}

function changesDoses({ schedule, edit, zone, state, goalActive }: PlanRevision): boolean {
  return (schedule ?? edit ?? zone ?? state ?? goalActive ?? null) !== null;
}

/** A choice made on Today takes the place of the proposal that its journey came with. */
function withAmendments(revisions: readonly PlanRevision[]): PlanRevision[] {
  const choices = new Map(
    revisions.flatMap(({ amends, pacing }) => (amends ? [[amends, pacing?.choice]] : [])),
  );
  return revisions.filter(changesDoses).map((revision) => {
    const choice = choices.get(revision.id);
    return choice ? { ...revision, pacing: { ...revision.pacing, choice } } : revision;
  });
}

/** Adds up revisions that are in order of effect. It reads no decisions, so a late tick can't rewrite it. */
export function replay(
  ordered: readonly PlanRevision[],
  deviceZone: string,
  nowMs: number = Infinity,
): Timeline {
  const revisions = withAmendments(ordered);
  const opening = revisions.find(({ schedule }) => schedule);
  if (!opening?.schedule) throw new Error('An item always has a schedule, stored or implied.');
  const zone = knownOr(revisions.find((revision) => revision.zone)?.zone, deviceZone);
  const { effectiveAt, schedule } = opening;
  const first = step(schedule, opening, zone, () => begin(opening, schedule, zone));
  return revisions
    .filter((revision) => revision !== opening)
    .map((revision) => (revision.effectiveAt < effectiveAt ? { ...revision, effectiveAt } : revision))
    .reduce((timeline, revision) => {
      const restMs = Math.min(Date.parse(revision.effectiveAt), nowMs);
      return step(timeline, revision, restMs, () => applyRevision(timeline, revision, restMs));
    }, first);
}
