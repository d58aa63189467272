import { expect, test } from 'vitest';

import { buildTrends } from '../trends';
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

function concernsOf({ measurements = [], results = [] }) {
  return currentConcerns({ measurements, trends: [...buildTrends(results).values()], missed: [] });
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
  expect(concerns.map(({ kind }) => kind)).toEqual(['biomarker', 'pressure']);
  expect(currentAdvice(concerns, [], [])).toMatchObject([
    { source: 'biomarker', urgent: true, text: expect.stringMatching(/Contact a clinician now.*Potassium/) },
    { source: 'measurement', urgent: false },
  ]);
});
