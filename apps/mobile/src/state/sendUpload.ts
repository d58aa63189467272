import { fileStorage } from '@impl/fileStorage';
import type { StoredFile } from '@steadwell/domain/api';
import { documentIdsOf, type LabReceipt } from '@steadwell/domain/labs';

import { AppError, isRefusal } from '@/core/errors';
import type { Account } from '@/services/account';
import { labsApi } from '@/services/api/labsApi';
import { reportError } from '@/services/crashReports';
import { cacheUploadedFile } from '@/services/files/fileCache';
import { copyOf, type QueuedDocument, type QueuedUpload } from '@/services/files/uploadQueue';

import { saveChanges, type Change } from './records';
import { runSync, useSyncStatus } from './sync';

interface Attempt {
  readonly account: Account;
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
}

interface SentDocument {
  readonly document: QueuedDocument;
  readonly stored: StoredFile;
  readonly uri: string;
}

/** Spares a retry the files that got through. */
const storedFiles = new WeakMap<QueuedDocument, StoredFile>();

/** Between two attempts the server may have been restored, or have swept a file that no record names. */
async function stillStored(document: QueuedDocument, signal: AbortSignal): Promise<StoredFile | null> {
  const stored = storedFiles.get(document);
  return stored && (await fileStorage.has(stored.fileKey, signal)) ? stored : null;
}

async function sendFiles(
  { documents }: QueuedUpload,
  { signal, onProgress }: Attempt,
): Promise<SentDocument[]> {
  const totalBytes = documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const sent: SentDocument[] = [];
  let sentBytes = 0;
  for (const document of documents) {
    const file = await copyOf(document);
    const report = (fraction: number): void =>
      onProgress((sentBytes + fraction * document.sizeBytes) / totalBytes);
    const stored =
      (await stillStored(document, signal)) ??
      (await fileStorage.upload(file, { signal, onProgress: report }));
    storedFiles.set(document, stored);
    sent.push({ document, stored, uri: file.uri });
    sentBytes += document.sizeBytes;
  }
  return sent;
}

/** A goal may have been deleted while the upload waited. */
function liveGoalId({ records }: Account, goalId: string | null | undefined): string | null {
  return goalId && records.get('goals', goalId) ? goalId : null;
}

/** An earlier attempt may have saved the document, and the user may have edited or deleted it since. */
function documentChanges(account: Account, { document: { id, fields }, stored }: SentDocument): Change[] {
  const { records } = account;
  const saved = records.get('documents', id);
  if (saved) return [{ kind: 'documents', edit: stored, seen: saved }];
  if (records.outbox.get('documents', id) ?? records.mirror('documents').get(id)) return [];
  return [
    { kind: 'documents', save: { id, ...fields, ...stored, goalId: liveGoalId(account, fields.goalId) } },
  ];
}

async function recordDocuments(sent: readonly SentDocument[], { account, signal }: Attempt): Promise<void> {
  await account.records.load('documents');
  if (signal.aborted) throw new Error('The upload was cancelled.');
  await saveChanges(sent.flatMap((document) => documentChanges(account, document)));
  for (const { stored, uri } of sent) await cacheUploadedFile(stored, uri).catch(reportError);
  await runSync();

  const unconfirmed = sent.find(({ document }) => !account.records.mirror('documents').get(document.id));
  if (!unconfirmed) return;
  const rejection = account.sync.rejections().find(({ version }) => version.id === unconfirmed.document.id);
  if (rejection) throw new AppError(rejection.reason);
  throw useSyncStatus.getState().lastError ?? new Error('The documents have not reached the server.');
}

/** Null when none is wanted, or when an earlier attempt made the result and the user has deleted it since. */
async function requestResult(upload: QueuedUpload, { account, signal }: Attempt): Promise<LabReceipt | null> {
  if (!upload.labRequest) return null;
  const [documentId = '', ...extraDocumentIds] = upload.documents.map(({ id }) => id);
  const goalId = liveGoalId(account, upload.labRequest.goalId);
  const body = { ...upload.labRequest, id: upload.id, documentId, extraDocumentIds, goalId };
  try {
    return await labsApi.submit(body, signal);
  } catch (error) {
    if (isRefusal(error, 'deleted')) return null;
    throw error;
  }
}

/** Files, then their documents, then the lab result. Every step can be repeated after a failure or a restart. */
export async function sendUpload(upload: QueuedUpload, attempt: Attempt): Promise<LabReceipt | null> {
  await recordDocuments(await sendFiles(upload, attempt), attempt);
  const receipt = await requestResult(upload, attempt);
  if (!receipt) return null;
  // A receipt that names some of them is the first of several results, and the others have the rest.
  const areSpare = !upload.documents.some(({ id }) => documentIdsOf(receipt).includes(id));
  if (areSpare) await saveChanges(upload.documents.map(({ id }) => ({ kind: 'documents', remove: id })));
  await runSync();
  return receipt;
}

/** Takes back what the attempts at a cancelled upload had got done. */
export async function undoUpload(
  { records }: Account,
  { id, documents, labRequest }: QueuedUpload,
): Promise<void> {
  await records.load('documents');
  const saved = documents.filter((document) => records.get('documents', document.id));
  if (saved.length === 0) return;
  await saveChanges(saved.map((document) => ({ kind: 'documents', remove: document.id })));
  // The result exists only if an answer was lost. Should this fail too, it shows up in the list and can be deleted there.
  if (labRequest)
    labsApi.delete(id).then(
      () => runSync(),
      () => undefined,
    );
}
