import { z } from 'zod';

import { calendarDateSchema, idSchema, optionalText } from '../records';
import { labResultSchema } from './labResult';

export const MAX_RESULT_FILES = 20;
export const TOO_MANY_FILES = `One result can have up to ${MAX_RESULT_FILES} files.`;
export const ALREADY_UPLOADED = 'You have already uploaded this report.';

/** The body of `POST /lab-results`. */
export const labRequestSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  sampleDate: calendarDateSchema,
  extraDocumentIds: z
    .array(idSchema)
    .max(MAX_RESULT_FILES - 1, TOO_MANY_FILES)
    .nullish(),
  goalId: idSchema.nullish(),
  fasting: z.boolean().nullish(),
  pregnant: z.boolean().nullish(),
  comment: optionalText(1000),
  /** The medicines that the patient chose to show the reviewer, each with its dose. */
  medicines: z.array(z.string().trim().max(700)).max(100).nullish(),
});
export type LabRequest = z.infer<typeof labRequestSchema>;

/** With `alreadyUploaded`, this is the earlier result that was made from the same files. */
export const labReceiptSchema = labResultSchema.extend({ alreadyUploaded: z.boolean() });
export type LabReceipt = z.infer<typeof labReceiptSchema>;

export function documentIdsOf(source: Pick<LabRequest, 'documentId' | 'extraDocumentIds'>): string[] {
  return [source.documentId, ...(source.extraDocumentIds ?? [])];
}
