import { aReviewRow } from '../../../../test/labResults';
import { type Cell, cellChange, CELLS, cellText } from './cells';

const NEGATIVE = aReviewRow({ value: null, text: 'Negative' });

function fieldsAfter(cell: Cell, typed: string, row = aReviewRow()) {
  const { id, ...fields } = cellChange(row, cell, typed)!;
  return fields;
}

describe('a cell that is edited in place', () => {
  it.each(CELLS)('saves nothing when its %s is left as it was', (cell) => {
    for (const row of [aReviewRow(), NEGATIVE]) expect(cellChange(row, cell, cellText(row, cell))).toBeNull();
  });

  it.each([
    ['result', ' 5,1', { value: 5.1, comparator: null }],
    ['result', '<0.50', { value: 0.5, comparator: '<', printedDecimals: { value: 2 } }],
    ['result', 'Haemolysed', { text: 'Haemolysed' }],
    ['range', '3,5 – 5,1', { refLow: 3.5, refHigh: 5.1, refLowStrict: false, refHighStrict: false }],
    ['range', '-2 to 2', { refLow: -2, refHigh: 2, refLowStrict: false, refHighStrict: false }],
    ['range', '<5.7', { refLow: null, refHigh: 5.7, refHighStrict: true }],
    ['range', '≥ 60', { refLow: 60, refHigh: null, refLowStrict: false }],
    ['range', 'Negative', { refLow: null, refHigh: null, refText: 'Negative' }],
    ['range', '', { refLow: null, refHigh: null, refText: null }],
  ] as const)('reads the %s "%s"', (cell, typed, fields) => {
    expect(fieldsAfter(cell, typed)).toEqual(fields);
  });

  it('takes a titre only where the result is in words already', () => {
    expect(fieldsAfter('result', '1:80', NEGATIVE)).toEqual({ text: '1:80' });
  });

  it.each([
    ['result', '7.l', /Enter a number/],
    ['result', 'l7', /Enter a number/],
    ['result', '', /Enter a number/],
    ['range', '5.1-3.5', /lower limit is above/],
    ['range', '5.1', /Type a range like/],
  ] as const)('refuses the %s "%s"', (cell, typed, message) => {
    expect(() => fieldsAfter(cell, typed)).toThrow(message);
  });
});
