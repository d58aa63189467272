export { draftReport, type ReportDraft } from './draftReport';
export type * from './input';
export { keepsFacts } from './keepsFacts';
export { timingsIn } from './timing';
