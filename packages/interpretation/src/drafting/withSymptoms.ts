import type { Person } from '../person/person';
import { hasRedFlag } from '../rules/redFlags';
import type { DraftFinding } from './finding';

/** Someone who already has one of a finding's warning signs must not be given days to act. */
export function withSymptoms(finding: DraftFinding, person: Person): DraftFinding {
  if (!hasRedFlag(finding.urgency, finding.warnings, person)) return finding;
  return {
    ...finding,
    urgency: 'today',
    lead: `${finding.lead} A symptom that you describe makes this more pressing.`,
  };
}
