import { describe, expect, it } from 'vitest';

import { PlanFixture } from '../../test/planFixture';
import {
  actionDueAt,
  asNeededRecord,
  asNeededWait,
  countedFrom,
  doubtAbout,
  earlierDoses,
  lateDoses,
  likelyDoneAt,
  pendingActions,
  timeIn,
} from '.';

describe('doses that pile up', () => {
  const atNoon = () =>
    new PlanFixture('2027-06-07 07:00', { times: ['08:00', '12:00', '16:00'] }).at('2027-06-07 12:05');

  it('leave only the latest to take, and the one before to record as taken earlier', () => {
    const phone = atNoon();
    expect(pendingActions(phone.plan, phone.context, { days: 0 }).map(({ time }) => time)).toEqual([
      '12:00',
      '16:00',
    ]);
    const morning = phone.actions('2027-06-07')[0]!;
    expect([morning.lateness, timeIn(likelyDoneAt(morning, phone.context), phone.zone)]).toEqual([
      'overtaken',
      '08:00',
    ]);
  });

  it('are asked about minutes after another, or hours early, but not on time', () => {
    const phone = atNoon();
    const [morning, noon, afternoon] = phone.actions('2027-06-07');
    const doubt = (action = noon) => doubtAbout(phone.course, action!, phone.now, phone.context)?.kind;
    expect([doubt(noon), doubt(afternoon)]).toEqual([undefined, 'early']);
    phone.record([noon!], 'done').at('2027-06-07 12:08');
    expect([doubt(morning), doubt(afternoon)]).toEqual(['soon', 'soon']);
    phone.at('2027-06-07 15:30');
    expect(doubt(afternoon)).toBeUndefined();
  });
});

describe('a missed weekly dose', () => {
  const weekly = () => new PlanFixture('2027-06-07 07:00', { scheduleKind: 'weekdays', weekdays: [3] });

  it('stays on Today until half-way to the next, and can then only be recorded', () => {
    const phone = weekly().at('2027-06-12 19:59');
    const [late] = lateDoses(phone.plan, phone.context);
    expect(late).toMatchObject({ day: '2027-06-09', status: 'missed', lateness: 'late' });
    expect(likelyDoneAt(late!, phone.context)).toEqual(phone.now);
    expect(lateDoses(phone.plan, phone.at('2027-06-12 20:00').context)).toEqual([]);
    expect(phone.actions('2027-06-09')).toMatchObject([{ lateness: 'overtaken' }]);
  });

  it.each([{}, { scheduleKind: 'interval', intervalDays: 7, startDate: '2027-06-09' } as const])(
    'can set the rhythm when it is taken late: %j',
    (fields) => {
      const phone = weekly().edit(fields).at('2027-06-11 10:00');
      const late = lateDoses(phone.plan, phone.context);
      phone.record(late, 'done').edit(countedFrom(phone.course, late[0]!, phone.now)!);
      expect(phone.lines('2027-06-07', '2027-06-20')).toEqual(['06-09 08:00 done', '06-18 08:00 pending']);
    },
  );
});

describe('a medicine taken as needed', () => {
  it('waits for its least gap, and for its maximum in any 24 hours', () => {
    const phone = new PlanFixture('2027-06-07 07:00', {
      asNeeded: true,
      times: [],
      minGapHours: 4,
      maxPerDay: 2,
    });
    const takeAt = (when: string) =>
      phone.at(when).save({ records: [asNeededRecord(phone.course, phone.context)] });
    const wait = () => asNeededWait(phone.course, phone.context);
    takeAt('2027-06-07 10:30');
    expect(wait()).toEqual({ kind: 'gap', nextFrom: '2027-06-07T12:30:00.000Z' });
    takeAt('2027-06-07 23:00').at('2027-06-08 09:00');
    expect(wait()).toEqual({ kind: 'maximum', nextFrom: '2027-06-08T08:30:00.000Z' });
    phone.at('2027-06-08 10:30');
    expect(wait()).toBeNull();
  });
});

describe('a medicine that was started earlier', () => {
  it('can have those doses recorded, and misses none of them', () => {
    const phone = new PlanFixture('2027-06-07 15:00', { startDate: '2027-06-05' });
    const earlier = () => earlierDoses(phone.course, phone.context, 9);
    expect(earlier().map(({ day }) => day.slice(8))).toEqual(['07', '06', '05']);
    phone.record(earlier().slice(1, 2), 'done');
    expect(phone.lines('2027-06-01', '2027-06-07')).toEqual(['06-06 08:00 done']);
    expect(earlier()).toHaveLength(2);
  });
});

describe('a reading', () => {
  it.each([
    ['05:00', undefined],
    ['07:00', '08:00'],
    ['13:00', '08:00'],
    ['19:30', '20:00'],
  ])('taken at %s belongs to the measurement at %s', (time, due) => {
    const phone = new PlanFixture('2027-06-07 04:00', { type: 'measurement', times: ['08:00', '20:00'] });
    expect(actionDueAt(phone.plan, phone.at(`2027-06-07 ${time}`).now, phone.context)?.time).toBe(due);
  });
});
