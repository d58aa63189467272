import { assess } from './assess';
import { explain } from './explain';
import { findingOf } from './finding';
import { historyOf, historyText } from './history';
import type { DraftInput } from './input';
import { summarise } from './summary';

export interface ReportDraft {
  /** One for each row, in the rows' order. */
  readonly explanations: string[];
  readonly summary: string;
}

/** Drafts a report's texts for a reviewer to check. */
export function draftReport(input: DraftInput): ReportDraft {
  const { rows, patient, sampleDate } = input;
  const findings = rows.map(findingOf);
  const assessments = findings.map((finding) => assess(finding, findings, patient));
  const history = historyOf(input);
  const isUrgent = assessments.some(({ urgency }) => urgency === 'now');
  return {
    explanations: assessments.map((result) =>
      explain(result, patient, historyText(result, history, sampleDate), isUrgent),
    ),
    summary: summarise(assessments, patient),
  };
}
