import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { COMPARATORS, flagOf } from './flag';

describe('flagOf', () => {
  it.each([
    [3.8, 'low'],
    [3.9, 'normal'],
    [5.5, 'normal'],
    [7.1, 'high'],
  ])('finds %s against 3.9–5.5 %s', (value, flag) => {
    expect(flagOf({ value, comparator: null, refLow: 3.9, refHigh: 5.5 })).toBe(flag);
  });

  it('leaves the other side of a one-sided range open', () => {
    expect(flagOf({ value: 52, comparator: null, refLow: 60, refHigh: null })).toBe('low');
    expect(flagOf({ value: 900, comparator: null, refLow: 60, refHigh: null })).toBe('normal');
    expect(flagOf({ value: -3, comparator: null, refLow: null, refHigh: 5 })).toBe('normal');
  });

  it('gives no flag without a range or without a number', () => {
    expect(flagOf({ value: 5, comparator: null, refLow: null, refHigh: null })).toBeNull();
    expect(flagOf({ value: null, comparator: null, refLow: 1, refHigh: 2 })).toBeNull();
  });

  it.each([
    ['<', 0.5, null, 5, 'normal'],
    ['<', 0.5, 0, 5, 'normal'],
    ['<', 0.4, 0.4, 4, 'low'],
    ['<=', 0.4, 0.4, 4, null],
    ['<', 10, null, 5, null],
    ['>', 1000, null, 1000, 'high'],
    ['>=', 1000, null, 1000, null],
    ['>', 90, 60, null, 'normal'],
    ['>', 50, 60, null, null],
  ])('takes %s%s against %s to %s as an interval: %s', (comparator, value, refLow, refHigh, flag) => {
    expect(flagOf({ value, comparator, refLow, refHigh })).toBe(flag);
  });

  it('flags an interval only as every number inside it would be flagged', () => {
    const limit = fc.option(fc.nat(20));
    const property = fc.property(
      fc.record({ value: fc.integer({ min: 1, max: 20 }), comparator: fc.constantFrom(...COMPARATORS) }),
      fc
        .record({ refLow: limit, refHigh: limit })
        .filter((range) => (range.refLow ?? 0) <= (range.refHigh ?? 20)),
      fc.double({ min: 0.01, max: 0.99, noNaN: true }),
      ({ value, comparator }, range, share) => {
        const inside = comparator.startsWith('<') ? value * share : value / share;
        const exact = flagOf({ ...range, value: inside, comparator: null });
        expect([null, exact]).toContain(flagOf({ ...range, value, comparator }));
      },
    );
    fc.assert(property, { seed: 5, numRuns: 1000 });
  });
});

describe('a strict limit', () => {
  const below = { refLow: null, refHigh: 5.7, refHighStrict: true };
  const above = { refLow: 59, refHigh: null, refLowStrict: true };

  it.each([
    [5.7, null, below, 'high'],
    [5.6, null, below, 'normal'],
    [5.7, '<', below, 'normal'],
    [5.7, '<=', below, null],
    [5.7, '>=', below, 'high'],
    [59, null, above, 'low'],
    [60, null, above, 'normal'],
    [59, '>', above, 'normal'],
    [59, '>=', above, null],
  ])('excludes itself: %s with comparator %s against %o is %s', (value, comparator, range, flag) => {
    expect(flagOf({ value, comparator, ...range })).toBe(flag);
  });
});
