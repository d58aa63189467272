import type { LabResult } from '@steadwell/domain/labs';

import { contentOf } from '../draft/release';
import type { StoredResult } from './storedResult';

/** The draft, and all that follows from it, is out of this module's reach. */
type Releasable = Omit<StoredResult, 'draft' | 'work' | 'urgency' | 'urgentSince' | 'revision'>;

/** The one shape in which a result reaches its patient, by any route. */
export function patientView(result: Releasable): LabResult {
  const { id, status, sampleDate, released } = result;
  const { request, error, progress, undated, unreadPages, thread, sentBack, reviewerName, amendments } =
    result.details;
  return {
    id,
    status,
    error,
    sampleDate,
    updatedAt: result.updatedAt.toISOString(),
    submittedAt: result.submittedAt.toISOString(),
    documentId: request.documentId,
    extraDocumentIds: request.extraDocumentIds ?? [],
    batchId: request.batchId ?? undefined,
    fileName: request.fileName ?? undefined,
    goalId: request.goalId ?? null,
    fasting: request.fasting ?? null,
    progress,
    undated,
    unreadPages,
    thread,
    sentBack,
    ...(released && {
      ...contentOf(released, id),
      reviewedBy: result.reviewedBy,
      reviewerName,
      reviewedAt: result.reviewedAt?.toISOString(),
      amendedAt: result.amendedAt?.toISOString(),
      amendments,
      awaitsOpening: result.remindPatientAt !== null,
    }),
  };
}
