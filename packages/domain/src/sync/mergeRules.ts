import type { RecordKind } from '../records';
import { scheduleFields } from '../records/regimen';

/**
 * How a value merges: a text by its `lines`, a list by its `members`, an object field by field, with `*` for
 * any key. A value with no rule is one thing, and the later change to it wins.
 */
export type FieldRule = 'lines' | 'members' | FieldRules;
export interface FieldRules {
  readonly [field: string]: FieldRule | undefined;
}

interface KindRules {
  readonly fields?: FieldRules;
  /** Fields that make sense only as one person entered them. */
  readonly together?: readonly string[];
  /** Deleting it took a file or a history along, which no edit can bring back. */
  readonly staysDeleted?: boolean;
  /** It is one answer, with no parts to merge. */
  readonly isAnswer?: boolean;
}

/** A kind that is not named here merges field by field. */
export const MERGE_RULES: { readonly [Kind in RecordKind]?: KindRules } = {
  goals: { staysDeleted: true },
  'plan-items': {
    staysDeleted: true,
    together: [...Object.keys(scheduleFields), 'revisionId', 'scheduleHash'],
  },
  'plan-revisions': { staysDeleted: true },
  'plan-actions': { staysDeleted: true, isAnswer: true },
  measurements: { together: ['metric', 'value', 'value2', 'unit'] },
  notes: { fields: { body: 'lines' } },
  documents: { staysDeleted: true },
  'own-values': { staysDeleted: true, fields: { values: {} } },
  profile: { fields: { conditions: 'members', otherConditions: 'lines', allergies: 'lines', targets: {} } },
  preferences: { fields: { trends: { '*': { laneItemIds: 'members' } }, '*': {} } },
};
