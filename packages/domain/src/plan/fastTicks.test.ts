import { expect, it } from 'vitest';

import { PlanFixture } from '../../test/planFixture';
import type { ItemDraft } from '../records';
import { actionsBetween, buildPlan } from '.';

/** On Monday 7 June at 08:05, a phone whose clock shows `shown` ticks that day's dose. */
function statusAfterTick(shown: string, now: string, serverNow = now, fields: Partial<ItemDraft> = {}) {
  const phone = new PlanFixture('2027-06-01 00:00', fields);
  const stampOf = (when: string) => phone.at(when).now.toISOString();
  const date = shown.slice(0, 10);
  const { goal, item, revisions, records, zone } = phone.at(shown).decide(date);
  const actions = records.map((record) => ({ ...record, updatedAt: stampOf('2027-06-07 08:05') }));
  const clocks = { serverTime: stampOf(serverNow), ...phone.at(now).context };
  const plan = buildPlan({ goals: [goal], items: [item], revisions, actions }, zone, clocks);
  return actionsBetween(plan, { from: date, to: date }, clocks)[0]?.status;
}

it.each([
  ['2027-06-08 08:05', '2027-06-07 09:00'],
  ['2027-06-08 08:05', '2027-06-08 09:00'],
  ['2028-06-07 08:05', '2028-06-07 07:00'],
])('a dose ticked on a clock that showed %s is still to take at %s', (shown, now) => {
  expect(statusAfterTick(shown, now)).toBe('pending');
});

it('a phone keeps its own tick for as long as its clock is fast', () => {
  expect(statusAfterTick('2027-06-08 08:05', '2027-06-08 09:00', '2027-06-07 09:00')).toBe('done');
});

it.each<[string, string, Partial<ItemDraft>]>([
  ['hours', '2027-06-07 14:05', { times: ['14:00'] }],
  ['a day', '2027-06-08 08:05', { scheduleKind: 'weekdays', weekdays: [2] }],
])('a dose that was really taken, %s early, is not asked for again', (_, shown, fields) => {
  expect(statusAfterTick(shown, '2027-06-07 09:00', undefined, fields)).toBe('done');
});
