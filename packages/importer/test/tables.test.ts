import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { readSource } from '../src';
import { fixture, linesOf, read, results } from './read';
import { workbook } from './workbook';

describe('a table', () => {
  it('gives each row’s value with its test and range', async () => {
    const { values, skipped, questions } = await read(fixture('resultPerRow.csv'));
    expect([values.length, skipped, questions]).toEqual([8, [], []]);
    expect(values[0]).toMatchObject({
      test: { code: '14749-6', unit: 'mmol/L' },
      entry: { sampleDate: '2024-01-15', value: 5.4, refLow: 3.9, refHigh: 5.5 },
    });
    expect(values[3].entry).toMatchObject({ value: 52, refLow: 60, refLowStrict: true, refHigh: undefined });
    expect(values[4].entry).toMatchObject({ value: 104, standard: 5.773 });
    expect(values[5].entry).toMatchObject({ value: 0.5, comparator: '<', refHigh: 5 });
  });

  it('gives the same values in any layout, with any delimiter, date form, decimal mark or title', async () => {
    const TESTS = [
      ['Glucose', 'mmol/L'],
      ['Potassium', 'mmol/L'],
      ['TSH', 'mIU/L'],
    ];
    const DATES = ['2024-01-15', '2024-06-03', '2025-02-20'];
    const spellings = fc.constantFrom(
      ['sv'],
      ['de'],
      ['en-GB'],
      ['en-US'],
      ['en-US', 'full'],
      ['fr', 'long'],
    );
    const tenths = fc.array(fc.integer({ min: 30, max: 70 }), { minLength: 9, maxLength: 9 });
    const titles = fc.constantFrom(
      [],
      [['My results, since 2024'], []],
      [
        ['Born', '1970-05-04'],
        ['Exported', '2026-01-01'],
      ],
    );
    const property = fc.asyncProperty(
      spellings,
      tenths,
      titles,
      fc.constantFrom(...',;\t|'),
      fc.constantFrom(...'.,'),
      async ([locale, dateStyle], numbers, title, delimiter, mark) => {
        const days = DATES.map((date) =>
          new Date(date).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' }),
        );
        const cell = (test, day) => String(numbers[3 * test + day] / 10).replace('.', mark);
        const layouts = [
          [
            ['Test', 'Result', 'Units', 'Collected'],
            ...TESTS.flatMap(([name, unit], t) => days.map((day, d) => [name, cell(t, d), unit, day])),
          ],
          [['', 'Unit', ...days], ...TESTS.map((test, t) => [...test, ...days.map((_, d) => cell(t, d))])],
          [
            ['Date', ...TESTS.map(([name, unit]) => `${name} (${unit})`)],
            ...days.map((day, d) => [day, ...TESTS.map((_, t) => cell(t, d))]),
          ],
        ];
        const wanted = TESTS.flatMap(([name, unit], t) =>
          DATES.map((date, d) => `${date} ${name} ${numbers[3 * t + d] / 10} ${unit}`),
        );
        for (const rows of layouts)
          expect((await linesOf(Papa.unparse([...title, ...rows], { delimiter }))).sort()).toEqual(
            wanted.sort(),
          );
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 60 });
  });

  it.each([
    ['a date written once for its rows', results('2024-01-15;Sodium;140;mmol/L', ';TSH;2;mIU/L')],
    [
      'a date in the title',
      'Born: 1970-05-04\nCollected: 15 Jan 2024\nTest,Result\nSodium,140 mmol/L\nTSH,2 mIU/L H',
    ],
    ['a row of units', 'Date,Sodium,TSH\n,mmol/L,mIU/L\n2024-01-15,140,2'],
    ['its units twice', 'Date,Sodium (mmol/L),TSH (mIU/L)\n,mmol/L,-\n2024-01-15,140,2'],
    ['full-width signs', 'Date,Sodium（mmol/L）,ＴＳＨ (mIU/L)\n2024-01-15,１４０,2'],
    [
      'words where a number belongs',
      'Date,Sodium (mmol/L),TSH (mIU/L),Potassium (mmol/L),Mood\n2024-01-15,140,2,inf,fine',
    ],
    ['a unit after each test', 'Date,Sodium,Sodium unit,TSH,Unit\n2024-01-15,140,mmol/L,2,mIU/L'],
    ['dates that lost their format', results('45306;Sodium;140;mmol/L', '20240115;TSH;2;mIU/L')],
    ['marks for tests not done', 'Test,15.01.2024,16.01.2024\nSodium [mmol/L],140,-\nTSH mIU/L,2,n/a'],
  ])('may have %s', async (_, file) => {
    expect(await linesOf(file)).toEqual(['2024-01-15 Sodium 140 mmol/L', '2024-01-15 TSH 2 mIU/L']);
  });

  it('takes new dates from a second table under the first', async () => {
    const file = 'Test,2023-01-15,\nTSH (mIU/L),1\n\nTest,2024-01-15,2024-02-15\nTSH (mIU/L),2,3';
    expect(await linesOf(file)).toEqual([
      '2023-01-15 TSH 1 mIU/L',
      '2024-01-15 TSH 2 mIU/L',
      '2024-02-15 TSH 3 mIU/L',
    ]);
  });

  it('keeps a urine test under its heading off the line of the blood test', async () => {
    const { values } = await read('Test,Unit,2024-01-15\nCreatinine,µmol/L,80\nUrine,,\nCreatinine,mmol/L,9');
    expect(values.map(({ test }) => test.name)).toEqual(['Creatinine', expect.stringMatching(/urine/i)]);
  });

  it('says where and why a value is left out', async () => {
    const { values, skipped } = await read(
      results(
        '2024-02-30;TSH;2;mIU/L',
        '2031-01-15;TSH;2;mIU/L',
        '2024-01-15;TSH;pending;mIU/L',
        '2024-01-15;TSH;2..1;mIU/L',
        ';TSH;2;mIU/L',
        '2024-01-15;TSH;2;1;mIU/L;0-4',
        '2024-01-15;TSH;05-Apr;mIU/L',
      ),
    );
    expect(values).toEqual([]);
    expect(skipped.map(({ place, reason }) => `${place}: ${reason}`).sort()).toEqual([
      'Row 2: “2024-02-30” is not a date with a day, a month and a year.',
      'Row 3: 15 Jan 2031 is in the future.',
      'Row 4: “pending” is not a result.',
      'Row 5: “2..1” can’t be read as a number.',
      'Row 6: It has no date.',
      expect.stringMatching(/^Row 7: It has more cells than/),
      'Row 8: “05-Apr” can’t be read as a number.',
    ]);
  });

  it('lets no range in another unit, or for other people, decide a flag', async () => {
    const { values } = await read(
      results('2024-01-15;Glucose;5;mmol/L;70-99 mg/dL', '2024-01-15;Hb;13;g/dL;12-16 F, 14-18 M'),
    );
    expect(values.map(({ entry }) => [entry.refLow, entry.refText])).toEqual([
      [undefined, '70-99 mg/dL'],
      [undefined, '12-16 F, 14-18 M'],
    ]);
  });

  it('loses no row of a long file with line breaks in its cells', async () => {
    const rows = Array.from(
      { length: 6000 },
      (_, day) => `${31_000 + day},Sodium,140,"a note,\nin two lines"`,
    );
    const { values, skipped } = await read(['Date,Test,Value,Note', ...rows].join('\r\n'));
    expect([new Set(values.map(({ entry }) => entry.sampleDate)).size, values.length, skipped]).toEqual([
      6000,
      6000,
      [],
    ]);
  });
});

