import { z } from 'zod';

import { calendarDateSchema, idSchema, requiredText, syncedFields } from './fields';

export const DOCUMENT_CATEGORIES = [
  'analysis',
  'imaging',
  'prescription',
  'discharge',
  'certificate',
  'other',
] as const;
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

export const documentSchema = z.object({
  ...syncedFields,
  goalId: idSchema.nullish(),
  title: requiredText(200, 'Give the document a title.'),
  category: z.enum(DOCUMENT_CATEGORIES),
  area: z.string().trim().max(80, 'Use 80 characters or fewer.'),
  docDate: calendarDateSchema,
  fileKey: z.string().min(1).max(200),
  mime: z.string().max(100),
  sizeBytes: z.int().nonnegative(),
});
export type MedicalDocument = z.infer<typeof documentSchema>;
