import { recordSchemas, tombstoneSchema, type RecordKind, type RecordOf } from '@steadwell/domain/records';
import { isTombstone, nextStamp, type Version } from '@steadwell/domain/sync';

import { AppError } from '../core/errors';
import type { QueuedChange } from './outbox';

type Save = {
  [Kind in RecordKind]: { readonly kind: Kind; readonly save: Omit<RecordOf<Kind>, 'updatedAt'> };
}[RecordKind];

/** A record to save, or the id of one to delete. */
export type Change = Save | { readonly kind: RecordKind; readonly remove: string };

export function validateChange(change: Change, now: Date): QueuedChange {
  const updatedAt = now.toISOString();
  const parsed =
    'save' in change
      ? recordSchemas[change.kind].safeParse({ ...change.save, updatedAt })
      : tombstoneSchema.safeParse({ id: change.remove, updatedAt, deletedAt: updatedAt });
  if (!parsed.success) throw new AppError(`This could not be saved. ${parsed.error.issues[0]?.message}`);
  return { kind: change.kind, version: parsed.data };
}

export function stampedAfter(version: Version, replaced: Version | undefined): Version {
  const updatedAt = nextStamp(new Date(version.updatedAt), replaced?.updatedAt);
  return isTombstone(version) ? { ...version, updatedAt, deletedAt: updatedAt } : { ...version, updatedAt };
}
