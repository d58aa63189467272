import type { Biomarker, LabResult } from '@steadwell/domain/labs';
import { setDisplay } from '@steadwell/domain/text';
import { samplePoints } from '@steadwell/domain/trends';
import Papa from 'papaparse';

import { resultsCsv } from './resultsCsv';

function exported(fields: Partial<Biomarker>, status = 'ready') {
  const row = {
    name: 'Test',
    printedName: 'Test',
    value: 1,
    unit: '',
    refLow: null,
    refHigh: null,
    refText: null,
    flag: null,
    ...fields,
  };
  const result = {
    id: 'abcdef12',
    status,
    sampleDate: '2027-05-04',
    fasting: null,
    biomarkers: [row],
  } as LabResult;
  return Papa.parse<Record<string, string>>(resultsCsv(samplePoints([result])), { header: true }).data;
}

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1', '=1+1\n2'])(
  'keeps %j from running as a formula',
  (printedName) => {
    expect(exported({ printedName })[0]['Printed name']).toBe(`'${printedName}`);
  },
);

it('keeps a negative number a number, and commas, quotes and µ as they are', () => {
  expect(
    exported({ printedName: 'Base excess, "BE"', value: -2.5, comparator: '<', unit: 'µmol/L' }),
  ).toMatchObject([
    {
      'Sample date': '2027-05-04',
      'Printed name': 'Base excess, "BE"',
      Comparator: '<',
      Value: '-2.5',
      Unit: 'µmol/L',
    },
  ]);
});

it('says that a sample was fasting where only its printed name does', () => {
  expect(exported({ printedName: 'Fasting glucose' })).toMatchObject([{ Fasting: 'true' }]);
});

it('writes decimal commas and printed zeros for a spreadsheet that expects them', () => {
  setDisplay({ decimalMark: ',' });
  const rows = exported({ value: -2.5, printedDecimals: { value: 2 } });
  setDisplay({});
  expect(rows).toMatchObject([{ 'Sample date': '2027-05-04', Value: '-2,50' }]);
});

it('leaves out a result that is not approved', () => {
  expect(exported({}, 'in_review')).toEqual([]);
});
