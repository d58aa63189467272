import { create } from 'zustand';

import { AppError, describeError, httpStatusOf } from '@/core/errors';
import { coalesce } from '@/core/tasks';
import type { Account } from '@/services/account';
import {
  addUpload,
  readUploads,
  removeUpload,
  type QueuedUpload,
  type UploadRequest,
} from '@/services/files/uploadQueue';

import { isOnline } from './connection';
import { sendUpload } from './sendUpload';
import { connectedAccount, currentAccount } from './sessionStore';

/** Refusals that the same request would meet again. Anything else is worth another try. */
const FINAL_STATUSES = [400, 403, 404, 409, 413, 415, 422];

interface Progress {
  readonly status: 'waiting' | 'uploading' | 'failed';
  readonly progress: number;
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

function unlist(id: string, outcome?: UploadOutcome): void {
  useUploadQueue.setState(({ uploads, outcomes }) => ({
    uploads: uploads.filter((upload) => upload.id !== id),
    outcomes: outcome ? { ...outcomes, [id]: outcome } : outcomes,
  }));
}

function findUpload(id: string): Upload | undefined {
  return useUploadQueue.getState().uploads.find((upload) => upload.id === id);
}

function aboutToStart(): Progress {
  return isOnline() ? { ...WAITING, status: 'uploading' } : WAITING;
}

function afterFailure(error: unknown): Progress {
  const isFinal = error instanceof AppError || FINAL_STATUSES.includes(httpStatusOf(error) ?? 0);
  return isFinal ? { status: 'failed', progress: 0, error: describeError(error) } : WAITING;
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
    await removeUpload(account.shelf, upload);
    unlist(
      upload.id,
      receipt ? { labResultId: receipt.id, alreadyUploaded: receipt.alreadyUploaded } : undefined,
    );
  } catch (error) {
    update(upload.id, afterFailure(error));
  } finally {
    attempts.delete(upload.id);
    account.signal.removeEventListener('abort', stop);
  }
}

/** Tries each upload that is due, oldest first. A failure shows on the upload itself. */
export const sendUploads = coalesce(async () => {
  for (const { id } of useUploadQueue.getState().uploads) {
    const [account, upload] = [connectedAccount(), findUpload(id)];
    if (account && upload && upload.status !== 'failed') await attempt(account, upload);
  }
  useUploadQueue.setState(({ uploads, failures }) => ({
    failures: connectedAccount() && uploads.some(({ status }) => status === 'waiting') ? failures + 1 : 0,
  }));
});

/** Resolves with the upload's id once the app has its own copy of the files. */
export async function queueUpload(request: UploadRequest): Promise<string> {
  const upload = await addUpload(currentAccount().shelf, request, new Date());
  useUploadQueue.setState(({ uploads }) => ({ uploads: [...uploads, { ...upload, ...aboutToStart() }] }));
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
  unlist(id);
  if (upload) await removeUpload(currentAccount().shelf, upload);
}

export async function loadUploads(account: Account): Promise<void> {
  const uploads = (await readUploads(account.shelf)).map((upload) => ({ ...upload, ...WAITING }));
  useUploadQueue.setState({ uploads, outcomes: {}, failures: 0 });
}
