import type { Finding } from '../finding';
import type { PatientContext } from '../input';
import { distanceOf } from '../standing';
import { BLOOD_NOTES } from './blood';
import { METABOLISM_NOTES } from './metabolism';
import type { Condition, Note } from './note';
import { ORGAN_NOTES } from './organs';
import { PATIENT_NOTES } from './patient';

export type { Note } from './note';
export { isChild } from './patient';

const REPORT_NOTES = [...BLOOD_NOTES, ...METABOLISM_NOTES, ...ORGAN_NOTES];

function meets({ entry, outcome, row }: Finding, { ids, outcomes }: Condition): boolean {
  // A trace that the laboratory accepts is no finding.
  if (!entry || (outcome === 'positive' && row.flag === 'normal')) return false;
  return outcomes.includes(outcome) && ids.some((id) => id === entry.id || id === entry.trendWith);
}

function suitsLevel({ row, standard }: Finding, { between, mildOnly }: Note): boolean {
  if (mildOnly && distanceOf(row) === 'far') return false;
  return !between || (standard !== null && standard >= between[0] && standard < between[1]);
}

/** At most one note from the rest of the report and one about the patient, so that a draft stays short. */
export function notesOn(finding: Finding, report: readonly Finding[], patient: PatientContext): Note[] {
  const fits = (note: Note): boolean =>
    meets(finding, note.on) &&
    suitsLevel(finding, note) &&
    (note.when?.(patient) ?? true) &&
    (note.beside ?? []).every((condition) => report.some((other) => meets(other, condition)));
  return [REPORT_NOTES, PATIENT_NOTES].flatMap((notes) => notes.find(fits) ?? []);
}
