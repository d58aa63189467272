import { z } from 'zod';

import { calendarDateSchema, idSchema, optionalText, timestampSchema } from '../records';
import { labResultSchema } from './labResult';
import { rowFieldsSchema } from './reviewChange';

export const MAX_UPLOAD_FILES = 100;
export const TOO_MANY_FILES = `You can send up to ${MAX_UPLOAD_FILES} files at a time.`;
export const ALREADY_UPLOADED = 'You have already uploaded this report.';
/** How the title of an uploaded report starts until the server has given it a real one. */
export const UNTITLED_REPORT = 'Lab report';

/** What a patient can say about a sample, however its values arrive. */
const sampleDetailsSchema = z.object({
  id: idSchema,
  /** Absent means as printed. */
  sampleDate: calendarDateSchema.nullish(),
  /** Reports that share it are reviewed together. */
  batchId: idSchema.nullish(),
  /** Tells the patient's uploads apart until their dates are known. */
  fileName: z
    .string()
    .overwrite((name) => name.slice(0, 200))
    .nullish(),
  goalId: idSchema.nullish(),
  fasting: z.boolean().nullish(),
  pregnant: z.boolean().nullish(),
  comment: optionalText(1000),
  /** Medicines that are not in the patient's plan, each with its dose. */
  medicines: z.array(z.string().trim().max(700)).max(100).nullish(),
});
export type SampleDetails = z.infer<typeof sampleDetailsSchema>;

/** The body of `POST /lab-results`. */
export const labRequestSchema = sampleDetailsSchema.extend({
  documentId: idSchema,
  extraDocumentIds: z
    .array(idSchema)
    .max(MAX_UPLOAD_FILES - 1, TOO_MANY_FILES)
    .nullish(),
  /** An unapproved result that takes these files in place of those that could not be read. */
  replaces: idSchema.nullish(),
});
export type LabRequest = z.infer<typeof labRequestSchema>;

const typedValueSchema = rowFieldsSchema
  .omit({ explanation: true, note: true, earlierColumns: true, flag: true })
  .partial()
  .required({ printedName: true });
export type TypedValue = z.infer<typeof typedValueSchema>;

/** The body of `POST /lab-results/typed`: the values of one sample, with no report behind them. */
export const typedRequestSchema = sampleDetailsSchema.extend({
  sampleDate: calendarDateSchema,
  values: z.array(typedValueSchema).min(1).max(500),
});
export type TypedRequest = z.infer<typeof typedRequestSchema>;

export const sampleDateAnswerSchema = z.object({ sampleDate: calendarDateSchema });
export type SampleDateAnswer = z.infer<typeof sampleDateAnswerSchema>;

/** `releasedAt` names the version that was opened, by its `amendedAt` or else its `reviewedAt`. */
export const openingSchema = z.object({ releasedAt: timestampSchema.optional() });
export type Opening = z.infer<typeof openingSchema>;

/** With `alreadyUploaded`, this is the earlier result that was made from the same files. */
export const labReceiptSchema = labResultSchema.extend({ alreadyUploaded: z.boolean() });
export type LabReceipt = z.infer<typeof labReceiptSchema>;

/** Null until enough reports have been reviewed to tell. */
export const waitingTimeSchema = z.object({ usualMinutes: z.int().nullable() });
export type WaitingTime = z.infer<typeof waitingTimeSchema>;

export function documentIdsOf(source: {
  readonly documentId: string | null;
  readonly extraDocumentIds?: readonly string[] | null;
}): string[] {
  return source.documentId === null ? [] : [source.documentId, ...(source.extraDocumentIds ?? [])];
}
