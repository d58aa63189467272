import { movesTrend } from '@steadwell/catalogue/medicines';
import type { LabResult } from '@steadwell/domain/labs';
import { labsForVisit } from '@steadwell/domain/stats';
import { foldText, setDisplay } from '@steadwell/domain/text';
import {
  beforeAndAfter,
  buildTrends,
  changeAt,
  doseChangeText,
  goalJourney,
  medicinesMoving,
  nearnessOf,
  planBetween,
  relatedKeys,
  retestsOf,
  scaleOfTrend,
  searchTextOf,
  showPoint,
  targetIn,
  trendSections,
  unitOfSystem,
  whatChanged,
} from '@steadwell/domain/trends';
import { afterEach, describe, expect, it } from 'vitest';

import { PlanFixture } from '../../domain/test/planFixture';
import type { DraftRow } from '../src';
import { numberRow } from './draftRows';
import { monthlyResults, readyResult } from './labResults';

const ldl = (value: number) => numberRow('LDL cholesterol', value, 'mmol/L', [null, 3]);
const glucose = (value: number) => numberRow('Glucose', value, 'mmol/L', [3.9, 5.5]);
const egfr = (value: number) => numberRow('eGFR', value, 'mL/min/1.73m2', [60, null]);
const SODIUM = numberRow('Sodium', 140, 'mmol/L', [135, 145]);
const CHOLESTEROL = numberRow('Cholesterol', 4.8, 'mmol/L', [null, 5]);

const trendsOf = (results: LabResult[]) => [...buildTrends(results).values()];
const trendOf = (...rows: DraftRow[]) => trendsOf(monthlyResults(...rows))[0]!;

afterEach(() => setDisplay({}));

describe('a medicine between two tests', () => {
  it.each([
    ['Lipitor', trendOf(ldl(4.1), ldl(2.9))],
    ['prednisone', trendOf(glucose(5), glucose(8))],
  ])('is named, and known to bear on the test: %s', (title, trend) => {
    const fixture = new PlanFixture('2026-01-15 07:00', { title }).at('2026-03-01 12:00');
    const { plan, context } = fixture.record(fixture.actions('2026-01-15', '2026-02-28'), 'done');
    expect(medicinesMoving(plan, trend.key, movesTrend)).toHaveLength(1);
    expect(planBetween(changeAt(trend)!, plan, [], context)).toBe(
      `Between these tests you took ${title} 5 mg on 100% of occasions.`,
    );
  });

  it('has the values on each side of its start and of each new dose, with the adherence between', () => {
    const fixture = new PlanFixture('2026-02-05 07:00').at('2026-02-15 07:00').edit({ details: '10 mg' });
    fixture.at('2026-04-01 07:00').edit({ details: '20 mg' }).at('2026-05-01 12:00');
    fixture.record(fixture.actions('2026-02-06', '2026-03-31'), 'done');
    const sides = beforeAndAfter(trendOf(ldl(4.4), ldl(3.6), ldl(2.8)), fixture.course, fixture.context);
    expect(
      sides.map(({ changes, before, after, adherence }) => [
        changes.map(doseChangeText).join(),
        before.biomarker.value,
        after?.biomarker.value,
        adherence,
      ]),
    ).toEqual([
      ['started 5 mg on 5 Feb 2026', 4.4, 3.6, 90],
      ['changed from 5 mg to 10 mg on 15 Feb 2026', 3.6, 2.8, 100],
      ['changed from 10 mg to 20 mg on 1 Apr 2026', 2.8, undefined, null],
    ]);
  });
});

