import { type RecordKind, recordSchemas } from '../records';
import { asSuccessor } from './lineage';
import { withFieldStamps } from './mergeFields';
import { MERGE_RULES } from './mergeRules';
import { keepUnknownFields } from './unknownFields';
import { isSameValue, isTombstone, type Version } from './version';

/** The fields in which `after` differs from `before`. */
export function changedFields<Values extends object>(before: Values, after: Values): Partial<Values> {
  const changed: Partial<Values> = {};
  for (const key in { ...before, ...after }) {
    if (!isSameValue(before[key], after[key])) changed[key] = after[key];
  }
  return changed;
}

/**
 * Completes a freshly parsed record as the successor of `seen`: it keeps the fields that this release doesn't
 * know, and says when each field was changed and which changes that overwrote.
 */
export function asEditOf(kind: RecordKind, seen: Version | null, edited: Version): Version {
  if (seen === null || isTombstone(edited)) return edited;
  if (isTombstone(seen)) return asSuccessor(kind, edited, [seen]);
  const whole = keepUnknownFields(seen, recordSchemas[kind].safeParse(seen).data, edited);
  return asSuccessor(kind, MERGE_RULES[kind]?.isAnswer ? whole : withFieldStamps(kind, seen, whole), [seen]);
}
