import {
  flagOf,
  type Flag,
  type ReviewRow,
  type RowChange,
  rowFieldsSchema,
  valueLabel,
  typedResult,
} from '@steadwell/domain/labs';
import { calendarDateSchema } from '@steadwell/domain/records';
import { isSameValue } from '@steadwell/domain/sync';
import { optionalTypedNumber, withDecimalMark } from '@steadwell/domain/text';
import { z } from 'zod';

import { resultFields } from './resultFields';

const { printedName, code, unit, flag, text, refText, explanation, note } = rowFieldsSchema.shape;
export const blankAsNull = z.string().transform((typed) => typed.trim() || null);
const sharedFields = {
  printedName,
  code,
  unit,
  flag: flag.optional(),
  explanation: blankAsNull.pipe(explanation),
  note: blankAsNull.pipe(note),
  /** One that is cleared is left out. */
  earlierColumns: z.array(
    z.object({ sampleDate: calendarDateSchema, result: blankAsNull.pipe(typedResult.nullable()) }),
  ),
};

const numbersSchema = z.object({
  result: typedResult,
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
    refLow: withDecimalMark(String(row?.refLow ?? '')),
    refHigh: withDecimalMark(String(row?.refHigh ?? '')),
    refText: row?.refText ?? '',
    // Left unchosen, so that "Negative" corrected to "Positive" can't stay normal by oversight.
    flag: undefined,
    explanation: row?.explanation ?? '',
    note: row?.note ?? '',
    earlierColumns: (row?.earlierColumns ?? []).map((column) => ({
      sampleDate: column.sampleDate,
      result: valueLabel({ ...column, text: null }),
    })),
  };
}

/** The flag that the typed numbers give, if they give one. */
export function derivedFlag(typed: { readonly inWords?: boolean }, row?: ReviewRow): Flag | null {
  const { data } = numbersSchema.safeParse(typed);
  if (!data || typed.inWords) return null;
  const refLowStrict = data.refLow === row?.refLow && row.refLowStrict;
  const refHighStrict = data.refHigh === row?.refHigh && row.refHighStrict;
  return flagOf({ ...data, ...data.result, refLowStrict, refHighStrict });
}

function fieldsOf(values: RowValues, row: ReviewRow | undefined): Omit<RowChange, 'id'> {
  const { inWords, result, refLow, refHigh, refText, ...typed } = values;
  const earlierColumns = typed.earlierColumns.flatMap(({ sampleDate, result: was }) =>
    was ? { sampleDate, value: was.value, comparator: was.comparator } : [],
  );
  const shared = { ...typed, earlierColumns };
  if (values.inWords) return { ...shared, text: values.result, refText: values.refText };
  const limits = { refLow: values.refLow, refHigh: values.refHigh };
  const flag = flagOf({ ...values.result, ...limits }) === null ? shared.flag : undefined;
  return { ...shared, ...resultFields(values.result, row), ...limits, flag };
}

/** Only what this reviewer changed is sent, so that it can't undo a colleague's edit to another field. */
export function rowChange(id: string, row: ReviewRow | undefined, values: RowValues): RowChange {
  const fields = fieldsOf(values, row);
  const before = new Map(Object.entries({ earlierColumns: [], ...row }));
  const changed = Object.entries(fields).filter(
    ([field, value]) => !isSameValue(value, before.get(field) ?? null),
  );
  return { id, ...Object.fromEntries(changed), flag: fields.flag, confirmed: true };
}
