import { describe, expect, it } from 'vitest';

import { PlanFixture } from '../../test/planFixture';
import type { ItemDraft } from '../records';
import { wantedAlerts } from '../reminders';
import { actionsBetween, buildPlan, type Decision } from '.';

type Setting = { serverNow?: string; date?: string; fields?: Partial<ItemDraft> };

/** On Monday 7 June at 08:05, a phone whose clock shows `shown` answers that day's dose. */
function doseAfter(decision: Decision, shown: string, now: string, setting: Setting = {}) {
  const { serverNow = now, date = shown.slice(0, 10), fields } = setting;
  const phone = new PlanFixture('2027-06-01 00:00', fields);
  const stampOf = (when: string) => phone.at(when).now.toISOString();
  const { goal, item, revisions, records, zone } = phone.at(shown).decide(date, decision);
  const actions = records.map((record) => ({ ...record, updatedAt: stampOf('2027-06-07 08:05') }));
  const clocks = { serverTime: stampOf(serverNow), ...phone.at(now).context };
  const plan = buildPlan({ goals: [goal], items: [item], revisions, actions }, zone, clocks);
  const { id, status } = actionsBetween(plan, { from: date, to: date }, clocks)[0]!;
  const alerts = wantedAlerts(plan, clocks, { capacity: 20, snoozes: {}, hideNames: false });
  return { status, rings: alerts.some((alert) => alert.actions.some((action) => action.id === id)) };
}

describe.each(['done', 'skipped'] as const)('a dose marked %s', (decision) => {
  it.each([
    ['2027-06-08 08:05', '2027-06-07 09:00', true],
    ['2027-06-08 08:05', '2027-06-08 09:00', false],
    ['2028-06-07 08:05', '2028-06-07 07:00', true],
  ])('on a clock that showed %s is still to take at %s', (shown, now, rings) => {
    expect(doseAfter(decision, shown, now)).toEqual({ status: 'pending', rings });
  });

  it('stays so on its own phone for as long as that clock is fast', () => {
    const setting = { serverNow: '2027-06-07 09:00' };
    expect(doseAfter(decision, '2027-06-08 08:05', '2027-06-08 09:00', setting).status).toBe(decision);
  });
});

describe.each<[string, string, Partial<ItemDraft>]>([
  ['hours', '2027-06-07 14:05', { times: ['14:00'] }],
  ['a day', '2027-06-08 08:05', { scheduleKind: 'weekdays', weekdays: [2] }],
  ['weeks', '2027-07-01 08:05', { startDate: '2027-07-01', endDate: '2027-07-01' }],
])('a dose that a fast clock showed %s early', (_, shown, fields) => {
  it('is not asked for again if it was really taken', () => {
    expect(doseAfter('done', shown, '2027-06-07 09:00', { fields }).status).toBe('done');
  });

  it('rings if it was skipped, once the clock is right', () => {
    const [fast, right] = [shown, '2027-06-07 08:05'].map((now) =>
      doseAfter('skipped', shown, now, { fields, serverNow: '2027-06-07 08:05' }),
    );
    expect([fast?.status, right]).toEqual(['skipped', { status: 'pending', rings: true }]);
  });
});

it.each(['08:05', '09:05'])(
  'a dose that was skipped in advance, at %s by the phone, stays skipped',
  (time) => {
    expect(doseAfter('skipped', `2027-06-07 ${time}`, '2027-06-07 10:00', { date: '2027-06-09' })).toEqual({
      status: 'skipped',
      rings: false,
    });
  },
);
