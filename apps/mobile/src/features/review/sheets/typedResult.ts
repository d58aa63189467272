import { type Comparator, decimalsIn, type ReviewRow, type RowChange } from '@steadwell/domain/labs';
import { typedNumber } from '@steadwell/domain/text';
import { z } from 'zod';

const SIGN = /^\s*(<=|>=|[<>≤≥])/;
const COMPARATOR_OF_SIGN: Readonly<Record<string, Comparator>> = {
  '<': '<',
  '>': '>',
  '<=': '<=',
  '>=': '>=',
  '≤': '<=',
  '≥': '>=',
};

/** A number with the decimals that it was typed with, and any `<` or `>` before it. */
export const typedResult = z.string().transform((typed, context) => {
  const digits = typed.replace(SIGN, '').trim();
  const number = typedNumber.safeParse(digits);
  if (!number.success) context.addIssue({ code: 'custom', message: number.error.issues[0]?.message });
  return {
    value: number.data ?? 0,
    comparator: COMPARATOR_OF_SIGN[SIGN.exec(typed)?.[1] ?? ''] ?? null,
    decimals: /[.,](\d+)$/.exec(digits)?.[1]?.length ?? 0,
  };
});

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
