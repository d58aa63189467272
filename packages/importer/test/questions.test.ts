import { describe, expect, it } from 'vitest';

import { linesOf, read, results } from './read';

describe('a file that could mean two things', () => {
  it.each([
    ['dates', results('03/04/2024;TSH;2;mIU/L'), 'monthFirst', '2024-03-04 TSH 2 mIU/L'],
    ['dates', results('24-01-15;TSH;2;mIU/L'), 'yearFirst', '2024-01-15 TSH 2 mIU/L'],
    ['decimals', results('2024-01-15;Ferritin;1,250;µg/L'), 'point', '2024-01-15 Ferritin 1250 µg/L'],
    ['unit:Glucose', results('2024-01-15;Glucose;30;;10-40'), 'mg/dL', '2024-01-15 Glucose 30 mg/dL'],
    ['unit:Sodium:mol', results('2024-01-15;Sodium;140;mol'), 'mmol/L', '2024-01-15 Sodium 140 mmol/L'],
    [
      'unlikely:Potassium:mmol/L',
      results('2024-01-15;Potassium;45;mmol/L'),
      'keep',
      '2024-01-15 Potassium 45 mmol/L',
    ],
    ['origin:Glucose', 'Date,Glucose (mg/dL)\n2024-01-15,99', 'lab', '2024-01-15 Glucose 99 mg/dL'],
    ['person', 'Patient,Date,TSH (mIU/L)\nAnn,2024-01-15,1\nBo,2024-01-15,2', 'Bo', '2024-01-15 TSH 2 mIU/L'],
  ])('gives nothing until “%s” is answered', async (id, file, answer, line) => {
    expect(await read(file)).toMatchObject({ values: [], readings: [], questions: [{ id }] });
    expect(await linesOf(file, { [id]: answer })).toEqual([line]);
  });

  it('asks nothing where another row settles it', async () => {
    const file = results('03/04/2024;TSH;1,250;mIU/L', '27/04/2024;TSH;0,9;mIU/L');
    expect(await linesOf(file)).toEqual(['2024-04-03 TSH 1.25 mIU/L', '2024-04-27 TSH 0.9 mIU/L']);
  });

  it('asks where its rows contradict each other', async () => {
    const file = results(
      '03/04/2024;TSH;1,250;mIU/L',
      '27/04/2024;TSH;0,9;mIU/L',
      '04/28/2024;TSH;0.9;mIU/L',
    );
    expect((await read(file)).questions.map(({ id }) => id)).toEqual(['dates', 'decimals']);
  });

  it('adds a missing unit only where one alone is possible, and never that of a weight', async () => {
    const { values, questions } = await read('Date,Sodium,Weight\n2024-01-15,140,150');
    expect(values).toMatchObject([{ test: { unit: 'mmol/L' }, isUnitAdded: true }]);
    expect(questions).toMatchObject([{ id: 'unit:Weight' }]);
  });
});

describe('a value past a critical limit', () => {
  it.each([
    ['2026-09-28;Potassium;6.0;mmol/L', 'high'],
    ['2026-09-28;Potassium;5.9;mmol/L', undefined],
    ['2026-09-28;Glucose;38;mg/dL;70-99', 'low'],
    ['2026-09-28;hs Troponin T;60;ng/L', 'high'],
    ['2026-09-28;hs Troponin T;<50;ng/L', undefined],
    ['2021-09-28;Potassium;6.8;mmol/L', undefined],
  ])('is marked while it is recent: %s', async (row, side) => {
    expect((await read(results(row))).values[0].entry.critical).toBe(side);
  });
});
