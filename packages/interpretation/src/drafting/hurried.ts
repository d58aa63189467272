import type { Report } from '../report/report';
import { closingInFrom } from '../report/severity';
import { hasRedFlag } from '../rules/redFlags';
import type { DraftFinding } from './finding';
import { earlierText, namesText } from './phrases';

/** Nobody is given days to act who already has a finding's warning signs, or whose result will be critical by then. */
export function hurried(finding: DraftFinding, report: Report): DraftFinding {
  const { urgency, lead, warnings, results, earlier } = finding;
  if (hasRedFlag(urgency, warnings, report.person))
    return {
      ...finding,
      urgency: 'today',
      lead: `${lead} A symptom that you describe makes this more pressing.`,
    };

  const [from] = urgency === 'days' ? results.flatMap((result) => closingInFrom(result, report) ?? []) : [];
  if (!from) return finding;
  return {
    ...finding,
    urgency: 'today',
    lead: `${lead} Your level of ${namesText([from.current])} has moved fast, from ${earlierText(from)}. It could soon be unsafe.`,
    change: undefined,
    earlier: [...earlier, from],
  };
}
