import { recordSchemas, tombstoneSchema, type RecordKind, type RecordOf } from '@steadwell/domain/records';
import {
  asEditOf,
  isSameContent,
  mergeEdit,
  nextStamp,
  restamped,
  type Merged,
  type Version,
} from '@steadwell/domain/sync';

import { AppError } from '../core/errors';

export type EditOf<Kind extends RecordKind> = Partial<Omit<RecordOf<Kind>, 'id' | 'updatedAt'>>;

type ChangeOf<Kind extends RecordKind> = { readonly kind: Kind } & (
  | {
      /** The fields to set. Those that `seen` has already count as untouched. */
      readonly edit: EditOf<Kind>;
      /** The record as the person saw it when they began. */
      readonly seen: RecordOf<Kind>;
    }
  | {
      /** A whole record. */
      readonly save: Omit<RecordOf<Kind>, 'updatedAt'>;
      /** What the person saw in its place, or null for nothing. Left out, it is what the device holds now. */
      readonly seen?: RecordOf<Kind> | null;
    }
);

export type Change =
  | { [Kind in RecordKind]: ChangeOf<Kind> }[RecordKind]
  | { readonly kind: RecordKind; readonly remove: string; readonly seen?: Version };

/** The record as the person wants it. Throws, in words for the user, if it isn't valid. */
export function wantedVersion(change: Change, now: Date): Version {
  const updatedAt = now.toISOString();
  const parsed =
    'remove' in change
      ? tombstoneSchema.safeParse({ id: change.remove, updatedAt, deletedAt: updatedAt })
      : recordSchemas[change.kind].safeParse({
          ...('edit' in change ? { ...change.seen, ...change.edit } : change.save),
          updatedAt,
        });
  if (!parsed.success) throw new AppError(`This could not be saved. ${parsed.error.issues[0]?.message}`);
  return parsed.data;
}

/** What to write so that the change is made to `current`, and nothing else in it is undone. */
export function applyChange(change: Change, wanted: Version, current: Version | undefined): Merged {
  const seen = 'seen' in change && change.seen !== undefined ? change.seen : (current ?? null);
  const updatedAt = nextStamp(new Date(wanted.updatedAt), current?.updatedAt);
  const mine = asEditOf(change.kind, seen, restamped(wanted, updatedAt));
  if (isSameContent(seen, mine)) return { versions: [] };
  return current && current !== seen ? mergeEdit(change.kind, seen, mine, current) : { versions: [mine] };
}
