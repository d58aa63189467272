import { type Biomarker, DISCLAIMER, type LabResult } from '@steadwell/domain/labs';

import { keptRows, type Row } from './draft/draft';
import type { LabResultEntity } from './labResult.entity';

/** The draft, and all that follows from it, is out of this module's reach. */
type Releasable = Omit<LabResultEntity, 'draft' | 'overview' | 'critical' | 'amending' | 'revision'>;

export function biomarkerOf(row: Row, labResultId: string): Biomarker {
  return { ...row.facts, id: row.id, labResultId, explanation: row.explanation.text };
}

/** The one shape in which a result reaches its patient, by any route. */
export function patientView(result: Releasable): LabResult {
  const { id, status, error, sampleDate, request, released } = result;
  return {
    id,
    status,
    error,
    sampleDate,
    updatedAt: result.updatedAt.toISOString(),
    documentId: request.documentId,
    extraDocumentIds: request.extraDocumentIds ?? [],
    goalId: request.goalId ?? null,
    fasting: request.fasting ?? null,
    ...(released && {
      reviewedBy: result.reviewedBy,
      reviewedAt: result.reviewedAt?.toISOString(),
      amendedAt: result.amendedAt?.toISOString(),
      summary: released.summary.text,
      biomarkers: keptRows(released).map((row) => biomarkerOf(row, id)),
      disclaimer: DISCLAIMER,
    }),
  };
}
