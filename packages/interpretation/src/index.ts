export { describeRules } from './describeRules';
export { draftReport, type ReportDraft } from './draftReport';
export type * from './input';
export { isUsableRewording } from './rewording';
export { timingsIn } from './timing';
export { wholeText } from './wholeText';
