export { draftReport, type ReportDraft } from './draftReport';
export type { DraftInput, DraftRow, EarlierReport, PatientContext } from './input';
export { keepsFacts } from './keepsFacts';
