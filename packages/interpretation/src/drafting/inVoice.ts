import type { Interpretation } from '@steadwell/domain/labs';
import { inVoiceFor } from '@steadwell/domain/text';

export interface DraftTexts {
  /** One for each row, in the rows' order. */
  readonly explanations: string[];
  readonly summary: string;
  readonly interpretation: Interpretation;
}

/** Every sentence of a draft as it is told to whoever reads for a patient of this age. */
export function inVoice(
  ageYears: number | null,
  { explanations, summary, interpretation }: DraftTexts,
): DraftTexts {
  const told = (text: string): string => inVoiceFor(ageYears, text);
  const { advice, warningSigns, findings, nextSteps, calculated } = interpretation;
  return {
    explanations: explanations.map(told),
    summary: told(summary),
    interpretation: {
      ...interpretation,
      advice: told(advice),
      warningSigns: warningSigns.map(told).filter(Boolean),
      findings: findings.map((finding) => ({
        ...finding,
        title: told(finding.title),
        change: finding.change && told(finding.change),
        outlook: told(finding.outlook),
        questions: finding.questions.map(told),
      })),
      nextSteps: nextSteps.map((step) => ({
        ...step,
        text: told(step.text),
        ...(step.plan && { plan: { ...step.plan, title: told(step.plan.title) } }),
      })),
      calculated: calculated.map((value) => ({ ...value, note: told(value.note) })),
    },
  };
}
