export { draftReport, type ReportDraft } from './draftReport';
export type { DraftRow, EarlierReport, PatientContext } from './input';
export { keepsFacts } from './keepsFacts';
