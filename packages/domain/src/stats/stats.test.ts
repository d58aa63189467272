import fc from 'fast-check';
import { afterEach, describe, expect, it } from 'vitest';

import { BERLIN, newId, PlanFixture } from '../../test/planFixture';
import { measurementSeries } from '../measurements';
import { addDays, adherence, tally } from '../plan';
import type { Measurement } from '../records';
import { setDisplay } from '../text';
import { bucketsOf, firstRecordedDate } from './buckets';
import { planStats } from './planStats';
import { readingsWithin } from './readingStats';
import { seriesFigures } from './seriesFigures';
import { lastVisitDate, medicineList } from './visit';

afterEach(() => setDisplay({}));

function reading(takenAt: string, value: number, value2?: number): Measurement {
  const kind = value2 ? { metric: 'blood_pressure', unit: 'mmHg' } : { metric: 'weight', unit: 'kg' };
  return {
    id: newId(),
    updatedAt: takenAt,
    takenAt: new Date(takenAt).toISOString(),
    value,
    value2,
    ...kind,
  };
}

function figuresOf(...readings: Measurement[]) {
  return seriesFigures(measurementSeries(readings, new Date('2028-01-01'))[0]!, BERLIN, {
    pregnant: false,
  }).map(({ label, value }) => `${label} ${value}`);
}

describe('a period’s actions', () => {
  it('are 75% adherent with three done and one missed, whatever is still to do', () => {
    const fixture = new PlanFixture('2027-06-07 07:00').at('2027-06-11 09:00');
    fixture.record(fixture.actions('2027-06-07', '2027-06-09'), 'done');
    const { total, buckets } = planStats(
      fixture.plan,
      { from: '2027-06-05', to: '2027-06-11' },
      fixture.context,
    );
    expect(total).toMatchObject({ done: 3, missed: 1, pending: 1 });
    expect(adherence(total)).toBe(75);
    expect(buckets.map(({ done }) => done)).toEqual([0, 0, 1, 1, 1, 0, 0]);
  });

  it('carry the doses of that time, and leave out an item that had nothing due', () => {
    const fixture = new PlanFixture('2027-06-07 07:00')
      .at('2027-07-01 07:00')
      .edit({ details: '10 mg' })
      .at('2027-08-01 07:00');
    const doses = (from: string, to: string) =>
      planStats(fixture.plan, { from, to }, fixture.context).items.map((item) => item.doses);
    expect(doses('2027-06-01', '2027-06-30')).toEqual([['5 mg']]);
    expect(doses('2027-06-01', '2027-07-31')).toEqual([['5 mg', '10 mg']]);
    expect(doses('2027-05-01', '2027-05-31')).toEqual([]);
  });

  it('are each counted once, in a few dozen bars, however long the period', () => {
    const { plan, context } = new PlanFixture('2024-02-29 07:00', { cycle: { daysOn: 21, daysOff: 7 } }).at(
      '2036-01-01 12:00',
    );
    const property = fc.property(fc.nat(800), fc.nat(3700), (offset, length) => {
      const range = { from: addDays('2023-12-01', offset), to: addDays('2023-12-01', offset + length) };
      const { total, buckets } = planStats(plan, range, context);
      expect(total).toEqual(tally(plan, range, context));
      expect(buckets.length).toBeLessThan(36);
    });
    fc.assert(property, { seed: 7, numRuns: 40 });
  });

  it('are split at Mondays and at the first of a month', () => {
    expect(bucketsOf({ from: '2027-06-03', to: '2027-07-20' })[1]).toEqual({
      from: '2027-06-07',
      to: '2027-06-13',
    });
    expect(bucketsOf({ from: '2027-01-31', to: '2027-12-20' })[1]).toEqual({
      from: '2027-02-01',
      to: '2027-02-28',
    });
  });

  it('are split at Sundays where the week starts then', () => {
    setDisplay({ firstWeekday: 7 });
    expect(bucketsOf({ from: '2027-06-03', to: '2027-07-20' })[1]?.from).toBe('2027-06-06');
  });

  it('start, for all time, with the first item or reading that was entered', () => {
    const { item, revisions } = new PlanFixture('2027-06-07 00:30', { startDate: '2001-01-01' });
    const first = (measurements: Measurement[]) =>
      firstRecordedDate({ items: [item], revisions, measurements }, '2027-08-01', BERLIN);
    expect([first([]), first([reading('2027-03-01T08:00Z', 80)])]).toEqual(['2027-06-07', '2027-03-01']);
  });
});