describe('a workbook', () => {
  it('is read sheet by sheet, with its dates, numbers and percentages as they show', async () => {
    const file = workbook({
      About: [['Kept by me']],
      Blood: [
        ['Date', 'TSH (mIU/L)', 'HbA1c'],
        [new Date('2024-03-04'), 1.1 + 0.025, { percent: 5.7 }],
      ],
      Older: [
        ['Test', 'Unit', new Date('2020-01-02')],
        ['CRP', 'mg/L', '<0.5'],
      ],
    });
    expect(await linesOf(file)).toEqual([
      '2024-03-04 TSH 1.125 mIU/L',
      '2024-03-04 HbA1c 5.7 %',
      '2020-01-02 CRP <0.5 mg/L',
    ]);
    expect((await read(file)).skipped).toMatchObject([{ place: 'About' }]);
  });

  it('gives each of thousands of values its own sheet and row, across gaps and beside small sheets', async () => {
    const table = (count) => [
      ['Date', 'Test', 'Value'],
      ...Array.from({ length: count }, (_, index) =>
        index % 3 === 1 ? [] : [new Date('2024-03-04'), 'TSH', index + 2],
      ),
    ];
    const sheets = { First: table(3), Long: table(4000), Between: table(3), Longer: table(5000) };
    const { values } = await readSource(workbook(sheets));

    expect(values.map(({ place, date, value }) => `${place}: ${date} ${value}`)).toEqual(
      Object.entries(sheets).flatMap(([name, [, ...rows]]) =>
        rows.flatMap(([, , row]) => (row ? `${name}, row ${row}: 2024-03-04T00:00 ${row}` : [])),
      ),
    );
  });

  it('is read whole where a long sheet prefixes its tags, and numbers only some of its rows', async () => {
    const text = (address, words) =>
      `<x:c t="inlineStr" r="${address}"><x:is><x:t>${words}</x:t></x:is></x:c>`;
    const numbers = Array.from({ length: 3000 }, (_, index) => index + 2);
    const rows = numbers.map(
      (row) =>
        `<x:row spans="1:2"${row % 7 ? '' : ` r="${row}"`} x14ac:dyDescent="0.25">${text(`A${row}`, '2024-03-04')}` +
        `<x:c r="B${row}" s="2"><x:v>${row / 100}</x:v></x:c></x:row>`,
    );
    const heading = `<x:row>${text('A1', 'Date')}${text('B1', 'HbA1c')}</x:row>`;
    const { values } = await readSource(workbook({ Blood: heading + rows.join('') }));

    expect(values.map(({ place, value }) => [place, value])).toEqual(
      numbers.map((row) => [`Row ${row}`, `${row.toExponential()} %`]),
    );
  });
});

