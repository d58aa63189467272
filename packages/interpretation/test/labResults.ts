import { randomUUID } from 'node:crypto';

import type { Biomarker, LabResult } from '@steadwell/domain/labs';

import { analyteOf, entryByCode, standardValue } from '@steadwell/catalogue/biomarkers';
import type { DraftRow } from '../src';

function biomarkerOf(row: DraftRow, labResultId: string): Biomarker {
  const entry = row.code === null ? null : entryByCode(row.code);
  return {
    ...row,
    id: randomUUID(),
    labResultId,
    name: entry?.name ?? row.printedName,
    critical: false,
    explanation: '',
    standard: entry && row.value !== null ? standardValue(entry, row.value, row.unit) : null,
    analyte: entry && analyteOf(entry, row.unit),
  };
}

/** An approved result as it reaches the phone, with what the real catalogue knows about its rows. */
export function readyResult(
  sampleDate: string,
  rows: readonly DraftRow[],
  fields: Partial<LabResult> = {},
): LabResult {
  const id = randomUUID();
  const reviewedAt = `${sampleDate}T18:00:00.000Z`;
  return {
    id,
    sampleDate,
    reviewedAt,
    updatedAt: reviewedAt,
    documentId: randomUUID(),
    extraDocumentIds: [],
    goalId: null,
    fasting: null,
    status: 'ready',
    error: null,
    biomarkers: rows.map((row) => biomarkerOf(row, id)),
    ...fields,
  };
}

/** One report for each row, on the 15th of January 2026 and of the months after it. */
export function monthlyResults(...rows: readonly DraftRow[]): LabResult[] {
  return rows.map((row, month) =>
    readyResult(new Date(Date.UTC(2026, month, 15)).toISOString().slice(0, 10), [row]),
  );
}
