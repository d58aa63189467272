import { ConflictException, NotFoundException } from '@nestjs/common';
import {
  canBecome,
  failureText,
  type LabResult,
  type LabStatus,
  type Message,
  type Review,
  type SampleDetails,
  type SharedContext,
} from '@steadwell/domain/labs';
import type { CalendarDate } from '@steadwell/domain/records';

import type { Draft } from '../draft/draft';
import { Workflow } from './labResult.entity';

export type Request = SampleDetails & {
  readonly documentId: string | null;
  /** With `documentId`, in the order of the result's `fileKeys`. */
  readonly extraDocumentIds?: string[] | null;
};

export interface PagePlace {
  readonly fileKey: string;
  /** From 1, within that file. */
  readonly number: number;
}

export interface Details extends Pick<
  LabResult,
  'error' | 'progress' | 'undated' | 'unreadPages' | 'sentBack' | 'reviewerName' | 'amendments'
> {
  request: Request;
  /** Page `n` of the result is the place at `n - 1`. */
  pages: PagePlace[];
  /** The printed dates of the other reports in its files, which are results of their own. */
  otherDates?: CalendarDate[];
  isRetry?: boolean;
  thread: Message[];
  /** The patient has asked something that no reviewer has answered. */
  hasQuestion?: boolean;
  /** A reviewer has spoken to the patient about an urgent result that is still unopened. */
  wasReached?: boolean;
  /** Each with the fingerprint of the files that went back. */
  sendBacks: (Review['sendBacks'][number] & Pick<Workflow, 'fingerprint'>)[];
  /** As it was when the report was last drafted, so that an edit needn't load the whole plan. */
  shared: SharedContext | null;
}

/** A result with its sealed parts opened. */
export interface StoredResult extends Workflow {
  details: Details;
  /** For reviewers' eyes only. */
  draft: Draft | null;
  /** The draft as it was last approved: all that the patient ever sees of it. */
  released: Draft | null;
}

export function dateOf(moment: Date): CalendarDate {
  return moment.toISOString().slice(0, 10);
}

export function newResult(
  userId: string,
  request: Request,
  sources: Pick<Workflow, 'fileKeys' | 'fingerprint'>,
  now: Date,
): StoredResult {
  const { id, sampleDate, batchId = null, comment } = request;
  const thread: Message[] = comment ? [{ id, at: now.toISOString(), from: 'patient', text: comment }] : [];
  return {
    ...new Workflow(),
    id,
    userId,
    batchId,
    fileKeys: sources.fileKeys,
    fingerprint: sources.fingerprint,
    sampleDate: sampleDate ?? dateOf(now),
    submittedAt: now,
    waitingSince: now,
    updatedAt: now,
    details: {
      request,
      thread,
      error: null,
      pages: [],
      sendBacks: [],
      shared: null,
      ...(!sampleDate && { undated: { choices: [] } }),
    },
    draft: null,
    released: null,
  };
}

const STATUS_EXPLANATIONS: Readonly<Record<LabStatus, string>> = {
  pending: 'This result is still waiting to be read.',
  processing: 'This result is still being read.',
  in_review: 'This result has been read and is in review.',
  ready: 'This result has already been approved.',
  failed: 'This result could not be read, or was sent back.',
};

export function noSuchResult(): NotFoundException {
  return new NotFoundException('There is no such lab result.');
}

export function wrongStatus({ status }: Workflow): ConflictException {
  return new ConflictException(STATUS_EXPLANATIONS[status]);
}

export function setStatus(result: StoredResult, status: LabStatus, cause?: string): void {
  if (!canBecome(result.status, status)) throw wrongStatus(result);
  result.status = status;
  result.details.error = cause === undefined ? null : failureText(cause);
  result.details.progress = undefined;
  result.details.sentBack = undefined;
}

/** Whoever has the old draft on screen can no longer save or approve it. */
export function revise(result: StoredResult, draft: Draft | null): void {
  result.draft = draft;
  result.revision += 1;
}
