import type { MedicineClass } from '@steadwell/catalogue/medicines';
import type { Urgency } from '@steadwell/domain/labs';

import type { Condition } from '../person/conditions';
import type { Criterion } from './criterion';
import type { SourceId } from './sources';

/** A sentence that a pattern adds for some patients. It may make the finding more pressing. */
export interface Note {
  readonly when: Criterion;
  readonly text: string;
  readonly urgency?: Urgency;
}

export function note(when: Criterion, text: string, urgency?: Urgency): Note {
  return { when, text, urgency };
}

export const KNOWN_CONDITION = {
  note: 'That fits a condition that you listed.',
  next: 'The team that follows it compares this with your usual results.',
  ask: ['Does my care need to change?'],
} as const;

/**
 * Something that a report can show. Patterns take their rows in turn, emergencies and same-day ones first, and
 * one whose `on` rows are all taken is passed over. So a specific pattern stands before a general one.
 *
 * Sentences can quote what matched: `{name}`, `{value}` and `{target}` of the first `on` row, `{names}` of them all,
 * `{was}` for the earlier value with its date, `{medicine}`, or any test's value by its key, as in `{fib4}`. No
 * sentence says how soon to act, and one about the patient starts with "Your", so that it can be put in the past.
 */
export interface Pattern {
  readonly id: string;
  readonly title: string;
  /** The rows that it is about. */
  readonly on: Criterion;
  /** The danger lies in the medicines or symptoms alone, and no normal report may say that nothing needs action. */
  readonly needsNoRow?: true;
  /** It mostly follows from another finding, so one that is as pressing is told first. */
  readonly isKnockOn?: true;
  /** What else must hold. */
  readonly when?: readonly Criterion[];
  /** Further rows that it accounts for. Their general causes are then left unsaid. */
  readonly explains?: readonly Criterion[];
  /** The finding is at least this pressing, and at least as pressing as each of its rows. */
  readonly urgency?: Urgency;
  /** It takes the place of its rows' own urgency. Such a pattern never applies to a critical value. */
  readonly settlesAs?: Urgency;
  readonly lead: string;
  readonly notes?: readonly Note[];
  /** Medicines that can be the cause. On a same-day finding, the patient is told to ask before the next dose. */
  readonly suspects?: readonly MedicineClass[];
  /** A patient who lists this condition is not sent for the tests that would find it. */
  readonly seenIn?: Condition;
  /** What usually happens next. */
  readonly next: string;
  /** Questions for the doctor. */
  readonly ask: readonly string[];
  /** It would only alarm beside a mild finding, unless that is mild because the pattern settled it. */
  readonly warning?: string;
  /** Offered only where the finding is mild. Otherwise the doctor sets the date. */
  readonly retestWeeks?: number;
  /** The maternity unit is the one to call. */
  readonly maternity?: true;
  /** Common practice, if absent. */
  readonly source?: SourceId;
}
