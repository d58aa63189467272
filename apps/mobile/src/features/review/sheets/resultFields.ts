import { decimalsIn, type ReviewRow, type RowChange, type typedResult } from '@steadwell/domain/labs';
import type { z } from 'zod';

/** The decimals are sent only where they say more than the number does, as in 6.0, or no longer hold. */
export function resultFields(
  { value, comparator, decimals }: z.output<typeof typedResult>,
  row: ReviewRow | undefined,
): Pick<RowChange, 'value' | 'comparator' | 'printedDecimals'> {
  const assumed = (value === row?.value ? row.printedDecimals?.value : undefined) ?? decimalsIn(value);
  return {
    value,
    comparator,
    ...(decimals !== assumed && { printedDecimals: { ...row?.printedDecimals, value: decimals } }),
  };
}
