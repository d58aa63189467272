import { z } from 'zod';

import { calendarDateSchema, idSchema, syncedFields, timestampSchema } from '../records';
import { analyteSchema } from '../records/analyte';
import { interpretationSchema } from './findings';
import { COMPARATORS, FLAGS, printedDetailFields } from './flag';
import { LAB_STATUSES } from './status';
import { messageSchema } from './thread';

export const DISCLAIMER = 'Information only, not a diagnosis';

/** A value from a dated earlier column of a cumulative report, in the unit of its row. */
export const earlierColumnSchema = z.object({
  sampleDate: calendarDateSchema,
  value: z.number(),
  comparator: z.enum(COMPARATORS).nullable(),
});
export type EarlierColumn = z.infer<typeof earlierColumnSchema>;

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
  /** What tells several results of one test on one day apart: "fasting", "2 h", "08:00". */
  timing: z.string().optional(),
  flag: z.enum(FLAGS).nullable(),
  critical: z.boolean(),
  explanation: z.string(),
  /** The reviewer's own words. */
  note: z.string().optional(),
  earlierColumns: z.array(earlierColumnSchema).optional(),
  standard: z.object({ value: z.number(), unit: z.string() }).nullable(),
  analyte: analyteSchema.nullable(),
});
export type Biomarker = z.infer<typeof biomarkerSchema>;

/** A page that gave no result. `message` names it, with the cause where that is known. */
const unreadPageSchema = z.object({ page: z.int(), message: z.string(), documentId: idSchema.optional() });
export type UnreadPage = z.infer<typeof unreadPageSchema>;

/** A result as its patient sees it. The fields from `reviewedBy` on are there once it is ready. */
export const labResultSchema = z.object({
  ...syncedFields,
  /** Null for values that the patient typed. */
  documentId: idSchema.nullable(),
  extraDocumentIds: z.array(idSchema),
  goalId: idSchema.nullable(),
  sampleDate: calendarDateSchema,
  fasting: z.boolean().nullable(),
  status: z.enum(LAB_STATUSES),
  error: z.string().nullable(),
  fileName: z.string().optional(),
  submittedAt: timestampSchema.optional(),
  /** Shared by the reports that were sent together. */
  batchId: idSchema.optional(),
  /** There while `sampleDate` is only a stand-in, with the dates that an ambiguous print may mean. */
  undated: z.object({ choices: z.array(calendarDateSchema) }).optional(),
  progress: z.object({ page: z.int(), pageCount: z.int() }).optional(),
  unreadPages: z.array(unreadPageSchema).optional(),
  /** A reviewer failed it, so reading the same file again would not help. */
  sentBack: z.boolean().optional(),
  thread: z.array(messageSchema).optional(),
  reviewedBy: idSchema.nullish(),
  reviewerName: z.string().optional(),
  /** The reviewer's own words on the whole report. */
  note: z.string().optional(),
  /** What the latest amendment changed, a sentence each. */
  amendments: z.array(z.string()).optional(),
  /** The server has yet to hear that this urgent result was opened. */
  awaitsOpening: z.boolean().optional(),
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
