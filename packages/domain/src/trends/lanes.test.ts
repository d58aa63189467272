import { describe, expect, it } from 'vitest';

import { NEW_YORK, PlanFixture } from '../../test/planFixture';
import { asNeededRecord, supplyRevision } from '../plan';
import { planBetween } from './between';
import type { Change } from './change';
import { courseHistory, laneCourses, laneStretches, suggestedLanes } from './lanes';

const TAPER = [
  { dose: '40 mg', days: 5 },
  { dose: '20 mg', days: 5 },
];

function stretches({ course, context }: PlanFixture, from = '2027-01-01') {
  return laneStretches(course, { from, to: '2027-12-31' }, context);
}

function between({ plan, context }: PlanFixture, from: string, to: string) {
  return planBetween({ from: { sampleDate: from }, to: { sampleDate: to } } as Change, plan, [], context);
}

function takeAsNeeded(fixture: PlanFixture, ...moments: string[]) {
  for (const moment of moments)
    fixture.save({ records: [asNeededRecord(fixture.at(moment).course, fixture.context)] });
  return fixture;
}

function medicines(...titles: string[]) {
  return titles.map((title) => new PlanFixture('2027-01-01 07:00', { title }).at('2027-12-01 12:00'));
}

function suggested(fixtures: PlanFixture[], key: string) {
  const { context } = fixtures.at(-1)!;
  const courses = laneCourses(
    fixtures.flatMap(({ plan }) => plan),
    context,
  );
  const moves = (name: string, trendKey: string) => name === 'Lipitor' && trendKey === 'ldl';
  return suggestedLanes(courses, key, context, moves).map(({ item }) => item.title);
}

describe('a lane', () => {
  it('splits at a change of dose, and leaves a gap for a pause', () => {
    const fixture = new PlanFixture('2027-01-01 07:00').at('2027-02-01 07:00').edit({ details: '10 mg' });
    fixture
      .at('2027-03-01 12:00')
      .setState('paused')
      .at('2027-04-01 07:00')
      .setState('running')
      .at('2027-05-01 12:00');
    expect(stretches(fixture)).toMatchObject([
      { dose: '5 mg', runs: [{ from: '2027-01-01', to: '2027-01-31' }] },
      { dose: '10 mg', runs: [{ from: '2027-02-01', to: '2027-03-01' }] },
      { dose: '10 mg', runs: [{ from: '2027-04-01', to: '2027-05-01' }] },
    ]);
    expect(courseHistory(fixture.course, fixture.context).at(-1)).toBe(
      'Since 1 Apr 2027: 10 mg, every day at 08:00',
    );
  });

  it('has a stretch for each step of a taper, and ends with the last', () => {
    expect(
      stretches(new PlanFixture('2027-01-01 07:00', { taper: TAPER }).at('2027-03-01 12:00')),
    ).toMatchObject([
      { dose: '40 mg', from: '2027-01-01', to: '2027-01-05' },
      { dose: '20 mg', from: '2027-01-06', to: '2027-01-10' },
    ]);
  });

  it('leaves out a cycle’s days off, also from before the item was entered', () => {
    const fixture = new PlanFixture('2027-02-10 20:00', {
      startDate: '2027-01-01',
      cycle: { daysOn: 21, daysOff: 7 },
    });
    expect(stretches(fixture.at('2027-03-01 12:00'))[0]).toMatchObject({
      rhythm: '21 on, 7 off',
      runs: [
        { from: '2027-01-01', to: '2027-01-21' },
        { from: '2027-01-29', to: '2027-02-18' },
        { from: '2027-02-26', to: '2027-03-01' },
      ],
    });
  });

  it('shows only the doses that were taken of an as-needed medicine or a monthly injection', () => {
    const asNeeded = takeAsNeeded(
      new PlanFixture('2027-01-01 07:00', { asNeeded: true, times: [] }),
      '2027-01-09 23:30',
    );
    expect(stretches(asNeeded)).toMatchObject([
      { rhythm: 'as needed', runs: [], singleDoses: ['2027-01-09'] },
    ]);

    const monthly = new PlanFixture('2027-01-31 07:00', { scheduleKind: 'interval', intervalMonths: 1 });
    monthly.at('2027-04-01 12:00').decide('2027-02-28');
    expect(stretches(monthly)).toMatchObject([{ rhythm: 'monthly', runs: [], singleDoses: ['2027-02-28'] }]);
  });

  it('is not broken by a journey or a refill', () => {
    const fixture = new PlanFixture('2027-01-01 07:00')
      .at('2027-01-10 12:00')
      .travel(NEW_YORK)
      .at('2027-01-20 12:00');
    fixture.save({ revisions: [supplyRevision(fixture.course, 30, fixture.context)] });
    expect(stretches(fixture)).toMatchObject([{ from: '2027-01-01', to: '2027-01-20', startsHere: true }]);
  });

  it('shows no start where the period cuts it', () => {
    const fixture = new PlanFixture('2027-01-01 07:00').at('2027-05-01 12:00');
    expect(stretches(fixture, '2027-03-01')).toMatchObject([{ from: '2027-03-01', startsHere: false }]);
  });

  it('is suggested for a medicine that moves the test, or else for current routines', () => {
    const walk = new PlanFixture('2027-01-01 07:00', { title: 'Walk', type: 'habit' });
    const visit = new PlanFixture('2027-01-01 07:00', { title: 'Check-up', type: 'doctor_visit' });
    const fixtures = [walk, visit, ...medicines('Lipitor')];
    expect([suggested(fixtures, 'ldl'), suggested(fixtures, 'tsh')]).toEqual([
      ['Lipitor'],
      ['Lipitor', 'Walk'],
    ]);
  });

  it('is joined by no unrelated medicine when the one that moves the test is in the test’s goal', () => {
    const statin = new PlanFixture('2027-01-01 07:00', { title: 'Lipitor' }, { trendKey: 'ldl' });
    expect(suggested([statin, ...medicines('Amlodipine')], 'ldl')).toEqual(['Lipitor']);
  });

  it.each(['Lipitor', 'An unknown brand'])('stays for %s when a goal is started from the trend', (name) => {
    const oats = new PlanFixture(
      '2027-01-01 07:00',
      { title: 'Oats', type: 'nutrition' },
      { trendKey: 'ldl' },
    );
    expect(suggested([oats, ...medicines(name)], 'ldl')).toEqual([name, 'Oats']);
  });
});

