import type { Urgency } from '@steadwell/domain/labs';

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
