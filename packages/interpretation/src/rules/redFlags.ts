import { type Condition, conditionsIn } from '../person/conditions';
import type { Person } from '../person/person';

export const RED_FLAGS: readonly Condition[] = [
  'chest pain',
  'confusion',
  'fever',
  'bleeding',
  'a head injury',
];

/** Whether the patient lists a symptom that these warnings name. */
export function hasRedFlag(warnings: readonly string[], { conditions }: Person): boolean {
  return RED_FLAGS.some((flag) => conditions.has(flag) && conditionsIn(warnings).has(flag));
}
