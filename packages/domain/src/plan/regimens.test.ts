import { describe, expect, it } from 'vitest';

import { itemDraft, PlanFixture } from '../../test/planFixture';
import type { ItemDraft } from '../records';
import {
  adherence,
  asNeededRecord,
  describeDates,
  describeSchedule,
  describeTaper,
  dosePeriods,
  lastDays,
  lastTakenAt,
  medicineLabel,
  tally,
  timesEvery,
} from '.';

const TAPER = [
  { dose: '40 mg', days: 5 },
  { dose: '20 mg', days: 5 },
  { dose: '10 mg', days: 5 },
];

const datesOf = (phone: PlanFixture, from: string, to: string) =>
  phone.actions(from, to).map(({ date }) => date);

describe('regimens', () => {
  it('gives each day of a taper its dose, and ends with the last step', () => {
    const phone = new PlanFixture('2027-06-01 07:00', { title: 'Prednisolone', taper: TAPER }).at(
      '2027-06-07 07:00',
    );
    expect(phone.actions('2027-06-01', '2027-06-30').map(({ dose }) => dose)).toEqual(
      TAPER.flatMap(({ dose }) => Array<string>(5).fill(dose)),
    );
    expect(medicineLabel(phone.course, phone.context)).toBe('Prednisolone 20 mg · Every day at 08:00');
    expect(dosePeriods(phone.course, phone.context)).toMatchObject([
      { from: '2027-06-01', to: '2027-06-05', dose: '40 mg' },
      { from: '2027-06-06', to: null, dose: '20 mg' },
    ]);
  });

  it('leaves out the days off of a cycle', () => {
    const phone = new PlanFixture('2027-06-01 07:00', { cycle: { daysOn: 21, daysOff: 7 } });
    expect(datesOf(phone, '2027-06-21', '2027-06-29')).toEqual(['2027-06-21', '2027-06-29']);
  });

  it('returns to the 31st after a shorter month', () => {
    const phone = new PlanFixture('2027-01-31 07:00', { scheduleKind: 'interval', intervalMonths: 1 });
    expect(datesOf(phone, '2027-01-01', '2027-04-30')).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
    expect(datesOf(phone, '2028-02-01', '2028-03-01')).toEqual(['2028-02-29']);
  });

  it.each([0, 7])('reads weekday %i as Sunday', (weekday) => {
    const phone = new PlanFixture('2027-06-07 07:00', { scheduleKind: 'weekdays', weekdays: [weekday] });
    expect(datesOf(phone, '2027-06-07', '2027-06-14')).toEqual(['2027-06-13']);
  });

  it('fills the day from a first time, past midnight too', () => {
    expect(timesEvery(8, '22:30')).toEqual(['22:30', '06:30', '14:30']);
  });

  it('keeps doses taken as needed out of adherence', () => {
    const phone = new PlanFixture('2027-05-20 07:00', { asNeeded: true, times: [] });
    expect(lastTakenAt(phone.course, phone.context)).toBeNull();
    for (const when of ['2027-06-02 15:00', '2027-06-02 09:00', '2027-05-30 09:00']) {
      phone.save({ records: [asNeededRecord(phone.course, phone.at(when).context)] });
    }
    const week = tally(phone.plan, lastDays(7, phone.at('2027-06-03 12:00').context), phone.context);
    expect(week.asNeeded).toBe(3);
    expect(adherence(week)).toBeNull();
    expect(lastTakenAt(phone.course, phone.context)).toBe('2027-06-02T13:00:00.000Z');
  });
});

describe('a schedule in words', () => {
  it.each<[string, Partial<ItemDraft>]>([
    ['Every day at 08:00, 14:00 and 20:00', { times: ['20:00', '08:00', '14:00'] }],
    ['Once a week, on Sunday at 08:00', { scheduleKind: 'weekdays', weekdays: [0] }],
    ['Every Monday and Thursday at 08:00', { scheduleKind: 'weekdays', weekdays: [4, 1] }],
    ['Monday to Friday at 08:00', { scheduleKind: 'weekdays', weekdays: [1, 2, 3, 4, 5] }],
    ['Every 3 days at 08:00', { scheduleKind: 'interval', intervalDays: 3 }],
    ['Every 2 weeks at 08:00', { scheduleKind: 'interval', intervalDays: 14 }],
    ['Every year at 08:00', { scheduleKind: 'interval', intervalMonths: 12 }],
    ['Every day at 08:00, 21 days on and 7 days off', { cycle: { daysOn: 21, daysOff: 7 } }],
    ['Every day at 08:00 New York time', { homeZone: 'America/New_York' }],
    ['Once, on 1 Jan 2027 at 08:00', { endDate: '2027-01-01' }],
    ['As needed', { asNeeded: true, times: [] }],
  ])('reads "%s"', (sentence, fields) => {
    expect(describeSchedule(itemDraft(fields))).toBe(sentence);
  });

  it('spells out a taper and the day it ends', () => {
    expect(describeTaper(TAPER)).toBe('40 mg for 5 days, then 20 mg for 5 days, then 10 mg for 5 days');
    expect(describeDates(itemDraft({ taper: TAPER }))).toBe('From 1 Jan 2027 to 15 Jan 2027');
  });
});
