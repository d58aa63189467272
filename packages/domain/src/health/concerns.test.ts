import { expect, test } from 'vitest';

import { measurementSeries } from '../measurements';
import { buildTrends, trendKeyOf } from '../trends';
import { currentAdvice } from './advice';
import { currentConcerns } from './concerns';

function pressure(takenAt: string, value: number, value2: number) {
  return { id: takenAt, updatedAt: takenAt, takenAt, metric: 'blood_pressure', unit: 'mmHg', value, value2 };
}

function potassium(sampleDate: string, flag: string, critical = false) {
  const biomarker = {
    name: 'Potassium',
    printedName: 'Potassium',
    unit: 'mmol/L',
    analyte: null,
    flag,
    critical,
  };
  return { id: sampleDate, sampleDate, status: 'ready', biomarkers: [biomarker] };
}

function concernsOf({
  measurements = [],
  results = [],
  targets = {},
  pregnant = false,
  now = new Date('2027-03-01'),
}) {
  const trends = [...buildTrends(results).values()];
  return currentConcerns({
    series: measurementSeries(measurements, now),
    trends,
    results,
    targets,
    missed: [],
    circumstances: { pregnant },
    now,
  });
}

const adviceOf = (facts) => currentAdvice(concernsOf(facts), [], []);

function fortnight(systolic: number, diastolic: number) {
  return Array.from({ length: 14 }, (_, day) => pressure(`2027-02-${10 + day}`, systolic, diastolic));
}

test.each([
  [139, 89, 0],
  [140, 70, 1],
  [120, 90, 1],
])('a pressure of %d/%d raises %d flags', (systolic, diastolic, count) => {
  expect(concernsOf({ measurements: [pressure('2027-01-01', systolic, diastolic)] })).toHaveLength(count);
});

test('a flag clears once a later value is in range, in whatever order they were entered', () => {
  const measurements = [pressure('2027-02-01', 120, 80), pressure('2027-01-01', 150, 95)];
  const results = [potassium('2027-02-01', 'normal'), potassium('2027-01-01', 'high')];
  expect(concernsOf({ measurements, results })).toEqual([]);
});

test('a critical value comes first, among the flags and the recommendations', () => {
  const concerns = concernsOf({
    measurements: [pressure('2027-01-01', 150, 95)],
    results: [potassium('2027-01-01', 'high', true)],
  });
  expect(concerns.map(({ kind }) => kind)).toEqual(['biomarker', 'reading']);
  expect(currentAdvice(concerns, [], [])).toMatchObject([
    { source: 'biomarker', urgent: true, text: expect.stringMatching(/Contact a clinician now.*Potassium/) },
    { source: 'measurement', urgent: false },
  ]);
});

test('advice on blood pressure comes from the average once there is one', () => {
  expect(adviceOf({ measurements: [pressure('2027-02-01', 152, 96)] })[0].text).toMatch(/^One high reading/);
  expect(adviceOf({ measurements: fortnight(152, 96) })[0].text).toMatch(
    /^Your last 14 readings average 152\/96 mmHg.*Contact a clinician this week/,
  );
  expect(
    adviceOf({ measurements: [...fortnight(120, 76), pressure('2027-02-24', 150, 95)] })[0].text,
  ).toContain('under the usual limit');
});

test('one normal reading does not clear a high average', () => {
  expect(
    concernsOf({ measurements: [...fortnight(152, 96), pressure('2027-02-24', 130, 80)] }),
  ).toMatchObject([{ kind: 'averagePressure' }]);
});

test('165/112 in pregnancy is urgent', () => {
  expect(adviceOf({ measurements: [pressure('2027-02-28', 165, 112)], pregnant: true })).toMatchObject([
    { urgent: true, text: expect.stringContaining('Call your maternity unit now') },
  ]);
});

test('a reading from a clock that was a year fast hides no crisis', () => {
  expect(
    adviceOf({ measurements: [pressure('2028-02-27', 118, 76), pressure('2027-02-28', 190, 125)] }),
  ).toMatchObject([{ urgent: true }]);
});

test('a low glucose is flagged for a day', () => {
  const measurements = [
    { ...pressure('2027-02-28T20:00:00.000Z', 2.7, 0), metric: 'glucose', unit: 'mmol/L' },
  ];
  expect(adviceOf({ measurements })).toMatchObject([{ topic: 'Glucose', urgent: true }]);
  expect(adviceOf({ measurements, now: new Date('2027-03-02') })).toEqual([]);
});

function reviewed(result, urgency: string) {
  const findings = [{ title: 'A sudden rise', rows: [0] }];
  return {
    ...result,
    urgency,
    findings,
    advice: 'Call your doctor today.',
    reviewedAt: `${result.sampleDate}T18:00:00.000Z`,
  };
}

test('a report’s own advice stands though its values are in range, as history after a week, until the test is repeated', () => {
  const results = [reviewed(potassium('2027-02-27', 'normal'), 'today')];
  expect(adviceOf({ results })).toMatchObject([
    { topic: 'A sudden rise', text: 'Call your doctor today.', urgent: true },
  ]);
  expect(adviceOf({ results, now: new Date('2027-04-01') })).toMatchObject([
    { text: expect.stringMatching(/^Your report of 27 Feb 2027 said/), urgent: false },
  ]);
  expect(adviceOf({ results: [...results, potassium('2027-02-28', 'normal')] })).toEqual([]);
});

test('a value whose report needs no action is flagged, but gets no timing or advice of ours', () => {
  const results = [reviewed(potassium('2021-01-01', 'high', true), 'none')];
  expect(concernsOf({ results })).toMatchObject([{ kind: 'biomarker', urgent: false }]);
  expect(adviceOf({ results })).toEqual([]);
});

test('a value that its report found on target is called so, after the others, unless a new target or a critical limit says otherwise', () => {
  function onTarget(inr: object, targets = {}) {
    const result = reviewed(potassium('2027-02-27', 'high'), 'none');
    const row = { ...result.biomarkers[0], name: 'INR', printedName: 'INR', unit: '', value: 2.6, ...inr };
    const findings = [{ rows: [0], rowsOnTarget: [0] }];
    const results = [{ ...result, findings, biomarkers: [row, ...result.biomarkers] }];
    return concernsOf({ results, targets: { [trendKeyOf(row)]: { unit: '', ...targets } } }).map(
      ({ trend, isOnTarget }) => isOnTarget && trend.name,
    );
  }
  expect(onTarget({})).toEqual([false, 'INR']);
  expect(onTarget({}, { low: 3, high: 4 })).toEqual([false, false]);
  expect(onTarget({ critical: true })).toEqual([false, false]);
});
