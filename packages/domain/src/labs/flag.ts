export const COMPARATORS = ['<', '<=', '>', '>='] as const;
export type Comparator = (typeof COMPARATORS)[number];

/** `abnormal` is for results in words, which have no direction. */
export const FLAGS = ['low', 'normal', 'high', 'abnormal'] as const;
export type Flag = (typeof FLAGS)[number];

export interface RangedValue {
  readonly value: number | null;
  readonly comparator: Comparator | null;
  readonly refLow: number | null;
  readonly refHigh: number | null;
}

/**
 * Where a value stands against its range, or null where the numbers can't tell. A value with a comparator is an
 * interval, and gets a flag only if all of the interval has it.
 */
export function flagOf({ value, comparator, refLow, refHigh }: RangedValue): Flag | null {
  if (value === null || (refLow === null && refHigh === null)) return null;
  const low = refLow ?? -Infinity;
  const high = refHigh ?? Infinity;

  if (comparator === '<' || comparator === '<=') {
    if (value < low || (value === low && comparator === '<')) return 'low';
    // Nothing is measured below zero, so a range from zero has no floor to fall through.
    return low <= 0 && value <= high ? 'normal' : null;
  }
  if (comparator === '>' || comparator === '>=') {
    if (value > high || (value === high && comparator === '>')) return 'high';
    return refHigh === null && value >= low ? 'normal' : null;
  }
  if (value < low) return 'low';
  return value > high ? 'high' : 'normal';
}
