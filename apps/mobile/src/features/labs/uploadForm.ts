import { type LabRequest, labRequestSchema } from '@steadwell/domain/labs';
import { type CalendarDate, calendarDateSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import { formatDate } from '@/core/format';
import type { PickedFile } from '@/services/files/pickFiles';
import type { UploadRequest } from '@/services/files/uploadQueue';

const fieldsSchema = labRequestSchema.pick({ goalId: true, fasting: true, comment: true }).extend({
  files: z.array(z.custom<PickedFile>()),
  sampleDate: z.string().nullable().pipe(calendarDateSchema),
  pregnant: z.boolean(),
  shareMedicines: z.boolean(),
});
export type UploadInput = z.input<typeof fieldsSchema>;
export type UploadValues = z.output<typeof fieldsSchema>;

type LabDetails = Omit<LabRequest, 'id' | 'documentId'>;

export function uploadSchema(today: CalendarDate, needsFiles: boolean): z.ZodType<UploadValues, UploadInput> {
  const { files, sampleDate } = fieldsSchema.shape;
  return fieldsSchema.extend({
    files: files.min(needsFiles ? 1 : 0, 'Add the report as a PDF or as photos.'),
    sampleDate: sampleDate.refine((date) => date <= today, 'The sample date can’t be in the future.'),
  });
}

/** A switch left off says nothing, so it is not passed on as a "no". */
export function labDetails(values: UploadValues, medicines: readonly string[]): LabDetails {
  const { sampleDate, goalId, fasting, comment, pregnant, shareMedicines } = values;
  return {
    sampleDate,
    goalId,
    fasting,
    comment,
    pregnant: pregnant || null,
    medicines: shareMedicines ? [...medicines] : null,
  };
}

export function reportDocuments({ files, sampleDate, goalId }: UploadValues): UploadRequest['documents'] {
  return files.map((file, index) => ({
    file,
    fields: {
      title: `Lab report, ${formatDate(sampleDate)}${files.length > 1 ? ` (${index + 1} of ${files.length})` : ''}`,
      category: 'analysis',
      area: '',
      docDate: sampleDate,
      goalId,
    },
  }));
}
