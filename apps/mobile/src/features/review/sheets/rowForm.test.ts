import type { ReviewRow } from '@steadwell/domain/labs';

import { aReviewRow } from '../../../../test/labResults';
import { derivedFlag, rowChange, rowFormSchema, rowInput } from './rowForm';

function changeAfter(typed: object, row: ReviewRow = aReviewRow()) {
  const { id, confirmed, ...fields } = rowChange(
    row.id,
    row,
    rowFormSchema.parse({ ...rowInput(row), ...typed }),
  );
  return fields;
}

describe("the reviewer's row form", () => {
  it('sends no field that was left alone', () => {
    expect(changeAfter({})).toEqual({});
  });

  it.each([
    [' 5,1 ', { value: 5.1 }],
    ['< 0.5', { value: 0.5, comparator: '<' }],
    ['≥30', { value: 30, comparator: '>=' }],
  ])('reads the result "%s"', (result, fields) => {
    expect(changeAfter({ result })).toEqual(fields);
  });

  it.each([
    [{ result: '7.l' }, /Enter a number/],
    [{ result: '' }, /Enter a number/],
    [{ result: '1,250' }, /two ways/],
    [{ refHigh: '2' }, /below the lower limit/],
  ])('refuses %o', (typed, message) => {
    expect(() => changeAfter(typed)).toThrow(message);
  });

  it('sends no old flag when the numbers no longer give one', () => {
    expect(changeAfter({ refLow: '', refHigh: '' })).toEqual({ refLow: null, refHigh: null });
  });

  it('sends a flag for a result in words only if the reviewer chose one', () => {
    const row = aReviewRow({ value: null, text: 'Negative', flag: 'normal' });

    expect(changeAfter({ result: 'Positive' }, row)).toEqual({ text: 'Positive' });
    expect(changeAfter({ result: 'None', flag: 'normal' }, row)).toEqual({ text: 'None', flag: 'normal' });
  });

  it('asks for the draft when the explanation is cleared', () => {
    expect(changeAfter({ explanation: ' ' })).toEqual({ explanation: null });
  });

  it('shows the flag of what is typed', () => {
    expect(derivedFlag({ ...rowInput(aReviewRow()), result: '3,1' })).toBe('low');
  });
});
