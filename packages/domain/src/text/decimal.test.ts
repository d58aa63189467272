import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';

import { optionalTypedNumber, typedNumber } from './decimal';
import { setDisplay } from './display';

afterEach(() => setDisplay({}));

test.each([
  ['72.4', 72.4],
  ['72,4', 72.4],
  [' 72,40 ', 72.4],
  ['0,125', 0.125],
  [',5', 0.5],
  ['80.', 80],
  ['10 000', 10_000],
  ['−2', -2],
])('"%s" is read as %d', (typed, value) => expect(typedNumber.parse(typed)).toBe(value));

test.each(['abc', '7 2', '1.2.3', '1e3', '0x10', '-', ''])('"%s" is refused', (typed) => {
  expect(typedNumber.safeParse(typed).error?.issues[0]?.message).toMatch(/^Enter a number/);
});

test('a comma before three digits is refused with both readings', () => {
  expect(typedNumber.safeParse('8,500').error?.issues[0]?.message).toBe(
    '8,500 can be read two ways. Type 8500 or 8.500.',
  );
});

test('where the comma is the decimal mark, it is the point before three digits that is asked about', () => {
  setDisplay({ decimalMark: ',' });
  expect(typedNumber.safeParse('1.500').error?.issues[0]?.message).toBe(
    '1.500 can be read two ways. Type 1500 or 1,500.',
  );
  expect(['1,500', '1.5'].map((typed) => typedNumber.parse(typed))).toEqual([1.5, 1.5]);
});

test('an empty optional field is null', () => {
  expect(optionalTypedNumber.parse('  ')).toBeNull();
});

test('a decimal comma gives the same number as a point', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e7, max: 1e7 }),
      fc.integer({ min: 0, max: 2 }),
      (hundredths, decimals) => {
        const typed = (hundredths / 100).toFixed(decimals);
        expect(typedNumber.parse(typed.replace('.', ','))).toBe(Number(typed));
      },
    ),
    { seed: 11 },
  );
});
