import type { ReviewChange } from '@steadwell/domain/labs';

import type { PatientHistory } from '../patientHistory';
import { blankRow, correctRow } from './correctRow';
import { type Draft, redraft } from './draft';
import { outdated, reviewed } from './wording';

function withCorrections(draft: Draft, change: ReviewChange): Draft {
  const rows = new Map(draft.rows.map((row) => [row.id, row]));
  let summary = draft.summary;
  for (const rowChange of change.biomarkers ?? []) {
    const before = rows.get(rowChange.id) ?? blankRow(rowChange.id);
    const after = correctRow(before, rowChange);
    if (after.facts !== before.facts || after.removed !== before.removed) summary = outdated(summary);
    rows.set(after.id, after);
  }
  return { ...draft, sampleDate: change.sampleDate ?? draft.sampleDate, summary, rows: [...rows.values()] };
}

/** Results change first and texts last, so that a text written together with its value needs no second look. */
export function applyChange(draft: Draft, change: ReviewChange, history: PatientHistory): Draft {
  const next = redraft(withCorrections(draft, change), history);
  const rowChanges = new Map(change.biomarkers?.map((row) => [row.id, row]));
  const before = new Map(draft.rows.map((row) => [row.id, row.explanation]));
  return {
    ...next,
    summary: reviewed(next.summary, draft.summary, {
      text: change.summary,
      confirmed: change.summaryConfirmed,
    }),
    rows: next.rows.map((row) => {
      const { explanation: text, confirmed } = rowChanges.get(row.id) ?? {};
      return { ...row, explanation: reviewed(row.explanation, before.get(row.id), { text, confirmed }) };
    }),
  };
}

const FIELD_NAMES: Readonly<Record<string, string>> = {
  code: 'catalogue match',
  printedName: 'name',
  refLow: 'lower limit',
  refHigh: 'upper limit',
  refText: 'reference',
  sampleDate: 'sample date',
  summaryConfirmed: 'summary confirmed',
};

function namesOf(fields: object): string[] {
  return Object.keys(fields).map((field) => FIELD_NAMES[field] ?? field);
}

/** For the log: which fields of which rows a change names, without their content. */
export function describeChange(
  draft: Draft,
  { revision: _revision, biomarkers = [], ...fields }: ReviewChange,
): string {
  const rows = biomarkers.map(({ id, ...rowFields }) => {
    const number = draft.rows.findIndex((row) => row.id === id) + 1;
    return `row ${number}: ${namesOf(rowFields).join(', ')}`;
  });
  return [...namesOf(fields), ...rows].join('; ');
}
