import { z } from 'zod';

import { calendarDateSchema, idSchema, syncedFields, timestampSchema } from '../records';
import { analyteSchema } from './analyte';
import { interpretationSchema } from './findings';
import { COMPARATORS, FLAGS, printedDetailFields } from './flag';
import { LAB_STATUSES } from './status';

export const DISCLAIMER = 'Information only, not a diagnosis';

/** `value`, `unit` and the limits are as the laboratory printed them. */
export const biomarkerSchema = z.object({
  id: idSchema,
  labResultId: idSchema,
  /** LOINC. Null, like `standard` and `analyte`, for a test that the catalogue lacks. */
  code: z.string().nullable(),
  name: z.string(),
  printedName: z.string(),
  value: z.number().nullable(),
  comparator: z.enum(COMPARATORS).nullable(),
  /** A result in words. */
  text: z.string().nullable(),
  unit: z.string(),
  refLow: z.number().nullable(),
  refHigh: z.number().nullable(),
  ...printedDetailFields,
  refText: z.string().nullable(),
  flag: z.enum(FLAGS).nullable(),
  critical: z.boolean(),
  explanation: z.string(),
  standard: z.object({ value: z.number(), unit: z.string() }).nullable(),
  analyte: analyteSchema.nullable(),
});
export type Biomarker = z.infer<typeof biomarkerSchema>;

/** A result as its patient sees it. The optional fields are there once it is ready. */
export const labResultSchema = z.object({
  ...syncedFields,
  documentId: idSchema,
  extraDocumentIds: z.array(idSchema),
  goalId: idSchema.nullable(),
  sampleDate: calendarDateSchema,
  fasting: z.boolean().nullable(),
  status: z.enum(LAB_STATUSES),
  error: z.string().nullable(),
  reviewedBy: idSchema.nullish(),
  reviewedAt: timestampSchema.optional(),
  amendedAt: timestampSchema.optional(),
  summary: z.string().optional(),
  ...interpretationSchema.partial().shape,
  biomarkers: z.array(biomarkerSchema).optional(),
  disclaimer: z.string().optional(),
});
export type LabResult = z.infer<typeof labResultSchema>;

/** The queue shows no names, so patient and clinic speak of a result by this. */
export function referenceOf(resultId: string): string {
  return resultId.slice(0, 8).toUpperCase();
}
