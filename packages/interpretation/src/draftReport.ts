import type { Interpretation, Urgency } from '@steadwell/domain/labs';

import { assess } from './assess';
import { explain } from './explain';
import { findingOf } from './finding';
import { historyOf, historyText } from './history';
import type { DraftInput } from './input';
import { mostUrgent } from './meaning';
import { summarise } from './summary';
import { adviceFor } from './timing';

export interface ReportDraft {
  /** One for each row, in the rows' order. */
  readonly explanations: string[];
  /** For each row too. It depends on age, pregnancy and earlier results, so no row can be judged alone. */
  readonly critical: boolean[];
  readonly summary: string;
  readonly interpretation: Interpretation;
  /** What the rules say, whatever the reviewer chose. */
  readonly suggestedUrgency: Urgency;
  /** A flagged test is one that the rules don't know, and no urgency has been chosen. */
  readonly needsUrgencyChoice: boolean;
  /** An old sample has a same-day finding, which stands until the reviewer confirms the date. */
  readonly needsDateConfirmation: boolean;
}

const URGENCY_OF = {
  harmless: 'none',
  routine: 'routine',
  soon: 'days',
  today: 'today',
  now: 'emergency',
} as const;

/** Drafts a report's texts for a reviewer to check. */
export function draftReport(input: DraftInput): ReportDraft {
  const { rows, patient, sampleDate } = input;
  const findings = rows.map(findingOf);
  const assessments = findings.map((finding) => assess(finding, findings, patient));
  const history = historyOf(input);
  const isUrgent = assessments.some(({ urgency }) => urgency === 'now');
  const suggestedUrgency = URGENCY_OF[mostUrgent(assessments.flatMap(({ urgency }) => urgency ?? []))];
  const urgency = input.chosenUrgency ?? suggestedUrgency;
  return {
    critical: findings.map(({ critical }) => critical),
    interpretation: {
      urgency,
      advice: adviceFor(urgency, 'doctor'),
      warningSigns: [],
      findings: [],
      nextSteps: [],
      calculated: [],
    },
    suggestedUrgency,
    needsUrgencyChoice: false,
    needsDateConfirmation: false,
    explanations: assessments.map((result) =>
      explain(result, patient, historyText(result, history, sampleDate), isUrgent),
    ),
    summary: summarise(assessments, patient),
  };
}
