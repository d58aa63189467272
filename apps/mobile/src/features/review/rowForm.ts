import {
  type Comparator,
  flagOf,
  type Flag,
  type ReviewRow,
  type RowChange,
  rowFieldsSchema,
  valueLabel,
} from '@steadwell/domain/labs';
import { optionalTypedNumber, typedNumber } from '@steadwell/domain/text';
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

const { printedName, code, unit, flag, text, refText, explanation } = rowFieldsSchema.shape;
export const blankAsNull = z.string().transform((typed) => typed.trim() || null);
const sharedFields = {
  printedName,
  code,
  unit,
  flag: flag.optional(),
  explanation: blankAsNull.pipe(explanation),
};

const typedReading = z.string().transform((typed, context) => {
  const number = typedNumber.safeParse(typed.replace(SIGN, ''));
  if (!number.success) context.addIssue({ code: 'custom', message: number.error.issues[0]?.message });
  return { value: number.data ?? null, comparator: COMPARATOR_OF_SIGN[SIGN.exec(typed)?.[1] ?? ''] ?? null };
});

const numbersSchema = z.object({
  result: typedReading,
  refLow: optionalTypedNumber,
  refHigh: optionalTypedNumber,
});

const inNumbers = numbersSchema
  .extend({ ...sharedFields, inWords: z.literal(false), refText: z.string() })
  .refine(({ refLow, refHigh }) => (refLow ?? -Infinity) <= (refHigh ?? Infinity), {
    path: ['refHigh'],
    message: 'This is below the lower limit.',
  });

const inWords = z.object({
  ...sharedFields,
  inWords: z.literal(true),
  result: text.unwrap(),
  refText: blankAsNull.pipe(refText),
  refLow: z.string(),
  refHigh: z.string(),
});

export const rowFormSchema = z.discriminatedUnion('inWords', [inNumbers, inWords]);
export type RowInput = z.input<typeof rowFormSchema>;
export type RowValues = z.output<typeof rowFormSchema>;

export function rowInput(row: ReviewRow | undefined): RowInput {
  return {
    printedName: row?.printedName ?? '',
    code: row?.code ?? null,
    inWords: row?.value === null && row.text !== null,
    result: row ? valueLabel(row) : '',
    unit: row?.unit ?? '',
    refLow: String(row?.refLow ?? ''),
    refHigh: String(row?.refHigh ?? ''),
    refText: row?.refText ?? '',
    // Left unchosen, so that "Negative" corrected to "Positive" can't stay normal by oversight.
    flag: undefined,
    explanation: row?.explanation ?? '',
  };
}

/** The flag that the typed numbers give, if they give one. */
export function derivedFlag(typed: Partial<RowInput>): Flag | null {
  const { data } = numbersSchema.safeParse(typed);
  return data && !typed.inWords ? flagOf({ ...data, ...data.result }) : null;
}

function fieldsOf(values: RowValues): Omit<RowChange, 'id'> {
  const { inWords, result, refLow, refHigh, refText, ...shared } = values;
  if (values.inWords) return { ...shared, text: values.result, refText: values.refText };
  const numbers = { ...values.result, refLow: values.refLow, refHigh: values.refHigh };
  return { ...shared, ...numbers, flag: flagOf(numbers) === null ? shared.flag : undefined };
}

/** Only what this reviewer changed is sent, so that it can't undo a colleague's edit to another field. */
export function rowChange(id: string, row: ReviewRow | undefined, values: RowValues): RowChange {
  const fields = fieldsOf(values);
  const before = new Map(Object.entries(row ?? {}));
  const changed = Object.entries(fields).filter(([field, value]) => value !== (before.get(field) ?? null));
  return { id, ...Object.fromEntries(changed), flag: fields.flag, confirmed: true };
}