describe('a period’s readings', () => {
  it('go by the local calendar', () => {
    const moments = ['2027-06-06T21:59Z', '2027-06-06T22:00Z', '2027-06-07T21:59Z', '2027-06-07T22:00Z'];
    const readings = moments.map((moment) => reading(moment, 80));
    expect(readingsWithin(readings, { from: '2027-06-07', to: '2027-06-07' }, BERLIN)).toEqual(
      readings.slice(1, 3),
    );
  });

  it('give blood pressure its averages by the local clock, and a count of high readings', () => {
    expect(figuresOf(reading('2027-06-01T05:00Z', 120, 80), reading('2027-06-02T22:30Z', 131, 92))).toEqual([
      'Average 126/86',
      'Morning average 120/80',
      'Evening average 131/92',
      'Lowest 120/80',
      'Highest 131/92',
      'High readings 1 of 2',
    ]);
  });

  it('do not repeat the average where every reading is from one part of the day', () => {
    const figures = figuresOf(reading('2027-06-01T05:00Z', 120, 80), reading('2027-06-02T05:00Z', 130, 90));
    expect(figures.filter((figure) => /average/i.test(figure))).toEqual(['Average 125/85']);
  });

  it('give both extremes of blood pressure where they are two readings', () => {
    expect(figuresOf(reading('2027-06-01', 165, 85), reading('2027-06-02', 160, 125))).toEqual(
      expect.arrayContaining(['Highest systolic 165/85', 'Highest diastolic 160/125']),
    );
  });

  it('give glucose its time in range and its averages by meal, in the person’s unit', () => {
    setDisplay({ glucoseUnit: 'mg/dL' });
    const readings = [48, 70, 180, 202].map((value, day) => ({
      ...reading(`2027-06-0${day + 1}`, value),
      metric: day < 2 ? 'Fasting glucose' : 'Glucose',
      unit: 'mg/dL',
    }));
    expect(figuresOf(...readings)).toEqual([
      'Average 125 mg/dL',
      'Average fasting 59 mg/dL',
      'Lowest 48 mg/dL',
      'Highest 202 mg/dL',
      'Time in range (70–180) 50% of readings',
      'Below range 25% of readings',
    ]);
  });

  it('give weight its change', () => {
    expect(figuresOf(reading('2027-06-01', 80.3), reading('2027-06-08', 78.1))[0]).toBe('Change −2.2 kg');
  });
});

describe('a visit', () => {
  const from = (title: string, fields = {}) => new PlanFixture('2027-01-01 07:00', { title, ...fields });

  it('hears of every medicine that is taken, paused, about to start or was ended since the last one', () => {
    const all = [
      from('Ended before').at('2027-02-01 12:00').setState('stopped'),
      from('Ended since').at('2027-04-01 12:00').setState('stopped'),
      from('Paused').at('2027-02-01 12:00').setState('paused'),
      from('Planned', { startDate: '2027-07-01' }),
      from('Running').at('2027-06-01 12:00'),
    ];
    const list = medicineList(
      all.flatMap(({ plan }) => plan),
      { from: '2027-03-01', to: '2027-06-01' },
      all.at(-1)!.context,
    );
    expect(list.map(({ course, status }) => [course.item.title, status])).toEqual([
      ['Running', null],
      ['Ended since', 'ended on 1 Apr 2027'],
      ['Paused', 'paused since 1 Feb 2027'],
      ['Planned', 'starts on 1 Jul 2027'],
    ]);
  });

  it('counts from the visit before it, also on its own day', () => {
    const { plan, context } = from('Check-up', {
      type: 'doctor_visit',
      scheduleKind: 'interval',
      intervalMonths: 3,
    }).at('2027-07-01 18:00');
    expect(lastVisitDate(plan, context)).toBe('2027-04-01');
  });
});
