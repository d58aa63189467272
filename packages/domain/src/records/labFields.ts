import { z } from 'zod';

export const COMPARATORS = ['<', '<=', '>', '>='] as const;
export type Comparator = (typeof COMPARATORS)[number];

/** `abnormal` is for results in words, which have no direction. */
export const FLAGS = ['low', 'normal', 'high', 'abnormal'] as const;
export type Flag = (typeof FLAGS)[number];

const decimalsSchema = z.int().min(0).max(12).optional();

/** What the page shows beyond the bare numbers. */
export const printedDetailFields = {
  /** The limit was printed with `>` or `<`, so a value on it is outside the range. */
  refLowStrict: z.boolean().optional(),
  refHighStrict: z.boolean().optional(),
  /** How many decimals each number was printed with, so that `1.00` stays `1.00`. */
  printedDecimals: z
    .object({ value: decimalsSchema, refLow: decimalsSchema, refHigh: decimalsSchema })
    .optional(),
};
