import type { Assessment } from './assess';
import type { PatientContext } from './input';
import type { Urgency } from './meaning';
import { standingText } from './standing';

export const EMERGENCY_ADVICE = 'If you feel very unwell, call emergency services.';

const ALERT = 'Contact a clinician now about this result, even if you feel well.';
const UNREAD = 'This result could not be read from the report. Please look at the original, or ask the lab.';

const TIMING: Readonly<Record<Urgency, string>> = {
  harmless: 'This result alone needs no action.',
  routine: 'Talk it over at your next visit.',
  soon: 'Speak to your doctor within a week.',
  today: 'Please contact your doctor today.',
  now: EMERGENCY_ADVICE,
};

const OTHER_SEX_SENTENCE = { female: /In men, [^.]*\. ?/g, male: /In women, [^.]*\. ?/g };

function forSex(text: string | undefined, { sex }: PatientContext): string | undefined {
  return sex === null ? text : text?.replace(OTHER_SEX_SENTENCE[sex], '').trim();
}

function closingOf({ urgency, outcome, words, notes, entry }: Assessment, patient: PatientContext): string {
  if (urgency !== null) return TIMING[urgency];
  if (!entry) return 'The doctor who ordered it can tell you more.';
  if (!words.high && !words.positive) return '';
  if (outcome === 'unjudged') return 'Ask your doctor what is expected for you.';
  const caveat = forSex(words.caveat, patient) ?? '';
  return caveat === '' && notes.length === 0 ? TIMING.harmless : caveat;
}

/** One row's explanation: what it measures, where it stands, how it has moved, why, and what to do. */
export function explain(assessment: Assessment, patient: PatientContext, history: string | null): string {
  const { row, words, meaning, notes, urgency, critical, outcome } = assessment;
  if (outcome === 'unread') return `${words.about} ${UNREAD}`;
  const nextStep = [...notes, meaning].find((source) => source?.nextStep !== undefined)?.nextStep;
  const sentences = [
    urgency === 'now' && ALERT,
    words.about,
    standingText(row, critical),
    history,
    // The everyday reasons and steps would read as leave to wait.
    critical
      ? `A level this ${outcome} can be unsafe, whatever the reason.`
      : forSex(meaning?.reasons, patient),
    ...notes.map(({ text }) => text),
    !critical && nextStep,
    closingOf(assessment, patient),
  ];
  return sentences.filter(Boolean).join(' ');
}
