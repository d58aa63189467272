import { randomUUID } from 'node:crypto';

import { resultsBundle, resultsTable } from '@steadwell/domain/exports';
import { flagLabel, rangeLabel, resultLabel } from '@steadwell/domain/labs';
import { ownValuesSchema } from '@steadwell/domain/records';
import { setDisplay } from '@steadwell/domain/text';
import { ownValuesOf, samplePoints, trendKeyOf } from '@steadwell/domain/trends';
import Papa from 'papaparse';
import { afterEach, describe, expect, it } from 'vitest';

import { numberRow, wordRow } from '../../interpretation/test/draftRows';
import { readyResult } from '../../interpretation/test/labResults';
import { packEntries, previewOf } from '../src';
import { CLOCK, read, results } from './read';

const RESULTS = [
  readyResult(
    '2026-02-10',
    [
      numberRow('Glucose', 104, 'mg/dL', [70, 99]),
      {
        ...numberRow('LDL cholesterol', 3, 'mmol/L', [null, 3]),
        refText: '<3.0',
        refHighStrict: true,
        flag: 'high',
        printedDecimals: { value: 1 },
      },
      numberRow('CRP', 0.5, 'mg/L', [0, 5], '<'),
      numberRow('Base excess', -3.5, 'mmol/L', [-2, 2]),
      numberRow('=Zeta factor (serum)', 1.125, 'arb'),
      { ...numberRow('Ferritin', 80, 'µg/L'), code: null },
      wordRow('HBsAg', 'Reactive', 'abnormal'),
    ],
    { fasting: true },
  ),
  readyResult('2026-08-12', [
    { ...numberRow('Cortisol', 400, 'nmol/L'), timing: '08:00' },
    { ...numberRow('Cortisol', 400, 'nmol/L'), timing: '16:00' },
    numberRow('eGFR', 52, 'mL/min/1.73m²', [60, null]),
  ]),
];
const POINTS = samplePoints(RESULTS);

async function imported(file, points = []) {
  const values = await read(file);
  expect([values.questions, values.skipped]).toEqual([[], []]);
  const { tests } = await previewOf(values, { points, measurements: [] }, CLOCK.zone);
  const packs = await Promise.all(tests.map(({ entries }) => packEntries(entries)));
  return tests.flatMap(({ test }, index) =>
    packs[index].map((values) =>
      ownValuesSchema.parse({ id: randomUUID(), updatedAt: CLOCK.now.toISOString(), test, values }),
    ),
  );
}

function shown({ sampleDate, timing, fasting, biomarker: row }) {
  return [
    sampleDate,
    timing,
    fasting,
    trendKeyOf(row),
    row.printedName,
    resultLabel(row),
    rangeLabel(row),
    flagLabel(row),
    row.standard,
  ];
}

afterEach(() => setDisplay({}));

describe.each([
  ['CSV', () => Papa.unparse(resultsTable(POINTS), { escapeFormulae: true })],
  ['FHIR', () => resultsBundle(POINTS, RESULTS, { id: randomUUID() }, CLOCK.now)],
])('our own %s export', (_, exported) => {
  it.each(['.', ','])('comes back unchanged with “%s” as the decimal mark', async (decimalMark) => {
    setDisplay({ decimalMark });
    expect(samplePoints([], ownValuesOf(await imported(exported()))).map(shown)).toEqual(POINTS.map(shown));
  });

  it('has nothing new for the account that it came from', async () => {
    expect(await imported(exported(), POINTS)).toEqual([]);
  });

  it('gives way to the reports if those are reviewed later', async () => {
    expect(samplePoints(RESULTS, ownValuesOf(await imported(exported())))).toEqual(POINTS);
  });
});

it('reads the account archive’s table of measurements, and finds nothing new in it', async () => {
  const measurements = [
    { metric: 'blood_pressure', value: 128, value2: 82, unit: 'mmHg', pulse: 64, note: 'Left arm' },
    { metric: 'glucose', value: 7.2, unit: 'mmol/L', meal: 'after_meal' },
    { metric: 'Waist', value: 91.5, unit: 'cm' },
  ].map((reading) => ({ ...reading, takenAt: '2026-02-10T06:45:00.000Z' }));
  const file = await read(
    Papa.unparse(measurements, { columns: [...new Set(measurements.flatMap(Object.keys))] }),
  );
  expect(file.readings.map(({ reading, takenAt }) => ({ ...reading, takenAt }))).toEqual(measurements);
  const { metrics } = await previewOf(file, { points: [], measurements }, CLOCK.zone);
  expect(metrics.map(({ duplicates }) => duplicates)).toEqual([1, 1, 1]);
});

describe('an imported value', () => {
  it('counts once beside its sample in another unit, and twice for another sample of the day', async () => {
    const records = await imported(
      results('2026-02-10;Glucose;5.8;mmol/L;4-6', '2026-02-10;Glucose;8.9;mmol/L;4-6'),
      POINTS,
    );
    expect(ownValuesOf(records).map(({ biomarker }) => biomarker.value)).toEqual([8.9]);
  });

  it('gives way to its review, even where that corrected it', async () => {
    const [record] = await imported(results('2026-08-11;eGFR;25;mL/min/1.73m²'));
    record.values['000'].sentAs = RESULTS[1].id;
    expect(ownValuesOf([record], [{ ...RESULTS[1], status: 'in_review' }])).toHaveLength(1);
    expect(ownValuesOf([record], RESULTS)).toEqual([]);
  });

  it('has an id of its own among thousands, in records that the server accepts', async () => {
    const records = await imported(
      results(...Array.from({ length: 2000 }, (_, day) => `${40_000 + day};TSH;2;mIU/L`)),
    );
    expect(new Set(ownValuesOf(records).map(({ biomarker }) => biomarker.id)).size).toBe(2000);
    expect(Math.max(...records.map((record) => JSON.stringify(record).length))).toBeLessThan(21_000);
  });
});