describe('the plan between two tests', () => {
  it('counts from the day of one test to the eve of the next', () => {
    const fixture = new PlanFixture('2027-01-01 07:00', { title: 'Atorvastatin', details: '20 mg' }).at(
      '2027-06-01 12:00',
    );
    fixture.record(fixture.actions('2027-02-04', '2027-03-22'), 'done');
    expect(between(fixture, '2027-02-01', '2027-03-23')).toBe(
      'Between these tests you took Atorvastatin 20 mg on 94% of occasions.',
    );
  });

  it('names every medicine that was taken, with those that bear on the test in full', () => {
    const all = medicines('Aspirin', 'Ramipril', 'Lipitor', 'Omeprazole', 'Never taken');
    for (const fixture of all.slice(0, -1))
      fixture.record(fixture.actions('2027-01-02', '2027-11-30'), 'done');
    const plan = all.flatMap((fixture) => fixture.plan);
    const change = { from: { sampleDate: '2027-01-01' }, to: { sampleDate: '2027-11-30' } } as Change;
    expect(planBetween(change, plan, [plan[2]!], all[0]!.context)).toBe(
      'Between these tests you took Lipitor 5 mg on 99% of occasions. You also took Aspirin, Ramipril and Omeprazole.',
    );
  });

  it('names each dose, and says when a medicine covered only part of the time', () => {
    const fixture = new PlanFixture('2027-02-01 07:00', { title: 'Prednisolone', taper: TAPER }).at(
      '2027-06-01 12:00',
    );
    fixture.record(fixture.actions('2027-02-01', '2027-02-09'), 'done');
    expect(between(fixture, '2027-01-01', '2027-05-01')).toBe(
      'Between these tests you took Prednisolone 40 mg then 20 mg on 90% of occasions (from 1 Feb 2027 until 10 Feb 2027).',
    );
  });

  it('counts as-needed doses instead of rating them', () => {
    const fixture = new PlanFixture('2027-01-01 07:00', {
      title: 'Ibuprofen',
      details: '400 mg',
      asNeeded: true,
      times: [],
    });
    takeAsNeeded(fixture, '2027-01-09 10:00', '2027-01-09 18:00').at('2027-03-01 12:00');
    expect(between(fixture, '2027-01-01', '2027-02-01')).toBe(
      'Between these tests you took Ibuprofen 400 mg as needed 2 times.',
    );
  });

  it('says nothing of a time before the item was entered, or of two tests on one day', () => {
    const fixture = new PlanFixture('2027-03-01 07:00', { startDate: '2026-01-01' }).at('2027-06-01 12:00');
    expect([
      between(fixture, '2027-01-01', '2027-02-01'),
      between(fixture, '2027-04-01', '2027-04-01'),
    ]).toEqual([null, null]);
  });
});
