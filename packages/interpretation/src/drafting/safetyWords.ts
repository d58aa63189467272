import { isSameDay, type Urgency } from '@steadwell/domain/labs';
import { isYoung } from '@steadwell/domain/text';

import type { Person } from '../person/person';
import { WARNINGS } from '../rules';

// First steps and warning signs are written for an adult who has the day to act in.

const UNSAFE_FOR_BABIES = /drink|water|stay with you/i;
const WAITS = /\b(?:weeks?|months?|year|as planned|usual tests|once you are well)\b/;
const SEEK_CARE = /^(?:Get emergency care|Get care at once|Call emergency services)/;

export function stepFor(step: string, person: Person): string {
  if (isYoung(person.ageYears, 'baby') && UNSAFE_FOR_BABIES.test(step))
    return 'Stay with the baby, and offer a feed if they are awake.';
  return step;
}

/** A baby can't report a symptom. In an emergency, care is needed anyway, and a sign only says how to get there. */
export function warningFor(warning: string, urgency: Urgency, person: Person): string {
  const sign = isYoung(person.ageYears, 'baby') ? WARNINGS.baby : warning;
  return urgency === 'emergency' ? sign.replace(SEEK_CARE, 'Call an ambulance') : sign;
}

/** Beside a same-day call, a milder result's "again in two weeks" would read as leave to wait. */
export function mildStepFor(step: string, urgency: Urgency): string {
  return isSameDay(urgency) && WAITS.test(step) ? '' : step;
}
