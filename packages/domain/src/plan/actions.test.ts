import { describe, expect, it } from 'vitest';

import { BERLIN, PlanFixture } from '../../test/planFixture';
import {
  adherence,
  agendaOn,
  comingVisits,
  findAction,
  instantAt,
  lastDays,
  likelyDoneAt,
  missedMedication,
  pastActions,
  pendingActions,
  streakOf,
  tally,
  tallyByDay,
  timesEvery,
  undoRecord,
} from '.';

const dueTimes = (phone: PlanFixture, from: string, to?: string) =>
  phone.actions(from, to).map(({ dueAt }) => dueAt);
const weekOf = (phone: PlanFixture) => tally(phone.plan, lastDays(7, phone.context), phone.context);

describe('clock changes', () => {
  it('keeps a dose at its wall-clock time when summer time starts', () => {
    expect(dueTimes(new PlanFixture('2027-03-27 07:00'), '2027-03-27', '2027-03-28')).toEqual([
      '2027-03-27T07:00:00.000Z',
      '2027-03-28T06:00:00.000Z',
    ]);
  });

  it('gives one action for a time that the clocks skip or repeat', () => {
    const phone = new PlanFixture('2027-03-27 12:00', { times: ['02:30'] });
    expect(phone.lines('2027-03-28')).toEqual(['03-28 03:30 pending']);
    expect(dueTimes(phone, '2027-10-31')).toEqual(['2027-10-31T00:30:00.000Z']);
  });

  it('counts an interval in calendar days', () => {
    const phone = new PlanFixture('2027-03-27 07:00', { scheduleKind: 'interval', intervalDays: 2 });
    expect(phone.lines('2027-03-28', '2027-03-30')).toEqual(['03-29 08:00 pending']);
  });

  it('keeps every 12 hours at the same two times across the change', () => {
    const phone = new PlanFixture('2027-03-27 07:00', { times: timesEvery(12, '08:00') });
    const times = phone.actions('2027-03-27', '2027-03-29').map(({ time }) => time);
    expect(times).toEqual(['08:00', '20:00', '08:00', '20:00', '08:00', '20:00']);
  });

  it('keeps a date chosen after midnight in Auckland when the person is in Los Angeles', () => {
    const visit = { startDate: '2027-05-04', endDate: '2027-05-04', times: ['10:00'] };
    const phone = new PlanFixture('2027-05-04 00:20', visit, {}, 'Pacific/Auckland');
    phone.at('2027-05-04 01:00').travel('America/Los_Angeles');
    expect(phone.lines('2027-05-01', '2027-05-08')).toEqual(['05-04 10:00 pending']);
  });
});

describe('an action', () => {
  it('is missed six hours after it is due', () => {
    const phone = new PlanFixture('2027-06-07 07:00');
    expect(phone.at('2027-06-07 13:59').lines('2027-06-07')).toEqual(['06-07 08:00 pending']);
    expect(phone.at('2027-06-07 14:00').lines('2027-06-07')).toEqual(['06-07 08:00 missed']);
  });

  it('is never missed from before its item existed', () => {
    const phone = new PlanFixture('2027-06-07 15:00', { startDate: '2027-05-01', times: ['08:00', '12:00'] });
    expect(phone.lines('2027-05-01', '2027-06-07')).toEqual(['06-07 12:00 pending']);
  });

  it('has the same id on a device in another zone, and can be found by it', () => {
    const phone = new PlanFixture('2027-06-07 07:00');
    const tablet = Object.assign(phone.secondDevice(), { zone: 'Asia/Tokyo' });
    const { id, date, dueAt } = phone.actions('2027-06-08')[0]!;
    expect(findAction(tablet.plan, { id, date, planItemId: phone.item.id }, tablet.context)?.dueAt).toBe(
      dueAt,
    );
  });

  it('keeps its due time when a skip is corrected to taken', () => {
    const phone = new PlanFixture('2027-06-07 07:00').at('2027-06-07 08:05').decide('2027-06-07', 'skipped');
    expect(adherence(weekOf(phone))).toBe(0);
    phone.at('2027-06-07 17:00').decide('2027-06-07', 'done', instantAt('2027-06-07', '09:10', BERLIN));
    expect(phone.actions('2027-06-07')).toMatchObject([
      { status: 'done', doneAt: '2027-06-07T07:10:00.000Z', dueAt: '2027-06-07T06:00:00.000Z' },
    ]);
    expect(adherence(weekOf(phone))).toBe(100);
  });

  it('returns to how it stood when a decision is undone', () => {
    const phone = new PlanFixture('2027-06-07 07:00').decide('2027-06-07').at('2027-06-08 15:00');
    const before = phone.actions('2027-06-07', '2027-06-08');
    phone.record(before, 'skipped').save({ records: before.map((action) => undoRecord(action, phone.now)) });
    expect(phone.actions('2027-06-07', '2027-06-08')).toEqual(before);
  });

  it('is found when its local date and its due time lie in different months', () => {
    const phone = new PlanFixture('2027-06-30 12:00', { times: ['00:30'] }).decide('2027-07-01');
    expect(phone.lines('2027-06-30', '2027-07-01')).toEqual(['07-01 00:30 done']);
  });
});

