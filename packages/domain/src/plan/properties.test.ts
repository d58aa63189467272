import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { anySchedule, anyZone } from '../../test/planArbitraries';
import { PlanFixture } from '../../test/planFixture';
import {
  type Action,
  addDays,
  agendaOn,
  asNeededRecord,
  pendingActions,
  refillRevision,
  supplyOf,
  tally,
} from '.';

const START = '2027-03-26 06:00';
const RANGE = { from: '2027-03-23', to: '2027-04-12' };
const RUNS = { numRuns: 100, seed: 2027 };

const minutesLater = fc.oneof(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: 2000 }));
const anyStep = fc.oneof(
  fc.record({ edit: anySchedule }),
  fc.record({ zone: anyZone }),
  fc.record({ state: fc.constantFrom('running', 'running', 'paused', 'stopped') }),
  fc.record({ goalStatus: fc.constantFrom('active', 'active', 'archived') }),
  fc.record({ decision: fc.constantFrom('done', 'skipped') }),
  fc.record({ refill: fc.integer({ min: 1, max: 30 }) }),
);
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;
const anyLife = fc.array(fc.tuple(minutesLater, anyStep), { minLength: 3, maxLength: 10 });

function wait(phone: PlanFixture, minutes: number) {
  phone.now = new Date(phone.now.getTime() + minutes * 60_000);
  return phone;
}

function take(phone: PlanFixture, step: Step) {
  if ('edit' in step) return phone.edit(step.edit);
  if ('zone' in step) return phone.travel(step.zone);
  if ('state' in step) return phone.setState(step.state);
  if ('goalStatus' in step) return phone.setGoalStatus(step.goalStatus);
  if ('refill' in step)
    return phone.save({ revisions: [refillRevision(phone.course, step.refill, phone.context)] });
  if (phone.course.item.asNeeded)
    return phone.save({ records: [asNeededRecord(phone.course, phone.context)] });
  return phone.record(pendingActions(phone.plan, phone.context, { days: 1, limitPerItem: 1 }), step.decision);
}

const all = (phone: PlanFixture) => phone.actions(RANGE.from, RANGE.to);
const idsOf = (actions: Action[]) => actions.map(({ id }) => id).sort();
const factsOf = (actions: Action[]) =>
  actions.map(({ id, dueAt, dose, status, doneAt }) => [id, dueAt, dose, status, doneAt].join(' ')).sort();
const settled = (phone: PlanFixture) => factsOf(all(phone).filter(({ status }) => status !== 'pending'));

describe('across any schedules, edits and zones', () => {
  it('the past never changes and no slot is asked for twice', () => {
    fc.assert(
      fc.property(anySchedule, anyZone, anyLife, (schedule, zone, life) => {
        const phone = new PlanFixture(START, schedule, {}, zone);
        for (const [minutes, step] of life) {
          const before = settled(wait(phone, minutes));
          const after = settled(take(phone, step));
          expect('decision' in step ? after.filter((fact) => before.includes(fact)) : after).toEqual(before);
        }
        const slots = all(phone).map(({ id, slot }) => (slot ? `${slot.date} ${slot.id}` : id));
        expect(new Set(slots).size).toBe(slots.length);
      }),
      RUNS,
    );
  });

  it('journeys and moved times neither lose an action nor add one', () => {
    const anyTimes = fc.subarray(['00:00', '02:30', '09:00', '15:00', '23:59'], {
      minLength: 2,
      maxLength: 2,
    });
    const anyMove = fc.oneof(
      fc.record({ zone: anyZone }),
      fc.record({ edit: fc.record({ times: anyTimes }) }),
    );
    fc.assert(
      fc.property(
        anySchedule,
        anyTimes,
        fc.array(fc.tuple(minutesLater, anyMove)),
        (schedule, times, moves) => {
          const phone = new PlanFixture('2027-03-18 12:00', { ...schedule, asNeeded: false, times }).at(
            START,
          );
          const row = () => phone.actions('2027-03-10', '2027-06-10').map(({ id }) => id);
          const planned = row().slice(0, all(phone).length);
          for (const [minutes, move] of moves) take(wait(phone, minutes), move);
          expect(row().slice(0, planned.length)).toEqual(planned);
        },
      ),
      RUNS,
    );
  });

  it('counts and the list of what is to do agree with the actions themselves', () => {
    fc.assert(
      fc.property(anySchedule, anyZone, anyLife, (schedule, zone, life) => {
        const phone = new PlanFixture(START, schedule, {}, zone);
        for (const [minutes, step] of life) wait(take(phone, step), minutes);
        const counts = { done: 0, skipped: 0, missed: 0, pending: 0, asNeeded: 0 };
        for (const { asNeeded, status } of all(phone)) counts[asNeeded ? 'asNeeded' : status] += 1;
        expect(tally(phone.plan, RANGE, phone.context)).toEqual(counts);

        const open = all(phone).filter(
          ({ status, dueAt, lateness }) =>
            !lateness &&
            !['done', 'skipped'].includes(status) &&
            Date.parse(dueAt) + 6 * 3_600_000 > phone.now.getTime(),
        );
        const pending = pendingActions(phone.plan, phone.context, { days: 20 });
        expect(idsOf(pending.filter(({ date }) => date <= RANGE.to))).toEqual(idsOf(open));
      }),
      RUNS,
    );
  });

  it('every action is on the agenda of exactly one day', () => {
    fc.assert(
      fc.property(anySchedule, anyZone, anyLife, (schedule, zone, life) => {
        const phone = new PlanFixture(START, schedule, {}, zone);
        for (const [minutes, step] of life) take(wait(phone, minutes), step);
        const { plan, context } = phone;
        const listed = Array.from({ length: 25 }, (_, index) =>
          agendaOn(plan, addDays(RANGE.from, index - 2), context),
        )
          .flatMap(({ planned, asNeededDoses }) => [...planned, ...asNeededDoses])
          .filter(({ date }) => date <= RANGE.to);
        expect(idsOf(listed)).toEqual(idsOf(all(phone)));
      }),
      RUNS,
    );
  });

  it('two devices that worked apart agree on actions and supply, and keep every decision', () => {
    fc.assert(
      fc.property(anySchedule, anyLife, anyLife, (schedule, phoneLife, tabletLife) => {
        const phone = new PlanFixture(START, schedule);
        const tablet = wait(phone.secondDevice(), 0.5);
        for (const [minutes, step] of phoneLife) take(wait(phone, minutes), step);
        for (const [minutes, step] of tabletLife) take(wait(tablet, minutes), step);
        Object.assign(tablet.pull(phone.pull(tablet)), { now: phone.now, zone: phone.zone });

        expect(factsOf(all(tablet))).toEqual(factsOf(all(phone)));
        expect(supplyOf(tablet.course, tablet.context)).toEqual(supplyOf(phone.course, phone.context));
        expect(idsOf(all(phone))).toEqual(expect.arrayContaining(phone.records.map(({ id }) => id)));
        expect(phone.course.goalActive).toBe(phone.goal.status === 'active');
      }),
      RUNS,
    );
  });
});
