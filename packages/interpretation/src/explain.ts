import type { Assessment } from './assess';
import type { PatientContext } from './input';
import { isTrait, type Urgency } from './meaning';
import { standingText } from './standing';

export const EMERGENCY_ADVICE = 'If you feel very unwell, call emergency services.';

const ALERT = 'Contact a clinician now about this result, even if you feel well.';
const MENTION_TOO = 'Mention this result too when you contact a clinician.';
const UNREAD = 'This result could not be read from the report. Please look at the original, or ask the lab.';

const TIMING: Readonly<Record<Urgency, string>> = {
  harmless: 'This result alone needs no action.',
  routine: 'Talk it over at your next visit.',
  soon: 'Speak to your doctor within a week.',
  today: 'Please contact your doctor today.',
  now: EMERGENCY_ADVICE,
};

const WARNING = /\bget (?:care|it checked)|emergency|don’t wait|today/i;
const OTHER_SEX_SENTENCE = { female: /In men, [^.]*\. ?/g, male: /In women, [^.]*\. ?/g };

function forSex(text: string | undefined, { sex }: PatientContext): string | undefined {
  return sex === null ? text : text?.replace(OTHER_SEX_SENTENCE[sex], '').trim();
}

function reasonsOf({ critical, outcome, row, notes, meaning }: Assessment): string | undefined {
  // The everyday reasons would read as leave to wait.
  if (critical && meaning?.urgency !== 'now')
    return `${row.flag === 'normal' ? 'Even so, a' : 'A'} level this ${outcome} can be unsafe, whatever the reason.`;
  return notes.some(({ settlesAs }) => settlesAs) ? undefined : meaning?.reasons;
}

function closingOf(
  { urgency, outcome, words, notes, entry, row }: Assessment,
  patient: PatientContext,
): string {
  if (urgency !== null) return TIMING[urgency];
  if (!entry) return 'The doctor who ordered it can tell you more.';
  if (isTrait(words)) return '';
  if (outcome === 'unjudged') {
    const lacksNumber = row.value === null && !entry.inWords && entry.specimen === 'blood';
    return lacksNumber
      ? 'Ask your doctor whether the test should be repeated.'
      : 'Ask your doctor what it means for you.';
  }
  const caveat = forSex(words.caveat, patient) ?? '';
  return caveat === '' && notes.length === 0 ? TIMING.harmless : caveat;
}

/** The next step and its timing, with any warning last, where it overrides the timing. */
function adviceOf(assessment: Assessment, patient: PatientContext, isReportUrgent: boolean): string[] {
  const { notes, meaning, critical, urgency } = assessment;
  // "Within a week" on one row would read as leave to wait, when another row can't.
  const joinsUrgentCall = isReportUrgent && (urgency === 'routine' || urgency === 'soon');
  const nextStep = [...notes, meaning].find((source) => source?.nextStep !== undefined)?.nextStep ?? '';
  const steps = critical ? [] : nextStep.split(/(?<=\.) /);
  const isWarning = (step: string): boolean => WARNING.test(step);
  return [
    ...steps.filter((step) => !isWarning(step)),
    joinsUrgentCall ? MENTION_TOO : closingOf(assessment, patient),
    ...steps.filter(isWarning),
  ];
}

export function inParagraphs(
  paragraphs: readonly (readonly (string | false | null | undefined)[])[],
): string {
  return paragraphs
    .map((sentences) => sentences.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');
}

/** One row's explanation: what it measures, where it stands, how it has moved, why, and what to do. */
export function explain(
  assessment: Assessment,
  patient: PatientContext,
  history: string | null,
  isReportUrgent: boolean,
): string {
  const { row, words, notes, urgency, critical, outcome } = assessment;
  if (outcome === 'unread') return `${words.about} ${UNREAD}`;
  const paragraphs = [
    [urgency === 'now' && ALERT],
    [words.about, standingText(row, critical), history],
    [forSex(reasonsOf(assessment), patient), ...notes.map(({ text }) => text)],
    adviceOf(assessment, patient, isReportUrgent),
  ];
  return inParagraphs(paragraphs);
}
