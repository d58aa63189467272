import type { Urgency } from '@steadwell/domain/labs';

import { type Condition, conditionsIn } from '../person/conditions';
import type { Person } from '../person/person';

const GRAVE: readonly Condition[] = [
  'chest pain',
  'breathlessness at rest',
  'confusion',
  'a seizure',
  'a head injury',
  'bleeding in the gut',
];

/** The symptoms that make a finding of each urgency a same-day one, where its warning names them. */
export const RED_FLAGS: Readonly<Partial<Record<Urgency, readonly Condition[]>>> = {
  routine: GRAVE,
  days: [
    ...GRAVE,
    'fever',
    'bleeding',
    'vomiting',
    'strong belly pain',
    'fainting',
    'palpitations',
    'shaking',
    'numbness or poor balance',
    'dark urine',
    'little urine',
  ],
};

export function hasRedFlag(urgency: Urgency, warnings: readonly string[], { conditions }: Person): boolean {
  return (RED_FLAGS[urgency] ?? []).some((flag) => conditions.has(flag) && conditionsIn(warnings).has(flag));
}
