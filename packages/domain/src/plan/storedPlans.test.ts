import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { goalSchema, planActionSchema, planItemSchema, planRevisionSchema } from '../records';
import { actionsBetween, buildPlan, tally } from '.';

const RANGE = { from: '2027-03-20', to: '2027-04-12' };

/** Random edits, journeys, pauses and ticks, stored and read out by the first release. Never regenerate it. */
const stored = readFileSync(new URL('../../test/plansOfFirstRelease.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test.each(stored)('a plan stored by the first release shows the same past and adherence (%#)', (expected) => {
  const { goals, items, revisions, actions } = expected.records;
  const clock = { now: new Date(expected.now), zone: expected.zone };
  const records = {
    goals: goalSchema.array().parse(goals),
    items: planItemSchema.array().parse(items),
    revisions: planRevisionSchema.array().parse(revisions),
    actions: planActionSchema.array().parse(actions),
  };
  const plan = buildPlan(records, clock.zone);
  const past = actionsBetween(plan, RANGE, clock)
    .filter(({ status }) => status !== 'pending')
    .map(({ id, day, time, dueAt, dose, status }) =>
      [id.slice(0, 8), day, time, dueAt.slice(11, 16), dose, status].join(' '),
    );
  expect(past.sort()).toEqual(expected.past);
  expect(tally(plan, RANGE, clock)).toEqual(expected.tally);
  expect(plan[0]?.setAside).toEqual([]);
});
