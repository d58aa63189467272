import { describe, expect, it } from 'vitest';

import { PlanFixture } from '../../test/planFixture';
import type { ItemDraft } from '../records';
import { wantedAlerts } from '../reminders';
import { asNeededRecord, refillRevision, supplyHistoryFrom, supplyOf, supplyRevision } from '.';

const supply = (phone: PlanFixture) => supplyOf(phone.course, phone.context);
const count = (phone: PlanFixture, units: number | null) =>
  phone.save({ revisions: [supplyRevision(phone.course, units, phone.context)] });
const refill = (phone: PlanFixture, units: number) =>
  phone.save({ revisions: [refillRevision(phone.course, units, phone.context)] });
const stocked = (units: number, fields: Partial<ItemDraft> = {}) =>
  count(new PlanFixture('2027-06-01 07:00', fields), units);

describe('supply', () => {
  it('turns low a week before it runs out', () => {
    const phone = stocked(16, { times: ['08:00', '20:00'] });
    expect(supply(phone)).toEqual({
      left: 16,
      daysLeft: 8,
      runsOutOn: '2027-06-09',
      remindOn: '2027-06-02',
      low: false,
      lowSince: null,
    });
    expect(supply(phone.decide('2027-06-01'))).toMatchObject({ left: 14, daysLeft: 7, low: false });
    phone.at('2027-06-02 07:00');
    expect(supply(phone)).toMatchObject({ left: 14, daysLeft: 7, low: true });
  });

  it('goes down only for doses that were taken', () => {
    const phone = stocked(10, { unitsPerDose: 0.5 }).at('2027-06-05 07:00');
    phone
      .decide('2027-06-01')
      .decide('2027-06-02', 'skipped')
      .decide('2027-06-03')
      .decide('2027-06-03', 'pending');
    expect(supply(phone)?.left).toBe(9.5);
  });

  it('has one stock for amounts that differ by time', () => {
    const phone = stocked(15, {
      times: ['08:00', '20:00'],
      details: '1 tablet',
      amounts: [{ time: '20:00', dose: '½ tablet' }],
    });
    expect(supply(phone)).toMatchObject({ daysLeft: 10 });
  });

  it('goes down by the amount in the dose’s words', () => {
    expect(supply(stocked(30, { details: '1.5 tablets' }).decide('2027-06-01'))).toMatchObject({
      left: 28.5,
      daysLeft: 19,
    });
  });

  it('follows the steps of a taper, and does not warn when it covers the course', () => {
    const taper = [
      { dose: '40 mg', days: 2, units: 4 },
      { dose: '10 mg', days: 2, units: 1 },
    ];
    expect(supply(stocked(9, { taper }))).toMatchObject({ runsOutOn: '2027-06-04', low: true });
    expect(supply(stocked(10, { taper }))).toMatchObject({ runsOutOn: null, low: false });
  });

  it('agrees on two devices when one refills while the other takes a dose offline', () => {
    const phone = stocked(10);
    const tablet = phone.secondDevice();
    phone.at('2027-08-01 08:00').decide('2027-08-01');
    refill(tablet.at('2027-08-02 12:00'), 30);
    expect([supply(phone.pull(tablet))?.left, supply(tablet.pull(phone))?.left]).toEqual([39, 39]);
  });

  it('adds up refills that two devices recorded offline', () => {
    const phone = stocked(10).decide('2027-06-01');
    const tablet = phone.secondDevice();
    refill(phone.at('2027-08-01 12:00'), 30);
    refill(tablet.at('2027-08-02 12:00'), 20);
    expect([supply(phone.pull(tablet))?.left, supply(tablet.pull(phone))?.left]).toEqual([59, 59]);
  });

  it('adds a refill to a recount that its device had not seen', () => {
    const phone = stocked(10);
    const tablet = phone.secondDevice();
    count(phone.at('2027-06-02 12:00'), 4);
    refill(tablet.at('2027-06-03 12:00'), 30);
    expect(supply(tablet.pull(phone))?.left).toBe(34);
  });

  it('counts each refill once over months, and stops reading old history', () => {
    const phone = stocked(10);
    for (const date of ['2027-06-01', '2027-06-20', '2027-07-10', '2027-12-01']) {
      refill(phone.at(`${date} 12:00`).decide(date), 30);
    }
    expect(supply(phone)?.left).toBe(126);
    expect(supplyHistoryFrom(phone.plan, phone.context)).toBe('2027-10-02');
  });

  it('starts a refill from nothing when more was taken than counted', () => {
    const phone = stocked(1).at('2027-06-03 09:00').decide('2027-06-01').decide('2027-06-02');
    expect(supply(phone)).toMatchObject({ left: 0, daysLeft: 0 });
    expect(supply(refill(phone, 30))?.left).toBe(30);
  });

  it('starts afresh from a recount, and can be switched off', () => {
    const phone = stocked(10).decide('2027-06-01').at('2027-06-01 12:00');
    expect(supply(count(phone, 25))?.left).toBe(25);
    expect(supply(count(phone, null))).toBeNull();
  });

  it('turns low at the last three doses of a medicine taken as needed', () => {
    const phone = stocked(4, { asNeeded: true, times: [] });
    expect(supply(phone)?.low).toBe(false);
    phone.save({ records: [asNeededRecord(phone.course, phone.context)] });
    expect(supply(phone)).toMatchObject({ left: 3, daysLeft: null, low: true });
    expect(
      wantedAlerts(phone.plan, phone.context, { capacity: 9, snoozes: {}, hideNames: false }),
    ).toMatchObject([{ kind: 'refill', fireAt: '2027-06-01T08:00:00.000Z', body: 'You have 3 left.' }]);
  });

  it('does not warn while the medicine is paused', () => {
    expect(supply(stocked(2).setState('paused'))).toMatchObject({ runsOutOn: null, low: false });
  });
});
