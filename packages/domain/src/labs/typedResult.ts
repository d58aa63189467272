import { z } from 'zod';

import { typedNumber } from '../text';
import type { Comparator } from './flag';

const SIGN = /^\s*(<=|>=|[<>≤≥])/;
const COMPARATOR_OF_SIGN: Readonly<Record<string, Comparator>> = {
  '<': '<',
  '>': '>',
  '<=': '<=',
  '>=': '>=',
  '≤': '<=',
  '≥': '>=',
};

/** The comparator that a text starts with. */
export function comparatorOf(text: string): Comparator | undefined {
  return COMPARATOR_OF_SIGN[SIGN.exec(text)?.[1] ?? ''];
}

/** A number with the decimals that it was typed with, and any `<` or `>` before it. */
export const typedResult = z.string().transform((typed, context) => {
  const digits = typed.replace(SIGN, '').trim();
  const number = typedNumber.safeParse(digits);
  if (!number.success) context.addIssue({ code: 'custom', message: number.error.issues[0]?.message });
  return {
    value: number.data ?? 0,
    comparator: comparatorOf(typed) ?? null,
    decimals: /[.,](\d+)$/.exec(digits)?.[1]?.length ?? 0,
  };
});
