import { currentConcerns } from '@steadwell/domain/health';
import type { Biomarker, LabResult } from '@steadwell/domain/labs';
import {
  buildTrends,
  changeAt,
  changeTo,
  type OwnValue,
  sampleNotes,
  samplePoints,
  timingOf,
} from '@steadwell/domain/trends';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { DraftRow } from '../src';
import { numberRow } from './draftRows';
import { readyResult } from './labResults';

const ldl = (value: number) => numberRow('LDL cholesterol', value, 'mmol/L', [null, 3]);
const salts = (sodium: number, potassium: number, chloride: number, urea: number) => [
  numberRow('Sodium', sodium, 'mmol/L', [135, 145]),
  numberRow('Potassium', potassium, 'mmol/L', [3.5, 5.1]),
  numberRow('Chloride', chloride, 'mmol/L', [98, 107]),
  numberRow('Urea', urea, 'mmol/L', [2.5, 7.8]),
];

function withRows(result: LabResult, ...fields: object[]): LabResult {
  return { ...result, biomarkers: result.biomarkers!.map((row, index) => ({ ...row, ...fields[index] })) };
}

function typed(sampleDate: string, row: DraftRow): OwnValue {
  return { sampleDate, biomarker: readyResult(sampleDate, [row]).biomarkers![0]! };
}

function valuesOfOneDay(first: DraftRow[], second: DraftRow[]) {
  const later = readyResult('2026-08-03', second, { reviewedAt: '2026-08-05T09:00:00.000Z' });
  return samplePoints([later, readyResult('2026-08-03', first)]).map(({ biomarker }) => biomarker.value);
}

describe('one sample is one point', () => {
  it('for a preliminary and a final report, which both show the change since the sample before', () => {
    const august = [readyResult('2026-08-03', [ldl(2.8)]), readyResult('2026-08-03', [ldl(2.8)])];
    const trend = buildTrends([readyResult('2026-02-02', [ldl(4.4)]), ...august]).get('ldl')!;
    expect(trend.points).toHaveLength(2);
    for (const id of [undefined, ...august.map((result) => result.id)])
      expect(changeAt(trend, id)?.sentence).toMatch(/^Down 1.6 mmol\/L since 2 Feb 2026/);
  });

  it('where the final report corrects a value, unless that would hide a flag', () => {
    expect(valuesOfOneDay(salts(140, 4.1, 101, 5), salts(140, 4.3, 101, 5))).toEqual([140, 4.3, 101, 5]);
    expect(valuesOfOneDay(salts(140, 6.2, 101, 5), salts(140, 4.3, 101, 5))).toEqual([6.2, 140, 4.3, 101, 5]);
  });

  it('but two samples of one day stay two, even where a value is the same in both', () => {
    expect(valuesOfOneDay(salts(140, 4.1, 101, 5), salts(140, 4.6, 103, 5.8))).toHaveLength(8);
  });

  it('for an earlier column, which is a point of its own only where its report is missing', () => {
    const earlierColumns = [
      { sampleDate: '2026-02-02', value: 4.4, comparator: null },
      { sampleDate: '2025-06-01', value: 4.9, comparator: null },
    ];
    const cumulative = ['2026-08-03', '2026-11-02'].map((date) =>
      withRows(readyResult(date, [ldl(2.8)]), { earlierColumns }),
    );
    expect(samplePoints([...cumulative, readyResult('2026-02-02', [ldl(4.4)])])).toMatchObject([
      { sampleDate: '2025-06-01', source: 'earlierColumn', biomarker: { value: 4.9, flag: 'high' } },
      { sampleDate: '2026-02-02', source: 'report' },
      { sampleDate: '2026-08-03' },
      { sampleDate: '2026-11-02' },
    ]);
  });

  it('for the patient’s copy in any unit, which the reviewed value outranks', () => {
    const own = [
      typed('2026-08-03', numberRow('LDL cholesterol', 110, 'mg/dL')),
      typed('2026-08-03', ldl(2.8)),
      typed('2026-09-01', ldl(2.5)),
      typed('2026-09-01', ldl(2.5)),
    ];
    const points = samplePoints([readyResult('2026-08-03', [ldl(2.84)])], own);
    expect(points.map((point) => [point.biomarker.value, sampleNotes(point)])).toEqual([
      [2.84, ''],
      [2.5, 'Entered by you'],
    ]);
  });

  it('however often a report is uploaded again or imported from our own export', () => {
    const value = fc.integer({ min: 1, max: 400 });
    const reports = fc.uniqueArray(fc.tuple(fc.integer({ min: 10, max: 28 }), value, value, value, value), {
      selector: ([day]) => day,
      maxLength: 4,
    });
    const property = fc.property(reports, (all) => {
      const upload = () => all.map(([day, ...values]) => readyResult(`2026-08-${day}`, salts(...values)));
      const once = samplePoints(upload());
      const shown = ({ sampleDate, source, biomarker }: (typeof once)[number]) => [
        sampleDate,
        source,
        biomarker.value,
      ];
      expect(samplePoints([...upload(), ...upload().reverse()], once).map(shown)).toEqual(once.map(shown));
    });
    fc.assert(property, { seed: 41, numRuns: 40 });
  });
});

describe('samples of one day', () => {
  it.each([
    ['Fasting glucose', 'fasting'],
    ['Glucose (non-fasting)', 'random'],
    ['Cortisol (4 p.m.)', '16:00'],
    ['Cortisol 8:30 AM', '08:30'],
    ['Cortisol 8 Uhr', '08:00'],
    ['Cortisol AM', 'morning'],
    ['Insulin 2 h', 'at 120 min'],
    ['Urine protein, 24 h', null],
    ['Anti-PM/Scl', null],
    ['ANA 1:160', null],
    ['CA 19-9', null],
  ])('read the timing of "%s" as %s', (printedName, timing) => {
    expect(timingOf({ printedName, name: '' } as Biomarker)).toBe(timing);
  });

  it('keep a high fasting glucose flagged beside a later normal one', () => {
    const rows = [
      numberRow('Fasting glucose', 7.4, 'mmol/L', [3.9, 5.5]),
      numberRow('Glucose', 7.4, 'mmol/L', [3.9, 7.8]),
    ];
    const trends = [...buildTrends([readyResult('2026-08-03', rows, { fasting: true })]).values()];
    expect(trends[0]!.points.map(sampleNotes)).toEqual(['Fasting', '']);
    expect(
      currentConcerns({
        trends,
        results: [],
        series: [],
        missed: [],
        circumstances: { pregnant: false },
        now: new Date(),
      }),
    ).toMatchObject([{ trend: { latest: { timing: 'fasting', biomarker: { flag: 'high' } } } }]);
  });

  it('compare each timed cortisol with its like, and flag the high one', () => {
    const day = (date: string, morning: number, evening: number, at: string) =>
      withRows(
        readyResult(date, [
          numberRow('Cortisol', morning, 'nmol/L', [170, 540]),
          numberRow('Cortisol', evening, 'nmol/L', [60, 330]),
        ]),
        { timing: at },
        { timing: '16:00' },
      );
    const trend = buildTrends([
      day('2026-02-02', 500, 210, '08:00'),
      day('2026-08-03', 700, 200, '08:20'),
    ]).get('cortisol')!;
    expect(trend.latest).toMatchObject({ timing: '08:20', biomarker: { flag: 'high' } });
    expect(trend.points.map((point) => changeTo(trend, point)?.headline)).toEqual([
      undefined,
      undefined,
      'Up 200 nmol/L',
      'Down 10 nmol/L',
    ]);
  });
});
