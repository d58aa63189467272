import { matchBiomarker } from '@steadwell/catalogue/biomarkers';
import { type Comparator, decimalsIn, flagOf } from '@steadwell/domain/labs';
import { calendarDateSchema } from '@steadwell/domain/records';
import { typedNumber } from '@steadwell/domain/text';
import type { DraftInput, DraftRow } from '@steadwell/interpretation';
import { flagOfWords } from '@steadwell/lab-reader';
import { z } from 'zod';

const rowSchema = z.object({
  name: z.string(),
  value: z.union([z.number(), z.string()]),
  unit: z.string().nullish(),
  refLow: z.number().nullish(),
  refHigh: z.number().nullish(),
  refText: z.string().nullish(),
});

/** A list, or all of it in one text. */
const typedList = z
  .union([z.array(z.string()), z.string().transform((text) => text.split(/[\n;]|, /))])
  .optional();

export const casesSchema = z.array(
  z.object({
    id: z.union([z.string(), z.number()]),
    sampleDate: calendarDateSchema,
    fasting: z.boolean().nullish(),
    patient: z
      .object({
        age: z.number().nonnegative().nullish(),
        sex: z.string().nullish(),
        pregnant: z.boolean().nullish(),
        conditions: typedList,
        medicines: typedList,
      })
      .default({}),
    rows: z.array(rowSchema),
    earlier: z.array(z.object({ date: calendarDateSchema, rows: z.array(rowSchema) })).nullish(),
  }),
);
export type Case = z.infer<typeof casesSchema>[number];

const SIGNS: Readonly<Record<string, Comparator>> = {
  '<': '<',
  '<=': '<=',
  '≤': '<=',
  '>': '>',
  '>=': '>=',
  '≥': '>=',
};
const SEXES: Readonly<Record<string, 'female' | 'male'>> = { f: 'female', w: 'female', m: 'male' };

/** `5.7` or `<0.01`. Null for words. */
function figureIn(printed: string): { value: number; comparator: Comparator | null } | null {
  const [, sign = '', figure] = /^\s*([<>]=?|[≤≥])?(.*)$/s.exec(printed) ?? [];
  const { data: value } = typedNumber.safeParse(figure);
  return value === undefined ? null : { value, comparator: SIGNS[sign] ?? null };
}

function rangeOf({
  refLow = null,
  refHigh = null,
  refText,
}: z.infer<typeof rowSchema>): Pick<DraftRow, 'refLow' | 'refHigh' | 'refLowStrict' | 'refHighStrict'> {
  const limit = figureIn(refText ?? '');
  if (!limit?.comparator) return { refLow, refHigh };
  return limit.comparator.startsWith('<')
    ? {
        refLow,
        refHigh: refHigh ?? limit.value,
        refHighStrict: limit.comparator === '<' && (refHigh ?? limit.value) === limit.value,
      }
    : {
        refHigh,
        refLow: refLow ?? limit.value,
        refLowStrict: limit.comparator === '>' && (refLow ?? limit.value) === limit.value,
      };
}

function draftRowOf(row: z.infer<typeof rowSchema>): DraftRow {
  const { name, refText = null } = row;
  const figure = typeof row.value === 'number' ? { value: row.value, comparator: null } : figureIn(row.value);
  const ranged = { value: null, comparator: null, ...figure, ...rangeOf(row) };
  const text = figure ? null : String(row.value);
  const test = { name, unit: row.unit ?? '', inWords: !figure, refLow: ranged.refLow };
  // A case has no headings, so a name that fits nothing in blood is tried as a urine test.
  const match = matchBiomarker(test) ?? matchBiomarker({ ...test, section: 'urine' });
  return {
    ...ranged,
    code: match?.entry.code ?? null,
    printedName: name,
    text,
    unit: test.unit,
    refText,
    printedDecimals: { value: decimalsIn(row.value) },
    flag: text === null ? flagOf(ranged) : flagOfWords(text, refText),
  };
}

export function draftInputOf({ sampleDate, fasting, patient, rows, earlier }: Case): DraftInput {
  return {
    sampleDate,
    rows: rows.map(draftRowOf),
    earlier: (earlier ?? []).map((report) => ({
      sampleDate: report.date,
      rows: report.rows.map(draftRowOf),
    })),
    patient: {
      sex: SEXES[patient.sex?.trim().charAt(0).toLowerCase() ?? ''] ?? null,
      ageYears: patient.age ?? null,
      fasting: fasting ?? null,
      pregnant: patient.pregnant ?? null,
      conditions: patient.conditions,
      medicines: patient.medicines?.map((name) => ({ name })),
    },
  };
}