describe('measurements', () => {
  const readingsOf = async (...given) =>
    (await read(...given)).readings.map(({ reading, takenAt }) => ({ ...reading, takenAt }));

  it('come from columns of weight and blood pressure beside lab tests', async () => {
    expect((await readingsOf(fixture('datesDown.csv'))).slice(0, 2)).toMatchObject([
      { metric: 'weight', value: 81.5, unit: 'kg', takenAt: '2024-01-15T11:00:00.000Z' },
      { metric: 'blood_pressure', value: 138, value2: 88 },
    ]);
  });

  it('are converted to the stored unit, and keep their time', async () => {
    const file = 'Date,Time,Weight,BP,Home glucose (mg/dL)\n2024-07-15,7:30 pm,11 st 5 lb,120/80,99';
    expect(await readingsOf(file)).toMatchObject([
      { value: expect.closeTo(72.12), unit: 'kg', takenAt: '2024-07-15T17:30:00.000Z' },
      { value: 120, value2: 80 },
      { metric: 'glucose', value: expect.closeTo(5.5), unit: 'mmol/L' },
    ]);
  });

  it('never pair the halves of different blood pressures', async () => {
    const { readings, skipped } = await read(
      'Date,Systolic,Diastolic\n2024-01-15,150,\n2024-01-15,120,80\n2024-01-16,700,80',
    );
    expect(readings).toMatchObject([{ reading: { value: 120, value2: 80 } }]);
    expect(skipped.map(({ reason }) => reason)).toEqual([
      'A blood pressure needs both of its numbers.',
      'Systolic must be between 60 and 260 mmHg.',
    ]);
  });
});
