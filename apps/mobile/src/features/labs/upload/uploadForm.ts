import { type LabRequest, labRequestSchema, UNTITLED_REPORT } from '@steadwell/domain/labs';
import { type CalendarDate, calendarDateSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import { formatCount } from '@/core/format';
import { newId } from '@/core/ids';
import type { PickedFile } from '@/services/files/pickFiles';
import type { UploadRequest } from '@/services/files/uploadQueue';

const fieldsSchema = labRequestSchema
  .pick({ goalId: true, fasting: true, comment: true, replaces: true })
  .extend({
    files: z.array(z.custom<PickedFile>()),
    /** Null is as printed. */
    sampleDate: calendarDateSchema.nullable(),
    pregnant: z.boolean(),
  });
export type UploadInput = z.input<typeof fieldsSchema>;
export type UploadValues = z.output<typeof fieldsSchema>;

type LabDetails = Omit<LabRequest, 'id' | 'documentId'>;

export function uploadSchema(today: CalendarDate, needsFiles: boolean): z.ZodType<UploadValues, UploadInput> {
  const { files, sampleDate } = fieldsSchema.shape;
  return fieldsSchema.extend({
    files: files.min(needsFiles ? 1 : 0, 'Add the report as a PDF or as photos.'),
    sampleDate: sampleDate.refine(
      (date) => date === null || date <= today,
      'The sample date can’t be in the future.',
    ),
  });
}

/** A switch left off says nothing, so it is not passed on as a "no". */
export function labDetails({ files: _files, pregnant, ...details }: UploadValues): LabDetails {
  return { ...details, pregnant: pregnant || null };
}

/**
 * Each PDF goes by itself, so that a bad one fails alone. Photos go together, since only their printed dates can
 * tell where a report ends. Files that get one typed date, or that mend one result, are taken to be one report.
 */
function bundlesOf({ files, sampleDate, replaces }: UploadValues): PickedFile[][] {
  if (sampleDate !== null || replaces) return [files];
  const photos = files.filter(({ mime }) => mime !== 'application/pdf');
  const pdfs = files.filter((file) => !photos.includes(file)).map((pdf) => [pdf]);
  return photos.length > 0 ? [...pdfs, photos] : pdfs;
}

export function uploadRequests(values: UploadValues, today: CalendarDate): UploadRequest[] {
  const { sampleDate, goalId, comment } = values;
  const bundles = bundlesOf(values);
  const batchId = bundles.length > 1 ? newId() : null;
  const fields = {
    title: UNTITLED_REPORT,
    category: 'analysis',
    area: '',
    docDate: sampleDate ?? today,
    goalId,
  } as const;
  return bundles.map((files, index) => ({
    documents: files.map((file) => ({ file, fields })),
    labRequest: {
      ...labDetails(values),
      batchId,
      comment: index === 0 ? comment : null,
      fileName: files.length > 1 ? formatCount(files.length, 'file') : files[0]?.name,
    },
  }));
}