describe('what changed', () => {
  const results = [95, 87, 79, 71, 63].map((value, year) =>
    readyResult(`${2022 + year}-03-01`, [
      egfr(value),
      SODIUM,
      CHOLESTEROL,
      ldl(year < 4 ? 3.4 : 2.9),
      glucose(year < 4 ? 5.3 : 5.9),
    ]),
  );
  const trends = trendsOf(results);
  const retest = (title: string) =>
    new PlanFixture('2026-03-10 07:00', {
      type: 'examination',
      title,
      startDate: '2026-06-01',
      endDate: '2026-06-01',
    });
  const retests = ({ plan, context }: PlanFixture, held = results) =>
    Object.fromEntries(retestsOf(trendsOf(held), held, plan, context));

  it('tops the list with what left the range, drifts or came back, and is silent about old results', () => {
    const news = whatChanged(trends, '2026-01-01');
    expect(news.map(({ trend, label }) => `${trend.key}: ${label}`)).toEqual([
      'glucose: Newly out of range',
      'egfr: Drifting down since Mar 2022',
      'ldl: Back in range',
    ]);
    expect(
      trendSections(
        trends,
        [],
        news.map(({ trend }) => trend.key),
      )[0],
    ).toEqual({ title: 'What changed', trends: news.map(({ trend }) => trend) });
    expect(whatChanged(trends, '2026-04-01')).toEqual([]);
  });

  it('goes to a visit, which also hears of what is still out of range', () => {
    expect(
      ['2026-01-01', '2026-04-01'].map((since) => labsForVisit(trends, since).map(({ key }) => key)),
    ).toEqual([['glucose', 'egfr', 'ldl'], ['glucose']]);
  });

  it('puts a value that is leaving its range before one that is returning to it', () => {
    const both = trendsOf([
      readyResult('2026-01-01', [ldl(6), glucose(7)]),
      readyResult('2026-03-01', [ldl(3.5), glucose(11)]),
    ]);
    expect(whatChanged(both, '2026-02-01').map(({ trend }) => trend.key)).toEqual(['glucose', 'ldl']);
    expect(labsForVisit(both, '2026-02-01').map(({ key }) => key)).toEqual(['glucose', 'ldl']);
  });

  it('puts a planned retest on its own trend, and calls it due until it is done or a result has come', () => {
    const planned = retest('Retest LDL cholesterol');
    expect(retests(planned)).toEqual({ ldl: { date: '2026-06-01', itemId: planned.item.id, isDue: false } });
    expect(retests(planned.at('2026-06-20 12:00'))).toMatchObject({ ldl: { isDue: true } });
    expect(retests(planned, [...results, readyResult('2026-06-02', [ldl(2.5)])])).toEqual({});
    expect(retests(planned.record(planned.actions('2026-06-01', '2026-06-01'), 'done'))).toEqual({});
  });

  it('calls a retest due that a report advised and nobody planned', () => {
    const plan = { type: 'examination', title: 'Blood test', inDays: 90, trendKeys: ['ldl'] };
    const advised = [
      readyResult('2026-03-01', [ldl(4), SODIUM], { nextSteps: [{ id: 'repeat', text: '', plan }] }),
    ];
    const due = retestsOf(trendsOf(advised), advised, [], retest('X-ray').at('2026-06-01 12:00').context);
    expect(whatChanged(trendsOf(advised), '2026-01-01', due)).toMatchObject([
      { label: 'Retest due 30 May 2026' },
    ]);
  });
});

describe('a target', () => {
  const trend = trendOf(ldl(4.6), ldl(4.1), ldl(3));
  const scale = scaleOfTrend(trend);
  const points = trend.points.map((point) => showPoint(point, scale));
  const view = { trend, scale, points, latest: points.at(-1)!, target: null };
  const { goal } = new PlanFixture('2026-02-20 07:00');

  it('follows the unit on show, and is left out where its unit is not the test’s', () => {
    expect(targetIn({ high: 100, unit: 'mg/dl' }, trend, scale)).toEqual({ low: null, high: 2.59 });
    expect(targetIn({ high: 100, unit: 'kg' }, trend, scale)).toBeNull();
  });

  it('gives a goal its nearness, counted from the last result before the goal began', () => {
    const journeys = [
      goalJourney({ ...goal, startDate: '2026-02-20' }, { ...view, target: { low: null, high: 2.6 } }),
      goalJourney({ ...goal, startDate: '2026-02-20', targetValue: 2.6 }, view),
    ];
    for (const journey of journeys)
      expect(journey).toMatchObject({
        nearness: '0.4 mmol/L above your target',
        covered: expect.closeTo(73.33),
      });
    expect(goalJourney(goal, view)).toMatchObject({ nearness: 'Within the range', covered: 100 });
  });

  it('brings a value to a visit that is in range but misses it', () => {
    expect(labsForVisit([trend], '2026-06-01')).toEqual([]);
    expect(labsForVisit([trend], '2026-06-01', { ldl: { high: 70, unit: 'mg/dL' } })).toEqual([trend]);
  });

  it('is not judged by a result that may lie on either side of it', () => {
    const crp = trendOf(numberRow('CRP', 5, 'mg/L', [null, 5], '<'));
    const point = showPoint(crp.latest, scaleOfTrend(crp));
    expect([2, 10].map((high) => nearnessOf(point, { low: null, high }))).toEqual([
      null,
      'Within your target',
    ]);
  });
});

it('finds cholesterol under Lipids', () => {
  expect(foldText(searchTextOf(trendOf(ldl(3))))).toContain('lipids');
});

it('stacks a test with those that are read with it, home readings too', () => {
  const trends = trendsOf([
    readyResult('2026-03-01', [SODIUM, ldl(3), egfr(70), numberRow('Creatinine', 80, 'µmol/L')]),
  ]);
  expect(relatedKeys('creatinine', trends, ['home:weight', 'home:blood_pressure'])).toEqual([
    'creatinine',
    'egfr',
    'home:blood_pressure',
  ]);
});

it('shows every trend in one system of units if the person asks', () => {
  const trends = trendsOf([
    readyResult('2026-03-01', [
      ldl(3),
      numberRow('HbA1c', 6, '%'),
      numberRow('ALT', 20, 'U/L'),
      numberRow('Haemoglobin', 8, 'mmol/L'),
    ]),
  ]);
  setDisplay({ labUnits: 'conventional' });
  expect(trends.map(unitOfSystem)).toEqual(['mg/dL', '%', 'U/L', 'g/dL']);
  setDisplay({ labUnits: 'si' });
  expect(trends.map(unitOfSystem)).toEqual(['mmol/L', 'mmol/mol', 'U/L', 'g/L']);
});
