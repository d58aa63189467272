import type { Comparator, Flag } from '../records/labFields';

export * from '../records/labFields';

export interface RangedValue {
  readonly value: number | null;
  readonly comparator: Comparator | null;
  readonly refLow: number | null;
  readonly refHigh: number | null;
  readonly refLowStrict?: boolean;
  readonly refHighStrict?: boolean;
}

/**
 * Where a value stands against its range, or null where the numbers can't tell. A value with a comparator is an
 * interval, and gets a flag only if all of the interval has it. A value on a limit is normal, unless the limit is strict.
 */
export function flagOf(row: RangedValue): Flag | null {
  const { value, comparator, refLow, refHigh, refLowStrict, refHighStrict } = row;
  if (value === null || (refLow === null && refHigh === null)) return null;
  const low = refLow ?? -Infinity;
  const high = refHigh ?? Infinity;
  const isLow =
    value < low || (value === low && (comparator === '<' || (refLowStrict && comparator !== '>')));
  const isHigh =
    value > high || (value === high && (comparator === '>' || (refHighStrict && comparator !== '<')));

  if (comparator === '<' || comparator === '<=') {
    if (isLow) return 'low';
    // Nothing is measured below zero, so a range from zero has no floor to fall through.
    return low <= 0 && !isHigh ? 'normal' : null;
  }
  if (comparator === '>' || comparator === '>=') {
    if (isHigh) return 'high';
    return refHigh === null && !isLow ? 'normal' : null;
  }
  if (isLow) return 'low';
  return isHigh ? 'high' : 'normal';
}
