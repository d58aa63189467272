import { randomUUID } from 'node:crypto';

import { documentIdsOf } from '@steadwell/domain/labs';

import type { Draft } from '../draft/draft';
import { unreadPagesOf } from '../draft/release';
import { dateOf, newResult, setStatus, type StoredResult } from '../store/storedResult';
import { datingOf } from './firstDraft';
import { datesOf, type UploadedPage } from './splitReports';

/** One of the reports that an upload turned out to hold. */
export interface Part {
  readonly pages: readonly UploadedPage[];
  readonly draft: Draft;
}

/** A typed date can speak for one report only. */
export function dated(
  { details, submittedAt }: StoredResult,
  pages: readonly UploadedPage[],
  isAlone: boolean,
): ReturnType<typeof datingOf> {
  return datingOf(pages, isAlone ? details.request.sampleDate : null, dateOf(submittedAt));
}

/** A further report of the same upload, as a result of its own. */
export function offshootOf(
  { userId, details, fileKeys, fingerprint, submittedAt }: StoredResult,
  { pages }: Part,
): StoredResult {
  const request = { ...details.request, id: randomUUID(), comment: null, sampleDate: null };
  const sources = { fileKeys, fingerprint: `${fingerprint}/${datesOf(pages).join()}` };
  return { ...newResult(userId, request, sources, submittedAt), status: 'processing' };
}

/** Narrows a result to the files and pages of its own report, and puts it in review. */
export function assign(result: StoredResult, { pages, draft }: Part): void {
  const { details, fileKeys, fingerprint } = result;
  const isUsed = (_: string, index: number): boolean => pages.some(({ fileIndex }) => fileIndex === index);
  const [documentId = null, ...extraDocumentIds] = documentIdsOf(details.request).filter(isUsed);
  setStatus(result, 'in_review');
  details.request = { ...details.request, documentId, extraDocumentIds };
  details.pages = pages.map(({ fileIndex, number }) => ({ fileKey: fileKeys[fileIndex] ?? '', number }));
  details.undated = draft.undated;
  details.unreadPages = unreadPagesOf(draft);
  result.fileKeys = fileKeys.filter(isUsed);
  result.sampleDate = draft.sampleDate;
  result.draft = {
    ...draft,
    sentBackFor: details.sendBacks.findLast((sent) => sent.fingerprint === fingerprint)?.reason,
  };
}

/** When a file that was split is read again, the pages and samples of its other reports stay with those. */
export function belongsTo({ details, fileKeys }: StoredResult, page: UploadedPage): boolean {
  const places = details.pages.filter(({ fileKey }) => fileKey === fileKeys[page.fileIndex]);
  if (places.length === 0) return true;
  const isOtherSample = page.rows.length > 0 && page.dates.some((date) => details.otherDates?.includes(date));
  return !isOtherSample && places.some(({ number }) => number === page.number);
}
