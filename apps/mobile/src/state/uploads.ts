import type { ErrorCode } from '@steadwell/domain/api';
import { create } from 'zustand';

import { AppError, describeDelay, describeError, isRefusal } from '@/core/errors';
import { coalesce, createTaskQueue } from '@/core/tasks';
import type { Account } from '@/services/account';
import {
  addUpload,
  readUploads,
  removeUpload,
  type QueuedUpload,
  type UploadRequest,
} from '@/services/files/uploadQueue';
import { otherTabs } from '@/services/otherTabs';

import { isOnline } from './connection';
import { sendUpload, undoUpload } from './sendUpload';
import { connectedAccount, currentAccount } from './sessionStore';

/** Refusals that the same request would meet again. Anything else is worth another try. */
const FINAL_CODES: readonly ErrorCode[] = [
  'invalid_request',
  'forbidden',
  'not_found',
  'file_missing',
  'conflict',
  'too_large',
  'account_full',
  'file_unsupported',
  'file_unreadable',
];

interface Progress {
  readonly status: 'waiting' | 'uploading' | 'failed';
  readonly progress: number;
  /** Why it failed, or why it waits if that is not for a connection. */
  readonly error: string | null;
}

export type Upload = QueuedUpload & Progress;

interface UploadOutcome {
  readonly labResultId: string;
  readonly alreadyUploaded: boolean;
}

interface UploadQueue {
  readonly uploads: readonly Upload[];
  readonly outcomes: Readonly<Record<string, UploadOutcome>>;
  /** Passes in a row that left an upload waiting. */
  readonly failures: number;
}

const WAITING: Progress = { status: 'waiting', progress: 0, error: null };

export const useUploadQueue = create<UploadQueue>(() => ({ uploads: [], outcomes: {}, failures: 0 }));

/** Keeps a look at the stored queue from listing an upload again that is just being removed. */
const inTurn = createTaskQueue();
const attempts = new Map<string, AbortController>();

export function useUploads(): readonly Upload[] {
  return useUploadQueue(({ uploads }) => uploads);
}

export function useUploadOutcome(uploadId: string | null | undefined): UploadOutcome | undefined {
  return useUploadQueue(({ outcomes }) => outcomes[uploadId ?? '']);
}

function update(id: string, progress: Progress): void {
  useUploadQueue.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...progress } : upload)),
  }));
}

function remove({ shelf }: Account, removed: Upload, outcome?: UploadOutcome): Promise<void> {
  return inTurn(() => {
    useUploadQueue.setState(({ uploads, outcomes }) => ({
      uploads: uploads.filter(({ id }) => id !== removed.id),
      outcomes: outcome ? { ...outcomes, [removed.id]: outcome } : outcomes,
    }));
    return removeUpload(shelf, removed);
  });
}

function findUpload(id: string): Upload | undefined {
  return useUploadQueue.getState().uploads.find((upload) => upload.id === id);
}

function aboutToStart(): Progress {
  return isOnline() ? { ...WAITING, status: 'uploading' } : WAITING;
}

function afterFailure(error: unknown): Progress {
  const isFinal = error instanceof AppError || isRefusal(error, ...FINAL_CODES);
  return isFinal
    ? { status: 'failed', progress: 0, error: describeError(error) }
    : { ...WAITING, error: describeDelay(error) };
}

async function attempt(account: Account, upload: Upload): Promise<void> {
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  const onProgress = (progress: number): void => {
    if (progress > 0 && attempts.get(upload.id) === controller) {
      update(upload.id, { status: 'uploading', progress, error: null });
    }
  };
  attempts.set(upload.id, controller);
  account.signal.addEventListener('abort', stop);
  try {
    const receipt = await sendUpload(upload, { account, signal: controller.signal, onProgress });
    await remove(
      account,
      upload,
      receipt ? { labResultId: receipt.id, alreadyUploaded: receipt.alreadyUploaded } : undefined,
    );
  } catch (error) {
    update(upload.id, afterFailure(error));
  } finally {
    attempts.delete(upload.id);
    account.signal.removeEventListener('abort', stop);
  }
}

async function attemptAll(): Promise<void> {
  const opened = connectedAccount();
  if (opened && otherTabs.mayExist) await loadUploads(opened);
  for (const { id } of useUploadQueue.getState().uploads) {
    const [account, upload] = [connectedAccount(), findUpload(id)];
    if (account && upload && upload.status !== 'failed') await attempt(account, upload);
  }
}

/** Tries each upload that is due, oldest first. A failure shows on the upload itself. */
export const sendUploads = coalesce(async () => {
  await otherTabs.inTurn('uploads', attemptAll);
  useUploadQueue.setState(({ uploads, failures }) => ({
    failures: connectedAccount() && uploads.some(({ status }) => status === 'waiting') ? failures + 1 : 0,
  }));
});

/** Resolves with the upload's id once the app has its own copy of the files. */
export async function queueUpload(request: UploadRequest): Promise<string> {
  const account = currentAccount();
  const upload = await addUpload(account.shelf, request, new Date());
  await loadUploads(account, aboutToStart());
  otherTabs.announceSave();
  void sendUploads();
  return upload.id;
}

export function retryUpload(id: string): void {
  currentAccount().sync.forgetRejections();
  update(id, aboutToStart());
  void sendUploads();
}

export async function cancelUpload(id: string): Promise<void> {
  const upload = findUpload(id);
  attempts.get(id)?.abort();
  if (!upload) return;
  await remove(currentAccount(), upload);
  await undoUpload(currentAccount(), upload);
}

/** Lists what is stored, which another tab may have added to or sent. */
export function loadUploads(account: Account, ifNew = WAITING): Promise<void> {
  return inTurn(async () => {
    const stored = await readUploads(account.shelf);
    if (account.signal.aborted) return;
    useUploadQueue.setState({
      uploads: stored.map((upload) => findUpload(upload.id) ?? { ...upload, ...ifNew }),
    });
  });
}
