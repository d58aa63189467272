import { describe, expect, it } from 'vitest';

import { keepsFacts } from './keepsFacts';

const DRAFT =
  'Glucose is the sugar in your blood. Your result, 7.1 mmol/L, is above this report’s range of 3.9 to 5.5. ' +
  'It is down from 8 mmol/L in March. Your HbA1c is in range. Please contact your doctor today.';

describe('keepsFacts', () => {
  it('accepts other words for the same facts', () => {
    const reworded =
      'Your blood sugar of 7.1 mmol/l is higher than the normal range of 3.9-5.5. It has dropped from 8.0 mmol/L ' +
      'in March, and your A1c is normal. Do ring your doctor today.';
    expect(keepsFacts(DRAFT, reworded)).toBe(true);
  });

  it.each([
    ['×10⁹/L', true],
    ['x 10^9/L', true],
    ['× 10⁹/L', true],
    ['×10⁶/L', false],
  ])('takes %s for the unit ×10⁹/L, and for no figure: %s', (unit, isKept) => {
    expect(keepsFacts('Your count is 88 ×10⁹/L.', `The count is 88 ${unit}.`)).toBe(isKept);
  });

  it.each([
    ['a changed value', '7.1', '7.7'],
    ['a lost limit', ' of 3.9 to 5.5', ''],
    ['a value that trades places with a limit', /7\.1(.*)5\.5/, '5.5$17.1'],
    ['an added dose', 'today.', 'today. Take 500 mg.'],
    ['a changed unit', '7.1 mmol/L', '7.1 mg/dL'],
    ['an added sign', '7.1', '-7.1'],
    ['an added comparator', '7.1', 'less than 7.1'],
    ['a comparator as a symbol', '7.1', '<7.1'],
    ['a turned flag', 'above', 'below'],
    ['a flag made normal', 'above', 'within'],
    ['a denied flag', 'is above', "isn't above"],
    ['a turned change', 'down from', 'up from'],
    ['a turned claim about another result', 'in range', 'low'],
    ['a lost call to act', ' today', ' some time'],
    ['an empty reply', /.*/, ''],
  ])('refuses %s', (_change, part, replacement) => {
    expect(keepsFacts(DRAFT, DRAFT.replace(part, replacement))).toBe(false);
  });
});
