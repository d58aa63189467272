import { FILE_MIME_TYPES, fileNameFor } from '@steadwell/domain/api';
import { labRequestSchema } from '@steadwell/domain/labs';
import { documentSchema, idSchema, timestampSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import { AppError } from '@/core/errors';
import { newId } from '@/core/ids';
import { deviceStore } from '@/data/deviceStore';
import type { Shelf } from '@/data/shelf';

import { reportError } from '../crashReports';
import { openFolder } from './deviceFolders';
import type { LocalFile } from './fileStorage';
import type { PickedFile } from './pickFiles';

export const UPLOADS_PREFIX = 'uploads/';

const fieldsSchema = documentSchema.pick({
  title: true,
  category: true,
  area: true,
  docDate: true,
  goalId: true,
});
// The queue is read at every start, and is nearly always empty.
const labDetailsSchema = z.lazy(() =>
  labRequestSchema.omit({ id: true, documentId: true, extraDocumentIds: true }),
);

const queuedDocumentSchema = z.object({
  id: idSchema,
  fields: fieldsSchema,
  mime: z.enum(FILE_MIME_TYPES),
  sizeBytes: z.int(),
});
export type QueuedDocument = z.infer<typeof queuedDocumentSchema>;

const queuedUploadSchema = z.object({
  /** Also the id of the lab result, which makes asking for it safe to repeat. */
  id: idSchema,
  queuedAt: timestampSchema,
  documents: z.array(queuedDocumentSchema).min(1),
  labRequest: labDetailsSchema.optional(),
});
export type QueuedUpload = z.infer<typeof queuedUploadSchema>;

type DocumentFields = z.infer<typeof fieldsSchema>;

export interface UploadRequest {
  readonly documents: readonly { readonly file: PickedFile; readonly fields: DocumentFields }[];
  readonly labRequest?: z.infer<typeof labDetailsSchema>;
}

/** Pickers hand over files in the cache, which the system may empty before the network is back. */
const outgoing = openFolder('outgoing');

function nameOf({ id, mime }: { id: string; mime: string }): string {
  return fileNameFor(id, mime);
}

export async function readUploads(shelf: Shelf): Promise<QueuedUpload[]> {
  const keys = await shelf.keys(UPLOADS_PREFIX);
  const uploads = await shelf.read(keys, (data) => queuedUploadSchema.parse(data));
  return [...uploads.values()].sort((a, b) => Date.parse(a.queuedAt) - Date.parse(b.queuedAt));
}

async function removeCopies({ documents }: QueuedUpload): Promise<void> {
  for (const document of documents) await outgoing.remove(nameOf(document));
}

export async function addUpload(shelf: Shelf, request: UploadRequest, now: Date): Promise<QueuedUpload> {
  const documents = request.documents.map(({ file, fields }) => ({ ...file, id: newId(), fields }));
  const upload = queuedUploadSchema.parse({
    ...request,
    documents,
    id: newId(),
    queuedAt: now.toISOString(),
  });
  try {
    for (const document of documents) await outgoing.copyIn(nameOf(document), document.uri, document.mime);
    await shelf.set(UPLOADS_PREFIX + upload.id, upload);
    return upload;
  } catch (error) {
    reportError(error);
    await removeCopies(upload);
    throw new AppError('The file could not be saved. Free some space on your device and choose it again.');
  }
}

export async function removeUpload(shelf: Shelf, upload: QueuedUpload): Promise<void> {
  await shelf.remove([UPLOADS_PREFIX + upload.id]);
  await removeCopies(upload);
}

/** Goes by what is still queued, for any account, so it also finds what an interrupted run left behind. */
export async function removeUnqueuedCopies(): Promise<void> {
  const keys = (await deviceStore.keys()).filter((key) => key.includes(`/${UPLOADS_PREFIX}`));
  const queued = await deviceStore.read(keys);
  for (const name of await outgoing.names()) {
    const documentId = name.replace(/\.\w+$/, '');
    if (!queued.some(([, upload]) => upload.includes(documentId))) await outgoing.remove(name);
  }
}

/** Null once the document has been uploaded. */
export function queuedCopyUri(document: { id: string; mime: string }): Promise<string | null> {
  return outgoing.uriOf(nameOf(document));
}

export async function copyOf(document: QueuedDocument): Promise<LocalFile> {
  const uri = await queuedCopyUri(document);
  if (uri === null)
    throw new AppError('The file is no longer on this device. Remove this upload and add it again.');
  return { uri, name: nameOf(document), mime: document.mime };
}
