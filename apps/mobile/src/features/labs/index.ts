export { deleteLabResult, useLabResultsOfDocument } from '@/state/labResults';

export { FlagBadge } from './FlagBadge';
export { GoalLabResults } from './GoalLabResults';
export { ReadyNotice } from './ReadyNotice';
export { Paragraphs } from './Paragraphs';
