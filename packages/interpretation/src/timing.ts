import { URGENCIES, type Urgency } from '@steadwell/domain/labs';
import { formatDate } from '@steadwell/domain/text';

export type Contact = 'doctor' | 'maternity';

const ADVICE: Readonly<Record<Contact, Readonly<Record<Urgency, string>>>> = {
  doctor: {
    emergency:
      'Get emergency care now, even if you feel well. Call emergency services or go to an emergency department immediately.',
    today: 'Speak to a doctor today, even if you feel well. If your clinic is closed, use urgent care.',
    days: 'Speak to your doctor in the next few days, and within a week.',
    routine: 'Talk this over with your doctor at a routine visit.',
    none: 'Nothing in this report needs action.',
  },
  maternity: {
    emergency:
      'Call your maternity unit now, day or night, even if you feel well. If you can’t reach it, go to an emergency department immediately.',
    today: 'Call your midwife or maternity unit today, even if you feel well.',
    days: 'Speak to your midwife or doctor in the next few days, and within a week.',
    routine: 'Talk this over with your midwife or doctor at a routine visit.',
    none: 'Nothing in this report needs action.',
  },
};

/** The only sentences of a draft that say how soon to act. */
export function adviceFor(urgency: Urgency, contact: Contact): string {
  return ADVICE[contact][urgency];
}

export const NOTHING_JUDGED_ADVICE =
  'Nothing that could be judged here calls for action. Ask your doctor about the results that could not.';

/** An old sample sets no timing. `urgencyThen` is what it would have had when it was new. */
export function historyAdvice(sampleDate: string, urgencyThen: Urgency): string {
  const opening = `This report is history. It shows how things stood on ${formatDate(sampleDate)}.`;
  return urgencyThen === 'none'
    ? opening
    : `${opening} If it was never followed up, ask your doctor for a new test.`;
}

const TIMING_WORDS: Readonly<Record<Urgency, RegExp>> = {
  emergency:
    /\b(?:(?:call|contact|get|go|see|seek|ring)\b[^.]*\bnow|at once|right away|straight away|immediately|emergency (?:care|services|department|room))\b/i,
  today: /\b(?:today(?![’']s)|same[ -]day|within (?:24 hours|a day))\b/i,
  days: /\b(?:(?:within|in) (?:the next )?(?:a |one )?(?:week|few days)|within days|this week)\b/i,
  routine: /\b(?:next|routine) (?:visit|appointment|check-up)\b/i,
  none: /\b(?:needs? no action|no action is needed|nothing (?:in this report )?needs action)\b/i,
};
const CONDITION = /\b(?<!even )(?:if|unless)\b/i;

/** The timings that a text gives. "Call at once if you faint" is a warning sign, and gives none. */
export function timingsIn(text: string): Urgency[] {
  const sentences = text.split(/(?<=[.!?])\s+/).filter((sentence) => !CONDITION.test(sentence));
  return URGENCIES.filter((urgency) => sentences.some((sentence) => TIMING_WORDS[urgency].test(sentence)));
}
