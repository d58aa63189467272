import { trendKeyOf } from '../catalogue';
import type { Finding } from './finding';
import type { PatientContext } from './input';
import { mostUrgent, routine, soon, type Meaning, type Urgency, type Words } from './meaning';
import { notesOn, type Note } from './notes';
import { distanceOf } from './standing';
import { WORDS } from './words';

/** All that is to be said about one row, before it is put into sentences. */
export interface Assessment extends Finding {
  readonly words: Words;
  readonly meaning: Meaning | undefined;
  readonly notes: readonly Note[];
  /** Null where there is nothing to act on. */
  readonly urgency: Urgency | null;
}

const UNKNOWN_MEANING = soon('How much that matters depends on why the test was done.');
const UNKNOWN_TEST: Words = {
  about: "We have no notes on this test, so we can't say what it measures.",
  low: UNKNOWN_MEANING,
  high: UNKNOWN_MEANING,
};
const BORDERLINE = soon('The test gave no clear answer either way.', 'It often needs to be repeated.');
const UNEXPECTED = routine('What that means depends on your symptoms and other results.');

/**
 * Levels, in standard units, that are short of critical or have no critical limit, but for which
 * "within a week" or "at your next visit" would be poor advice.
 */
const PRESSING: Readonly<Record<string, { below?: number; above?: number; urgency: Urgency }>> = {
  sodium: { below: 130, urgency: 'today' },
  potassium: { below: 3.1, above: 5.6, urgency: 'today' },
  glucose: { below: 3.1, above: 15, urgency: 'today' },
  glucoseAfterMeal: { below: 3.1, above: 15, urgency: 'today' },
  hba1c: { above: 100, urgency: 'today' },
  bicarbonate: { below: 18, above: 35, urgency: 'today' },
  egfr: { below: 30, urgency: 'today' },
  haemoglobin: { below: 90, above: 185, urgency: 'today' },
  crp: { above: 100, urgency: 'today' },
  ck: { above: 5000, urgency: 'today' },
  lipase: { above: 500, urgency: 'today' },
  amylase: { above: 400, urgency: 'today' },
  inr: { above: 4, urgency: 'today' },
  platelets: { above: 600, urgency: 'soon' },
  tsh: { above: 10, urgency: 'soon' },
};

function meaningOf({ outcome, row, entry }: Finding, words: Words): Meaning | undefined {
  const raised = words.high ?? words.positive;
  if (!raised) return undefined;
  const isFlagged = row.flag !== null && row.flag !== 'normal';
  if (!entry) return isFlagged ? raised : undefined;

  switch (outcome) {
    case 'low':
      return words.low ?? words.negative;
    case 'high':
      return raised;
    case 'negative':
      return words.negative ?? (isFlagged ? UNEXPECTED : undefined);
    case 'positive':
      return row.flag === 'normal' && words.positive?.urgency !== 'harmless' ? undefined : raised;
    case 'abnormal':
      // Without a direction, only a test with one worrying side can be explained.
      return (words.low ?? words.negative)?.urgency === 'harmless' ? raised : UNEXPECTED;
    case 'borderline':
      return BORDERLINE;
    default:
      return undefined;
  }
}

function pressingUrgency({ entry, standard, row, outcome }: Finding): Urgency | null {
  const levels = entry && PRESSING[trendKeyOf(entry)];
  if (!levels || standard === null || outcome === 'normal') return null;
  const { below = -Infinity, above = Infinity, urgency } = levels;
  const isBelow = standard < below && !row.comparator?.startsWith('>');
  return isBelow || (standard > above && !row.comparator?.startsWith('<')) ? urgency : null;
}

function urgencyOf(finding: Finding, meaning: Meaning | undefined, notes: readonly Note[]): Urgency | null {
  if (finding.critical) return 'now';
  const pressing = pressingUrgency(finding);
  if (!meaning) return pressing;
  const noted = notes.flatMap(({ urgency }) => urgency ?? []);
  const isFarOut = meaning.urgency === 'routine' && distanceOf(finding.row) === 'far';
  const own = isFarOut ? 'soon' : meaning.urgency;
  return mostUrgent([noted.includes('harmless') ? 'harmless' : own, ...noted, pressing ?? 'harmless']);
}

export function assess(finding: Finding, report: readonly Finding[], patient: PatientContext): Assessment {
  const words = finding.entry ? WORDS[finding.entry.id] : UNKNOWN_TEST;
  const meaning = meaningOf(finding, words);
  // Nothing may talk a critical value down.
  const notes = finding.critical ? [] : notesOn(finding, report, patient);
  return { ...finding, words, meaning, notes, urgency: urgencyOf(finding, meaning, notes) };
}
