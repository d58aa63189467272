import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { BERLIN, newId, PlanFixture } from '../../test/planFixture';
import { measurementSeries } from '../measurements';
import { addDays, adherence, tally } from '../plan';
import type { Measurement } from '../records';
import { bucketsOf, firstRecordedDate } from './buckets';
import { planStats } from './planStats';
import { readingsWithin, seriesFigures } from './readingStats';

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
  return seriesFigures(measurementSeries(readings)[0]!).map(({ label, value }) => `${label} ${value}`);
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

  it('give blood pressure an average and a count of high readings', () => {
    expect(figuresOf(reading('2027-06-01', 120, 80), reading('2027-06-02', 131, 92))).toEqual([
      'Average 126/86',
      'Highest 131/92',
      'High readings 1 of 2',
    ]);
  });

  it('give weight its change', () => {
    expect(figuresOf(reading('2027-06-01', 80.3), reading('2027-06-08', 78.1))[0]).toBe('Change −2.2 kg');
  });
});
