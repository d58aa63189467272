import { isSameDay, type Urgency } from '@steadwell/domain/labs';

import type { Person } from '../person/person';
import { WARNINGS } from '../rules';

// First steps and warning signs are written for an adult who has the day to act in.

const ADULT_FROM_YEARS = 16;
const BABY_UNDER_YEARS = 2;
const FOR_ADULTS = /, and don’t drive yourself| Don’t drive\.|alcohol and |^Avoid alcohol,.*/g;
const UNSAFE_FOR_BABIES = /drink|water|stay with you/i;
const WAITS = /\b(?:weeks?|months?|year|as planned|usual tests|once you are well)\b/;
const SEEK_CARE = /^(?:Get emergency care|Get care at once|Call emergency services)/;

function isUnder(years: number, { ageYears }: Person): boolean {
  return ageYears !== null && ageYears < years;
}

export function stepFor(step: string, person: Person): string {
  if (isUnder(BABY_UNDER_YEARS, person) && UNSAFE_FOR_BABIES.test(step))
    return 'Stay with the baby, and offer a feed if they are awake.';
  return isUnder(ADULT_FROM_YEARS, person) ? step.replace(FOR_ADULTS, '') : step;
}

/** A baby can't report a symptom. In an emergency, care is needed anyway, and a sign only says how to get there. */
export function warningFor(warning: string, urgency: Urgency, person: Person): string {
  const sign = isUnder(BABY_UNDER_YEARS, person) ? WARNINGS.baby : warning;
  return urgency === 'emergency' ? sign.replace(SEEK_CARE, 'Call an ambulance') : sign;
}

/** Beside a same-day call, a milder result's "again in two weeks" would read as leave to wait. */
export function mildStepFor(step: string, urgency: Urgency): string {
  return isSameDay(urgency) && WAITS.test(step) ? '' : step;
}
