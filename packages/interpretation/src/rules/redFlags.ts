import type { Urgency } from '@steadwell/domain/labs';
import { formatList } from '@steadwell/domain/text';

import { type Condition, conditionsIn } from '../person/conditions';
import type { Person } from '../person/person';

export const RED_FLAGS: Readonly<Record<'grave' | 'lesser', readonly Condition[]>> = {
  grave: [
    'chest pain',
    'breathlessness at rest',
    'confusion',
    'a seizure',
    'a head injury',
    'bleeding in the gut',
    'strong belly pain',
    'little urine',
  ],
  lesser: [
    'fever',
    'bleeding',
    'vomiting',
    'fainting',
    'palpitations',
    'shaking',
    'numbness or poor balance',
    'dark urine',
  ],
};

/** Whether a symptom that the patient lists makes a finding with these warnings a same-day one. */
export function hasRedFlag(urgency: Urgency, warnings: readonly string[], { conditions }: Person): boolean {
  const isListed = (flag: Condition): boolean => conditions.has(flag);
  const isWarnedOf = (flag: Condition): boolean => isListed(flag) && conditionsIn(warnings).has(flag);
  if (urgency === 'routine') return RED_FLAGS.grave.some(isWarnedOf);
  return urgency === 'days' && (RED_FLAGS.grave.some(isListed) || RED_FLAGS.lesser.some(isWarnedOf));
}

/** A calm report must not read as an all-clear for a grave symptom, which may be new or long known. */
export function redFlagWarnings({ conditions }: Person): string[] {
  const listed = RED_FLAGS.grave.filter((flag) => conditions.has(flag));
  if (listed.length === 0) return [];
  return [
    `Your notes mention ${formatList(listed)}. No lab result can show that this is harmless. Get emergency care if it is new or getting worse.`,
  ];
}
