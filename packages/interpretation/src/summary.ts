import type { Assessment } from './assess';
import { EMERGENCY_ADVICE, inParagraphs } from './explain';
import type { PatientContext } from './input';
import { byUrgency, isTrait, mostUrgent, type Urgency } from './meaning';
import { isChild } from './notes';

const MAX_NAMED = 4;
const MAX_HEADLINES = 2;
const ORDINARY_WORD = /^[A-Z][a-z]{2,}\b/;
const AS_LIST = new Intl.ListFormat('en-GB');

const CLOSING: Readonly<Record<Urgency, string>> = {
  harmless: 'On its own, that is rarely a concern.',
  routine: 'Go through this report with your doctor at your next visit.',
  soon: 'Speak to your doctor about this report within a week.',
  today: 'Please contact your doctor today.',
  now: EMERGENCY_ADVICE,
};

/** Only the catalogue's names are used: a printed name could be a misread line that holds someone's identity. */
function namesOf(results: readonly Assessment[]): string {
  const known = [...new Set(results.flatMap(({ entry }) => entry?.name ?? []))];
  const named = known
    .slice(0, MAX_NAMED)
    .map((name) => name.replace(ORDINARY_WORD, (word) => word.toLowerCase()));
  const others = known.length - named.length + results.filter(({ entry }) => !entry).length;
  const rest = [others, named.length > 0 && 'other', others === 1 ? 'test' : 'tests']
    .filter(Boolean)
    .join(' ');
  return AS_LIST.format(others > 0 ? [...named, rest] : named);
}

type Group = 'expected' | 'high' | 'low' | 'notable' | 'unjudged';

function groupOf({ outcome, row, urgency, entry }: Assessment): Group {
  if (outcome === 'high' || outcome === 'low') return outcome;
  if (urgency !== null && urgency !== 'harmless') return 'notable';
  if (row.flag === null)
    return urgency !== null || (entry && outcome === 'negative') ? 'expected' : 'unjudged';
  return row.flag === 'normal' ? 'expected' : 'notable';
}

function tallyText(expected: readonly Assessment[], all: number): string | null {
  const count = expected.length;
  if (count === 0) return null;
  const verdict = expected.every(({ row }) => row.value !== null) ? 'in range' : 'as expected';
  if (count < all) return `${count} of your ${all} results ${count === 1 ? 'is' : 'are'} ${verdict}.`;
  return `${['Your result is', 'Both results are'][all - 1] ?? `All ${all} results are`} ${verdict}.`;
}

function unjudgedText(count: number): string | null {
  if (count === 0) return null;
  return `${count} ${count === 1 ? 'result' : 'results'} could not be compared with a range.`;
}

function rangeCaveat(patient: PatientContext): string | null {
  if (patient.pregnant) return 'Many ranges shift in pregnancy, so share this with your maternity team.';
  return isChild(patient) ? 'These notes are written for adults, and a child’s results can differ.' : null;
}

/** A few sentences to head the report, with whatever is most pressing first. */
export function summarise(assessments: readonly Assessment[], patient: PatientContext): string {
  const results = assessments
    .filter(({ words }) => !isTrait(words))
    .sort((a, b) => byUrgency(a.urgency ?? 'harmless', b.urgency ?? 'harmless'));
  if (results.length === 0) return 'This report has no results to compare with a range.';
  const inGroup = (group: Group): Assessment[] => results.filter((result) => groupOf(result) === group);
  const listed = (label: string, members: readonly Assessment[]): string | null =>
    members.length > 0 ? `${label} ${namesOf(members)}.` : null;

  const lists = [
    listed('Above range:', inGroup('high')),
    listed('Below range:', inGroup('low')),
    listed('To follow up:', inGroup('notable')),
  ].filter(Boolean);
  const headlines = new Set(results.flatMap(({ notes }) => notes.flatMap(({ headline }) => headline ?? [])));
  const critical = results.filter(({ urgency }) => urgency === 'now');
  const closing = CLOSING[mostUrgent(results.flatMap(({ urgency }) => urgency ?? []))];
  return inParagraphs([
    [listed('Contact a clinician now about', critical)],
    [tallyText(inGroup('expected'), results.length), unjudgedText(inGroup('unjudged').length)],
    [...lists, ...[...headlines].slice(0, MAX_HEADLINES)],
    [lists.length > 0 && closing, rangeCaveat(patient)],
  ]);
}
