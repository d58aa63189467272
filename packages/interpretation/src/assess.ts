import { trendKeyOf } from '@steadwell/catalogue/biomarkers';
import type { Finding } from './finding';
import type { DraftRow, PatientContext } from './input';
import { mostUrgent, routine, soon, today, type Meaning, type Urgency, type Words } from './meaning';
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

const DEPENDS_ON_PURPOSE = 'How much that matters depends on why the test was done.';
const UNKNOWN_TEST: Words = {
  about: 'We have no notes on this test, so we can’t say what it measures.',
  high: routine(DEPENDS_ON_PURPOSE, 'Don’t wait if you feel unwell.'),
  positive: soon(DEPENDS_ON_PURPOSE),
};
const BORDERLINE = soon('The test gave no clear answer either way.', 'It often needs to be repeated.');
const TOO_RISKY_TO_LEAVE = today(
  'This test can show a problem that needs quick care, so a doctor should see it without delay.',
);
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
  whiteCells: { above: 15, urgency: 'soon' },
  platelets: { above: 600, urgency: 'soon' },
  tsh: { above: 10, urgency: 'soon' },
};

/** A test that looks for something prints a cut-off as its range, and either side of it may be the expected one. */
function meaningOfCutOff({ refLow, refHigh }: DraftRow, { negative, positive }: Words): Meaning | undefined {
  if (refHigh !== null) return refLow ? undefined : negative;
  return refLow && positive?.urgency === 'harmless' ? positive : undefined;
}

function meaningOf({ outcome, row, entry }: Finding, words: Words): Meaning | undefined {
  const raised = words.high ?? words.positive;
  if (!raised) return undefined;
  const isFlagged = row.flag !== null && row.flag !== 'normal';
  if (!entry) return isFlagged ? words[row.value === null ? 'positive' : 'high'] : undefined;

  switch (outcome) {
    case 'low':
      return words.low ?? words.negative;
    case 'high':
      return raised;
    case 'normal':
      return row.value === null ? undefined : meaningOfCutOff(row, words);
    case 'negative':
      return words.negative ?? (isFlagged ? UNEXPECTED : undefined);
    case 'positive':
      return row.flag === 'normal' && words.positive?.urgency !== 'harmless' ? undefined : raised;
    case 'abnormal':
      // Words without a direction can only be explained for a test with one worrying answer.
      return words.negative?.urgency === 'harmless' ? raised : UNEXPECTED;
    case 'borderline':
      return BORDERLINE;
    case 'unjudged':
      return raised.urgency === 'now' && row.value !== null && row.comparator !== '<'
        ? TOO_RISKY_TO_LEAVE
        : undefined;
    case 'unread':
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
  const settled = notes.find(({ settlesAs }) => settlesAs)?.settlesAs;
  return mostUrgent([settled ?? (isFarOut ? 'soon' : meaning.urgency), ...noted, pressing ?? 'harmless']);
}

export function assess(finding: Finding, report: readonly Finding[], patient: PatientContext): Assessment {
  const words = finding.entry ? WORDS[finding.entry.id] : UNKNOWN_TEST;
  const meaning = meaningOf(finding, words);
  // Nothing may talk a critical value down.
  const notes = finding.critical ? [] : notesOn(finding, report, patient);
  return { ...finding, words, meaning, notes, urgency: urgencyOf(finding, meaning, notes) };
}