describe('the agenda', () => {
  it('offers last night’s dose after midnight, and a tick there leaves today’s alone', () => {
    const phone = new PlanFixture('2027-06-07 12:00', { times: ['23:30'] }).at('2027-06-08 00:20');
    const { groups, planned } = agendaOn(phone.plan, '2027-06-08', phone.context);
    expect(groups.map(({ day }) => day)).toEqual(['2027-06-07', '2027-06-08']);
    expect(planned).toHaveLength(1);

    phone.record(groups[0]!.actions, 'done');
    expect(phone.lines('2027-06-07', '2027-06-08')).toEqual(['06-07 23:30 done', '06-08 23:30 pending']);
    expect(agendaOn(phone.plan, '2027-06-08', phone.context).groups).toHaveLength(2);
    expect(agendaOn(phone.plan, '2027-06-08', phone.at('2027-06-08 07:00').context).groups).toHaveLength(1);
  });

  it('dates a tick now, unless it fills in an earlier day', () => {
    const phone = new PlanFixture('2027-06-07 07:00').at('2027-06-08 15:00');
    const doneAt = phone
      .actions('2027-06-07', '2027-06-08')
      .map((action) => likelyDoneAt(action, phone.context));
    expect(doneAt).toEqual([instantAt('2027-06-07', '08:00', BERLIN), phone.now]);
  });
});

describe('what is still to do', () => {
  it('holds overdue and coming actions, but not missed or decided ones', () => {
    const phone = new PlanFixture('2027-06-07 07:00', { times: ['08:00', '12:00'] }).decide(
      '2027-06-08',
      'skipped',
    );
    const pending = pendingActions(phone.plan, phone.at('2027-06-07 15:00').context, {
      days: 30,
      limitPerItem: 2,
    });
    expect(pending.map(({ day, time }) => `${day} ${time}`)).toEqual([
      '2027-06-07 12:00',
      '2027-06-09 08:00',
    ]);
  });

  it('lists a visit however far off it is', () => {
    const visit = { type: 'doctor_visit', startDate: '2045-02-01', endDate: '2045-02-01' } as const;
    const phone = new PlanFixture('2027-06-07 07:00', visit);
    expect(comingVisits(phone.plan, phone.context)).toMatchObject([{ day: '2045-02-01' }]);
  });
});

describe('an item’s history', () => {
  it('starts with the newest settled action, however long ago the item was stopped', () => {
    const phone = new PlanFixture('2027-06-07 07:00')
      .at('2027-06-09 09:00')
      .decide('2027-06-09')
      .setState('stopped');
    expect(pastActions(phone.course, phone.at('2029-01-01 07:00').context, 2)).toMatchObject([
      { date: '2027-06-09', status: 'done' },
      { date: '2027-06-08', status: 'missed' },
    ]);
  });
});

describe('counting', () => {
  const threeOfFour = () =>
    new PlanFixture('2027-06-07 07:00')
      .at('2027-06-11 07:00')
      .decide('2027-06-07')
      .decide('2027-06-09')
      .decide('2027-06-10');

  it('gives 75% for three done and one missed, whatever is pending', () => {
    const phone = threeOfFour();
    expect(weekOf(phone)).toEqual({ done: 3, missed: 1, skipped: 0, pending: 1, asNeeded: 0 });
    expect(adherence(weekOf(phone))).toBe(75);
    expect(missedMedication(phone.plan, phone.context, 7)).toMatchObject([{ missed: 1 }]);
    expect(tallyByDay(phone.plan, { from: '2027-06-07', to: '2027-06-08' }, phone.context)).toMatchObject([
      { date: '2027-06-07', done: 1 },
      { date: '2027-06-08', missed: 1 },
    ]);
  });

  it('has no adherence before anything is settled', () => {
    expect(adherence(weekOf(new PlanFixture('2027-06-07 07:00')))).toBeNull();
  });

  it('keeps a streak while today is open, and ends it at a miss', () => {
    const phone = threeOfFour();
    expect(streakOf(phone.course, phone.context).days).toBe(2);
    expect(streakOf(phone.course, phone.at('2027-06-11 15:00').context).days).toBe(0);
  });

  it('carries a streak over days off', () => {
    const phone = new PlanFixture('2027-06-07 07:00', { scheduleKind: 'weekdays', weekdays: [1, 4] });
    phone.at('2027-06-15 09:00').decide('2027-06-07').decide('2027-06-10').decide('2027-06-14');
    expect(streakOf(phone.course, phone.context).days).toBe(3);
    expect(streakOf(phone.course, phone.context, 7)).toEqual({ days: 2, mayBeLonger: true });
  });
});
